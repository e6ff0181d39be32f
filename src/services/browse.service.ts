import type { Product } from "@hakika/core/product";
import type { Database } from "@/db/database";
import { listProducts } from "@/db/products.store";
import type { Page, ProductFilter, Range } from "@/types/list";
import type { CatalogueService } from "./catalogue.service";

export type Browse = (filter: ProductFilter, range: Range) => Promise<Page<Product>>;

export function createBrowse(database: Database, catalogue: CatalogueService): Browse {
  return async (filter, range) => {
    await catalogue.ready();
    return database.run((sql) => listProducts(sql, filter, range));
  };
}
