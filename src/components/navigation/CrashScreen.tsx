import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { FailurePlacard } from "../ui/Placard";
import { FullScreen, ScrollBody } from "../ui/Screen";
import { AppFrame } from "./AppFrame";
import { TabHeader } from "./Headers";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppFrame>
      <FullScreen>
        <ScrollBody>
          <TabHeader title="Something went wrong" />
          <FailurePlacard
            message="Hakika could not show this screen. Your history is still on this phone."
            retry={() => void retry()}
          />
        </ScrollBody>
      </FullScreen>
    </AppFrame>
  );
}
