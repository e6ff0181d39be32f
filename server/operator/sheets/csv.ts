import Papa from "papaparse";
import { checkLineLengths, checkRowCount, checkRowSize } from "./limits";
import { isFilled, type Cell, type Row } from "./sheet";

/** How much a row looks like the header. */
export type HeaderScore = (cells: Cell[]) => number;

const SEPARATORS = [",", ";", "\t", "|"];
const OPENING_LENGTH = 20_000;

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Error('it is not UTF-8 text. Save it as "CSV UTF-8" or as .xlsx');
  }
}

// Title rows and lists such as NG|GH mislead a count of separators, so the header decides.
function findSeparator(text: string, headerScore: HeaderScore): string | undefined {
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, OPENING_LENGTH), { delimiter });
    return Math.max(0, ...data.map(headerScore));
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

export function readCsv(bytes: Buffer, headerScore: HeaderScore): Row[] {
  const text = decode(bytes).replace(/\r\n?/g, "\n");
  checkLineLengths(text);
  const rows: Row[] = [];
  let line = 1;
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter: findSeparator(text, headerScore),
    newline: "\n",
    // The fast mode splits the whole text before any limit is checked.
    fastMode: false,
    step: ({ data: cells, errors, meta }) => {
      // A stray quotation mark swallows the rows after it, so no part of the file can be trusted.
      if (errors.length > 0) throw new Error(`line ${line} has an unmatched quotation mark`);
      checkRowSize({ line, cells });
      if (cells.some(isFilled)) checkRowCount(rows.push({ line, cells }));
      line += text.slice(start, meta.cursor).split("\n").length - 1;
      start = meta.cursor;
    },
  });
  return rows;
}
