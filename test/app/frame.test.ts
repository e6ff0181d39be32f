import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { A, notice, product, UNLISTED } from "../support/catalogue";
import {
  address,
  checkEach,
  checkTyped,
  launch,
  openTab,
  press,
  systemEvent,
  tap,
  wait,
} from "./support/app";
import { list } from "./support/gestures";
import { phone } from "./support/phone";
import { complaintsOnTour } from "./support/tour";
import {
  ancestors,
  closest,
  historyRows,
  isShown,
  nativeViews,
  page,
  styleOf,
  textOf,
  viewsOfType,
} from "./support/view";

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const WINDOW = { x: 0, y: 0, width: 393, height: 852 };

const isPaddedBy = (view, side, inset) =>
  ancestors(view).some((ancestor) => styleOf(ancestor)[side] === inset);

test("every control stays clear of the status bar and the home bar", async () => {
  const complaints = await complaintsOnTour(() => {
    const [provider] = viewsOfType("RNCSafeAreaProvider");
    fireEvent(provider, "insetsChange", { nativeEvent: { insets: INSETS, frame: WINDOW } });

    // A sheet is a window of its own, and rises from the bottom.
    const [sheet] = viewsOfType("Modal");
    const controls = nativeViews((view) => view.props.onClick && isShown(view), sheet);
    return [
      !sheet && !isPaddedBy(controls[0], "paddingTop", INSETS.top) && "under the status bar",
      !isPaddedBy(controls.at(-1), "paddingBottom", INSETS.bottom) && "under the home bar",
    ].filter(Boolean);
  });

  expect(complaints).toEqual([]);
});

describe("the keyboard", () => {
  const KEYBOARD = { screenX: 0, screenY: 552, width: 393, height: 300 };
  const scrollerAround = (view) => closest(view, ({ type }) => type === "RCTScrollView");

  test.each([
    ["Barcode number", () => tap("Type barcode")],
    ["Batch number", () => checkTyped(A)],
  ])("shortens the page that holds %s, whose button takes the first tap", async (label, open) => {
    await launch({ products: [product({ batchNotices: [notice()] })] });
    await open();
    const field = screen.getByLabelText(label);
    const [body] = nativeViews(({ props }) => props.onLayout, page());
    fireEvent(body, "layout", { persist() {}, nativeEvent: { layout: WINDOW } });
    await systemEvent(Platform.select({ ios: "keyboardWillShow", android: "keyboardDidShow" }), {
      endCoordinates: KEYBOARD,
    });

    expect(isPaddedBy(field, "paddingBottom", KEYBOARD.height)).toBe(true);
    expect(scrollerAround(field)).toHaveProp("keyboardShouldPersistTaps", "handled");
  });

  test("does not swallow the first tap in a sheet", async () => {
    await launch({ products: [product()], url: "/browse" });
    await tap("Country: Nigeria");

    expect(scrollerAround(screen.getByRole("radio", { name: "Ghana" }))).toHaveProp(
      "keyboardShouldPersistTaps",
      "handled",
    );
  });

  test.each(["History", "Browse"])("is put away by dragging the %s list", async (tab) => {
    await launch({ products: [product()] });
    await openTab(tab);

    expect(list()).toHaveProp("keyboardDismissMode", "on-drag");
  });
});

describe("a link", () => {
  test.each([
    ["/result/unknown?verdict=verified", "This check is not in the history on this phone."],
    [`/product/${UNLISTED}`, "The catalogue has no product at this address."],
    [`/product/${A}x`, "The catalogue has no product at this address."],
    ["/nowhere", "Hakika has no screen at this address."],
  ])("to %s gives no verdict, and leads Home", async (url, message) => {
    await launch({ products: [product()], url });
    expect(screen.getByText(message)).toBeVisible();
    expect(screen.queryByTestId("verdict")).toBeNull();

    await tap("Go to Home");
    expect(address()).toBe("/");
  });

  test("to the Scanner closes onto Home", async () => {
    await launch({ products: [product()], url: "/scanner" });
    await tap("Close");

    expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName("Home");
  });
});

test("a screen that cannot be drawn gives a message and a retry, and loses nothing", async () => {
  await launch({ products: [product()] });
  await checkEach(A);
  const [{ connection }] = phone.databases;
  connection.exec("UPDATE history SET catalogue_date = 'x' || catalogue_date");
  console.error.mockImplementation(() => undefined);
  await press(historyRows()[0]);
  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeVisible();

  await tap("Try again");
  await wait();
  expect(historyRows().map(textOf)).toEqual([expect.stringContaining("Sample Cough Syrup")]);
});
