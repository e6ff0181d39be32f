import type { Category } from "@hakika/core/vocabulary";
import english from "i18n-iso-countries/langs/en.json";

// The standard list gives formal names for some; packs and shoppers use these.
const COUNTRY_NAMES: Record<string, string | string[]> = {
  ...english.countries,
  CN: "China",
  IR: "Iran",
  RU: "Russia",
  TW: "Taiwan",
  TZ: "Tanzania",
  US: "United States",
};

export const CATEGORY_NAMES: Record<Category, string> = {
  drinks: "Drinks",
  medicines: "Medicines",
  cosmetics: "Cosmetics",
  household: "Household",
};

export function countryName(code: string): string {
  return [COUNTRY_NAMES[code]].flat()[0] ?? code;
}

export function formatNumber(count: number): string {
  return count.toLocaleString("en");
}

export function countOf(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
}
