import type { Reference } from "@/types/history";
import type { Sql } from "@/types/sql";

export interface Lookup {
  reference?: Reference;
  /** False after a failure, which says nothing about whether the source knows the barcode. */
  answered: boolean;
  fetchedAt: string;
}

interface Row {
  name: string | null;
  brand: string | null;
  found: number;
  answered: number;
  fetched_at: string;
}

export async function findLookup(sql: Sql, barcode: string): Promise<Lookup | undefined> {
  const row = await sql.getFirstAsync<Row>("SELECT * FROM reference_lookups WHERE barcode = ?", [
    barcode,
  ]);
  if (!row) return undefined;
  return {
    reference: row.found
      ? { name: row.name ?? undefined, brand: row.brand ?? undefined }
      : undefined,
    answered: Boolean(row.answered),
    fetchedAt: row.fetched_at,
  };
}

export async function saveLookup(
  sql: Sql,
  barcode: string,
  { reference, answered, fetchedAt }: Lookup,
): Promise<void> {
  await sql.runAsync("REPLACE INTO reference_lookups VALUES (?, ?, ?, ?, ?, ?)", [
    barcode,
    reference?.name ?? null,
    reference?.brand ?? null,
    reference ? 1 : 0,
    answered ? 1 : 0,
    fetchedAt,
  ]);
}
