import type { Pack } from "@hakika/core/pack-code";
import type { CheckMethod, Facts, LaterCause } from "@hakika/core/verdict";
import type { Market, Verdict } from "@hakika/core/vocabulary";

export interface Code {
  barcode: string;
  pack: Pack;
}

export interface CheckRequest extends Code {
  method: CheckMethod;
  countryAtScan: Market;
}

export interface Reference {
  name?: string;
  brand?: string;
}

/** One check as it was made. `product` is a snapshot, which no update rewrites. */
export interface ScanEntry extends CheckRequest, Facts {
  id: string;
  verdict: Verdict;
  scannedAt: string;
  catalogueDate: string;
  reference?: Reference;
}

/** An entry seen in the light of today's catalogue. */
export interface CheckResult extends ScanEntry {
  laterCauses: LaterCause[];
  isSaved: boolean;
}

export interface HistoryFilter {
  verdict?: Verdict;
  search: string;
}
