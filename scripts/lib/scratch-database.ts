import type { WholeCatalogue } from "@hakika/core/catalogue";
import { randomBytes } from "node:crypto";
import type { Pool } from "pg";
import { migrate } from "../../server/db/migrate";
import { createPool } from "../../server/db/pool";
import { seed } from "../../server/db/seed";
import { databaseUrl } from "../../server/settings";

export interface ScratchDatabase {
  url: string;
  pool: Pool;
  drop: () => Promise<void>;
}

function addressOf(database: string): URL {
  const address = new URL(databaseUrl());
  address.pathname = `/${database}`;
  return address;
}

// Connects to the database that every server has, as the one in DATABASE_URL may not exist yet.
async function runOnServer(statement: string): Promise<void> {
  const { href, host } = addressOf("postgres");
  const pool = createPool(href);
  try {
    await pool.query(statement);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL at ${host} cannot be used (${message || code}). Start it, or set DATABASE_URL to a server where you may create databases.`,
      { cause },
    );
  } finally {
    await pool.end();
  }
}

/** A new, migrated database on the server that DATABASE_URL names. */
export async function createScratchDatabase(catalogue?: WholeCatalogue): Promise<ScratchDatabase> {
  const name = `hakika_scratch_${randomBytes(6).toString("hex")}`;
  await runOnServer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = addressOf(name).href;
  const pool = createPool(url);
  const drop = async (): Promise<void> => {
    await pool.end();
    await runOnServer(`DROP DATABASE ${name} WITH (FORCE)`);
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
