import type { ReactNode } from "react";
import { ScrollView, Text, View } from "react-native";
import { Touchable } from "./Touchable";

interface Props<Value> {
  label: string;
  values: readonly Value[];
  nameOf: (value: Value) => string;
  /** Undefined is "All". */
  chosen: Value | undefined;
  onChoose: (value: Value | undefined) => void;
}

export function FilterChips<Value extends string>({
  label,
  values,
  nameOf,
  chosen,
  onChoose,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5.5"
      >
        {[undefined, ...values].map((value) => (
          <Touchable
            key={value ?? "all"}
            role="radio"
            aria-checked={value === chosen}
            onPress={() => onChoose(value)}
            className="justify-center"
          >
            <View
              className={`rounded-pill px-4 py-2.5 ${value === chosen ? "bg-primary" : "bg-chip"}`}
            >
              <Text className={`type-label ${value === chosen ? "text-onPrimary" : "text-muted"}`}>
                {value ? nameOf(value) : "All"}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
