import { DAY_MS } from "@hakika/core/calendar";
import { isOutOfDate } from "@/services/update.service";
import { sampleProducts } from "../../dev/sample-products";
import { A, bundle, catalogueOf, product, versionOf, withdrawn } from "../support/catalogue";
import { pagedApi, requestsTo } from "./support/paged-api";
import { byBarcode, EVERYTHING, installApp, stopClock } from "./support/phone";

const others = sampleProducts(8, 1);
const OLD = catalogueOf([product(), ...others.slice(0, 5)], 2);
const NEW = catalogueOf([withdrawn({ name: "Renamed Linctus" }), ...others.slice(1)], 3);
const phoneOn = (catalogueApi, catalogue = OLD) =>
  installApp({ catalogueApi, bundledCatalogue: bundle(catalogue) });

test("an update fetches only the changes, and checks and search see them at once", async () => {
  const api = pagedApi(OLD, NEW);
  const phone = phoneOn(api);
  expect(await Promise.all([phone.updates.updateNow(), phone.updates.updateNow()])).toEqual([
    "updated",
    "updated",
  ]);
  expect(await phone.updates.updateNow()).toBe("current");

  expect(requestsTo(api)).toEqual([
    { since: 2 },
    { since: 2, after: "1" },
    { since: 2, after: "2" },
  ]);
  expect(phone.products()).toEqual(byBarcode(NEW.products));
  expect(phone.version()).toEqual(versionOf(NEW));
  expect((await phone.type(A)).verdict).toBe("warning");
  const search = async (text) =>
    (await phone.browse({ market: "NG", search: text }, EVERYTHING)).items;
  expect(await search("linctus")).toHaveLength(1);
  expect(await search("samplex cough")).toEqual([]);
});

test("a large change keeps the products that did not change, and checks never see a mixture", async () => {
  const many = sampleProducts(3500, 2);
  const before = catalogueOf(many.slice(0, 2400), 1);
  const after = catalogueOf(many.slice(100), 2);
  const phone = phoneOn(pagedApi(before, after, { pageSize: 500 }), before);
  await phone.catalogue.ready();

  let isRunning = true;
  const update = phone.updates.updateNow().finally(() => (isRunning = false));
  const seen = new Set();
  for (let round = 0; isRunning; round += 1) {
    const index = [0, 2000, 3499][round % 3];
    const { catalogueDate, product: found } = await phone.catalogue.find(many[index].barcode);
    const whole = catalogueDate === before.updatedAt ? before : after;
    expect(Boolean(found)).toBe(whole.products.includes(many[index]));
    seen.add(whole);
  }
  await update;
  expect(seen.size).toBe(2);
  expect(phone.products()).toEqual(after.products);
  expect(
    phone.rows("SELECT gtin FROM next_products UNION SELECT gtin FROM next_product_words"),
  ).toEqual([]);
});

test("after a cut and a restart, the download carries on from its last page", async () => {
  const phone = phoneOn(
    pagedApi(OLD, NEW, {
      tamper: (page, index) => (index < 2 ? page : Promise.reject(new Error("cut"))),
    }),
  );
  await expect(phone.updates.updateNow()).rejects.toThrow("cut");
  expect(phone.products()).toEqual(byBarcode(OLD.products));

  const catalogueApi = pagedApi(OLD, NEW);
  await phone.restart({ catalogueApi }).updates.updateNow();
  expect(requestsTo(catalogueApi)).toEqual([{ since: 2, after: "2" }]);
  expect(phone.products()).toEqual(byBarcode(NEW.products));
});

test.each([
  ["has another date", { version: 2, updatedAt: "2027-01-01T00:00:00Z" }],
  ["is unknown", null],
])(
  "when the server's own copy of the phone's version %s, everything is fetched",
  async (_name, base) => {
    const api = pagedApi(OLD, NEW, {
      pageSize: 5,
      tamper: (page) => ({ ...page, base: page.base && base }),
    });
    const phone = phoneOn(api);
    await phone.updates.updateNow();
    expect(requestsTo(api)).toEqual([{ since: 2 }, { since: 0 }, { since: 0, after: "1" }]);
    expect(phone.products()).toEqual(byBarcode(NEW.products));
  },
);

test("a server with only the two plain replies works, and fields that it adds are ignored", async () => {
  const products = NEW.products.map((each) => ({ ...each, colour: "red" }));
  const phone = phoneOn({
    getVersion: async () => versionOf(NEW),
    getCatalogue: async () => ({
      version: NEW.version,
      updatedAt: NEW.updatedAt,
      products,
      note: "hello",
    }),
  });
  expect(await phone.updates.updateNow()).toBe("updated");
  expect(phone.products()).toEqual(byBarcode(NEW.products));
});

test("the server's catalogue takes the place of a bundle that will not load", async () => {
  const bundledCatalogue = {
    version: versionOf(OLD),
    read: () => Promise.reject(new Error("missing")),
  };
  const phone = installApp({ catalogueApi: pagedApi(OLD, NEW), bundledCatalogue });
  await phone.updates.updateNow();
  expect((await phone.type(A)).verdict).toBe("warning");
});

test("launches check once in 24 hours, counted from a completed check on a believable clock", async () => {
  stopClock("2027-03-01");
  const api = pagedApi(OLD, NEW);
  api.getCatalogue.mockRejectedValueOnce(new Error("cut"));
  const phone = phoneOn(api);
  await phone.catalogue.ready();

  const checksSoFar = [];
  for (const elapsed of [0, 0, DAY_MS - 1, 1, -1]) {
    jest.setSystemTime(Date.now() + elapsed);
    await phone.restart().updates.updateIfDue();
    checksSoFar.push(api.getVersion.mock.calls.length);
  }
  expect(checksSoFar).toEqual([1, 2, 2, 3, 4]);
});

test("nothing is asked while offline", async () => {
  const catalogueApi = pagedApi(OLD, NEW);
  await expect(
    installApp({ catalogueApi, isOnline: async () => false }).updates.updateNow(),
  ).rejects.toThrow("offline");
  expect(catalogueApi.getVersion).not.toHaveBeenCalled();
});

test.each([
  [29, undefined, false],
  [30, undefined, true],
  [400, 29, false],
  [400, 30, true],
  [400, -5, true],
  [1, 90, false],
])(
  "a catalogue %i days old, last checked %s days ago, is out of date: %s",
  (age, checked, expected) => {
    const daysAgo = (days) => days && new Date(Date.now() - days * DAY_MS).toISOString();
    expect(isOutOfDate({ updatedAt: daysAgo(age) }, daysAgo(checked))).toBe(expected);
  },
);
