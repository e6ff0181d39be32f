import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";
import { useTheme } from "@/context/ThemeContext";

const MODAL = { presentation: "fullScreenModal", animation: "slide_from_bottom" } as const;

export function RootStack(): ReactNode {
  const { scheme, colors } = useTheme();
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.canvas } }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="scanner" options={MODAL} />
        <Stack.Screen name="manual-entry" options={MODAL} />
        {/* A verdict is there at once, and never slides or fades in. */}
        <Stack.Screen name="result/[id]" options={{ animation: "none" }} />
      </Stack>
    </ThemeProvider>
  );
}
