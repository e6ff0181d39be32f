import type { CatalogueVersion, Edition } from "@hakika/core/catalogue";
import type { Queryable } from "./pool";

/** A database that was never seeded or edited is at version 0, with no products. */
export async function readVersion(database: Queryable): Promise<CatalogueVersion> {
  const { rows } = await database.query<CatalogueVersion>(
    `SELECT version, iso_timestamp(updated_at) AS "updatedAt", product_count AS "productCount"
     FROM current_edition`,
  );
  return rows[0] ?? { version: 0, updatedAt: new Date(0).toISOString(), productCount: 0 };
}

export async function findEdition(database: Queryable, version: number): Promise<Edition | null> {
  const { rows } = await database.query<Edition>(
    `SELECT version, iso_timestamp(updated_at) AS "updatedAt"
     FROM catalogue_editions WHERE version = $1::bigint LIMIT 1`,
    [version],
  );
  return rows[0] ?? null;
}
