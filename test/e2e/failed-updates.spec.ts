import { LONART, STARTER } from "../support/catalogue";
import { OPEN_TO_ALL, serving, starterPlus, unreachable } from "./support/api-replies";
import { CATALOGUE_DATE, catalogueAged, inDays } from "./support/calendar";
import { expect, test } from "./support/fixtures";

const NO_CONNECTION = `No connection; using catalogue from ${CATALOGUE_DATE}`;
const OUT_OF_DATE = "This list may be out of date";

async function expectOldCatalogue(app) {
  await expect(app.text(NO_CONNECTION)).toBeVisible();
  await expect(app.detail("Version")).toHaveText(String(STARTER.version));
  await expect(app.detail("Products")).toHaveText("604");
  await app.openTab("Home");
  await app.type(LONART);
  await expect(app.verdict).toHaveText(/^Verified/);
}

test("acceptance check 11: with the server down, Update now names the catalogue's date and changes nothing", async ({
  app,
  server,
}) => {
  await app.launch();
  await app.finishLaunchCheck();
  await server.sql("UPDATE products SET status = 'withdrawn', status_reason = 'Failed a test.'");
  await server.stop();

  await app.updateNow(NO_CONNECTION);
  await expectOldCatalogue(app);
});

test("a network's own page in place of the reply leaves the old catalogue", async ({
  app,
  network,
}) => {
  network.answerApi((_request, response) =>
    response.writeHead(200, OPEN_TO_ALL).end("<html>Buy data</html>"),
  );
  await app.launch();

  await app.updateNow(NO_CONNECTION);
  await expectOldCatalogue(app);
});

function drip(response) {
  response.writeHead(200, { ...OPEN_TO_ALL, "content-type": "application/json" }).write("{");
  const timer = setInterval(() => response.write(" "), 1000);
  response.on("close", () => clearInterval(timer));
}

for (const [fault, stall, lastEvent] of [
  ["hangs", () => undefined, "request"],
  ["drips a byte a second", drip, "response"],
]) {
  test(`a download that ${fault} shows progress, and is given up after 10 s`, async ({
    app,
    page,
    network,
  }) => {
    await app.launch();
    await app.updateNow("Already up to date");
    const announce = serving(starterPlus());
    network.answerApi((request, response) =>
      request.url === "/catalogue/version" ? announce(request, response) : stall(response),
    );

    await page.clock.pauseAt(inDays(0.1));
    await Promise.all([
      page.waitForEvent(lastEvent, (event) => event.url().includes("since=")),
      app.tap("Update now"),
    ]);
    await expect(page.getByRole("progressbar")).toBeVisible();
    await page.clock.runFor(10_000);
    await expect(page.getByRole("progressbar")).toBeHidden();

    await page.clock.resume();
    await expectOldCatalogue(app);
  });
}

test("offline, Update now says so, and the update comes by itself on reconnecting", async ({
  app,
  network,
}) => {
  network.answerApi(serving(starterPlus()));
  await network.goOffline();
  await app.launch();
  await app.updateNow(NO_CONNECTION);

  await network.goOnline();
  await expect(app.detail("Version")).toHaveText(String(STARTER.version + 1));
  await expect(app.text("No connection")).toBeHidden();
});

test("a list unchecked for 30 days is called out of date on Home and Result, until it is checked", async ({
  app,
  page,
  network,
}) => {
  network.answerApi(unreachable);
  await page.clock.setSystemTime(catalogueAged(29.9));
  await app.launch();
  await expect(app.text(OUT_OF_DATE)).toBeHidden();

  await app.sendToBackground();
  await page.clock.setSystemTime(catalogueAged(30));
  await app.bringToFront();
  await expect(app.text(OUT_OF_DATE)).toBeVisible();

  await app.type(LONART);
  await expect(app.text(OUT_OF_DATE)).toBeInViewport();
  await app.tap("Update now");
  await expect(app.text(NO_CONNECTION)).toBeVisible();

  network.answerApi(serving(STARTER));
  await app.tap("Update now");
  await expect(app.text("Already up to date")).toBeVisible();
  await app.tap("Back");
  await expect(app.heading("Recent checks")).toBeVisible();
  await expect(app.text(OUT_OF_DATE)).toBeHidden();
});
