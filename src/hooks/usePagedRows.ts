import { useMemo } from "react";
import type { Page, Range } from "@/types/list";
import type { Subscribe } from "@/utils/observable";
import { createPager } from "@/utils/pager";
import { useLiveQuery, type Query } from "./useLiveQuery";

export interface PagedRows<Item> extends Query<Page<Item>> {
  showMore: () => void;
}

/** A live list read a page at a time. A new `loadPage` starts it from the top. */
export function usePagedRows<Item>(
  loadPage: (range: Range) => Promise<Page<Item>>,
  subscribe: Subscribe,
): PagedRows<Item> {
  const pager = useMemo(() => createPager(loadPage, subscribe), [loadPage, subscribe]);
  return { ...useLiveQuery(pager.load, pager.subscribe), showMore: pager.extend };
}
