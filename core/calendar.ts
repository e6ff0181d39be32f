/** A calendar day written as YYYY-MM-DD, so that days compare as text. */
export type Day = string;

export const DAY_MS = 86_400_000;

/** Day 0 is the last day of the month before, as in `Date`. */
export function dayOf(year: number, month: number, day: number): Day {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

export function isRealDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text) === true;
}

export function daysBetween(earlier: Day, later: Day): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}

/** The phone's local day. A clock that runs behind the catalogue is known to be wrong. */
export function trustedToday(now: Date, catalogueDate: string): Day {
  const moment = new Date(Math.max(now.getTime(), Date.parse(catalogueDate)));
  return dayOf(moment.getFullYear(), moment.getMonth() + 1, moment.getDate());
}
