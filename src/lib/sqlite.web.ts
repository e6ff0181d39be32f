import { openDatabaseAsync } from "expo-sqlite";
import type { Sql } from "@/types/sql";
import { KnownError } from "@/utils/errors";

// Long enough for a page that is being reloaded to let go.
const LOCK_WAIT_MS = 2000;

let ownsDatabase = false;

// Only one tab can hold the file, and SQLite's worker never recovers from trying second.
function claimForThisTab(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        name,
        { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
        () => new Promise(() => resolve()),
      )
      .catch((cause: unknown) => reject(new KnownError("other_tab", cause)));
  });
}

export async function openDatabase(name: string): Promise<Sql> {
  if (!ownsDatabase) await claimForThisTab(name);
  ownsDatabase = true;
  return openDatabaseAsync(name);
}
