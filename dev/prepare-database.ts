import type { DatabaseError } from "pg";
import { createDatabase } from "../scripts/lib/database-admin";
import { migrate } from "../server/db/migrate";
import { createPool } from "../server/db/pool";
import { seedFromBundle } from "../server/operator/bundle";

const NO_SUCH_DATABASE = "3D000";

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
