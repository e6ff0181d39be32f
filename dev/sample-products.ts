import { checkDigit } from "@hakika/core/barcode";
import type { Product } from "@hakika/core/product";
import { CATEGORIES, MARKETS, type Category } from "@hakika/core/vocabulary";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

const SYLLABLES =
  "a ba bo ce chi da do e fa fi ga gu ha i ja ka ki la lo ma mé mi na no o pa pri ra ro sa su ta to u va vi wa ya za zu".split(
    " ",
  );
const QUALITIES =
  "Forte Plus Extra Fresh Classic Gold Lemon Mango Herbal Junior Max Pure Daily Rapid Gentle Original Ginger Aloe".split(
    " ",
  );
const MAKERS = ["Industries", "Laboratories", "Holdings", "Limited", "& Sons"];
const ORIGINS = [...MARKETS, "IN", "CN", "FR", "GB", "ZA", "EG"];
const FORMS: Record<Category, string[]> = {
  drinks: ["Mineral Water", "Juice Blend", "Malt Drink", "Soda", "Energy Drink"],
  medicines: ["500 mg Tablets", "250 mg Capsules", "Cough Syrup", "Oral Suspension", "Eye Drops"],
  cosmetics: ["Body Lotion", "Crème", "Roll-On", "Shampoo", "Beauty Soap"],
  household: ["Detergent Powder", "Bleach", "Dishwashing Liquid", "Laundry Bar", "Insect Spray"],
};

/** Made-up products under GS1's example prefix 952. One seed always gives the same list. */
export function sampleProducts(count: number, seed: number): Product[] {
  const random = mersenne(seed);
  const below = (limit: number): number => uniformInt(random, 0, limit - 1);
  const pick = <Item>(items: readonly Item[]): Item => items[below(items.length)] as Item;
  const coinName = (): string =>
    Array.from({ length: 2 + below(3) }, () => pick(SYLLABLES))
      .join("")
      .replace(/^./, (initial) => initial.toUpperCase());

  // About as many products to a brand as the starter list has.
  const brands = Array.from({ length: Math.ceil(count / 3) }, () => ({
    brand: coinName(),
    manufacturer: `${coinName()} ${pick(MAKERS)}`,
    originCountry: pick(ORIGINS),
    category: pick(CATEGORIES),
  }));
  const gap = Math.floor(1e9 / count);

  return Array.from({ length: count }, (_, index): Product => {
    const maker = pick(brands);
    const body = `952${String(index * gap + below(gap)).padStart(9, "0")}`;
    const home = pick(MARKETS);
    return {
      barcode: body + checkDigit(body),
      name: `${maker.brand} ${pick(QUALITIES)} ${pick(FORMS[maker.category])}`,
      ...maker,
      packSize: `${(1 + below(40)) * 25} ${pick(["ml", "g"])}`,
      markets: MARKETS.filter((market) => market === home || below(10) === 0),
      ...(below(50) === 0
        ? { status: "withdrawn", statusReason: `Failed sample quality test ${below(10_000)}.` }
        : { status: "active" }),
      updatedAt: "2027-01-07T08:00:00.000Z",
    };
  });
}
