import { readTypedBarcode } from "@hakika/core/barcode";
import { batchKey } from "@hakika/core/batch";
import type { Pack } from "@hakika/core/pack-code";
import type { Product } from "@hakika/core/product";
import type { HistoryFilter, Reference, ScanEntry } from "@/types/history";
import type { Range } from "@/types/list";
import type { Sql, SqlValue } from "@/types/sql";
import { productName } from "@/utils/product-details";
import { FACET, parseProduct } from "./product-row";
import { fold, splitWords } from "./search-text";

const MAX_ENTRIES = 1000;

export interface StoredEntry {
  entry: ScanEntry;
  /** Today's product, if it is withdrawn or has batch notices. */
  flagged?: Product;
  dismissedAlerts: string[];
}

interface Row extends Omit<ScanEntry, "pack" | "product" | "reference"> {
  pack: string;
  dismissed: string;
  snapshot: string | null;
  flagged: string | null;
  name: string | null;
  brand: string | null;
}

function toStoredEntry({
  pack,
  dismissed,
  snapshot,
  flagged,
  name,
  brand,
  ...rest
}: Row): StoredEntry {
  return {
    entry: {
      ...rest,
      pack: JSON.parse(pack) as Pack,
      product: snapshot ? parseProduct(snapshot) : undefined,
      reference: name || brand ? { name: name ?? undefined, brand: brand ?? undefined } : undefined,
    },
    flagged: flagged ? parseProduct(flagged) : undefined,
    dismissedAlerts: JSON.parse(dismissed) as string[],
  };
}

// Newest first by insertion, since phone clocks are often wrong.
async function select(
  sql: Sql,
  condition: string,
  params: SqlValue[],
  range: Range = { offset: 0, limit: MAX_ENTRIES },
): Promise<StoredEntry[]> {
  const rows = await sql.getAllAsync<Row>(
    `SELECT id, barcode, method, verdict, pack, today, snapshot, products.json AS flagged,
       country AS countryAtScan, scanned_at AS scannedAt, catalogue_date AS catalogueDate,
       reference_name AS name, reference_brand AS brand, dismissed_alerts AS dismissed
     FROM history
     LEFT JOIN products ON gtin = CAST(barcode AS INTEGER) AND facets & ${FACET.flagged}
     WHERE ${condition} ORDER BY position DESC LIMIT ? OFFSET ?`,
    [...params, range.limit, range.offset],
  );
  return rows.map(toStoredEntry);
}

export function listEntries(
  sql: Sql,
  { verdict, search }: HistoryFilter,
  range: Range,
): Promise<StoredEntry[]> {
  const asBarcode = readTypedBarcode(search);
  const terms = splitWords(search);
  const hasEveryTerm = terms
    .map(() => "(instr(search_text, ?) OR instr(search_text, ?))")
    .join(" AND ");
  return select(
    sql,
    `verdict = coalesce(?, verdict) AND (barcode = ? OR ${hasEveryTerm || "true"})`,
    [
      verdict ?? null,
      asBarcode.ok ? asBarcode.barcode : null,
      ...terms.flatMap((term) => [term, batchTerm(term)]),
    ],
    range,
  );
}

// Between line breaks, so that only a whole batch number matches by its loose spelling.
function batchTerm(batch: string | undefined): string | null {
  const key = batchKey(batch ?? "");
  return key ? `\n${key}\n` : null;
}

export async function findEntry(sql: Sql, id: string): Promise<StoredEntry | undefined> {
  return (await select(sql, "id = ?", [id]))[0];
}

/** A camera check of the same pack, with the same verdict, made since the given time. */
export async function findSameScan(
  sql: Sql,
  entry: ScanEntry,
  since: string,
): Promise<StoredEntry | undefined> {
  const matches = await select(
    sql,
    "barcode = ? AND pack = ? AND verdict = ? AND method = 'camera' AND scanned_at BETWEEN ? AND ?",
    [entry.barcode, JSON.stringify(entry.pack), entry.verdict, since, entry.scannedAt],
  );
  return matches[0];
}

/** Entries whose product is flagged today and has changed since the check. */
export function listChangedEntries(sql: Sql): Promise<StoredEntry[]> {
  return select(sql, "products.json IS NOT NULL AND products.json IS NOT snapshot", []);
}

export async function addEntry(sql: Sql, entry: ScanEntry): Promise<void> {
  const { product, pack } = entry;
  const shown = [productName(product), product?.brand, entry.barcode, pack.batch, pack.serial];
  await sql.runAsync(
    `INSERT INTO history (id, barcode, method, verdict, country, scanned_at, catalogue_date, today,
       pack, snapshot, search_text)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      entry.id,
      entry.barcode,
      entry.method,
      entry.verdict,
      entry.countryAtScan,
      entry.scannedAt,
      entry.catalogueDate,
      entry.today,
      JSON.stringify(pack),
      product ? JSON.stringify(product) : null,
      fold(shown.join(" ")) + (batchTerm(pack.batch) ?? ""),
    ],
  );
  await sql.runAsync(
    `DELETE FROM history WHERE position IN (SELECT position FROM history ORDER BY position
       LIMIT max(0, (SELECT count(*) FROM history) - ${MAX_ENTRIES}))`,
    [],
  );
}

/** False when the entry has been deleted in the meantime. */
export async function setReference(
  sql: Sql,
  id: string,
  { name, brand }: Reference,
): Promise<boolean> {
  const { changes } = await sql.runAsync(
    "UPDATE history SET reference_name = ?, reference_brand = ?, search_text = search_text || ? WHERE id = ?",
    [name ?? null, brand ?? null, fold(["", name, brand].join(" ")), id],
  );
  return changes > 0;
}

export async function setDismissedAlerts(sql: Sql, id: string, alerts: string[]): Promise<void> {
  await sql.runAsync("UPDATE history SET dismissed_alerts = ? WHERE id = ?", [
    JSON.stringify(alerts),
    id,
  ]);
}

/**
 * Deletes one entry, or all. `secure_delete` misses the copies that a row leaves behind when it
 * moves between pages, so what remains is written afresh.
 */
export async function eraseEntries(sql: Sql, id?: string): Promise<void> {
  await sql.runAsync("DELETE FROM history WHERE id = coalesce(?, id)", [id ?? null]);
  await sql.execAsync(`
    CREATE TEMP TABLE kept_entries AS SELECT * FROM history;
    CREATE TEMP TABLE kept_lookups AS SELECT * FROM reference_lookups;
    DELETE FROM reference_lookups;
    DELETE FROM history;
    REINDEX history;
    INSERT INTO history SELECT * FROM kept_entries;
    INSERT INTO reference_lookups SELECT * FROM kept_lookups;
    DROP TABLE kept_entries;
    DROP TABLE kept_lookups;
  `);
}
