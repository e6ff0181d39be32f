import { basename } from "node:path";
import { NOTICE_FIELDS, PRODUCT_FIELDS } from "../records";
import { readSheets } from "../sheets/read-sheets";
import type { Sheet } from "../sheets/sheet";
import { quoted, say } from "../terminal";
import { fieldOf, headerScore } from "./headings";
import type { ImportOptions } from "./options";
import { describeTable } from "./report";
import { findTable, type Table } from "./table";
import { checkTitles } from "./withdrawal-signs";

function chooseSheets(sheets: Sheet[], wanted: string | undefined): Sheet[] {
  if (wanted === undefined) return sheets;
  const chosen = sheets.filter(({ name }) => name?.toLowerCase() === wanted.toLowerCase());
  if (chosen.length > 0) return chosen;
  const names = sheets.flatMap(({ name }) => name ?? []).map(quoted);
  throw new Error(
    `There is no sheet ${quoted(wanted)}. The file has ${names.join(", ") || "none"}.`,
  );
}

function checkPresets(tables: Table[], { set = [] }: ImportOptions): void {
  for (const [column] of set) {
    if (tables.some(({ kind }) => fieldOf(kind, column))) continue;
    const fields = tables.flatMap(({ kind }) =>
      kind === "products" ? PRODUCT_FIELDS : NOTICE_FIELDS,
    );
    throw new Error(
      `--set names ${quoted(column)}, which is not one of ${[...new Set(fields)].join(", ")}.`,
    );
  }
}

/** Finds the file's tables, and says what it took each sheet for. */
export async function readTables(path: string, options: ImportOptions): Promise<Table[]> {
  const fileName = basename(path);
  const tables: Table[] = [];
  for (const sheet of chooseSheets(await readSheets(path, headerScore), options.sheet)) {
    const table = findTable(sheet, options);
    if (table) {
      say(describeTable(table, fileName));
      checkTitles(table, fileName);
      tables.push(table);
    } else if (sheet.name && sheet.rows.length > 0) {
      say([`Left out sheet ${quoted(sheet.name)}, which has no barcode column.`]);
    }
  }

  if (tables.length === 0) {
    throw new Error(`${fileName} has no header row with a column named barcode, GTIN or EAN.`);
  }
  if (tables.every(({ rows }) => rows.length === 0)) {
    throw new Error(`${fileName} has no rows under its header.`);
  }
  checkPresets(tables, options);
  return tables;
}
