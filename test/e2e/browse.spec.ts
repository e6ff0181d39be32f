import { product, STARTER } from "../support/catalogue";
import { withCheckDigit } from "../support/codes";
import { serving, starterPlus } from "./support/api-replies";
import { expect, test } from "./support/fixtures";

test.describe("scrolling through Kenya's drinks", () => {
  const drinks = STARTER.products.filter(
    ({ markets, category }) => markets.includes("KE") && category === "drinks",
  );
  const expectedNames = new Set(drinks.map(({ name }) => name));

  // One synchronous evaluation, because the list can unmount a row between a query and a read.
  function readRowsAndScroll(screen) {
    const rows = [...screen.querySelectorAll("[data-testid=product-row]")];
    rows.at(-1).scrollIntoView({ block: "end" });
    // Line 0 of a row is its icon glyph, and line 1 is the product name.
    return rows.map((row) => row.innerText.split("\n")[1]);
  }

  async function collectProductNames(app) {
    const names = new Set();
    async function readNextRows() {
      for (const name of await app.screen.evaluate(readRowsAndScroll)) names.add(name);
      return names.size;
    }
    await expect
      .poll(readNextRows, { intervals: [50], timeout: 90_000 })
      .toBeGreaterThanOrEqual(expectedNames.size);
    return names;
  }

  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.openTab("Browse");
    await app.chooseCountry("Kenya");
    await app.choose("Drinks");
    await expect(app.text(`${drinks.length} products`)).toBeVisible();
  });

  test("reaches every product", async ({ app }) => {
    expect(await collectProductNames(app)).toEqual(expectedNames);
  });

  test("unmounts the rows that are far from the viewport", async ({ app }) => {
    await collectProductNames(app);
    await expect.poll(() => app.productRows.count()).toBeLessThan(drinks.length);
  });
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
