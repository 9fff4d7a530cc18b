export type JobQueue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one at a time, in the order given. One that fails does not stop the next. */
export function jobQueue(): JobQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const done = last.then(job);
    last = done.catch(() => undefined);
    return done;
  };
}
