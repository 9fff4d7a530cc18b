import { orderStatistics } from "../sample/order-statistics";

/** Each row's place among a column's distinct values, in rising order, or −1 for a blank. */
export interface Levels {
  readonly codes: number[];
  /** How many rows each place has. */
  readonly sizes: number[];
}

const ROWS_A_STEP = 10_000;

/** Null if the column has more than `most` distinct values. */
export function fewLevels(column: ArrayLike<number>, most: number): Levels | null {
  const n = column.length;
  const places = new Map<number, number>();
  const codes = new Array<number>(n);
  for (let i = 0; i < n && places.size <= most; i++) {
    const value = column[i];
    let place = value === value ? places.get(value) : -1;
    if (place === undefined) {
      places.set(value, (place = places.size));
    }
    codes[i] = place;
  }
  if (places.size > most) {
    return null;
  }
  const seen = [...places.keys()];
  const rising = seen.map((value) => seen.filter((other) => other < value).length);
  const sizes = seen.map(() => 0);
  for (let i = 0; i < n; i++) {
    if (codes[i] >= 0) {
      sizes[(codes[i] = rising[codes[i]])]++;
    }
  }
  return { codes, sizes };
}

function placeOf(value: number, distinct: readonly number[]): number {
  let low = 0;
  for (let high = distinct.length - 1; low < high;) {
    const middle = (low + high) >> 1;
    if (distinct[middle] < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** For any number of distinct values. A Map of many would stall Hermes's garbage collector. */
export function* levelSteps(
  column: ArrayLike<number>,
  filled: ArrayLike<number>,
): Generator<number, Levels> {
  const { n, at } = orderStatistics(filled);
  const distinct: number[] = [];
  const sizes: number[] = [];
  for (let rank = 0, place = -1; rank < n; rank++) {
    if (rank % ROWS_A_STEP === 0) {
      yield rank / n / 2;
    }
    if (place < 0 || at(rank) > distinct[place]) {
      distinct[++place] = at(rank);
      sizes[place] = 0;
    }
    sizes[place]++;
  }
  const codes = new Array<number>(column.length).fill(-1);
  for (let row = 0; row < codes.length; row++) {
    if (row % ROWS_A_STEP === 0) {
      yield (1 + row / codes.length) / 2;
    }
    codes[row] = column[row] === column[row] ? placeOf(column[row], distinct) : -1;
  }
  return { codes, sizes };
}
