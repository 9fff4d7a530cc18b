import type { OrderStatistics } from "./order-statistics";

/** A sample with ties, as its distinct values in ascending order. */
export interface Ties {
  /** The recording step: the smallest gap between two different values. */
  readonly step: number;
  /** How many steps each lies above the minimum. */
  readonly places: readonly number[];
  /** The rank at which each begins, and then n. */
  readonly starts: readonly number[];
}

/** Finer rounding hardly moves a test of 100,000 values. Stopping there spares them a full sort. */
const MOST_STEPS = 20_000;

/** Computed values that differ by this share are one value: 5.3 − 5.2 is not quite 7.3 − 7.2. */
const NOISE = 1e-9;

/** The first rank after `start` whose value exceeds `limit`, in strides that double. */
function endOfTie({ n, at }: OrderStatistics, start: number, limit: number): number {
  let last = start;
  for (let stride = 1; stride > 0;) {
    if (last + stride < n && at(last + stride) <= limit) {
      last += stride;
      stride *= 2;
    } else {
      stride = stride === 1 ? 0 : 1;
    }
  }
  return last + 1;
}

/** 1000.3 − 1000.2 is 0.1 only to within the rounding of numbers of that size. */
function shortestDecimal(gap: number, size: number): number {
  for (let digits = 1; digits < 17; digits++) {
    const short = Number(gap.toPrecision(digits));
    if (Math.abs(short - gap) <= Math.min(Number.EPSILON * size, gap / 10)) {
      return short;
    }
  }
  return gap;
}

/** Null if no two values are equal, if all are, or if the step is too fine to matter. */
export function findTies(sorted: OrderStatistics): Ties | null {
  const { n, at } = sorted;
  const [min, max] = [at(0), at(n - 1)];
  const range = max - min;
  const finest = range / MOST_STEPS;
  const values: number[] = [];
  const starts = [0];
  let gap = Infinity;
  for (let rank = 0, previous = -Infinity; rank < n && gap >= finest;) {
    const value = at(rank);
    gap = value - previous < gap ? value - previous : gap;
    previous = value;
    rank = endOfTie(sorted, rank, value + NOISE * Math.min(Math.abs(value), range));
    values.push(value);
    starts.push(rank);
  }
  if (gap < finest || gap === Infinity || values.length === n) {
    return null;
  }
  const step = shortestDecimal(gap, Math.max(-min, max));
  return { step, places: values.map((value) => (value - min) / step), starts };
}
