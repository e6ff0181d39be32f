import { counted } from "../terminal";
import type { Row } from "./sheet";

export const MEGABYTE = 1_000_000;

export const MAX_FILE_BYTES = 50 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 200 * MEGABYTE;
/** Counted up to each sheet's furthest cell, since the empty ones take memory too. */
export const MAX_CELLS = 50_000_000;
export const MAX_ROWS = 250_000;
/** A spreadsheet may save every row of its grid, filled or not. */
const MAX_LINES = 2_000_000;
const MAX_ROW_LENGTH = 100_000;

export function checkRowSize({ line, cells }: Row): void {
  if (line > MAX_LINES) throw new Error(`it is over the limit of ${counted(MAX_LINES, "line")}`);
  if (
    cells.reduce<number>((length, cell) => length + String(cell).length + 1, 0) > MAX_ROW_LENGTH
  ) {
    throw new Error(`line ${line} is over the limit of ${counted(MAX_ROW_LENGTH, "character")}`);
  }
}

/** Runs before parsing, because the parser allocates a whole row before `checkRowSize` sees it. */
export function checkLineLengths(text: string): void {
  let line = 0;
  for (const [lineText] of text.matchAll(/[^\n]*\n?/g)) {
    line += 1;
    checkRowSize({ line, cells: [lineText] });
  }
}

export function checkRowCount(filledRows: number): void {
  if (filledRows > MAX_ROWS) {
    throw new Error(`it is over the limit of ${counted(MAX_ROWS, "row")}. Split it`);
  }
}
