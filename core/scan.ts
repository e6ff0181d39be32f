import { readGtin, readUpcE } from "./barcode";
import type { Day } from "./calendar";
import { readPackCode, type ScanReading } from "./pack-code";

export const RETAIL_SYMBOLOGIES = ["ean13", "ean8", "upc_a", "upc_e"] as const;
export const SQUARE_SYMBOLOGIES = ["datamatrix", "qr"] as const;

// Some decoders put the symbology's AIM identifier, such as "]d2", before the data.
const AIM_PREFIX = /^\][A-Za-z]\d/;

export function isSquare(symbology: string): boolean {
  return SQUARE_SYMBOLOGIES.some((square) => square === symbology);
}

/** Reads whatever a camera reports. No input makes it throw. */
export function readScan(symbology: string, data: string, today: Day): ScanReading {
  const text = data.trim().replace(AIM_PREFIX, "");
  if (isSquare(symbology)) return readPackCode(text, today);
  const reading = symbology === "upc_e" ? readUpcE(text) : readGtin(text);
  return reading.ok ? { ...reading, pack: {} } : reading;
}
