import { migrate } from "../../server/db/migrate";
import { readCatalogue } from "../../server/db/read-catalogue";
import { seed } from "../../server/db/seed";
import { sampleCatalogue, starterCatalogue } from "./support/catalogues";
import { givenDatabase } from "./support/fixtures";
import { addProduct, BARCODE, remove, rename } from "./support/rows";

test("the bundled catalogue reads back letter for letter, in any time zone and date style", async () => {
  const { pool } = await givenDatabase(starterCatalogue());
  await pool.query("SET timezone = 'Africa/Nairobi'; SET datestyle = 'German'");

  expect(JSON.stringify(await readCatalogue(pool))).toBe(JSON.stringify(starterCatalogue()));
});

test("of two seeds at once, one fills the database, and edits count on from its version", async () => {
  const { pool } = await givenDatabase();
  const catalogue = { ...sampleCatalogue(5001), version: 12 };

  const outcomes = await Promise.all([seed(pool, catalogue), seed(pool, catalogue)]);

  expect(outcomes.sort()).toEqual([false, true]);
  expect(await readCatalogue(pool)).toEqual(catalogue);
  await rename(pool, catalogue.products[0].barcode, "Renamed");
  await addProduct(pool);
  expect(await readCatalogue(pool)).toMatchObject({ version: 14, productCount: 5002 });
});

test("a database that was edited is left alone, even when it is empty again", async () => {
  const { pool } = await givenDatabase();
  await addProduct(pool);
  await remove(pool, BARCODE);

  expect(await seed(pool, sampleCatalogue(3))).toBe(false);
  expect(await readCatalogue(pool)).toMatchObject({ version: 2, products: [] });
});

test("a refused seed leaves the database ready for another", async () => {
  const { pool } = await givenDatabase();
  const spoiled = sampleCatalogue(3);
  spoiled.products[2].name = " ";

  await expect(seed(pool, spoiled)).rejects.toThrow("name_must_have");
  expect(await seed(pool, sampleCatalogue(3))).toBe(true);
});

test("migrating again changes nothing", async () => {
  const { pool } = await givenDatabase(sampleCatalogue(3));

  expect(await migrate(pool)).toEqual([]);
  expect(await readCatalogue(pool)).toEqual(sampleCatalogue(3));
});
