import * as v from "valibot";
import { isCatalogueBarcode } from "./barcode";
import { isRealDay } from "./calendar";
import { CATEGORIES, MARKETS, NOTICE_KINDS, STATUSES } from "./vocabulary";

/** In Unicode code points, as PostgreSQL counts them. */
export const TEXT_LIMITS = {
  name: 200,
  brand: 120,
  manufacturer: 200,
  packSize: 80,
  reason: 1000,
  batch: 40,
  authority: 120,
  reference: 200,
} as const;

function text(limit: number): v.GenericSchema<string> {
  return v.pipe(
    v.string("is missing"),
    v.regex(/\S/, "is blank"),
    v.maxCodePoints(limit, `is longer than ${limit} characters`),
  );
}

export const timestampSchema: v.GenericSchema<string> = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((value) => !Number.isNaN(Date.parse(value))),
);

export const batchNoticeSchema = v.object({
  batch: v.pipe(text(TEXT_LIMITS.batch), v.regex(/[A-Za-z0-9]/, "has no letter or digit")),
  kind: v.picklist(NOTICE_KINDS, `is not one of ${NOTICE_KINDS.join(", ")}`),
  authority: text(TEXT_LIMITS.authority),
  reference: text(TEXT_LIMITS.reference),
  issuedOn: v.nullish(v.pipe(v.string(), v.check(isRealDay, "is not a date"))),
  reason: text(TEXT_LIMITS.reason),
});

export const productSchema = v.pipe(
  v.object({
    barcode: v.pipe(v.string(), v.check(isCatalogueBarcode, "is not a product's barcode")),
    name: text(TEXT_LIMITS.name),
    brand: text(TEXT_LIMITS.brand),
    manufacturer: text(TEXT_LIMITS.manufacturer),
    originCountry: v.pipe(v.string("is missing"), v.regex(/^[A-Z]{2}$/, "is not a country code")),
    category: v.picklist(CATEGORIES, `is not one of ${CATEGORIES.join(", ")}`),
    packSize: v.nullish(text(TEXT_LIMITS.packSize)),
    markets: v.array(v.picklist(MARKETS, `is not one of ${MARKETS.join(", ")}`)),
    status: v.picklist(STATUSES, `is not one of ${STATUSES.join(", ")}`),
    statusReason: v.nullish(text(TEXT_LIMITS.reason)),
    updatedAt: timestampSchema,
    batchNotices: v.nullish(v.array(batchNoticeSchema)),
  }),
  v.forward(
    v.check(
      ({ status, statusReason }) => status === "active" || Boolean(statusReason),
      "is needed for a withdrawn product",
    ),
    ["statusReason"],
  ),
);

export type BatchNotice = v.InferOutput<typeof batchNoticeSchema>;
export type Product = v.InferOutput<typeof productSchema>;
