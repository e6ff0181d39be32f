import * as v from "valibot";
import { productSchema, timestampSchema } from "./product";

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

const editionSchema = v.object({ version: countSchema, updatedAt: timestampSchema });

/** `GET /catalogue/version` */
export const catalogueVersionSchema = v.object({
  ...editionSchema.entries,
  productCount: countSchema,
});

/** `GET /catalogue`, and the file that ships in the app. */
export const wholeCatalogueSchema = v.object({
  ...editionSchema.entries,
  productCount: v.optional(countSchema),
  products: v.array(productSchema),
});

/** `GET /catalogue?since=N[&after=CURSOR]` */
export const cataloguePageSchema = v.object({
  ...catalogueVersionSchema.entries,
  base: v.nullable(editionSchema),
  products: v.array(productSchema),
  removed: v.array(productSchema.entries.barcode),
  next: v.nullable(v.pipe(v.string(), v.nonEmpty(), v.maxLength(500))),
});

/** A version with its date. Two databases can reach the same number, but not at the same instant. */
export type Edition = v.InferOutput<typeof editionSchema>;
export type CatalogueVersion = v.InferOutput<typeof catalogueVersionSchema>;
export type WholeCatalogue = v.InferOutput<typeof wholeCatalogueSchema>;
export type CataloguePage = v.InferOutput<typeof cataloguePageSchema>;

export function isSameEdition(one: Edition, other: Edition): boolean {
  return one.version === other.version && Date.parse(one.updatedAt) === Date.parse(other.updatedAt);
}
