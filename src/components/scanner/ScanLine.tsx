import { useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, Animated, Easing, Platform, View } from "react-native";

const SWEEP = { inputRange: [0, 0.25, 0.75, 1], outputRange: [0, 60, -60, 0] };
const LAP = {
  toValue: 1,
  duration: 3200,
  easing: Easing.linear,
  useNativeDriver: Platform.OS !== "web",
};

// React Native's own driver is enough here, and keeps Reanimated's start-up off the way to a verdict.
export function ScanLine(): ReactNode {
  const [lap] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const sweep = Animated.loop(Animated.timing(lap, LAP));
    const started = AccessibilityInfo.isReduceMotionEnabled().then(
      (isStill) => isStill || sweep.start(),
    );
    return () => void started.then(() => sweep.stop());
  }, [lap]);

  return (
    <Animated.View style={{ transform: [{ translateY: lap.interpolate(SWEEP) }] }}>
      <View className="mx-9 h-0.5 rounded-pill bg-scanLine" />
    </Animated.View>
  );
}
