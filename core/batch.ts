import { tidyTyped } from "./digits";
import type { BatchNotice } from "./product";

export type BatchStanding = "listed" | "not_listed" | "unknown";

/** Print is small and smudged, so case, punctuation, O for 0 and I for 1 make no difference. */
export function batchKey(batch: string): string {
  return tidyTyped(batch.normalize("NFKD"))
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "")
    .replace(/O/g, "0")
    .replace(/I/g, "1");
}

export function batchStanding(
  notices: BatchNotice[],
  batch: string | undefined,
  wasScanned: boolean,
): BatchStanding {
  const key = batchKey(batch ?? "");
  if (!key) return "unknown";
  const listed = notices.map((notice) => batchKey(notice.batch));
  if (listed.includes(key)) return "listed";
  // A decoder that drops the separator runs the next field into the batch.
  return wasScanned && listed.some((start) => key.startsWith(start)) ? "unknown" : "not_listed";
}
