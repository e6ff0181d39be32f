import { lazy, Suspense, useDeferredValue, type ReactNode } from "react";
import { TabHeader } from "@/components/navigation/Headers";
import { ScrollBody, TabScreen } from "@/components/ui/Screen";

// Only this tab needs the gesture and animation libraries, a third of all the app's code.
const HistoryList = lazy(async () => ({
  default: (await import("@/components/history/HistoryList")).HistoryList,
}));

export default function HistoryRoute(): ReactNode {
  // Deferred rendering replaces a Suspense fallback, because React shows one for at least 300 ms.
  const isPastFirstFrame = useDeferredValue(true, false);
  return (
    <TabScreen>
      <Suspense>
        {isPastFirstFrame ? (
          <HistoryList />
        ) : (
          <ScrollBody>
            <TabHeader title="History" />
          </ScrollBody>
        )}
      </Suspense>
    </TabScreen>
  );
}
