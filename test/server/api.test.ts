import { sampleCatalogue, starterCatalogue } from "./support/catalogues";
import { ask } from "./support/client";
import { givenApi, givenService } from "./support/fixtures";
import { addNotice, addProduct, BARCODE } from "./support/rows";

const ROUTES = ["/catalogue/version", "/catalogue", "/catalogue?since=0"];

test("the starter list arrives as it is bundled, in at most 25 kB", async () => {
  const { products, ...version } = starterCatalogue();
  const { api } = await givenService(starterCatalogue());

  const [current, whole, page] = await Promise.all(ROUTES.map((route) => ask(api, route)));

  expect(current.body).toEqual(version);
  expect(whole.body).toEqual({ ...version, products });
  expect(page.body).toEqual({ ...version, products, base: null, removed: [], next: null });
  expect(Math.max(whole.wireBytes, page.wireBytes)).toBeLessThanOrEqual(25_000);
});

test("a plain UPDATE shows in the very next reply of two copies, which agree", async () => {
  const { url, pool, api } = await givenService(sampleCatalogue(3));
  const copies = [api, await givenApi(url)];
  const askBoth = (route) => Promise.all(copies.map((copy) => ask(copy, route)));
  await addProduct(pool);
  await addNotice(pool, { issued_on: "2026-02-28" });
  await Promise.all(ROUTES.map(askBoth));

  await pool.query(
    `UPDATE products SET status = 'withdrawn', status_reason = 'Dépassé "✓"' WHERE barcode = $1`,
    [BARCODE],
  );

  for (const route of ROUTES) {
    const [one, other] = await askBoth(route);
    expect(one.body).toMatchObject({ version: 4, productCount: 4 });
    expect([other.body, other.headers.etag]).toEqual([one.body, one.headers.etag]);
  }
  const { products } = (await ask(api, "/catalogue")).body;
  expect(products.find(({ barcode }) => barcode === BARCODE)).toMatchObject({
    name: "Zuri Crème Karité",
    status: "withdrawn",
    statusReason: 'Dépassé "✓"',
    batchNotices: [{ batch: "AB21", issuedOn: "2026-02-28" }],
  });
});

test("a CDN may keep a reply for a second, a phone must ask, and 304 ends at an edit", async () => {
  const { pool, api } = await givenService(sampleCatalogue(3));

  for (const route of ROUTES) {
    const { headers } = await ask(api, route);
    expect(headers["cache-control"]).toBe("public, max-age=0, s-maxage=1, must-revalidate");
    expect(headers["access-control-allow-origin"]).toBe("*");

    const askAgain = () => ask(api, route, { headers: { "if-none-match": headers.etag } });
    expect(await askAgain()).toMatchObject({ status: 304, body: undefined });
    await pool.query("UPDATE products SET name = name || '!'");
    expect(await askAgain()).toMatchObject({ status: 200 });
  }
});

test("a caller that does not take gzip gets the same catalogue as plain text", async () => {
  const { api } = await givenService(sampleCatalogue(2001));

  for (const accepted of ["", "identity", "br", "gzip;q=0"]) {
    const reply = await ask(api, "/catalogue", { headers: { "accept-encoding": accepted } });
    expect(reply.headers["content-encoding"]).toBeUndefined();
    expect(reply.headers.vary).toBe("accept-encoding");
    expect(reply.body).toEqual(sampleCatalogue(2001));
  }
});

test("a malformed request is refused with its cause", async () => {
  const { api } = await givenService(sampleCatalogue(1001));
  const { next } = (await ask(api, "/catalogue?since=0")).body;
  const badVersions = ["", "-1", "1.5", "1e3", "one", "1&since=2", "9".repeat(40)];
  const badCursors = ["", "abc", `${next}'`, `${next}&after=${next}`];

  for (const [query, parameter] of [
    ...badVersions.map((since) => [`since=${since}`, "since"]),
    ...badCursors.map((after) => [`since=0&after=${after}`, "after"]),
    [`after=${next}`, "after"],
    [`since=7&after=${next}`, "after"],
  ]) {
    const { status, body, headers } = await ask(api, `/catalogue?${query}`);
    expect([query, status, headers["cache-control"]]).toEqual([query, 400, "no-store"]);
    expect(body.message).toMatch(`"${parameter}" must be`);
  }
  expect((await ask(api, "/products")).status).toBe(404);
  expect((await ask(api, "/catalogue", { method: "DELETE" })).status).toBe(404);
  const headers = { "content-type": "application/json" };
  expect((await fetch(`${api.url}/catalogue`, { method: "POST", headers, body: "{" })).status).toBe(
    404,
  );
});
