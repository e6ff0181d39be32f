import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ProductDetail } from "@/components/browse/ProductDetail";
import { MissingSubject } from "@/components/navigation/NotFound";
import { useListing } from "@/hooks/useProducts";

export default function ProductRoute(): ReactNode {
  const { barcode } = useLocalSearchParams<{ barcode: string }>();
  const query = useListing(barcode);
  const listing = query.data;
  if (listing?.product?.barcode === barcode)
    return <ProductDetail product={listing.product} catalogueDate={listing.catalogueDate} />;
  return (
    <MissingSubject
      title="Product"
      query={query}
      notFoundText="The catalogue has no product at this address."
    />
  );
}
