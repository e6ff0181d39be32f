import type { ReactNode } from "react";
import { OutOfDateNote } from "@/components/catalogue/OutOfDateNote";
import { CatalogueStatusLine } from "@/components/home/CatalogueStatusLine";
import { HomeHeader } from "@/components/home/HomeHeader";
import { RecentChecks } from "@/components/home/RecentChecks";
import { ScanCard } from "@/components/home/ScanCard";
import { WithdrawalAlerts } from "@/components/home/WithdrawalAlerts";
import { Heading } from "@/components/ui/Heading";
import { ScrollBody, TabScreen } from "@/components/ui/Screen";

export default function HomeRoute(): ReactNode {
  return (
    <TabScreen>
      <ScrollBody>
        <HomeHeader />
        <WithdrawalAlerts />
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
