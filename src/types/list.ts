import type { Product } from "@hakika/core/product";
import type { Category, Market } from "@hakika/core/vocabulary";

export interface Range {
  offset: number;
  limit: number;
}

export interface ProductFilter {
  market: Market;
  category?: Category;
  search: string;
}

/** A broad search stops counting early, and `isExact` is then false. */
export interface Tally {
  count: number;
  isExact: boolean;
}

export interface Page<Item> {
  items: Item[];
  tally?: Tally;
}

/** What one whole catalogue says of a barcode. */
export interface Listing {
  product?: Product;
  catalogueDate: string;
}
