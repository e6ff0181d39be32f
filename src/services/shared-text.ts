import { VERDICT_LOOKS } from "@/theme/verdicts";
import type { CheckResult } from "@/types/history";
import { formatDate } from "@/utils/dates";
import { formatAlert, summariseNotices } from "@/utils/notice-wording";
import { listDetails, productName } from "@/utils/product-details";
import * as wording from "@/utils/verdict-wording";

/** Result as plain text, with every caution that the screen gives. */
export function composeSharedText(result: CheckResult): string {
  const { verdict, product, laterCauses } = result;
  const notices = summariseNotices(result);
  const paragraphs = [
    laterCauses.map((cause) => `${wording.WITHDRAWN_SINCE}: ${wording.describeCause(cause)}`),
    [
      `${VERDICT_LOOKS[verdict].word}: ${productName(product)}`,
      ...wording.explainVerdict(verdict, result),
      verdict === "warning" && wording.adviceOnWarning(product),
    ],
    [notices?.title, notices?.lead, ...(notices?.alerts ?? []).map(formatAlert)],
    listDetails(result, product).map((detail) => detail.join(": ")),
    [
      wording.restrictedNote(result.barcode),
      wording.nearExpiryNote(result),
      wording.isExpiryUnchecked(verdict, result) && wording.EXPIRY_NOT_CHECKED,
      wording.marketNote(verdict, product, result.countryAtScan),
    ],
    [
      `${wording.catalogueNote(result.catalogueDate)}, with Hakika on ${formatDate(result.scannedAt)}.`,
    ],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join("\n"))
    .filter(Boolean)
    .join("\n\n");
}
