import type { Summary } from "./summary";

export interface OrderStatistics {
  readonly n: number;
  /** The value at this place in sorted order, counted from 0. */
  readonly at: (rank: number) => number;
}

const VALUES_PER_BUCKET = 3;
/** Below this, one sort costs less than the buckets. */
const BUCKETS_FROM = 1000;

/** A value x belongs in bucket ⌊(x − min)·scale⌋. */
interface BucketGrid {
  readonly min: number;
  readonly scale: number;
  readonly buckets: number;
}

/** Where each bucket starts, and the values grouped by bucket. */
function groupByBucket(
  values: ArrayLike<number>,
  grid: BucketGrid,
): { starts: Int32Array; grouped: Float64Array } {
  const n = values.length;
  const min = +grid.min;
  const scale = +grid.scale;
  const buckets = +grid.buckets;
  const starts = new Int32Array(buckets + 2);
  for (let i = 0; i < n; i++) {
    starts[((values[i] - min) * scale) | 0]++;
  }
  for (let b = 1; b < buckets + 2; b++) {
    starts[b] += starts[b - 1];
  }
  const grouped = new Float64Array(n);
  for (let i = 0; i < n; i++) {
    const x = +values[i];
    grouped[--starts[((x - min) * scale) | 0]] = x;
  }
  return { starts, grouped };
}

function sortRange(grouped: Float64Array, start: number, end: number): void {
  const first = grouped[start];
  let i = start + 1;
  while (i < end && grouped[i] === first) {
    i++;
  }
  if (i < end) {
    grouped.subarray(start, end).sort();
  }
}

/**
 * The sorted sample, made on demand. Values are grouped into equal-width buckets, and a bucket is
 * sorted only once a rank in it is asked for. The KS search asks for few.
 */
export function orderStatistics(
  values: ArrayLike<number>,
  { n, min, max }: Summary,
): OrderStatistics {
  const buckets = Math.ceil(n / VALUES_PER_BUCKET);
  const scale = buckets / (max - min);
  if (n < BUCKETS_FROM || !(scale > 0 && scale < Infinity)) {
    const sorted = new Float64Array(values).sort();
    return { n, at: (rank) => sorted[rank] };
  }
  const { starts, grouped } = groupByBucket(values, { min, scale, buckets });
  const isSorted = new Uint8Array(buckets + 1);
  const at = (rank: number): number => {
    const bucket = ((grouped[rank] - min) * scale) | 0;
    if (isSorted[bucket] === 0) {
      sortRange(grouped, starts[bucket], starts[bucket + 1]);
    }
    isSorted[bucket] = 1;
    return grouped[rank];
  };
  return { n, at };
}

/** The share of the values that are at most x. */
export function empiricalCdf({ n, at }: OrderStatistics, x: number): number {
  let low = 0;
  let high = n;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (at(middle) <= x) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low / n;
}
