import { catalogue } from "./001-catalogue";
import { history } from "./002-history";
import { packs } from "./003-packs";

/** `PRAGMA user_version` counts how many have run. Append to this list; never edit a released one. */
export const MIGRATIONS: readonly string[] = [catalogue, history, packs];
