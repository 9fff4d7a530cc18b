const WORK_BETWEEN_FRAMES_MS = 25;
/** A report draws its screen again, which costs as much as the work between two frames. */
const WORK_BETWEEN_REPORTS_MS = 200;

export type Pace = (share: number) => Promise<void>;

/**
 * Await it between steps of long work: now and then it reports, and lets the screen draw. It
 * rejects once `signal` has cancelled the work. Progress never runs back, though work may pass
 * over a file again.
 */
export function pacer(onProgress?: (share: number) => void, signal?: AbortSignal): Pace {
  let resumed = Date.now();
  let reported = 0;
  let furthest = 0;
  return async (share) => {
    furthest = share > furthest ? share : furthest;
    if (Date.now() - resumed >= WORK_BETWEEN_FRAMES_MS) {
      if (Date.now() - reported >= WORK_BETWEEN_REPORTS_MS) {
        onProgress?.(furthest);
        reported = Date.now();
      }
      await new Promise((resolve) => setTimeout(resolve));
      resumed = Date.now();
    }
    if (signal?.aborted) {
      throw new Error("Cancelled.");
    }
  };
}

/** A job that goes on from where it was cancelled, and whose runs share one pass through the steps. */
export function resumable<T>(steps: Generator<number, T>): (pace: Pace) => Promise<T> {
  let step: IteratorResult<number, T> | undefined;
  return async (pace) => {
    step ??= steps.next();
    while (!step.done) {
      await pace(step.value);
      step = step.done ? step : steps.next();
    }
    return step.value;
  };
}

export function runPaced<T>(steps: Generator<number, T>, pace: Pace): Promise<T> {
  return resumable(steps)(pace);
}
