import { restrictedKind, type RestrictedKind } from "@hakika/core/barcode";
import type { BatchNotice, Product } from "@hakika/core/product";
import {
  causesOf,
  daysLeftIfSoon,
  type Cause,
  type Facts,
  type LaterCause,
} from "@hakika/core/verdict";
import type { Market, Verdict } from "@hakika/core/vocabulary";
import { formatDate } from "./dates";
import { countOf, countryName } from "./names";
import { describeAlert, formatAlert } from "./notice-wording";

export const WITHDRAWN_SINCE = "Withdrawn since you checked";
export const EXPIRY_NOT_CHECKED =
  "The expiry was not checked. Read the date on the pack, or scan its square code if it has one.";

const RESTRICTED_NOTES: Record<RestrictedKind, string> = {
  shop_label: "This number is a shop's own label, not a maker's barcode.",
  coupon: "This number is a coupon, not a product's barcode.",
  book: "This number belongs to a book or magazine.",
};

function describeListedBatch(notice: BatchNotice): string {
  return formatAlert(describeAlert([notice]));
}

export function describeCause(cause: Cause | LaterCause): string {
  switch (cause.kind) {
    case "withdrawn":
      return cause.reason;
    case "batch":
      return describeListedBatch(cause.notice);
    case "possible_batch":
      return `Compare the batch number on your pack. ${describeListedBatch(cause.notice)}`;
    case "expired":
      return `This pack expired on ${formatDate(cause.expiry)}. Today is taken as ${formatDate(cause.today)}.`;
  }
}

/** The banner's sentences. */
export function explainVerdict(verdict: Verdict, facts: Facts): string[] {
  switch (verdict) {
    case "verified":
      return [
        "This barcode is on our list. Barcodes can be copied, so check that the pack matches the details below.",
      ];
    case "not_verified":
      return ["Not found in our verified list. This does not prove it is fake; buy with care."];
    case "warning":
      return causesOf(facts).map(describeCause);
  }
}

export function adviceOnWarning(product: Product | undefined): string {
  if (!product)
    return "Do not use it. If it is a medicine, ask a pharmacist or doctor for a replacement.";
  return product.category === "medicines"
    ? "Do not take it. Ask a pharmacist or doctor for a replacement."
    : "Do not buy or use it. Take it back to the seller if you can.";
}

export function marketNote(
  verdict: Verdict,
  product: Product | undefined,
  country: Market,
): string | undefined {
  if (verdict !== "verified" || product?.markets.includes(country)) return undefined;
  return `Verified product, not listed for sale in ${countryName(country)}`;
}

export function restrictedNote(barcode: string): string | undefined {
  const kind = restrictedKind(barcode);
  return kind && RESTRICTED_NOTES[kind];
}

export function nearExpiryNote(facts: Facts): string | undefined {
  const daysLeft = daysLeftIfSoon(facts);
  if (daysLeft === undefined || !facts.pack.expiry) return undefined;
  const when =
    daysLeft === 0 ? "the day of this check" : `${countOf(daysLeft, "day")} after this check`;
  return `This pack expires soon: ${formatDate(facts.pack.expiry)}, ${when}.`;
}

export function isExpiryUnchecked(verdict: Verdict, { product, pack }: Facts): boolean {
  return verdict === "verified" && product?.category === "medicines" && !pack.expiry;
}

export function catalogueNote(catalogueDate: string): string {
  return `Checked against the catalogue of ${formatDate(catalogueDate)}`;
}
