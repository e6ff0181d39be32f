import { batchNoticeSchema, productSchema } from "@hakika/core/product";
import * as v from "valibot";

/** A product as the operator edits it: one row of a sheet, or of the table `products`. */
export const productRecordSchema = v.omit(v.object(productSchema.entries), [
  "updatedAt",
  "batchNotices",
]);

export const noticeRecordSchema = v.object({
  barcode: productSchema.entries.barcode,
  ...batchNoticeSchema.entries,
});

export type ProductRecord = v.InferOutput<typeof productRecordSchema>;
export type NoticeRecord = v.InferOutput<typeof noticeRecordSchema>;
export type Field = keyof ProductRecord | keyof NoticeRecord;
export type FieldValue = string | string[] | null | undefined;
export type FieldValues = Record<string, FieldValue>;

export const PRODUCT_FIELDS = Object.keys(productRecordSchema.entries) as (keyof ProductRecord)[];
export const NOTICE_FIELDS = Object.keys(noticeRecordSchema.entries) as (keyof NoticeRecord)[];

const NOT_IN_WORKBOOKS = /[^\P{Cc}\t\n\r]|[\p{Noncharacter_Code_Point}\ufffd]/gu;

export function written(value: FieldValue): string {
  return Array.isArray(value) ? value.join("|") : (value ?? "");
}

/** A value as an exported cell holds it. */
export function exported(value: FieldValue): string {
  return written(value).replace(NOT_IN_WORKBOOKS, " ");
}

/** Such as `markets "NG" -> "NG|KE"; brand "A" -> "B"`. Empty when nothing differs. */
export function describeDifferences(before: FieldValues, after: FieldValues): string {
  const shown = (value: FieldValue): string => JSON.stringify(written(value));
  return Object.keys(after)
    .filter((field) => written(before[field]) !== written(after[field]))
    .map((field) => `${field} ${shown(before[field])} -> ${shown(after[field])}`)
    .join("; ");
}
