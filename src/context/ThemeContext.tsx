import { VariableContextProvider } from "nativewind";
import { createContext, use, useLayoutEffect, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { applyToSystem } from "@/lib/system-theme";
import { THEMES, type Theme } from "@/theme/themes";
import { useSettings } from "./SettingsContext";

const ThemeContext = createContext<Theme | undefined>(undefined);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const choice = useSettings().theme;
  const deviceScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[choice === "system" ? deviceScheme : choice];
  useLayoutEffect(() => applyToSystem(choice, theme), [choice, theme]);

  return (
    <ThemeContext value={theme}>
      <VariableContextProvider value={theme.variables}>{children}</VariableContextProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error("useTheme needs a ThemeProvider above it");
  return theme;
}
