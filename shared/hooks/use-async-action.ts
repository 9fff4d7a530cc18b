import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useRef, useState } from "react";

import { NoticeActionsContext } from "@/shared/components/notices";

export interface AsyncAction {
  /** Runs the job unless one is running. If it rejects, `problem` says so; or a notice does, if the user has left. */
  readonly runAction: (job: () => Promise<unknown>) => Promise<void>;
  /** Reports the failure of a job that is already running, and that no other may hold up. */
  readonly follow: (running: Promise<unknown>) => void;
  readonly busy: boolean;
  readonly problem: string | null;
  readonly clearProblem: () => void;
}

export function useAsyncAction(): AsyncAction {
  const { messageFor, announce } = useContext(NoticeActionsContext);
  const screen = useContext(NavigationContext);
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const report = (error: unknown): void => {
    const inView = mounted.current && screen?.isFocused() !== false;
    (inView ? setProblem : announce)(messageFor(error));
  };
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
      report(error);
    }
    running.current = false;
    setBusy(false);
  };
  return {
    runAction,
    follow: (job) => void job.then(() => setProblem(null), report),
    busy,
    problem,
    clearProblem: () => setProblem(null),
  };
}
