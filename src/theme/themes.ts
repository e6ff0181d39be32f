import { DARK, LIGHT, type Colors } from "./colors";

type Scheme = "light" | "dark";
export type ThemeChoice = Scheme | "system";

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  /** The same colours, as the CSS variables that class names refer to. */
  variables: Record<`--${string}`, string>;
}

function createTheme(scheme: Scheme, colors: Colors): Theme {
  const variables = Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
  );
  return { scheme, colors, variables };
}

export const THEMES: Record<Scheme, Theme> = {
  light: createTheme("light", LIGHT),
  dark: createTheme("dark", DARK),
};
