import { A, notice, product, UNLISTED, withdrawn } from "../../support/catalogue";
import { checkTyped, fill, launch, openTab, press, tap, updateTo } from "./app";
import { cameraEvent } from "./camera";
import { known, serveReference } from "./hosts";
import { historyRows, productRows } from "./view";

const B = "9520000000011";

/** Walks through every kind of screen and sheet, and calls `visit` with the name of each. */
export async function tour(visit) {
  const recalled = withdrawn({ barcode: B, name: "Sample Tonic" });
  serveReference(known({ product_name: "Gentle Shampoo", brands: "Zuri" }));
  await launch({ products: [product({ batchNotices: [notice()] }), recalled] });
  await visit("empty Home");
  await tap(/^Country/);
  await visit("country sheet");
  await tap("Close");
  await openTab("History");
  await visit("empty History");

  await tap("Scan");
  await tap("Torch");
  await visit("Scanner");
  await cameraEvent("onMountError", {});
  await visit("Scanner without a camera");
  await tap("Type barcode instead");
  await fill("Barcode number", "9521234543214");
  await visit("Manual Entry");
  await tap("Close");

  await openTab("Home");
  for (const [name, barcode] of Object.entries({ Warning: B, Unlisted: UNLISTED, Verified: A })) {
    await checkTyped(barcode);
    await visit(`${name} Result`);
    await tap("Back");
  }

  await updateTo([withdrawn(), recalled]);
  await visit("Home with an alert");
  await openTab("History");
  await visit("History");
  await press(historyRows()[0]);
  await tap(/Contact NAFDAC/);
  await visit("regulator sheet");
  await tap("Close");
  await tap("Back");

  await openTab("Browse");
  await fill("Search name or brand", "sample");
  await visit("Browse");
  await press(productRows()[0]);
  await visit("product detail");
  await tap("Back");

  await openTab("Settings");
  await visit("Settings");
  await tap("Clear history");
  await visit("confirmation sheet");
}

/** Tours the app, and gives every complaint that `inspect` had, with the screen's name. */
export async function complaintsOnTour(inspect) {
  const complaints = [];
  await tour(async (name) =>
    complaints.push(...(await inspect()).map((text) => `${name}: ${text}`)),
  );
  return complaints;
}
