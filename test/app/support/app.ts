import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { createElement, Profiler } from "react";
import { DeviceEventEmitter } from "react-native";
import { ServicesContext } from "@/context/ServicesContext";
import { createServices } from "@/services";
import { createRealAdapters } from "@/services/real-adapters";
import { bundle, catalogueOf } from "../../support/catalogue";
import { API, serveCatalogue } from "./hosts";
import { announceAppearance, changeAppearance, connection } from "./native-modules";
import { closeDatabases, phone } from "./phone";

let running;

/** Lets the clock run, and all the work that is due by then finish. */
export async function wait(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  // What a screen loads once it has appeared, and what that brings up in turn.
  for (let round = 0; round < 3; round += 1) await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Starts the app on its real adapters. `products` takes the place of the bundled catalogue. */
export async function launch({ products, url, adapters, onFrame } = {}) {
  DeviceEventEmitter.emit("appStateDidChange", { app_state: "active" });
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", connection());
  phone.forcedScheme = "unspecified";
  announceAppearance();

  const services = createServices({
    ...createRealAdapters(API),
    ...(products && { bundledCatalogue: bundle(catalogueOf(products)) }),
    ...adapters,
  });
  const wrapper = ({ children }) =>
    createElement(
      Profiler,
      { id: "app", onRender: () => running.router && onFrame?.() },
      createElement(ServicesContext, { value: services }, children),
    );
  running = { products };
  running.router = renderRouter("src/app", { wrapper, initialUrl: url });
  await wait();
}

export async function restart(options) {
  screen.unmount();
  closeDatabases();
  await launch({ products: running.products, ...options });
}

export const address = () => running.router.getPathnameWithParams();

/** The screens that Back would walk through, from the bottom. */
export const stack = () =>
  running.router.getRouterState().routes[0].state.routes.map(({ name }) => name);

export async function press(element) {
  await userEvent.press(element);
  await wait();
}

export const tap = (name, role = "button") => press(screen.getByRole(role, { name }));
export const choose = (name) => tap(name, "radio");
export const openTab = (name) => tap(name, "tab");

export async function fill(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

/** From Home to Result by the keyboard. */
export async function checkTyped(barcode) {
  await tap("Type barcode");
  await fill("Barcode number", barcode);
  await tap("Check");
}

/** Makes a check of each, and ends on Home. */
export async function checkEach(...barcodes) {
  for (const barcode of barcodes) {
    await checkTyped(barcode);
    await tap("Back");
  }
}

export async function systemEvent(name, detail) {
  act(() => DeviceEventEmitter.emit(name, detail));
  await wait();
}

export const leaveApp = () => systemEvent("appStateDidChange", { app_state: "background" });
export const returnToApp = () => systemEvent("appStateDidChange", { app_state: "active" });

export function setConnected(isConnected) {
  phone.isConnected = isConnected;
  return systemEvent("netInfo.networkStatusDidChange", connection());
}

export async function setDeviceScheme(deviceScheme) {
  act(() => changeAppearance({ deviceScheme }));
  await wait();
}

/** Has the server publish these products, takes the update in Settings, and ends on Home. */
export async function updateTo(products, version) {
  serveCatalogue(products, version);
  await openTab("Settings");
  await tap("Update now");
  await openTab("Home");
}
