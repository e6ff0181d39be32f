import { givenTransaction, untilAQueryWaitsForALock } from "../support/fixtures";
import { addProduct, BARCODE } from "../support/rows";
import {
  code,
  expectProblems,
  expectRefusal,
  givenOperator,
  HEADER,
  linesOf,
  productRow,
} from "./support";

let operator;
beforeEach(async () => {
  operator = await givenOperator();
});

describe("barcodes that a spreadsheet has handled", () => {
  test("scientific notation is refused, though its expansion passes the check digit", async () => {
    const result = await operator.importCsv([
      HEADER,
      productRow(BARCODE),
      productRow("6.15820E+12"),
    ]);

    expectProblems(result, /^Line 3, column "barcode": "6.15820E\+12" is in scientific notation/);
    expect(result.exit).toBe(1);
    expect(await operator.catalogue()).toMatchObject({ version: 0, products: [] });
  });

  test("a lost leading zero is suggested, never assumed", async () => {
    const result = await operator.importCsv([HEADER, productRow("73512004187")], "--skip-invalid");

    expectProblems(result, /^Line 2, column "barcode": .* enter 073512004187 as text/);
    expect(result.exit).toBe(1);
    expect(await operator.products()).toEqual([]);
  });

  test("a padded code is the retail product, and an outer pack is its own", async () => {
    await addProduct(operator.pool);
    await operator.importCsv([
      HEADER,
      productRow("09521234543213", { name: "Bottle" }),
      productRow("19521234543210", { name: "Crate" }),
    ]);

    expect(await operator.products()).toMatchObject([
      { barcode: "19521234543210", name: "Crate" },
      { barcode: BARCODE, name: "Bottle" },
    ]);
  });

  test("one code under two names is refused on both rows", async () => {
    const result = await operator.importCsv(
      [
        HEADER,
        productRow("95212340", { name: "Cola" }),
        productRow(BARCODE),
        productRow("0000095212340", { name: "Tonic" }),
      ],
      "--skip-invalid",
    );

    expectProblems(
      result,
      /^Line 2, .*95212340 is listed twice, here with "Cola" and on line 4 with "Tonic"/,
      /^Line 4, .*95212340 is listed twice, here with "Tonic" and on line 2 with "Cola"/,
    );
    expect(await operator.products()).toMatchObject([{ barcode: BARCODE }]);
  });
});

test("a dry run prints the same plan as the import, and saves nothing", async () => {
  for (const number of [1, 2, 3])
    await addProduct(operator.pool, { barcode: code(number), name: "Zuri" });
  const before = await operator.catalogue();
  const file = [
    HEADER,
    `${code(1)},,,,,,,Ghana,,`,
    `${code(2)},,,,,,,,Recalled,Mould found.`,
    productRow(code(4)),
  ];
  const plan = [
    "Read 3 rows of list.csv as whole products.",
    `Added ${code(4)} Tamu Soda`,
    `Changed ${code(1)} Zuri: markets "KE|TZ" -> "KE|TZ|GH"`,
    `Withdrawn ${code(2)} Zuri (every batch): Mould found.`,
    "Products: 1 added, 1 changed, 1 withdrawn, 0 unchanged.",
  ];

  const dryRun = await operator.importCsv(file, "--dry-run");
  expect(linesOf(dryRun.out)).toEqual([...plan, "This was a dry run: nothing was saved."]);
  expect(await operator.catalogue()).toEqual(before);

  const real = await operator.importCsv(file);
  expect(linesOf(real.out)).toEqual([...plan, "Saved as version 4."]);
  const updatedAt = expect.any(String);
  expect(await operator.products()).toMatchObject([
    { ...before.products[0], updatedAt, markets: ["KE", "TZ", "GH"] },
    { ...before.products[1], updatedAt, status: "withdrawn", statusReason: "Mould found." },
    before.products[2],
    { barcode: code(4), status: "active" },
  ]);

  const again = await operator.importCsv(file);
  expect(again.out).toContain("Nothing changed.");
  expect((await operator.catalogue()).version).toBe(4);
});

test("a product listed once for each market gets them all", async () => {
  await operator.importCsv([HEADER, productRow(BARCODE), productRow(BARCODE, { markets: "RW" })]);

  expect(await operator.products()).toMatchObject([{ markets: ["KE", "RW"] }]);
});

test("--set fills missing columns and blank cells, and a fault of many rows is told once", async () => {
  const rows = Array.from(
    { length: 12 },
    (_, n) => `${code(n)},Soda,Tamu,Tamu,${n ? "" : "India"}`,
  );
  const file = ["GTIN,Product,Brand,Maker,Origin", ...rows];
  const origin = ["--set", "origin=Kenya"];

  expectProblems(
    await operator.importCsv(file, ...origin),
    /^Lines 2-13, columns "category", "markets": missing .* --set category=/,
  );
  expectRefusal(await operator.importCsv(file, "--set", "markts=KE"), /--set names "markts"/);
  await operator.importCsv(file, ...origin, "--set", "category=Drinks", "--set", "markets=KE,TZ");
  expect((await operator.products()).slice(0, 2)).toMatchObject([
    { originCountry: "IN", category: "drinks", markets: ["KE", "TZ"], status: "active" },
    { originCountry: "KE" },
  ]);
});

test("every fault is reported at once, the database's own rules among them", async () => {
  await operator.pool.query(
    "ALTER TABLE products ADD CONSTRAINT name_must_be_final CHECK (name <> 'TBC')",
  );
  const file = [
    HEADER,
    productRow(code(1)),
    productRow(code(2), { name: "x".repeat(201), markets: "Uganda" }),
    productRow(code(3), { name: "TBC" }),
    productRow(code(4), { name: "#REF!" }),
    productRow(code(5)),
  ];
  const problems = [
    /^Line 3, column "name": "x{60}\.{3}" is longer than 200 characters/,
    /^Line 3, column "markets": "Uganda" is not one of NG, GH/,
    /^Line 4, column "name": refused by the database: name must be final/,
    /^Line 5, column "name": "#REF!" is a spreadsheet's error/,
  ];

  expectProblems(await operator.importCsv(file), ...problems);
  expect(await operator.products()).toEqual([]);

  const skipping = await operator.importCsv(file, "--skip-invalid");
  expectProblems(skipping, ...problems);
  expect(skipping).toMatchObject({ exit: 0, out: expect.stringContaining("Skipped 3 bad rows.") });
  expect(await operator.catalogue()).toMatchObject({
    version: 1,
    productCount: 2,
    products: [{ barcode: code(1) }, { barcode: code(5) }],
  });
});

test("an import builds on an edit that was under way, and does not undo it", async () => {
  await addProduct(operator.pool);
  const colleague = await givenTransaction(operator.pool);
  await colleague.query(
    "UPDATE products SET status = 'withdrawn', status_reason = 'Mercury.', markets = '{NG}'",
  );

  const importing = operator.importCsv(["barcode,markets,status", `${BARCODE},GH,active`]);
  await untilAQueryWaitsForALock(operator.pool);
  await colleague.query("COMMIT");
  await importing;

  expect(await operator.products()).toMatchObject([
    { status: "withdrawn", statusReason: "Mercury.", markets: ["NG", "GH"] },
  ]);
});

test("a long import shows its progress and makes one version", async () => {
  const rows = Array.from({ length: 5001 }, (_, number) => productRow(code(number)));
  const { err } = await operator.importCsv([HEADER, ...rows]);

  expect(err).toContain("Checked 5,000 of 5,001 barcodes...");
  expect(await operator.catalogue()).toMatchObject({ version: 1, productCount: 5001 });
});
