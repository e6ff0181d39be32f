import { execFileSync } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";
import { startApi } from "../../../scripts/lib/api-process";
import { createScratchDatabase } from "../../../scripts/lib/scratch-database";

const cleanups = [];

afterEach(async () => {
  while (cleanups.length > 0) await cleanups.pop()();
});

export const afterThisTest = (cleanup) => cleanups.push(cleanup);

export async function givenDatabase(catalogue) {
  const database = await createScratchDatabase(catalogue);
  afterThisTest(database.drop);
  return database;
}

export async function givenApi(databaseUrl) {
  const api = await startApi(databaseUrl);
  afterThisTest(api.stop);
  return api;
}

export async function givenService(catalogue) {
  const { url, pool } = await givenDatabase(catalogue);
  return { url, pool, api: await givenApi(url) };
}

export async function givenTransaction(pool, begin = "BEGIN") {
  const client = await pool.connect();
  afterThisTest(() => client.release(true));
  await client.query(begin);
  return client;
}

export const psql = (url, input) =>
  execFileSync("psql", ["-Xq", "-v", "ON_ERROR_STOP=1", url], { input, stdio: "pipe" });

export async function untilAQueryWaitsForALock(pool) {
  const waiting = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  while ((await pool.query(waiting)).rowCount === 0) await sleep(5);
}
