import { useEffect, useMemo, useState } from "react";

import { type Pace, pacer, runPaced } from "@/core/pacing";
import { messageForUser } from "@/domain/refusal";

/** Exactly one of the three is set. */
export interface Paced<T> {
  readonly progress?: number;
  readonly value?: T;
  readonly problem?: string;
}

/** Long work that awaits `pace` between its steps. Once it is cancelled, `pace` rejects. */
export type PacedJob<T> = (pace: Pace) => Promise<T>;

const NOT_STARTED = { progress: 0 };

/** Runs the job between frames, anew whenever it changes. Leaving the screen cancels it. */
export function usePacedJob<T>(job: PacedJob<T> | null): Paced<T> {
  const [last, setLast] = useState<{ job: PacedJob<T>; state: Paced<T> }>();

  useEffect(() => {
    if (!job) {
      return;
    }
    const running = new AbortController();
    const report = (state: Paced<T>): void =>
      running.signal.aborted ? undefined : setLast({ job, state });
    // The timer lets the screen show its progress bar first.
    setTimeout(() =>
      job(pacer((progress) => report({ progress }), running.signal)).then(
        (value) => report({ value }),
        (error: unknown) => report({ problem: messageForUser(error) }),
      ),
    );
    return () => running.abort();
  }, [job]);

  return last && last.job === job ? last.state : NOT_STARTED;
}

function headStart<T>(steps: Generator<number, T>, milliseconds: number): Paced<T> | null {
  const until = Date.now() + milliseconds;
  try {
    while (Date.now() < until) {
      const step = steps.next();
      if (step.done) {
        return { value: step.value };
      }
    }
    return null;
  } catch (error) {
    return { problem: messageForUser(error) };
  }
}

/** As `usePacedJob`, but work that ends within `headStartMs` is drawn at once. */
export function usePaced<T>(start: () => Generator<number, T>, headStartMs: number): Paced<T> {
  const { quick, rest } = useMemo(() => {
    const steps = start();
    const done = headStart(steps, headStartMs);
    return { quick: done, rest: done ? null : (pace: Pace) => runPaced(steps, pace) };
  }, [start, headStartMs]);
  const later = usePacedJob(rest);
  return quick ?? later;
}
