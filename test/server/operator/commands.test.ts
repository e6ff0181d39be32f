import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { starterCatalogue } from "../support/catalogues";
import { addNotice, addProduct, BARCODE, remove, rename } from "../support/rows";
import { code, expectRefusal, givenOperator, HEADER, linesOf, productRow, ROOT } from "./support";

const ASSETS = join(ROOT, "assets/catalogue");

let operator;
beforeEach(async () => {
  operator = await givenOperator();
});

test("migrate, seed and bundle give back the app's own files", async () => {
  await operator.pool.query("DROP SCHEMA public CASCADE; CREATE SCHEMA public");
  expectRefusal(await operator.run("seed", "--folder", ASSETS), /Run "migrate" first/, 3);

  expect((await operator.run("migrate")).out).toMatch(/^Applied /);
  await operator.run("seed", "--folder", ASSETS);
  await operator.run("bundle");

  expect(await operator.catalogue()).toEqual(starterCatalogue());
  for (const file of ["products.catalogue", "version.json"]) {
    const written = readFileSync(join(operator.folder, "assets/catalogue", file), "utf8");
    expect(written).toBe(readFileSync(join(ASSETS, file), "utf8"));
  }
});

test("seed leaves an edited database alone", async () => {
  await addProduct(operator.pool);

  expect(await operator.run("seed", "--folder", ASSETS)).toMatchObject({
    exit: 0,
    out: expect.stringContaining("left alone"),
  });
  expect(await operator.products()).toHaveLength(1);
});

test("seed refuses a bundle that is missing or has lost products", async () => {
  expectRefusal(await operator.run("seed"), /There is no .*--folder/);

  const { products, ...edition } = starterCatalogue();
  mkdirSync(join(operator.folder, "cut"));
  writeFileSync(
    join(operator.folder, "cut/products.catalogue"),
    JSON.stringify({ ...edition, products: products.slice(1) }),
  );
  expectRefusal(await operator.run("seed", "--folder", "cut"), /as many products as it says/);
});

test("bundle writes nothing that the app would refuse", async () => {
  expectRefusal(await operator.run("bundle"), /The catalogue is empty/);

  await operator.pool.query(
    "ALTER TABLE products DROP CONSTRAINT withdrawn_product_needs_a_reason",
  );
  await addProduct(operator.pool, { status: "withdrawn" });
  expectRefusal(await operator.run("bundle"), /9521234543213.*statusReason is needed/);
  expect(readdirSync(operator.folder)).toEqual([]);
});

test("withdraw takes any spelling of a barcode, and raises the version once", async () => {
  await addProduct(operator.pool);

  const first = await operator.run(
    "withdraw",
    "0 9521234-543213",
    "--reason",
    "Mercury; don't use.",
  );
  const second = await operator.run("withdraw", BARCODE, "--reason", "Mercury; don't use.");

  expect(first.out).toContain("Saved as version 2.");
  expect(second).toMatchObject({ exit: 0, out: expect.stringContaining("already withdrawn") });
  expect(await operator.catalogue()).toMatchObject({
    version: 2,
    products: [{ status: "withdrawn", statusReason: "Mercury; don't use.", markets: ["KE", "TZ"] }],
  });
});

test("withdraw refuses an unlisted product, a mistyped number and a blank reason", async () => {
  expectRefusal(
    await operator.run("withdraw", code(1), "--reason", "Lead."),
    /not in the catalogue/,
  );
  expectRefusal(
    await operator.run("withdraw", "9521234543214", "--reason", "Lead."),
    /mistyped/,
    2,
  );
  expectRefusal(await operator.run("withdraw", BARCODE, "--reason", " "), /is blank/, 2);
});

test("log shows who changed what, newest first, with the old values", async () => {
  const { pool } = operator;
  await addProduct(pool, { name: "Zuri" });
  await addProduct(pool, { barcode: code(1), name: "Other" });
  await rename(pool, BARCODE, "Zuri Gold");
  await addNotice(pool);
  await remove(pool, code(1));
  const [{ user }] = (await pool.query('SELECT session_user AS "user"')).rows;

  const { out } = await operator.run("log", BARCODE);
  expect(linesOf(out.replace(/^\d{4}-\d\d-\d\d [\d:]{8} UTC {2}/gm, ""))).toEqual([
    `version 4  ${user}  added ${BARCODE} batch AB21 (recalled)`,
    `version 3  ${user}  changed ${BARCODE} Zuri Gold: name "Zuri" -> "Zuri Gold"`,
    `version 1  ${user}  added ${BARCODE} Zuri (active)`,
  ]);

  const newest = await operator.run("log", "--limit", "1");
  expect(linesOf(newest.out)).toEqual([
    expect.stringMatching(/deleted \d+ Other: .*Zuri Industries/),
  ]);
  expect(newest.err).toContain("--limit shows more");
});

test("help needs no database, and every other command says in one line that it does", async () => {
  const unset = { DATABASE_URL: "" };
  // A socket folder that no server listens in.
  const stopped = { DATABASE_URL: `postgres://operator:secret@/hakika?host=${operator.folder}` };

  expect(await operator.runWith(unset, "--help")).toMatchObject({
    exit: 0,
    out: expect.stringContaining("Exit codes"),
  });
  expectRefusal(await operator.runWith(unset, "log"), /DATABASE_URL is not set/, 3);
  const result = await operator.runWith(stopped, "migrate");
  expectRefusal(result, /^Cannot connect to PostgreSQL.*Check that it is running/, 3);
  expect(result.err).not.toContain("secret");
});

test("under npm run, a path is read from where it was typed", async () => {
  writeFileSync(join(operator.folder, "here.csv"), `${HEADER}\n${productRow(BARCODE)}`);

  await operator.execute("npm", ["run", "catalogue", "--", "import", "here.csv"]);

  expect(await operator.products()).toMatchObject([{ barcode: BARCODE }]);
});

test("a dry run stays one when npm takes the option for itself", async () => {
  writeFileSync(join(operator.folder, "here.csv"), `${HEADER}\n${productRow(BARCODE)}`);

  const { out } = await operator.execute("npm", [
    "run",
    "catalogue",
    "import",
    "here.csv",
    "--dry-run",
  ]);

  expect(out).toContain("1 added");
  expect(await operator.products()).toEqual([]);
});

test("the manual's SQL examples run, in their order", async () => {
  const manual = readFileSync(join(ROOT, "docs/catalogue.md"), "utf8");
  for (const [, sql] of manual.matchAll(/```sql\n(.*?)```/gs)) await operator.pool.query(sql);

  expect(await operator.products()).toMatchObject([
    { barcode: BARCODE, status: "withdrawn", markets: ["KE"], batchNotices: [{ batch: "AB21" }] },
  ]);
});
