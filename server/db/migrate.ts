import { runner } from "node-pg-migrate";
import type { Pool } from "pg";
import { MIGRATIONS_FOLDER } from "../settings";

/** Applies the migrations that the database lacks, all or none, and gives their names. */
export async function migrate(pool: Pool): Promise<string[]> {
  const dbClient = await pool.connect();
  try {
    const applied = await runner({
      dbClient,
      dir: MIGRATIONS_FOLDER,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      log: () => {},
    });
    return applied.map(({ name }) => name);
  } finally {
    dbClient.release();
  }
}
