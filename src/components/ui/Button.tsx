import type { ReactNode } from "react";
import { ActivityIndicator, Text, type PressableProps } from "react-native";
import { useTheme } from "@/context/ThemeContext";
import type { ColorName } from "@/theme/colors";
import type { IconName } from "@/theme/fonts";
import { CAPPED_SCALE } from "@/theme/text-scale";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { box: "bg-primary px-3 py-4", ink: "onPrimary" },
  outline: { box: "border border-outline bg-surface px-3 py-3.75", ink: "heading" },
  danger: { box: "bg-danger px-3 py-4", ink: "onDanger" },
  disabled: { box: "bg-chip px-3 py-4", ink: "muted" },
  cameraDark: { box: "bg-cameraPanel px-3 py-4", ink: "onCamera" },
  cameraLit: { box: "bg-scanLine px-3 py-4", ink: "cameraPanel" },
  cameraLight: { box: "bg-onCamera px-3 py-4", ink: "cameraPanel" },
  plain: { box: "", ink: "primary" },
  plainDanger: { box: "", ink: "danger" },
} satisfies Record<string, { box: string; ink: ColorName }>;

interface Props extends Omit<PressableProps, "onPress"> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
  /** A pinned label grows less with large text, to leave room for what scrolls. */
  isPinned?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  isBusy,
  isPinned,
  className = "",
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const { box, ink } = VARIANTS[props.disabled ? "disabled" : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control ${box} ${className}`}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-label="Working" color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        maxFontSizeMultiplier={isPinned ? CAPPED_SCALE : undefined}
        className={`shrink text-center ${isPinned ? "type-action" : "type-button"}`}
        style={{ color: colors[ink] }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
