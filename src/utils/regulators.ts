import { CATEGORIES, type Category, type Market } from "@hakika/core/vocabulary";

export interface Regulator {
  name: string;
  covers: readonly Category[];
  site: string;
  phone?: string;
  email?: string;
}

const REGULATORS: Record<Market, Regulator[]> = {
  NG: [
    {
      name: "NAFDAC",
      covers: CATEGORIES,
      phone: "0800-162-3322",
      email: "sf.alert@nafdac.gov.ng",
      site: "nafdac.gov.ng",
    },
  ],
  GH: [{ name: "Food and Drugs Authority", covers: CATEGORIES, site: "fdaghana.gov.gh" }],
  KE: [
    {
      name: "Pharmacy and Poisons Board",
      covers: ["medicines"],
      email: "pms@ppb.go.ke",
      site: "web.pharmacyboardkenya.org",
    },
    {
      name: "Anti-Counterfeit Authority",
      covers: ["drinks", "cosmetics", "household"],
      phone: "+254 717 430 640",
      site: "aca.go.ke",
    },
  ],
  CM: [
    {
      name: "DPML",
      covers: ["medicines"],
      phone: "+237 222 21 92 81",
      email: "info@dpml.cm",
      site: "dpml.cm",
    },
  ],
  RW: [
    {
      name: "Rwanda FDA",
      covers: CATEGORIES,
      email: "info@rwandafda.gov.rw",
      site: "www.rwandafda.gov.rw",
    },
  ],
  TZ: [
    {
      name: "TMDA",
      covers: ["medicines"],
      phone: "0800110084",
      email: "info@tmda.go.tz",
      site: "www.tmda.go.tz",
    },
  ],
};

/** With no category, as for an unlisted product, every body in the country. */
export function regulatorsFor(country: Market, category: Category | undefined): Regulator[] {
  return REGULATORS[country].filter(({ covers }) => !category || covers.includes(category));
}
