import { addNotice, addProduct, BARCODE } from "../support/rows";
import {
  code,
  expectProblems,
  expectRefusal,
  givenOperator,
  HEADER,
  NOTICE_HEADER,
  productRow,
} from "./support";

const noticeRow = (batch, { barcode = BARCODE, date = "", reason = "Mould found." } = {}) =>
  `${barcode},${batch},recalled,Sample Authority,Alert 7,${date},${reason}`;

let operator;
beforeEach(async () => {
  operator = await givenOperator();
  await addProduct(operator.pool);
});

const notices = async () =>
  (await operator.products()).flatMap(({ batchNotices }) => batchNotices ?? []);

test("a recall list with a batch column makes notices, says so, and withdraws no product", async () => {
  const { out } = await operator.importCsv(
    ["Product name,GTIN,Lot No.,Status,Reason for recall", `Zuri,${BARCODE},AB21,Recalled,Mould.`],
    ...["--set", "authority=Sample Authority", "--set", "reference=Alert 7"],
  );

  expect(out).toContain(
    "Read 1 row of list.csv as batch notices, which withdraw no whole product.",
  );
  expect(await operator.products()).toMatchObject([
    {
      status: "active",
      batchNotices: [{ batch: "AB21", kind: "recalled", reference: "Alert 7", reason: "Mould." }],
    },
  ]);
});

test("a column that may hold batches stops a withdrawal, until --as settles it", async () => {
  const file = ["GTIN,Lots concerned,Status,Reason", `${BARCODE},AB21,Recalled,Mould.`];

  expectRefusal(
    await operator.importCsv(file),
    /"Lots concerned" may hold batch numbers.*--as products/,
  );
  await operator.importCsv(file, "--as", "products");
  expect(await operator.products()).toMatchObject([{ status: "withdrawn" }]);
});

test("a row that would warn nobody is refused", async () => {
  const result = await operator.importCsv([
    NOTICE_HEADER,
    noticeRow("All"),
    noticeRow(""),
    noticeRow("A1; A2"),
    noticeRow("A3", { barcode: code(9) }),
    noticeRow("A4"),
  ]);

  expectProblems(
    result,
    /^Line 2, column "batch": "All" .* withdraw the product/,
    /^Line 3, column "batch": missing/,
    /^Line 4, column "batch": "A1; A2" looks like a list/,
    /^Line 5, column "barcode": \d+ is not in the catalogue/,
  );
  expect(await notices()).toEqual([]);
});

test("another spelling of a batch edits its notice, and blank cells keep the rest", async () => {
  await addNotice(operator.pool, { batch: "AB-201", issued_on: "2026-03-01" });
  await operator.importCsv([NOTICE_HEADER, `${BARCODE},ab 2O1,Counterfeit,,,,`]);

  expect(await notices()).toMatchObject([
    { batch: "AB-201", kind: "falsified", reference: "Alert 1", issuedOn: "2026-03-01" },
  ]);
});

test("01/02/2024 stops the import, unless an option or another row settles it", async () => {
  const file = [NOTICE_HEADER, noticeRow("A1", { date: "01/02/2024" })];

  expectProblems(
    await operator.importCsv(file),
    /^Line 2, column "issuedOn": .* 2024-02-01 or 2024-01-02. Add --dates day-first/,
  );
  await operator.importCsv(file, "--dates", "month-first");
  expect(await notices()).toMatchObject([{ issuedOn: "2024-01-02" }]);
  await operator.importCsv([...file, noticeRow("A2", { date: "28/02/2024" })]);
  expect(await notices()).toMatchObject([{ issuedOn: "2024-02-01" }, { issuedOn: "2024-02-28" }]);
});

test("a dry run finds the rows that only the database would refuse", async () => {
  for (const number of [1, 2]) await addProduct(operator.pool, { barcode: code(number) });
  const wordy = Array.from({ length: 40 }, (_, n) =>
    noticeRow(`B${n}`, { reason: String(n).padEnd(1000, "x") }),
  );
  const result = await operator.importCsv(
    [
      NOTICE_HEADER,
      noticeRow("A1", { barcode: code(1) }),
      noticeRow("A2", { barcode: code(2), date: "1024-03-01" }),
      ...wordy,
    ],
    "--dry-run",
  );

  expectProblems(
    result,
    /^Line 3, column "issuedOn": refused by the database: issued on must be in the years/,
    /^Lines 4-43: refused by the database: The notices of 9521234543213 are too long/,
  );
  expect(result.exit).toBe(1);
});

test("one workbook can bring a product with its notices, in number and date cells", async () => {
  await operator.importXlsx({
    Alerts: [
      NOTICE_HEADER,
      [
        Number(code(1)),
        102241446,
        "Recall",
        "Sample Authority",
        "Alert 7",
        new Date("2024-02-01"),
        "Mould.",
      ],
    ],
    Register: [HEADER, productRow(code(1))],
  });

  expect(await notices()).toMatchObject([{ batch: "102241446", issuedOn: "2024-02-01" }]);
  expect((await operator.catalogue()).version).toBe(2);
});
