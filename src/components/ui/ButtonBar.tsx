import type { ComponentProps, PropsWithChildren, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "./Button";

// Below this, two buttons share a line only without their icons.
const ROOM_FOR_ICONS = 360;

/** Pinned in thumb's reach. Buttons share a line, and stack when large text leaves no room. */
export function ButtonBar({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-2.5 px-5.5 pb-4 pt-2.5">{children}</View>;
}

export function BarButton({ icon, ...props }: ComponentProps<typeof Button>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Button
      icon={width / fontScale >= ROOM_FOR_ICONS ? icon : undefined}
      className="shrink grow"
      style={{ minWidth: "45%" }}
      {...props}
    />
  );
}
