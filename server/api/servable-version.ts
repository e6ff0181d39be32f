import type { CatalogueVersion } from "@hakika/core/catalogue";
import { readVersion } from "../db/editions";
import type { Queryable } from "../db/pool";
import { Refusal } from "./refusal";

/** An empty catalogue is an accident or unfinished work, and no phone may take it for news. */
export async function servableVersion(database: Queryable): Promise<CatalogueVersion> {
  const version = await readVersion(database);
  if (version.productCount === 0) throw new Refusal(503, "The catalogue is empty.");
  return version;
}
