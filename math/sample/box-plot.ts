import { isUnavailable, type Outcome } from "../unavailable";
import { decimalFences } from "./decimal-fences";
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

/** The exact fences cost two more passes, so they wait until a value needs them. */
function exactTest(values: ArrayLike<number>): (x: number) => boolean {
  let fences: ReturnType<typeof decimalFences> | undefined;
  return (x) => {
    fences ??= decimalFences(values);
    return x < fences.lower || x > fences.upper;
  };
}

function withWhiskers(values: ArrayLike<number>, box: Quartiles): BoxPlot {
  const q1 = +box.q1;
  const q3 = +box.q3;
  const reach = WHISKER_REACH * (q3 - q1);
  // This close to a fence, rounding to binary may have put a value on the wrong side.
  const doubt = 64 * Number.EPSILON * Math.max(-q1, q3);
  const near = +Math.max(0, reach - doubt);
  const far = +(reach + doubt);
  const isBeyond = exactTest(values);
  const beyond = new Float64Array(values.length);
  let outlierCount = 0;
  let low = Infinity;
  let high = -Infinity;
  for (let i = 0, n = +values.length; i < n; i++) {
    const x = +values[i];
    if ((q1 - x > near || x - q3 > near) && (q1 - x > far || x - q3 > far || isBeyond(x))) {
      beyond[outlierCount++] = x;
    } else {
      low = x < low ? x : low;
      high = x > high ? x : high;
    }
  }
  return { ...box, low, high, outliers: thinned(beyond.subarray(0, outlierCount)), outlierCount };
}

/** Tukey's (1977) box plot, on the interpolated quartiles. A value on a fence, in decimal, is inside. */
export function boxPlot(values: ArrayLike<number>): Outcome<BoxPlot> {
  const box = quartiles(values);
  return isUnavailable(box) ? box : withWhiskers(values, box);
}
