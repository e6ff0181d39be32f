// Letters of French, Hausa and Twi that have no accent to strip, and keyboards' curly quotes.
const PLAIN_FORMS: Record<string, string> = {
  œ: "oe",
  æ: "ae",
  ß: "ss",
  ø: "o",
  ɓ: "b",
  ɗ: "d",
  ƙ: "k",
  ɛ: "e",
  ɔ: "o",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f\u200b-\u200f\u202a-\u202e]/g;
const PUNCTUATION = /[!-/:-@[-`{-~]/g;
const WORD_PARTS = /[a-z]+|\d+|[^]/gu;
const MAX_WORD_LENGTH = 32;

export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, "")
    .replace(/[^ -~]/g, (character) => PLAIN_FORMS[character] ?? character);
}

export const splitWords = (text: string): string[] => fold(text).match(/\S+/g) ?? [];

/** "700ml" and "coca-cola" are two terms each, so that they also find the spaced spellings. */
export function searchTerms(query: string): string[] {
  const spaced = query.replace(/(\d(?=[a-z]))|\b-\b/gi, "$1 ");
  return splitWords(spaced).map((term) => term.slice(0, MAX_WORD_LENGTH));
}

/** Every place where a term may start, sorted: "Coca-Cola" also answers to "cola" and "cocacola". */
export function searchableWords(text: string): string[] {
  const words = splitWords(text).flatMap((word) => [
    (word.replace(PUNCTUATION, "") || word).slice(0, MAX_WORD_LENGTH),
    ...Array.from(word.matchAll(WORD_PARTS), ({ index }) =>
      word.slice(index, index + MAX_WORD_LENGTH),
    ),
  ]);
  return [...new Set(words)].sort();
}
