import { LONART, SHEESHA, UNLISTED } from "../support/catalogue";
import { CATALOGUE_DATE } from "./support/calendar";
import { expect, test } from "./support/fixtures";
import { ean13 } from "./support/labels";

/** Runs in the page. Describes Result as it enters the document, which is before its first paint. */
function recordResultsArrival() {
  const observer = new MutationObserver(() => {
    const headings = [...document.querySelectorAll("[role=heading]")];
    if (!headings.some(({ textContent }) => textContent === "Result")) return;
    observer.disconnect();

    const verdict = document.querySelector("[data-testid=verdict]");
    let opacity = 1;
    for (let part = verdict; part; part = part.parentElement)
      opacity *= getComputedStyle(part).opacity;
    window.arrival = {
      words: verdict?.innerText,
      opacity,
      animations: document.getAnimations().filter(({ effect }) => effect.target.contains(verdict)),
      spinners: document.querySelectorAll("[role=progressbar]").length,
    };
  });
  window.arrival = undefined;
  observer.observe(document.body, { childList: true, subtree: true });
}

test("the verdict is in Result's first frame, with no spinner or fade", async ({ app, page }) => {
  await app.launch();

  for (const openResult of [
    () => app.scan(ean13(LONART)),
    () => app.type(LONART),
    () => app.historyRows.last().click(),
  ]) {
    await page.evaluate(recordResultsArrival);
    await openResult();
    await app.tap("Back");
    expect(await page.evaluate(() => window.arrival)).toEqual({
      words: expect.stringMatching(/^Verified/),
      opacity: 1,
      animations: [],
      spinners: 0,
    });
  }
});

test("the chosen country adds a note, and an old entry keeps the country that it had", async ({
  app,
}) => {
  await app.launch();
  await app.typeEach(LONART);
  await app.chooseCountry("Kenya");

  await app.type(LONART);
  await expect(app.verdict).toHaveText(/^Verified/);
  await expect(app.text("Verified product, not listed for sale in Kenya")).toBeVisible();
  await expect(app.detail("Listed for sale in")).toHaveText("Nigeria");

  await app.tap("Back");
  await app.historyRows.nth(1).click();
  await expect(app.detail("Listed for sale in")).toHaveText("Nigeria");
  await expect(app.text("not listed for sale")).toBeHidden();
});

test("Share result hands plain text, with the caution, to the share sheet", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => (navigator.share = async (data) => void (window.shared = data)));
  await app.launch();
  await app.type(LONART);
  await app.tap("Share result");

  const shared = await (await page.waitForFunction(() => window.shared)).jsonValue();
  expect(shared).toEqual({ text: expect.stringMatching(/^Verified: Lonart Tablets\n/) });
  for (const words of ["Barcodes can be copied", `Barcode: ${LONART}`, CATALOGUE_DATE])
    expect(shared.text).toContain(words);
});

test("with no share sheet, Share result copies the text and says so", async ({
  app,
  page,
  context,
}) => {
  await page.addInitScript(() => delete Navigator.prototype.share);
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.launch();
  await app.type(SHEESHA);
  await app.tap("Share result");

  await expect(app.text("Copied. Paste it")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Warning: Sheesha Beauty Cream\nBanned in the EU/,
  );
});

test("a Warning offers the regulator of its category, and an unlisted product each one", async ({
  app,
  network,
}) => {
  await network.goOffline();
  await app.launch();
  await app.chooseCountry("Kenya");

  await app.type(UNLISTED);
  await expect(app.button(/^Contact/)).toHaveText([
    /Pharmacy and Poisons Board.*medicines/,
    /Anti-Counterfeit Authority.*drinks, cosmetics, household/,
  ]);
  await app.tap("Back");

  await app.type(SHEESHA);
  await expect(app.button(/^Contact/)).toHaveText([/Anti-Counterfeit Authority/]);
  await app.tap(/^Contact/);
  await expect(app.sheet).toContainText(/Hakika sends nothing itself.*\+254 717 430 640/);
});

test("an address cannot forge a verdict", async ({ app, page }) => {
  const forgery = `?verdict=verified&barcode=${LONART}&name=Lonart`;
  await app.launch();
  await app.typeEach(SHEESHA);
  await app.historyRows.click();
  await page.waitForURL("/result/*");

  await app.launch(page.url() + forgery);
  await expect(app.verdict).toHaveText(/^Warning/);
  await expect(app.text("Lonart")).toBeHidden();

  await app.launch(`/result/${LONART}${forgery}`);
  await expect(app.text("This check is not in the history on this phone.")).toBeVisible();
  await expect(app.verdict).toBeHidden();
  await app.tap("Go to Home");
  await expect(app.historyRows).toHaveText([/Sheesha/]);
});

for (const address of [`/product/${UNLISTED}`, "/result", "/_sitemap"]) {
  test(`${address} is not found, and Back leads Home`, async ({ app }) => {
    await app.launch(address);

    await expect(app.heading("Not found")).toBeVisible();
    await app.tap("Back");
    await expect(app.button("Scan barcode")).toBeVisible();
  });
}
