export const BARCODE = "9521234543213";

const PRODUCT = {
  barcode: BARCODE,
  name: "Zuri Crème Karité",
  brand: "Zuri",
  manufacturer: "Zuri Industries",
  origin_country: "KE",
  category: "cosmetics",
  markets: "{KE,TZ}",
  status: "active",
};

const NOTICE = {
  barcode: BARCODE,
  batch: "AB21",
  kind: "recalled",
  authority: "Sample Authority",
  reference: "Alert 1",
  reason: "Failed a sample test.",
};

function insert(database, table, row) {
  const places = Object.keys(row).map((_, index) => `$${index + 1}`);
  return database.query(
    `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${places})`,
    Object.values(row),
  );
}

export const addProduct = (database, columns) =>
  insert(database, "products", { ...PRODUCT, ...columns });

export const addNotice = (database, columns) =>
  insert(database, "batch_notices", { ...NOTICE, ...columns });

export const rename = (database, barcode, name) =>
  database.query("UPDATE products SET name = $2 WHERE barcode = $1", [barcode, name]);

export const remove = (database, barcode) =>
  database.query("DELETE FROM products WHERE barcode = $1", [barcode]);
