import type { PoolClient } from "pg";

/** A place in the stream of changes, which runs in order of version and then barcode. */
export interface Position {
  version: number;
  barcode: string;
}

export interface Change extends Position {
  /** The product's JSON, or null if it was removed. */
  product: string | null;
}

// Products and removals are walked apart, so that skipping old removals costs nothing.
const CHANGES = `
  SELECT version, barcode,
    (SELECT product FROM published_products WHERE barcode = changes.barcode)
  FROM (
    (SELECT version, barcode FROM product_stamps
     WHERE NOT is_removed AND (version, barcode) > ($1::bigint, $2)
     ORDER BY version, barcode LIMIT $5)
    UNION ALL
    (SELECT version, barcode FROM product_stamps
     WHERE is_removed AND (version, barcode) > ($3::bigint, $4)
     ORDER BY version, barcode LIMIT $5)
    ORDER BY version, barcode LIMIT $5
  ) AS changes
  ORDER BY version, barcode`;

/** The position that every change made after `version` follows. */
export function endOf(version: number): Position {
  return { version: version + 1, barcode: "" };
}

export async function readChanges(
  snapshot: PoolClient,
  { after, removedSince, limit }: { after: Position; removedSince: number; limit: number },
): Promise<Change[]> {
  const removedAfter = after.version > removedSince ? after : endOf(removedSince);
  const { rows } = await snapshot.query<Change>(CHANGES, [
    after.version,
    after.barcode,
    removedAfter.version,
    removedAfter.barcode,
    limit,
  ]);
  return rows;
}
