import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useDeleteCheck } from "@/hooks/useHistory";
import { useOpenResult } from "@/hooks/useResult";
import type { CheckResult } from "@/types/history";
import { Note } from "../ui/Note";
import { DELETE_DISTANCE, DeleteBackdrop } from "./DeleteBackdrop";
import { HistoryRow } from "./HistoryRow";

const SCREEN_READER_ACTIONS = [{ name: "delete", label: "Delete" }];

export function SwipeableHistoryRow({ result }: { result: CheckResult }): ReactNode {
  const deletion = useDeleteCheck();
  const openResult = useOpenResult();
  // A browser ends a drag with a click, which must not open the entry.
  const isSwiping = useRef(false);
  useEffect(() => {
    if (deletion.error) isSwiping.current = false;
  }, [deletion.error]);

  return (
    <View className="gap-2 px-5.5 pb-3.5">
      <Swipeable
        // A failed delete starts the row afresh, back in its place.
        key={deletion.error}
        rightThreshold={DELETE_DISTANCE}
        renderRightActions={(_progress, offset) => <DeleteBackdrop offset={offset} />}
        containerStyle={{ overflow: "visible" }}
        onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
        onSwipeableClose={() => (isSwiping.current = false)}
        onSwipeableWillOpen={() => deletion.run(result.id)}
      >
        <HistoryRow
          result={result}
          onPress={() => !isSwiping.current && openResult(result)}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "delete" && deletion.run(result.id)
          }
        />
      </Swipeable>
      <Note tone="danger" text={deletion.error} />
    </View>
  );
}
