import { isCertain } from "@hakika/core/verdict";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Text } from "react-native";
import type { CheckResult } from "@/types/history";
import type { NoticeSummary } from "@/utils/notice-wording";
import { regulatorsFor } from "@/utils/regulators";
import * as wording from "@/utils/verdict-wording";
import { OutOfDateNote } from "../catalogue/OutOfDateNote";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";
import { BatchForm } from "./BatchForm";
import { DetailsCard } from "./DetailsCard";
import { ReferenceCard } from "./ReferenceCard";
import { RegulatorContact } from "./RegulatorContact";

interface Props {
  result: CheckResult;
  notices?: NoticeSummary;
}

const scanSquareCode = (): void =>
  router.navigate({ pathname: "/scanner", params: { codes: "square" } });

export function ResultDetails({ result, notices }: Props): ReactNode {
  const { verdict, product, barcode, pack, countryAtScan, laterCauses } = result;
  // A typed batch that matched nothing may hold a typo, so the field stays.
  const isBatchInDoubt = notices && (notices.standing === "unknown" || result.method === "manual");
  const isInOrder = verdict === "verified" && laterCauses.length === 0;
  const regulators = isInOrder ? [] : regulatorsFor(countryAtScan, product?.category);

  return (
    <>
      {(isBatchInDoubt || !laterCauses.every(isCertain)) && <BatchForm code={result} />}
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
    </>
  );
}
