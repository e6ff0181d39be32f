import { LONART, SHEESHA, STARTER } from "../support/catalogue";
import { App } from "./support/app";
import { unreachable } from "./support/api-replies";
import { CATALOGUE_DATE } from "./support/calendar";
import { expect, test } from "./support/fixtures";

const BUNDLED_CATALOGUE = "**/*.catalogue";

test("acceptance check 1: a fresh install, offline, has the whole bundled catalogue", async ({
  app,
  network,
}) => {
  await network.goOffline();
  await app.launch();
  await expect(app.text(`604 products · updated ${CATALOGUE_DATE}`)).toBeVisible();
  await expect(app.button("Country: Nigeria")).toBeVisible();

  await app.openTab("Settings");
  await expect(app.detail("Products")).toHaveText("604");
  await expect(app.detail("Version")).toHaveText(String(STARTER.version));

  const inGhana = STARTER.products.filter(({ markets }) => markets.includes("GH")).length;
  expect(inGhana).toBeGreaterThan(100);
  await app.openTab("Browse");
  await app.chooseCountry("Ghana");
  await expect(app.text(`${inGhana} products`)).toBeVisible();
  await expect(app.productRows.first()).toBeVisible();
});

test("history and settings survive a restart, which does not need the bundled file", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.typeEach(LONART, SHEESHA);
  await app.openTab("Settings");
  await app.choose("Dark");
  await app.tap(/^Default country/);
  await app.choose("Rwanda");
  await app.openTab("Home");
  await expect(app.button("Country: Rwanda")).toBeVisible();
  await app.chooseCountry("Kenya");

  await page.route(BUNDLED_CATALOGUE, (route) => route.abort());
  await app.restart();
  await expect(app.historyRows).toHaveText([/Sheesha/, /Lonart/]);
  await expect(app.button("Country: Kenya")).toBeVisible();
  await app.openTab("Settings");
  await expect(app.radio("Dark")).toBeChecked();
  await expect(app.detail("Default country")).toHaveText("Rwanda");
});

test("damaged settings fall back to their defaults, and the history stays", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.typeEach(LONART);
  await app.chooseCountry("Kenya");

  for (const damaged of ['{"theme":"da', '{"theme":"neon","country":7,"lastCountryUsed":"XX"}']) {
    await app.finishLaunchCheck();
    await page.evaluate(
      (text) => Object.keys(localStorage).forEach((key) => localStorage.setItem(key, text)),
      damaged,
    );
    await app.restart();

    await expect(app.button("Country: Nigeria")).toBeVisible();
    await expect(app.historyRows).toHaveText([/Lonart/]);
    await app.openTab("Settings");
    await expect(app.radio("System")).toBeChecked();
  }
});

test("with no catalogue a check gives no verdict, and a retry mends it", async ({
  app,
  page,
  network,
}) => {
  network.answerApi(unreachable);
  await page.route(BUNDLED_CATALOGUE, (route) => route.abort());
  await page.goto("/");
  await expect(app.text("Catalogue not loaded")).toBeVisible();

  await app.tap("Type barcode");
  await app.field("Barcode number").fill(SHEESHA);
  await app.tap("Check");
  await expect(app.text("so nothing can be checked yet")).toBeVisible();
  await expect(app.verdict).toBeHidden();

  await page.unroute(BUNDLED_CATALOGUE);
  await app.tap("Try again");
  await expect(app.verdict).toHaveText(/^Warning/);
});

test("a second tab says so, and takes over once the first is closed", async ({ app, context }) => {
  await app.launch();
  await app.typeEach(LONART);

  const second = new App(await context.newPage());
  await second.page.goto("/");
  await expect(second.text("Hakika is open in another tab.")).toBeVisible();

  await app.page.close();
  await expect(async () => {
    // A read that was already waiting may take the database first, and the button then goes.
    const retryButton = second.button("Try again");
    if (await retryButton.isVisible()) await retryButton.click({ timeout: 2000 });
    expect(await second.text("604 products").isVisible()).toBe(true);
  }).toPass();
  await expect(second.historyRows).toHaveText([/Lonart/]);
});
