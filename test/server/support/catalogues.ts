import { readFileSync } from "node:fs";
import { join } from "node:path";
import { sampleProducts } from "../../../dev/sample-products";

export const SEEDED_AT = "2026-05-03T08:00:00.123Z";

export const starterCatalogue = () =>
  JSON.parse(readFileSync(join(__dirname, "../../../assets/catalogue/products.catalogue"), "utf8"));

export const sampleCatalogue = (productCount) => ({
  version: 1,
  updatedAt: SEEDED_AT,
  productCount,
  products: sampleProducts(productCount, 952),
});
