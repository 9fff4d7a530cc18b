/** Up to here, one sort costs less than the buckets. */
export const SORT_UP_TO = 200;
const VALUES_PER_BUCKET = 8;
const MAX_BUCKETS = 16_384;
const GRID_PROBES = 32;
/** What this many rounds of buckets leave together is sorted, so no input is quadratic. */
const MAX_ROUNDS = 4;

/** Equal buckets from low to high, and one more at each end for whatever lies beyond. */
interface Grid {
  readonly low: number;
  readonly high: number;
  readonly scale: number;
  readonly last: number;
}

/** False if a value is NaN. On unordered data it stops within a few values. */
export function isAscending(values: ArrayLike<number>): boolean {
  const n = +values.length;
  let previous = -Infinity;
  for (let i = 0; i < n; i++) {
    const x = +values[i];
    if (!(x >= previous)) {
      return false;
    }
    previous = x;
  }
  return true;
}

export function allFinite(values: ArrayLike<number>): boolean {
  let zero = 0;
  for (let i = 0, n = +values.length; i < n; i++) {
    zero *= values[i];
  }
  return zero === 0;
}

/** Values from all over the sample. Golden-ratio steps fall in with no period in the data. */
export function probe(values: ArrayLike<number>, count: number): Float64Array {
  const n = +values.length;
  const probes = new Float64Array(count);
  let place = 0;
  for (let i = 0; i < count; i++) {
    place += 0.6180339887498949;
    place -= place | 0;
    probes[i] = values[(place * n) | 0];
  }
  return probes;
}

function gridProbes(values: ArrayLike<number>): Float64Array {
  return probe(values, GRID_PROBES).sort();
}

/**
 * The grid spans a few probes and not the whole range, which one wild value would stretch. Null
 * where half the probes differ and yet would share a bucket: such data is quicker sorted.
 */
function gridFor(values: ArrayLike<number>, probes: Float64Array): Grid | null {
  const buckets = Math.min(MAX_BUCKETS, (values.length / VALUES_PER_BUCKET) | 0);
  const low = probes[0];
  const high = probes[GRID_PROBES - 1];
  const scale = high > low ? buckets / (high - low) : 0;
  const middleHalf = probes[GRID_PROBES * 0.75] - probes[GRID_PROBES * 0.25];
  const crowded = middleHalf > 0 && !(middleHalf * scale >= 1);
  return crowded || scale === Infinity ? null : { low, high, scale, last: buckets + 2 };
}

/** Whether equal buckets would hold few values each, as they do not on tied or crowded data. */
export function spreadsOut(values: ArrayLike<number>): boolean {
  const probes = gridProbes(values);
  return gridFor(values, probes) !== null && !probes.some((x, i) => x === probes[i + 2]);
}

/** Each value's bucket, and each bucket's size. */
interface Tally {
  readonly homes: Uint16Array;
  readonly sizes: Int32Array;
}

/** Null if a value is not finite. */
function tally(values: ArrayLike<number>, grid: Grid): Tally | null {
  const n = +values.length;
  const low = +grid.low;
  const high = +grid.high;
  const scale = +grid.scale;
  const last = +grid.last;
  const homes = new Uint16Array(n);
  const sizes = new Int32Array(last + 1);
  let zero = 0;
  for (let i = 0; i < n; i++) {
    const x = +values[i];
    const bucket = x < low ? 0 : x > high ? last : (((x - low) * scale) | 0) + 1;
    zero *= x;
    homes[i] = bucket;
    sizes[bucket]++;
  }
  return zero === 0 ? { homes, sizes } : null;
}

/** A bucket that holds wanted ranks, which are counted from its own start. */
interface Wanted {
  readonly members: Float64Array;
  readonly ranks: number[];
}

/** On Hermes `indexOf` runs through the homes five times as fast as a loop does. */
function membersOf(
  values: ArrayLike<number>,
  { homes, sizes }: Tally,
  bucket: number,
): Float64Array {
  const size = +sizes[bucket];
  const members = new Float64Array(size);
  for (let k = 0, i = -1; k < size; k++) {
    i = homes[i + 1] === bucket ? i + 1 : +homes.indexOf(bucket, i + 1);
    members[k] = values[i];
  }
  return members;
}

function wantedBuckets(
  values: ArrayLike<number>,
  counted: Tally,
  ranks: readonly number[],
): Wanted[] {
  const { sizes } = counted;
  const wanted: Wanted[] = [];
  for (let r = 0, bucket = 0, start = 0, taken = -1; r < ranks.length; r++) {
    const rank = +ranks[r];
    while (start + sizes[bucket] <= rank) {
      start += sizes[bucket++];
    }
    if (bucket !== taken) {
      taken = bucket;
      wanted.push({ members: membersOf(values, counted, bucket), ranks: [] });
    }
    wanted[wanted.length - 1].ranks.push(rank - start);
  }
  return wanted;
}

function select(values: ArrayLike<number>, ranks: readonly number[], round: number): number[] {
  if (isAscending(values)) {
    const isFinite = values[0] > -Infinity && values[values.length - 1] < Infinity;
    return isFinite ? ranks.map((rank) => values[rank]) : [];
  }
  const grid =
    values.length > SORT_UP_TO && round < MAX_ROUNDS ? gridFor(values, gridProbes(values)) : null;
  if (grid === null) {
    const sorted = allFinite(values) ? new Float64Array(values).sort() : null;
    return sorted ? ranks.map((rank) => sorted[rank]) : [];
  }
  const counted = tally(values, grid);
  return (counted ? wantedBuckets(values, counted, ranks) : []).flatMap((bucket) =>
    select(bucket.members, bucket.ranks, round + 1),
  );
}

/**
 * The values at these places in sorted order, counted from 0. Each bucket that holds a wanted
 * rank costs a scan, so ask for few. The ranks ascend, and may repeat. Empty if a value is not finite.
 */
export function valuesAtRanks(values: ArrayLike<number>, ranks: readonly number[]): number[] {
  for (let r = 0, least = 0; r < ranks.length; least = ranks[r++]) {
    if (!(ranks[r] >= least && ranks[r] < values.length && ranks[r] % 1 === 0)) {
      throw new RangeError("Ranks must be whole numbers that ascend from 0 to n − 1.");
    }
  }
  return select(values, ranks, 0);
}
