import type { CatalogueVersion } from "@hakika/core/catalogue";
import type { Product } from "@hakika/core/product";
import type { Sql } from "@/types/sql";
import { toProductRow } from "./product-row";

/** The most rows that one step handles, and so the longest that a check waits for its turn. */
export const STEP_ROWS = 1000;

const PRODUCT_TABLES = ["products", "product_words", "product_counts"];

export interface Changes {
  version: number;
  products: Product[];
  removed: string[];
}

/** How far a paged download has come. `next` is null once its last page is staged. */
export interface Download {
  since: number;
  target: CatalogueVersion;
  next: string | null;
  pages: number;
  rows: number;
}

export async function readDownload(sql: Sql): Promise<Download | undefined> {
  const row = await sql.getFirstAsync<{ json: string }>("SELECT json FROM download", []);
  return row ? (JSON.parse(row.json) as Download) : undefined;
}

export async function writeDownload(sql: Sql, download: Download): Promise<void> {
  await sql.runAsync("REPLACE INTO download VALUES (1, ?)", [JSON.stringify(download)]);
}

export function forgetDownload(sql: Sql): Promise<void> {
  return sql.execAsync("DELETE FROM download; DELETE FROM staged_changes");
}

/** Stages changes over earlier ones. False when one version names a barcode twice. */
export async function stageChanges(
  sql: Sql,
  { version, products, removed }: Changes,
): Promise<boolean> {
  const gtins = JSON.stringify([...products.map(({ barcode }) => barcode), ...removed].map(Number));
  const { changes } = await sql.runAsync(
    `INSERT INTO staged_changes SELECT value, ? FROM json_each(?) WHERE true
     ON CONFLICT (gtin) DO UPDATE SET version = excluded.version WHERE excluded.version > version`,
    [version, gtins],
  );
  if (changes !== products.length + removed.length) return false;

  await sql.runAsync("DELETE FROM next_products WHERE gtin IN (SELECT value FROM json_each(?))", [
    gtins,
  ]);
  await sql.runAsync(
    `INSERT INTO next_products
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [JSON.stringify(products.map(toProductRow))],
  );
  return true;
}

export function mergeStaged(sql: Sql): Promise<void> {
  return sql.execAsync(`
    DELETE FROM products WHERE gtin IN (SELECT gtin FROM staged_changes);
    INSERT INTO products SELECT * FROM next_products;
  `);
}

/** Copies one step of unchanged products beside the staged ones. Gives where to go on from. */
export async function carryOverStep(sql: Sql, after: string): Promise<string | undefined> {
  const step = `(SELECT * FROM products WHERE gtin > CAST(? AS INTEGER) ORDER BY gtin LIMIT ${STEP_ROWS})`;
  await sql.runAsync(
    `INSERT INTO next_products SELECT * FROM ${step}
     WHERE gtin NOT IN (SELECT gtin FROM staged_changes) ON CONFLICT DO NOTHING`,
    [after],
  );
  const row = await sql.getFirstAsync<{ last: string | null }>(
    `SELECT CAST(max(gtin) AS TEXT) AS last FROM ${step}`,
    [after],
  );
  return row?.last ?? undefined;
}

export function swapInStaged(sql: Sql): Promise<void> {
  const swaps = PRODUCT_TABLES.map(
    (table) => `
      ALTER TABLE ${table} RENAME TO outgoing;
      ALTER TABLE next_${table} RENAME TO ${table};
      ALTER TABLE outgoing RENAME TO next_${table};`,
  );
  return sql.execAsync(swaps.join(""));
}

/** Empties the staging tables by one step. False once nothing is left. */
export async function clearStep(sql: Sql): Promise<boolean> {
  // Dropping the words at once is far cheaper than leaving each to the trigger.
  await sql.execAsync("DELETE FROM next_product_words");
  const { changes } = await sql.runAsync(
    `DELETE FROM next_products WHERE gtin IN (SELECT gtin FROM next_products ORDER BY gtin LIMIT ${STEP_ROWS})`,
    [],
  );
  return changes === STEP_ROWS;
}
