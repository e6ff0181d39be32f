import { readFileSync } from "node:fs";
import { generate, introspect } from "./support/native-project";

test("the camera is the only thing that iOS is asked for, and the theme follows the device", () => {
  const { infoPlist, entitlements, expoPlist } = introspect();
  const purposes = Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"));

  expect(purposes).toEqual([
    ["NSCameraUsageDescription", expect.stringContaining("only to read barcodes")],
  ]);
  expect(entitlements).toEqual({});
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
  expect(infoPlist.UIFileSharingEnabled).toBeUndefined();
  expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  expect(expoPlist.EXUpdatesEnabled).toBe(false);
});

describe("the generated project", () => {
  let launch;
  let infoPlist;

  beforeAll(() => {
    let appDelegate;
    [appDelegate, infoPlist] = generate("Hakika/AppDelegate.swift", "Hakika/Info.plist");
    [launch] = /didFinishLaunchingWithOptions launchOptions.*?\breturn\b/s.exec(appDelegate);
  });

  test("excludes from backups, at launch, the folder that expo-sqlite uses", () => {
    expect(readFileSync("node_modules/expo-sqlite/ios/SQLiteModule.swift", "utf8")).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
    expect(launch).toMatch(
      /documentsDirectory\.appendingPathComponent\("SQLite".*isExcludedFromBackup = true.*createDirectory.*setResourceValues/s,
    );
  });

  test("switches the HTTP cache off before React Native starts", () => {
    expect(launch).toMatch(/URLCache\.shared = .*diskCapacity: 0.*startReactNative/s);
  });

  test("allows no plain http to the internet", () => {
    expect(infoPlist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });
});
