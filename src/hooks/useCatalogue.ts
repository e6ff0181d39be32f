import type { CatalogueVersion } from "@hakika/core/catalogue";
import { useState, useSyncExternalStore } from "react";
import { useCatalogueStatus } from "@/context/CatalogueContext";
import { useServices } from "@/context/ServicesContext";
import { useSettings } from "@/context/SettingsContext";
import { onAppStateChange } from "@/lib/foreground";
import { isOutOfDate, type UpdateOutcome } from "@/services/update.service";
import { isWithinLast } from "@/utils/dates";
import { explain, explainFailedUpdate } from "@/utils/errors";
import { countOf } from "@/utils/names";
import { useAction } from "./useAction";

const OUTCOMES: Record<UpdateOutcome, string> = {
  updated: "Catalogue updated",
  current: "Already up to date",
};

const OUTCOME_TTL_MS = 3_600_000;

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
    async () => ({ kind: await updates.updateNow(), finishedAt: new Date().toISOString() }),
    () => explainFailedUpdate(catalogue.status.get().stored?.updatedAt),
  );
  // Tabs stay mounted for weeks, so "Already up to date" must expire.
  const success = useSyncExternalStore(onAppStateChange, () =>
    outcome && isWithinLast(OUTCOME_TTL_MS, outcome.finishedAt)
      ? OUTCOMES[outcome.kind]
      : undefined,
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
    message: isRunning ? progress : (failure ?? success),
    start() {
      setCheckedBeforeStart(lastCheckedAt);
      run();
    },
  };
}
