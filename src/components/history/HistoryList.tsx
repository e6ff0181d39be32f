import { VERDICTS, type Verdict } from "@hakika/core/vocabulary";
import { router } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useHistory, useRecentChecks } from "@/hooks/useHistory";
import { VERDICT_LOOKS } from "@/theme/verdicts";
import type { CheckResult } from "@/types/history";
import { TabHeader } from "../navigation/Headers";
import { Button } from "../ui/Button";
import { FilterChips } from "../ui/FilterChips";
import { PagedList } from "../ui/PagedList";
import { Placard } from "../ui/Placard";
import { SearchBox } from "../ui/SearchBox";
import { ClearHistoryButton } from "./ClearHistoryButton";
import { SwipeableHistoryRow } from "./SwipeableHistoryRow";

const idOf = ({ id }: CheckResult): string => id;
const wordOf = (verdict: Verdict): string => VERDICT_LOOKS[verdict].word;
const renderRow = ({ item }: { item: CheckResult }): ReactElement => (
  <SwipeableHistoryRow result={item} />
);

export function HistoryList(): ReactNode {
  const [verdict, setVerdict] = useState<Verdict>();
  const [search, setSearch] = useState("");
  const rows = useHistory({ verdict, search });
  const hasChecks = Boolean(useRecentChecks().data?.items.length);

  function showAll(): void {
    setVerdict(undefined);
    setSearch("");
  }

  const header = (
    <View className="gap-2.5 pb-2.5 pt-1">
      <View className="px-5.5">
        <TabHeader title="History">
          {hasChecks && <ClearHistoryButton onCleared={showAll} />}
        </TabHeader>
      </View>
      <SearchBox label="Search name or barcode" value={search} onChange={setSearch} />
      <FilterChips
        label="Verdict"
        values={VERDICTS}
        nameOf={wordOf}
        chosen={verdict}
        onChoose={setVerdict}
      />
    </View>
  );
  const empty = hasChecks ? (
    <Placard icon="search-outline" text="No checks match">
      <Button label="Show all checks" variant="outline" onPress={showAll} />
    </Placard>
  ) : (
    <Placard icon="time-outline" text="No scans yet. Your checks will appear here.">
      <Button label="Scan" icon="scan" onPress={() => router.navigate("/scanner")} />
    </Placard>
  );

  return (
    <GestureHandlerRootView>
      <PagedList rows={rows} header={header} empty={empty} keyOf={idOf} renderRow={renderRow} />
    </GestureHandlerRootView>
  );
}
