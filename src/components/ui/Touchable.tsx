import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

/** Every control is built on this: a thumb-sized target that dims when pressed. */
export function Touchable({
  className = "",
  role = "button",
  ...props
}: PressableProps): ReactNode {
  return (
    <Pressable
      role={role}
      className={`min-h-12 min-w-12 active:opacity-85 ${className}`}
      {...props}
    />
  );
}
