import { LONART, NIVEA, POSTINOR, SHEESHA } from "../support/catalogue";
import { expect, test } from "./support/fixtures";
import { ean13 } from "./support/labels";

test("a fresh install scans Lonart offline", async ({ app, network }) => {
  await network.goOffline();
  await app.launch();
  await app.scan(ean13(LONART));

  await expect(app.verdict).toHaveText(/^Verified/);
  await expect(app.screen).toContainText(
    ["Lonart Tablets", "BrandLonart", "ManufacturerBliss GVS Pharma", "OriginIndia"].join(""),
  );
  expect(network.requests).toEqual([]);
});

for (const [format, text, key, verdict, name] of [
  ["EAN8", NIVEA, NIVEA, /^Verified/, /^Nivea/],
  ["UPCA", "024000150152", "0024000150152", /^Verified/, "Del Monte Mango Juice Blend"],
  ["UPCE", "05739236", "0057300000926", /^Not verified/, "Unknown product"],
]) {
  test(`the ${format} label ${text} is read as ${key}`, async ({ app, network }) => {
    await network.goOffline();
    await app.launch();
    await app.scan({ format, text });

    await expect(app.verdict).toHaveText(verdict);
    await expect(app.heading(name)).toBeVisible();
    await expect(app.detail("Barcode")).toHaveText(key);
  });
}

test("acceptance check 7: a withdrawn product scans as Warning, with its reason", async ({
  app,
}) => {
  await app.launch();
  await app.scan(ean13(SHEESHA));

  await expect(app.verdict).toHaveText(/^WarningBanned in the EU because tests found mercury/);
  await expect(app.verdict).toContainText("Do not buy or use it.");
});

test("acceptance check 12: a barcode held in view for 5 s makes one entry", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.scan(ean13(LONART));
  await page.clock.runFor(5000);

  expect(await app.hardware()).toMatchObject({ liveCameras: 0, vibrations: [expect.anything()] });
  await app.tap("Back");
  await app.openTab("History");
  await expect(app.historyRows).toHaveText([/Lonart/]);
});

test("a repeat opens Result, but is a new entry only after 10 s", async ({ app }) => {
  await app.launch();

  // The typed checks in between show which of the scans were recorded.
  for (const [elapsed, typed] of [
    [0, SHEESHA],
    [9000, POSTINOR],
    [11_000, NIVEA],
  ]) {
    await app.stopClockAt(elapsed);
    await app.scan(ean13(LONART));
    await app.tap("Back");
    await app.typeEach(typed);
  }
  await app.openTab("History");
  await expect(app.historyRows).toHaveText([/Nivea/, /Lonart/, /Postinor/, /Sheesha/, /Lonart/]);
});

test("a Warning vibrates differently from other reads", async ({ app }) => {
  await app.launch();
  await app.scan(ean13(LONART));
  await app.scan(ean13(SHEESHA), "Scan another");

  const { vibrations } = await app.hardware();
  expect(vibrations).toHaveLength(2);
  expect(vibrations[1]).not.toEqual(vibrations[0]);
});

test("after 20 s with no read, a hint offers typing", async ({ app, page }) => {
  await app.launch();
  await app.tap("Scan barcode");
  await expect(app.text("Point at the barcode")).toBeVisible();

  await page.clock.fastForward(20_000);
  await expect(app.text("Hold steady, or type the number")).toBeVisible();
  await app.tap("Type instead");
  await expect(app.field("Barcode number")).toBeVisible();
});

test("round after round, one camera runs only while in front, and Back goes Home", async ({
  app,
}) => {
  await app.launch();
  await app.scan(ean13(LONART));

  for (const barcode of [SHEESHA, POSTINOR, LONART, SHEESHA, POSTINOR]) {
    await app.holdUp(undefined);
    await app.tap("Scan another");
    await expect.poll(app.hardware).toMatchObject({ liveCameras: 1 });
    await app.sendToBackground();
    await expect.poll(app.hardware).toMatchObject({ liveCameras: 0 });

    await app.holdUp(ean13(barcode));
    await app.bringToFront();
    await expect(app.detail("Barcode")).toHaveText(barcode);
    await expect.poll(app.hardware).toMatchObject({ liveCameras: 0 });
  }

  await expect(app.page.getByTestId("verdict")).toHaveCount(1);
  await app.tap("Back");
  await expect(app.heading("Recent checks")).toBeVisible();
});

test("the browser's own Back also goes Home after several scans", async ({ app, page }) => {
  await app.launch();
  await app.scan(ean13(LONART));
  await app.scan(ean13(SHEESHA), "Scan another");
  await app.scan(ean13(POSTINOR), "Scan another");

  await page.goBack();
  await expect(app.heading("Recent checks")).toBeVisible();
});
