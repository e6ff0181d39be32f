import { userInfo } from "node:os";
import { Pool, type PoolClient, type PoolConfig } from "pg";
import { parseIntoClientConfig } from "pg-connection-string";

export type Queryable = Pool | PoolClient;

export function createPool(url: string, options: PoolConfig = {}): Pool {
  const address = parseIntoClientConfig(url);
  const pool = new Pool({
    connectionTimeoutMillis: 10_000,
    ...options,
    ...address,
    // As in psql. The driver's own default is $USER, which services and containers often lack.
    user: address.user || process.env.PGUSER || userInfo().username,
  });
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}

export async function inTransaction<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query("BEGIN");
    const result = await work(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK").catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** Every query of `read` sees the catalogue as it stood at one moment. */
export function inSnapshot<Result>(
  pool: Pool,
  read: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return inTransaction(pool, async (client) => {
    // TRUNCATE empties a table for older snapshots too, unless they locked it first.
    await client.query(`
      SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY;
      SET LOCAL jit = off;
      LOCK TABLE products, batch_notices IN ACCESS SHARE MODE`);
    return read(client);
  });
}
