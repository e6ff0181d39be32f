import { strFromU8, unzipSync, type Unzipped } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { counted } from "../terminal";
import { checkRowCount, MAX_CELLS, MAX_UNPACKED_BYTES, MEGABYTE } from "./limits";
import { isFilled, type Cell, type Sheet } from "./sheet";

const CELL_ADDRESS = /\sr=["']([A-Z]*)(\d+)["']/g;

async function orUnreadable<Result>(read: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (cause) {
    throw new Error("it is damaged, has a password or is not a workbook. Save it again as .xlsx", {
      cause,
    });
  }
}

// Read from the archive's index. No part is ever given more memory than it declares there.
function unpackedBytes(archive: Buffer): number {
  let total = 0;
  unzipSync(archive, {
    filter: ({ size, originalSize }) => {
      total += Math.max(size, originalSize);
      return false;
    },
  });
  return total;
}

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

// The reader fills in a rectangle, so one stray cell in a far corner would exhaust the memory.
function spannedCells(parts: Unzipped): number {
  let total = 0;
  for (const [path, bytes] of Object.entries(parts)) {
    if (!path.includes("worksheets/")) continue;
    let [width, height] = [1, 0];
    for (const [, column = "", row] of strFromU8(bytes).matchAll(CELL_ADDRESS)) {
      width = Math.max(width, columnNumber(column));
      height = Math.max(height, Number(row));
    }
    total += width * height;
  }
  return total;
}

function toCell(value: unknown): Cell {
  return typeof value === "boolean" ? String(value) : ((value ?? "") as Cell);
}

export async function readXlsx(archive: Buffer): Promise<Sheet[]> {
  if ((await orUnreadable(() => unpackedBytes(archive))) > MAX_UNPACKED_BYTES) {
    throw new Error(
      `it is over the limit of ${MAX_UNPACKED_BYTES / MEGABYTE} MB once unpacked. Split it`,
    );
  }
  if (spannedCells(await orUnreadable(() => unzipSync(archive))) > MAX_CELLS) {
    throw new Error(
      `it spans more than the limit of ${counted(MAX_CELLS, "cell")}. Delete the rows and columns beyond its table`,
    );
  }

  const sheets = (await orUnreadable(() => readXlsxFile(archive))).map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((values, index) => ({ line: index + 1, cells: values.map(toCell) }))
      .filter(({ cells }) => cells.some(isFilled)),
  }));
  checkRowCount(sheets.reduce((total, { rows }) => total + rows.length, 0));
  return sheets;
}
