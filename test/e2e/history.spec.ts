import { LONART, POSTINOR, SHEESHA, UNLISTED } from "../support/catalogue";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app, network }) => {
  await network.goOffline();
  await app.launch();
  await app.typeEach(LONART, SHEESHA, UNLISTED);
});

test("acceptance check 8: Clear history, once confirmed, empties History and Home", async ({
  app,
}) => {
  await app.openTab("History");
  await app.tap("Clear history");
  await app.tap("Cancel");
  await expect(app.historyRows).toHaveCount(3);

  await app.tap("Clear history");
  await app.tap("Clear all");
  await expect(app.text("No scans yet. Your checks will appear here.")).toBeVisible();
  await expect(app.button("Scan")).toBeVisible();
  await app.openTab("Home");
  await expect(app.text("Your last three checks will show here.")).toBeVisible();
  await expect(app.historyRows).toHaveCount(0);
});

test("Settings clears the history too, for good", async ({ app }) => {
  await app.openTab("Settings");
  await app.tap("Clear history");
  await app.tap("Clear all");
  await expect(app.text("Nothing saved")).toBeVisible();

  await app.restart();
  await expect(app.text("Your last three checks will show here.")).toBeVisible();
});

test("Home shows the last three, and History filters and searches them all", async ({ app }) => {
  await app.type(POSTINOR);
  await app.checkBatch("T36184B");
  await app.tap("Back");
  await expect(app.historyRows).toHaveText([/Postinor.*Warning/, /Postinor/, /Unknown product/]);
  await app.tap("See all");

  for (const [chip, rows] of [
    ["Verified", [/Postinor/, /Lonart/]],
    ["Warning", [/Postinor/, /Sheesha/]],
    ["Not verified", [new RegExp(`Unknown product.*Today, \\d\\d:\\d\\d\\s${UNLISTED}`)]],
    ["All", [/Postinor/, /Postinor/, /Unknown product/, /Sheesha/, /Lonart/]],
  ]) {
    await app.choose(chip);
    await expect(app.historyRows).toHaveText(rows);
  }

  for (const [search, rows] of [
    ["tablets LONART", [/Lonart/]],
    [SHEESHA.slice(0, 7), [/Sheesha/]],
    ["t36184b", [/Batch T36184B/]],
    ["%", []],
  ]) {
    await app.field("Search name or barcode").fill(search);
    await expect(app.historyRows).toHaveText(rows);
  }
  await app.tap("Show all checks");
  await expect(app.historyRows).toHaveCount(5);
});

test("a swipe deletes one entry, and a crooked scroll deletes none", async ({ app }) => {
  await app.openTab("History");
  await app.swipe(app.historyRows.filter({ hasText: "Lonart" }), { left: 40, up: 150 });
  await app.swipe(app.historyRows.filter({ hasText: "Sheesha" }), { left: 180 });
  await expect(app.historyRows).toHaveText([/Unknown product/, /Lonart/]);

  await app.restart();
  await expect(app.historyRows).toHaveText([/Unknown product/, /Lonart/]);
});

test("an entry opens without a new write, and can be deleted without a swipe", async ({ app }) => {
  await app.openTab("History");
  await app.historyRows.filter({ hasText: "Lonart" }).tap();
  await expect(app.verdict).toHaveText(/^Verified/);
  await app.tap("Back");

  await app.historyRows.filter({ hasText: "Sheesha" }).tap();
  await app.tap("Delete from history");
  await app.tap("Delete");
  await expect(app.heading("History")).toBeVisible();
  await expect(app.historyRows).toHaveText([/Unknown product/, /Lonart/]);
});
