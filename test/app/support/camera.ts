import { act } from "@testing-library/react-native";
import { Platform } from "react-native";
import { GS } from "../../support/codes";
import { tap, wait } from "./app";
import { viewsOfType } from "./view";

export const cameras = () => viewsOfType("ViewManagerAdapter_ExpoCamera");

let frames = 0;

/** What the native scanner sends for one symbol in one frame. */
export function symbol(type, text) {
  // A hand shakes, so no two frames have the same corners and none is dropped as a repeat.
  frames += 1;
  const cornerPoints = [{ x: 40 + frames, y: 300 }];
  if (Platform.OS === "android") {
    const raw = type === "datamatrix" && /^\d/.test(text) ? GS + text : text;
    return { type, raw, data: raw.replaceAll(GS, ""), cornerPoints };
  }
  // iOS knows UPC-A only as EAN-13, and the library then drops the leading zero.
  if (type !== "upc_a" && type !== "ean13") return { type, data: text, cornerPoints };
  return { type: "ean13", data: text.padStart(13, "0").replace(/^0/, ""), cornerPoints };
}

export const bars = (barcode) => symbol(barcode.length === 8 ? "ean8" : "ean13", barcode);

/** A GS1 DataMatrix. `expiry` is a Date. */
export function squareCode(barcode, { expiry, batch, serial } = {}) {
  const yymmdd = expiry?.toLocaleDateString("sv").replaceAll("-", "").slice(2);
  const fixed = `01${barcode.padStart(14, "0")}${yymmdd ? `17${yymmdd}` : ""}`;
  const variable = [batch && `10${batch}`, serial && `21${serial}`].filter(Boolean);
  return symbol("datamatrix", fixed + variable.join(GS));
}

export async function cameraEvent(name, ...events) {
  const handler = cameras()[0].props[name];
  act(() => events.forEach((nativeEvent) => handler({ nativeEvent })));
  await wait();
}

/** Delivers these reads in one tick. */
export const deliver = (...reads) => cameraEvent("onBarcodeScanned", ...reads);

/** Holds a code in view, ten frames a second, for as long as a camera is there to see it. */
export async function holdInView(read, milliseconds = 200) {
  for (let held = 0; held < milliseconds; held += 100) {
    if (cameras().length > 0) await deliver({ ...read, cornerPoints: [{ x: held, y: 0 }] });
    await wait(100);
  }
}

/** From Home to Result by the camera. */
export async function scan(read) {
  await tap("Scan barcode");
  await holdInView(read);
}
