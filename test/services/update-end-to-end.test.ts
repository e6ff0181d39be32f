import fc from "fast-check";
import { createCatalogueApi } from "@/api/catalogue-api";
import { sampleProducts } from "../../dev/sample-products";
import { startApi } from "../../scripts/lib/api-process";
import { createScratchDatabase } from "../../scripts/lib/scratch-database";
import { readCatalogue } from "../../server/db/read-catalogue";
import { bundle, catalogueOf, versionOf } from "../support/catalogue";
import { installApp } from "./support/phone";

// Enough products for an update to span pages.
const SEEDED = catalogueOf(sampleProducts(1300, 11));

// Each edit touches the share of products whose barcode leaves remainder $2 when divided by $1.
const SHARE = "barcode::bigint / 10 % $1::int = $2::int % $1::int";
const EDITS = {
  rename: `UPDATE products SET name = name || '+' WHERE ${SHARE}`,
  withdraw: `UPDATE products SET status = 'withdrawn', status_reason = 'Recalled.' WHERE ${SHARE}`,
  remove: `DELETE FROM products WHERE ${SHARE} AND barcode > (SELECT min(barcode) FROM products)`,
  reinsert: `INSERT INTO products SELECT * FROM original WHERE ${SHARE} ON CONFLICT DO NOTHING`,
  notify: `INSERT INTO batch_notices (barcode, batch, kind, authority, reference, reason)
    SELECT barcode, 'B1', 'recalled', 'Sample Authority', 'Alert 1', 'Contaminated.' FROM products WHERE ${SHARE} ON CONFLICT DO NOTHING`,
  lift: `DELETE FROM batch_notices WHERE ${SHARE}`,
};

const running = [];
afterAll(async () => {
  for (const stop of running.reverse()) await stop();
});

async function startService() {
  const { url, pool, drop } = await createScratchDatabase(SEEDED);
  const server = await startApi(url);
  running.push(drop, server.stop);
  await pool.query("CREATE TABLE original AS TABLE products");
  return {
    pool,
    api: createCatalogueApi(server.url),
    edit: ([name, divisor, remainder = 0]) => pool.query(EDITS[name], [divisor, remainder]),
    read: () => readCatalogue(pool),
  };
}

function expectToHold(phone, catalogue) {
  expect(phone.version()).toEqual(versionOf(catalogue));
  expect(phone.products()).toEqual(catalogue.products);
}

test("after any edits and interruptions the phone holds one whole edition, and at last the server's", async () => {
  const service = await startService();
  const edits = fc.tuple(
    fc.constantFrom(...Object.keys(EDITS)),
    fc.constantFrom(1, 3, 50),
    fc.nat(49),
  );
  const attempts = fc.record({
    before: fc.array(edits, { maxLength: 2 }),
    beforeEachPage: fc.array(fc.oneof(edits, edits, fc.constant("cut")), { maxLength: 3 }),
    restarts: fc.boolean(),
  });
  const everything = [
    ["reinsert", 1],
    ["rename", 1],
  ];
  const hardest = [
    { before: everything, beforeEachPage: [["notify", 50], "cut"], restarts: true },
    {
      before: [["remove", 3]],
      beforeEachPage: [
        ["rename", 1],
        ["reinsert", 50],
      ],
      restarts: false,
    },
  ];

  await fc.assert(
    fc.asyncProperty(fc.array(attempts, { minLength: 1, maxLength: 3 }), async (story) => {
      let latest = await service.read();
      const editions = new Map([[latest.version, latest]]);
      async function edit(change) {
        await service.edit(change);
        latest = await service.read();
        editions.set(latest.version, latest);
      }

      let events = [];
      async function getCatalogue(request) {
        expectToHold(phone, editions.get(phone.version().version));
        const event = events.shift();
        if (event === "cut") throw new Error("cut");
        if (event) await edit(event);
        return service.api.getCatalogue(request);
      }
      const phone = installApp({
        bundledCatalogue: bundle(latest),
        catalogueApi: { ...service.api, getCatalogue },
      });

      for (const { before, beforeEachPage, restarts } of story) {
        for (const change of before) await edit(change);
        events = [...beforeEachPage];
        await phone.updates.updateNow().catch((error) => expect(error.message).toBe("cut"));
        if (restarts) await phone.restart().catalogue.ready();
        expectToHold(phone, editions.get(phone.version().version));
      }
      events = [];
      await phone.updates.updateNow();
      expectToHold(phone, latest);
    }),
    { numRuns: 15, examples: [[hardest]] },
  );
}, 180_000);

test.each(["has finished", "is half way through"])(
  "a phone that %s an update from another database ends up equal to the new one",
  async (stage) => {
    const [lost, restored] = [await startService(), await startService()];
    await lost.edit(["rename", 1]);
    await restored.edit(["withdraw", 50]);
    await restored.pool.query("SELECT lift_catalogue_version()");

    const getCatalogue = (request) =>
      request.after && stage !== "has finished"
        ? Promise.reject(new Error("cut"))
        : lost.api.getCatalogue(request);
    const phone = installApp({
      bundledCatalogue: bundle(SEEDED),
      catalogueApi: { ...lost.api, getCatalogue },
    });
    await phone.updates.updateIfDue();
    expect(phone.version().version).toBe(stage === "has finished" ? 2 : 1);

    await phone.restart({ catalogueApi: restored.api }).updates.updateNow();
    expectToHold(phone, await restored.read());
  },
);
