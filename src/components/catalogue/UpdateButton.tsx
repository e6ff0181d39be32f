import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { CatalogueUpdate } from "@/hooks/useCatalogue";
import { Button } from "../ui/Button";

export function UpdateButton({ isRunning, hasFailed, message, start }: CatalogueUpdate): ReactNode {
  useAnnouncement(isRunning || hasFailed ? undefined : message);
  return (
    <View className="gap-2.5 pt-1">
      <Button
        label="Update now"
        icon="refresh"
        variant="outline"
        isBusy={isRunning}
        onPress={start}
      />
      {message ? (
        <Text
          role="status"
          className={`type-label text-center ${hasFailed ? "text-danger" : "text-heading"}`}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}
