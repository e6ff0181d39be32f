import type { ReactNode } from "react";
import { Text } from "react-native";
import type { NoticeSummary } from "@/utils/notice-wording";
import { Note } from "../ui/Note";

export function BatchNotices({ title, lead, alerts }: NoticeSummary): ReactNode {
  return (
    <Note tone="danger" icon="warning" title={title} text={lead}>
      {alerts.map(({ batches, reason, source }) => (
        <Text key={batches} className="type-caption text-warningInk">
          <Text className="type-label text-warningInk">{batches}.</Text> {reason} ({source})
        </Text>
      ))}
    </Note>
  );
}
