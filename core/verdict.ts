import { batchKey, batchStanding, type BatchStanding } from "./batch";
import { daysBetween, type Day } from "./calendar";
import type { Pack } from "./pack-code";
import type { BatchNotice, Product } from "./product";
import type { Verdict } from "./vocabulary";

export type CheckMethod = "camera" | "manual";

/** Everything that a verdict depends on. The chosen country is not among it. */
export interface Facts {
  product?: Product;
  pack: Pack;
  method: CheckMethod;
  today: Day;
}

export type Cause =
  | { kind: "withdrawn"; reason: string }
  | { kind: "batch"; notice: BatchNotice }
  | { kind: "expired"; expiry: Day; today: Day };

/** A cause that came after a check, or a notice that may concern a pack of unknown batch. */
export type LaterCause =
  Exclude<Cause, { kind: "expired" }> | { kind: "possible_batch"; notice: BatchNotice };

const EXPIRES_SOON_DAYS = 30;

export function standingOf({ pack, method }: Facts, notices: BatchNotice[]): BatchStanding {
  return batchStanding(notices, pack.batch, method === "camera");
}

function withdrawal(product: Product | undefined): Extract<Cause, { kind: "withdrawn" }>[] {
  return product?.status === "withdrawn"
    ? [{ kind: "withdrawn", reason: product.statusReason ?? "" }]
    : [];
}

/** Every reason for a Warning. */
export function causesOf(facts: Facts): Cause[] {
  const { product, pack, today } = facts;
  const causes: Cause[] = withdrawal(product);
  for (const notice of product?.batchNotices ?? []) {
    if (standingOf(facts, [notice]) === "listed") causes.push({ kind: "batch", notice });
  }
  if (pack.expiry && pack.expiry < today)
    causes.push({ kind: "expired", expiry: pack.expiry, today });
  return causes;
}

export function verdictOf(facts: Facts): Verdict {
  if (causesOf(facts).length > 0) return "warning";
  return facts.product ? "verified" : "not_verified";
}

/** Days left on a pack that is still good but near its expiry; 0 on the day itself. */
export function daysLeftIfSoon({ pack, today }: Facts): number | undefined {
  const daysLeft = pack.expiry ? daysBetween(today, pack.expiry) : -1;
  return daysLeft >= 0 && daysLeft <= EXPIRES_SOON_DAYS ? daysLeft : undefined;
}

/** Rewording a notice does not make it a new one. */
export function noticeKey(notice: BatchNotice): string {
  return `${notice.kind}:${batchKey(notice.batch)}`;
}

/** What today's catalogue holds against an earlier check that the check itself did not show. */
export function causesSince(check: Facts, current: Product): LaterCause[] {
  const causes: LaterCause[] = check.product?.status === "withdrawn" ? [] : withdrawal(current);
  const shown = new Set(check.product?.batchNotices?.map(noticeKey));
  for (const notice of current.batchNotices ?? []) {
    const standing = standingOf(check, [notice]);
    if (shown.has(noticeKey(notice)) || standing === "not_listed") continue;
    causes.push({ kind: standing === "listed" ? "batch" : "possible_batch", notice });
  }
  return causes;
}

export function isCertain({ kind }: LaterCause): boolean {
  return kind !== "possible_batch";
}
