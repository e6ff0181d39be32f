import { readTypedBarcode, type BarcodeError } from "@hakika/core/barcode";
import { tidyTyped } from "@hakika/core/digits";
import { useState } from "react";
import { useCheck } from "./useCheck";

const LONGEST = 13;

const RULES: Record<BarcodeError, string> = {
  digits: "Digits only, please",
  length: "A barcode has 8, 12 or 13 digits",
  check_digit: "This number looks mistyped",
};

interface ManualEntry extends Pick<ReturnType<typeof useCheck>, "failure"> {
  text: string;
  isValid: boolean;
  error?: string;
  hint: string;
  change: (text: string) => void;
  finishTyping: () => void;
  submit: () => void;
}

function hintFor(failedRule: BarcodeError | undefined, length: number): string {
  if (!failedRule) return "Ready to check";
  if (failedRule === "check_digit") return `${length} digits. If that is all, look for a typo`;
  return length === 0 ? RULES.length : `${length} of 8, 12 or 13 digits`;
}

export function useManualEntry(): ManualEntry {
  const { check, failure } = useCheck("manual");
  const [text, setText] = useState("");
  const [isFinished, setIsFinished] = useState(false);

  const reading = readTypedBarcode(text);
  const failedRule = reading.ok ? undefined : reading.error;
  const { length } = tidyTyped(text);
  // Someone passing 8 or 12 digits on the way to 13 has made no mistake yet.
  const isSettled = failedRule === "digits" || length >= LONGEST || (isFinished && length > 0);

  return {
    text,
    failure,
    isValid: reading.ok,
    error: failedRule && isSettled ? RULES[failedRule] : undefined,
    hint: hintFor(failedRule, length),
    change(next) {
      const wasPasted = next.length > text.length + 1;
      setIsFinished(wasPasted);
      setText(next);
    },
    finishTyping: () => setIsFinished(true),
    submit() {
      if (reading.ok) check({ barcode: reading.barcode, pack: {} });
      else setIsFinished(true);
    },
  };
}
