import { router } from "expo-router";
import { useCallback } from "react";
import { useServices } from "@/context/ServicesContext";
import { shareText } from "@/lib/share";
import { composeSharedText } from "@/services/shared-text";
import type { CheckResult } from "@/types/history";
import { useAction, type Action } from "./useAction";
import { useLiveQuery, type Query } from "./useLiveQuery";

export function useResult(id: string): Query<CheckResult | undefined> {
  const { history } = useServices();
  const load = useCallback(() => history.find(id), [history, id]);
  return useLiveQuery(load, history.subscribe, history.held(id));
}

export function useOpenResult(): (result: CheckResult) => void {
  const { history } = useServices();
  return (result) => {
    history.hold(result);
    router.navigate({ pathname: "/result/[id]", params: { id: result.id } });
  };
}

export function useShareResult(): Action<CheckResult, "offered" | "copied"> {
  return useAction(
    (result: CheckResult) => shareText(composeSharedText(result)),
    () => "The result could not be shared from this device.",
  );
}
