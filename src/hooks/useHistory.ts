import { useCallback } from "react";
import { useServices } from "@/context/ServicesContext";
import type { CheckResult, HistoryFilter } from "@/types/history";
import type { Page, Range } from "@/types/list";
import { useAction, type Action } from "./useAction";
import { useLiveQuery, type Query } from "./useLiveQuery";
import { usePagedRows, type PagedRows } from "./usePagedRows";

const RECENT: Range = { offset: 0, limit: 3 };

export function useHistory({ verdict, search }: HistoryFilter): PagedRows<CheckResult> {
  const { history } = useServices();
  const loadPage = useCallback(
    (range: Range) => history.list({ verdict, search }, range),
    [history, verdict, search],
  );
  return usePagedRows(loadPage, history.subscribe);
}

export function useRecentChecks(): Query<Page<CheckResult>> {
  const { history } = useServices();
  const load = useCallback(() => history.list({ search: "" }, RECENT), [history]);
  return useLiveQuery(load, history.subscribe);
}

export function useDeleteCheck(onDeleted?: () => void): Action<string> {
  const { history } = useServices();
  return useAction((id: string) => history.remove(id).then(onDeleted));
}

export function useClearHistory(onCleared: () => void): Action {
  const { history } = useServices();
  return useAction(() => history.clear().then(onCleared));
}
