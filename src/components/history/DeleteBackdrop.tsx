import type { ReactNode } from "react";
import { Text, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { Icon } from "../ui/Icon";

/** Far enough that a crooked scroll deletes nothing. */
export const DELETE_DISTANCE = 110;

/** Reaches full strength at the point where letting go deletes. */
export function DeleteBackdrop({ offset }: { offset: SharedValue<number> }): ReactNode {
  const deepening = useAnimatedStyle(() => ({
    opacity: Math.min(1, -offset.get() / DELETE_DISTANCE),
  }));
  return (
    <Animated.View aria-hidden style={[{ flex: 1 }, deepening]}>
      <View className="m-0.5 flex-1 flex-row items-center justify-end gap-2 rounded-card bg-danger px-5">
        <Icon name="trash-outline" color="onDanger" />
        <Text className="type-button text-onDanger">Delete</Text>
      </View>
    </Animated.View>
  );
}
