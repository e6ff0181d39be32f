import type { Product } from "@hakika/core/product";
import type { Page, ProductFilter, Range } from "@/types/list";
import type { Sql, SqlValue } from "@/types/sql";
import { asStoredWord, FACET, parseProduct } from "./product-row";
import { searchTerms } from "./search-text";

/** Counting and sorting stop here, so that one typed letter costs the same in any catalogue. */
const MAX_COUNTED_MATCHES = 300;
const RARITY_SAMPLE = 2000;

const startsWith = (prefix: string): string =>
  `word BETWEEN ${prefix} AND ${prefix} || char(0x10FFFF)`;

async function selectCount(sql: Sql, source: string, params: SqlValue[]): Promise<number> {
  return (await sql.getFirstAsync<{ count: number | null }>(source, params))?.count ?? 0;
}

async function selectRange(
  sql: Sql,
  source: string,
  params: SqlValue[],
  range: Range,
): Promise<Product[]> {
  const rows = await sql.getAllAsync<{ json: string }>(`${source} LIMIT ? OFFSET ?`, [
    ...params,
    range.limit,
    range.offset,
  ]);
  return rows.map(({ json }) => parseProduct(json));
}

async function listAll(sql: Sql, facets: number, range: Range): Promise<Page<Product>> {
  const count = await selectCount(
    sql,
    "SELECT sum(count) AS count FROM product_counts WHERE facets & ?1 = ?1",
    [facets],
  );
  const byName = "SELECT json FROM products WHERE facets & ?1 = ?1 ORDER BY sort_key, gtin";
  // Asking for no more than there are saves walking the rest of the index.
  const limit = Math.max(0, Math.min(range.limit, count - range.offset));
  return {
    items: await selectRange(sql, byName, [facets], { ...range, limit }),
    tally: { count, isExact: true },
  };
}

async function rarestFirst(sql: Sql, words: string[]): Promise<string[]> {
  if (words.length === 1) return words;
  const rows = await sql.getAllAsync<{ value: string }>(
    `SELECT value FROM json_each(?) ORDER BY (SELECT count(*) FROM
       (SELECT 1 FROM product_words WHERE ${startsWith("value")} LIMIT ${RARITY_SAMPLE})
     ), length(value) DESC`,
    [JSON.stringify(words)],
  );
  return rows.map(({ value }) => value);
}

async function search(
  sql: Sql,
  facets: number,
  terms: string[],
  range: Range,
): Promise<Page<Product>> {
  const [rarest = "", ...others] = await rarestFirst(sql, terms.map(asStoredWord));
  // The other terms are looked for inside JSON, so they are escaped as JSON is.
  const params = [
    rarest,
    rarest.length - 1,
    facets,
    ...others.map((word) => JSON.stringify(word).slice(1, -1)),
  ];
  const matches = `
    FROM product_words AS hit LEFT JOIN products USING (gtin)
    WHERE ${startsWith("?1")} AND overlap < ?2 AND hit.facets & ?3 = ?3
    ${"AND instr(words, ?) ".repeat(others.length)}`;

  const found = await selectCount(
    sql,
    `SELECT count(*) AS count FROM (SELECT 1 ${matches} LIMIT ${MAX_COUNTED_MATCHES + 1})`,
    params,
  );
  const isExact = found <= MAX_COUNTED_MATCHES;
  const ordered = `SELECT json ${matches} ORDER BY ${isExact ? "sort_key" : "word"}, hit.gtin`;
  return {
    items: found > range.offset || !isExact ? await selectRange(sql, ordered, params, range) : [],
    tally: { count: Math.min(found, MAX_COUNTED_MATCHES), isExact },
  };
}

export function listProducts(
  sql: Sql,
  filter: ProductFilter,
  range: Range,
): Promise<Page<Product>> {
  const facets = FACET[filter.market] | (filter.category ? FACET[filter.category] : 0);
  const terms = searchTerms(filter.search);
  return terms.length === 0 ? listAll(sql, facets, range) : search(sql, facets, terms, range);
}
