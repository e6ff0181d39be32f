import { catalogueOf, versionOf } from "../../support/catalogue";
import { after, phone } from "./phone";

export const API = "https://api.hakika.test";
export const BEAUTY_FACTS = "https://world.openbeautyfacts.org";

/** Connects the phone to a server that holds these products. */
export function serveCatalogue(products, version = 2) {
  const catalogue = catalogueOf(products, version);
  phone.isConnected = true;
  phone.hosts[API] = ({ pathname }) => ({
    body: pathname === "/catalogue/version" ? versionOf(catalogue) : catalogue,
  });
}

/** Connects the phone to a reference source that gives this reply. */
export function serveReference(reply, delay = 0) {
  phone.isConnected = true;
  phone.hosts[BEAUTY_FACTS] = () => after(delay, reply);
}

export const known = (product) => ({ body: { status: 1, product } });

export const requestsTo = (origin) => phone.requests.filter(({ url }) => url.startsWith(origin));
