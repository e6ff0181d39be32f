import { packDate } from "./calendar";

export const ean13 = (text) => ({ format: "EAN13", text });

export const qrCode = (text) => ({ format: "QRCode", text });

export function dataMatrix(barcode, { expiry, batch, serial }) {
  const fields = [
    `(01)${barcode.padStart(14, "0")}`,
    expiry && `(17)${packDate(expiry)}`,
    batch && `(10)${batch}`,
    serial && `(21)${serial}`,
  ];
  return { format: "DataMatrix", options: "gs1", text: fields.filter(Boolean).join("") };
}
