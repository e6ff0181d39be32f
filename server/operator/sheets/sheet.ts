/** A CSV file holds only text. A workbook's numbers and dates keep their type. */
export type Cell = string | number | Date;

export interface Row {
  /** Where the row starts, as an editor or a spreadsheet numbers it. */
  line: number;
  cells: Cell[];
}

export interface Sheet {
  /** A CSV file's one sheet has no name. */
  name?: string;
  /** Empty rows are left out. */
  rows: Row[];
}

const INVISIBLE = /[\u00ad\u200b\u2060\ufeff\p{Bidi_Control}]/gu;
const ALREADY_TIDY = /^[!-~]{1,100}( [!-~]{1,100}){0,100}$/;

/** The cell as one tidy line of text. */
export function textOf(cell: Cell = ""): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? String(cell);
  const text = String(cell);
  if (ALREADY_TIDY.test(text)) return text;
  return text.normalize().replace(INVISIBLE, "").replace(/\s+/g, " ").trim();
}

export function isFilled(cell: Cell): boolean {
  return cell !== "" && textOf(cell) !== "";
}
