import type { CatalogueVersion } from "@hakika/core/catalogue";
import { useState, useSyncExternalStore } from "react";
import { useCatalogueStatus } from "@/context/CatalogueContext";
import { useServices } from "@/context/ServicesContext";
import { useSettings } from "@/context/SettingsContext";
import { onAppStateChange } from "@/lib/foreground";
import { isOutOfDate, type UpdateOutcome } from "@/services/update.service";
import { explain, explainFailedUpdate } from "@/utils/errors";
import { countOf } from "@/utils/names";
import { useAction } from "./useAction";

const OUTCOMES: Record<UpdateOutcome, string> = {
  updated: "Catalogue updated",
  current: "Already up to date",
};

interface Catalogue {
  stored?: CatalogueVersion;
  isOutOfDate: boolean;
  error?: string;
  retry: () => void;
}

export interface CatalogueUpdate {
  isRunning: boolean;
  hasFailed: boolean;
  message?: string;
  start: () => void;
}

export function useCatalogue(): Catalogue {
  const { catalogue } = useServices();
  const { stored, error } = useCatalogueStatus();
  const { lastCheckedAt } = useSettings();
  // An app can sit in the background for weeks, so the age is looked at on every return.
  const isStale = useSyncExternalStore(
    onAppStateChange,
    () => stored !== undefined && isOutOfDate(stored, lastCheckedAt),
  );
  return {
    stored,
    isOutOfDate: isStale,
    error: error ? explain(error) : undefined,
    retry: () => void catalogue.ready().catch(() => undefined),
  };
}

export function useCatalogueUpdate(): CatalogueUpdate {
  const { updates, catalogue } = useServices();
  const received = useSyncExternalStore(updates.progress.subscribe, updates.progress.get);
  const { isRunning, outcome, error, run } = useAction(
    () => updates.updateNow(),
    () => explainFailedUpdate(catalogue.status.get().stored?.updatedAt),
  );
  // A later success, even in the background, outdates a failure.
  const { lastCheckedAt } = useSettings();
  const [checkedBeforeStart, setCheckedBeforeStart] = useState(lastCheckedAt);
  const failure = lastCheckedAt === checkedBeforeStart ? error : undefined;
  const progress =
    received > 0 ? `${countOf(received, "change")} received…` : "Checking for changes…";
  return {
    isRunning,
    hasFailed: Boolean(failure),
    message: isRunning ? progress : (failure ?? (outcome && OUTCOMES[outcome])),
    start() {
      setCheckedBeforeStart(lastCheckedAt);
      run();
    },
  };
}
