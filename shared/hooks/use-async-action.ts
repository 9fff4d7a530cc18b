import { useRef, useState } from "react";

export interface AsyncAction {
  /** Runs the job unless one is running. If it rejects, its message becomes `problem`. */
  readonly runAction: (job: () => Promise<unknown>) => Promise<void>;
  readonly busy: boolean;
  readonly problem: string | null;
}

export function useAsyncAction(): AsyncAction {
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
      setProblem(error instanceof Error ? error.message : String(error));
    }
    running.current = false;
    setBusy(false);
  };
  return { runAction, busy, problem };
}
