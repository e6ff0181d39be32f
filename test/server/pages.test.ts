import fc from "fast-check";
import { readCatalogue } from "../../server/db/read-catalogue";
import { sampleCatalogue, SEEDED_AT } from "./support/catalogues";
import { ask, askAllPages, assemble } from "./support/client";
import { givenService } from "./support/fixtures";
import { addProduct, remove, rename } from "./support/rows";

const barcodesOf = (page) => [...page.products.map(({ barcode }) => barcode), ...page.removed];

test("ten changed products cost at most 2 kB, and come with their base", async () => {
  const catalogue = sampleCatalogue(3000);
  const { pool, api } = await givenService(catalogue);
  const changed = catalogue.products.filter((_, index) => index % 300 === 0).reverse();
  for (const { barcode, name } of changed) await rename(pool, barcode, `New ${name}`);

  const [page, ...others] = await askAllPages(api, 1);

  expect(others).toEqual([]);
  expect(page).toMatchObject({ version: 11, base: { version: 1, updatedAt: SEEDED_AT } });
  expect(barcodesOf(page)).toEqual(changed.map(({ barcode }) => barcode));
  expect(page.wireBytes).toBeLessThanOrEqual(2000);
});

test("a current phone gets no changes, and an unknown version gets no base", async () => {
  const { api } = await givenService({ ...sampleCatalogue(3), version: 5 });
  const nothing = { version: 5, products: [], removed: [], next: null };

  expect((await ask(api, "/catalogue?since=5")).body).toMatchObject({
    ...nothing,
    base: { version: 5 },
  });
  for (const since of [4, 6, 999_999_999_999]) {
    expect((await ask(api, `/catalogue?since=${since}`)).body).toMatchObject({
      ...nothing,
      base: null,
    });
  }
});

test("a full download skips earlier removals, and repeats what is edited between pages", async () => {
  const catalogue = sampleCatalogue(1200);
  const [early, renamed, late] = catalogue.products.map(({ barcode }) => barcode);
  const { pool, api } = await givenService(catalogue);
  await remove(pool, early);

  const pages = await askAllPages(api, 0, async () => {
    await rename(pool, renamed, "Renamed");
    await remove(pool, late);
  });

  expect(pages).toMatchObject([
    { version: 2, base: null, removed: [] },
    { version: 4, base: null, removed: [late] },
  ]);
  expect(pages.map((page) => barcodesOf(page).includes(renamed))).toEqual([true, true]);
  expect(assemble([], pages)).toEqual(await readCatalogue(pool));
});

test("after any edits, before and between pages, the pages add up to the catalogue", async () => {
  const { pool, api } = await givenService(sampleCatalogue(1800));
  await pool.query("CREATE TABLE originals AS SELECT * FROM products");
  await addProduct(pool);
  const statements = [
    "UPDATE products SET brand = left(md5(brand), 8) WHERE barcode IN (PICKED)",
    "DELETE FROM products WHERE barcode IN (PICKED)",
    "INSERT INTO products SELECT * FROM originals WHERE barcode IN (PICKED) ON CONFLICT DO NOTHING",
    `INSERT INTO batch_notices SELECT barcode, 'L1', 'recalled', 'Sample', 'Alert', NULL, 'Leaks.'
     FROM products WHERE barcode IN (PICKED) ON CONFLICT DO NOTHING`,
    "DELETE FROM batch_notices WHERE barcode IN (PICKED)",
    "TRUNCATE batch_notices",
  ];
  const edit = fc
    .tuple(fc.constantFrom(...statements), fc.nat(17), fc.constantFrom(1, 40, 1500))
    .map(([statement, hundreds, count]) =>
      statement.replace(
        "PICKED",
        `SELECT barcode FROM originals OFFSET ${hundreds * 100} LIMIT ${count}`,
      ),
    );
  const edits = fc.array(edit, { maxLength: 3 });
  const editions = [{ version: 0, products: [] }];
  let pagedDeltas = 0;

  await fc.assert(
    fc.asyncProperty(edits, edits, fc.nat(), async (before, between, pick) => {
      for (const statement of before) await pool.query(statement);
      const held = editions[pick % editions.length];

      const pages = await askAllPages(api, held.version, ({ length }) =>
        pool.query(between[length - 1] ?? "SELECT"),
      );

      const current = await readCatalogue(pool);
      expect(JSON.stringify(assemble(held.products, pages))).toBe(JSON.stringify(current));
      const sightings = pages.flatMap((page) =>
        barcodesOf(page).map((code) => `${page.version} ${code}`),
      );
      expect(new Set(sightings).size).toBe(sightings.length);
      editions.push(current);
      pagedDeltas += held.version > 0 && pages[0].version < current.version;
    }),
    { numRuns: 40, endOnFailure: true },
  );
  expect(pagedDeltas).toBeGreaterThan(0);
});

describe("the size of a page", () => {
  const NOISE = `
    SELECT setseed(0.952);
    CREATE FUNCTION noise(length integer) RETURNS text LANGUAGE sql RETURN (
      SELECT string_agg(chr(65536 + (random() * 1000000)::integer), '')
      FROM generate_series(1, length))`;

  test("stays near 30 kB when every field is as long and incompressible as it may be", async () => {
    const catalogue = sampleCatalogue(40);
    const { pool, api } = await givenService(catalogue);
    await pool.query(`${NOISE};
      UPDATE products SET name = noise(200), brand = noise(120), manufacturer = noise(200),
        pack_size = noise(80), status_reason = noise(1000)`);
    const addNoisyNotices = async (reasonLength) => {
      for (let count = 0; count < 100; count += 1) {
        await pool.query(
          `INSERT INTO batch_notices
           VALUES ($1, 'L' || noise(39), 'recalled', noise(1), noise(1), NULL, noise($2))`,
          [catalogue.products[20].barcode, reasonLength],
        );
      }
    };
    await expect(addNoisyNotices(1000)).rejects.toThrow("too long to send to phones");
    await expect(addNoisyNotices(1)).rejects.toThrow("too long to send to phones");
    await expect(pool.query("UPDATE batch_notices SET reference = noise(200)")).rejects.toThrow(
      "too long",
    );

    const pages = await askAllPages(api, 1);

    expect(Math.max(...pages.map(({ wireBytes }) => wireBytes))).toBeLessThan(30_500);
    expect(assemble([], pages)).toEqual(await readCatalogue(pool));
  });

  test("leaves room for an alert that names 400 batches, and bounds the unpacked text", async () => {
    const { pool, api } = await givenService(sampleCatalogue(12));
    await pool.query(`INSERT INTO batch_notices
      SELECT barcode, 'L' || number, 'recalled', 'Sample', 'Alert', now(), repeat('Leaks. ', 140)
      FROM products, generate_series(1000001, 1000400) AS number`);

    const pages = await askAllPages(api, 1);

    for (const { wireBytes, ...page } of pages) {
      expect(wireBytes).toBeLessThan(30_500);
      expect(JSON.stringify(page).length).toBeLessThanOrEqual(1_000_000);
    }
    expect(assemble([], pages).products.flatMap((each) => each.batchNotices)).toHaveLength(4800);
  });

  test("is at most 1,000 changes, and no empty page follows a full one", async () => {
    const { pool, api } = await givenService(sampleCatalogue(2001));
    await pool.query("DELETE FROM products WHERE barcode > (SELECT min(barcode) FROM products)");

    expect((await askAllPages(api, 1)).map(({ removed }) => removed.length)).toEqual([1000, 1000]);
  });
});
