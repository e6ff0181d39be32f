import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, FlatList, Platform, View, type ListRenderItem } from "react-native";
import { useTheme } from "@/context/ThemeContext";
import type { PagedRows } from "@/hooks/usePagedRows";
import { FIRST_PAGE_SIZE } from "@/utils/pager";
import { FailurePlacard } from "./Placard";

interface Props<Item> {
  rows: PagedRows<Item>;
  /** Scrolls away with the rows, which leaves them room on a small screen or with large text. */
  header: ReactElement;
  empty: ReactElement;
  keyOf: (item: Item, index: number) => string;
  renderRow: ListRenderItem<Item>;
}

export function PagedList<Item>({ rows, header, empty, keyOf, renderRow }: Props<Item>): ReactNode {
  const { colors } = useTheme();
  const { data, error, isLoading, retry, showMore } = rows;

  let standIn = empty;
  if (error) standIn = <FailurePlacard message={error} retry={retry} />;
  else if (isLoading) standIn = <ActivityIndicator aria-label="Loading" color={colors.primary} />;

  return (
    <FlatList
      data={error ? undefined : data?.items}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={<View className="grow justify-center px-5.5">{standIn}</View>}
      onEndReached={showMore}
      onEndReachedThreshold={1}
      initialNumToRender={FIRST_PAGE_SIZE}
      maxToRenderPerBatch={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      // A browser would blur the search box whenever typing shortens the list.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerClassName="grow pb-2"
    />
  );
}
