import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { useRecentChecks } from "@/hooks/useHistory";
import { ClearHistoryButton } from "../history/ClearHistoryButton";
import { Card } from "../ui/Card";
import { Heading } from "../ui/Heading";
import { Icon } from "../ui/Icon";

export function PrivacySection(): ReactNode {
  const isEmpty = useRecentChecks().data?.items.length === 0;
  return (
    <>
      <Heading size="eyebrow">Privacy</Heading>
      <Card>
        <View className="flex-row gap-3 py-4">
          <Icon name="lock-closed-outline" color="text" />
          <View className="flex-1 gap-2">
            <Text className="type-body text-text">
              No login and no personal data. The camera is used only for scanning. Your history
              stays on this phone.
            </Text>
            <Text className="type-caption text-muted">
              When you are online, a barcode that is not on our list is sent to Open Beauty Facts to
              look up its name. Nothing else about the check is sent.
            </Text>
          </View>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-divider py-1">
          <ClearHistoryButton icon="trash-outline" />
          {isEmpty && (
            <Text role="status" className="type-caption text-muted">
              Nothing saved
            </Text>
          )}
        </View>
      </Card>
    </>
  );
}
