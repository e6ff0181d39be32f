import { isCertain } from "@hakika/core/verdict";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { VERDICT_LOOKS } from "@/theme/verdicts";
import type { CheckResult } from "@/types/history";
import { summariseNotices } from "@/utils/notice-wording";
import { productName } from "@/utils/product-details";
import { regulatorsFor } from "@/utils/regulators";
import * as wording from "@/utils/verdict-wording";
import { OutOfDateNote } from "../catalogue/OutOfDateNote";
import { SubHeader } from "../navigation/Headers";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";
import { FullScreen, ScrollBody } from "../ui/Screen";
import { BatchForm } from "./BatchForm";
import { BatchNotices } from "./BatchNotices";
import { DeleteCheckButton } from "./DeleteCheckButton";
import { DetailsCard } from "./DetailsCard";
import { ReferenceCard } from "./ReferenceCard";
import { RegulatorContact } from "./RegulatorContact";
import { ResultActions } from "./ResultActions";
import { VerdictBanner } from "./VerdictBanner";
import { WithdrawnSince } from "./WithdrawnSince";

const scanSquareCode = (): void =>
  router.navigate({ pathname: "/scanner", params: { codes: "square" } });

export function ResultView({ result }: { result: CheckResult }): ReactNode {
  const { verdict, product, barcode, pack, countryAtScan, laterCauses } = result;
  const notices = summariseNotices(result);
  const isWithdrawnSince = laterCauses.length > 0;
  // A typed batch that matched nothing may hold a typo, so the field stays.
  const asksForBatch = notices && (notices.standing === "unknown" || result.method === "manual");
  const mayConcernPack = !laterCauses.every(isCertain);
  const regulators =
    verdict === "verified" && !isWithdrawnSince
      ? []
      : regulatorsFor(countryAtScan, product?.category);

  useAnnouncement(
    [
      isWithdrawnSince && wording.WITHDRAWN_SINCE,
      VERDICT_LOOKS[verdict].word,
      productName(product),
      notices?.title,
      ...wording.explainVerdict(verdict, result),
    ]
      .filter(Boolean)
      .join(". "),
  );

  return (
    <FullScreen>
      <SubHeader title="Result">{result.isSaved && <DeleteCheckButton id={result.id} />}</SubHeader>
      <ScrollBody>
        {isWithdrawnSince && <WithdrawnSince {...result} />}
        <VerdictBanner verdict={verdict} facts={result} />
        {notices && <BatchNotices {...notices} />}
        {(asksForBatch || mayConcernPack) && <BatchForm code={result} />}
        {!result.isSaved && (
          <Note
            tone="caution"
            text="This check was not saved to your history. The phone's storage may be full."
          />
        )}
        <Note tone="caution" icon="time" text={wording.nearExpiryNote(result)} />
        <Note tone="neutral" text={wording.restrictedNote(barcode)} />
        <OutOfDateNote />
        <DetailsCard barcode={barcode} pack={pack} product={product} />
        <Note tone="caution" text={wording.marketNote(verdict, product, countryAtScan)} />
        {wording.isExpiryUnchecked(verdict, result) && (
          <Note tone="neutral" icon="calendar-outline" text={wording.EXPIRY_NOT_CHECKED}>
            <Button
              label="Scan square code"
              icon="qr-code-outline"
              variant="outline"
              onPress={scanSquareCode}
            />
          </Note>
        )}
        {result.reference && <ReferenceCard {...result.reference} />}
        {regulators.map((regulator) => (
          <RegulatorContact key={regulator.name} regulator={regulator} result={result} />
        ))}
        <Text className="type-caption text-center text-muted">
          {wording.catalogueNote(result.catalogueDate)}
        </Text>
      </ScrollBody>
      <ResultActions result={result} />
    </FullScreen>
  );
}
