/** An application identifier and its value, such as `["10", "AB123"]` for a batch. */
export type Gs1Field = [identifier: string, value: string];

const GROUP_SEPARATOR = "\u001d";

// GS1's closed list of fields that need no separator, by their first two digits.
const FIXED_LENGTHS: [prefix: RegExp, lengthWithIdentifier: number][] = [
  [/00/, 20],
  [/0[1-3]/, 16],
  [/04/, 18],
  [/1[1-9]/, 8],
  [/20/, 4],
  [/3[1-6]/, 10],
  [/41/, 16],
];

// Two digits tell our four identifiers from all others, so longer ones are left cut.
function splitElementString(text: string): Gs1Field[] {
  const fields: Gs1Field[] = [];
  for (const run of text.split(GROUP_SEPARATOR)) {
    for (let start = 0; start < run.length;) {
      const identifier = run.slice(start, start + 2);
      const length = FIXED_LENGTHS.find(([prefix]) => prefix.test(identifier))?.[1] ?? run.length;
      fields.push([identifier, run.slice(start + 2, start + length)]);
      start += length;
    }
  }
  return fields;
}

function inPairs(parts: string[]): Gs1Field[] {
  return parts.flatMap((part, index): Gs1Field[] =>
    index % 2 === 0 ? [[part, parts[index + 1] ?? ""]] : [],
  );
}

// A broken escape gives an empty value, which no field accepts.
function unescaped(value: string): string {
  try {
    return decodeURIComponent(value);
  } catch {
    return "";
  }
}

function splitDigitalLink(address: string): Gs1Field[] {
  const [, path = "", query = ""] = /^([^?#]*)\??([^#]*)/.exec(address) ?? [];
  const [, gtin, qualifiers = ""] =
    /\/01\/(\d{8}|\d{12,14})((?:\/\d{2,4}\/[^/]*)*)\/?$/.exec(path) ?? [];
  if (!gtin) return [];
  const identity = `01/${gtin.padStart(14, "0")}${qualifiers}`;
  const attributes = query
    .split(/[&;]/)
    .flatMap((pair) => /^(\d+)=(.*)$/.exec(pair)?.slice(1) ?? []);
  return inPairs([...identity.split("/"), ...attributes].map(unescaped));
}

/** Splits an element string, its bracketed form or a Digital Link address, without judging it. */
export function splitGs1Fields(text: string): Gs1Field[] {
  if (/^https?:\/\//i.test(text)) return splitDigitalLink(text);
  if (text.startsWith("("))
    return inPairs(
      text
        .split(/\((\d{2,4})\)/)
        .slice(1)
        .map((part) => part.trim()),
    );
  return splitElementString(text);
}
