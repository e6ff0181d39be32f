import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { useOpenLink } from "@/hooks/useOpenLink";
import type { Reference } from "@/types/history";
import { Note } from "../ui/Note";
import { Touchable } from "../ui/Touchable";

export function ReferenceCard({ name, brand }: Reference): ReactNode {
  const link = useOpenLink();
  return (
    <>
      <View className="gap-0.5 rounded-card bg-tint px-5 pb-3 pt-4">
        <Text className="type-label text-muted">Reference info, not verification</Text>
        {name ? <Text className="type-section text-heading">{name}</Text> : null}
        {brand ? <Text className="type-body text-text">{brand}</Text> : null}
        <Touchable
          role="link"
          onPress={() => link.run("https://world.openbeautyfacts.org")}
          className="justify-center"
        >
          <Text className="type-caption text-muted">
            From <Text className="type-caption text-muted underline">Open Beauty Facts</Text>, Open
            Database License
          </Text>
        </Touchable>
      </View>
      <Note tone="danger" text={link.error} />
    </>
  );
}
