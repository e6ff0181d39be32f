import { UNLISTED } from "../support/catalogue";
import { withCheckDigit } from "../support/codes";
import { expect, test } from "./support/fixtures";
import { REFERENCE_URL, SHAMPOO } from "./support/network";

const LABEL = "Reference info, not verification";

test.beforeEach(({ app }) => app.launch());

test("acceptance check 6: an unlisted cosmetic is Not verified, with its reference info", async ({
  app,
  network,
}) => {
  let reply;
  network.answerReference(new Promise((resolve) => (reply = resolve)));
  await app.type(UNLISTED);
  reply(SHAMPOO);

  await expect(app.screen).toContainText(`${LABEL}Gentle ShampooAcme`);
  await expect(app.verdict).toHaveText(/^Not verified/);
  await expect(app.page.getByRole("link")).toHaveText(
    "From Open Beauty Facts, Open Database License",
  );

  await app.restart();
  await app.historyRows.click();
  await expect(app.screen).toContainText(`${LABEL}Gentle Shampoo`);
  expect(network.pathsAskedOf(REFERENCE_URL)).toHaveLength(1);
});

test("a reference with no name shows its brand, and markup stays text", async ({
  app,
  network,
}) => {
  const product = { product_name: "", brands: "<b>Zuri</b>" };
  network.answerReference({ json: { status: 1, product } });
  await app.type(UNLISTED);

  await expect(app.screen).toContainText(`${LABEL}<b>Zuri</b>From Open Beauty Facts`);
});

test("an empty or refused lookup shows nothing, and only the refused one is tried again", async ({
  app,
  page,
  network,
}) => {
  const [empty, refused] = ["952000000001", "952000000002"].map(withCheckDigit);
  for (const [barcode, reply] of [
    [empty, { json: { status: 1, product: {} } }],
    [refused, { status: 429, contentType: "text/html", body: "<html>Slow down</html>" }],
  ]) {
    network.answerReference(reply);
    await Promise.all([page.waitForResponse(`${REFERENCE_URL}/**`), app.typeEach(barcode)]);
    await app.openTab("History");
    await app.historyRows.filter({ hasText: barcode }).click();
    await expect(app.detail("Barcode")).toHaveText(barcode);
    await expect(page.getByRole("alert")).toHaveText([/^Not verified/]);
    await expect(app.text(LABEL)).toBeHidden();
    await app.tap("Back");
    await app.openTab("Home");
  }

  network.answerReference(SHAMPOO);
  await app.typeEach(empty);
  await app.type(refused);
  await expect(app.text("Gentle Shampoo")).toBeVisible();
  expect(network.pathsAskedOf(REFERENCE_URL)).toEqual(
    [empty, refused, refused].map((barcode) => expect.stringContaining(barcode)),
  );
});

test("a shop's own label is Not verified, says what it is, and is not looked up", async ({
  app,
  network,
}) => {
  await app.type("2012345007505");

  await expect(app.verdict).toHaveText(/^Not verified/);
  await expect(app.text("This number is a shop's own label")).toBeVisible();
  await app.tap("Back");
  await expect(app.historyRows).toHaveCount(1);
  expect(network.pathsAskedOf(REFERENCE_URL)).toEqual([]);
});
