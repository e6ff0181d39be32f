import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MissingSubject } from "@/components/navigation/NotFound";
import { ResultView } from "@/components/result/ResultView";
import { useResult } from "@/hooks/useResult";

function StoredResult({ id }: { id: string }): ReactNode {
  const query = useResult(id);
  if (query.data) return <ResultView result={query.data} />;
  return (
    <MissingSubject
      title="Result"
      query={query}
      notFoundText="This check is not in the history on this phone."
    />
  );
}

// Only an id travels in the address, so a link cannot forge a verdict.
export default function ResultRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StoredResult key={id} id={id} />;
}
