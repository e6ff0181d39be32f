import {
  createContext,
  use,
  useEffect,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { onReconnect } from "@/lib/connection";
import { onForeground } from "@/lib/foreground";
import type { CatalogueStatus } from "@/services/catalogue.service";
import { useServices } from "./ServicesContext";

const CatalogueContext = createContext<CatalogueStatus | undefined>(undefined);

/** Keeps the catalogue current in the background, and tells screens what is stored. */
export function CatalogueProvider({ children }: PropsWithChildren): ReactNode {
  const { catalogue, updates } = useServices();
  const status = useSyncExternalStore(catalogue.status.subscribe, catalogue.status.get);

  useEffect(() => {
    const updateIfDue = (): void => void updates.updateIfDue();
    updateIfDue();
    const stops = [onForeground(updateIfDue), onReconnect(updateIfDue)];
    return () => stops.forEach((stop) => stop());
  }, [updates]);

  return <CatalogueContext value={status}>{children}</CatalogueContext>;
}

export function useCatalogueStatus(): CatalogueStatus {
  const status = use(CatalogueContext);
  if (!status) throw new Error("useCatalogueStatus needs a CatalogueProvider above it");
  return status;
}
