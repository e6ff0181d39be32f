import { A, LONART, product, UNLISTED } from "../support/catalogue";
import { serving, starterPlus } from "./support/api-replies";
import { CATALOGUE_DATE } from "./support/calendar";
import { expect, test } from "./support/fixtures";

test("acceptance check 3: a typed barcode of an active product is Verified and recorded", async ({
  app,
}) => {
  await app.launch();
  await app.type(LONART);

  await expect(app.verdict).toHaveText(/^Verified.*Barcodes can be copied/);
  await expect(app.detail("Brand")).toHaveText("Lonart");
  await expect(app.detail("Manufacturer")).toHaveText("Bliss GVS Pharma");
  await expect(app.detail("Origin")).toHaveText("India");
  await expect(app.text(`Checked against the catalogue of ${CATALOGUE_DATE}`)).toBeVisible();

  await app.tap("Back");
  await app.openTab("History");
  await expect(app.historyRows).toHaveText([/Lonart Tablets.*Verified · Today/]);
});

test("acceptance check 4: a wrong check digit looks mistyped and is not checked", async ({
  app,
}) => {
  await app.launch();
  await app.tap("Type barcode");
  await app.field("Barcode number").pressSequentially("8906009233483");

  await expect(app.text("This number looks mistyped")).toBeVisible();
  await expect(app.button("Check")).toBeDisabled();

  await app.field("Barcode number").press("Enter");
  await app.tap("Close");
  await app.openTab("History");
  await expect(app.text("No scans yet.")).toBeVisible();
});

test("acceptance check 5: offline, an unknown barcode is Not verified with no reference or error", async ({
  app,
  network,
}) => {
  await network.goOffline();
  await app.launch();
  await app.type(UNLISTED);

  await expect(app.page.getByRole("alert")).toHaveText([
    "Not verifiedNot found in our verified list. This does not prove it is fake; buy with care.",
  ]);
  await expect(app.heading("Unknown product")).toBeVisible();
  await expect(app.text("Reference info")).toBeHidden();
  await expect(app.sheet).toBeHidden();
  await app.tap("Back");
  await expect(app.historyRows).toHaveCount(1);
  expect(network.requests).toEqual([]);
});

test("typing a good number shows no error on the way, and waits to be submitted", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.tap("Type barcode");
  await expect(app.field("Barcode number")).toBeFocused();
  await expect(app.field("Barcode number")).toHaveAttribute("inputmode", "numeric");

  for (const digit of LONART) {
    await page.keyboard.type(digit);
    expect(await page.getByRole("alert").allTextContents()).toEqual([]);
  }
  await expect(app.button("Check")).toBeEnabled();
  await page.keyboard.press("Enter");
  await expect(app.verdict).toHaveText(/^Verified/);
});

test("a number pasted with spaces, or in Arabic digits, finds its product", async ({
  app,
  network,
}) => {
  network.answerApi(serving(starterPlus(product())));
  await app.launch();
  await app.finishLaunchCheck();

  for (const pasted of [" 9 521234\u00A0543213\n", "٩٥٢١٢٣٤٥٤٣٢١٣"]) {
    await app.type(pasted);
    await expect(app.verdict).toHaveText(/^Verified/);
    await expect(app.detail("Barcode")).toHaveText(A);
    await app.tap("Back");
  }
});

test("a letter or too many digits is named, and nothing is cut from the field", async ({ app }) => {
  await app.launch();
  await app.tap("Type barcode");

  for (const [typed, rule] of [
    ["95212345432I3", "Digits only"],
    ["9781234567897 51299", "A barcode has 8, 12 or 13 digits"],
  ]) {
    await app.field("Barcode number").fill(typed);
    await expect(app.page.getByRole("alert")).toContainText(rule);
    await expect(app.field("Barcode number")).toHaveValue(typed);
    await expect(app.button("Check")).toBeDisabled();
  }
});

test("a double tap on Check records one check", async ({ app }) => {
  await app.launch();
  await app.tap("Type barcode");
  await app.field("Barcode number").fill(LONART);
  await app.button("Check").dblclick();

  await app.tap("Back");
  await app.openTab("History");
  await expect(app.historyRows).toHaveCount(1);
});
