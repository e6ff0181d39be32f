import { trustedToday } from "@hakika/core/calendar";
import { isSquare, readScan } from "@hakika/core/scan";
import type { BarcodeScanningResult } from "expo-camera";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useServices } from "@/context/ServicesContext";
import { createScanGate, type ScanGate } from "@/services/scan-gate";
import type { Code } from "@/types/history";

const STEADY_HINT_AFTER_MS = 20_000;
const CODE_HINT_SHOWN_MS = 4000;

interface CodeReader {
  hint?: string;
  read: (event: BarcodeScanningResult) => void;
}

/** Turns the camera's stream of events into one accepted code, with hints on the way. */
export function useCodeReader(squareOnly: boolean, onAccept: (code: Code) => void): CodeReader {
  const { catalogue } = useServices();
  const [isSlow, setIsSlow] = useState(false);
  const [codeHint, setCodeHint] = useState<string>();
  // A ref, since the browser's scanning loop keeps the first callback that it was given.
  const gate = useRef<ScanGate>(undefined);
  const accept = useEffectEvent(onAccept);

  useEffect(() => {
    const opened = createScanGate(
      async (barcode) => Boolean((await catalogue.find(barcode)).product),
      (code) => accept(code),
    );
    gate.current = opened;
    const timer = setTimeout(() => setIsSlow(true), STEADY_HINT_AFTER_MS);
    return () => {
      opened.close();
      clearTimeout(timer);
    };
  }, [catalogue]);

  useEffect(() => {
    if (!codeHint) return;
    const timer = setTimeout(() => setCodeHint(undefined), CODE_HINT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [codeHint]);

  function read({ type, raw, data }: BarcodeScanningResult): void {
    if (squareOnly && !isSquare(type)) return;
    // Android's `data` is a display form that has lost the separators between fields.
    const reading = readScan(type, raw ?? data, trustedToday(new Date(), catalogue.knownDate()));
    if (reading.ok) gate.current?.offer(reading);
    else if (reading.error === "not_gs1")
      setCodeHint("That is not a product code. Look for the barcode.");
    else if (isSquare(type)) setCodeHint("That square code is not valid. Try the barcode.");
  }

  return { read, hint: codeHint ?? (isSlow ? "Hold steady, or type the number" : undefined) };
}
