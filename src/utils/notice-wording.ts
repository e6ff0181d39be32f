import type { BatchStanding } from "@hakika/core/batch";
import type { BatchNotice } from "@hakika/core/product";
import { standingOf, type Facts } from "@hakika/core/verdict";
import { formatDate } from "./dates";
import { productName } from "./product-details";

export const BATCH_ALERT_MARK = "Alert on some batches";

/** One paragraph, split so that a screen can set `batches` in bold. */
interface AlertText {
  batches: string;
  explanation: string;
}

export interface NoticeSummary {
  standing: BatchStanding;
  title: string;
  lead: string;
  alerts: AlertText[];
}

function describeSource({ authority, reference, issuedOn }: BatchNotice): string {
  const date = issuedOn && formatDate(issuedOn);
  return [authority, reference, ...(date && !reference.includes(date) ? [date] : [])].join(", ");
}

function formatBatchList(notices: BatchNotice[]): string {
  const noun = notices.length === 1 ? "batch" : "batches";
  return `${noun} ${notices.map(({ batch }) => batch).join(", ")}`;
}

/** `notices` must share their kind, reason and source. */
export function describeAlert(notices: [BatchNotice, ...BatchNotice[]]): AlertText {
  const [first] = notices;
  const kind = first.kind === "falsified" ? "Falsified" : "Recalled";
  return {
    batches: `${kind} ${formatBatchList(notices)}.`,
    explanation: `${first.reason} (${describeSource(first)})`,
  };
}

export function formatAlert({ batches, explanation }: AlertText): string {
  return `${batches} ${explanation}`;
}

// One alert often names several batches, and reads best as one paragraph.
function groupByAlert(notices: BatchNotice[]): AlertText[] {
  const groups = new Map<string, [BatchNotice, ...BatchNotice[]]>();
  for (const notice of notices) {
    const key = [notice.kind, notice.reason, describeSource(notice)].join("\n");
    const group = groups.get(key);
    if (group) group.push(notice);
    else groups.set(key, [notice]);
  }
  return [...groups.values()].map(describeAlert);
}

/** The product's batch notices, unless this pack's batch is among them: the banner then says so. */
export function summariseNotices(facts: Facts): NoticeSummary | undefined {
  const notices = facts.product?.batchNotices ?? [];
  const standing = standingOf(facts, notices);
  if (notices.length === 0 || standing === "listed") return undefined;
  return {
    standing,
    title: `Alert on ${formatBatchList(notices)}`,
    lead:
      standing === "unknown"
        ? `Compare the batch number printed on your ${productName(facts.product)}.`
        : `Batch ${facts.pack.batch} is not among those listed.`,
    alerts: groupByAlert(notices),
  };
}
