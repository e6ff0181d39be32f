import { readGtin, type BarcodeError } from "./barcode";
import { dayOf, isRealDay, type Day } from "./calendar";
import { splitGs1Fields } from "./gs1-fields";

/** What is known about one pack, beyond the product that it holds. */
export interface Pack {
  batch?: string;
  expiry?: Day;
  serial?: string;
}

type ScanError = BarcodeError | "malformed" | "date" | "not_gs1";
export type ScanReading =
  { ok: true; barcode: string; pack: Pack } | { ok: false; error: ScanError };

const GTIN = "01";
const BATCH = "10";
const EXPIRY = "17";
const SERIAL = "21";

// Wider than GS1's character set: real batches hold spaces, and a fake's code must still be read.
const SHORT_TEXT = /^[ -~]{1,20}$/;
const FORMATS = new Map([
  [GTIN, /^\d{14}$/],
  [BATCH, SHORT_TEXT],
  [EXPIRY, /^\d{6}$/],
  [SERIAL, SHORT_TEXT],
]);

/** Several times the longest code that a pack carries. */
const MAX_CODE_LENGTH = 1000;

// GS1 puts a two-digit year between 49 years back and 50 ahead. Day 00 is the month's last.
function readExpiry(yymmdd: string, today: Day): Day | undefined {
  const earliestYear = Number(today.slice(0, 4)) - 49;
  const year = earliestYear + ((Number(yymmdd.slice(0, 2)) - (earliestYear % 100) + 100) % 100);
  const [month, day] = [yymmdd.slice(2, 4), yymmdd.slice(4)];
  if (!isRealDay(`${year}-${month}-${day === "00" ? "01" : day}`)) return undefined;
  return day === "00" ? dayOf(year, Number(month) + 1, 0) : `${year}-${month}-${day}`;
}

/** Reads the text of a GS1 DataMatrix or QR code. `today` settles the expiry's century. */
export function readPackCode(text: string, today: Day): ScanReading {
  const fields = text.length > MAX_CODE_LENGTH ? [] : splitGs1Fields(text);
  const values = new Map(fields);
  const gtin = values.get(GTIN);
  if (gtin === undefined) return { ok: false, error: "not_gs1" };

  const wellFormed = fields.every(([identifier, value]) => {
    const format = FORMATS.get(identifier);
    return format
      ? format.test(value) && values.get(identifier) === value
      : /^\d\d/.test(identifier);
  });
  if (!wellFormed) return { ok: false, error: "malformed" };

  const reading = readGtin(gtin);
  if (!reading.ok) return reading;

  const printedExpiry = values.get(EXPIRY);
  const expiry = printedExpiry && readExpiry(printedExpiry, today);
  if (printedExpiry && !expiry) return { ok: false, error: "date" };
  return { ...reading, pack: { batch: values.get(BATCH), expiry, serial: values.get(SERIAL) } };
}
