import { isSameEdition, type CatalogueVersion } from "@hakika/core/catalogue";
import { LRUCache } from "lru-cache";
import type { Pool } from "pg";
import { inSnapshot } from "../db/pool";
import type { Body } from "./body";
import { buildPage } from "./build-page";
import { buildWhole } from "./build-whole";
import type { PageRequest } from "./page-request";
import { Refusal } from "./refusal";
import { servableVersion } from "./servable-version";
import { sharedRead } from "./shared-read";

export interface CatalogueSource {
  version: () => Promise<CatalogueVersion>;
  whole: () => Promise<Body>;
  page: (request: PageRequest) => Promise<Body>;
}

const MAX_CACHED_PAGES = 5000;
const MAX_CACHED_PAGE_BYTES = 64_000_000;
/** Bounds the connection pool's queue, which version requests share with page builds. */
export const MAX_PENDING_PAGE_BUILDS = 100;

/** Asks the database for its version on every call, and builds each reply once for each edition. */
export function createCatalogueSource(pool: Pool): CatalogueSource {
  const version = sharedRead(() => servableVersion(pool));

  let built: Body | undefined;
  const whole = sharedRead(async () => {
    const current = await version();
    if (!built || !isSameEdition(built.edition, current))
      built = await inSnapshot(pool, buildWhole);
    return built;
  });

  let pendingBuildCount = 0;
  async function buildPageWithinLimit(request: PageRequest): Promise<Body> {
    if (pendingBuildCount >= MAX_PENDING_PAGE_BUILDS) {
      throw new Refusal(
        503,
        `The limit of ${MAX_PENDING_PAGE_BUILDS} pending page builds is reached. Retry later.`,
      );
    }
    pendingBuildCount += 1;
    try {
      return await inSnapshot(pool, (snapshot) => buildPage(snapshot, request));
    } finally {
      pendingBuildCount -= 1;
    }
  }

  const pages = new LRUCache<string, Body, PageRequest>({
    max: MAX_CACHED_PAGES,
    maxSize: MAX_CACHED_PAGE_BYTES,
    sizeCalculation: ({ gzipped }) => gzipped.buffer.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => buildPageWithinLimit(context),
  });
  const page = async (request: PageRequest): Promise<Body> => {
    const current = await version();
    const key = JSON.stringify([current, request]);
    const body = await pages.forceFetch(key, { context: request });
    // An edit, or a slower replica, can come between the two reads.
    if (!isSameEdition(body.edition, current)) pages.delete(key);
    return body;
  };

  return { version, whole, page };
}
