import type { ReactNode } from "react";
import type { IconName } from "@/theme/fonts";
import { RAISED } from "./Card";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  isOverCamera?: boolean;
}

export function RoundButton({ label, icon, onPress, isOverCamera }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`items-center justify-center rounded-pill ${isOverCamera ? "bg-cameraPanel" : RAISED}`}
    >
      <Icon name={icon} color={isOverCamera ? "onCamera" : "heading"} size={22} />
    </Touchable>
  );
}
