import { startApi } from "../../scripts/lib/api-process";
import { sampleCatalogue } from "./support/catalogues";
import { ask } from "./support/client";
import { givenDatabaseLink } from "./support/database-link";
import {
  givenApi,
  givenDatabase,
  givenService,
  givenTransaction,
  untilAQueryWaitsForALock,
} from "./support/fixtures";
import { addProduct } from "./support/rows";

const ROUTES = ["/catalogue/version", "/catalogue", "/catalogue?since=1", "/health"];

async function expectEveryRoute(api, status) {
  for (const reply of await Promise.all(ROUTES.map((route) => ask(api, route)))) {
    expect(reply.status).toBe(status);
    if (status === 503) expect(reply.headers["cache-control"]).toBe("no-store");
  }
}

test("an empty catalogue is unavailable, whether it is new or was emptied", async () => {
  const { pool, api } = await givenService();
  await expectEveryRoute(api, 503);
  await addProduct(pool);
  await expectEveryRoute(api, 200);
  await pool.query("TRUNCATE products CASCADE");
  await expectEveryRoute(api, 503);
});

test.each(["cut", "silent"])(
  "while the link to PostgreSQL is %s nothing is served from memory, and then it heals",
  async (state) => {
    const { url, pool } = await givenDatabase(sampleCatalogue(3));
    const link = await givenDatabaseLink(url);
    const api = await givenApi(link.url);
    await expectEveryRoute(api, 200);

    link.set(state);
    await addProduct(pool);
    await expectEveryRoute(api, 503);

    link.set("cut");
    link.set("up");
    await ask(api, "/health");
    await expectEveryRoute(api, 200);
    expect((await ask(api, "/catalogue")).body.products).toHaveLength(4);
  },
);

test("it starts before PostgreSQL does, and logs the failure without the caller", async () => {
  const link = await givenDatabaseLink((await givenDatabase(sampleCatalogue(3))).url);
  link.set("cut");
  const api = await givenApi(link.url);
  await expectEveryRoute(api, 503);
  link.set("up");
  await expectEveryRoute(api, 200);
  for (const route of ["/catalogue", "/catalogue?since=x", "/%zz", "/missing"]) {
    await ask(api, route, { headers: { "x-forwarded-for": "192.0.2.7" } });
  }
  await api.stop();

  const log = api.output().replace(api.url, "");
  expect(log).toContain("Could not read the catalogue");
  expect(log).not.toMatch(/127\.0\.0\.1|192\.0\.2\.7/);
});

test("a long TRUNCATE holds up no caller", async () => {
  const { pool, api } = await givenService(sampleCatalogue(3));
  const operator = await givenTransaction(pool, "BEGIN; TRUNCATE batch_notices");

  expect((await ask(api, "/catalogue")).status).toBe(503);
  expect((await ask(api, "/catalogue/version")).status).toBe(200);

  await operator.query("TRUNCATE products CASCADE; ROLLBACK");
  await expectEveryRoute(api, 200);
});

describe("a request that is under way", () => {
  // A patient server, so that a busy machine cannot end the wait before the test does.
  async function givenWaitingRequest(edit) {
    const { url, pool } = await givenDatabase(sampleCatalogue(3));
    const address = new URL(url);
    address.searchParams.set("lock_timeout", "60000");
    const api = await givenApi(address.href);
    const operator = await givenTransaction(pool);
    await operator.query(edit);
    const reply = ask(api, "/catalogue");
    await untilAQueryWaitsForALock(pool);
    return { pool, api, operator, reply };
  }

  test("takes version and rows from one moment, even across a TRUNCATE", async () => {
    const { operator, reply } = await givenWaitingRequest(`
      CREATE TEMP TABLE kept AS SELECT * FROM products LIMIT 1;
      TRUNCATE products CASCADE;
      INSERT INTO products SELECT * FROM kept`);
    await operator.query("COMMIT");

    expect((await reply).body).toMatchObject({ version: 2, productCount: 1, products: [{}] });
  });

  test("fails alone when PostgreSQL ends its connection", async () => {
    const { pool, api, operator, reply } = await givenWaitingRequest("LOCK products");
    await pool.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'hakika-api'`);

    expect((await reply).status).toBe(503);
    await operator.query("COMMIT");
    await expectEveryRoute(api, 200);
  });

  test("is answered before the server stops", async () => {
    const { api, operator, reply } = await givenWaitingRequest("LOCK products");
    const exitCode = api.stop();
    await operator.query("COMMIT");

    expect((await reply).body).toEqual(sampleCatalogue(3));
    expect(await exitCode).toBe(0);
  });
});

test("it refuses to start without its settings, and says which", async () => {
  await expect(startApi("")).rejects.toThrow(/code 1.*DATABASE_URL is not set/s);
  await expect(startApi("hakika")).rejects.toThrow("DATABASE_URL is not a PostgreSQL address");
  await expect(startApi(process.env.DATABASE_URL, "eighty")).rejects.toThrow(
    "PORT must be a number",
  );
});
