import { statSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { extname } from "node:path";
import { showProgress } from "../terminal";
import { readCsv, type HeaderScore } from "./csv";
import { MAX_FILE_BYTES, MEGABYTE } from "./limits";
import type { Sheet } from "./sheet";
import { readXlsx } from "./xlsx";

function readBytes(path: string): Promise<Buffer> {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) throw new Error(file ? "it is not a file" : "there is no such file");
  if (file.size > MAX_FILE_BYTES) {
    throw new Error(`it is over the limit of ${MAX_FILE_BYTES / MEGABYTE} MB. Split it`);
  }
  if (file.size > MEGABYTE) showProgress(`Reading ${Math.round(file.size / MEGABYTE)} MB`);
  return readFile(path);
}

/** Reads an .xlsx workbook, or any other file as CSV. */
export async function readSheets(path: string, headerScore: HeaderScore): Promise<Sheet[]> {
  try {
    const bytes = await readBytes(path);
    return extname(path).toLowerCase() === ".xlsx"
      ? await readXlsx(bytes)
      : [{ rows: readCsv(bytes, headerScore) }];
  } catch (cause) {
    throw new Error(`Cannot read ${path}: ${(cause as Error).message}.`, { cause });
  }
}
