import type { Product } from "@hakika/core/product";
import * as v from "valibot";
import { readCountry, readMarkets } from "../cells/countries";
import { textReader } from "../cells/text";
import { readCategory, readStatus } from "../cells/words";
import { productRecordSchema, written, type Field, type ProductRecord } from "../records";
import { editOf, type Change, type Outcome } from "./change";
import type { Entry } from "./entry";
import {
  holdBackTogether,
  isGiven,
  mergeEntries,
  refuseAll,
  requireFields,
  type Readers,
} from "./merge";
import { withdrawalAside } from "./withdrawal-signs";

const { entries: rules } = productRecordSchema;

const READERS: Readers<ProductRecord> = {
  name: textReader(rules.name),
  brand: textReader(rules.brand),
  manufacturer: textReader(rules.manufacturer),
  originCountry: readCountry,
  category: readCategory,
  packSize: textReader(rules.packSize),
  markets: readMarkets,
  status: readStatus,
  statusReason: textReader(rules.statusReason),
};

function checkNew(entries: Entry[], { status }: Partial<ProductRecord>): void {
  const needed: Field[] = ["name", "brand", "manufacturer", "originCountry", "category"];
  if (status !== "withdrawn") needed.push("markets");
  // A blank among statuses may be a merged cell, a failed formula or a line that was cut short.
  if (entries.some(({ table }) => table.columns.has("status"))) needed.push("status");
  requireFields(entries, needed, "a product that is not in the catalogue yet");
}

function checkStatus(
  entries: Entry[],
  draft: Partial<ProductRecord>,
  before?: ProductRecord,
): void {
  if (entries.some((entry) => entry.isRefusedFor("status"))) return;
  if (draft.status === "withdrawn") {
    if (before?.status === "withdrawn" || isGiven(entries, "statusReason")) return;
    refuseAll(
      entries,
      ["statusReason"],
      "missing for a withdrawal. Fill it in, or add --set reason=TEXT",
    );
    return;
  }

  if (written(draft.statusReason) !== written(before?.statusReason)) {
    refuseAll(
      entries,
      ["status"],
      "the row gives a reason for withdrawal, but would be active. Write withdrawn, or clear the reason",
    );
    return;
  }
  for (const entry of entries) {
    const aside = withdrawalAside(entry);
    if (!aside) continue;
    entry.refuse(
      ["status"],
      `${aside}, but the row would be active. Write withdrawn, or clear that cell`,
    );
  }
}

function compare(
  before: ProductRecord | undefined,
  after: ProductRecord,
  mayReinstate: boolean,
): Change<ProductRecord> {
  const subject = `${after.barcode} ${after.name}`;
  const withdrawals: Outcome[] =
    after.status === "withdrawn"
      ? [{ action: "withdrawn", detail: `${subject} (every batch): ${after.statusReason}` }]
      : [];
  if (!before)
    return { item: after, outcomes: [{ action: "added", detail: subject }, ...withdrawals] };
  if (before.status === after.status) return editOf(subject, before, after);

  const { status, statusReason } = before;
  const rest = editOf(subject, before, { ...after, status, statusReason });
  const edits = rest.item ? rest.outcomes : [];
  if (after.status === "withdrawn") return { item: after, outcomes: [...edits, ...withdrawals] };
  if (mayReinstate) {
    const detail = `${subject}, which was withdrawn for: ${statusReason}`;
    return {
      item: { ...after, statusReason: null },
      outcomes: [...edits, { action: "reinstated", detail }],
    };
  }
  const detail = `${subject}: the file calls it active, which takes --reinstate`;
  return { item: rest.item, outcomes: [...edits, { action: "kept withdrawn", detail }] };
}

/** What the rows of one barcode make of its product. Gives nothing when they are refused. */
export function planProduct(
  barcode: string,
  entries: Entry[],
  stored: Product | undefined,
  mayReinstate = false,
): Change<ProductRecord>[] {
  const before = stored && v.parse(productRecordSchema, stored);
  const draft = mergeEntries(`barcode ${barcode}`, entries, READERS, before);
  if (!before) checkNew(entries, draft);
  checkStatus(entries, draft, before);
  if (holdBackTogether(entries, "product")) return [];

  const after = v.parse(productRecordSchema, { barcode, markets: [], status: "active", ...draft });
  return [compare(before, after, mayReinstate)];
}
