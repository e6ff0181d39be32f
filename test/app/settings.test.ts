import { screen } from "@testing-library/react-native";
import { processColor } from "react-native";
import { DARK, LIGHT } from "@/theme/colors";
import { expo } from "../../app.json";
import { A, product } from "../support/catalogue";
import { checkTyped, choose, launch, openTab, restart, setDeviceScheme, tap } from "./support/app";
import { phone } from "./support/phone";
import { detail, nativeViews, page, styleOf } from "./support/view";

const ground = () => styleOf(page()).backgroundColor;
const chosenTheme = () => screen.getByRole("radio", { checked: true });
const openSettings = () => launch({ products: [product()], url: "/settings" });

test("acceptance check 10: Dark reaches every tab and Result, and System follows the device", async () => {
  await openSettings();
  await choose("Dark");
  for (const tab of ["Settings", "Browse", "History", "Home"]) {
    await openTab(tab);
    expect(ground()).toBe(DARK.canvas);
    expect(screen.getAllByRole("heading")[0]).toHaveStyle({ color: DARK.heading });
  }
  await checkTyped(A);
  expect(ground()).toBe(DARK.canvas);
  expect(screen.getByText("Verified")).toHaveStyle({ color: DARK.onVerifiedSolid });

  await tap("Back");
  await openTab("Settings");
  await choose("System");
  expect(ground()).toBe(LIGHT.canvas);
  await setDeviceScheme("dark");
  expect(ground()).toBe(DARK.canvas);
  await setDeviceScheme("light");
  expect(ground()).toBe(LIGHT.canvas);
});

test("on a dark device, System is dark at launch and after either forced theme", async () => {
  phone.deviceScheme = "dark";
  await openSettings();
  expect(ground()).toBe(DARK.canvas);

  for (const [forced, colors] of Object.entries({ Light: LIGHT, Dark: DARK })) {
    await choose(forced);
    expect(ground()).toBe(colors.canvas);
    await choose("System");
    expect(ground()).toBe(DARK.canvas);
  }
});

test("the status bar, the window and the system's own sheets follow the theme", async () => {
  await openSettings();
  expect(phone.statusBar).toBe("dark-content");

  await choose("Dark");
  expect(phone).toMatchObject({
    statusBar: "light-content",
    windowColor: processColor(DARK.canvas),
    forcedScheme: "dark",
  });
});

test("the status bar is light over the camera, and dark again afterwards", async () => {
  await launch({ products: [product()] });
  await tap("Scan barcode");
  expect(phone.statusBar).toBe("light-content");

  await tap("Close");
  expect(phone.statusBar).toBe("dark-content");
});

test("Dark survives a restart, with no light frame on the way", async () => {
  await openSettings();
  await choose("Dark");
  const grounds = new Set();
  await restart({
    onFrame: () => nativeViews().forEach((view) => grounds.add(styleOf(view).backgroundColor)),
  });

  expect(grounds).toContain(DARK.canvas);
  expect(grounds).not.toContain(LIGHT.canvas);
});

test("the default country sets the selector but not the reverse, and both survive a restart", async () => {
  await openSettings();
  await tap(/Default country/);
  await choose("Rwanda");
  await openTab("Home");
  await tap("Country: Rwanda");
  await choose("Cameroon");
  await restart();

  expect(screen.getByRole("button", { name: "Country: Cameroon" })).toBeVisible();
  await openTab("Settings");
  expect(screen.getByRole("button", { name: /Default country/ })).toHaveTextContent(/Rwanda/);
});

test("damaged settings fall back to their defaults", async () => {
  await openSettings();
  await choose("Dark");
  for (const key of phone.keyValues.keys()) phone.keyValues.set(key, '{"theme":"da');
  await restart({ url: "/settings" });

  expect(chosenTheme()).toHaveTextContent("System");
});

test("Settings gives the privacy note, the language and the app's version", async () => {
  await openSettings();

  expect(screen.getByText(/No login and no personal data/)).toBeVisible();
  expect(screen.getByText(/is sent to Open Beauty Facts/)).toBeVisible();
  expect(screen.getByText("English")).toBeVisible();
  expect(detail("App version")).toBe(expo.version);
});
