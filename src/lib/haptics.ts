import type { Verdict } from "@hakika/core/vocabulary";
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

/** One tap for a read, a stutter for a Warning. */
export function vibrateFor(verdict: Verdict): void {
  const vibration =
    verdict === "warning"
      ? notificationAsync(NotificationFeedbackType.Error)
      : impactAsync(ImpactFeedbackStyle.Heavy);
  // Not every device has a motor.
  vibration.catch(() => undefined);
}
