import { STARTER } from "../../support/catalogue";

export const DAY_MS = 86_400_000;

export const catalogueAged = (days) => Date.parse(STARTER.updatedAt) + days * DAY_MS;

/** Every test's phone starts at this moment, whatever the real date is. */
export const NOW = catalogueAged(1);

export const inDays = (days) => new Date(NOW + days * DAY_MS);

const onPhone = (moment, style) =>
  new Date(moment).toLocaleDateString("en-GB", { timeZone: "Africa/Lagos", ...style });

export const longDate = (moment) => onPhone(moment, { dateStyle: "long" });

/** YYMMDD, as a pack's code holds it. */
export const packDate = (moment) =>
  onPhone(moment, { dateStyle: "short" }).split("/").reverse().join("").slice(2);

export const CATALOGUE_DATE = longDate(STARTER.updatedAt);
