import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Linking } from "react-native";
import { A, product, withdrawn } from "../support/catalogue";
import { checkTyped, fill, launch, tap, wait } from "./support/app";
import { failSql } from "./support/phone";
import { complaintsOnTour } from "./support/tour";
import { isShown, nativeViews, styleOf, textOf, viewsOfType } from "./support/view";

const THUMB = 48;

const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

function faultsOf(control) {
  const { role, accessibilityLabel, "aria-label": label, accessibilityState } = control.props;
  const words = nativeViews((view) => view.type === "Text" && isShown(view), control).map(textOf);
  const name = accessibilityLabel ?? label ?? words.join();
  const { minHeight = 0, minWidth = THUMB } = styleOf(control);
  return [
    !name && "a control has no name",
    /\p{Private_Use}/u.test(name) && `${name} has an icon's glyph in its name`,
    !role && control.type !== "TextInput" && `${name} has no role`,
    role === "radio" && accessibilityState.checked === undefined && `${name} has no state`,
    role === "tab" && accessibilityState.selected === undefined && `${name} has no state`,
    Math.min(minHeight, minWidth) < THUMB && `${name} is too small`,
  ].filter(Boolean);
}

test("every control has a role, a name and a state, and is at least 48 pt", async () => {
  const isControl = (view) => (view.props.onClick || view.type === "TextInput") && isShown(view);
  const complaints = await complaintsOnTour(() => {
    expect(nativeViews(isControl)).not.toHaveLength(0);
    return nativeViews(isControl).flatMap(faultsOf);
  });

  expect(complaints).toEqual([]);
});

test("a screen reader's escape gesture closes a sheet", async () => {
  await launch({ products: [product()] });
  await tap("Country: Nigeria");
  fireEvent(screen.getByRole("radio", { name: "Ghana" }), "accessibilityEscape");

  expect(viewsOfType("Modal")).toHaveLength(0);
});

describe("a screen reader says aloud", () => {
  beforeEach(() => launch({ products: [withdrawn()] }));

  test("the verdict, the product and the reason, once", async () => {
    await checkTyped(A);

    expect(spoken()).toEqual(["Warning. Sample Cough Syrup. Failed a quality test."]);
  });

  test("the Scanner's hint and a field's error", async () => {
    await tap("Scan barcode");
    await wait(20_000);
    await tap("Type instead");
    await fill("Barcode number", "9521234543214");

    expect(spoken()).toEqual(["Hold steady, or type the number", "This number looks mistyped"]);
  });

  test("that a check failed", async () => {
    failSql(/./);
    await checkTyped(A);

    expect(spoken()).toEqual([expect.stringContaining("could not use its storage")]);
  });

  test("that a call could not be made", async () => {
    Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));
    await checkTyped(A);
    await tap(/Contact NAFDAC/);
    await tap(/Call/);

    expect(spoken().at(-1)).toContain("Nothing was sent");
  });
});
