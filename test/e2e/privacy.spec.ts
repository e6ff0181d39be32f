import { LONART, SHEESHA, STARTER, UNLISTED } from "../support/catalogue";
import { serving, starterPlus } from "./support/api-replies";
import { API_URL } from "./support/build";
import { inDays } from "./support/calendar";
import { expect, test } from "./support/fixtures";
import { dataMatrix, ean13 } from "./support/labels";
import { REFERENCE_URL, SHAMPOO } from "./support/network";

const BROWSERS_OWN_HEADERS =
  /^(accept.*|cache-control|connection|host|origin|pragma|sec-.*|user-agent)$/;

test("online, scanning a listed product asks nothing of any host", async ({ app, network }) => {
  await app.launch();
  await app.finishLaunchCheck();
  await app.scan(ean13(LONART));
  await app.tap("Back");

  expect(network.requests.map((request) => request.url())).toEqual([
    `${API_URL}/catalogue/version`,
  ]);
});

test("a whole walk contacts only our API and Open Beauty Facts, which learns only the barcode", async ({
  app,
  context,
  network,
}) => {
  await context.addCookies([
    { name: "visitor", value: "1", url: API_URL },
    { name: "visitor", value: "1", url: REFERENCE_URL, sameSite: "None", secure: true },
  ]);
  network.answerReference(SHAMPOO);
  await app.launch();
  await app.finishLaunchCheck();
  await app.chooseCountry("Ghana");
  await app.typeEach(SHEESHA);
  await app.scan(dataMatrix(UNLISTED, { expiry: inDays(400), batch: "AB21", serial: "S9" }));
  await expect(app.text("Gentle Shampoo")).toBeVisible();
  await app.tap("Back");
  await app.openTab("Browse");
  await app.field("Search name or brand").fill("water");
  await app.productRows.first().click();
  await app.tap("Back");
  network.answerApi(serving(starterPlus()));
  await app.updateNow();
  await app.openTab("History");
  await app.tap("Clear history");
  await app.tap("Clear all");
  await expect(app.text("No scans yet.")).toBeVisible();

  expect(network.requests.map((request) => `${request.method()} ${request.url()}`)).toEqual([
    `GET ${API_URL}/catalogue/version`,
    `GET ${REFERENCE_URL}/api/v2/product/${UNLISTED}.json?fields=product_name,brands`,
    `GET ${API_URL}/catalogue/version`,
    `GET ${API_URL}/catalogue?since=${STARTER.version}`,
  ]);
  for (const request of network.requests) {
    const added = Object.entries(await request.allHeaders()).filter(
      ([name, value]) => value && !BROWSERS_OWN_HEADERS.test(name),
    );
    expect(added, `headers of ${request.url()}`).toEqual([]);
  }
});
