import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expo } from "../../app.json";
import { product, UNLISTED } from "../support/catalogue";
import { launch, openTab, tap, wait } from "./support/app";
import { scan, squareCode } from "./support/camera";
import {
  API,
  BEAUTY_FACTS,
  known,
  requestsTo,
  serveCatalogue,
  serveReference,
} from "./support/hosts";
import { phone } from "./support/phone";
import { tour } from "./support/tour";

async function scanUnlistedPack() {
  serveReference(known({ product_name: "Gentle Shampoo" }));
  await launch({ products: [product()] });
  await scan(squareCode(UNLISTED, { batch: "AB21", serial: "S9" }));
}

test("an app that idles for three minutes makes no request", async () => {
  serveCatalogue([product()], 1);
  await launch({ products: [product()] });
  await wait(180_000);

  expect(phone.requests.map(({ url }) => url)).toEqual([`${API}/catalogue/version`]);
});

test("a walk through the whole app contacts only our API and Open Beauty Facts, with no cookies", async () => {
  await tour(() => undefined);

  expect(new Set(phone.requests.map(({ url }) => url))).toEqual(
    new Set([
      `${API}/catalogue/version`,
      `${API}/catalogue?since=1`,
      `${BEAUTY_FACTS}/api/v2/product/${UNLISTED}.json?fields=product_name,brands`,
    ]),
  );
  for (const request of phone.requests)
    expect(request).toMatchObject({ method: "GET", body: null, withCredentials: false });
});

describe("the reference lookup", () => {
  beforeEach(scanUnlistedPack);

  test("carries the barcode and the app's name, and nothing of the pack", () => {
    const [request, ...others] = requestsTo(BEAUTY_FACTS);

    expect(others).toEqual([]);
    expect(request.url).toContain(`/${UNLISTED}.json`);
    expect(request.headers["User-Agent"].split(" ")[0]).toBe(`Hakika/${expo.version}`);
    expect(JSON.stringify(request)).not.toMatch(/AB21|S9/);
  });

  test("asks the phone's HTTP cache to keep no copy", () => {
    expect(requestsTo(BEAUTY_FACTS)[0].headers["Cache-Control"]).toBe("no-store");
  });

  test("leaves no trace in the app's files once the history is cleared", async () => {
    const stored = () =>
      readdirSync(phone.folder)
        .map((file) => readFileSync(join(phone.folder, file), "latin1"))
        .concat(...phone.keyValues.values())
        .join();
    const traces = () => [UNLISTED, "Gentle Shampoo"].filter((text) => stored().includes(text));
    expect(traces()).toHaveLength(2);

    await tap("Back");
    await openTab("Settings");
    await tap("Clear history");
    await tap("Clear all");
    expect(traces()).toEqual([]);
  });
});
