import { Camera, PermissionStatus, type PermissionResponse } from "expo-camera";
import { useEffect, useState } from "react";
import { cameraPlatform } from "@/lib/camera";
import { useAction, type Action } from "./useAction";

type Access = "unknown" | "asking" | "granted" | "refused_once" | "denied" | "unavailable";

export interface CameraAccess {
  access: Access;
  openSettings: Action;
  askAgain: () => void;
  reportFailure: () => void;
}

function toAccess({ granted, canAskAgain }: PermissionResponse): Access {
  if (granted) return "granted";
  return canAskAgain && cameraPlatform.canPromptAgain ? "refused_once" : "denied";
}

async function requestOnFirstUse(onPrompt: () => void): Promise<PermissionResponse> {
  await cameraPlatform.prepare();
  const current = await Camera.getCameraPermissionsAsync();
  if (current.status !== PermissionStatus.UNDETERMINED) return current;
  onPrompt();
  return Camera.requestCameraPermissionsAsync();
}

const accessAfter = (request: Promise<PermissionResponse>): Promise<Access> =>
  request.then(toAccess, () => "unavailable");

export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<Access>("unknown");
  const openSettings = useAction(
    () => cameraPlatform.openSettings(),
    () =>
      "The settings could not be opened from here. Allow the camera in this device's or browser's settings.",
  );

  useEffect(() => {
    const firstAnswer = accessAfter(requestOnFirstUse(() => setAccess("asking")));
    void firstAnswer.then(setAccess);
    async function lookAgain(): Promise<void> {
      if ((await firstAnswer) !== "unavailable")
        setAccess(await accessAfter(Camera.getCameraPermissionsAsync()));
    }
    return cameraPlatform.watchPermission(() => void lookAgain());
  }, []);

  return {
    access,
    openSettings,
    askAgain: () => void accessAfter(Camera.requestCameraPermissionsAsync()).then(setAccess),
    reportFailure: () => setAccess("unavailable"),
  };
}
