import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { A, withdrawn } from "../support/catalogue";
import { address, checkTyped, launch, openTab, tap } from "./support/app";
import { bars, cameras, scan } from "./support/camera";
import { pressHardwareBack } from "./support/gestures";
import { historyRows, viewsOfType } from "./support/view";

const exitApp = jest.spyOn(BackHandler, "exitApp");

beforeEach(() => launch({ products: [withdrawn()] }));

test("Back closes a sheet, and neither leaves the screen nor answers the sheet", async () => {
  async function openAndGoBack(button) {
    const before = address();
    await tap(button);
    expect(viewsOfType("Modal")).toHaveLength(1);
    await pressHardwareBack();
    expect(viewsOfType("Modal")).toHaveLength(0);
    expect(address()).toBe(before);
  }

  await openAndGoBack("Country: Nigeria");
  await checkTyped(A);
  await openAndGoBack(/Contact NAFDAC/);
  await openAndGoBack("Delete from history");
  await pressHardwareBack();
  await openTab("History");
  await openAndGoBack("Clear history");

  expect(historyRows()).toHaveLength(1);
});

test.each([
  ["the Scanner", () => tap("Scan barcode")],
  ["a scan's Result", () => scan(bars(A))],
  ["another tab", () => openTab("Browse").then(() => openTab("Settings"))],
])("Back leads from %s to Home, and only then out of the app", async (_name, open) => {
  await open();
  await pressHardwareBack();
  expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName("Home");
  expect(cameras()).toHaveLength(0);
  expect(exitApp).not.toHaveBeenCalled();

  await pressHardwareBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
