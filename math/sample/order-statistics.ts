export interface OrderStatistics {
  readonly n: number;
  /** The value at this place in sorted order, counted from 0. */
  readonly at: (rank: number) => number;
}

const VALUES_PER_BUCKET = 6;

/** Equal buckets from low to high, and one more at each end for whatever lies beyond. */
type Grid = Readonly<Record<"low" | "high" | "scale" | "last", number>>;

/** It spans √n of the values and not the whole range, which one wild value would stretch. */
function gridFor(values: ArrayLike<number>): Grid {
  const stride = Math.ceil(Math.sqrt(values.length));
  const probes = Array.from({ length: values.length / stride }, (_, i) => values[i * stride]);
  const [low, high] = [Math.min(...probes), Math.max(...probes)];
  const buckets = Math.ceil(values.length / VALUES_PER_BUCKET);
  const scale = buckets / (high - low);
  // Where the probes are all equal or too far apart, only `low` divides the values.
  return scale > 0 && scale < Infinity
    ? { low, high, scale, last: buckets + 2 }
    : { low, high: low, scale: 0, last: 2 };
}

/** Where each bucket starts, and the values grouped by bucket. */
function groupByBucket(
  values: ArrayLike<number>,
  grid: Grid,
): { starts: Int32Array; grouped: Float64Array } {
  const n = +values.length;
  const low = +grid.low;
  const high = +grid.high;
  const scale = +grid.scale;
  const last = +grid.last;
  const starts = new Int32Array(last + 2);
  for (let i = 0; i < n; i++) {
    const x = +values[i];
    starts[x < low ? 0 : x > high ? last : ((x - low) * scale + 1) | 0]++;
  }
  for (let b = 0, below = 0; b < last + 2; b++) {
    starts[b] = below += +starts[b];
  }
  const grouped = new Float64Array(n);
  for (let i = 0; i < n; i++) {
    const x = +values[i];
    grouped[--starts[x < low ? 0 : x > high ? last : ((x - low) * scale + 1) | 0]] = x;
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
 * Finite values in sorted order, made on demand. They are grouped into buckets, and a bucket is
 * sorted only once a rank in it is asked for. Quartiles and the KS search ask for few.
 */
export function orderStatistics(values: ArrayLike<number>): OrderStatistics {
  const grid = gridFor(values);
  const { low, high, scale, last } = grid;
  const { starts, grouped } = groupByBucket(values, grid);
  const isSorted = new Uint8Array(last + 1);
  const at = (rank: number): number => {
    const x = grouped[rank];
    const bucket = x < low ? 0 : x > high ? last : ((x - low) * scale + 1) | 0;
    if (isSorted[bucket] === 0) {
      sortRange(grouped, starts[bucket], starts[bucket + 1]);
      isSorted[bucket] = 1;
    }
    return grouped[rank];
  };
  return { n: values.length, at };
}

/** How many values pass a test that only the lowest can pass. */
export function countLowest({ n, at }: OrderStatistics, passes: (x: number) => boolean): number {
  let low = 0;
  let high = n;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(at(middle))) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The share of the values that are at most x. */
export function empiricalCdf(sorted: OrderStatistics, x: number): number {
  return countLowest(sorted, (value) => value <= x) / sorted.n;
}
