import { execFile } from "node:child_process";
import { mkdtempSync, realpathSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import writeXlsxFile from "write-excel-file/universal";
import { buildServer } from "../../../scripts/build-server";
import { readCatalogue } from "../../../server/db/read-catalogue";
import { withCheckDigit } from "../../support/codes";
import { givenDatabase } from "../support/fixtures";

export const ROOT = join(__dirname, "../../..");
const BUILT = realpathSync(mkdtempSync(join(tmpdir(), "hakika-operator-")));

beforeAll(() => buildServer(BUILT));
afterAll(() => rmSync(BUILT, { recursive: true }));

export const HEADER =
  "barcode,name,brand,manufacturer,originCountry,category,packSize,markets,status,statusReason";
export const NOTICE_HEADER = "barcode,batch,kind,authority,reference,issuedOn,reason";

export const code = (number) => withCheckDigit(`952777${String(number).padStart(6, "0")}`);

export const productRow = (
  barcode,
  { name = "Tamu Soda", markets = "KE", status = "active", reason = "" } = {},
) => `${barcode},${name},Tamu,Tamu Limited,KE,drinks,300 ml,${markets},${status},${reason}`;

/** The built command, a database of its own, and a folder to stand in. */
export async function givenOperator(catalogue) {
  const { url, pool } = await givenDatabase(catalogue);
  const folder = mkdtempSync(join(BUILT, "desk-"));
  const NODE_PATH = [join(ROOT, "server/node_modules"), join(ROOT, "node_modules")].join(delimiter);

  const execute = (program, words, settings) =>
    new Promise((resolve) => {
      const env = { ...process.env, NODE_PATH, DATABASE_URL: url, ...settings };
      execFile(program, words, { cwd: folder, env }, (error, out, err) =>
        resolve({ exit: error ? error.code : 0, out, err }),
      );
    });
  const runWith = (settings, ...words) =>
    execute(process.execPath, [join(BUILT, "cli.js"), ...words], settings);
  const run = (...words) => runWith({}, ...words);
  const importFile = (name, content, ...options) => {
    writeFileSync(join(folder, name), content);
    return run("import", name, ...options);
  };

  return {
    pool,
    folder,
    execute,
    run,
    runWith,
    importFile,
    importCsv: (lines, ...options) => importFile("list.csv", lines.join("\n"), ...options),
    importXlsx: async (sheets, ...options) =>
      importFile("list.xlsx", await workbook(sheets), ...options),
    catalogue: () => readCatalogue(pool),
    products: async () => (await readCatalogue(pool)).products,
  };
}

/** Takes each sheet's rows by its name. A row is its cells, or their text joined by commas. */
export function workbook(sheets) {
  const toCells = (row) => (typeof row === "string" ? row.split(",") : row);
  return writeXlsxFile(
    Object.entries(sheets).map(([sheet, rows]) => ({
      sheet,
      data: rows.map(toCells),
      dateFormat: "dd/mm/yyyy",
    })),
  )
    .toArrayBuffer()
    .then(Buffer.from);
}

export const linesOf = (text) => text.trimEnd().split("\n");

/** Expects exactly these complaints about rows, in this order. */
export function expectProblems({ err }, ...patterns) {
  const problems = linesOf(err).filter((line) => /^(Lines?|Sheet) /.test(line));
  expect(problems).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}

export function expectRefusal(result, pattern, exit = 1) {
  expect(linesOf(result.err)).toEqual([expect.stringMatching(pattern)]);
  expect(result.exit).toBe(exit);
}
