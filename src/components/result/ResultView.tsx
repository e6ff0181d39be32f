import { useDeferredValue, type ReactNode } from "react";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { VERDICT_LOOKS } from "@/theme/verdicts";
import type { CheckResult } from "@/types/history";
import { summariseNotices } from "@/utils/notice-wording";
import { productName } from "@/utils/product-details";
import { explainVerdict, WITHDRAWN_SINCE } from "@/utils/verdict-wording";
import { SubHeader } from "../navigation/Headers";
import { FullScreen, ScrollBody } from "../ui/Screen";
import { BatchNotices } from "./BatchNotices";
import { DeleteCheckButton } from "./DeleteCheckButton";
import { ResultActions } from "./ResultActions";
import { ResultDetails } from "./ResultDetails";
import { VerdictBanner } from "./VerdictBanner";
import { WithdrawnSince } from "./WithdrawnSince";

export function ResultView({ result }: { result: CheckResult }): ReactNode {
  const { id, verdict, product, laterCauses, isSaved } = result;
  const notices = summariseNotices(result);
  const isWithdrawnSince = laterCauses.length > 0;
  // A slow phone paints the verdict and its alerts first, and all that lies below them next.
  const isPastFirstFrame = useDeferredValue(true, false);

  const spoken = [
    isWithdrawnSince && WITHDRAWN_SINCE,
    VERDICT_LOOKS[verdict].word,
    productName(product),
    notices?.title,
    ...explainVerdict(verdict, result),
  ];
  useAnnouncement(spoken.filter(Boolean).join(". "));

  return (
    <FullScreen>
      <SubHeader title="Result">
        {isPastFirstFrame && isSaved && <DeleteCheckButton id={id} />}
      </SubHeader>
      <ScrollBody>
        {isWithdrawnSince && <WithdrawnSince {...result} />}
        <VerdictBanner verdict={verdict} facts={result} />
        {notices && <BatchNotices {...notices} />}
        {isPastFirstFrame && <ResultDetails result={result} notices={notices} />}
      </ScrollBody>
      {isPastFirstFrame && <ResultActions result={result} />}
    </FullScreen>
  );
}
