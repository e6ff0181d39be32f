import { timestampSchema } from "@hakika/core/product";
import { MARKETS } from "@hakika/core/vocabulary";
import * as v from "valibot";
import { createObservable, type Observable } from "@/utils/observable";

const STORAGE_KEY = "hakika.settings";

// Each value falls back alone, so one damaged value does not cost the others.
const settingsSchema = v.object({
  theme: v.fallback(v.picklist(["system", "light", "dark"]), "system"),
  country: v.fallback(v.picklist(MARKETS), "NG"),
  lastCountryUsed: v.fallback(v.picklist(MARKETS), "NG"),
  lastCheckedAt: v.fallback(v.optional(timestampSchema), undefined),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface SettingsService {
  /** Undefined until the stored settings have been read. */
  current: Observable<Settings | undefined>;
  read(): Promise<Settings>;
  /** Applies at once, and rejects if the change could not also be saved. */
  change(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsService(storage: KeyValueStorage): SettingsService {
  const current = createObservable<Settings | undefined>(undefined);
  const stored = storage
    .getItem(STORAGE_KEY)
    .then((json) => v.parse(settingsSchema, JSON.parse(json ?? "{}")))
    .catch(() => v.parse(settingsSchema, {}));
  void stored.then(current.set);

  return {
    current,
    read: async () => current.get() ?? stored,
    async change(changes) {
      const initial = await stored;
      const settings = { ...initial, ...current.get(), ...changes };
      current.set(settings);
      await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
    },
  };
}
