import { useEffect, type ReactNode, type RefObject } from "react";
import { Text, View, type ScrollView } from "react-native";
import { useOpenResult } from "@/hooks/useResult";
import { useWithdrawalAlerts } from "@/hooks/useWithdrawalAlerts";
import { formatDate } from "@/utils/dates";
import { countOf } from "@/utils/names";
import { describeCause, WITHDRAWN_SINCE } from "@/utils/verdict-wording";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";

const MAX_SHOWN = 3;

export function WithdrawalAlerts({ page }: { page: RefObject<ScrollView | null> }): ReactNode {
  const { alerts, dismiss } = useWithdrawalAlerts();
  const openResult = useOpenResult();
  const waiting = alerts.length - MAX_SHOWN;

  // On a page that was left scrolled down, a new alert would arrive out of sight.
  useEffect(() => {
    if (alerts.length > 0) page.current?.scrollTo({ y: 0, animated: false });
  }, [alerts.length, page]);

  return (
    <>
      {alerts.slice(0, MAX_SHOWN).map((result) => (
        <Note
          key={result.id}
          tone="danger"
          icon="notifications"
          title={WITHDRAWN_SINCE}
          text={`${result.product?.name ?? `Barcode ${result.barcode}`}, checked ${formatDate(result.scannedAt)}.`}
        >
          <Text className="type-caption pl-8 text-warningInk">
            {result.laterCauses.map(describeCause).join("\n")}
          </Text>
          <View className="-my-2 flex-row flex-wrap justify-end gap-x-6">
            <Button
              label="Dismiss"
              variant="plainDanger"
              onPress={() => dismiss.run(result.barcode)}
            />
            <Button label="See details" variant="plainDanger" onPress={() => openResult(result)} />
          </View>
        </Note>
      ))}
      {waiting > 0 && (
        <Note
          tone="danger"
          icon="notifications"
          text={`${countOf(waiting, "more alert")} will show as you dismiss these.`}
        />
      )}
      <Note tone="danger" text={dismiss.error} />
    </>
  );
}
