import type { ReactNode } from "react";
import { Text, type PressableProps } from "react-native";
import { useOpenResult } from "@/hooks/useResult";
import { useToday } from "@/hooks/useToday";
import { VERDICT_LOOKS } from "@/theme/verdicts";
import type { CheckResult } from "@/types/history";
import { formatMoment } from "@/utils/dates";
import { productName } from "@/utils/product-details";
import { WITHDRAWN_SINCE } from "@/utils/verdict-wording";
import { ListRow } from "../ui/ListRow";

interface Props extends PressableProps {
  result: CheckResult;
  isBrief?: boolean;
}

export function HistoryRow({ result, isBrief, ...props }: Props): ReactNode {
  const openResult = useOpenResult();
  const today = useToday();
  const look = VERDICT_LOOKS[result.verdict];
  const { barcode, pack } = result;
  return (
    <ListRow
      testID="history-row"
      title={productName(result.product)}
      icon={look.icon}
      tile={look}
      caption={
        <>
          <Text className={`type-label ${look.ink}`}>{look.word}</Text>
          {` · ${formatMoment(result.scannedAt, today)}`}
          {!isBrief && `\n${barcode}${pack.batch ? ` · Batch ${pack.batch}` : ""}`}
        </>
      }
      mark={result.laterCauses.length > 0 ? WITHDRAWN_SINCE : undefined}
      onPress={() => openResult(result)}
      {...props}
    />
  );
}
