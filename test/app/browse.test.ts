import { screen } from "@testing-library/react-native";
import { FIRST_PAGE_SIZE } from "@/utils/pager";
import { A, notice, product, STARTER, withdrawn } from "../support/catalogue";
import { choose, fill, launch, openTab, press, tap } from "./support/app";
import { list, scrollToEnd } from "./support/gestures";
import { count, detail, historyRows, productRows, textOf, verdict } from "./support/view";

const soldIn = (market) => STARTER.products.filter(({ markets }) => markets.includes(market));

async function browseSamples() {
  await launch({
    products: [
      withdrawn({ name: "Crème Karité" }),
      product({ barcode: "9520000000011", name: "Gel 700 ml", batchNotices: [notice()] }),
    ],
  });
  await openTab("Browse");
}

test("acceptance check 1: a fresh install, offline, holds 604 products, over 100 of them for Ghana", async () => {
  await launch();
  await openTab("Settings");
  expect(detail("Products")).toBe("604");
  expect(detail("Version")).toBe(String(STARTER.version));

  await openTab("Browse");
  await tap("Country: Nigeria");
  await choose("Ghana");
  expect(count()).toBe(`${soldIn("GH").length} products`);
  expect(parseInt(count(), 10)).toBeGreaterThan(100);
});

test("scrolling reads further pages, and draws only the rows nearby", async () => {
  await launch({ url: "/browse" });
  const firstPage = list().props.data;
  await scrollToEnd();

  const { data } = list().props;
  expect(data.length).toBeGreaterThan(firstPage.length);
  expect(productRows().map(textOf).join()).toContain(firstPage.at(-1).name);
  expect(productRows().length).toBeLessThan(data.length);
});

test("a new filter renders one screenful of rows first", async () => {
  const rowCounts = [];
  await launch({ url: "/browse", onFrame: () => rowCounts.push(list()?.props.data?.length) });
  rowCounts.length = 0;
  await choose("Drinks");

  expect(rowCounts).toContain(FIRST_PAGE_SIZE);
});

test("a new filter loads its second page without a scroll event", async () => {
  await launch({ url: "/browse" });
  await choose("Drinks");

  expect(list().props.data.length).toBeGreaterThan(FIRST_PAGE_SIZE);
});

test("each category chip narrows the list", async () => {
  await launch({ url: "/browse" });
  for (const chip of ["Drinks", "Medicines", "Cosmetics", "Household"]) {
    await choose(chip);
    const expected = soldIn("NG").filter(({ category }) => category === chip.toLowerCase());

    expect(count()).toBe(`${expected.length} products`);
    expect(expected.some(({ name }) => textOf(productRows()[0]).includes(name))).toBe(true);
  }
});

test("search ignores accents and takes % as plain text, in a box that keeps its focus", async () => {
  await browseSamples();
  const box = screen.getByLabelText("Search name or brand");
  await fill("Search name or brand", "creme");
  expect(productRows().map(textOf)).toEqual([expect.stringContaining("Crème Karité")]);

  await fill("Search name or brand", "70%");
  expect(screen.getByText("No products match")).toBeVisible();
  expect(box).toBeOnTheScreen();

  await tap("Clear search");
  expect(count()).toBe("2 products");
});

test("withdrawals and batch alerts are marked, and a product's detail is no check", async () => {
  await browseSamples();
  expect(productRows()[0]).toHaveTextContent(/Withdrawn/);
  expect(productRows()[1]).toHaveTextContent(/Alert on some batches/);

  await press(productRows()[0]);
  expect([verdict(), detail("Barcode")]).toEqual(["Warning", A]);
  expect(screen.getByText(/No pack was checked/)).toBeVisible();

  await tap("Back");
  await press(productRows()[1]);
  expect(verdict()).toBe("Verified");
  expect(screen.getByText("Alert on batch AB21")).toBeVisible();

  await tap("Back");
  await openTab("Home");
  expect(historyRows()).toHaveLength(0);
});
