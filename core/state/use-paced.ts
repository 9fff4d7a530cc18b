import { useEffect, useMemo, useState } from "react";

import { pacer, runPaced } from "@/core/pacing";

/** Exactly one of the three is set. */
export interface Paced<T> {
  readonly progress?: number;
  readonly value?: T;
  readonly problem?: string;
}

function headStart<T>(steps: Generator<number, T>, milliseconds: number): Paced<T> {
  const until = Date.now() + milliseconds;
  let progress = 0;
  try {
    while (Date.now() < until) {
      const step = steps.next();
      if (step.done) {
        return { value: step.value };
      }
      progress = step.value;
    }
    return { progress };
  } catch (error) {
    return { problem: (error as Error).message };
  }
}

/**
 * Runs the work anew whenever `start` changes. Work that ends within `headStartMs` is drawn at
 * once; longer work goes on between frames, and reports its progress.
 */
export function usePaced<T>(start: () => Generator<number, T>, headStartMs: number): Paced<T> {
  const run = useMemo(() => {
    const steps = start();
    return { steps, first: headStart(steps, headStartMs) };
  }, [start, headStartMs]);
  const [later, setLater] = useState<{ run: typeof run; state: Paced<T> }>();

  useEffect(() => {
    if (run.first.progress === undefined) {
      return;
    }
    const running = new AbortController();
    const report = (state: Paced<T>): void => {
      if (!running.signal.aborted) {
        setLater({ run, state });
      }
    };
    // The timer lets the screen show its progress line first.
    setTimeout(() =>
      runPaced(
        run.steps,
        pacer((progress) => report({ progress })),
        running.signal,
      ).then(
        (value) => report({ value: value ?? undefined }),
        (error: Error) => report({ problem: error.message }),
      ),
    );
    return () => running.abort();
  }, [run]);

  return later?.run === run ? later.state : run.first;
}
