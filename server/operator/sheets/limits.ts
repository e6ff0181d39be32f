import { counted } from "../terminal";

export const MEGABYTE = 1_000_000;

export const MAX_FILE_BYTES = 50 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 200 * MEGABYTE;
/** Counted up to each sheet's furthest cell, since the empty ones take memory too. */
export const MAX_CELLS = 50_000_000;
export const MAX_ROWS = 250_000;

export function checkRowCount(filledRows: number): void {
  if (filledRows > MAX_ROWS) {
    throw new Error(`it is over the limit of ${counted(MAX_ROWS, "row")}. Split it`);
  }
}
