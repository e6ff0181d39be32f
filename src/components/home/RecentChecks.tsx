import { router } from "expo-router";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { useRecentChecks } from "@/hooks/useHistory";
import { HistoryRow } from "../history/HistoryRow";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Heading } from "../ui/Heading";
import { Icon } from "../ui/Icon";

export function RecentChecks(): ReactNode {
  const checks = useRecentChecks().data?.items;
  if (!checks) return null;
  return (
    <View className="-mt-2">
      <View className="min-h-13 flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading size="section" className="shrink py-3">
          Recent checks
        </Heading>
        {checks.length > 0 && (
          <Button label="See all" variant="plain" onPress={() => router.navigate("/history")} />
        )}
      </View>
      <View className="gap-3.5">
        {checks.map((result) => (
          <HistoryRow key={result.id} result={result} isBrief />
        ))}
        {checks.length === 0 && (
          <Card className="flex-row items-center gap-3 py-5">
            <Icon name="time-outline" color="muted" size={24} />
            <Text className="type-body flex-1 text-muted">
              Your last three checks will show here.
            </Text>
          </Card>
        )}
      </View>
    </View>
  );
}
