import { expect } from "@playwright/test";
import {
  A,
  catalogueOf,
  LONART,
  POSTINOR,
  product,
  SHEESHA,
  STARTER,
  UNLISTED,
  withdrawn,
} from "../../support/catalogue";
import { serving, starterPlus, unreachable } from "./api-replies";
import { catalogueAged, inDays } from "./calendar";
import { dataMatrix, qrCode } from "./labels";
import { SHAMPOO } from "./network";

const LONG_NAME =
  "Samplex Hydrochlorothiazide and Amlodipine Besylate Extended-Release Film-Coated Tablets 12.5 mg / 10 mg, Calendar Packs";

/** Between them, these visit every screen and sheet. `stop` takes a name and what to wait for. */
export const TOURS = {
  async "the tabs and their sheets"({ app }, stop) {
    await app.launch();
    await stop("Home, empty", app.text("Your last three checks"));
    await app.tap(/^Country:/);
    await stop("country sheet", app.sheet);
    await app.choose("Cameroon");
    await app.openTab("History");
    await stop("History, empty", app.text("No scans yet."));
    await app.openTab("Browse");
    await stop("Browse", app.productRows.first());
    await app.productRows.first().click();
    await stop("product detail", app.detail("Barcode"));
    await app.tap("Back");
    await app.field("Search name or brand").fill("zzz");
    await stop("Browse, no match", app.text("No products match"));
    await app.updateNow("Already up to date");
    await stop("Settings", app.heading("Settings"));
  },

  async "typing, scanning and each result"({ app, network }, stop) {
    network.answerReference(SHAMPOO);
    await app.launch();
    await app.tap("Type barcode");
    await app.field("Barcode number").fill("6034000048000");
    await stop("Manual Entry, mistyped", app.text("This number looks mistyped"));
    await app.field("Barcode number").fill(POSTINOR);
    await app.tap("Check");
    await stop("Verified, with a batch alert", app.detail("Barcode"));
    await app.holdUp(qrCode("Win a prize"));
    await app.tap("Scan another");
    await app.tap("Torch");
    await stop("Scanner, with a hint", app.text("That is not a product code."));
    await app.tap("Close");
    await app.chooseCountry("Kenya");
    await app.scan(dataMatrix(LONART, { expiry: inDays(9), serial: "W".repeat(20) }));
    await stop("Verified, with notes", app.text("This pack expires soon"));
    await app.tap("Back");
    await app.type(UNLISTED);
    await stop("Not verified, with reference info", app.text("Gentle Shampoo"));
    await app.tap(/^Contact Pharmacy/);
    await stop("regulator sheet", app.sheet);
    await app.tap("Close");
    await app.tap("Back");
    await app.type(SHEESHA);
    await stop("Warning", app.detail("Barcode"));
    await app.tap("Delete from history");
    await stop("delete sheet", app.sheet);
    await app.tap("Cancel");
    await app.tap("Back");
    await app.openTab("History");
    await stop("History", app.historyRows.nth(3));
    await app.tap("Clear history");
    await stop("clear history sheet", app.sheet);
  },

  async "a 120-character name, withdrawn after its check"({ app, network }, stop) {
    const long = { name: LONG_NAME, markets: ["NG", "GH", "KE", "CM", "RW", "TZ"] };
    expect(LONG_NAME).toHaveLength(120);
    network.answerApi(serving(starterPlus(product(long))));
    await app.launch();
    await app.finishLaunchCheck();
    await app.typeEach(A);
    network.answerApi(serving(catalogueOf([withdrawn(long)], STARTER.version + 2)));
    await app.updateNow();

    await app.openTab("Browse");
    await stop("Browse, long name", app.productRows);
    await app.openTab("History");
    await stop("History, long name", app.historyRows);
    await app.openTab("Home");
    await stop("Home, with an alert", app.button("Dismiss"));
    await app.tap("See details");
    await stop("Result, withdrawn since", app.detail("Barcode"));
  },

  async "what goes wrong"({ app, network }, stop) {
    const { page } = app;
    network.answerApi(unreachable);
    await page.context().clearPermissions();
    await page.clock.setSystemTime(catalogueAged(40));
    await page.route("**/*.catalogue", (route) => route.abort());
    await app.launch("/nowhere");
    await stop("not found", app.heading("Not found"));
    await app.tap("Go to Home");
    await stop("Home, no catalogue", app.text("Catalogue not loaded"));
    await app.openTab("Browse");
    await stop("Browse, no catalogue", app.button("Try again"));
    await page.unrouteAll();
    await app.tap("Try again");
    await app.openTab("Home");
    await app.tap("Update now");
    await stop("Home, out of date", app.text("No connection"));
    await app.tap("Scan barcode");
    await stop("camera denied", app.button("Open settings"));
  },
};

/** Takes a tour, and gives the faults that `inspect` finds at its stops. */
export async function findFaults(tour, { app, network }, inspect) {
  const faults = [];
  await tour({ app, network }, async (name, landmark) => {
    await expect(landmark).toBeVisible();
    await (await landmark.elementHandle()).waitForElementState("stable");
    await app.page.waitForFunction(() => document.getAnimations().length === 0);
    faults.push(...(await inspect(app.page, name)).map((fault) => `${name}: ${fault}`));
  });
  return faults;
}
