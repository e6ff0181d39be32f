import { trustedToday } from "@hakika/core/calendar";
import type { Product } from "@hakika/core/product";
import { verdictOf, type Facts } from "@hakika/core/verdict";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { useSettings } from "@/context/SettingsContext";
import { formatDate } from "@/utils/dates";
import { summariseNotices } from "@/utils/notice-wording";
import { marketNote } from "@/utils/verdict-wording";
import { OutOfDateNote } from "../catalogue/OutOfDateNote";
import { SubHeader } from "../navigation/Headers";
import { BatchNotices } from "../result/BatchNotices";
import { DetailsCard } from "../result/DetailsCard";
import { VerdictBanner } from "../result/VerdictBanner";
import { BarButton, ButtonBar } from "../ui/ButtonBar";
import { Note } from "../ui/Note";
import { FullScreen, ScrollBody } from "../ui/Screen";

interface Props {
  product: Product;
  catalogueDate: string;
}

export function ProductDetail({ product, catalogueDate }: Props): ReactNode {
  const country = useSettings().lastCountryUsed;
  const facts: Facts = {
    product,
    pack: {},
    method: "manual",
    today: trustedToday(new Date(), catalogueDate),
  };
  const verdict = verdictOf(facts);
  const notices = summariseNotices(facts);
  return (
    <FullScreen>
      <SubHeader title="Product" />
      <ScrollBody>
        <VerdictBanner verdict={verdict} facts={facts} />
        {notices && <BatchNotices {...notices} />}
        <Note
          tone="neutral"
          text="No pack was checked. This is only the catalogue's entry for the product."
        />
        <DetailsCard barcode={product.barcode} {...facts} />
        <Note tone="caution" text={marketNote(verdict, product, country)} />
        <OutOfDateNote />
        <Text className="type-caption text-center text-muted">
          From the catalogue of {formatDate(catalogueDate)}
        </Text>
      </ScrollBody>
      <ButtonBar>
        <BarButton label="Scan a pack" icon="scan" onPress={() => router.replace("/scanner")} />
      </ButtonBar>
    </FullScreen>
  );
}
