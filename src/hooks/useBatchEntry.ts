import { batchKey } from "@hakika/core/batch";
import { tidyTyped } from "@hakika/core/digits";
import { TEXT_LIMITS } from "@hakika/core/product";
import { useState } from "react";
import type { Code } from "@/types/history";
import { useCheck } from "./useCheck";

interface BatchEntry {
  text: string;
  error?: string;
  change: (text: string) => void;
  submit: () => void;
}

function findProblem(batch: string): string | undefined {
  // A look-alike letter from another alphabet would make a listed batch read as unlisted.
  if (/[^!-~]/.test(tidyTyped(batch.normalize("NFKC"))))
    return "Use only the letters A to Z, digits and punctuation";
  if (!batchKey(batch)) return "Type the batch number printed on the pack";
  if (batch.length > TEXT_LIMITS.batch)
    return `A batch number has at most ${TEXT_LIMITS.batch} characters`;
  return undefined;
}

/** Checks the same pack again with its printed batch number. */
export function useBatchEntry({ barcode, pack }: Code): BatchEntry {
  const { check, failure } = useCheck("manual");
  const [text, setText] = useState("");
  const [problem, setProblem] = useState<string>();

  return {
    text,
    error: problem ?? failure?.message,
    change(next) {
      setText(next);
      setProblem(undefined);
    },
    submit() {
      const batch = text.trim();
      const found = findProblem(batch);
      setProblem(found);
      if (!found) check({ barcode, pack: { ...pack, batch } });
    },
  };
}
