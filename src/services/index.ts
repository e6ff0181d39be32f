import type { CatalogueApi } from "@/api/catalogue-api";
import type { ReferenceSource } from "@/api/reference-source";
import { createDatabase } from "@/db/database";
import type { Sql } from "@/types/sql";
import { createSignal } from "@/utils/observable";
import { createBrowse, type Browse } from "./browse.service";
import {
  createCatalogueService,
  type BundledCatalogue,
  type CatalogueService,
} from "./catalogue.service";
import { createCheck, type Check } from "./check.service";
import { createHistoryService, type HistoryService } from "./history.service";
import { createReferenceService } from "./reference.service";
import {
  createSettingsService,
  type KeyValueStorage,
  type SettingsService,
} from "./settings.service";
import { createUpdateService, type UpdateService } from "./update.service";

/** All that the services need from the world outside them. An entry point hands these in. */
export interface Adapters {
  catalogueApi: CatalogueApi;
  referenceSource: ReferenceSource;
  bundledCatalogue: BundledCatalogue;
  storage: KeyValueStorage;
  openDatabase: () => Promise<Sql>;
  isOnline: () => Promise<boolean>;
  newId: () => string;
}

export interface Services {
  check: Check;
  browse: Browse;
  catalogue: CatalogueService;
  history: HistoryService;
  settings: SettingsService;
  updates: UpdateService;
}

export function createServices(adapters: Adapters): Services {
  const database = createDatabase(adapters.openDatabase);
  const settings = createSettingsService(adapters.storage);
  const catalogue = createCatalogueService(database, adapters.bundledCatalogue);

  // Entries are shown with what today's catalogue holds against them, so they change with it.
  const historyChanged = createSignal();
  catalogue.subscribe(historyChanged.emit);
  const history = createHistoryService(database, historyChanged);
  const reference = createReferenceService({ ...adapters, database, historyChanged });

  // Loading starts before the first render. A failure reaches the screens through the status.
  catalogue.ready().catch(() => undefined);

  return {
    catalogue,
    history,
    settings,
    check: createCheck({ ...adapters, catalogue, history, reference }),
    browse: createBrowse(database, catalogue),
    updates: createUpdateService({ ...adapters, catalogue, database, settings }),
  };
}
