import type { Product } from "@hakika/core/product";
import type { Pool, PoolClient } from "pg";
import { inTransaction } from "../db/pool";
import type { NoticeRecord, ProductRecord } from "./records";
import { showProgress } from "./terminal";

const PATIENCE_MS = 1000;

/** Holds every other editor off, so that what `work` reads is still true when it writes. */
export function asOnlyEditor<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return inTransaction(pool, async (client) => {
    const waiting = setTimeout(showProgress, PATIENCE_MS, "Waiting for another edit to finish");
    // Any edit, even of no rows, takes the editors' lock through a trigger.
    await client
      .query("SET LOCAL jit = off; UPDATE products SET status = status WHERE false")
      .finally(() => clearTimeout(waiting));
    return work(client);
  });
}

export async function findProducts(
  client: PoolClient,
  barcodes: string[],
): Promise<Map<string, Product>> {
  const { rows } = await client.query<{ barcode: string; product: string }>(
    "SELECT barcode, product FROM published_products WHERE barcode = ANY ($1)",
    [barcodes],
  );
  return new Map(rows.map(({ barcode, product }) => [barcode, JSON.parse(product) as Product]));
}

export async function saveProducts(client: PoolClient, products: ProductRecord[]): Promise<void> {
  await client.query(
    `INSERT INTO products (barcode, name, brand, manufacturer, origin_country, category, pack_size,
       markets, status, status_reason)
     SELECT * FROM jsonb_to_recordset($1) AS given (
       barcode text, name text, brand text, manufacturer text, "originCountry" text, category text,
       "packSize" text, markets text[], status text, "statusReason" text)
     ON CONFLICT (barcode) DO UPDATE SET
       name = excluded.name, brand = excluded.brand, manufacturer = excluded.manufacturer,
       origin_country = excluded.origin_country, category = excluded.category,
       pack_size = excluded.pack_size, markets = excluded.markets, status = excluded.status,
       status_reason = excluded.status_reason`,
    [JSON.stringify(products)],
  );
}

export async function saveNotices(client: PoolClient, notices: NoticeRecord[]): Promise<void> {
  await client.query(
    `INSERT INTO batch_notices (barcode, batch, kind, authority, reference, issued_on, reason)
     SELECT * FROM jsonb_to_recordset($1) AS given (
       barcode text, batch text, kind text, authority text, reference text, "issuedOn" date,
       reason text)
     ON CONFLICT (barcode, batch) DO UPDATE SET
       kind = excluded.kind, authority = excluded.authority, reference = excluded.reference,
       issued_on = excluded.issued_on, reason = excluded.reason`,
    [JSON.stringify(notices)],
  );
}
