import type { WholeCatalogue } from "@hakika/core/catalogue";
import type { Product } from "@hakika/core/product";
import type { Pool, PoolClient } from "pg";
import { readVersion } from "./editions";
import { inSnapshot } from "./pool";

/** Every product's JSON in barcode order, a few at a time so that memory stays flat. */
export async function* readProductTexts(snapshot: PoolClient): AsyncGenerator<string[]> {
  await snapshot.query(
    "DECLARE listed NO SCROLL CURSOR FOR SELECT product FROM published_products ORDER BY barcode",
  );
  for (;;) {
    const { rows } = await snapshot.query<{ product: string }>("FETCH 2000 FROM listed");
    if (rows.length === 0) return;
    yield rows.map(({ product }) => product);
  }
}

export function readCatalogue(pool: Pool): Promise<WholeCatalogue> {
  return inSnapshot(pool, async (snapshot) => {
    const version = await readVersion(snapshot);
    const products: Product[] = [];
    for await (const texts of readProductTexts(snapshot)) {
      products.push(...texts.map((text) => JSON.parse(text) as Product));
    }
    return { ...version, products };
  });
}
