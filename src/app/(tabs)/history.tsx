import { lazy, Suspense, type ReactNode } from "react";
import { TabScreen } from "@/components/ui/Screen";

// Only this tab needs the gesture and animation libraries, a third of all the app's code.
const HistoryList = lazy(async () => ({
  default: (await import("@/components/history/HistoryList")).HistoryList,
}));

export default function HistoryRoute(): ReactNode {
  return (
    <TabScreen>
      <Suspense>
        <HistoryList />
      </Suspense>
    </TabScreen>
  );
}
