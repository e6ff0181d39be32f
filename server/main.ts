import { setTimeout as sleep } from "node:timers/promises";
import { createApp } from "./api/app";
import { createCatalogueSource } from "./api/catalogue-source";
import { createPool } from "./db/pool";
import { databaseUrl, listenAddress } from "./settings";

/** A phone waits 10 s, so a database that has gone silent is given up on well before that. */
const DATABASE_TIMEOUT_MS = 4000;
/** Under PostgreSQL's deadlock_timeout, so that a reader gives way to an operator's TRUNCATE. */
const LOCK_TIMEOUT_MS = 500;
const SHUTDOWN_GRACE_MS = 10_000;

async function serve(): Promise<void> {
  const pool = createPool(databaseUrl(), {
    application_name: "hakika-api",
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
  });
  const app = createApp(createCatalogueSource(pool));
  app.addHook("onClose", () => pool.end());

  const stop = (): void => {
    void sleep(SHUTDOWN_GRACE_MS, null, { ref: false }).then(() =>
      app.server.closeAllConnections(),
    );
    void app.close();
  };
  process.once("SIGINT", stop).once("SIGTERM", stop);
  await app.listen(listenAddress());
}

serve().catch((error: Error) => {
  console.error(`The Hakika API did not start. ${error.message}`);
  process.exitCode = 1;
});
