import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Alert } from "react-native";
import { A, LONART, product, UNLISTED } from "../support/catalogue";
import { checkTyped, fill, launch, openTab, tap, wait } from "./support/app";
import { BEAUTY_FACTS, known, requestsTo, serveReference } from "./support/hosts";
import { phone } from "./support/phone";
import { banner, detail, historyRows, verdict, viewsOfType } from "./support/view";

const field = () => screen.getByLabelText("Barcode number");
const checkButton = () => screen.getByRole("button", { name: "Check" });

async function openForm() {
  await launch({ products: [product()] });
  await tap("Type barcode");
}

test("acceptance check 3: a typed, listed barcode is Verified with its details, and saved", async () => {
  await launch();
  await tap("Type barcode");
  await userEvent.type(field(), LONART);
  await tap("Check");

  expect(verdict()).toBe("Verified");
  expect(banner()).toHaveTextContent(/Barcodes can be copied/);
  expect(detail("Brand")).toBe("Lonart");
  expect(detail("Manufacturer")).toBe("Bliss GVS Pharma");
  expect(detail("Origin")).toBe("India");

  await tap("Back");
  await openTab("History");
  expect(historyRows()).toHaveLength(1);
});

test("acceptance check 4: a wrong check digit looks mistyped, and cannot be checked", async () => {
  await openForm();
  await userEvent.type(field(), "9521234543214", { submitEditing: true });
  await tap("Check");

  expect(screen.getByText("This number looks mistyped")).toBeVisible();
  expect(checkButton()).toBeDisabled();

  await tap("Close");
  await openTab("History");
  expect(screen.getByText(/No scans yet/)).toBeVisible();
});

test("acceptance check 5: offline, an unknown barcode is Not verified, with no reference or error", async () => {
  const alert = jest.spyOn(Alert, "alert");
  await launch();
  await checkTyped(UNLISTED);
  await wait(6000);

  expect(verdict()).toBe("Not verified");
  expect(banner()).toHaveTextContent(
    /Not found in our verified list\. This does not prove it is fake; buy with care\.$/,
  );
  expect(screen.queryByText(/Reference info/)).toBeNull();
  expect(viewsOfType("Modal")).toHaveLength(0);
  expect(alert).not.toHaveBeenCalled();
  expect(phone.requests).toEqual([]);
});

test.each([
  [" 9 521234\u00A0543213\n", A, "Verified"],
  ["٩٥٢١٢٣٤٥٤٣٢١٣", A, "Verified"],
  ["05739236", "0057300000926", "Not verified"],
  ["05739219", "0057100003929", "Not verified"],
])("%j is read as %s", async (text, barcode, expected) => {
  await launch({ products: [product()] });
  await checkTyped(text);

  expect(detail("Barcode")).toBe(barcode);
  expect(verdict()).toBe(expected);
});

test.each([
  ["95212345432I3", "Digits only, please"],
  ["9781234567897 51299", "A barcode has 8, 12 or 13 digits"],
])("pasted %j is kept whole, and refused with its own rule", async (text, rule) => {
  await openForm();
  await userEvent.paste(field(), text);

  expect(field()).toHaveDisplayValue(text);
  expect(field()).not.toHaveProp("maxLength");
  expect(screen.getByText(rule)).toBeVisible();
  expect(checkButton()).toBeDisabled();
});

test("passing 8 and 12 digits on the way to 13 shows no error, and nothing submits itself", async () => {
  await openForm();
  for (let length = 1; length <= A.length; length += 1) {
    await fill("Barcode number", A.slice(0, length));
    expect(screen.queryByText(/mistyped/)).toBeNull();
  }
  await wait(2000);

  expect(checkButton()).toBeEnabled();
});

test("the field opens with a number pad, whose Done key checks once however often it is hit", async () => {
  await openForm();
  expect(field().props).toMatchObject({ autoFocus: true, inputMode: "numeric" });

  await fill("Barcode number", A);
  fireEvent(field(), "submitEditing");
  fireEvent(field(), "submitEditing");
  await wait();
  await tap("Back");

  expect(historyRows()).toHaveLength(1);
});

test("a shop's own label is named as one, and is not looked up", async () => {
  serveReference(known({ product_name: "Anything" }));
  await launch({ products: [product()] });
  await checkTyped("2012345007505");

  expect(verdict()).toBe("Not verified");
  expect(screen.getByText(/a shop's own label/)).toBeVisible();
  expect(requestsTo(BEAUTY_FACTS)).toEqual([]);
});
