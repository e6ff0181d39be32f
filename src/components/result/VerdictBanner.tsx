import type { Facts } from "@hakika/core/verdict";
import type { Verdict } from "@hakika/core/vocabulary";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { VERDICT_LOOKS } from "@/theme/verdicts";
import { adviceOnWarning, explainVerdict } from "@/utils/verdict-wording";
import { Icon } from "../ui/Icon";

// The most at which the word still fits beside its medallion on a small phone.
const VERDICT_MAX_SCALE = 1.2;

export function VerdictBanner({ verdict, facts }: { verdict: Verdict; facts: Facts }): ReactNode {
  const { word, icon, iconColor, solid, onSolid, soft } = VERDICT_LOOKS[verdict];
  return (
    <View className={`rounded-hero p-5 ${solid}`}>
      <View
        className={`absolute left-5 top-5 size-15 items-center justify-center rounded-pill border-3 ${soft}`}
      >
        <Icon name={icon} color={iconColor} size={32} />
      </View>
      <View testID="verdict" role="alert" accessible className="gap-2.5">
        <View className="min-h-15 justify-center pl-18">
          <Text maxFontSizeMultiplier={VERDICT_MAX_SCALE} className={`type-verdict ${onSolid}`}>
            {word}
          </Text>
        </View>
        {/* With large text, the alert itself may lie below the fold. */}
        {verdict === "verified" && Boolean(facts.product?.batchNotices?.length) && (
          <View className="self-start rounded-tile bg-warningFill px-3 py-1.5">
            <Text className="type-label text-warningInk">Batch alert below</Text>
          </View>
        )}
        {explainVerdict(verdict, facts).map((sentence) => (
          <Text key={sentence} className={`type-body ${onSolid}`}>
            {sentence}
          </Text>
        ))}
        {verdict === "warning" && (
          <Text className={`type-strong ${onSolid}`}>{adviceOnWarning(facts.product)}</Text>
        )}
      </View>
    </View>
  );
}
