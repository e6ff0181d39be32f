import type { Page, Range } from "@/types/list";
import { createSignal, type Subscribe } from "./observable";

/** The rows that fill a phone's screen. A new filter paints these before it mounts any others. */
export const FIRST_PAGE_SIZE = 7;
const PAGE_SIZE = 30;

export interface Pager<Item> {
  /** All the rows asked for so far. Reads only those that it does not hold yet. */
  load: () => Promise<Page<Item>>;
  extend: () => void;
  subscribe: Subscribe;
}

export function createPager<Item>(
  loadPage: (range: Range) => Promise<Page<Item>>,
  onSourceChange: Subscribe,
): Pager<Item> {
  const extended = createSignal();
  let requestedRowCount = FIRST_PAGE_SIZE;
  let cache: { items: Item[] } = { items: [] };

  return {
    async load() {
      // A source change replaces `cache`, so a stale page is written only to the discarded one.
      const cacheAtStart = cache;
      const { items } = cacheAtStart;
      const page = await loadPage({
        offset: items.length,
        limit: requestedRowCount - items.length,
      });
      cacheAtStart.items = [...items, ...page.items];
      return { ...page, items: cacheAtStart.items };
    },

    extend() {
      if (cache.items.length < requestedRowCount) return;
      requestedRowCount += PAGE_SIZE;
      extended.emit();
    },

    subscribe(listener) {
      const unsubscribers = [
        extended.subscribe(listener),
        onSourceChange(() => {
          cache = { items: [] };
          listener();
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
