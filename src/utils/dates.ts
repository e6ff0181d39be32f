import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** Takes a timestamp or a calendar day. A day stays that day in every time zone. */
export function formatDate(iso: string): string {
  return format(parseISO(iso), "d MMMM yyyy");
}

export function formatMoment(iso: string, today: number): string {
  const [moment, now] = [parseISO(iso), new Date(today)];
  const recentDay = ["'Today'", "'Yesterday'"][differenceInCalendarDays(now, moment)];
  const day = recentDay ?? (moment.getFullYear() === now.getFullYear() ? "d MMM" : "d MMM yyyy");
  return format(moment, `${day}, HH:mm`);
}

/** A time in the future was written by a wrong clock, so it does not count as recent. */
export function isWithinLast(milliseconds: number, iso: string | undefined): boolean {
  const age = Date.now() - Date.parse(iso ?? "");
  return age >= 0 && age < milliseconds;
}
