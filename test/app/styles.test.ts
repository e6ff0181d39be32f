import "@/global.css";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { VariableContextProvider } from "nativewind";
import { createElement } from "react";
import { Text } from "react-native";
import NATIVE_STYLES from "react-native/Libraries/Components/View/ReactNativeStyleAttributes";
import { LIGHT } from "@/theme/colors";
import { FONTS } from "@/theme/fonts";
import { THEMES } from "@/theme/themes";
import { product } from "../support/catalogue";
import { fill, launch, tap, wait } from "./support/app";
import { usedClassNames } from "./support/class-names";
import { phone } from "./support/phone";
import { complaintsOnTour } from "./support/tour";
import { ancestors, isShown, nativeViews, styleOf, textOf } from "./support/view";

// Phones draw no focus ring that this could remove.
const FOR_BROWSERS = ["outline-none"];

function resolve(className, { variables } = THEMES.light) {
  const text = createElement(Text, { className });
  render(createElement(VariableContextProvider, { value: variables }, text));
  return styleOf(screen.root);
}

describe("a class name", () => {
  // States are tried on real controls below.
  const classNames = usedClassNames().filter((name) => !/^(active|focus|web):/.test(name));

  test("in the app always gives a style that phones know", () => {
    const hasEffect = (name) =>
      Object.entries(resolve(name)).some(([key, value]) => key in NATIVE_STYLES && value != null);

    expect(classNames.length).toBeGreaterThan(100);
    expect(classNames.filter((name) => !hasEffect(name) && !FOR_BROWSERS.includes(name))).toEqual(
      [],
    );
  });

  test("for a length counts in steps of 4 pt", () => {
    const lengths = classNames.filter((name) => /-[\d.]+$/.test(name));
    for (const name of lengths.filter((each) => !/^(flex|border|opacity|z)-/.test(each))) {
      const points = Number(name.split("-").at(-1)) * (name.startsWith("-") ? -4 : 4);
      expect([name, ...new Set(Object.values(resolve(name)))]).toEqual([name, points]);
    }
  });

  test.each(Object.values(THEMES))("for a colour takes it from the $scheme theme", (theme) => {
    const properties = { bg: "backgroundColor", text: "color", border: "borderColor" };
    const colours = classNames.map((name) => name.split("-")).filter(([, key]) => key in LIGHT);

    expect(colours).not.toHaveLength(0);
    for (const [kind, key] of colours)
      expect(resolve(`${kind}-${key}`, theme)).toEqual({ [properties[kind]]: theme.colors[key] });
  });

  test.each([
    ["type-verdict", { fontFamily: "PlusJakartaSans_800ExtraBold", fontSize: 30, lineHeight: 36 }],
    ["type-body", { fontFamily: "PlusJakartaSans_500Medium", fontSize: 15, lineHeight: 21 }],
    ["lifted", { boxShadow: [{ color: "#0b1c5a0f", offsetX: 0, offsetY: 3, blurRadius: 10 }] }],
    ["rounded-card border", { borderRadius: 22, borderWidth: 1 }],
  ])("such as %s gives its values in points", (className, style) => {
    expect(resolve(className)).toMatchObject(style);
  });
});

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function groundOf(view) {
  const [parent] = ancestors(view);
  const fillsParent = (other) => styleOf(other).inset === 0 && ancestors(other)[0] === parent;
  const behind = styleOf(parent).backgroundColor ? parent : nativeViews(fillsParent, parent)[0];
  return (behind && styleOf(behind).backgroundColor) ?? groundOf(parent);
}

// Unlike in a browser, text inherits nothing from the views around it.
function textFaults(view) {
  const { color, fontFamily, fontSize, lineHeight } = styleOf(view);
  const ground = groundOf(view);
  const levels = [color ?? ground, ground].map((hex) => luminance(hex) + 0.05);
  const leading = lineHeight / fontSize;
  return [
    !(fontFamily in FONTS) && "has no bundled font",
    view.type === "Text" && !(leading > 1.15 && leading < 1.5) && "has no fitting line height",
    Math.max(...levels) / Math.min(...levels) < 4.5 && "is too faint",
  ];
}

function viewFaults(view) {
  const { borderWidth, overflow, paddingInline, paddingBlock } = styleOf(view);
  const isField = view.type === "TextInput";
  return [
    ...((isField || view.type === "Text") && isShown(view) ? textFaults(view) : []),
    Object.entries(view.props).some(([prop, value]) => /className$/i.test(prop) && value) &&
      "ignores its class names",
    isField && (paddingInline || paddingBlock) && "has padding that Android's fields ignore",
    borderWidth > 20 && overflow !== "hidden" && "has a border that iOS draws as a huge bitmap",
  ]
    .filter(Boolean)
    .map((fault) => `${view.type} "${textOf(view).slice(0, 30)}" ${fault}`);
}

test.each(["light", "dark"])("every view of every screen is fully styled in %s", async (scheme) => {
  phone.deviceScheme = scheme;

  expect(await complaintsOnTour(() => nativeViews().flatMap(viewFaults))).toEqual([]);
});

describe("on screen", () => {
  beforeEach(() => launch({ products: [product()] }));

  test("a control dims while a finger is on it", async () => {
    const button = screen.getByRole("tab", { name: "Home" });
    const touch = { persist() {}, nativeEvent: {}, currentTarget: { measure() {} } };
    fireEvent(button, "responderGrant", touch);
    expect(button).toHaveStyle({ opacity: 0.85 });

    fireEvent(button, "responderRelease", touch);
    await wait(200);
    expect(styleOf(button).opacity).toBeUndefined();
  });

  test("a field's border shows focus and errors, and the field is never remounted", async () => {
    await tap("Type barcode");
    const field = screen.getByLabelText("Barcode number");
    expect(field).toHaveStyle({ borderColor: LIGHT.outline, textAlign: "center", fontSize: 21 });

    fireEvent(field, "focus");
    expect(field).toHaveStyle({ borderColor: LIGHT.primary });
    await fill("Barcode number", "x");
    expect(field).toHaveStyle({ borderColor: LIGHT.danger });
    await fill("Barcode number", "");
    expect(field).toHaveStyle({ borderColor: LIGHT.primary });
    expect(field).toBeOnTheScreen();
  });

  test("a scrolling page and a list style their contents", async () => {
    const contents = () =>
      nativeViews((view) => view.type === "RCTScrollView" && isShown(view)).map(
        ({ props }) => props.contentContainerStyle,
      );
    expect(contents()).toMatchObject([{ flexGrow: 1, gap: 14, paddingInline: 22 }]);

    await tap("Browse", "tab");
    expect(contents()).toMatchObject([{ flexGrow: 1 }, { gap: 8, paddingInline: 22 }]);
  });
});
