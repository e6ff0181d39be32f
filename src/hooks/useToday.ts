import { useSyncExternalStore } from "react";
import { onAppStateChange } from "@/lib/foreground";

const startOfToday = (): number => new Date().setHours(0, 0, 0, 0);

/** Looked at again on every return to the app, so that "Today" does not outlive the day. */
export function useToday(): number {
  return useSyncExternalStore(onAppStateChange, startOfToday);
}
