import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { Theme, ThemeChoice } from "@/theme/themes";

/** Carries the theme to what the system draws: the keyboard, the share sheet, the window. */
export function applyToSystem(choice: ThemeChoice, theme: Theme): void {
  Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
  void setBackgroundColorAsync(theme.colors.canvas);
}
