import type { Page, Range } from "@/types/list";
import { createSignal, type Subscribe } from "./observable";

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
  let wanted = PAGE_SIZE;
  let cache: { items: Item[] } = { items: [] };

  return {
    async load() {
      const filling = cache;
      const { items } = filling;
      const page = await loadPage({ offset: items.length, limit: wanted - items.length });
      filling.items = [...items, ...page.items];
      return { ...page, items: filling.items };
    },

    extend() {
      if (cache.items.length < wanted) return;
      wanted += PAGE_SIZE;
      extended.emit();
    },

    subscribe(listener) {
      const stops = [
        extended.subscribe(listener),
        onSourceChange(() => {
          cache = { items: [] };
          listener();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
