import type { ReactNode } from "react";
import { HistoryList } from "@/components/history/HistoryList";
import { TabScreen } from "@/components/ui/Screen";

export default function HistoryRoute(): ReactNode {
  return (
    <TabScreen>
      <HistoryList />
    </TabScreen>
  );
}
