import { screen } from "@testing-library/react-native";
import { A, product, SHEESHA, UNLISTED, withdrawn } from "../support/catalogue";
import { address, launch, leaveApp, returnToApp, stack, tap, wait } from "./support/app";
import { bars, cameraEvent, cameras, deliver, holdInView, scan, symbol } from "./support/camera";
import { phone } from "./support/phone";
import { banner, detail, historyRows, textOf, verdict } from "./support/view";

async function openScanner(listed = product()) {
  await launch({ products: [listed] });
  await tap("Scan barcode");
}

describe("a read", () => {
  test("acceptance check 7: a withdrawn product gives Warning with its reason", async () => {
    await launch();
    await scan(bars(SHEESHA));

    expect(verdict()).toBe("Warning");
    expect(banner()).toHaveTextContent(/Banned in the EU because tests found mercury/);
  });

  test("acceptance check 12: a barcode held in view for 5 s makes one entry", async () => {
    await openScanner();
    await holdInView(bars(A), 2500);
    await tap("Scan another");
    await holdInView(bars(A), 2500);
    expect(verdict()).toBe("Verified");

    await tap("Back");
    expect(historyRows()).toHaveLength(1);
  });

  test("of the same barcode after 10 s is a new entry", async () => {
    await openScanner();
    await deliver(bars(A));
    await wait(10_001);
    await tap("Scan another");
    await deliver(bars(A));
    await tap("Back");

    expect(historyRows()).toHaveLength(2);
  });

  test("comes from the back camera, set to the four retail codes and the two square ones", async () => {
    await openScanner();
    const { facing, barcodeScannerEnabled, barcodeScannerSettings } = cameras()[0].props;

    expect([facing, barcodeScannerEnabled]).toEqual(["back", true]);
    expect(new Set(barcodeScannerSettings.barcodeTypes)).toEqual(
      new Set(["ean13", "ean8", "upc_a", "upc_e", "datamatrix", "qr"]),
    );
  });

  test("of one UPC-A label has one key and one entry, however it is spelled", async () => {
    await launch({ products: [product()] });
    for (const read of [
      symbol("upc_a", "073512004187"),
      { type: "ean13", data: "073512004187" },
      { type: "ean13", data: "0073512004187" },
    ]) {
      await scan(read);
      expect(detail("Barcode")).toBe("0073512004187");
      await tap("Back");
    }

    expect(historyRows()).toHaveLength(1);
  });

  test.each([
    ["upc_e", "573923", "0057300000926"],
    ["upc_e", "0573923", "0057300000926"],
    ["upc_e", "05739236", "0057300000926"],
    ["upc_e", "05739219", "0057100003929"],
    ["ean8", "05739219", "05739219"],
  ])("of %s %s is %s", async (type, digits, barcode) => {
    await openScanner();
    await holdInView(symbol(type, digits));

    expect(detail("Barcode")).toBe(barcode);
  });

  test("that is wrong but passes the check digit gives way to the next frame", async () => {
    await openScanner(withdrawn());
    await deliver(bars(UNLISTED));
    await wait(100);
    await deliver(bars(A), bars(A));
    await wait(1000);
    expect(verdict()).toBe("Warning");

    await tap("Back");
    expect(historyRows().map(textOf)).toEqual([expect.stringContaining("Warning")]);
  });

  test("that is unlisted stands after 600 ms with no other", async () => {
    await openScanner();
    await deliver(bars(UNLISTED));
    await wait(599);
    expect(address()).toBe("/scanner");

    await wait(1);
    expect(verdict()).toBe("Not verified");
  });

  test("that fails its check digit is ignored", async () => {
    await openScanner();
    await holdInView(bars("9521234543214"), 1000);

    expect(address()).toBe("/scanner");
    expect(phone.vibrations).toEqual([]);
  });

  test("that is still held when the Scanner closes is dropped", async () => {
    await openScanner();
    await deliver(bars(UNLISTED));
    await tap("Close");
    await wait(1000);

    expect(address()).toBe("/");
    expect(historyRows()).toHaveLength(0);
  });

  test("sent five times in one tick gives one vibration, one Result and one entry", async () => {
    await openScanner();
    await deliver(...Array.from({ length: 5 }, () => bars(A)));

    expect(phone.vibrations).toHaveLength(1);
    expect(stack()).toEqual(["(tabs)", "result/[id]"]);
    await tap("Back");
    expect(historyRows()).toHaveLength(1);
  });
});

test("over fifty scans, one camera runs and only in front, and Back leads straight Home", async () => {
  await openScanner();
  for (let round = 0; round < 50; round += 1) {
    await leaveApp();
    expect(cameras()).toHaveLength(0);
    await returnToApp();
    expect(cameras()).toHaveLength(1);
    await deliver(bars(A));
    expect(cameras()).toHaveLength(0);
    await tap("Scan another");
  }

  await tap("Close");
  expect(stack()).toEqual(["(tabs)"]);
});

test("after 20 s with no read, a hint offers typing", async () => {
  await openScanner();
  await wait(19_000);
  expect(screen.queryByText("Hold steady, or type the number")).toBeNull();

  await wait(1000);
  expect(screen.getByText("Hold steady, or type the number")).toBeVisible();

  await tap("Type instead");
  expect(stack()).toEqual(["(tabs)", "manual-entry"]);
});

describe("the torch", () => {
  const button = () => screen.getByRole("button", { name: "Torch" });
  const isLit = () => cameras().some(({ props }) => props.enableTorch);

  test("tapped while the camera starts is lit once it is ready", async () => {
    await openScanner();
    await tap("Torch");
    expect(isLit()).toBe(false);

    await cameraEvent("onCameraReady", {});
    expect(isLit()).toBe(true);
    expect(button()).toBeSelected();

    await tap("Torch");
    expect(isLit()).toBe(false);
  });

  test.each([
    ["a read", () => deliver(bars(A)), () => tap("Scan another")],
    ["Type instead", () => tap("Type instead"), () => tap("Close").then(() => tap("Scan barcode"))],
    ["leaving the app", leaveApp, returnToApp],
  ])("is off after %s, and shown as off", async (_name, leave, comeBack) => {
    await openScanner();
    await cameraEvent("onCameraReady", {});
    await tap("Torch");
    await leave();
    expect(isLit()).toBe(false);

    await comeBack();
    await cameraEvent("onCameraReady", {});
    expect(isLit()).toBe(false);
    expect(button()).not.toBeSelected();
  });
});
