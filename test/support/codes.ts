import fc from "fast-check";

export const GS = "\u001d";

export const digits = (length) =>
  fc.string({ unit: fc.constantFrom(..."0123456789"), minLength: length, maxLength: length });

// Worked from the left, as the standard prints it, so that it can disagree with core.
export function withCheckDigit(body) {
  const sum = [...body.padStart(13, "0")].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 ? 1 : 3),
    0,
  );
  return body + ((10 - (sum % 10)) % 10);
}
