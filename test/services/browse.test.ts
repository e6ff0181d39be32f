import { CATEGORIES, MARKETS } from "@hakika/core/vocabulary";
import fc from "fast-check";
import { sampleProducts } from "../../dev/sample-products";
import { bundle, catalogueOf, product } from "../support/catalogue";
import { withCheckDigit } from "../support/codes";
import { EVERYTHING, installApp } from "./support/phone";

const NAMES = [
  "Crème Karité",
  "Gel 700 ml",
  "Gel 70% Alcohol",
  "Coca-Cola",
  "L'Oréal Bœuf",
  'Pipe 3/4" a_b\\c',
  "Amoxil 500mg",
];
const named = (name, index) =>
  product({ name, brand: "Zed", barcode: withCheckDigit(`95200000000${index}`) });
const withProducts = (products) => installApp({ bundledCatalogue: bundle(catalogueOf(products)) });

test.each([
  ["creme", ["Crème Karité"]],
  [" KARITÉ  crè ", ["Crème Karité"]],
  ["70%", ["Gel 70% Alcohol"]],
  ["%", ["Gel 70% Alcohol"]],
  ["gel zed 70", ["Gel 70% Alcohol", "Gel 700 ml"]],
  ["g_l", []],
  ["cola", ["Coca-Cola"]],
  ["cocacola", ["Coca-Cola"]],
  ["l’oreal boeuf", ["L'Oréal Bœuf"]],
  ["loreal", ["L'Oréal Bœuf"]],
  ['pipe 4" _b\\', [NAMES[5]]],
  ['gel "', []],
  ["gel :", []],
  ["500 mg", ["Amoxil 500mg"]],
  ["700ml", ["Gel 700 ml"]],
  ["'; DROP TABLE products; --", []],
])("searching for %j", async (search, names) => {
  const { items, tally } = await withProducts(NAMES.map(named)).browse(
    { market: "NG", search },
    EVERYTHING,
  );
  expect(items.map(({ name }) => name)).toEqual(names);
  expect(tally).toEqual({ count: names.length, isExact: true });
});

test("page by page, any filter gives each matching product exactly once", async () => {
  const products = sampleProducts(5000, 7);
  const phone = withProducts(products);
  const wordsOf = ({ name, brand }) =>
    `${name} ${brand}`.toLowerCase().replace(/[éè]/g, "e").split(/[ -]/);
  const filters = fc.record({
    market: fc.constantFrom(...MARKETS),
    category: fc.constantFrom(undefined, undefined, ...CATEGORIES),
    terms: fc.array(fc.constantFrom("m", "s", "ma", "me", "creme", "500", "on", "plus", "q"), {
      maxLength: 3,
    }),
  });

  await fc.assert(
    fc.asyncProperty(filters, async ({ market, category, terms }) => {
      const expected = products
        .filter(
          (each) => each.markets.includes(market) && each.category === (category ?? each.category),
        )
        .filter((each) =>
          terms.every((term) => wordsOf(each).some((word) => word.startsWith(term))),
        );
      const found = [];
      let page;
      do {
        page = await phone.browse(
          { market, category, search: terms.join(" ") },
          { offset: found.length, limit: 90 },
        );
        found.push(...page.items.map(({ barcode }) => barcode));
      } while (page.items.length > 0);

      expect(found.sort()).toEqual(expected.map(({ barcode }) => barcode));
      const isExact = terms.length === 0 || expected.length <= 300;
      expect(page.tally).toEqual({ isExact, count: isExact ? expected.length : 300 });
    }),
    { numRuns: 60, examples: [[{ market: "KE", terms: ["m"] }]] },
  );
});
