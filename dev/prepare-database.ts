import { escapeIdentifier, type DatabaseError } from "pg";
import { migrate } from "../server/db/migrate";
import { createPool } from "../server/db/pool";
import { seedFromBundle } from "../server/operator/bundle";

const NO_SUCH_DATABASE = "3D000";

async function createDatabase(url: string): Promise<void> {
  const address = new URL(url);
  const name = decodeURIComponent(address.pathname.slice(1));
  address.pathname = "/postgres";
  const pool = createPool(address.href);
  await pool
    .query(`CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`)
    .finally(() => pool.end());
}

/** Creates, migrates and seeds the database. Edits made to it earlier are kept. */
export async function prepareDatabase(url: string): Promise<void> {
  const pool = createPool(url, { connectionTimeoutMillis: 3000 });
  try {
    await pool.query("SELECT").catch((error: DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return createDatabase(url);
    });
    await migrate(pool);
    await seedFromBundle(pool, "assets/catalogue");
  } finally {
    await pool.end();
  }
}
