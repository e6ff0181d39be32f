import { fireEvent, screen } from "@testing-library/react-native";
import { A, product, UNLISTED, withdrawn } from "../support/catalogue";
import {
  address,
  checkEach,
  choose,
  fill,
  launch,
  openTab,
  press,
  restart,
  tap,
  wait,
} from "./support/app";
import { scan, squareCode } from "./support/camera";
import { swipe } from "./support/gestures";
import { failSql } from "./support/phone";
import { detail, historyRows, textOf, verdict } from "./support/view";

const B = "9520000000011";
const EMPTY = "No scans yet. Your checks will appear here.";

const barcodes = () => historyRows().map((row) => /\n(\d+)/.exec(textOf(row))[1]);

beforeEach(async () => {
  await launch({ products: [product(), withdrawn({ barcode: B, name: "Crème Karité" })] });
  await scan(squareCode(A, { batch: "LOT-7" }));
  await tap("Back");
  await checkEach(B, UNLISTED);
  await openTab("History");
});

test("acceptance check 8: clearing, once confirmed, empties History and Home", async () => {
  await tap("Clear history");
  await tap("Cancel");
  expect(historyRows()).toHaveLength(3);

  await tap("Clear history");
  await tap("Clear all");
  expect(screen.getByText(EMPTY)).toBeVisible();

  await openTab("Home");
  expect(screen.getByText("Recent checks")).toBeVisible();
  expect(historyRows()).toHaveLength(0);
});

test("Settings clears the history too", async () => {
  await openTab("Settings");
  await tap("Clear history");
  await tap("Clear all");
  await openTab("History");

  expect(screen.getByText(EMPTY)).toBeVisible();
});

test("entries are newest first and survive a restart, and Home shows the last three", async () => {
  await restart();
  await checkEach(A);
  expect(historyRows()).toHaveLength(3);

  await openTab("History");
  expect(barcodes()).toEqual([A, UNLISTED, B, A]);
  expect(historyRows()[1]).toHaveTextContent(/Unknown productNot verified · Today, \d\d:\d\d/);
});

test("an entry opens with no new write, and can be deleted from there", async () => {
  await press(historyRows()[2]);
  expect([verdict(), detail("Batch")]).toEqual(["Verified", "LOT-7"]);

  await tap("Delete from history");
  await tap("Delete");
  expect(barcodes()).toEqual([UNLISTED, B]);
});

test("the chips filter by verdict", async () => {
  for (const [chip, expected] of [
    ["Verified", [A]],
    ["Warning", [B]],
    ["Not verified", [UNLISTED]],
    ["All", [UNLISTED, B, A]],
  ]) {
    await choose(chip);
    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(chip);
    expect(barcodes()).toEqual(expected);
  }
});

test("search matches a name, a barcode or a batch, and offers a way back from no match", async () => {
  for (const [search, expected] of [
    ["KARITE creme", [B]],
    ["36005", [UNLISTED]],
    ["lot7", [A]],
    ["%", []],
  ]) {
    await fill("Search name or barcode", search);
    expect(barcodes()).toEqual(expected);
  }

  await tap("Show all checks");
  expect(historyRows()).toHaveLength(3);
});

test("a long swipe deletes one entry, and a short one leaves it to be opened", async () => {
  await swipe(historyRows()[1], -200);
  await swipe(historyRows()[0], -60);
  expect(barcodes()).toEqual([UNLISTED, A]);
  expect(address()).toBe("/history");

  await press(historyRows()[0]);
  expect(verdict()).toBe("Not verified");
});

test("a screen reader deletes an entry without swiping", async () => {
  const [row] = historyRows();
  const { name } = row.props.accessibilityActions.find(({ label }) => label === "Delete");
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: name } });
  await wait();

  expect(barcodes()).toEqual([B, A]);
});

test("an entry that could not be deleted says so, and still opens", async () => {
  failSql(/DELETE/);
  await swipe(historyRows()[0], -200);
  expect(screen.getByText(/Nothing was deleted/)).toBeVisible();
  expect(historyRows()).toHaveLength(3);

  await press(historyRows()[0]);
  expect(verdict()).toBe("Not verified");
});
