import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buildServer } from "../../scripts/build-server";
import { startServerProcess } from "../../scripts/lib/api-process";
import { createPool } from "../../server/db/pool";
import { readCatalogue } from "../../server/db/read-catalogue";
import { sampleCatalogue, SEEDED_AT } from "./support/catalogues";
import { ask, askAllPages, assemble, pagePath } from "./support/client";
import { afterThisTest, givenApi, givenDatabase, givenService, psql } from "./support/fixtures";
import { addNotice, addProduct, BARCODE, remove, rename } from "./support/rows";

const manual = readFileSync(join(__dirname, "../../docs/deploy.md"), "utf8");

/** The manual's own SQL runs here, so that it cannot go stale. */
const manualSql = (phrase) =>
  [...manual.matchAll(/```sql\n(.*?)```/gs)].find(([, sql]) => sql.includes(phrase))[1];

const WIPE = "DROP SCHEMA public CASCADE; CREATE SCHEMA public;";

test("the built server runs outside the checkout on its own production dependencies", async () => {
  const { url, pool } = await givenDatabase();
  await pool.query(WIPE);
  const cwd = mkdtempSync(join(tmpdir(), "hakika-server-"));
  afterThisTest(() => rmSync(cwd, { recursive: true }));
  const settings = { DATABASE_URL: url, NODE_PATH: "" };
  const npm = (words) =>
    String(
      execFileSync("npm", words.split(" "), {
        cwd,
        env: { ...process.env, ...settings },
        stdio: "pipe",
      }),
    );

  await buildServer(cwd);
  npm("install --omit=dev --prefer-offline --ignore-scripts --no-audit");
  npm("run catalogue -- migrate");
  await addProduct(pool);
  const api = await startServerProcess(["main.js"], settings, cwd);
  afterThisTest(api.stop);

  expect((await ask(api, "/catalogue")).body.products).toMatchObject([{ barcode: BARCODE }]);
  expect(npm("ls --all --parseable")).not.toMatch(/node_modules.(expo|react|tsx|typescript)$/m);
}, 180_000);

test("under the manual's roles the API only reads, and an operator cannot touch versions", async () => {
  const { url, pool } = await givenDatabase(sampleCatalogue(3));
  const prefix = new URL(url).pathname.slice(1);
  await pool.query(manualSql("CREATE ROLE").replaceAll("hakika_", `${prefix}_`));
  const roles = `${prefix}_api, ${prefix}_operator`;
  afterThisTest(() => pool.query(`DROP OWNED BY ${roles}; DROP ROLE ${roles}`));
  await pool.query(`GRANT ${roles} TO current_user`);
  const urlAs = (role) => {
    const address = new URL(url);
    address.searchParams.set("options", `--role=${prefix}_${role}`);
    return address.href;
  };
  const [reader, operator] = [createPool(urlAs("api")), createPool(urlAs("operator"))];
  afterThisTest(() => Promise.all([reader.end(), operator.end()]));
  const api = await givenApi(urlAs("api"));

  await addProduct(operator);
  await addNotice(operator);

  expect((await ask(api, "/catalogue")).body).toEqual(await readCatalogue(operator));
  expect((await ask(api, pagePath(1))).body).toMatchObject({ version: 3, products: [{}] });
  const denied = { code: "42501" };
  await expect(remove(reader, BARCODE)).rejects.toMatchObject(denied);
  await expect(reader.query("SELECT lift_catalogue_version()")).rejects.toMatchObject(denied);
  for (const table of [
    "catalogue_counter",
    "catalogue_editions",
    "product_stamps",
    "catalogue_log",
  ]) {
    await expect(operator.query(`UPDATE ${table} SET version = 9`)).rejects.toMatchObject(denied);
  }
});

describe("a restored backup", () => {
  const catalogue = sampleCatalogue(1200);
  const [A, B] = catalogue.products.map(({ barcode }) => barcode);
  let lost;
  let pool;
  let api;

  // The backup is taken at version 1, and a phone reads a page of version 3 before it is restored.
  beforeEach(async () => {
    const original = await givenService(catalogue);
    const backup = execFileSync("pg_dump", ["--format=custom", original.url]);
    await rename(original.pool, A, "Lost");
    await remove(original.pool, B);
    lost = (await ask(original.api, pagePath(0))).body;

    const restored = await givenService();
    psql(restored.url, WIPE);
    execFileSync("pg_restore", ["--single-transaction", "--dbname", restored.url], {
      input: backup,
    });
    ({ pool, api } = restored);
  });

  const statusOfLostCursor = async () => (await ask(api, pagePath(0, lost.next))).status;

  test("is behind like a slow replica, and is told apart once it reuses a version", async () => {
    expect((await ask(api, "/catalogue")).body).toEqual(catalogue);
    expect(await statusOfLostCursor()).toBe(503);

    await addProduct(pool);
    await addNotice(pool);

    expect(await statusOfLostCursor()).toBe(410);
    const { base } = (await ask(api, pagePath(lost.version))).body;
    expect(base.version).toBe(lost.version);
    expect(base.updatedAt).not.toBe(lost.updatedAt);
  });

  test("is ahead of every phone after the manual's step", async () => {
    await pool.query(manualSql("lift_catalogue_version"));
    const lifted = (await ask(api, "/catalogue/version")).body;
    expect(lifted.version).toBeGreaterThan(lost.version);
    expect(lifted.productCount).toBe(1200);

    await addProduct(pool);
    const current = await readCatalogue(pool);
    expect(current.version).toBe(lifted.version + 1);
    expect(await statusOfLostCursor()).toBe(410);
    expect((await ask(api, pagePath(lost.version))).body).toMatchObject({
      base: null,
      products: [],
    });
    expect(assemble([], await askAllPages(api, 0))).toEqual(current);

    const delta = await askAllPages(api, 1);
    expect(delta).toMatchObject([{ base: { version: 1, updatedAt: SEEDED_AT }, products: [{}] }]);
    expect(assemble(catalogue.products, delta)).toEqual(current);
  });
});
