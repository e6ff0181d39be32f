import { createCatalogueSource, MAX_PENDING_PAGE_BUILDS } from "../../server/api/catalogue-source";
import { sharedRead } from "../../server/api/shared-read";
import { sampleCatalogue } from "./support/catalogues";
import { givenDatabase } from "./support/fixtures";
import { addProduct } from "./support/rows";

test.each(["whole", "page"])("a %s body is built once for each version", async (kind) => {
  const { pool } = await givenDatabase(sampleCatalogue(50));
  const source = createCatalogueSource(pool);
  const askTogether = () =>
    Promise.all(Array.from({ length: 50 }, () => source[kind]({ since: 0 })));

  const bodies = [...(await askTogether()), ...(await askTogether())];
  await addProduct(pool);
  bodies.push(...(await askTogether()));

  expect([...new Set(bodies)].map(({ edition }) => edition.version)).toEqual([1, 2]);
});

describe("with more uncached page requests than MAX_PENDING_PAGE_BUILDS", () => {
  const EXCESS_COUNT = 5;
  const REQUEST_COUNT = MAX_PENDING_PAGE_BUILDS + EXCESS_COUNT;
  let source;
  let results;

  beforeEach(async () => {
    const { pool } = await givenDatabase(sampleCatalogue(50));
    source = createCatalogueSource(pool);
    const requests = Array.from({ length: REQUEST_COUNT }, (_, since) => source.page({ since }));
    results = await Promise.allSettled(requests);
  });

  test("only the excess requests are rejected, with status 503", () => {
    const rejections = results.filter(({ status }) => status === "rejected");
    expect(rejections.map(({ reason }) => reason.status)).toEqual(Array(EXCESS_COUNT).fill(503));
  });

  test("a rejected request succeeds once the pending builds have finished", async () => {
    const rejectedSince = results.findIndex(({ status }) => status === "rejected");
    expect(rejectedSince).toBe(MAX_PENDING_PAGE_BUILDS);
    expect((await source.page({ since: rejectedSince })).edition.version).toBe(1);
  });
});

test("those who ask during a read share the next one, never the one under way", async () => {
  let reads = 0;
  const latecomers = [];
  const read = sharedRead(async () => {
    if (reads === 0) latecomers.push(read(), read());
    return (reads += 1);
  });

  expect(await read()).toBe(1);
  expect(await Promise.all(latecomers)).toEqual([2, 2]);
});
