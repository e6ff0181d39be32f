import { readFileSync, writeFileSync } from "node:fs";
import { MIGRATIONS } from "@/db/migrations";
import { explain } from "@/utils/errors";
import { sampleProducts } from "../../dev/sample-products";
import {
  A,
  bundle,
  catalogueOf,
  LONART,
  product,
  STARTER,
  versionOf,
  withdrawn,
} from "../support/catalogue";
import { openSqlite } from "../support/sqlite";
import { byBarcode, failOn, installApp, settle } from "./support/phone";

test("a check made during the first load waits for the whole catalogue, which is read only once", async () => {
  const read = jest.fn(async () => STARTER);
  const phone = installApp({ bundledCatalogue: { version: versionOf(STARTER), read } });
  expect((await phone.type(LONART)).verdict).toBe("verified");
  expect(phone.products()).toEqual(byBarcode(STARTER.products));

  expect((await phone.restart().type(LONART)).verdict).toBe("verified");
  expect(read).toHaveBeenCalledTimes(1);
  expect(await phone.entries()).toHaveLength(2);
});

test("an interrupted first load gives no verdict, and is redone", async () => {
  const products = sampleProducts(1500, 1);
  const phone = installApp({ bundledCatalogue: bundle(catalogueOf(products)) });
  phone.beforeStatement = failOn(/RENAME/);
  await expect(phone.type(products[0].barcode)).rejects.toThrow("could not be loaded");

  phone.beforeStatement = () => undefined;
  await phone.restart().catalogue.ready();
  expect(phone.products()).toEqual(products);
  expect(await phone.entries()).toEqual([]);
});

test("a database error is an error, never Not verified", async () => {
  const phone = installApp();
  await phone.catalogue.ready();
  phone.beforeStatement = failOn(/JOIN products/);
  await expect(phone.type(A)).rejects.toThrow("disk is full");
});

test("a newer bundle replaces the stored catalogue, and an older one never does", async () => {
  const phone = installApp();
  await phone.catalogue.ready();
  for (const catalogue of [catalogueOf([withdrawn()], 3), catalogueOf([product()], 2)]) {
    phone.restart({ bundledCatalogue: bundle(catalogue) });
    await settle();
    expect(phone.version().version).toBe(3);
    expect((await phone.type(A)).verdict).toBe("warning");
  }
});

test("a file that is not a database is reported and left as it is", async () => {
  const phone = installApp();
  const damaged = "not a database ".repeat(500);
  writeFileSync(phone.file, damaged);
  await expect(phone.type(A)).rejects.toThrow();
  expect(explain(phone.catalogue.status.get().error)).toContain("Nothing was deleted");
  expect(readFileSync(phone.file, "utf8")).toBe(damaged);
});

test("a database from a later release is refused, not migrated", async () => {
  const phone = installApp();
  openSqlite(phone.file)
    .connection.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)
    .close();
  await expect(phone.type(A)).rejects.toThrow("Update the app");
});

test("entries from before pack codes come through the migration whole, even if it fails once", async () => {
  const phone = installApp();
  const { connection } = openSqlite(phone.file);
  connection.exec(`${MIGRATIONS.slice(0, 2).join("")} PRAGMA user_version = 2`);
  connection
    .prepare(
      `INSERT INTO history (id, barcode, method, verdict, search_text, country, scanned_at, catalogue_date, snapshot)
       VALUES ('old', ?, 'camera', 'verified', 'sample cough syrup', 'KE', '2027-02-03T10:00:00.000Z', ?, ?)`,
    )
    .run(A, STARTER.updatedAt, JSON.stringify(product()));
  connection.close();

  phone.beforeStatement = failOn(/COMMIT/);
  await expect(phone.entries()).rejects.toThrow();
  phone.beforeStatement = () => undefined;

  expect(await phone.entries({ search: "syrup" })).toEqual([
    {
      id: "old",
      barcode: A,
      method: "camera",
      verdict: "verified",
      countryAtScan: "KE",
      scannedAt: "2027-02-03T10:00:00.000Z",
      catalogueDate: STARTER.updatedAt,
      product: product(),
      pack: {},
      today: "2027-02-03",
      laterCauses: [],
      isSaved: true,
    },
  ]);
});

test.each([
  ["{broken", "system", "NG"],
  ["null", "system", "NG"],
  ['{"theme":"dark","country":"US","lastCheckedAt":7}', "dark", "NG"],
  ['{"theme":[],"country":"KE"}', "system", "KE"],
])("damaged settings %s keep what is still good", async (json, theme, country) => {
  const phone = installApp({ storage: { getItem: async () => json } });
  await phone.catalogue.ready();
  expect(await phone.settings.read()).toEqual({ theme, country, lastCountryUsed: "NG" });
});

test("settings changed together all survive a restart", async () => {
  const phone = installApp();
  await Promise.all([
    phone.settings.change({ theme: "dark" }),
    phone.settings.change({ country: "RW" }),
    phone.catalogue.ready(),
  ]);
  await phone.restart().catalogue.ready();
  expect(await phone.settings.read()).toMatchObject({ theme: "dark", country: "RW" });
});
