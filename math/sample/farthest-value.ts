import type { Summary } from "./summary";

/** The index of the first value that lies farthest from the mean; −1 where there is no value. */
export function farthestValue(values: ArrayLike<number>, { mean }: Pick<Summary, "mean">): number {
  let index = -1;
  let largest = -1;
  for (let i = 0; i < values.length; i++) {
    const distance = values[i] > mean ? values[i] - mean : mean - values[i];
    if (distance > largest) {
      index = i;
      largest = distance;
    }
  }
  return index;
}
