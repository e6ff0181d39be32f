import type { Product } from "@hakika/core/product";
import type { ReactNode } from "react";
import type { Code } from "@/types/history";
import { listDetails, productName } from "@/utils/product-details";
import { Card } from "../ui/Card";
import { DetailRow } from "../ui/DetailRow";
import { Heading } from "../ui/Heading";

export function DetailsCard({ barcode, pack, product }: Code & { product?: Product }): ReactNode {
  return (
    <Card className="pb-1.5 pt-4">
      <Heading size="section" className="pb-2">
        {productName(product)}
      </Heading>
      {listDetails({ barcode, pack }, product).map(([label, value]) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
    </Card>
  );
}
