import { MARKETS, type Market } from "@hakika/core/vocabulary";
import countries from "i18n-iso-countries";
import { quoted } from "../terminal";
import { Fault, fold, type Reader } from "./reader";

const LANGUAGES = ["en", "fr"];
const LIST_SEPARATOR = /[|,;/&+\n]|\b(?:and|et)\b/i;

const codesByName = new Map<string, Set<string>>();
for (const language of LANGUAGES) {
  for (const [code, names] of Object.entries(countries.getNames(language, { select: "all" }))) {
    for (const name of [code, countries.alpha2ToAlpha3(code) ?? code, ...names].map(fold)) {
      codesByName.set(name, (codesByName.get(name) ?? new Set<string>()).add(code));
    }
  }
}

export const readCountry: Reader<string> = (text) => {
  const name = fold(text);
  if (name === "na") return new Fault('may mean Namibia or "not available". Write the name');
  const [code, other] = codesByName.get(name) ?? [];
  if (other) return new Fault(`may mean ${code} or ${other}. Write the code`);
  return code ?? new Fault("is not a country's name or ISO code");
};

function marketNamed(name: string): Market | undefined {
  const codes = codesByName.get(fold(name));
  return MARKETS.find((market) => codes?.has(market));
}

export const readMarkets: Reader<Market[]> = (_text, cell) => {
  const markets: Market[] = [];
  for (const part of String(cell).split(LIST_SEPARATOR).filter(fold)) {
    const whole = marketNamed(part);
    for (const market of whole ? [whole] : part.trim().split(/\s+/).map(marketNamed)) {
      if (!market) {
        const subject = part === cell ? "" : `names ${quoted(part.trim())}, which `;
        return new Fault(`${subject}is not one of ${MARKETS.join(", ")}`);
      }
      markets.push(market);
    }
  }
  return markets;
};
