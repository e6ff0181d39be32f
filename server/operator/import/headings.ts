import { fold, glossary } from "../cells/reader";
import type { Field, NoticeRecord, ProductRecord } from "../records";
import { textOf, type Cell } from "../sheets/sheet";

export const TABLE_KINDS = ["products", "notices"] as const;
export type TableKind = (typeof TABLE_KINDS)[number];

const BARCODE = `barcodes, product barcode, GTIN, GTIN-13, GTIN-14, EAN, EAN-13, UPC, UPC-A,
  code-barres, code à barres`;

const FIELD_NAMED: Record<TableKind, (heading: string) => Field | undefined> = {
  products: glossary<keyof ProductRecord>({
    barcode: BARCODE,
    name: "product, item name, nom, produit, nom du produit",
    brand: "brands, trade name, trademark, marque",
    manufacturer: "name of manufacturer, manufactured by, maker, producer, mfr, fabricant",
    originCountry: `origin, country of origin, country of manufacture, manufacturer country,
      manufacturing country, made in, origine, pays d'origine`,
    category: "product category, product type, catégorie",
    packSize: "size, pack, package size, net content, conditionnement",
    markets: "market, sold in, listed for sale in, country of sale, countries of sale, marchés",
    status: "product status, registration status, regulatory status, statut",
    statusReason: `reason, reasons, withdrawal reason, recall reason, reason for withdrawal,
      reason for recall, motif`,
  }),
  notices: glossary<keyof NoticeRecord>({
    barcode: BARCODE,
    batch: `batches, lot, lots, B/N, affected batch, affected batches, affected lot, affected lots,
      numéro de lot, n° de lot`,
    kind: "type, status, notice type, alert type",
    authority: "regulator, agency, issuer, issued by, issuing authority, autorité",
    reference: "ref, alert, alert reference, notice number",
    issuedOn: "date, issued, date issued, issue date, date of issue, alert date, recall date",
    reason: "reasons, status reason, recall reason, reason for recall, motif",
  }),
};

/** Headings that are used only where the other columns leave them one meaning. */
const LOOSE_HEADINGS = new Map<string, Field[]>([
  ["country", ["originCountry", "markets"]],
  ["countries", ["markets"]],
  ["productdescription", ["name"]],
  ["itemdescription", ["name"]],
]);

const REMARK = /\([^()]*\)/g;
const SUFFIX = /(name|numbers?|nos?|code)$/;

/** Also reads "Batch No.", "Barcode (13 digits)" and "GTIN/EAN". */
export function fieldOf(kind: TableKind, heading: string): Field | undefined {
  const named = (text: string): Field | undefined =>
    FIELD_NAMED[kind](text) ?? FIELD_NAMED[kind](fold(text).replace(SUFFIX, ""));
  const plain = heading.replace(REMARK, "");
  const [first, ...others] = plain.split("/").map(named);
  return named(plain) ?? (others.every((other) => other === first) ? first : undefined);
}

export function looseFieldsOf(kind: TableKind, heading: string): Field[] {
  return (kind === "products" && LOOSE_HEADINGS.get(fold(heading))) || [];
}

export function mayHoldBatches(heading: string): boolean {
  return /batch|(?<![a-z])lots?(?![a-z])/i.test(heading);
}

/** The number of known headings in a row that names a barcode column, or else 0. */
export function headerScore(cells: Cell[]): number {
  const fields = cells
    .map(textOf)
    .flatMap((heading) => fieldOf("products", heading) ?? fieldOf("notices", heading) ?? []);
  return fields.includes("barcode") ? fields.length : 0;
}
