import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { isInForeground, onAppStateChange } from "@/lib/foreground";

export function useIsInFront(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(onAppStateChange, isInForeground) && isFocused;
}
