import type { ReactNode } from "react";
import type { CameraAccess } from "@/hooks/useCameraAccess";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";
import { Placard } from "../ui/Placard";

interface Props {
  camera: CameraAccess;
  onTypeInstead: () => void;
}

export function CameraObstacle({ camera, onTypeInstead }: Props): ReactNode {
  const { access, openSettings, askAgain } = camera;
  if (access === "unavailable") {
    return (
      <Placard
        icon="videocam-off-outline"
        title="The camera did not start"
        text="This device may have no camera, or another app may be using it."
      >
        <Button label="Type barcode instead" onPress={onTypeInstead} />
      </Placard>
    );
  }
  return (
    <Placard
      icon="camera-outline"
      title="Allow the camera to scan"
      text="Hakika uses the camera only to read barcodes. No picture is saved or sent."
    >
      <Note tone="caution" text={openSettings.error} />
      {access === "refused_once" && <Button label="Allow camera" onPress={askAgain} />}
      {access !== "asking" && (
        <Button
          label="Open settings"
          variant={access === "denied" ? "primary" : "outline"}
          onPress={openSettings.run}
        />
      )}
      <Button label="Type barcode instead" variant="outline" onPress={onTypeInstead} />
    </Placard>
  );
}
