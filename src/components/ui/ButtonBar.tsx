import type { ComponentProps, PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useTextWidth } from "@/hooks/useTextWidth";
import { Button } from "./Button";

// Below this, two buttons share a line only without their icons.
const ROOM_FOR_ICONS = 360;

/** Pinned in thumb's reach. Buttons share a line, and stack when large text leaves no room. */
export function ButtonBar({
  isOverCamera,
  children,
}: PropsWithChildren<{ isOverCamera?: boolean }>): ReactNode {
  const edge = isOverCamera ? "" : "border-t border-divider";
  return <View className={`flex-row flex-wrap gap-2.5 px-5.5 pb-4 pt-3 ${edge}`}>{children}</View>;
}

export function BarButton({ icon, ...props }: ComponentProps<typeof Button>): ReactNode {
  const hasRoom = useTextWidth() >= ROOM_FOR_ICONS;
  return (
    <Button
      isPinned
      icon={hasRoom ? icon : undefined}
      className="shrink grow"
      style={{ minWidth: "45%" }}
      {...props}
    />
  );
}
