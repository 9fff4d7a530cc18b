/** Runs stepwise work to its end at once. */
export function runToEnd<T>(steps: Generator<number, T>): T {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Runs `steps` as the stage of a longer job that lies between the shares `from` and `to`. */
export function* asStage<T>(
  steps: Generator<number, T>,
  from: number,
  to: number,
): Generator<number, T> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    yield from + (to - from) * step.value;
  }
  return step.value;
}
