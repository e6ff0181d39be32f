import { useRef, useState } from "react";
import { explain } from "@/utils/errors";
import { useAnnouncement } from "./useAnnouncement";

interface ActionState<Outcome> {
  isRunning: boolean;
  outcome?: Outcome;
  error?: string;
}

export interface Action<Input = void, Outcome = void> extends ActionState<Outcome> {
  run: (input: Input) => void;
}

/** Something that the user sets off. A second tap while it runs does nothing. */
export function useAction<Input = void, Outcome = void>(
  perform: (input: Input) => Promise<Outcome>,
  describeFailure: (error: unknown) => string = explain,
): Action<Input, Outcome> {
  const [state, setState] = useState<ActionState<Outcome>>({ isRunning: false });
  const isRunning = useRef(false);
  useAnnouncement(state.error);

  function run(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isRunning: true });
    void perform(input)
      .then(
        (outcome) => ({ outcome }),
        (error: unknown) => ({ error: describeFailure(error) }),
      )
      .then((ending) => {
        isRunning.current = false;
        setState({ isRunning: false, ...ending });
      });
  }

  return { ...state, run };
}
