import { isCertain } from "@hakika/core/verdict";
import type { ReactNode } from "react";
import { Text } from "react-native";
import type { CheckResult } from "@/types/history";
import { adviceOnWarning, describeCause, WITHDRAWN_SINCE } from "@/utils/verdict-wording";
import { Note } from "../ui/Note";

export function WithdrawnSince({ laterCauses, product }: CheckResult): ReactNode {
  return (
    <Note
      tone="danger"
      icon="notifications"
      title={WITHDRAWN_SINCE}
      text={laterCauses.map(describeCause).join("\n")}
    >
      {laterCauses.some(isCertain) && (
        <Text className="type-strong pl-8 text-warningInk">{adviceOnWarning(product)}</Text>
      )}
    </Note>
  );
}
