import type { Product } from "@hakika/core/product";
import type { Category, Market } from "@hakika/core/vocabulary";
import { fold, searchableWords } from "./search-text";

/** Stored in every row and index, so a bit never changes its meaning. */
export const FACET: Record<Market | Category | "flagged", number> = {
  NG: 1 << 0,
  GH: 1 << 1,
  KE: 1 << 2,
  CM: 1 << 3,
  RW: 1 << 4,
  TZ: 1 << 5,
  drinks: 1 << 6,
  medicines: 1 << 7,
  cosmetics: 1 << 8,
  household: 1 << 9,
  flagged: 1 << 10,
};

type ProductRow = [
  gtin: number,
  facets: number,
  sortKey: string,
  words: Record<string, number>,
  json: Product,
];

/** The space marks where a word starts, so that `instr` on a product's words matches prefixes. */
export const asStoredWord = (word: string): string => ` ${word}`;

// Each word notes how much it shares with the one before. A term no longer than that has matched
// the product already, so a search finds each product once without sorting or DISTINCT.
function withOverlaps(words: string[]): Record<string, number> {
  return Object.fromEntries(
    words.map((word, index) => {
      const previous = words[index - 1] ?? "";
      let overlap = 0;
      while (overlap < previous.length && word[overlap] === previous[overlap]) overlap += 1;
      return [asStoredWord(word), overlap];
    }),
  );
}

export function toProductRow(product: Product): ProductRow {
  const isFlagged = product.status === "withdrawn" || Boolean(product.batchNotices?.length);
  const facets = product.markets.reduce(
    (bits, market) => bits | FACET[market],
    FACET[product.category] | (isFlagged ? FACET.flagged : 0),
  );
  const words = withOverlaps(searchableWords(`${product.name} ${product.brand}`));
  return [Number(product.barcode), facets, fold(product.name), words, product];
}

export function parseProduct(json: string): Product {
  return JSON.parse(json) as Product;
}
