import { router } from "expo-router";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { useShareResult } from "@/hooks/useResult";
import type { CheckResult } from "@/types/history";
import { BarButton, ButtonBar } from "../ui/ButtonBar";

export function ResultActions({ result }: { result: CheckResult }): ReactNode {
  const share = useShareResult();
  const message = share.outcome === "copied" ? "Copied. Paste it into any message." : share.error;
  return (
    <ButtonBar>
      {message ? (
        <Text role="status" className="type-label w-full text-center text-heading">
          {message}
        </Text>
      ) : null}
      <BarButton
        label="Share result"
        icon="share-social-outline"
        variant="outline"
        onPress={() => share.run(result)}
      />
      <BarButton label="Scan another" icon="scan" onPress={() => router.replace("/scanner")} />
    </ButtonBar>
  );
}
