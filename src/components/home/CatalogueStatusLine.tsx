import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { useCatalogue } from "@/hooks/useCatalogue";
import { formatDate } from "@/utils/dates";
import { countOf } from "@/utils/names";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Note } from "../ui/Note";

export function CatalogueStatusLine(): ReactNode {
  const { stored, error, retry } = useCatalogue();
  if (error) {
    return (
      <Note tone="danger" icon="alert-circle" title="Catalogue not loaded" text={error}>
        <Button label="Try again" icon="refresh" variant="outline" onPress={retry} />
      </Note>
    );
  }
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name={stored ? "cloud-done-outline" : "hourglass-outline"} color="muted" size={17} />
      <Text className="type-caption shrink text-muted">
        {stored
          ? `${countOf(stored.productCount, "product")} · updated ${formatDate(stored.updatedAt)}`
          : "Loading the catalogue…"}
      </Text>
    </View>
  );
}
