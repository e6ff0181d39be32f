import { fold, glossary } from "../cells/reader";
import type { Field, NoticeRecord, ProductRecord } from "../records";
import { textOf, type Cell } from "../sheets/sheet";

export const TABLE_KINDS = ["products", "notices"] as const;
export type TableKind = (typeof TABLE_KINDS)[number];

const BARCODE = `barcodes, product barcode, GTIN, GTIN-13, GTIN-14, EAN, EAN-13, UPC, UPC-A,
  code-barres, code à barres`;

const SPELLINGS: Record<TableKind, (heading: string) => Field | undefined> = {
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
    batch: `batches, lot, lots, B/N, B.No., affected batch, affected batches, affected lot,
      affected lots, numéro de lot, n° de lot`,
    kind: "type, status, notice type, alert type",
    authority: "regulator, agency, issuer, issued by, issuing authority, autorité",
    reference: "ref, alert, alert reference, notice number",
    issuedOn: "date, issued, date issued, issue date, date of issue, alert date, recall date",
    reason: "reasons, status reason, recall reason, reason for recall, motif",
  }),
};

/** Headings that are used only where the other columns leave them one meaning. */
const LOOSE_HEADINGS: [folded: RegExp, meanings: Field[]][] = [
  [/^country$/, ["originCountry", "markets"]],
  [/^countries$/, ["markets"]],
  [/^(product|item)description$/, ["name"]],
  [/status$|^(is)?active$/, ["status"]],
  [/reason/, ["statusReason"]],
];

const REMARK = /\([^()]*\)/g;
// "Batch code" is the batch, but "Product code" is not the product's name.
const NUMBERED_FIELDS: Field[] = ["barcode", "batch", "reference", "originCountry"];

function fieldNamed(kind: TableKind, text: string): Field | undefined {
  const without = (suffix: RegExp): Field | undefined =>
    SPELLINGS[kind](fold(text).replace(suffix, ""));
  const numbered = without(/(numbers?|nos?|code)$/);
  return (
    SPELLINGS[kind](text) ?? without(/name$/) ?? NUMBERED_FIELDS.find((field) => field === numbered)
  );
}

/** Also reads "Batch No.", "Barcode (13 digits)" and "GTIN/EAN". */
export function fieldOf(kind: TableKind, heading: string): Field | undefined {
  const plain = heading.replace(REMARK, "");
  const [first, ...others] = plain.split("/").map((part) => fieldNamed(kind, part));
  return fieldNamed(kind, plain) ?? (others.every((other) => other === first) ? first : undefined);
}

export function looseFieldsOf(kind: TableKind, heading: string): Field[] {
  if (kind !== "products") return [];
  return LOOSE_HEADINGS.find(([pattern]) => pattern.test(fold(heading)))?.[1] ?? [];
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
