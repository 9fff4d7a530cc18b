import { createContext, useContext, useRef, useState } from "react";

/** Turns what a job threw into words for the user. The root provides it. */
export const ErrorMessageContext = createContext<(error: unknown) => string>(() => "That failed.");

export interface AsyncAction {
  /** Runs the job unless one is running. If it rejects, `problem` says so. */
  readonly runAction: (job: () => Promise<unknown>) => Promise<void>;
  readonly busy: boolean;
  readonly problem: string | null;
}

export function useAsyncAction(): AsyncAction {
  const messageFor = useContext(ErrorMessageContext);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const runAction: AsyncAction["runAction"] = async (job) => {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setProblem(null);
    try {
      await job();
    } catch (error) {
      setProblem(messageFor(error));
    }
    running.current = false;
    setBusy(false);
  };
  return { runAction, busy, problem };
}
