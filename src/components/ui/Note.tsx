import type { PropsWithChildren, ReactNode } from "react";
import { Text, View } from "react-native";
import type { IconName } from "@/theme/fonts";
import { VERDICT_LOOKS } from "@/theme/verdicts";
import { Icon } from "./Icon";

const TONES = {
  danger: VERDICT_LOOKS.warning,
  caution: VERDICT_LOOKS.not_verified,
  neutral: { soft: "bg-tint border-tint", ink: "text-heading", iconColor: "primary" },
} as const;

interface Props extends PropsWithChildren {
  tone: keyof typeof TONES;
  text: string | undefined;
  title?: string;
  icon?: IconName;
}

/** Shows nothing without text, so that callers can pass a note that may not apply. */
export function Note({
  tone,
  text,
  title,
  icon = "information-circle",
  children,
}: Props): ReactNode {
  if (!text) return null;
  const { soft, ink, iconColor } = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      className={`gap-2.5 rounded-control border p-3.5 ${soft}`}
    >
      <View className="flex-row gap-2.5">
        <Icon name={icon} color={iconColor} size={22} />
        <View className="flex-1">
          {title ? <Text className={`type-strong ${ink}`}>{title}</Text> : null}
          <Text className={`type-body ${ink}`}>{text}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
