import { Mutex } from "async-mutex";
import type { Sql } from "@/types/sql";
import { KnownError } from "@/utils/errors";
import { MIGRATIONS } from "./migrations";

type Access = <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;

export interface Database {
  /** Waits its turn, then has the connection to itself. */
  run: Access;
  /** The same, all or nothing. */
  transact: Access;
}

async function inTransaction<Result>(
  sql: Sql,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  await sql.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work(sql);
    await sql.execAsync("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one to report.
    await sql.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function prepare(sql: Sql): Promise<void> {
  await sql.execAsync(
    `
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = NORMAL;
    PRAGMA secure_delete = ON;
    PRAGMA temp_store = MEMORY;
  `,
  );
  const stored = await sql.getFirstAsync<{ user_version: number }>("PRAGMA user_version", []);
  const applied = stored?.user_version ?? 0;
  if (applied > MIGRATIONS.length) throw new KnownError("newer_storage");
  if (applied === MIGRATIONS.length) return;
  await inTransaction(sql, () =>
    sql.execAsync(
      `${MIGRATIONS.slice(applied).join("")} PRAGMA user_version = ${MIGRATIONS.length}`,
    ),
  );
}

/**
 * The one queue to SQLite. expo-sqlite does not isolate transactions on a connection, so a check
 * that went around the queue could read a half-written catalogue.
 */
export function createDatabase(open: () => Promise<Sql>): Database {
  const queue = new Mutex();
  let connection: Sql | undefined;
  let isPrepared = false;

  const run: Access = (work) =>
    queue.runExclusive(async () => {
      connection ??= await open();
      if (!isPrepared) await prepare(connection);
      isPrepared = true;
      return work(connection);
    });

  return { run, transact: (work) => run((sql) => inTransaction(sql, work)) };
}

/** The write-ahead log holds old copies of pages until it is emptied. */
export function emptyLog(sql: Sql): Promise<void> {
  return sql.execAsync("PRAGMA wal_checkpoint(TRUNCATE)");
}
