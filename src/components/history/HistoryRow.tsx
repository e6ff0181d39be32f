import type { ReactNode } from "react";
import { Text, type PressableProps } from "react-native";
import { useOpenResult } from "@/hooks/useResult";
import { useToday } from "@/hooks/useToday";
import { VERDICT_LOOKS } from "@/theme/verdicts";
import type { CheckResult } from "@/types/history";
import { formatMoment } from "@/utils/dates";
import { BATCH_ALERT_MARK, summariseNotices } from "@/utils/notice-wording";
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
  const isWithdrawnSince = result.laterCauses.length > 0;
  // The eye takes the tile first, so it must not stay green after a recall.
  const tile = isWithdrawnSince ? VERDICT_LOOKS.warning : look;
  const batchMark = summariseNotices(result)?.standing === "unknown" ? BATCH_ALERT_MARK : undefined;
  return (
    <ListRow
      testID="history-row"
      title={productName(result.product)}
      icon={tile.icon}
      tile={tile}
      caption={
        <>
          <Text className={`type-label ${look.ink}`}>{look.word}</Text>
          {` · ${formatMoment(result.scannedAt, today)}`}
          {!isBrief && `\n${barcode}${pack.batch ? `\nBatch ${pack.batch}` : ""}`}
        </>
      }
      mark={isWithdrawnSince ? WITHDRAWN_SINCE : batchMark}
      onPress={() => openResult(result)}
      {...props}
    />
  );
}
