import { useCallback } from "react";
import { useServices } from "@/context/ServicesContext";
import type { CheckResult } from "@/types/history";
import { useAction, type Action } from "./useAction";
import { useLiveQuery } from "./useLiveQuery";

interface WithdrawalAlerts {
  alerts: CheckResult[];
  /** Takes the product's barcode. */
  dismiss: Action<string>;
}

export function useWithdrawalAlerts(): WithdrawalAlerts {
  const { history } = useServices();
  const load = useCallback(() => history.alerts(), [history]);
  return {
    alerts: useLiveQuery(load, history.subscribe).data ?? [],
    dismiss: useAction((barcode: string) => history.dismissAlerts(barcode)),
  };
}
