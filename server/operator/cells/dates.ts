import type { Day } from "@hakika/core/calendar";
import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";
import { parse } from "date-fns/parse";
import { Fault, type Reader } from "./reader";

export const DATE_ORDERS = ["day-first", "month-first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const ORDERED_PATTERNS: Record<DateOrder, string[]> = {
  "day-first": ["d M yy", "d M yyyy"],
  "month-first": ["M d yy", "M d yyyy"],
};
const YEAR_FIRST_PATTERNS = ["yyyy M d", "yyyy MMMM d"];
const NAMED_MONTH_PATTERNS = ["d MMMM yy", "d MMMM yyyy", "MMMM d yy", "MMMM d yyyy"];

const THREE_NUMBERS = /^\d\d? \d\d? (\d\d|\d{4})$/;
const NOT_A_DATE = new Fault("is not a date. Write it like 2024-10-31");

/** Keeps the day, month and year, with one space between them. */
function bareDate(text: string): string {
  return text
    .replace(/[T ]\d\d?:\d\d.*/, "")
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th|er)\b|\bof\b/gi, "")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1 $2 $3")
    .replace(/\p{L}+/gu, " $& ")
    .replace(/[\s,./\p{Dash}]+/gu, " ")
    .trim();
}

function parseDay(date: string, patterns: string[]): Day | undefined {
  for (const locale of [enGB, fr]) {
    for (const pattern of patterns) {
      const parsed = parse(date, pattern, new Date(), { locale });
      if (isValid(parsed)) return lightFormat(parsed, "yyyy-MM-dd");
    }
  }
  return undefined;
}

/** A date such as 31/01/2024 settles how its column is written, unless another contradicts it. */
export function settledOrder(column: string[]): DateOrder | undefined {
  const proven = new Set<DateOrder>();
  for (const date of [...new Set(column)].map(bareDate)) {
    const [order, other] = DATE_ORDERS.filter((each) => parseDay(date, ORDERED_PATTERNS[each]));
    if (order && !other) proven.add(order);
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}

export function dateReader(order: DateOrder | undefined): Reader<Day> {
  return (text) => {
    const date = bareDate(text);
    if (!THREE_NUMBERS.test(date)) {
      const patterns = /^\d{4} /.test(date) ? YEAR_FIRST_PATTERNS : NAMED_MONTH_PATTERNS;
      return parseDay(date, patterns) ?? NOT_A_DATE;
    }
    const [day, other = day] = (order ? [order] : DATE_ORDERS).flatMap(
      (each) => parseDay(date, ORDERED_PATTERNS[each]) ?? [],
    );
    if (!day) return order ? new Fault(`is not a ${order} date`) : NOT_A_DATE;
    return day === other
      ? day
      : new Fault(`may mean ${day} or ${other}. Add --dates day-first or --dates month-first`);
  };
}
