import type { CatalogueVersion } from "@hakika/core/catalogue";
import { Mutex } from "async-mutex";
import { findListing, readVersion } from "@/db/catalogue.store";
import type { Database } from "@/db/database";
import type { Listing } from "@/types/list";
import { KnownError } from "@/utils/errors";
import { createObservable, type Observable, type Subscribe } from "@/utils/observable";
import { discardStaged, installWhole } from "./catalogue-installer";

export interface BundledCatalogue {
  /** Known without opening the file, so that later launches never read it. */
  version: CatalogueVersion;
  read(): Promise<unknown>;
}

/** Neither field is set while the first load is under way. */
export interface CatalogueStatus {
  stored?: CatalogueVersion;
  error?: unknown;
}

type Install = (stored: CatalogueVersion | undefined) => Promise<void>;

export interface CatalogueService {
  status: Observable<CatalogueStatus>;
  /** Calls back when a catalogue is stored. Not on a failure, or readers would retry for ever. */
  subscribe: Subscribe;
  /** Resolves once a whole catalogue is stored. After a failure, the next call tries again. */
  ready(): Promise<void>;
  find(barcode: string): Promise<Listing>;
  /** A moment that has certainly passed, whatever the phone's clock says. */
  knownDate(): string;
  /** Runs one install at a time, unless that version is stored by then. Gives what is stored. */
  upgradeTo(version: number, install: Install): Promise<CatalogueVersion | undefined>;
}

export function createCatalogueService(
  database: Database,
  bundled: BundledCatalogue,
): CatalogueService {
  const status = createObservable<CatalogueStatus>({});
  const installs = new Mutex();
  let loading: Promise<void> | undefined;

  const upgradeTo: CatalogueService["upgradeTo"] = (version, install) =>
    installs.runExclusive(async () => {
      const before = await database.run(readVersion);
      if (before && before.version >= version) return before;
      await install(before);
      const stored = await database.run(readVersion);
      status.set({ stored });
      // The install stands even if tidying fails: the next one begins by tidying too.
      await discardStaged(database).catch(() => undefined);
      return stored;
    });

  async function installBundled(): Promise<void> {
    await upgradeTo(bundled.version.version, async () =>
      installWhole(database, await bundled.read(), bundled.version.productCount),
    );
  }

  async function load(): Promise<void> {
    const stored = await database.run(readVersion);
    status.set({ stored });
    if (stored) {
      // The stored catalogue answers while a newer bundle goes in, and stays if that fails.
      installBundled().catch(() => undefined);
      return;
    }
    await installBundled().catch((cause: unknown) => {
      throw new KnownError("no_catalogue", cause);
    });
  }

  function ready(): Promise<void> {
    loading ??= load().catch((error: unknown) => {
      loading = undefined;
      status.set({ error });
      throw error;
    });
    return loading;
  }

  return {
    status,
    ready,
    upgradeTo,
    subscribe: (listener) => status.subscribe(() => status.get().stored && listener()),
    knownDate: () => (status.get().stored ?? bundled.version).updatedAt,
    async find(barcode) {
      await ready();
      return database.run((sql) => findListing(sql, barcode));
    },
  };
}
