import type { Product } from "@hakika/core/product";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CATEGORY_ICONS } from "@/theme/categories";
import { VERDICT_LOOKS } from "@/theme/verdicts";
import { BATCH_ALERT_MARK } from "@/utils/notice-wording";
import { ListRow } from "../ui/ListRow";

export function ProductRow({ product }: { product: Product }): ReactNode {
  const { barcode, name, brand, packSize, category, status, batchNotices } = product;
  const warning = status === "withdrawn" ? VERDICT_LOOKS.warning : undefined;
  const noticeMark = batchNotices?.length ? BATCH_ALERT_MARK : undefined;
  return (
    <View className="px-5.5 pb-3.5">
      <ListRow
        testID="product-row"
        title={name}
        caption={packSize ? `${brand} · ${packSize}` : brand}
        icon={warning?.icon ?? CATEGORY_ICONS[category]}
        tile={warning}
        mark={warning ? "Withdrawn" : noticeMark}
        onPress={() => router.navigate({ pathname: "/product/[barcode]", params: { barcode } })}
      />
    </View>
  );
}
