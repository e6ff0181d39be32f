import type { Product } from "@hakika/core/product";
import { useCallback } from "react";
import { useServices } from "@/context/ServicesContext";
import type { Listing, Page, ProductFilter, Range } from "@/types/list";
import { useLiveQuery, type Query } from "./useLiveQuery";
import { usePagedRows, type PagedRows } from "./usePagedRows";

export function useProducts({ market, category, search }: ProductFilter): PagedRows<Product> {
  const { browse, catalogue } = useServices();
  const loadPage = useCallback(
    (range: Range): Promise<Page<Product>> => browse({ market, category, search }, range),
    [browse, market, category, search],
  );
  return usePagedRows(loadPage, catalogue.subscribe);
}

export function useListing(barcode: string): Query<Listing> {
  const { catalogue } = useServices();
  const load = useCallback(() => catalogue.find(barcode), [catalogue, barcode]);
  return useLiveQuery(load, catalogue.subscribe);
}
