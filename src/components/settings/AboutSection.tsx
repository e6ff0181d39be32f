import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { APP_VERSION } from "@/lib/app-info";
import { Card } from "../ui/Card";
import { DetailRow } from "../ui/DetailRow";
import { Heading } from "../ui/Heading";

const TOPICS = [
  {
    title: "Where the catalogue comes from",
    text: "It began from shops' and pharmacies' product lists, open data, pack labels and regulators' alerts. No regulator or maker has confirmed that starter list, and many of its manufacturers and origins are model-labelled. Hakika is not a regulator.",
  },
  {
    title: "Credits",
    text: "Open Food Facts and Open Beauty Facts contributors (Open Database License, under which the list is offered too). UhttBarcodeReference. Alerts from NAFDAC, Ghana FDA, TMDA, EU Safety Gate and the UK Office for Product Safety and Standards. Plus Jakarta Sans (SIL Open Font License) and Ionicons (MIT License).",
  },
];

export function AboutSection(): ReactNode {
  return (
    <>
      <Heading size="eyebrow">About</Heading>
      <Card className="py-1.5">
        <DetailRow label="App version" value={APP_VERSION} isFirst />
        {TOPICS.map(({ title, text }) => (
          <View key={title} className="gap-1 border-t border-divider py-3">
            <Text className="type-strong text-heading">{title}</Text>
            <Text className="type-caption text-muted">{text}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}
