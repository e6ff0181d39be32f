import type { WholeCatalogue } from "@hakika/core/catalogue";
import type { Pool } from "pg";
import { inTransaction } from "./pool";

const PRODUCTS_PER_STATEMENT = 5000;

const INSERT_PRODUCTS = `
  WITH given AS (
    SELECT * FROM jsonb_to_recordset($1) AS product (
      barcode text, name text, brand text, manufacturer text, "originCountry" text, category text,
      "packSize" text, markets text[], status text, "statusReason" text, "updatedAt" timestamptz,
      "batchNotices" jsonb)
  ), listed AS (
    INSERT INTO products (barcode, name, brand, manufacturer, origin_country, category, pack_size,
      markets, status, status_reason)
    SELECT barcode, name, brand, manufacturer, "originCountry", category, "packSize",
      markets, status, "statusReason"
    FROM given
  ), stamped AS (
    INSERT INTO product_stamps (barcode, version, updated_at)
    SELECT barcode, $2, "updatedAt" FROM given
  )
  INSERT INTO batch_notices (barcode, batch, kind, authority, reference, issued_on, reason)
  SELECT barcode, notice.* FROM given, jsonb_to_recordset("batchNotices") AS notice (
    batch text, kind text, authority text, reference text, "issuedOn" date, reason text)`;

const switchRecording = (state: "ENABLE" | "DISABLE"): string => `
  ALTER TABLE products ${state} TRIGGER record_insert;
  ALTER TABLE batch_notices ${state} TRIGGER record_insert`;

/**
 * Fills a database that was never edited, and says whether it did. Seeding is not an edit: the
 * catalogue keeps its version and dates, so a phone that shipped with it is up to date.
 */
export function seed(pool: Pool, catalogue: WholeCatalogue): Promise<boolean> {
  const { version, updatedAt, products } = catalogue;
  return inTransaction(pool, async (client) => {
    await client.query("SET LOCAL hakika.bookkeeping = on");
    const { rowCount } = await client.query(
      `WITH claimed AS (
         UPDATE catalogue_counter SET version = $1, updated_at = $2 WHERE version = 0 RETURNING *
       )
       INSERT INTO catalogue_editions (version, updated_at, product_count)
       SELECT version, updated_at, $3 FROM claimed`,
      [version, updatedAt, products.length],
    );
    if (rowCount === 0) return false;

    await client.query(switchRecording("DISABLE"));
    for (let start = 0; start < products.length; start += PRODUCTS_PER_STATEMENT) {
      const some = products.slice(start, start + PRODUCTS_PER_STATEMENT);
      await client.query(INSERT_PRODUCTS, [JSON.stringify(some), version]);
    }
    await client.query(switchRecording("ENABLE"));
    await client.query("ANALYZE product_stamps");
    return true;
  });
}
