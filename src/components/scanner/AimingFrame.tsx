import type { ReactNode } from "react";
import { View } from "react-native";
import { ScanLine } from "./ScanLine";

const CORNERS = [
  "left-0 top-0 rounded-tl-card border-l-4 border-t-4",
  "right-0 top-0 rounded-tr-card border-r-4 border-t-4",
  "bottom-0 left-0 rounded-bl-card border-b-4 border-l-4",
  "bottom-0 right-0 rounded-br-card border-b-4 border-r-4",
];

// A border wider than any screen dims all but a rounded window. Its view must clip, or iOS would
// draw it as one huge bitmap.
const DIMMER_WIDTH = 900;
const DIMMER = { inset: -DIMMER_WIDTH, borderWidth: DIMMER_WIDTH, borderRadius: DIMMER_WIDTH + 22 };

export function AimingFrame({ isSquare }: { isSquare: boolean }): ReactNode {
  return (
    <View aria-hidden className={`justify-center ${isSquare ? "size-50" : "h-50 w-4/5"}`}>
      <View className="absolute overflow-hidden border-scrim" style={DIMMER} />
      {CORNERS.map((corner) => (
        <View key={corner} className={`absolute size-11 border-onCamera ${corner}`} />
      ))}
      <ScanLine />
    </View>
  );
}
