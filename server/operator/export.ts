import { existsSync } from "node:fs";
import { dirname, extname } from "node:path";
import type { Pool } from "pg";
import writeXlsxFile, { type Cell, type Sheet } from "write-excel-file/universal";
import { readFilledCatalogue } from "./database";
import { replaceFile } from "./files";
import { exported, NOTICE_FIELDS, PRODUCT_FIELDS, type Field, type FieldValue } from "./records";
import { counted, say } from "./terminal";

const WIDE_FIELDS: Field[] = ["name", "manufacturer", "statusReason", "reference", "reason"];

// The Text format keeps zeros and runs no formula, also when the cell is typed into later.
const textCell = (value: string): Cell => ({ value, type: String, format: "@" });

function toSheet<Name extends Field>(
  title: string,
  fields: Name[],
  records: Partial<Record<Name, FieldValue>>[],
): Sheet<never> {
  return {
    sheet: title,
    stickyRowsCount: 1,
    columns: fields.map((field) => ({ width: WIDE_FIELDS.includes(field) ? 45 : 18 })),
    data: [
      fields.map((value): Cell => ({ value, fontWeight: "bold" })),
      ...records.map((record) => fields.map((field) => textCell(exported(record[field])))),
    ],
  };
}

export async function exportCatalogue(pool: Pool, path: string, overwrite = false): Promise<void> {
  if (extname(path).toLowerCase() !== ".xlsx") {
    throw new Error("The file's name must end in .xlsx, the format that keeps barcodes whole.");
  }
  if (!existsSync(dirname(path))) throw new Error(`There is no folder ${dirname(path)}.`);
  if (!overwrite && existsSync(path)) {
    throw new Error(`${path} already exists. Choose another name, or add --overwrite.`);
  }

  const { version, products } = await readFilledCatalogue(pool, "Exporting");
  const notices = products.flatMap(({ barcode, batchNotices }) =>
    (batchNotices ?? []).map((notice) => ({ barcode, ...notice })),
  );
  const workbook = writeXlsxFile([
    toSheet("Products", PRODUCT_FIELDS, products),
    toSheet("Batch notices", NOTICE_FIELDS, notices),
  ]);
  await replaceFile(path, Buffer.from(await workbook.toArrayBuffer()));
  say([
    `Exported ${counted(products.length, "product")} and ${counted(notices.length, "batch notice")} at version ${version} to ${path}.`,
  ]);
}
