import { openSettings } from "expo-linking";
import type { CameraPlatform } from "@/types/camera";
import { onForeground } from "./foreground";

export const cameraPlatform: CameraPlatform = {
  // The decoder is built in, and a missing camera shows when the preview fails to start.
  prepare: () => Promise.resolve(),
  openSettings,
  canPromptAgain: true,
  watchPermission: onForeground,
};
