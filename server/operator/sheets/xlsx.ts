import readXlsxFile, { type SheetData } from "read-excel-file/universal";
import { counted } from "../terminal";
import { checkRowCount, checkRowSize, MAX_CELLS, MAX_UNPACKED_BYTES, MEGABYTE } from "./limits";
import { isFilled, type Cell, type Row, type Sheet } from "./sheet";
import { readLayouts, unpackedBytes, type Merge } from "./xlsx-layout";

async function orUnreadable<Result>(read: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (cause) {
    throw new Error("it is damaged, has a password or is not a workbook. Save it again as .xlsx", {
      cause,
    });
  }
}

function toCell(value: unknown): Cell {
  return typeof value === "boolean" ? String(value) : ((value ?? "") as Cell);
}

// A sheet that holds only a chart has no data.
function toRows(data: SheetData = [], merges: Merge[] = []): Row[] {
  const grid = data.map((values) => values.map(toCell));
  // One "Recalled" merged down five rows is stored in the first, and is about all five.
  for (const { column, firstRow, lastRow } of merges) {
    const value = grid[firstRow]?.[column];
    for (let row = firstRow + 1; value && row <= lastRow; row += 1) {
      const cells = grid[row];
      if (cells?.[column] !== "") break;
      cells[column] = value;
    }
  }
  const rows = grid.map((cells, index) => ({ line: index + 1, cells }));
  rows.forEach(checkRowSize);
  return rows.filter(({ cells }) => cells.some(isFilled));
}

export async function readXlsx(archive: Buffer): Promise<Sheet[]> {
  if ((await orUnreadable(() => unpackedBytes(archive))) > MAX_UNPACKED_BYTES) {
    throw new Error(
      `it is over the limit of ${MAX_UNPACKED_BYTES / MEGABYTE} MB once unpacked. Split it`,
    );
  }
  const layouts = await orUnreadable(() => readLayouts(archive));
  if (layouts.reduce((total, { spannedCells }) => total + spannedCells, 0) > MAX_CELLS) {
    throw new Error(
      `it spans more than the limit of ${counted(MAX_CELLS, "cell")}. Delete the rows and columns beyond its table`,
    );
  }

  const workbook = await orUnreadable(() => readXlsxFile(archive, { trim: false }));
  const sheets = workbook.map(({ sheet, data }, index) => ({
    name: sheet,
    rows: toRows(data, layouts[index]?.merges),
  }));
  checkRowCount(sheets.reduce((total, { rows }) => total + rows.length, 0));
  return sheets;
}
