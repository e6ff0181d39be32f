import "../global.css";
import type { ReactNode } from "react";
import { AppFrame } from "@/components/navigation/AppFrame";
import { RootStack } from "@/components/navigation/RootStack";
import { CatalogueProvider } from "@/context/CatalogueContext";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";

export default function AppLayout(): ReactNode {
  return (
    <AppFrame>
      <CatalogueProvider>
        <RootStack />
      </CatalogueProvider>
    </AppFrame>
  );
}
