import { startTransition, useEffect, useState } from "react";
import { explain } from "@/utils/errors";
import type { Subscribe } from "@/utils/observable";

export interface Query<Data> {
  data?: Data;
  error?: string;
  isLoading: boolean;
  retry: () => void;
}

/**
 * Runs `load`, which must be memoised, and again whenever its source changes. The last data stays
 * on screen until the next arrives, and a superseded reply is ignored.
 */
export function useLiveQuery<Data>(
  load: () => Promise<Data>,
  subscribe: Subscribe,
  initial?: Data,
): Query<Data> {
  const [state, setState] = useState<Omit<Query<Data>, "retry">>({
    data: initial,
    isLoading: !initial,
  });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let latest: Promise<Data> | undefined;
    function run(schedule: (update: () => void) => void): void {
      const request = load();
      latest = request;
      request.then(
        (data) => request === latest && schedule(() => setState({ data, isLoading: false })),
        (error: unknown) =>
          request === latest &&
          setState(({ data }) => ({ data, error: explain(error), isLoading: false })),
      );
    }
    run((update) => update());
    // Screens underneath refresh without holding up the one in front.
    const unsubscribe = subscribe(() => run(startTransition));
    return () => {
      latest = undefined;
      unsubscribe();
    };
  }, [load, subscribe, attempt]);

  return { ...state, retry: () => setAttempt(attempt + 1) };
}
