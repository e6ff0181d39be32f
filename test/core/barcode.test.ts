import {
  readGtin,
  readListedBarcode,
  readTypedBarcode,
  restrictedKind,
} from "@hakika/core/barcode";
import { readScan } from "@hakika/core/scan";
import fc from "fast-check";
import { digits, withCheckDigit } from "../support/codes";

const A = "9521234543213";
const scanned = (symbology, data) => readScan(symbology, data, "2027-01-07").barcode;

test("one UPC-A label has one key, however the platform reports it", () => {
  expect(scanned("upc_a", "073512004187")).toBe("0073512004187");
  expect(scanned("ean13", "073512004187")).toBe("0073512004187");
  expect(scanned("ean13", "0073512004187")).toBe("0073512004187");
});

test("UPC-E expands from 6, 7 or 8 digits, scanned or typed", () => {
  for (const data of ["573923", "0573923", "05739236"]) {
    expect(scanned("upc_e", data)).toBe("0057300000926");
  }
  expect(readTypedBarcode("05739236").barcode).toBe("0057300000926");
  expect(scanned("upc_e", "01234531")).toBe("0012300000451");
});

test("eight digits valid both ways follow the camera's type, and are UPC-E when typed", () => {
  expect(scanned("ean8", "05739219")).toBe("05739219");
  expect(scanned("upc_e", "05739219")).toBe("0057100003929");
  expect(readTypedBarcode("05739219").barcode).toBe("0057100003929");
});

test.each([
  " 9 521234\u00A0543213\n",
  "٩٥٢١٢٣٤٥٤٣٢١٣",
  "９５２１２３４５４３２１３",
  "९५२१२३४५४३२१३",
  "𝟿𝟻𝟸𝟷234543213",
  "\u202A952\u200B1234-543\u2013213\uFEFF",
])("pasted %j is read as the number it shows", (text) => {
  expect(readTypedBarcode(text)).toEqual({ ok: true, barcode: A });
});

test.each([
  ["95212345432I3", "digits"],
  ["9521234.543213", "digits"],
  ["9781234567897 51299", "length"],
  ["", "length"],
  ["3600523417195", "check_digit"],
])("typed %j fails the %s rule, and nothing is cut", (text, error) => {
  expect(readTypedBarcode(text)).toEqual({ ok: false, error });
});

test("a GTIN-14 is its own product unless it is only padded", () => {
  expect(readListedBarcode("09521234543213").barcode).toBe(A);
  expect(readListedBarcode("19521234543210").barcode).toBe("19521234543210");
  expect(readListedBarcode(withCheckDigit("9952123454321")).ok).toBe(false);
});

test.each([
  ["2012345007505", "shop_label"],
  ["0212345678909", "shop_label"],
  ["0412345678903", "shop_label"],
  ["20123451", "shop_label"],
  ["05739219", "shop_label"],
  ["9812345678902", "coupon"],
  ["9781234567897", "book"],
  ["9771234567003", "book"],
  [A, undefined],
  ["42299882", undefined],
  ["29521234543217", undefined],
])("%s is of kind %s", (barcode, kind) => {
  expect(restrictedKind(barcode)).toBe(kind);
});

test("any one wrong digit in a 12- or 13-digit code is refused", () => {
  const codes = fc.oneof(digits(11), digits(12)).map(withCheckDigit);
  fc.assert(
    fc.property(codes, fc.nat(), fc.integer({ min: 1, max: 9 }), (code, place, shift) => {
      const at = place % code.length;
      const mistyped = code.slice(0, at) + ((Number(code[at]) + shift) % 10) + code.slice(at + 1);
      expect(readTypedBarcode(code).ok).toBe(true);
      expect(readTypedBarcode(mistyped)).toEqual({ ok: false, error: "check_digit" });
    }),
    { numRuns: 1000 },
  );
});

test("every spelling of a code gives one key", () => {
  const codes = fc.oneof(digits(7), digits(11), digits(12)).filter((body) => body[0] !== "0");
  fc.assert(
    fc.property(codes.map(withCheckDigit), fc.constantFrom(" ", "-", "\u200B"), (code, gap) => {
      const keys = [
        readTypedBarcode(code).barcode,
        readTypedBarcode([...code].join(gap)).barcode,
        readTypedBarcode(code.padStart(12, "0")).barcode,
        readGtin(code.padStart(14, "0")).barcode,
        scanned("ean13", code.padStart(13, "0")),
        scanned("datamatrix", `01${code.padStart(14, "0")}`),
      ];
      expect(new Set(keys)).toEqual(new Set([code.length === 12 ? `0${code}` : code]));
    }),
    { numRuns: 1000 },
  );
});

test("no typed string makes the reader throw", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(readTypedBarcode(text)).toHaveProperty("ok");
    }),
    { numRuns: 2000 },
  );
});
