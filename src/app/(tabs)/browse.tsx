import type { ReactNode } from "react";
import { ProductList } from "@/components/browse/ProductList";
import { TabScreen } from "@/components/ui/Screen";

export default function BrowseRoute(): ReactNode {
  return (
    <TabScreen>
      <ProductList />
    </TabScreen>
  );
}
