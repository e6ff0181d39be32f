import { trustedToday } from "@hakika/core/calendar";
import { verdictOf } from "@hakika/core/verdict";
import type { CheckRequest, CheckResult } from "@/types/history";
import type { CatalogueService } from "./catalogue.service";
import type { HistoryService } from "./history.service";
import type { ReferenceService } from "./reference.service";

/** Gives and records a verdict. Rejects, rather than guess, when the catalogue cannot be read. */
export type Check = (request: CheckRequest) => Promise<CheckResult>;

interface Dependencies {
  catalogue: CatalogueService;
  history: HistoryService;
  reference: ReferenceService;
  newId: () => string;
}

export function createCheck({ catalogue, history, reference, newId }: Dependencies): Check {
  return async (request) => {
    const listing = await catalogue.find(request.barcode);
    const now = new Date();
    const facts = { ...request, ...listing, today: trustedToday(now, listing.catalogueDate) };
    const result = await history.record({
      ...facts,
      id: newId(),
      verdict: verdictOf(facts),
      scannedAt: now.toISOString(),
    });
    void reference.attachTo(result);
    return result;
  };
}
