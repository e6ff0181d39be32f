import { router } from "expo-router";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { CAPPED_SCALE } from "@/theme/text-scale";
import { Button } from "../ui/Button";
import { RAISED } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

export function ScanCard(): ReactNode {
  return (
    <View className={`gap-1 rounded-hero p-3 pb-1.5 ${RAISED}`}>
      <View>
        {/* Behind the words, so that its name is only "Scan barcode". */}
        <Touchable
          aria-label="Scan barcode"
          onPress={() => router.navigate("/scanner")}
          className="absolute inset-0 rounded-card bg-primary"
        />
        <View
          className="flex-row flex-wrap items-center gap-3.5 px-4 py-7"
          style={{ pointerEvents: "none" }}
        >
          <View className="size-16 items-center justify-center rounded-card bg-onPrimary">
            <Icon name="barcode-outline" size={36} />
          </View>
          <View className="min-w-35 flex-1">
            <Text
              aria-hidden
              maxFontSizeMultiplier={CAPPED_SCALE}
              className="type-lead text-onPrimary"
            >
              Scan barcode
            </Text>
            <Text className="type-body text-onPrimary">Works without internet</Text>
          </View>
        </View>
      </View>
      <Button
        label="Type barcode"
        icon="keypad"
        variant="plain"
        onPress={() => router.navigate("/manual-entry")}
      />
    </View>
  );
}
