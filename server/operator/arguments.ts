import { InvalidArgumentError } from "commander";
import { readBarcode } from "./cells/barcode";
import { Fault, type Reader } from "./cells/reader";
import { textReader } from "./cells/text";
import type { Preset } from "./import/options";
import { productRecordSchema } from "./records";
import { textOf } from "./sheets/sheet";

/** An argument obeys the same rule as a cell. */
function parserFor<Value>(reader: Reader<Value>): (typed: string) => Value {
  return (typed) => {
    const value = reader(textOf(typed), typed);
    if (value instanceof Fault) throw new InvalidArgumentError(`It ${value.cause}.`);
    return value;
  };
}

export const parseBarcode = parserFor(readBarcode);
export const parseReason = parserFor(textReader(productRecordSchema.entries.statusReason));

export function parseCount(typed: string): number {
  if (!/^[1-9]\d{0,8}$/.test(typed))
    throw new InvalidArgumentError("Write a whole number above 0.");
  return Number(typed);
}

export function collectPreset(typed: string, earlier: Preset[] = []): Preset[] {
  const [, column, value] = /^([^=]+)=(.*\S.*)$/s.exec(typed) ?? [];
  if (!column || !value) throw new InvalidArgumentError("Write it like markets=KE.");
  return [...earlier, [column, value]];
}
