import { isUnavailable, type Outcome } from "../unavailable";
import { type Quartiles, quartiles } from "./quartiles";

export interface BoxPlot extends Quartiles {
  /** The farthest values within 1.5 IQR of the box. With few values, one may lie inside the box. */
  readonly low: number;
  readonly high: number;
  /** Ascending. Past 200 they are thinned evenly by rank, and the two extremes stay. */
  readonly outliers: number[];
  /** Before thinning. */
  readonly outlierCount: number;
}

const WHISKER_REACH = 1.5;
const MAX_OUTLIERS = 200;

function thinned(outliers: Float64Array): number[] {
  const length = Math.min(outliers.length, MAX_OUTLIERS);
  const step = length > 1 ? (outliers.length - 1) / (length - 1) : 0;
  const sorted = outliers.sort();
  return Array.from({ length }, (_, i) => sorted[Math.round(i * step)]);
}

/** Tukey's (1977) box plot, on the interpolated quartiles. */
export function boxPlot(values: ArrayLike<number>): Outcome<BoxPlot> {
  const box = quartiles(values);
  if (isUnavailable(box)) {
    return box;
  }
  const q1 = +box.q1;
  const q3 = +box.q3;
  const reach = WHISKER_REACH * (q3 - q1);
  const beyond = new Float64Array(values.length);
  let outlierCount = 0;
  let low = Infinity;
  let high = -Infinity;
  for (let i = 0, n = +values.length; i < n; i++) {
    const x = +values[i];
    // Far from zero a distance is exact, where a fence would be rounded.
    if (q1 - x > reach || x - q3 > reach) {
      beyond[outlierCount++] = x;
    } else {
      low = x < low ? x : low;
      high = x > high ? x : high;
    }
  }
  return { ...box, low, high, outliers: thinned(beyond.subarray(0, outlierCount)), outlierCount };
}
