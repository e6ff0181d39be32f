import { batchKey } from "@hakika/core/batch";
import type { BatchNotice, Product } from "@hakika/core/product";
import * as v from "valibot";
import { readBatch } from "../cells/batch";
import { dateReader, settledOrder, type DateOrder } from "../cells/dates";
import { Fault, type Reader } from "../cells/reader";
import { textReader } from "../cells/text";
import { readNoticeKind } from "../cells/words";
import { exported, noticeRecordSchema, type NoticeRecord } from "../records";
import { editOf, type Change } from "./change";
import { groupEntries, type Entry } from "./entry";
import { holdBackTogether, mergeEntries, refuseAll, requireFields, type Readers } from "./merge";

type Wording = Omit<NoticeRecord, "barcode" | "batch">;

const { entries: rules } = noticeRecordSchema;

/** Takes every notice of the file, since any of their dates may settle how the rest are written. */
export function noticeReaders(entries: Entry[], order?: DateOrder): Readers<Wording> {
  return {
    kind: readNoticeKind,
    authority: textReader(rules.authority),
    reference: textReader(rules.reference),
    issuedOn: dateReader(order ?? settledOrder(entries.map((entry) => entry.text("issuedOn")))),
    reason: textReader(rules.reason),
  };
}

/** Groups rows under the batch's stored spelling, or else its first one in the file. */
function groupByBatch(entries: Entry[], stored: BatchNotice[]): Map<string, Entry[]> {
  const exact = new Map(stored.map(({ batch }) => [exported(batch), batch]));
  const alike = new Map(stored.map(({ batch }) => [batchKey(batch), batch]));
  const readSpelling: Reader<string> = (text, cell) => {
    const known = exact.get(String(cell));
    if (known) return known;
    const batch = readBatch(text, cell);
    if (batch instanceof Fault) return batch;
    const spelling = alike.get(batchKey(batch)) ?? batch;
    alike.set(batchKey(batch), spelling);
    return spelling;
  };
  const whenBlank = "missing. If the whole sheet is about products, not batches, add --as products";
  return groupEntries(entries, "batch", readSpelling, whenBlank);
}

/** What the rows of one barcode make of its notices, leaving out those that are refused. */
export function planNotices(
  barcode: string,
  entries: Entry[],
  product: Product | undefined,
  readers: Readers<Wording>,
): Change<NoticeRecord>[] {
  if (!product) {
    refuseAll(entries, ["barcode"], `${barcode} is not in the catalogue. Import the product first`);
  }
  const stored = product?.batchNotices ?? [];

  return [...groupByBatch(entries, stored)].flatMap(([batch, rows]): Change<NoticeRecord>[] => {
    const before = stored.find((notice) => notice.batch === batch);
    const draft = mergeEntries<Wording>(`batch ${batch}`, rows, readers, before);
    if (!before) requireFields(rows, ["kind", "authority", "reference", "reason"], "a new notice");
    if (holdBackTogether(rows, "batch")) return [];

    const item = v.parse(noticeRecordSchema, { ...draft, barcode, batch });
    const subject = `batch ${batch} of ${barcode} ${product?.name}`;
    if (before) return [editOf(subject, { barcode, ...before }, item)];
    const source = [item.authority, item.reference, item.issuedOn].filter(Boolean).join(", ");
    return [
      { item, outcomes: [{ action: "added", detail: `${item.kind} ${subject} (${source})` }] },
    ];
  });
}
