import { loadAsync } from "expo-font";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { ServicesContext } from "@/context/ServicesContext";
import type { Services } from "@/services";
import { FONTS } from "@/theme/fonts";

void preventAutoHideAsync();
// The fonts load while the router starts. AppFrame waits for them, and goes on if they fail.
loadAsync(FONTS).catch(() => undefined);

const routes = require.context("./app");

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
