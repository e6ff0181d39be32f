import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { addProduct, BARCODE } from "../support/rows";
import {
  code,
  expectProblems,
  expectRefusal,
  givenOperator,
  HEADER,
  linesOf,
  productRow,
  workbook,
} from "./support";

let operator;
beforeEach(async () => {
  operator = await givenOperator();
});

test.each([
  ["semicolons", ";", "\r\n"],
  ["tabs", "\t", "\r"],
])(
  "a register saved with %s, a BOM, titles and page headers reads cleanly",
  async (_, separator, newline) => {
    const header = "S/N;PRODUCT NAME ;Gtin;Brand name;Manufactured by;Country;Product type;Sold in";
    const lines = [
      "\ufeffRegister of drinks, cosmetics, and medicines, 2026",
      "",
      header,
      `1; Crème\u00a0 Karité, 50% ;${code(1)};Zuri;Zuri SA;Côte d'Ivoire;Cosmetic;Ghana, Cameroon`,
      ";;;;;;;",
      header,
      `2;Soda;${code(2)};Tamu;Tamu;kenya;BEVERAGES;KE|TZ|RW`,
    ];
    const { out } = await operator.importFile(
      "list.csv",
      lines.join(newline).replaceAll(";", separator),
    );

    expect(out).toContain('"Country" as originCountry');
    expect(out).toContain('Ignored "S/N".');
    expect(await operator.products()).toMatchObject([
      {
        name: "Crème Karité, 50%",
        originCountry: "CI",
        category: "cosmetics",
        markets: ["GH", "CM"],
      },
      { name: "Soda", originCountry: "KE", category: "drinks", markets: ["KE", "TZ", "RW"] },
    ]);
  },
);

test("lines are counted through titles, empty rows and cells that span lines", async () => {
  const result = await operator.importCsv([
    '"A title\r\non two lines"',
    "",
    HEADER,
    productRow(code(1), { name: '"Tamu\nSoda\nZero"' }),
    "",
    productRow("123"),
    productRow(code(2), { name: "Soda, Lemon" }),
  ]);

  expect(result.err).toMatch(/^Line 9, column "barcode": "123"/m);
  expect(linesOf(result.err).filter((line) => line.startsWith("Line 10"))).toEqual([
    expect.stringContaining("has 11 cells under 10 headings"),
  ]);
});

test("a workbook's faults name their sheet and row, and --sheet picks one", async () => {
  const numbered = (barcode) => [barcode, ...productRow("").split(",").slice(1)];
  const sheets = {
    Cover: ["Published quarterly"],
    Drinks: [HEADER, numbered(Number(BARCODE))],
    Imports: ["A title", [], HEADER, numbered(73512004187), [], numbered(6158200000000)],
  };

  const result = await operator.importXlsx(sheets);
  expect(result.out).toContain('Left out sheet "Cover", which has no barcode column.');
  expectProblems(
    result,
    /^Sheet "Imports", line 4, column "barcode": .* 073512004187/,
    /^Sheet "Imports", line 6, column "barcode": .* looks rounded/,
  );
  expectRefusal(
    await operator.importXlsx(sheets, "--sheet", "Foods"),
    /has "Cover", "Drinks", "Imports"/,
  );
  await operator.importXlsx(sheets, "--sheet", "drinks");
  expect(await operator.products()).toMatchObject([{ barcode: BARCODE }]);
});

test("a file that cannot be trusted is refused whole, even with --skip-invalid", async () => {
  const sound = `${HEADER}\n${productRow(BARCODE, { name: "Crème" })}\n`;
  const files = [
    ["latin1.csv", Buffer.from(sound, "latin1"), /not UTF-8 text. Save it as "CSV UTF-8"/],
    ["utf16.csv", Buffer.from(`\ufeff${sound}`, "utf16le"), /not UTF-8 text/],
    [
      "quote.csv",
      `${sound}${productRow(code(1), { name: '"Open' })}\n${productRow(code(2))}`,
      /line 3 has an unmatched quotation mark/,
    ],
    ["two.csv", `${sound}barcode,batch\n${BARCODE},AB21`, /Line 3 is a second header/],
    ["twice.csv", `EAN,GTIN\n${code(1)},${code(2)}`, /"EAN" and "GTIN" both mean barcode/],
    ["country.csv", `EAN,Country\n${BARCODE},Ghana`, /"Country" may mean originCountry or markets/],
    ["empty.csv", "", /no header row with a column named barcode/],
    ["header.csv", HEADER, /no rows under its header/],
    ["text.xlsx", sound, /not a workbook/],
  ];

  for (const [name, content, cause] of files) {
    expectRefusal(await operator.importFile(name, content, "--skip-invalid"), cause);
  }
  expectRefusal(await operator.run("import", "absent.csv"), /absent.csv: there is no such file/);
  expect(await operator.products()).toEqual([]);
});

describe("limits", () => {
  test("an overlong row is refused when its quoted cell spans many short lines", async () => {
    const name = `"${"word\n".repeat(25_000)}"`;
    const result = await operator.importCsv([HEADER, productRow(BARCODE, { name })]);

    expectRefusal(result, /line 2 is over the limit of 100,000 characters/);
  });

  test("a file of too many bytes or rows, or with an endless row, is refused", async () => {
    const path = join(operator.folder, "huge.csv");
    writeFileSync(path, HEADER);
    truncateSync(path, 50_000_001);

    expectRefusal(await operator.run("import", path), /limit of 50 MB/);
    expectRefusal(
      await operator.importCsv([HEADER, ",".repeat(100_000)]),
      /line 2 is over the limit/,
    );
    expectRefusal(
      await operator.importCsv(["barcode", "1\n".repeat(250_000)]),
      /limit of 250,000 rows/,
    );
  });

  test("a small workbook is refused by the size that it would unpack to", async () => {
    const parts = unzipSync(await workbook({ List: [HEADER, productRow(BARCODE)] }));
    const archive = zipSync(
      { ...parts, "xl/padding.xml": new Uint8Array(200_000_000) },
      { level: 1 },
    );

    expectRefusal(await operator.importFile("list.xlsx", archive), /limit of 200 MB once unpacked/);
  });

  test("a small workbook with a cell in its far corner is refused", async () => {
    const parts = unzipSync(await workbook({ List: [HEADER, productRow(BARCODE)] }));
    const path = "xl/worksheets/sheet1.xml";
    const corner = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    parts[path] = strToU8(strFromU8(parts[path]).replace("</sheetData>", corner));

    expectRefusal(
      await operator.importFile("list.xlsx", zipSync(parts)),
      /limit of 50,000,000 cells/,
    );
  });
});

test("no control code reaches the terminal from a heading, a cell or the database", async () => {
  await addProduct(operator.pool, { name: "Zuri\u001b[2J\nSaved as version 9.\u202e" });
  const { out, err } = await operator.importCsv(
    ["barcode,name,markets,\u009b31mNotes", `${BARCODE},,GH`, `${code(1)},\u001b]0;title\u0007`],
    "--skip-invalid",
  );
  const printed = out + err + (await operator.run("log")).out;

  expect(out).toContain("Zuri\\u001b[2J\\u000aSaved as version 9.\\u202e");
  expect(err).toContain('"\\u001b]0;title\\u0007" holds a control code');
  expect(printed).not.toMatch(/[^\n -~]/);
});
