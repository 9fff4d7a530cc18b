import type { Extent } from "./summary";

/** The index of the first value that lies farthest from the mean. */
export function farthestValue(
  values: readonly number[] | Float64Array,
  { mean, min, max }: Extent,
): number {
  if (max - mean === mean - min) {
    return Math.min(values.indexOf(min), values.indexOf(max));
  }
  return values.indexOf(max - mean > mean - min ? max : min);
}
