import type { WholeCatalogue } from "@hakika/core/catalogue";
import { randomBytes } from "node:crypto";
import type { Pool } from "pg";
import { migrate } from "../../server/db/migrate";
import { createPool } from "../../server/db/pool";
import { seed } from "../../server/db/seed";
import { databaseUrl } from "../../server/settings";
import {
  createDatabase,
  describeServerError,
  dropDatabase,
  replaceDatabaseName,
} from "./database-admin";

export interface ScratchDatabase {
  url: string;
  pool: Pool;
  drop: () => Promise<void>;
}

/** A new, migrated database on the server that DATABASE_URL names. */
export async function createScratchDatabase(catalogue?: WholeCatalogue): Promise<ScratchDatabase> {
  const name = `hakika_scratch_${randomBytes(6).toString("hex")}`;
  const url = replaceDatabaseName(databaseUrl(), name);
  await createDatabase(url).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `${describeServerError(url, cause)}. Start it, or set DATABASE_URL to a server where you may create databases.`,
      { cause },
    );
  });
  const pool = createPool(url);
  const drop = async (): Promise<void> => {
    await pool.end();
    await dropDatabase(url);
  };

  try {
    await migrate(pool);
    if (catalogue) await seed(pool, catalogue);
  } catch (error) {
    await drop();
    throw error;
  }
  return { url, pool, drop };
}
