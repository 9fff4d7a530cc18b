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
