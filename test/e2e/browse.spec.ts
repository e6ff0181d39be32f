import { product, STARTER } from "../support/catalogue";
import { withCheckDigit } from "../support/codes";
import { serving, starterPlus } from "./support/api-replies";
import { expect, test } from "./support/fixtures";

const soldIn = (market, category) =>
  STARTER.products.filter((item) => item.markets.includes(market) && item.category === category);

test("scrolling reaches every product of a country's category, a few rows at a time", async ({
  app,
}) => {
  const drinks = soldIn("KE", "drinks");
  await app.launch();
  await app.openTab("Browse");
  await app.chooseCountry("Kenya");
  await app.choose("Drinks");
  await expect(app.text(`${drinks.length} products`)).toBeVisible();

  const seen = new Set();
  async function readOn() {
    const rows = await app.productRows.evaluateAll((shown) => {
      shown.at(-1).scrollIntoView({ block: "end" });
      return shown.map(({ innerText }) => innerText);
    });
    for (const row of rows) seen.add(/^[\p{L}\p{N}].*/mu.exec(row)[0]);
    return seen;
  }
  await expect
    .poll(readOn, { intervals: [50], timeout: 90_000 })
    .toEqual(new Set(drinks.map(({ name }) => name)));
  expect(await app.productRows.count()).toBeLessThan(drinks.length);
});

test("Browse marks withdrawn products and batch alerts, and a detail records no check", async ({
  app,
}) => {
  await app.launch();
  await app.openTab("Browse");
  await app.field("Search name or brand").fill("postinor");
  await expect(app.productRows).toHaveText([/Postinor 2.*Alert on some batches/]);
  await app.field("Search name or brand").fill("sheesha");
  await expect(app.productRows).toHaveText([/Sheesha Beauty Cream.*Withdrawn/]);

  await app.productRows.click();
  await expect(app.verdict).toHaveText(/^WarningBanned in the EU/);
  await expect(app.text("No pack was checked.")).toBeVisible();
  await expect(app.detail("Manufacturer")).toHaveText("Reeve Cosmetics");

  await app.tap("Back");
  await expect(app.field("Search name or brand")).toHaveValue("sheesha");
  await app.openTab("History");
  await expect(app.text("No scans yet.")).toBeVisible();
});

test("search ignores accents and word order, and takes % as plain text", async ({
  app,
  network,
}) => {
  const gel = product({ barcode: withCheckDigit("952000000001"), name: "Gel 700 ml" });
  network.answerApi(serving(starterPlus(product({ name: "Crème Karité" }), gel)));
  await app.launch();
  await app.openTab("Browse");
  const search = app.field("Search name or brand");

  await search.pressSequentially("karite creme");
  await expect(app.productRows).toHaveText([/Crème Karité/]);
  await search.fill("gel 70");
  await expect(app.productRows).toHaveText([/Gel 700 ml/]);
  await search.fill("70%");
  await expect(app.text("No products match")).toBeVisible();

  await app.tap("Show all products");
  await expect(search).toBeEmpty();
  await expect(app.productRows.first()).toBeVisible();
});
