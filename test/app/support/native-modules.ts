// Only what is written in Swift or Kotlin is replaced. Each part answers from `phone`.
import { randomUUID } from "node:crypto";
import { pathToFileURL } from "node:url";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { phoneFetch, PhoneRequest } from "./network";
import { onSql as mockOnSql, phone, phone as mockPhone } from "./phone";

// Babel would write this into the libraries that Jest leaves as they are.
Object.assign(process.env, { EXPO_OS: Platform.OS });

const emitter = () => ({ addListener() {}, removeListeners() {} });

function cameraPermission() {
  const status = phone.cameraPermission;
  // iOS never shows its prompt twice. Android shows it once more after a refusal.
  const canAskAgain = status !== "denied" || (Platform.OS === "android" && phone.prompts < 2);
  return { status, granted: status === "granted", canAskAgain, expires: "never" };
}

const expoModules = {
  // An asset's hash is its path here, so unpacking it leads to the file in the repository.
  ExpoAsset: { downloadAsync: async (_uri, hash) => pathToFileURL(hash).href },
  ExpoCrypto: { randomUUID },
  ExpoCamera: {
    getCameraPermissionsAsync: async () => cameraPermission(),
    async requestCameraPermissionsAsync() {
      phone.prompts += 1;
      phone.cameraPermission = await phone.answerToPrompt;
      return cameraPermission();
    },
  },
  ExpoHaptics: {
    impactAsync: async (style) => void phone.vibrations.push(`impact ${style}`),
    notificationAsync: async (type) => void phone.vibrations.push(`notification ${type}`),
  },
  ExpoSplashScreen: {
    preventAutoHideAsync: async () => true,
    hide: () => void (phone.isSplashShown = false),
  },
  ExpoSystemUI: { setBackgroundColorAsync: async (color) => void (phone.windowColor = color) },
  ExponentConstants: { manifest: jest.requireActual("../../../app.json").expo },
};

const registry = jest.requireMock("expo-modules-core");
for (const lookup of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const fromPreset = registry[lookup];
  registry[lookup] = (name) => (expoModules[name] ??= fromPreset(name));
}
// The preset would search the disk for a mock of each of the router's many native views.
registry.requireNativeViewManager = (name) => `ViewManagerAdapter_${name}`;

export const connection = () => ({
  type: phone.isConnected ? "cellular" : "none",
  isConnected: phone.isConnected,
  // Android knows this by itself. On iOS the library would find out by polling.
  ...(Platform.OS === "android" && { isInternetReachable: phone.isConnected }),
});

const colorScheme = () =>
  phone.forcedScheme === "unspecified" ? phone.deviceScheme : phone.forcedScheme;

export function changeAppearance(change) {
  const before = colorScheme();
  Object.assign(phone, change);
  if (colorScheme() !== before) announceAppearance();
}

export function announceAppearance() {
  DeviceEventEmitter.emit("appearanceChanged", { colorScheme: colorScheme() });
}

const coreModules = {
  ActionSheetManager: {
    showShareActionSheetWithOptions({ message }, _onFailure, onSuccess) {
      phone.shared.push(message);
      onSuccess(true, null);
    },
  },
  StatusBarManager: {
    ...NativeModules.StatusBarManager,
    setStyle: (style) => void (phone.statusBar = style),
  },
  ShareModule: { share: async ({ message }) => void phone.shared.push(message) },
  RNCNetInfo: { ...emitter(), configure() {}, getCurrentState: async () => connection() },
  AppState: {
    ...emitter(),
    getConstants: () => ({ initialAppState: "active" }),
    getCurrentAppState() {},
  },
  Appearance: {
    ...emitter(),
    getColorScheme: colorScheme,
    // It takes effect on the main thread, after the call has returned.
    setColorScheme: (forcedScheme) =>
      void Promise.resolve().then(() => changeAppearance({ forcedScheme })),
  },
};
for (const [name, value] of Object.entries(coreModules))
  Object.defineProperty(NativeModules, name, { value });

Object.defineProperties(globalThis, {
  XMLHttpRequest: { value: PhoneRequest },
  fetch: { value: phoneFetch },
});

jest.unmock("@react-native/assets-registry/registry");
jest.unmock("react-native/Libraries/AppState/AppState");
jest.unmock("react-native/Libraries/Utilities/useColorScheme");

jest.mock("@react-native-async-storage/async-storage", () => ({
  getItem: async (key) => mockPhone.keyValues.get(key) ?? null,
  setItem: async (key, value) => void mockPhone.keyValues.set(key, value),
}));

jest.mock("expo-sqlite", () => ({
  async openDatabaseAsync(name) {
    const { openSqlite } = jest.requireActual("../../support/sqlite");
    const database = openSqlite(`${mockPhone.folder}/${name}`, mockOnSql);
    mockPhone.databases.push(database);
    return database;
  },
}));

jest.mock("expo-file-system", () => ({
  File: class {
    constructor(uri) {
      this.path = jest.requireActual("node:url").fileURLToPath(uri);
    }

    async text() {
      mockPhone.filesRead.push(this.path);
      return jest.requireActual("node:fs").readFileSync(this.path, "utf8");
    }
  },
}));
