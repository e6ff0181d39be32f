import {
  cataloguePageSchema,
  isSameEdition,
  type CataloguePage,
  type CatalogueVersion,
} from "@hakika/core/catalogue";
import * as v from "valibot";
import { UnusableDownload, type CatalogueApi } from "@/api/catalogue-api";
import type { Database } from "@/db/database";
import { readDownload, type Download } from "@/db/staging.store";
import { discardStaged, installDownload, installWhole, stage } from "./catalogue-installer";

const MAX_PRODUCTS = 2_000_000;

export interface DownloadJob {
  api: CatalogueApi;
  database: Database;
  local?: CatalogueVersion;
  remote: CatalogueVersion;
  onProgress: (rowsReceived: number) => void;
}

// Every product on either side may change twice over before the pages count as endless.
function isEndless({ local, remote }: DownloadJob, { rows, pages }: Download): boolean {
  const maxRows = 1000 + 2 * (remote.productCount + (local?.productCount ?? 0));
  return rows > maxRows || pages > 100 + maxRows / 20;
}

function advance(
  job: DownloadJob,
  since: number,
  before: Download | undefined,
  page: CataloguePage,
): Download {
  const { base, products, removed, next, ...target } = page;
  const isOnOurBase = since === 0 ? !base : base && job.local && isSameEdition(base, job.local);
  if (!isOnOurBase) throw new UnusableDownload("The changes are for another catalogue");
  if (before && target.version <= before.target.version && !isSameEdition(target, before.target)) {
    throw new UnusableDownload("The server went back between pages");
  }

  const rows = (before?.rows ?? 0) + products.length + removed.length;
  const download = { since, target, next, rows, pages: (before?.pages ?? 0) + 1 };
  if (next === before?.next || isEndless(job, download))
    throw new UnusableDownload("The pages do not end");
  return download;
}

const isPage = (reply: unknown): boolean =>
  typeof reply === "object" && reply !== null && "base" in reply;

async function fetchAndInstall(job: DownloadJob, since: number, resumed?: Download): Promise<void> {
  const { api, database } = job;
  if (!resumed) await discardStaged(database);

  let download = resumed;
  while (download?.next !== null) {
    const reply = await api.getCatalogue({ since, after: download?.next });
    if (!isPage(reply)) {
      // A server without pages would only send the same again, so its faults are final.
      return installWhole(database, reply, job.remote.productCount).catch((cause: unknown) => {
        throw new Error("The catalogue was refused", { cause });
      });
    }
    const page = v.parse(cataloguePageSchema, reply);
    download = advance(job, since, download, page);
    await stage(database, page, download);
    job.onProgress(download.rows);
  }
  return installDownload(database, download);
}

/**
 * Carries on an interrupted download, or asks for what changed since the phone's version. Pages
 * survive a lost connection. If they cannot add up, the whole catalogue is fetched, once.
 */
export async function downloadCatalogue(
  job: DownloadJob,
  since: number = job.local?.version ?? 0,
): Promise<void> {
  if (job.remote.productCount > MAX_PRODUCTS) throw new Error("The catalogue is too large");
  const resumed = await job.database.run(readDownload);
  try {
    await fetchAndInstall(job, resumed?.since ?? since, resumed);
  } catch (error) {
    if (!(error instanceof UnusableDownload)) throw error;
    await discardStaged(job.database);
    if (since === 0 && !resumed) throw error;
    await downloadCatalogue(job, 0);
  }
}
