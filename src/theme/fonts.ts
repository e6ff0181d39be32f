import createIconSet from "@expo/vector-icons/createIconSet";
import type { FontSource } from "expo-font";
import PlusJakartaSans_500Medium from "@/assets/fonts/trimmed/500Medium.ttf";
import PlusJakartaSans_700Bold from "@/assets/fonts/trimmed/700Bold.ttf";
import PlusJakartaSans_800ExtraBold from "@/assets/fonts/trimmed/800ExtraBold.ttf";
import glyphs from "@/assets/fonts/trimmed/glyphs.json";
import icons from "@/assets/fonts/trimmed/icons.ttf";

export type IconName = keyof typeof glyphs;

export const Ionicons = createIconSet<IconName, string>(glyphs, "HakikaIonicons", icons);

export const FONTS: Record<string, FontSource> = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
  ...Ionicons.font,
};
