import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { Linking } from "react-native";
import { A, NIVEA, notice, POSTINOR, product, UNLISTED, withdrawn } from "../support/catalogue";
import { GS } from "../support/codes";
import { checkTyped, fill, launch, stack, tap, wait } from "./support/app";
import { bars, cameras, deliver, holdInView, scan, squareCode, symbol } from "./support/camera";
import { phone } from "./support/phone";
import { banner, dayOf, detail, historyRows, verdict } from "./support/view";

const inDays = (days) => addDays(new Date(), days);

describe("a square code", () => {
  test.each([
    ["datamatrix", `${GS}01095212345432131728020010AB21${GS}21S9`],
    ["qr", "https://id.example.test/01/09521234543213/10/AB21/21/S9?17=280200"],
  ])("as %s gives the product, batch, expiry and serial", async (type, text) => {
    await launch({ products: [product()] });
    await scan(symbol(type, text));

    expect(detail("Barcode")).toBe(A);
    expect(detail("Batch")).toBe("AB21");
    expect(detail("Expiry")).toBe("29 February 2028");
    expect(detail("Serial")).toBe("S9");
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  test("that lost its separators keeps the recall in view, and clears nothing", async () => {
    await launch({ products: [product({ batchNotices: [notice()] })] });
    await scan(symbol("datamatrix", "01095212345432131728020010AB2121S9"));

    expect(screen.getByText("Alert on batch AB21")).toBeVisible();
    expect(screen.getByLabelText("Batch number")).toBeVisible();
    expect(screen.queryByText(/not among those listed/)).toBeNull();
  });

  test.each([
    [400, "Verified", false],
    [30, "Verified", true],
    [0, "Verified", true],
    [-1, "Warning", false],
  ])("with %i days left is %s", async (days, expected, isSoon) => {
    await launch({ products: [product()] });
    await scan(squareCode(A, { expiry: inDays(days) }));

    expect(verdict()).toBe(expected);
    expect(screen.queryAllByText(/expires soon/)).toHaveLength(isSoon ? 1 : 0);
    expect(screen.queryByText(/expiry was not checked/)).toBeNull();
  });

  test("on an expired pack warns even if the product is unlisted, and names both dates", async () => {
    await launch({ products: [product()] });
    await scan(squareCode(UNLISTED, { expiry: inDays(-40) }));

    expect(verdict()).toBe("Warning");
    expect(banner()).toHaveTextContent(
      `This pack expired on ${dayOf(inDays(-40))}. Today is taken as ${dayOf(inDays(0))}.`,
      { exact: false },
    );
  });

  test("on an expired pack warns even if the phone's clock is years behind", async () => {
    const expiry = inDays(-40);
    jest.setSystemTime(inDays(-3000));
    await launch({ products: [product()] });
    await scan(squareCode(A, { expiry }));

    expect(verdict()).toBe("Warning");
  });

  test("of the falsified Postinor 2 batch is Warning", async () => {
    await launch();
    await scan(squareCode(POSTINOR, { expiry: inDays(400), batch: "T36184B", serial: "77" }));

    expect(verdict()).toBe("Warning");
    expect(banner()).toHaveTextContent(/Falsified batch T36184B.*NAFDAC, Public Alert 027\/2025/);
    expect(banner()).toHaveTextContent(/Ask a pharmacist or doctor for a replacement/);
  });

  test("shows every cause that applies", async () => {
    await launch({ products: [withdrawn({ batchNotices: [notice()] })] });
    await scan(squareCode(A, { expiry: inDays(-2), batch: "AB21" }));

    expect(banner()).toHaveTextContent(/Failed a quality test.*Recalled batch AB21.*expired on/);
  });

  test("on a good pack and then an expired one within 10 s gives two entries that feel different", async () => {
    await launch({ products: [product()] });
    await scan(squareCode(A, { expiry: inDays(400) }));
    await tap("Scan another");
    await deliver(squareCode(A, { expiry: inDays(-2) }));
    expect(verdict()).toBe("Warning");
    expect(phone.vibrations).toEqual(["impact heavy", "notification error"]);

    await tap("Back");
    expect(historyRows()).toHaveLength(2);
  });

  test("that is no product code gives a passing hint, opens nothing, and scanning goes on", async () => {
    await launch({ products: [product()] });
    await scan(symbol("qr", "https://prize.example.test/win"));
    expect(screen.getByText(/That is not a product code/)).toBeVisible();
    expect(Linking.openURL).not.toHaveBeenCalled();

    await wait(5000);
    expect(screen.getByText("Point at the barcode")).toBeVisible();

    await deliver(bars(A));
    expect(verdict()).toBe("Verified");
  });

  test("wins over the plain barcode when both are seen at once", async () => {
    await launch({ products: [product()] });
    await tap("Scan barcode");
    await deliver(bars(A), squareCode(A, { expiry: inDays(-2) }));

    expect(verdict()).toBe("Warning");
  });

  test("can be scanned alone after a medicine's plain barcode, and its Result takes over", async () => {
    await launch({ products: [product()] });
    await scan(bars(A));
    expect(screen.getByText(/The expiry was not checked/)).toBeVisible();

    await tap("Scan square code");
    await holdInView(bars(A));
    expect(cameras()[0].props.barcodeScannerSettings.barcodeTypes).toEqual(["datamatrix", "qr"]);

    await deliver(squareCode(A, { expiry: inDays(-2) }));
    expect(verdict()).toBe("Warning");
    expect(stack()).toEqual(["(tabs)", "result/[id]"]);
  });
});

describe("the batch field", () => {
  async function checkBatch(batch) {
    await fill("Batch number", batch);
    await tap("Check batch");
  }

  beforeEach(async () => {
    await launch();
    await checkTyped(NIVEA);
  });

  test("comes with the notice under a Verified banner, and a listed batch is a new Warning", async () => {
    expect(verdict()).toBe("Verified");
    expect(
      screen.getByText(/Recalled batch 93529610.*NAFDAC, Public Alert 041\/2024, 31 October 2024/),
    ).toBeVisible();

    await checkBatch(" 9352-96io ");
    expect(verdict()).toBe("Warning");

    await tap("Back");
    expect(historyRows()).toHaveLength(2);
  });

  test("says only that another batch is not listed, and stays for a correction", async () => {
    await checkBatch("93529611");
    expect(verdict()).toBe("Verified");
    expect(screen.getByText("Batch 93529611 is not among those listed.")).toBeVisible();

    await checkBatch("93529610");
    expect(verdict()).toBe("Warning");
  });

  test.each([
    [" - ", "Type the batch number printed on the pack"],
    ["9352961\u041E", "Use only the letters A to Z, digits and punctuation"],
  ])("refuses %j", async (batch, message) => {
    await checkBatch(batch);
    expect(screen.getByText(message)).toBeVisible();

    await tap("Back");
    expect(historyRows()).toHaveLength(1);
  });
});
