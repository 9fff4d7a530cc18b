import { useRef, useState } from "react";

export interface Attempt {
  /** Runs the job unless one is running. If it rejects, its message becomes `problem`. */
  readonly attempt: (job: () => Promise<unknown>) => Promise<void>;
  readonly busy: boolean;
  readonly problem: string | null;
}

export function useAttempt(): Attempt {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const attempt: Attempt["attempt"] = async (job) => {
    if (running.current) return;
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
  return { attempt, busy, problem };
}
