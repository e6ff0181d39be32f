import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { ServicesContext } from "@/context/ServicesContext";
import type { Services } from "@/services";

void preventAutoHideAsync();

const routes = require.context("./app");

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
