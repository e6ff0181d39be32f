import { readScan, RETAIL_SYMBOLOGIES, SQUARE_SYMBOLOGIES } from "@hakika/core/scan";
import fc from "fast-check";
import vectors from "../fixtures/scan-vectors.json";
import { digits, GS, withCheckDigit } from "../support/codes";
import { readTypedBarcode } from "@hakika/core/barcode";

const TODAY = "2027-01-07";

test.each(vectors)("scanner input $id", ({ input, symbology, today = TODAY, expect: expected }) => {
  const reading =
    symbology === "manual" ? readTypedBarcode(input) : readScan(symbology, input, today);
  const { batch = null, expiry = null, serial = null } = reading.pack ?? {};
  expect(
    reading.ok
      ? { gtin: reading.barcode.padStart(14, "0"), batch, expiry, serial }
      : { error: reading.error },
  ).toEqual(expected);
});

test("a code that starts with a separator gives its leap-day expiry, batch and serial", () => {
  expect(readScan("datamatrix", `${GS}01095212345432131728020010AB21${GS}21S9`, TODAY)).toEqual({
    ok: true,
    barcode: "9521234543213",
    pack: { expiry: "2028-02-29", batch: "AB21", serial: "S9" },
  });
});

test.each([
  ["https://news.example/2024/01/15", "not_gs1"],
  ["javascript:alert(1)//01/09521234543213", "not_gs1"],
  ["https://id.gs1.org/01/09521234543213/10/%E0%A4%A", "malformed"],
  ["https://id.gs1.org/01/09521234543213?17=280630&17=240101", "malformed"],
  [`0109521234543213${"91A".repeat(100_000)}`, "not_gs1"],
])("refuses square code %#", (text, error) => {
  expect(readScan("qr", text, TODAY)).toEqual({ ok: false, error });
});

test("no input makes the reader throw or hang", () => {
  const piece = fc.oneof(
    fc.constantFrom(...["01", "10", "17", "21", GS, "(", ")", "/", "?", "=", "%", "]d2"]),
    fc.constantFrom("09521234543213", "https://a.example/01/09521234543213", "280229"),
    fc.string({ unit: "binary", maxLength: 4 }),
    digits(6),
  );
  const symbologies = fc.constantFrom(...RETAIL_SYMBOLOGIES, ...SQUARE_SYMBOLOGIES);
  fc.assert(
    fc.property(
      symbologies,
      fc.array(piece, { maxLength: 60, size: "max" }),
      (symbology, pieces) => {
        expect(readScan(symbology, pieces.join(""), TODAY)).toHaveProperty("ok");
      },
    ),
    { numRuns: 3000 },
  );
});

test("a code built from random fields reads back as those fields", () => {
  const field = fc.stringMatching(/^[A-Za-z0-9!"%&'*+,./:;<=>?_-]{1,20}$/);
  const expiry = fc
    .date({ min: new Date("1978-01-01"), max: new Date("2077-12-31"), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  const packs = fc.record({ batch: field, serial: field, expiry });
  const orders = fc.shuffledSubarray(["01", "10", "17", "21"], { minLength: 4 });

  fc.assert(
    fc.property(digits(9), packs, orders, (item, pack, order) => {
      const barcode = withCheckDigit(`952${item}`);
      const yymmdd = pack.expiry.slice(2).replaceAll("-", "");
      const values = { "01": `0${barcode}`, 10: pack.batch, 17: yymmdd, 21: pack.serial };
      const [batch, serial] = [pack.batch, pack.serial].map(encodeURIComponent);
      for (const text of [
        order.map((id) => id + values[id] + (id === "10" || id === "21" ? GS : "")).join(""),
        order.map((id) => `(${id})${values[id]}`).join(""),
        `https://brand.example/p/01/0${barcode}/10/${batch}/21/${serial}?from=box&17=${yymmdd}`,
      ]) {
        expect(readScan("qr", text, TODAY)).toEqual({ ok: true, barcode, pack });
      }
    }),
    { numRuns: 1000 },
  );
});
