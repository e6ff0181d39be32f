import { readFileSync } from "node:fs";

export const STARTER = JSON.parse(readFileSync("assets/catalogue/products.catalogue", "utf8"));

export const A = "9521234543213";
export const LONART = "8906009233482";
export const SHEESHA = "3254896565854";
export const POSTINOR = "5997001359235";
export const NIVEA = "42299882";
export const UNLISTED = "3600523417193";

export const product = (changes = {}) => ({
  barcode: A,
  name: "Sample Cough Syrup",
  brand: "Samplex",
  manufacturer: "Sample Laboratories",
  originCountry: "GH",
  category: "medicines",
  markets: ["NG", "GH"],
  status: "active",
  updatedAt: STARTER.updatedAt,
  ...changes,
});

export const withdrawn = (changes = {}) =>
  product({ status: "withdrawn", statusReason: "Failed a quality test.", ...changes });

export const notice = (changes = {}) => ({
  batch: "AB21",
  kind: "recalled",
  authority: "Sample Authority",
  reference: "Alert 1",
  issuedOn: "2027-01-02",
  reason: "Found to be contaminated.",
  ...changes,
});

/** Each version is dated a minute after the one before. */
export const catalogueOf = (products, version = 1) => ({
  version,
  updatedAt: new Date(Date.parse(STARTER.updatedAt) + (version - 1) * 60_000).toISOString(),
  productCount: products.length,
  products,
});

export const versionOf = ({ version, updatedAt, productCount }) => ({
  version,
  updatedAt,
  productCount,
});

export const bundle = (catalogue) => ({
  version: versionOf(catalogue),
  read: async () => catalogue,
});
