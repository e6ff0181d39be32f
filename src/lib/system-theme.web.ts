import type { Theme, ThemeChoice } from "@/theme/themes";

/** Sheets are drawn outside the app's root, so the colours go on the document as well. */
export function applyToSystem(_choice: ThemeChoice, theme: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = theme.scheme;
  for (const [name, color] of Object.entries(theme.variables)) style.setProperty(name, color);
}
