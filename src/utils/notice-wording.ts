import type { BatchStanding } from "@hakika/core/batch";
import type { BatchNotice } from "@hakika/core/product";
import { standingOf, type Facts } from "@hakika/core/verdict";
import { formatDate } from "./dates";
import { productName } from "./product-details";

export const BATCH_ALERT_MARK = "Alert on some batches";

export interface NoticeSummary {
  standing: BatchStanding;
  title: string;
  lead: string;
  alerts: { batches: string; reason: string; source: string }[];
}

export function describeSource({ authority, reference, issuedOn }: BatchNotice): string {
  const date = issuedOn && formatDate(issuedOn);
  return [authority, reference, ...(date && !reference.includes(date) ? [date] : [])].join(", ");
}

/** For notices of one kind. */
export function describeBatches(notices: BatchNotice[]): string {
  const kind = notices[0]?.kind === "falsified" ? "Falsified" : "Recalled";
  return `${kind} ${notices.length === 1 ? "batch" : "batches"} ${notices.map(({ batch }) => batch).join(", ")}`;
}

// One alert often names several batches, and reads best as one paragraph.
function groupByAlert(notices: BatchNotice[]): NoticeSummary["alerts"] {
  const groups = new Map<string, [BatchNotice, ...BatchNotice[]]>();
  for (const notice of notices) {
    const key = [notice.kind, notice.reason, describeSource(notice)].join("\n");
    const group = groups.get(key);
    if (group) group.push(notice);
    else groups.set(key, [notice]);
  }
  return [...groups.values()].map((group) => ({
    batches: describeBatches(group),
    reason: group[0].reason,
    source: describeSource(group[0]),
  }));
}

/** The product's batch notices, unless this pack's batch is among them: the banner then says so. */
export function summariseNotices(facts: Facts): NoticeSummary | undefined {
  const notices = facts.product?.batchNotices ?? [];
  const standing = standingOf(facts, notices);
  if (notices.length === 0 || standing === "listed") return undefined;
  return {
    standing,
    title: `Alert on ${notices.length === 1 ? "batch" : "batches"} ${notices.map(({ batch }) => batch).join(", ")}`,
    lead:
      standing === "unknown"
        ? `Compare the batch number printed on your ${productName(facts.product)}.`
        : `Batch ${facts.pack.batch} is not among those listed.`,
    alerts: groupByAlert(notices),
  };
}
