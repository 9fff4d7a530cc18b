const WORK_BETWEEN_FRAMES_MS = 25;

export type Pace = (share: number) => Promise<void>;

/** Await it between steps of long work: now and then it reports, and lets the screen draw. */
export function pacer(onProgress?: (share: number) => void): Pace {
  let resumed = Date.now();
  return async (share) => {
    if (Date.now() - resumed < WORK_BETWEEN_FRAMES_MS) {
      return;
    }
    onProgress?.(share);
    await new Promise((resolve) => setTimeout(resolve));
    resumed = Date.now();
  };
}

/** Resolves to the work's result, or to null once `signal` has cancelled it. */
export async function runPaced<T>(
  steps: Generator<number, T>,
  pace: Pace,
  signal?: AbortSignal,
): Promise<T | null> {
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    await pace(step.value);
  }
  return null;
}
