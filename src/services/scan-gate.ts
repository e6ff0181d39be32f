import type { Code } from "@/types/history";

const HOLD_MS = 600;

export interface ScanGate {
  offer(read: Code): void;
  close(): void;
}

/**
 * Picks one of the camera's many reads. A misread can pass the check digit, so a read that is not
 * in the catalogue is held briefly, and the next read takes its place.
 */
export function createScanGate(
  isListed: (barcode: string) => Promise<boolean>,
  accept: (read: Code) => void,
): ScanGate {
  const reads: Code[] = [];
  let firstIsListed: boolean | undefined;
  let holdIsOver = false;
  let isClosed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function close(): void {
    isClosed = true;
    clearTimeout(timer);
  }

  function decide(): void {
    if (isClosed || firstIsListed === undefined) return;
    const [first, second] = reads;
    const chosen = firstIsListed ? first : (second ?? (holdIsOver ? first : undefined));
    if (!chosen) return;
    close();
    // When both of a pack's codes were seen, the square one says more.
    accept(
      reads.find(
        ({ barcode, pack }) => barcode === chosen.barcode && (pack.batch ?? pack.expiry),
      ) ?? chosen,
    );
  }

  async function weighFirst({ barcode }: Code): Promise<void> {
    timer = setTimeout(() => {
      holdIsOver = true;
      decide();
    }, HOLD_MS);
    // A failed lookup lets the read through, and its check then reports the failure.
    firstIsListed = await isListed(barcode).catch(() => true);
    decide();
  }

  return {
    close,
    offer(read) {
      if (isClosed) return;
      if (reads.push(read) === 1) void weighFirst(read);
      decide();
    },
  };
}
