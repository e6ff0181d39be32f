import type { Product } from "@hakika/core/product";
import { CATEGORIES, type Category } from "@hakika/core/vocabulary";
import { useState, type ReactElement, type ReactNode } from "react";
import { Text, View } from "react-native";
import { useSettings } from "@/context/SettingsContext";
import { useProducts } from "@/hooks/useProducts";
import type { Tally } from "@/types/list";
import { CATEGORY_NAMES, countOf } from "@/utils/names";
import { CountrySelector } from "../country/CountrySelector";
import { TabHeader } from "../navigation/Headers";
import { Button } from "../ui/Button";
import { FilterChips } from "../ui/FilterChips";
import { PagedList } from "../ui/PagedList";
import { Placard } from "../ui/Placard";
import { SearchBox } from "../ui/SearchBox";
import { ProductRow } from "./ProductRow";

// Rows hold no state, so keying them by place lets each keystroke reuse the views on screen.
const placeOf = (_product: Product, index: number): string => String(index);
const nameOf = (category: Category): string => CATEGORY_NAMES[category];
const renderRow = ({ item }: { item: Product }): ReactElement => <ProductRow product={item} />;
const describe = ({ count, isExact }: Tally): string =>
  `${isExact ? "" : "Over "}${countOf(count, "product")}`;

export function ProductList(): ReactNode {
  const market = useSettings().lastCountryUsed;
  const [category, setCategory] = useState<Category>();
  const [search, setSearch] = useState("");
  const rows = useProducts({ market, category, search });
  const tally = rows.data?.tally;

  function showAll(): void {
    setCategory(undefined);
    setSearch("");
  }

  const header = (
    <View className="gap-2.5 pb-3 pt-1">
      <View className="px-5.5">
        <TabHeader title="Browse">
          <CountrySelector />
        </TabHeader>
      </View>
      <SearchBox label="Search name or brand" value={search} onChange={setSearch} />
      <FilterChips
        label="Category"
        values={CATEGORIES}
        nameOf={nameOf}
        chosen={category}
        onChoose={setCategory}
      />
      {tally && (
        <Text role="status" className="type-eyebrow px-5.5 text-muted">
          {describe(tally)}
        </Text>
      )}
    </View>
  );
  const empty = (
    <Placard icon="search-outline" text="No products match">
      <Button label="Show all products" variant="outline" onPress={showAll} />
    </Placard>
  );

  return (
    <PagedList rows={rows} header={header} empty={empty} keyOf={placeOf} renderRow={renderRow} />
  );
}
