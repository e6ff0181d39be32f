import { readBarcode } from "../../../server/operator/cells/barcode";
import { readBatch } from "../../../server/operator/cells/batch";
import { readCountry, readMarkets } from "../../../server/operator/cells/countries";
import { dateReader, settledOrder } from "../../../server/operator/cells/dates";
import { readStatus } from "../../../server/operator/cells/words";
import { fieldOf } from "../../../server/operator/import/headings";
import { textOf } from "../../../server/operator/sheets/sheet";
import { BARCODE } from "../support/rows";

const read = (reader, cell) => reader(textOf(cell), cell);

describe("barcodes", () => {
  test.each([
    [" 9 521234\u00a0543213 ", BARCODE],
    [9521234543213, BARCODE],
    ["9521234543213.0", BARCODE],
    ["9,521,234,543,213", BARCODE],
    ["9.521.234.543.213,00", BARCODE],
    ['="073512004187"', "0073512004187"],
    ["'073512004187", "0073512004187"],
    ["05739236", "0057300000926"],
  ])("%j is %s", (cell, barcode) => {
    expect(read(readBarcode, cell)).toBe(barcode);
  });

  test.each([
    ["6,1582E+12", "scientific notation"],
    [6158200000000, "looks rounded"],
    [73512004187, "enter 073512004187"],
    [5739236, "enter 05739236"],
    ["73512004188", "wrong length"],
    ["9521234543214", "check digit"],
    ["95212345432I3", "digits only"],
    ["952123454321.3", "digits only"],
    ["2012345007505", "shop's own label"],
    ["9781234567897", "book"],
  ])("%j is refused: %s", (cell, cause) => {
    expect(read(readBarcode, cell).cause).toContain(cause);
  });
});

describe("statuses", () => {
  test.each(["Recalled", "BANNED", "suspended", "Revoked", "De-registered", "Retiré"])(
    "%s is a withdrawal",
    (cell) => expect(read(readStatus, cell)).toBe("withdrawn"),
  );

  test.each(["Inactive", "Not registered", "Expired", "Pending", "No", "constructor"])(
    "%s is not guessed at",
    (cell) => expect(read(readStatus, cell).cause).toBe("is not one of active, withdrawn"),
  );
});

describe("countries", () => {
  test.each([
    ["ke", "KE"],
    ["NGA", "NG"],
    ["U.K.", "GB"],
    ["COTE D’IVOIRE", "CI"],
    ["Afrique du Sud", "ZA"],
    ["Niger", "NE"],
  ])("%s is %s", (cell, country) => expect(read(readCountry, cell)).toBe(country));

  test.each([
    ["Congo", "CG or CD"],
    ["NA", "Namibia"],
    ["ZZ", "not a country"],
  ])("%s is refused", (cell, cause) => expect(read(readCountry, cell).cause).toContain(cause));

  test.each(["NG|CM", "ng cm", "Nigeria, Cameroon", "Nigeria and Cameroun", "NG\nCM", "{NG,CM}"])(
    "%j lists two markets",
    (cell) => expect(read(readMarkets, cell)).toEqual(["NG", "CM"]),
  );

  test("a country that is no market is named, not dropped", () => {
    expect(read(readMarkets, "Kenya; Uganda").cause).toContain('names "Uganda"');
  });
});

describe("dates", () => {
  test.each([
    "2024-09-03",
    "2024/9/3",
    "20240903",
    "2024-09-03T23:30:00-05:00",
    "3 September 2024",
    "Tuesday, 3rd of September 2024",
    "03-SEP-24",
    "3 Sept. 2024",
    "Sep 3, 2024 4:15 PM",
    "3 septembre 2024",
    new Date("2024-09-03"),
  ])("%s needs no order", (cell) => expect(read(dateReader(), cell)).toBe("2024-09-03"));

  test.each(["2023-02-29", "31/31/2024", "March 2024", "03/2024", "45596", "soon"])(
    "%s is not a day",
    (cell) => expect(read(dateReader(), cell).cause).toContain("is not a date"),
  );

  test.each([
    [["01/02/2024", "31.01.24"], "day-first"],
    [["01/02/2024", "1/31/2024", ""], "month-first"],
    [["01/02/2024", "05/05/2024", "2024-01-31"], undefined],
    [["31/01/2024", "01/31/2024"], undefined],
  ])("%j settles the order as %s", (column, order) => expect(settledOrder(column)).toBe(order));

  test("a date that contradicts the given order is refused", () => {
    expect(read(dateReader("month-first"), "31/01/2024").cause).toBe("is not a month-first date");
  });
});

describe("batches", () => {
  test.each(["P08 08 24R25", "AB-21/3", "12E3", "LOT2291", "ALL24", 332])(
    "%s is one batch",
    (cell) => {
      expect(read(readBatch, cell)).toBe(String(cell));
    },
  );

  test.each([
    ["All batches", "withdraw the product"],
    ["Not stated", "no single batch"],
    ["A1, A2", "row of its own"],
    ["A1\nA2", "row of its own"],
    ["A100 to A200", "row of its own"],
    ["AB2101/AB2102", "row of its own"],
    ["AB2101-AB2109", "row of its own"],
    ["AB2101 AB2102", "row of its own"],
    ["Lot 2291", "only the batch number"],
    ["AB21 (exp 08/2028)", "only the batch number"],
    ["1.02E+08", "scientific notation"],
    [new Date("2024-03-01"), "turned into a date"],
    ["???", "no letter or digit"],
  ])("%j would match no pack", (cell, cause) => {
    expect(read(readBatch, cell).cause).toContain(cause);
  });
});

test.each([
  ["products", "GTIN / EAN", "barcode"],
  ["products", "Bar Code No. (13 digits)", "barcode"],
  ["products", "PRODUCT_NAME", "name"],
  ["products", "Product code", undefined],
  ["products", "Manufacturer Name", "manufacturer"],
  ["products", "Pays d’origine", "originCountry"],
  ["notices", "Batch/Lot No(s).", "batch"],
  ["notices", "Expiry date", undefined],
])("among %s, the heading %j means %s", (kind, heading, field) => {
  expect(fieldOf(kind, heading)).toBe(field);
});
