const DECIMAL_DIGIT = /\p{Nd}/u;
const FOREIGN_DIGITS = /(?![0-9])\p{Nd}/gu;
const SEPARATORS = /[\s\p{Dash}\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;

// Unicode lays every script's digits out in runs of ten that start at zero.
function valueOf(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zero = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((codePoint - zero) % 10);
}

/** Drops spaces, hyphens and invisible characters, and writes other scripts' digits as 0-9. */
export function tidyTyped(text: string): string {
  return text.replace(SEPARATORS, "").replace(FOREIGN_DIGITS, valueOf);
}
