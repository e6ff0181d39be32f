import type { ReactNode } from "react";
import { Text, View } from "react-native";

interface Props {
  label: string;
  value: string;
  isFirst?: boolean;
}

export function DetailRow({ label, value, isFirst }: Props): ReactNode {
  return (
    <View
      accessible
      className={`flex-row flex-wrap gap-x-4 border-divider py-2 ${isFirst ? "" : "border-t"}`}
    >
      <Text className="type-body shrink text-muted">{label}</Text>
      <Text selectable className="type-strong max-w-full shrink grow text-right text-heading">
        {value}
      </Text>
    </View>
  );
}
