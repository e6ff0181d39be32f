import { DAY_MS } from "@hakika/core/calendar";
import {
  catalogueVersionSchema,
  isSameEdition,
  type CatalogueVersion,
} from "@hakika/core/catalogue";
import * as v from "valibot";
import type { CatalogueApi } from "@/api/catalogue-api";
import type { Database } from "@/db/database";
import { isWithinLast } from "@/utils/dates";
import { createObservable, type Observable } from "@/utils/observable";
import { downloadCatalogue } from "./catalogue-download";
import type { CatalogueService } from "./catalogue.service";
import type { SettingsService } from "./settings.service";

const CHECK_INTERVAL_MS = DAY_MS;
const OUT_OF_DATE_MS = 30 * DAY_MS;

export type UpdateOutcome = "updated" | "current";

export interface UpdateService {
  /** How many changes the running update has received. */
  progress: Observable<number>;
  /** Joins an update that is already running. Rejects on any failure, with the old catalogue whole. */
  updateNow(): Promise<UpdateOutcome>;
  /** For launches: at most one completed check a day, and silent about failures. */
  updateIfDue(): Promise<void>;
}

interface Dependencies {
  catalogueApi: CatalogueApi;
  catalogue: CatalogueService;
  database: Database;
  settings: SettingsService;
  isOnline: () => Promise<boolean>;
}

/** A catalogue is as fresh as its last successful check or, failing that, its own date. */
export function isOutOfDate(stored: CatalogueVersion, lastCheckedAt: string | undefined): boolean {
  const isRecent = Date.now() - Date.parse(stored.updatedAt) < OUT_OF_DATE_MS;
  return !isRecent && !isWithinLast(OUT_OF_DATE_MS, lastCheckedAt);
}

export function createUpdateService({
  catalogueApi: api,
  catalogue,
  database,
  settings,
  isOnline,
}: Dependencies): UpdateService {
  const progress = createObservable(0);
  let running: Promise<UpdateOutcome> | undefined;

  async function update(): Promise<UpdateOutcome> {
    // If the bundled catalogue will not load, the server's can still take its place.
    await catalogue.ready().catch(() => undefined);
    if (!(await isOnline())) throw new Error("The phone is offline");
    const remote = v.parse(catalogueVersionSchema, await api.getVersion());

    let hasDownloaded = false;
    const download = async (local: CatalogueVersion | undefined): Promise<void> => {
      await downloadCatalogue({ api, database, local, remote, onProgress: progress.set });
      hasDownloaded = true;
    };
    // The first pass may only finish an older download that was interrupted.
    await catalogue.upgradeTo(remote.version, download);
    const stored = await catalogue.upgradeTo(remote.version, download);

    const isLevel =
      stored &&
      (isSameEdition(stored, remote) || (hasDownloaded && stored.version > remote.version));
    if (!isLevel) throw new Error("The server is behind the phone, or holds another catalogue");
    // If the time is not saved, the only cost is one more check at the next launch.
    await settings.change({ lastCheckedAt: new Date().toISOString() }).catch(() => undefined);
    return hasDownloaded ? "updated" : "current";
  }

  function updateNow(): Promise<UpdateOutcome> {
    running ??= update().finally(() => {
      running = undefined;
      progress.set(0);
    });
    return running;
  }

  return {
    progress,
    updateNow,
    async updateIfDue() {
      const { lastCheckedAt } = await settings.read();
      if (!isWithinLast(CHECK_INTERVAL_MS, lastCheckedAt)) await updateNow().catch(() => undefined);
    },
  };
}
