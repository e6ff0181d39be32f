import type { ReactNode } from "react";
import { useTheme } from "@/context/ThemeContext";
import type { ColorName } from "@/theme/colors";
import { Ionicons, type IconName } from "@/theme/fonts";

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Always beside words or inside a named control, so screen readers skip it. */
export function Icon({ name, color = "primary", size = 20 }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
