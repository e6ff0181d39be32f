import { DAY_MS } from "@hakika/core/calendar";
import { createOpenBeautyFacts } from "@/api/reference-source";
import { A, UNLISTED } from "../support/catalogue";
import { installApp, serve, settle, stopClock } from "./support/phone";

const SHAMPOO = { name: "Gentle Shampoo", brand: "Acme" };
const found = (product) => JSON.stringify({ code: `0${UNLISTED}`, status: 1, product });

describe("the real client", () => {
  const lookUp = async (handler) =>
    createOpenBeautyFacts("Hakika/1.0.0", await serve(handler)).lookup(UNLISTED);
  const replying = (status, body) => (_request, response) => response.writeHead(status).end(body);

  test.each([
    ["a product", 200, found({ product_name: "Gentle Shampoo", brands: "Acme" }), SHAMPOO],
    ["an empty name", 200, found({ product_name: "", brands: "Zuri" }), { brand: "Zuri" }],
    ["an empty product", 200, found({}), undefined],
    [
      "entities and several brands",
      200,
      found({ product_name: "&quot;A&quot;\n&lt;b&gt;\u202e", brands: "X,Y" }),
      { name: '"A" <b>', brand: "X, Y" },
    ],
    ["a very long name", 200, found({ product_name: "x".repeat(5000) }), { name: "x".repeat(120) }],
    ["an unknown product", 404, '{"status":0}', undefined],
    ["an invalid code", 200, '{"status":0}', undefined],
  ])("reads %s", async (_name, status, body, expected) => {
    expect(await lookUp(replying(status, body))).toEqual(expected);
  });

  test.each([429, 503, 200, 404])(
    "takes an HTML page with status %i as a failure, not a miss",
    async (status) => {
      await expect(lookUp(replying(status, "<html>No</html>"))).rejects.toThrow();
    },
  );

  test("gives up after 5 s", async () => {
    stopClock(0);
    await expect(lookUp(() => jest.advanceTimersByTime(5000))).rejects.toThrow("canceled");
  });

  test("sends the barcode and the app's name, and nothing else", async () => {
    let seen;
    await lookUp((request, response) => {
      seen = request;
      response.end('{"status":0}');
    });
    expect(seen.url).toBe(`/api/v2/product/${UNLISTED}.json?fields=product_name,brands`);
    expect(seen.headers["user-agent"]).toBe("Hakika/1.0.0");
    expect(Object.keys(seen.headers).sort().join()).toBe(
      "accept,accept-encoding,cache-control,connection,host,user-agent",
    );
  });
});

describe("a check", () => {
  async function check(phone, barcode = UNLISTED) {
    const { id } = await phone.type(barcode, { batch: "B1", serial: "S1" });
    await settle();
    return phone.history.find(id);
  }

  test("gives its verdict first, and the reference joins the same entry", async () => {
    let answer;
    const lookup = jest.fn(() => new Promise((resolve) => (answer = resolve)));
    const phone = installApp({ referenceSource: { lookup } });
    const early = await check(phone);
    expect(early).toMatchObject({ verdict: "not_verified", reference: undefined });

    answer(SHAMPOO);
    await settle();
    expect(await phone.entries({ search: "shampoo" })).toEqual([{ ...early, reference: SHAMPOO }]);
    expect(lookup.mock.calls).toEqual([[UNLISTED]]);
  });

  test.each([
    ["hit", SHAMPOO, 30],
    ["miss", undefined, 7],
  ])("reuses a %s until it is too old", async (_name, reference, days) => {
    stopClock("2027-03-01");
    const lookup = jest.fn(async () => reference);
    const phone = installApp({ referenceSource: { lookup } });
    await check(phone);
    jest.advanceTimersByTime(days * DAY_MS - 1);
    expect((await check(phone)).reference).toEqual(reference);
    expect(lookup).toHaveBeenCalledTimes(1);
    jest.advanceTimersByTime(1);
    await check(phone);
    expect(lookup).toHaveBeenCalledTimes(2);
  });

  test("stores a failure as not found, and tries again next time", async () => {
    const lookup = jest.fn().mockRejectedValueOnce(new Error("429")).mockResolvedValue(SHAMPOO);
    const phone = installApp({ referenceSource: { lookup } });
    expect((await check(phone)).reference).toBeUndefined();
    expect(phone.rows("SELECT found FROM reference_lookups")).toEqual([{ found: 0 }]);
    expect((await check(phone)).reference).toEqual(SHAMPOO);
  });

  test.each([
    ["a listed product", A, true],
    ["a shop's label", "2012345007505", true],
    ["a book", "9781234567897", true],
    ["anything while offline", UNLISTED, false],
  ])("does not look up %s", async (_name, barcode, isOnline) => {
    const lookup = jest.fn();
    await check(
      installApp({ referenceSource: { lookup }, isOnline: async () => isOnline }),
      barcode,
    );
    expect(lookup).not.toHaveBeenCalled();
  });

  test("that is deleted during its lookup leaves nothing in the cache", async () => {
    const phone = installApp({
      referenceSource: { lookup: () => phone.history.clear().then(() => SHAMPOO) },
    });
    expect(await check(phone)).toBeUndefined();
    expect(phone.bytesOnDisk()).not.toContain(UNLISTED);
  });
});
