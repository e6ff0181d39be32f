import type { PropsWithChildren, ReactNode } from "react";
import { Text, View } from "react-native";
import { CAPPED_SCALE } from "@/theme/text-scale";
import { Heading } from "../ui/Heading";
import { RoundButton } from "../ui/RoundButton";
import { goBack } from "./go-back";

interface Props extends PropsWithChildren {
  title: string;
}

export function TabHeader({ title, children }: Props): ReactNode {
  return (
    <View className="min-h-18 flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1.5 pb-2 pt-4">
      <Heading size="title">{title}</Heading>
      {children}
    </View>
  );
}

export function SubHeader({
  title,
  isModal,
  isOverCamera,
  children,
}: Props & { isModal?: boolean; isOverCamera?: boolean }): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-2 px-5.5 pb-2.5 pt-4">
      <RoundButton
        label={isModal ? "Close" : "Back"}
        icon={isModal ? "close" : "chevron-back"}
        isOverCamera={isOverCamera}
        onPress={goBack}
      />
      <View className={`shrink ${isOverCamera ? "rounded-card bg-cameraPanel px-4 py-2.5" : ""}`}>
        <Text
          role="heading"
          maxFontSizeMultiplier={CAPPED_SCALE}
          className={`type-bar text-center ${isOverCamera ? "text-onCamera" : "text-heading"}`}
        >
          {title}
        </Text>
      </View>
      <View className="w-12">{children}</View>
    </View>
  );
}
