import {
  createContext,
  use,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import type { Settings } from "@/services/settings.service";
import { useServices } from "./ServicesContext";

const SettingsContext = createContext<Settings | undefined>(undefined);

/** Shows nothing until the settings are read, so that a dark launch never flashes light. */
export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const { subscribe, get } = useServices().settings.current;
  const settings = useSyncExternalStore(subscribe, get);
  return settings && <SettingsContext value={settings}>{children}</SettingsContext>;
}

export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (!settings) throw new Error("useSettings needs a SettingsProvider above it");
  return settings;
}
