import { causesSince, isCertain, noticeKey, type LaterCause } from "@hakika/core/verdict";
import { emptyLog, type Database } from "@/db/database";
import * as store from "@/db/history.store";
import type { CheckResult, HistoryFilter, ScanEntry } from "@/types/history";
import type { Page, Range } from "@/types/list";
import type { Signal, Subscribe } from "@/utils/observable";

const REPEAT_WINDOW_MS = 10_000;

export interface HistoryService {
  subscribe: Subscribe;
  /** Never rejects: a verdict that could not be saved is still shown. */
  record(entry: ScanEntry): Promise<CheckResult>;
  list(filter: HistoryFilter, range: Range): Promise<Page<CheckResult>>;
  find(id: string): Promise<CheckResult | undefined>;
  /** Keeps one result at hand, so that its screen has it in the first frame. */
  hold(result: CheckResult): void;
  held(id: string): CheckResult | undefined;
  /** One check, the gravest and newest, of each product withdrawn since and not yet dismissed. */
  alerts(): Promise<CheckResult[]>;
  dismissAlerts(barcode: string): Promise<void>;
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
}

function toResult({ entry, flagged }: store.StoredEntry): CheckResult {
  return { ...entry, laterCauses: flagged ? causesSince(entry, flagged) : [], isSaved: true };
}

const alertKey = (cause: LaterCause): string =>
  cause.kind === "withdrawn" ? cause.reason : noticeKey(cause.notice);

export function createHistoryService(database: Database, changed: Signal): HistoryService {
  let atHand: CheckResult | undefined;
  const held = (id: string): CheckResult | undefined => (atHand?.id === id ? atHand : undefined);

  async function findRepeat(entry: ScanEntry): Promise<store.StoredEntry | undefined> {
    if (entry.method !== "camera") return undefined;
    const windowStart = new Date(Date.parse(entry.scannedAt) - REPEAT_WINDOW_MS).toISOString();
    return database
      .run((sql) => store.findSameScan(sql, entry, windowStart))
      .catch(() => undefined);
  }

  async function save(result: CheckResult): Promise<void> {
    try {
      await database.transact((sql) => store.addEntry(sql, result));
    } catch {
      if (held(result.id)) atHand = { ...result, isSaved: false };
    }
    changed.emit();
  }

  async function erase(id?: string): Promise<void> {
    await database.transact((sql) => store.eraseEntries(sql, id));
    atHand = undefined;
    changed.emit();
    await database.run(emptyLog);
  }

  return {
    subscribe: changed.subscribe,
    held,
    remove: erase,
    clear: () => erase(),

    hold(result) {
      atHand = result;
    },

    async record(entry) {
      const repeat = await findRepeat(entry);
      atHand = toResult(repeat ?? { entry, dismissedAlerts: [] });
      // The verdict does not wait for the disk. Any later read queues behind this write.
      if (!repeat) void save(atHand);
      return atHand;
    },

    async list(filter, range) {
      const stored = await database.run((sql) => store.listEntries(sql, filter, range));
      return { items: stored.map(toResult) };
    },

    async find(id) {
      const stored = await database.run((sql) => store.findEntry(sql, id));
      return stored ? toResult(stored) : held(id);
    },

    async alerts() {
      const chosen = new Map<string, CheckResult>();
      for (const stored of await database.run(store.listChangedEntries)) {
        const result = toResult(stored);
        const isNews = result.laterCauses.some(
          (cause) => !stored.dismissedAlerts.includes(alertKey(cause)),
        );
        const newer = chosen.get(result.barcode);
        const isGraver = result.laterCauses.some(isCertain) && !newer?.laterCauses.some(isCertain);
        if (isNews && (!newer || isGraver)) chosen.set(result.barcode, result);
      }
      return [...chosen.values()];
    },

    async dismissAlerts(barcode) {
      await database.transact(async (sql) => {
        for (const result of (await store.listChangedEntries(sql)).map(toResult)) {
          if (result.barcode !== barcode) continue;
          await store.setDismissedAlerts(sql, result.id, result.laterCauses.map(alertKey));
        }
      });
      changed.emit();
    },
  };
}
