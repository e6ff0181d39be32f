import type { ReactNode } from "react";
import { TabHeader } from "@/components/navigation/Headers";
import { AboutSection } from "@/components/settings/AboutSection";
import { CatalogueSection } from "@/components/settings/CatalogueSection";
import { PreferencesSection } from "@/components/settings/PreferencesSection";
import { PrivacySection } from "@/components/settings/PrivacySection";
import { ScrollBody, TabScreen } from "@/components/ui/Screen";

export default function SettingsRoute(): ReactNode {
  return (
    <TabScreen>
      <ScrollBody>
        <TabHeader title="Settings" />
        <PreferencesSection />
        <CatalogueSection />
        <PrivacySection />
        <AboutSection />
      </ScrollBody>
    </TabScreen>
  );
}
