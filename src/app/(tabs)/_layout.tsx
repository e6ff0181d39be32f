import Tabs from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabBar } from "@/components/navigation/TabBar";

export default function TabsLayout(): ReactNode {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {/* First, so that Android's back button leads here from any other tab. */}
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
