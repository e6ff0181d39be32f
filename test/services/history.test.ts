import { sampleProducts } from "../../dev/sample-products";
import { A, bundle, catalogueOf, notice, product, UNLISTED, withdrawn } from "../support/catalogue";
import { failOn, installApp, settle, stopClock } from "./support/phone";

async function upgrade(phone, version, products) {
  phone.restart({ bundledCatalogue: bundle(catalogueOf(products, version)) });
  await settle();
}

test("a scan repeated within 10 s opens the same entry, even with another in between", async () => {
  stopClock("2027-03-01T10:00:00Z");
  const phone = installApp();
  const first = await phone.scan(A);
  await phone.scan(UNLISTED);
  jest.advanceTimersByTime(10_000);
  expect((await phone.scan(A)).id).toBe(first.id);
  jest.advanceTimersByTime(1);
  expect((await phone.scan(A)).id).not.toBe(first.id);
  expect(await phone.entries()).toHaveLength(3);
});

test("another batch, expiry, serial or verdict is no repeat, and nor is a typed check", async () => {
  stopClock("2027-03-01T10:00:00Z");
  const phone = installApp();
  for (const pack of [{}, { batch: "1" }, { expiry: "2030-01-01" }, { serial: "1" }])
    await phone.scan(A, pack);
  await phone.type(A);
  await upgrade(phone, 2, [withdrawn()]);
  expect((await phone.scan(A)).verdict).toBe("warning");
  expect(await phone.entries()).toHaveLength(6);
});

test("order and the cap of 1,000 go by insertion, even when the clock runs backwards", async () => {
  stopClock("2027-03-01T10:00:00Z");
  const phone = installApp();
  for (let serial = 1; serial <= 1002; serial += 1) {
    jest.setSystemTime(Date.now() - 60_000);
    await phone.scan(A, { serial: String(serial) });
  }
  const serials = (await phone.entries()).map(({ pack }) => Number(pack.serial));
  expect(serials).toEqual(Array.from({ length: 1000 }, (_, index) => 1002 - index));
});

test("when only the history write fails, the verdict is still given", async () => {
  const phone = installApp();
  await phone.catalogue.ready();
  phone.beforeStatement = failOn(/INSERT INTO history/);
  const { id } = await phone.type(A);
  expect(await phone.history.find(id)).toMatchObject({ verdict: "verified", isSaved: false });
  expect(await phone.entries()).toEqual([]);
});

test.each([
  ["KARITE creme", [A]],
  ["70%", []],
  ["_", []],
  ["' OR 1=1 --", []],
  ["0523417", [UNLISTED]],
  ["unknown", ["0057300000926", UNLISTED]],
  ["05739236", ["0057300000926"]],
  ["lo-42", [A]],
  ["L042", [A]],
])("searching for %j", async (search, barcodes) => {
  const phone = installApp({
    bundledCatalogue: bundle(catalogueOf([product({ name: "Crème Karité 700 ml" })])),
  });
  await phone.scan(A, { batch: "LO 42" });
  await phone.scan(UNLISTED);
  await phone.scan("0057300000926");
  expect((await phone.entries({ search })).map(({ barcode }) => barcode)).toEqual(barcodes);
  expect(await phone.entries({ search, verdict: "warning" })).toEqual([]);
});

test("deleted entries and their reference lookups leave no trace on disk", async () => {
  const phone = installApp({
    referenceSource: {
      lookup: async (barcode) => ({ name: `Cream ${barcode} `.repeat(barcode % 5) }),
    },
  });
  const checks = [];
  for (const { barcode } of sampleProducts(600, 3).sort((a, b) => a.name.localeCompare(b.name)))
    checks.push(await phone.type(barcode));
  await settle();
  const traces = (among) => {
    const bytes = phone.bytesOnDisk();
    return among.filter(({ barcode }) => bytes.includes(barcode)).length;
  };
  expect(traces(checks)).toBe(600);

  const deleted = checks.filter((_, index) => index % 3 > 0);
  for (const { id } of deleted) await phone.history.remove(id);
  expect(traces(deleted)).toBe(0);
  expect(await phone.entries()).toHaveLength(200);
  expect(phone.rows("SELECT * FROM reference_lookups")).toHaveLength(200);

  await phone.history.clear();
  expect(traces(checks)).toBe(0);
  expect(await phone.history.find(checks.at(-1).id)).toBeUndefined();
});

test("an alert stays until it is dismissed, returns for a new cause, and never rewrites the entry", async () => {
  const phone = installApp();
  await phone.type(A);
  const newest = await phone.type(A);
  await upgrade(phone, 2, [product({ batchNotices: [notice()] })]);
  expect((await phone.history.alerts()).map(({ id }) => id)).toEqual([newest.id]);

  await phone.history.dismissAlerts(A);
  await upgrade(phone, 3, [product({ batchNotices: [notice({ reason: "Reworded." })] })]);
  expect(await phone.history.alerts()).toEqual([]);

  await upgrade(phone, 4, [withdrawn()]);
  expect(await phone.history.alerts()).toEqual([
    { ...newest, laterCauses: [{ kind: "withdrawn", reason: withdrawn().statusReason }] },
  ]);
});

test("a product that is withdrawn a second time, for another reason, raises a new alert", async () => {
  const phone = installApp();
  await phone.type(A);
  await upgrade(phone, 2, [withdrawn({ statusReason: "A wrong label." })]);
  await phone.history.dismissAlerts(A);
  await upgrade(phone, 3, [product()]);
  await upgrade(phone, 4, [withdrawn({ statusReason: "Contaminated." })]);
  expect(await phone.history.alerts()).toHaveLength(1);
});

test("of several checks of one product, the alert names the one that is certainly affected", async () => {
  const phone = installApp();
  const affected = await phone.scan(A, { batch: "AB21" });
  await phone.type(A);
  await upgrade(phone, 2, [product({ batchNotices: [notice()] })]);
  expect((await phone.history.alerts()).map(({ id }) => id)).toEqual([affected.id]);
});
