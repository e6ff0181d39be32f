import type { Cell } from "../sheets/sheet";

/** Why a cell cannot be used, worded to follow the cell's text. */
export class Fault {
  constructor(readonly cause: string) {}
}

/** Reads a filled cell. Most need only its tidied text. */
export type Reader<Value> = (text: string, cell: Cell) => Value | Fault;

/** Drops case, accents, spaces and punctuation, none of which changes what a word means. */
export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** Finds a value by its own name or by any of its spellings, which are separated by commas. */
export function glossary<Value extends string>(
  spellings: Record<Value, string>,
): (text: string) => Value | undefined {
  const values = new Map(
    (Object.keys(spellings) as Value[]).flatMap((value) =>
      [value, ...spellings[value].split(",")].map((spelling) => [fold(spelling), value] as const),
    ),
  );
  return (text) => values.get(fold(text));
}

/** A long number as a spreadsheet shortens it, such as 6.15820E+12. */
export const SCIENTIFIC = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;

export const ROUNDED = new Fault(
  "is in scientific notation, in which spreadsheets lose digits. Format the column as text and enter it again",
);
