import { composeSharedText } from "@/services/shared-text";
import type { CheckResult } from "@/types/history";
import { useOpenLink } from "./useOpenLink";

interface RegulatorContact {
  error?: string;
  call: (phone: string) => void;
  write: (email: string) => void;
  visit: (site: string) => void;
}

function draftEmail(email: string, result: CheckResult): string {
  const subject = `Product report: barcode ${result.barcode}`;
  const body = `Where I found it:\nWhat worries me:\n\n${composeSharedText(result)}`;
  return `mailto:${email}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body.replace(/\n/g, "\r\n"))}`;
}

export function useRegulatorContact(result: CheckResult): RegulatorContact {
  const { run: open, error } = useOpenLink();
  return {
    error,
    call: (phone) => open(`tel:${phone.replace(/[ -]/g, "")}`),
    write: (email) => open(draftEmail(email, result)),
    visit: (site) => open(`https://${site}`),
  };
}
