import {
  readListedBarcode,
  restrictedKind,
  type BarcodeError,
  type RestrictedKind,
} from "@hakika/core/barcode";
import { tidyTyped } from "@hakika/core/digits";
import { Fault, ROUNDED, SCIENTIFIC, type Reader } from "./reader";

const CAUSES: Record<BarcodeError | RestrictedKind, string> = {
  digits: "is not a barcode, which has digits only",
  length: "has the wrong length: a barcode has 8, 12 or 13 digits, or 14 that do not start with 9",
  check_digit: "has a wrong check digit, so it looks mistyped",
  shop_label: "is a shop's own label, not a product's barcode",
  coupon: "is a coupon's number, not a product's barcode",
  book: "is a book's or magazine's number, not a product's barcode",
};

// What spreadsheets put around a whole number: ="0123", '0123, 1,234,567 and 123.0.
function undecorated(text: string): string {
  const number = text.replace(/^=?"(.*)"$|^'/, "$1").replace(/[.,]0{1,2}$/, "");
  return /^\d{1,3}([.,'’]\d{3})+$/.test(number) ? number.replace(/\D/g, "") : number;
}

// One in ten mistyped numbers would pass too, so this is offered and never assumed.
function withLostZeros(digits: string): string | undefined {
  if (!/^(\d{7}|\d{9,11})$/.test(digits)) return undefined;
  const padded = digits.padStart(digits.length < 8 ? 8 : 12, "0");
  const reading = readListedBarcode(padded);
  return reading.ok && !restrictedKind(reading.barcode) ? padded : undefined;
}

export const readBarcode: Reader<string> = (text, cell) => {
  if (SCIENTIFIC.test(text)) return ROUNDED;
  // Scientific notation that was saved again as a number, which can still pass the check digit.
  if (typeof cell === "number" && cell >= 1e11 && cell % 1e6 === 0) {
    return new Fault(
      "looks rounded by a spreadsheet. Format the column as text and enter it again",
    );
  }

  const digits = tidyTyped(undecorated(text));
  const reading = readListedBarcode(digits);
  if (reading.ok) {
    const kind = restrictedKind(reading.barcode);
    return kind ? new Fault(CAUSES[kind]) : reading.barcode;
  }
  const padded = withLostZeros(digits);
  return new Fault(
    padded
      ? `is too short. If a spreadsheet dropped its leading zeros, enter ${padded} as text`
      : CAUSES[reading.error],
  );
};
