import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

/** Native views in the tree, also those on screens underneath. */
export const nativeViews = (matches = () => true, within = screen.UNSAFE_root) =>
  within.findAll((node) => typeof node.type === "string" && matches(node));

export const viewsOfType = (name) => nativeViews(({ type }) => type === name);

export const isShown = (node) => !isHiddenFromAccessibility(node);

export const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};

export const textOf = (node) =>
  typeof node === "string" ? node : node.children.map(textOf).join("");

/** The screen in front. */
export const page = () => nativeViews((node) => node.props.role === "main" && isShown(node)).at(-1);

export const banner = () => screen.getByTestId("verdict");

export const verdict = () => /^(Verified|Warning|Not verified)/.exec(textOf(banner()))?.[0];

export const historyRows = () => screen.queryAllByTestId("history-row");
export const productRows = () => screen.queryAllByTestId("product-row");

/** The value that a screen reader reads out together with this label. */
export function detail(label) {
  const isRow = ({ type, props }) => type === "View" && props.accessible;
  const row = closest(screen.getByText(label), isRow);
  return textOf(row).slice(label.length);
}

/** A moment's day in this machine's time zone, as the app words it. */
export const dayOf = (moment) =>
  new Date(moment).toLocaleDateString("en-GB", { dateStyle: "long" });

export const closest = (node, matches) => (matches(node) ? node : closest(node.parent, matches));

/** The native views around this one, innermost first, as far as the window that it is in. */
export function ancestors({ parent }) {
  if (!parent || parent.type === "Modal") return [];
  return typeof parent.type === "string" ? [parent, ...ancestors(parent)] : ancestors(parent);
}

export const count = () => textOf(screen.getByText(/^\d+ products?$/));
