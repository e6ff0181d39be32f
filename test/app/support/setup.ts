import "./native-modules";
import { format } from "node:util";
import { Linking } from "react-native";
import { STARTER } from "../../support/catalogue";
import { discardPhone, unpackPhone } from "./phone";

// The router's test helper loads Reanimated, which is slow, only to swap in a partial mock.
// Screens that need it get the real library instead, which under Jest lacks only measuring.
jest.doMock("react-native-reanimated", () => ({}));
jest.requireActual("expo-router/testing-library");
jest.dontMock("react-native-reanimated");
jest.mock("react-native-reanimated/lib/module/platformFunctions/measure", () => ({
  measure: () => ({ pageX: 0 }),
}));

// On a cold cache, the first test to reach a library also compiles it.
jest.setTimeout(240_000);

let complaints;

beforeEach(() => {
  unpackPhone();
  jest.clearAllMocks();
  Linking.openURL.mockResolvedValue(true);
  // An hour after the catalogue was made, whatever today's date is.
  jest.useFakeTimers({ now: Date.parse(STARTER.updatedAt) + 3_600_000 });
  complaints = [];
  for (const level of ["log", "warn", "error"])
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => complaints.push(format(...parts).slice(0, 1000)));
});

// React and the style runtime report their faults only to the console.
afterEach(() => {
  discardPhone();
  expect(complaints).toEqual([]);
});
