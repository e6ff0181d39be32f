import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { SettingsProvider } from "@/context/SettingsContext";
import { ThemeProvider, useTheme } from "@/context/ThemeContext";
import { FONTS } from "@/theme/fonts";

// On a wide window the app is a centred column, as wide as a large phone.
function PhoneColumn({ children }: PropsWithChildren): ReactNode {
  const { scheme } = useTheme();
  useEffect(() => hideSplash(), []);
  return (
    <View className="flex-1 bg-canvas web:bg-chip">
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <View className="w-full max-w-120 flex-1 self-center web:bg-canvas">{children}</View>
    </View>
  );
}

/** Keeps the splash up until the fonts and the chosen theme are ready. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const [hasFonts, fontError] = useFonts(FONTS);
  if (!hasFonts && !fontError) return null;
  return (
    <SettingsProvider>
      <ThemeProvider>
        <PhoneColumn>{children}</PhoneColumn>
      </ThemeProvider>
    </SettingsProvider>
  );
}
