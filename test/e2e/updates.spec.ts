import { LONART, POSTINOR, STARTER } from "../support/catalogue";
import { API_URL } from "./support/build";
import { DAY_MS } from "./support/calendar";
import { expect, test } from "./support/fixtures";
import { dataMatrix, ean13 } from "./support/labels";

const SINCE = "Withdrawn since you checked";
const REASON = "Failed a quality test.";

const withdraw = (server, barcode) =>
  server.sql("UPDATE products SET status = 'withdrawn', status_reason = $2 WHERE barcode = $1", [
    barcode,
    REASON,
  ]);

test.beforeEach(async ({ app, server: _running }) => {
  await app.launch();
  await app.finishLaunchCheck();
});

test("acceptance check 9: after a withdrawal the old entry stays Verified, and a new scan is Warning", async ({
  app,
  page,
  server,
}) => {
  await app.scan(ean13(LONART));
  await app.tap("Back");

  await withdraw(server, LONART);
  await app.updateNow();
  await expect(app.detail("Version")).toHaveText(String(STARTER.version + 1));
  await expect(app.detail("Products")).toHaveText("604");

  await app.openTab("History");
  await expect(app.historyRows).toHaveText([/Verified.*Withdrawn since you checked/s]);
  await app.historyRows.click();
  await expect(page.getByRole("alert")).toContainText([SINCE + REASON, /^Verified/]);

  await app.scan(ean13(LONART), "Scan another");
  await expect(app.verdict).toContainText(`Warning${REASON}`);
});

test("a batch notice added by SQL arrives in a delta and flags only the checks that it may concern", async ({
  app,
  page,
  server,
}) => {
  await app.scan(dataMatrix(LONART, { batch: "AB21" }));
  await app.scan(dataMatrix(LONART, { batch: "CD34" }), "Scan another");
  await app.scan(ean13(LONART), "Scan another");
  await app.tap("Back");

  await server.sql(
    `INSERT INTO batch_notices (barcode, batch, kind, authority, reference, reason)
     VALUES ($1, 'AB21', 'recalled', 'Sample Authority', 'Alert 1', $2)`,
    [LONART, REASON],
  );
  const [delta] = await Promise.all([
    page.waitForResponse(`${API_URL}/catalogue?since=${STARTER.version}`),
    app.updateNow(),
  ]);
  expect((await delta.json()).products).toMatchObject([{ barcode: LONART }]);

  await app.openTab("Home");
  await expect(page.getByRole("alert")).toContainText([/Withdrawn since.*Recalled batch AB21/]);
  await expect(app.historyRows).toHaveCount(3);
  const [unknownBatch, otherBatch, recalledBatch] = await app.historyRows.all();
  await expect(recalledBatch).toContainText(SINCE);
  await expect(otherBatch).not.toContainText(SINCE);
  await expect(unknownBatch).toContainText(SINCE);

  await unknownBatch.click();
  await app.checkBatch("AB21");
  await expect(app.verdict).toContainText(`WarningRecalled batch AB21. ${REASON}`);
});

test("the next day's check brings a card to Home, which stays until it is dismissed", async ({
  app,
  page,
  server,
}) => {
  const card = page.getByRole("alert").filter({ hasText: SINCE });
  await app.typeEach(LONART);
  await withdraw(server, LONART);

  await app.sendToBackground();
  await page.clock.fastForward(DAY_MS);
  await app.bringToFront();
  await expect(card).toContainText(/Lonart Tablets.*Failed a quality test/);

  await app.tap("See details");
  await expect(app.verdict).toHaveText(/^Verified/);
  await app.restart();
  await app.tap("Dismiss");
  await expect(card).toBeHidden();

  await app.restart();
  await expect(app.historyRows).toContainText([SINCE]);
  await expect(card).toBeHidden();
});

test("a card that arrives while Home is scrolled down comes into view", async ({
  app,
  page,
  server,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.typeEach(LONART, LONART, LONART);
  await app.historyRows.last().scrollIntoViewIfNeeded();
  await withdraw(server, LONART);

  await app.sendToBackground();
  await page.clock.fastForward(DAY_MS);
  await app.bringToFront();
  await expect(page.getByRole("alert").getByText(SINCE)).toBeInViewport();
});

test("a restart on the same day asks nothing, and Update now always answers", async ({
  app,
  network,
  server,
}) => {
  await app.restart();
  await app.updateNow("Already up to date");
  expect(network.pathsAskedOf(API_URL)).toEqual(["/catalogue/version", "/catalogue/version"]);

  await app.openTab("Browse");
  await app.field("Search name or brand").fill("postinor");
  await expect(app.productRows).toHaveCount(1);
  await server.sql("DELETE FROM products WHERE barcode = $1", [POSTINOR]);
  await app.updateNow();
  await expect(app.detail("Products")).toHaveText("603");
  await app.openTab("Browse");
  await expect(app.text("No products match")).toBeVisible();
});
