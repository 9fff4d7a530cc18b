import type { PacedJob } from "@/core/state/use-paced";

/** A job that goes on from where it was cancelled, and whose runs share one pass through the steps. */
export function resumable<T>(steps: Generator<number, T>): PacedJob<T> {
  let step: IteratorResult<number, T> = { done: false, value: 0 };
  return async (pace) => {
    while (!step.done) {
      await pace(step.value);
      step = step.done ? step : steps.next();
    }
    return step.value;
  };
}
