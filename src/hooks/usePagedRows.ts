import { useEffect, useMemo } from "react";
import type { Page, Range } from "@/types/list";
import type { Subscribe } from "@/utils/observable";
import { createPager, FIRST_PAGE_SIZE } from "@/utils/pager";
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
  const query = useLiveQuery(pager.load, pager.subscribe);
  // Page 2 cannot rely on onEndReached: FlatList fires it once per content height, and the first
  // pages of two filters can have the same height.
  useEffect(() => {
    if (query.data?.items.length === FIRST_PAGE_SIZE) pager.extend();
  }, [query.data, pager]);
  return { ...query, showMore: pager.extend };
}
