import { createCatalogueSource } from "../../server/api/catalogue-source";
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
