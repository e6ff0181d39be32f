import type { ReactNode } from "react";
import { Image, Text, View } from "react-native";
import darkLogo from "@/assets/images/logo-dark.png";
import lightLogo from "@/assets/images/logo-light.png";
import { useTheme } from "@/context/ThemeContext";
import { CAPPED_SCALE } from "@/theme/text-scale";
import { CountrySelector } from "../country/CountrySelector";

const LOGO_SIZE = { width: 34, height: 34 };

export function HomeHeader(): ReactNode {
  const { scheme } = useTheme();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 pt-4">
      <View className="flex-row items-center gap-2">
        <Image
          source={scheme === "dark" ? darkLogo : lightLogo}
          style={LOGO_SIZE}
          fadeDuration={0}
          aria-hidden
        />
        <Text maxFontSizeMultiplier={CAPPED_SCALE} className="type-lead text-heading">
          Hakika
        </Text>
      </View>
      <CountrySelector />
    </View>
  );
}
