import { restrictedKind } from "@hakika/core/barcode";
import { DAY_MS } from "@hakika/core/calendar";
import type { ReferenceSource } from "@/api/reference-source";
import type { Database } from "@/db/database";
import { setReference } from "@/db/history.store";
import { findLookup, saveLookup, type Lookup } from "@/db/references.store";
import type { CheckResult } from "@/types/history";
import { isWithinLast } from "@/utils/dates";
import type { Signal } from "@/utils/observable";

const HIT_KEPT_MS = 30 * DAY_MS;
const MISS_KEPT_MS = 7 * DAY_MS;

export interface ReferenceService {
  /** Saves what the reference source knows of an unlisted barcode on its entry. Never rejects. */
  attachTo(result: CheckResult): Promise<void>;
}

interface Dependencies {
  referenceSource: ReferenceSource;
  database: Database;
  historyChanged: Signal;
  isOnline: () => Promise<boolean>;
}

function isFresh({ answered, reference, fetchedAt }: Lookup): boolean {
  return answered && isWithinLast(reference ? HIT_KEPT_MS : MISS_KEPT_MS, fetchedAt);
}

export function createReferenceService({
  referenceSource,
  database,
  historyChanged,
  isOnline,
}: Dependencies): ReferenceService {
  const underWay = new Set<string>();

  async function lookUp(barcode: string): Promise<Lookup> {
    const cached = await database.run((sql) => findLookup(sql, barcode));
    if (cached && isFresh(cached)) return cached;
    const fetchedAt = new Date().toISOString();
    return referenceSource.lookup(barcode).then(
      (reference) => ({ reference, answered: true, fetchedAt }),
      () => ({ answered: false, fetchedAt }),
    );
  }

  async function attach({ id, barcode }: CheckResult): Promise<void> {
    if (!(await isOnline())) return;
    const lookup = await lookUp(barcode);
    await database.transact(async (sql) => {
      // An entry deleted during the lookup must not live on in the cache.
      if (await setReference(sql, id, lookup.reference ?? {}))
        await saveLookup(sql, barcode, lookup);
    });
    if (lookup.reference) historyChanged.emit();
  }

  return {
    async attachTo(result) {
      const isWanted = !result.product && !result.reference && !restrictedKind(result.barcode);
      if (!isWanted || underWay.has(result.id)) return;
      underWay.add(result.id);
      await attach(result).catch(() => undefined);
      underWay.delete(result.id);
    },
  };
}
