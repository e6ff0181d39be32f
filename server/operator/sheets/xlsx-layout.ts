import { strFromU8, unzipSync } from "fflate";

// What the workbook reader does not tell: how large a workbook is, and which cells are merged.

/** Counted from 0. */
export interface Merge {
  column: number;
  firstRow: number;
  lastRow: number;
}

interface SheetLayout {
  /** The area of the rectangle from A1 to the furthest cell. */
  spannedCells: number;
  merges: Merge[];
}

const CELL_ADDRESS = /\sr=["']([A-Z]*)(\d+)["']/g;

/** Read from the archive's index. No part is ever given more memory than it declares there. */
export function unpackedBytes(archive: Buffer): number {
  let total = 0;
  unzipSync(archive, {
    filter: ({ size, originalSize }) => {
      total += Math.max(size, originalSize);
      return false;
    },
  });
  return total;
}

function tagsOf(xml: string, name: string): string[] {
  return xml.match(new RegExp(`<(?:\\w+:)?${name}\\s[^<]*`, "g")) ?? [];
}

function attributeOf(tag: string, name: string): string {
  return new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1] ?? "";
}

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

function layoutOf(sheetXml: string): SheetLayout {
  let [width, height] = [1, 0];
  for (const [, letters = "", row] of sheetXml.matchAll(CELL_ADDRESS)) {
    width = Math.max(width, columnNumber(letters));
    height = Math.max(height, Number(row));
  }
  const merges = tagsOf(sheetXml, "mergeCell").flatMap((tag) => {
    const [, letters, first, last] =
      /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(attributeOf(tag, "ref")) ?? [];
    if (!letters) return [];
    return {
      column: columnNumber(letters) - 1,
      firstRow: Number(first) - 1,
      lastRow: Number(last) - 1,
    };
  });
  return { spannedCells: width * height, merges };
}

/** In the order of the workbook's sheets. */
export function readLayouts(archive: Buffer): SheetLayout[] {
  const parts = unzipSync(archive);
  const xmlAt = (path: string): string =>
    strFromU8(parts[path.startsWith("/") ? path.slice(1) : `xl/${path}`] ?? new Uint8Array());
  const paths = new Map(
    tagsOf(xmlAt("_rels/workbook.xml.rels"), "Relationship").map((tag) => [
      attributeOf(tag, "Id"),
      attributeOf(tag, "Target"),
    ]),
  );
  return tagsOf(xmlAt("workbook.xml"), "sheet").map((tag) =>
    layoutOf(xmlAt(paths.get(attributeOf(tag, "id")) ?? "")),
  );
}
