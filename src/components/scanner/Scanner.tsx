import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import { useCheck } from "@/hooks/useCheck";
import { useIsInFront } from "@/hooks/useIsInFront";
import { SubHeader } from "../navigation/Headers";
import { Card } from "../ui/Card";
import { FailurePlacard } from "../ui/Placard";
import { FullScreen, ScrollBody } from "../ui/Screen";
import { CameraObstacle } from "./CameraObstacle";
import { Viewfinder } from "./Viewfinder";

const typeInstead = (): void => router.replace("/manual-entry");

export function Scanner({ squareOnly }: { squareOnly: boolean }): ReactNode {
  const camera = useCameraAccess();
  const isInFront = useIsInFront();
  const { check, failure } = useCheck("camera");

  if (failure || (camera.access !== "granted" && camera.access !== "unknown")) {
    return (
      <FullScreen>
        <SubHeader title="Scan barcode" isModal />
        <ScrollBody>
          <View className="grow justify-center pb-16">
            <Card>
              {failure ? (
                <FailurePlacard {...failure} />
              ) : (
                <CameraObstacle camera={camera} onTypeInstead={typeInstead} />
              )}
            </Card>
          </View>
        </ScrollBody>
      </FullScreen>
    );
  }
  if (camera.access === "unknown" || !isInFront) return <View className="flex-1 bg-cameraPanel" />;
  return (
    <Viewfinder
      squareOnly={squareOnly}
      onCode={check}
      onFailure={camera.reportFailure}
      onTypeInstead={typeInstead}
    />
  );
}
