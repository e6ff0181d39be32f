import { useRef, type ReactNode } from "react";
import { Text, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useDeleteCheck } from "@/hooks/useHistory";
import { useOpenResult } from "@/hooks/useResult";
import type { CheckResult } from "@/types/history";
import { Icon } from "../ui/Icon";
import { Note } from "../ui/Note";
import { HistoryRow } from "./HistoryRow";

// Far enough that a crooked scroll deletes nothing.
const DELETE_DISTANCE = 110;
const SCREEN_READER_ACTIONS = [{ name: "delete", label: "Delete" }];

function renderDeleteBackdrop(): ReactNode {
  return (
    <View
      aria-hidden
      className="m-0.5 flex-1 flex-row items-center justify-end gap-2 rounded-card bg-danger px-5"
    >
      <Icon name="trash-outline" color="onDanger" />
      <Text className="type-button text-onDanger">Delete</Text>
    </View>
  );
}

export function SwipeableHistoryRow({ result }: { result: CheckResult }): ReactNode {
  const deletion = useDeleteCheck();
  const openResult = useOpenResult();
  // A browser ends a drag with a click, which must not open the entry.
  const isSwiping = useRef(false);
  return (
    <View className="gap-2 px-5.5 pb-3.5">
      <Swipeable
        // A failed delete starts the row afresh, back in its place.
        key={deletion.error}
        rightThreshold={DELETE_DISTANCE}
        renderRightActions={renderDeleteBackdrop}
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
