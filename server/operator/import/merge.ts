import type { Reader } from "../cells/reader";
import { exported, type Field, type FieldValue, type FieldValues } from "../records";
import { textOf } from "../sheets/sheet";
import { quoted } from "../terminal";
import type { Entry } from "./entry";

export type Readers<Item> = { [Name in Exclude<keyof Item, "barcode">]: Reader<Item[Name]> };

function nameOf({ table, row }: Entry, from: Entry): string {
  return `line ${row.line}${table === from.table ? "" : ` of sheet ${quoted(table.sheet ?? "")}`}`;
}

function refuseBoth(one: Entry, other: Entry, field: Field, subject: string): void {
  for (const [entry, rival] of [
    [one, other],
    [other, one],
  ] as const) {
    if (entry.isRefusedFor(field)) continue;
    entry.refuse(
      [field],
      `${subject} is listed twice, here with ${quoted(entry.text(field))} and on ${nameOf(rival, entry)} with ${quoted(rival.text(field))}`,
    );
  }
}

/** Lists add up; anything else is replaced. */
function combined(old: FieldValue, given: FieldValue): FieldValue {
  if (!Array.isArray(given)) return given ?? old;
  return [...new Set([...(Array.isArray(old) ? old : []), ...given])];
}

/**
 * Lays the rows that describe one item over what is stored. Blank cells change nothing, and rows
 * may repeat each other but not disagree.
 */
export function mergeEntries<Item extends FieldValues>(
  subject: string,
  entries: Entry[],
  readers: Readers<Item>,
  stored: Item | undefined,
): Partial<Item> {
  const merged: FieldValues = { ...stored };
  const sources = new Map<Field, Entry>();
  for (const entry of entries) {
    for (const [field, reader] of Object.entries(readers) as [Field, Reader<FieldValue>][]) {
      const old = stored?.[field];
      // What SQL stored may be untidier than a sheet may be, and an export must import back.
      const value = entry.read(field, (text, cell) =>
        text === old || text === textOf(exported(old)) ? old : reader(text, cell),
      );
      if (!value) continue;
      const source = sources.get(field);
      if (source && !Array.isArray(value) && value !== merged[field]) {
        refuseBoth(source, entry, field, subject);
      }
      merged[field] = combined(merged[field], value);
      sources.set(field, entry);
    }
  }
  return merged as Partial<Item>;
}

export function refuseAll(entries: Entry[], fields: Field[], cause: string): void {
  for (const entry of entries) entry.refuse(fields, cause);
}

export function isGiven(entries: Entry[], field: Field): boolean {
  return entries.some((entry) => entry.text(field));
}

/** Refuses the rows of an item that is not stored yet, unless they give all of `fields`. */
export function requireFields(entries: Entry[], fields: Field[], item: string): void {
  const missing = fields.filter((field) => !isGiven(entries, field));
  if (missing.length === 0) return;
  refuseAll(entries, missing, `missing for ${item}. Fill it in, or add --set ${missing[0]}=VALUE`);
}

/** One bad row holds back the other rows of its item: it may be the one that withdraws it. */
export function holdBackTogether(entries: Entry[], item: string): boolean {
  const bad = entries.find((entry) => entry.isRefused);
  if (!bad) return false;
  for (const entry of entries.filter((each) => !each.isRefused)) {
    entry.refuse([], `held back with ${nameOf(bad, entry)}, which is about the same ${item}`);
  }
  return true;
}
