import { useRef, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import { OutOfDateNote } from "@/components/catalogue/OutOfDateNote";
import { CatalogueStatusLine } from "@/components/home/CatalogueStatusLine";
import { HomeHeader } from "@/components/home/HomeHeader";
import { RecentChecks } from "@/components/home/RecentChecks";
import { ScanCard } from "@/components/home/ScanCard";
import { WithdrawalAlerts } from "@/components/home/WithdrawalAlerts";
import { Heading } from "@/components/ui/Heading";
import { ScrollBody, TabScreen } from "@/components/ui/Screen";

export default function HomeRoute(): ReactNode {
  const page = useRef<ScrollView>(null);
  return (
    <TabScreen>
      <ScrollBody ref={page}>
        <HomeHeader />
        <WithdrawalAlerts page={page} />
        <Heading size="title" className="pb-1">
          {"Check it before\nyou buy it."}
        </Heading>
        <ScanCard />

        <OutOfDateNote />
        <CatalogueStatusLine />
        <RecentChecks />
      </ScrollBody>
    </TabScreen>
  );
}
