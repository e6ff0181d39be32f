import { gzipSync } from "node:zlib";
import { createCatalogueApi } from "@/api/catalogue-api";
import { sampleProducts } from "../../dev/sample-products";
import { serveOnLoopback } from "../../scripts/lib/loopback-server";
import { A, bundle, catalogueOf, product, versionOf, withdrawn } from "../support/catalogue";
import { pagedApi } from "./support/paged-api";
import { byBarcode, failOn, installApp, serve, stopClock } from "./support/phone";

const others = sampleProducts(8, 1);
const OLD = catalogueOf([product(), ...others.slice(0, 5)], 2);
const NEW = catalogueOf([withdrawn(), ...others.slice(1)], 3);

async function phoneWithOneCheck(catalogueApi) {
  const phone = installApp({ catalogueApi, bundledCatalogue: bundle(OLD) });
  return { phone, entry: await phone.type(A) };
}

async function expectRefusal(catalogueApi, cause, beforeStatement = () => undefined) {
  const { phone, entry } = await phoneWithOneCheck(catalogueApi);
  phone.beforeStatement = beforeStatement;
  const error = await phone.updates.updateNow().catch((thrown) => thrown);
  expect(`${error.message} ${error.cause?.message}`).toMatch(cause);
  expect(phone.products()).toEqual(byBarcode(OLD.products));
  expect(phone.version()).toEqual(versionOf(OLD));
  expect(await phone.entries()).toEqual([entry]);
  expect((await phone.settings.read()).lastCheckedAt).toBeUndefined();

  phone.beforeStatement = () => undefined;
  await phone.restart({ catalogueApi: pagedApi(OLD, NEW) }).updates.updateNow();
  expect(phone.products()).toEqual(byBarcode(NEW.products));
}

describe("the old catalogue and the history stay whole, and the next update works, after", () => {
  const whole = (changes) => (response) => response.end(JSON.stringify({ ...NEW, ...changes }));

  async function drip(response) {
    for (let second = 0; second < 10; second += 1) {
      await new Promise((resolve) => response.write(" ", () => setImmediate(resolve)));
      jest.advanceTimersByTime(1000);
    }
  }

  test.each([
    ["a 500", (response) => response.writeHead(500).end(), "500"],
    ["an operator's data page", (response) => response.end("<html>Buy data</html>"), "JSON"],
    ["a reply that hangs for 10 s", () => jest.advanceTimersByTime(10_000), "canceled"],
    ["a reply that drips a byte a second", drip, "canceled"],
    [
      "a connection cut short",
      (response) => response.write('{"version":3', () => response.destroy()),
      "aborted",
    ],
    ["half a body", (response) => response.end(JSON.stringify(NEW).slice(0, 900)), "JSON"],
    ["no body", (response) => response.end(), "JSON"],
    ["no products", whole({ products: [], productCount: undefined }), "count"],
    ["a count of zero", whole({ products: [], productCount: 0 }), ">=1"],
    ["a missing product", whole({ products: NEW.products.slice(1) }), "count"],
    ["a duplicate", whole({ products: [...NEW.products, product()] }), "twice"],
    [
      "an invalid row",
      whole({ products: [withdrawn({ statusReason: " " }), ...others.slice(1)] }),
      "blank",
    ],
    ["an older version", whole({ version: 1 }), "not newer"],
    [
      "a reply that inflates past 40 MB",
      (response) =>
        response
          .writeHead(200, { "content-encoding": "gzip" })
          .end(gzipSync(JSON.stringify(NEW).padEnd(40_000_001))),
      /too large|canceled/,
    ],
  ])("%s", async (_name, reply, cause) => {
    stopClock("2027-03-01");
    const url = await serve((request, response) =>
      request.url === "/catalogue/version"
        ? response.end(JSON.stringify(versionOf(NEW)))
        : reply(response),
    );
    await expectRefusal(createCatalogueApi(url), cause);
  });

  test("a refused connection", async () => {
    const server = await serveOnLoopback(() => undefined);
    server.close();
    await expectRefusal(createCatalogueApi(server.url), "ECONNREFUSED");
  });

  test.each([
    ["is behind the phone", { version: 1 }, "behind"],
    ["has the phone's version with another date", { version: 2 }, "another catalogue"],
    ["claims more products than a phone can hold", { productCount: 2_000_001 }, "too large"],
  ])("a server that %s", (_name, changes, cause) =>
    expectRefusal(pagedApi(OLD, { ...NEW, ...changes }), cause),
  );

  test.each([
    ["miscount", (page) => ({ ...page, productCount: 9 }), "count"],
    [
      "repeat a product",
      (page) => ({ ...page, products: [...page.products.slice(1), withdrawn()] }),
      "twice",
    ],
    ["both change and remove a product", (page) => ({ ...page, removed: [A] }), "twice"],
    [
      "hold an invalid row",
      (page, index) =>
        index === 1 ? { ...page, products: [product({ category: "food" })] } : page,
      "is not one of",
    ],
    ["go back a version", (page, index) => ({ ...page, version: 9 - index }), "went back"],
    ["never move on", (page) => ({ ...page, products: [], removed: [], next: "0" }), "do not end"],
    [
      "never end",
      (page, index) => ({
        ...page,
        version: 3 + index,
        products: [product()],
        removed: [],
        next: `${index + 1}`,
      }),
      "do not end",
    ],
  ])("pages that %s", (_name, tamper, cause) =>
    expectRefusal(pagedApi(OLD, NEW, { tamper }), cause),
  );

  test.each([
    /INSERT INTO next_products/,
    /INTO download/,
    /INSERT INTO products/,
    /INTO catalogue/,
  ])("a failed write at %s", (statement) =>
    expectRefusal(pagedApi(OLD, NEW), "disk is full", failOn(statement)),
  );
});

test("a check made while an update is half written is not amber, and survives the update's failure", async () => {
  const { phone, entry } = await phoneWithOneCheck(pagedApi(OLD, NEW));
  let check;
  phone.beforeStatement = async (source) => {
    if (!source.includes("INTO catalogue")) return;
    check = phone.type(A);
    await new Promise((resolve) => setImmediate(resolve));
    throw new Error("disk is full");
  };
  await expect(phone.updates.updateNow()).rejects.toThrow("disk is full");
  expect((await check).verdict).toBe("verified");
  expect(await phone.entries()).toEqual([await check, entry]);
});

test.each([
  ["small", NEW, 2],
  ["large", catalogueOf([withdrawn(), ...others.slice(1), ...sampleProducts(1001, 5)], 3), 600],
])("the app can be closed at each step of a %s update", async (_size, target, pageSize) => {
  const outcomes = new Set();
  for (let [closeAt, wasClosed] = [0, true]; wasClosed; closeAt += 1) {
    const { phone, entry } = await phoneWithOneCheck(pagedApi(OLD, target, { pageSize }));
    let statements = 0;
    phone.beforeStatement = () => {
      wasClosed = (statements += 1) > closeAt;
      if (wasClosed) throw new Error("closed");
    };
    await phone.updates.updateIfDue();

    phone.beforeStatement = () => undefined;
    await phone.restart().catalogue.ready();
    const held = phone.version().version === OLD.version ? OLD : target;
    outcomes.add(held);
    expect(phone.products()).toEqual(byBarcode(held.products));
    expect((await phone.entries()).map(({ id }) => id)).toEqual([entry.id]);

    await phone.updates.updateNow();
    expect(phone.products()).toEqual(byBarcode(target.products));
  }
  expect(outcomes.size).toBe(2);
});
