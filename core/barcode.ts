import { tidyTyped } from "./digits";

export type BarcodeError = "digits" | "length" | "check_digit";
export type BarcodeReading = { ok: true; barcode: string } | { ok: false; error: BarcodeError };
export type RestrictedKind = "shop_label" | "coupon" | "book";

const RETAIL_LENGTHS = [8, 12, 13];
const GTIN_LENGTHS = [...RETAIL_LENGTHS, 14];

/** The GS1 check digit of a code that does not have one yet. */
export function checkDigit(body: string): string {
  let sum = 0;
  for (let fromRight = 0; fromRight < body.length; fromRight += 1) {
    sum += Number(body[body.length - 1 - fromRight]) * (fromRight % 2 === 0 ? 3 : 1);
  }
  return String((10 - (sum % 10)) % 10);
}

function readDigits(digits: string, lengths: number[]): BarcodeReading {
  if (/\D/.test(digits)) return { ok: false, error: "digits" };
  // Fourteen digits that start with 9 name goods of variable measure, not one product.
  if (!lengths.includes(digits.length) || /^9\d{13}$/.test(digits)) {
    return { ok: false, error: "length" };
  }
  if (!digits.endsWith(checkDigit(digits.slice(0, -1)))) return { ok: false, error: "check_digit" };
  return { ok: true, barcode: digits.padStart(14, "0").replace(/^(0{6}|0)/, "") };
}

/** The one key of a GTIN, however it is zero-padded: 8 digits, 13, or 14 for an outer pack. */
export function readGtin(digits: string): BarcodeReading {
  return readDigits(digits, GTIN_LENGTHS);
}

function restoreZeros(body: string): string {
  const last = body.charAt(5);
  if (last <= "2") return `${body.slice(0, 2)}${last}0000${body.slice(2, 5)}`;
  if (last <= "4") return `${body.slice(0, Number(last))}00000${body.slice(Number(last), 5)}`;
  return `${body.slice(0, 5)}0000${last}`;
}

/** Cameras report UPC-E as 6, 7 or 8 digits, or already expanded. */
export function readUpcE(digits: string): BarcodeReading {
  const parts = /^([01])(\d{6})(\d?)$/.exec(digits.length === 6 ? `0${digits}` : digits);
  if (!parts) return readDigits(digits, [12, 13]);
  const [, numberSystem = "", body = "", check] = parts;
  const expanded = numberSystem + restoreZeros(body);
  return readGtin(expanded + (check || checkDigit(expanded)));
}

function readWritten(text: string, lengths: number[]): BarcodeReading {
  const digits = tidyTyped(text);
  const asUpcE = /^0\d{7}$/.test(digits) ? readUpcE(digits) : undefined;
  return asUpcE?.ok ? asUpcE : readDigits(digits, lengths);
}

/** A retail number as a shopper types or pastes it. */
export function readTypedBarcode(text: string): BarcodeReading {
  return readWritten(text, RETAIL_LENGTHS);
}

/** A number as the operator writes it, which may also be a GTIN-14. */
export function readListedBarcode(text: string): BarcodeReading {
  return readWritten(text, GTIN_LENGTHS);
}

/** Valid numbers that never name a branded product, so no catalogue holds them. */
export function restrictedKind(barcode: string): RestrictedKind | undefined {
  if (/^([02]\d{7}|(0[24]|2\d)\d{11})$/.test(barcode)) return "shop_label";
  if (/^9[89]\d{11}$/.test(barcode)) return "coupon";
  if (/^97[789]\d{10}$/.test(barcode)) return "book";
  return undefined;
}

export function isCatalogueBarcode(text: string): boolean {
  const reading = readGtin(text);
  return reading.ok && reading.barcode === text && !restrictedKind(text);
}
