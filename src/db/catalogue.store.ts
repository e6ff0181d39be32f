import type { CatalogueVersion, Edition } from "@hakika/core/catalogue";
import type { Listing } from "@/types/list";
import type { Sql } from "@/types/sql";
import { KnownError } from "@/utils/errors";
import { parseProduct } from "./product-row";

export async function readVersion(sql: Sql): Promise<CatalogueVersion | undefined> {
  const stored = await sql.getFirstAsync<CatalogueVersion>(
    `SELECT version, updated_at AS updatedAt,
       (SELECT sum(count) FROM product_counts) AS productCount
     FROM catalogue`,
    [],
  );
  return stored ?? undefined;
}

export async function writeVersion(sql: Sql, { version, updatedAt }: Edition): Promise<void> {
  await sql.runAsync("REPLACE INTO catalogue VALUES (1, ?, ?)", [version, updatedAt]);
}

/** Throws when there is no catalogue, so that an empty table never reads as "not listed". */
export async function findListing(sql: Sql, barcode: string): Promise<Listing> {
  const row = await sql.getFirstAsync<{ updated_at: string; json: string | null }>(
    "SELECT updated_at, json FROM catalogue LEFT JOIN products ON gtin = CAST(? AS INTEGER)",
    [barcode],
  );
  if (!row) throw new KnownError("no_catalogue");
  return { catalogueDate: row.updated_at, product: row.json ? parseProduct(row.json) : undefined };
}
