import { addProduct, BARCODE } from "../support/rows";
import { code, expectProblems, expectRefusal, givenOperator, HEADER, productRow } from "./support";

const NO_STATUS = "barcode,name,brand,manufacturer,origin,category,markets";
const bare = (barcode) => `${barcode},Soda,Tamu,Tamu,KE,drinks,KE`;

let operator;
beforeEach(async () => {
  operator = await givenOperator();
});

test("no doubtful row becomes an active product, even with --skip-invalid", async () => {
  const result = await operator.importCsv(
    [
      `${HEADER},Remarks,Recalled?`,
      productRow(code(1), { status: "", reason: "Contains lead." }),
      productRow(code(2), { reason: "Contains lead." }),
      productRow(code(3), { status: "Under review" }),
      `${productRow(code(4))},Banned in March,`,
      `${productRow(code(5))},,Yes`,
      productRow(code(6)),
      productRow(code(6), { status: "Recaled" }),
      productRow(code(7), { status: "Suspended" }),
      `${productRow(code(8))},Renewed,No`,
    ],
    "--skip-invalid",
  );

  expectProblems(
    result,
    /^Line 2, column "status": missing/,
    /^Line 3, column "status": the row gives a reason for withdrawal, but would be active/,
    /^Line 4, column "status": "Under review" is not one of active, withdrawn/,
    /^Line 5, column "status": column "Remarks" says "Banned in March"/,
    /^Line 6, column "status": column "Recalled\?" says "Yes"/,
    /^Line 7: held back with line 8/,
    /^Line 8, column "status": "Recaled"/,
    /^Line 9, column "statusReason": missing for a withdrawal/,
  );
  expect(await operator.products()).toMatchObject([{ barcode: code(8) }]);
});

test("a reason without a status column stops, until --set says what it means", async () => {
  await addProduct(operator.pool);
  const file = ["EAN,Reason for the action", `${BARCODE},Contains lead.`];

  expectProblems(
    await operator.importCsv(file),
    /^Line 2, column "status": the row gives a reason/,
  );
  await operator.importCsv(file, "--set", "status=banned");
  expect(await operator.products()).toMatchObject([
    { status: "withdrawn", statusReason: "Contains lead." },
  ]);
});

test("a status is found under a regulator's own heading", async () => {
  const result = await operator.importCsv([
    `${NO_STATUS},Licence Status`,
    `${bare(BARCODE)},Lapsed`,
  ]);

  expectProblems(result, /^Line 2, column "Licence Status": "Lapsed" is not one of/);
});

test("a list whose title, sheet or file name speaks of recalls needs a status", async () => {
  const table = [NO_STATUS, bare(BARCODE)];
  const results = await Promise.all([
    operator.importCsv(["Recalled products", ...table]),
    operator.importXlsx({ Banned: table }),
    operator.importFile("recalls.csv", table.join("\n")),
  ]);

  for (const result of results) expectRefusal(result, /suggests withdrawals.*--set status=/);
  expect(await operator.products()).toEqual([]);
});

test("rows under a caption of recalls are not taken as active when the caption is skipped", async () => {
  const file = [NO_STATUS, bare(code(1)), "RECALLED", bare(code(2))];
  const result = await operator.importCsv(file, "--skip-invalid");

  expectProblems(result, /^Line 3/, /^Line 4, column "status": missing under "RECALLED" on line 3/);
  expect(await operator.products()).toMatchObject([{ barcode: code(1) }]);
});

test("a withdrawal in a merged cell covers every row that the cell spans", async () => {
  for (const number of [1, 2, 3]) await addProduct(operator.pool, { barcode: code(number) });
  await operator.importXlsx({
    Cover: ["Quarterly bulletin"],
    List: [
      "barcode,status,reason",
      [code(1), { value: "Recalled", rowSpan: 2 }, { value: "Mould found.", rowSpan: 2 }],
      [code(2), null, null],
      [code(3), null, null],
    ],
  });

  const recalled = { status: "withdrawn", statusReason: "Mould found." };
  expect(await operator.products()).toMatchObject([recalled, recalled, { status: "active" }]);
});

test("only --reinstate makes a withdrawn product active again", async () => {
  await addProduct(operator.pool, { status: "withdrawn", status_reason: "Mercury." });
  const file = ["barcode,name,status,reason", `${BARCODE},Zuri Gold,Registered,Mercury.`];

  const { out } = await operator.importCsv(file);
  expect(out).toMatch(/^Kept withdrawn 9521234543213 .*--reinstate$/m);
  expect(await operator.products()).toMatchObject([
    { name: "Zuri Gold", status: "withdrawn", statusReason: "Mercury." },
  ]);

  expect((await operator.importCsv(file, "--reinstate")).out).toContain("1 reinstated");
  const [{ status, statusReason }] = await operator.products();
  expect([status, statusReason]).toEqual(["active", undefined]);
});
