import type { ReactNode } from "react";
import { Text } from "react-native";
import type { NoticeSummary } from "@/utils/notice-wording";
import { Note } from "../ui/Note";

export function BatchNotices({ title, lead, alerts }: NoticeSummary): ReactNode {
  return (
    <Note tone="danger" icon="warning" title={title} text={lead}>
      {alerts.map(({ batches, explanation }) => (
        <Text key={batches} className="type-caption text-warningInk">
          <Text className="type-label text-warningInk">{batches}</Text> {explanation}
        </Text>
      ))}
    </Note>
  );
}
