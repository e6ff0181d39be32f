import { screen } from "@testing-library/react-native";
import { Linking, Share } from "react-native";
import { A, notice, product, STARTER, UNLISTED, withdrawn } from "../support/catalogue";
import { checkEach, checkTyped, choose, launch, press, tap } from "./support/app";
import { scan, squareCode } from "./support/camera";
import { phone } from "./support/phone";
import { dayOf, detail, historyRows, nativeViews, textOf, verdict } from "./support/view";

async function shopIn(country) {
  await tap(/^Country/);
  await choose(country);
}

describe("the first frame", () => {
  test("of a new check holds the verdict, and does not animate in", async () => {
    const frames = [];
    await launch({ products: [product()], onFrame: () => frames.push(textOf(screen.root)) });
    await checkTyped(A);

    expect(frames.find((text) => text.includes("Result"))).toMatch(
      /Result.*Verified.*can be copied/,
    );
    expect(nativeViews(({ props }) => props.stackAnimation).at(-1)).toHaveProp(
      "stackAnimation",
      "none",
    );
  });

  test("of an old check does not wait for storage", async () => {
    await launch({ products: [withdrawn()] });
    await checkEach(A, UNLISTED);
    phone.beforeSql = () => new Promise(() => undefined);
    await press(historyRows()[1]);

    expect(verdict()).toBe("Warning");
  });
});

test("Result names the catalogue's date, and a country where the product is not listed", async () => {
  await launch({ products: [product()] });
  await shopIn("Kenya");
  await checkEach(A);
  await shopIn("Ghana");
  await press(historyRows()[0]);

  expect(verdict()).toBe("Verified");
  expect(detail("Listed for sale in")).toBe("Nigeria, Ghana");
  expect(screen.getByText("Verified product, not listed for sale in Kenya")).toBeVisible();
  expect(
    screen.getByText(`Checked against the catalogue of ${dayOf(STARTER.updatedAt)}`),
  ).toBeVisible();
});

describe("Share result", () => {
  test("hands the system plain text with the verdict and every caution", async () => {
    await launch({ products: [product({ batchNotices: [notice()] })] });
    await scan(squareCode(A, { batch: "ZX9" }));
    await tap("Share result");

    expect(phone.shared).toHaveLength(1);
    const [text] = phone.shared;
    expect(text).toMatch(/^Verified: Sample Cough Syrup\n.*Barcodes can be copied/);
    expect(text).toContain("Recalled batch AB21. Found to be contaminated.");
    expect(text).toContain("Batch: ZX9");
    expect(text).toContain(`Barcode: ${A}`);
    expect(text).toContain("The expiry was not checked");
    expect(text).not.toMatch(/genuine|safe/i);
  });

  test("says so when the sheet will not open", async () => {
    jest.spyOn(Share, "share").mockRejectedValueOnce(new Error("No activity"));
    await launch({ products: [product()] });
    await checkTyped(A);
    await tap("Share result");

    expect(screen.getByText("The result could not be shared from this device.")).toBeVisible();
  });
});

describe("the regulator", () => {
  const contacts = () => screen.queryAllByText(/^Contact /).map(textOf);

  test("is reached through the phone's own dialler, mail app and browser", async () => {
    await launch({ products: [withdrawn({ name: "Syrup & Drops?bcc=x" })] });
    await checkTyped(A);
    await tap(/Contact NAFDAC/);
    await tap(/Call/);
    await tap(/Email the details/);
    await tap(/Open the website/);

    const [call, mail, site] = Linking.openURL.mock.calls.flat();
    expect(call).toBe("tel:08001623322");
    expect(site).toBe("https://nafdac.gov.ng");
    const { protocol, pathname, searchParams } = new URL(mail);
    expect(protocol + pathname).toBe("mailto:sf.alert@nafdac.gov.ng");
    expect(Object.fromEntries(searchParams)).toEqual({
      subject: `Product report: barcode ${A}`,
      body: expect.stringContaining("Warning: Syrup & Drops?bcc=x\r\nFailed a quality test."),
    });
  });

  test("that no app can reach is not said to have been told", async () => {
    Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));
    await launch({ products: [withdrawn()] });
    await checkTyped(A);
    await tap(/Contact NAFDAC/);
    await tap(/Email the details/);

    expect(screen.getByText(/no app that can open that\. Nothing was sent/)).toBeVisible();
  });

  test.each([
    ["a Verified product", "Nigeria", product(), A, []],
    ["a medicine", "Kenya", withdrawn(), A, ["Pharmacy and Poisons Board"]],
    ["a drink", "Kenya", withdrawn({ category: "drinks" }), A, ["Anti-Counterfeit Authority"]],
    ["a drink", "Tanzania", withdrawn({ category: "drinks" }), A, []],
    [
      "an unlisted product",
      "Kenya",
      product(),
      UNLISTED,
      ["Pharmacy and Poisons Board", "Anti-Counterfeit Authority"],
    ],
  ])("for %s in %s is each body that covers it", async (_, country, listed, barcode, bodies) => {
    await launch({ products: [listed] });
    await shopIn(country);
    await checkTyped(barcode);

    expect(detail("Barcode")).toBe(barcode);
    expect(contacts()).toEqual(bodies.map((body) => `Contact ${body}`));
  });
});
