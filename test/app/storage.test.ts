import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { screen } from "@testing-library/react-native";
import { A, catalogueOf, product, STARTER, versionOf, withdrawn } from "../support/catalogue";
import { checkTyped, launch, openTab, restart, tap, wait } from "./support/app";
import { bars, cameras, scan } from "./support/camera";
import { after, closeDatabases, failSql, phone } from "./support/phone";
import { dayOf, historyRows, verdict } from "./support/view";

const STORAGE_FAULT = /could not use its storage on this phone/;
const CATALOGUE = catalogueOf([withdrawn()]);

const launchReading = (read) =>
  launch({ adapters: { bundledCatalogue: { version: versionOf(CATALOGUE), read } } });

test("the bundled asset is read on the first launch, and never again", async () => {
  await launch();
  await restart();

  expect(screen.getByText(`604 products · updated ${dayOf(STARTER.updatedAt)}`)).toBeVisible();
  expect(phone.filesRead).toEqual([resolve("assets/catalogue/products.catalogue")]);
});

test("the first load blocks no screen, and a scan made meanwhile waits for the whole catalogue", async () => {
  await launchReading(() => after(3000, CATALOGUE));
  expect(phone.isSplashShown).toBe(false);

  await scan(bars(A));
  await wait(2000);
  expect(screen.queryByTestId("verdict")).toBeNull();

  await wait(1000);
  expect(verdict()).toBe("Warning");
});

test.each([
  ["typed", () => checkTyped(A)],
  ["scanned", () => scan(bars(A))],
])("with no catalogue, a %s code gets a message and a retry, not a verdict", async (_, check) => {
  const read = jest.fn().mockRejectedValue(new Error("Unable to download asset"));
  await launchReading(read);
  expect(screen.getByText("Catalogue not loaded")).toBeVisible();

  await check();
  expect(screen.getByText(/nothing can be checked yet/)).toBeVisible();
  expect(screen.queryByTestId("verdict")).toBeNull();
  expect(cameras()).toHaveLength(0);

  read.mockResolvedValue(CATALOGUE);
  await tap("Try again");
  expect(verdict()).toBe("Warning");
});

test("a damaged database is reported on every screen, and is left as it is", async () => {
  await launch({ products: [product()] });
  closeDatabases();
  const file = join(phone.folder, readdirSync(phone.folder)[0]);
  const damage = "not a database".repeat(100);
  writeFileSync(file, damage);
  await restart();

  for (const tab of ["History", "Browse", "Home"]) {
    await openTab(tab);
    await tap("Try again");
    expect(screen.getByText(STORAGE_FAULT)).toBeVisible();
  }
  await checkTyped(A);
  expect(screen.getByText(STORAGE_FAULT)).toBeVisible();
  expect(screen.queryByTestId("verdict")).toBeNull();
  expect(readFileSync(file, "utf8")).toBe(damage);
});

test("a database that would not open works after Try again", async () => {
  const mend = failSql(/./);
  await launch({ products: [product()] });
  expect(screen.getByText(STORAGE_FAULT)).toBeVisible();

  mend();
  await tap("Try again");
  expect(screen.getByText(/^1 product · updated/)).toBeVisible();
  expect(screen.getByText("Recent checks")).toBeVisible();
});

test("when only the history write fails, the verdict is shown and said not to be saved", async () => {
  await launch({ products: [withdrawn()] });
  failSql(/INSERT INTO history/);
  await checkTyped(A);

  expect(verdict()).toBe("Warning");
  expect(screen.getByText(/This check was not saved/)).toBeVisible();

  await tap("Back");
  expect(historyRows()).toHaveLength(0);
});
