import { NOT_FINITE, type Outcome, TOO_FEW } from "../unavailable";
import { valuesNearQuartiles } from "./quartile-bands";
import { allFinite, isAscending, SORT_UP_TO, spreadsOut, valuesAtRanks } from "./ranks";

export interface Quartiles {
  readonly q1: number;
  readonly median: number;
  readonly q3: number;
}

const BANDS_FROM = 2000;

function between(low: number, high: number, share: number): number {
  const gap = high - low;
  return gap < Infinity ? low + share * gap : low * (1 - share) + high * share;
}

function atPlace(sorted: ArrayLike<number>, place: number): number {
  const rank = place | 0;
  return rank === place ? sorted[rank] : between(sorted[rank], sorted[rank + 1], place - rank);
}

function ofSorted(sorted: ArrayLike<number>): Outcome<Quartiles> {
  const last = sorted.length - 1;
  if (!(sorted[0] > -Infinity && sorted[last] < Infinity)) {
    return NOT_FINITE;
  }
  return {
    q1: atPlace(sorted, last * 0.25),
    median: atPlace(sorted, last * 0.5),
    q3: atPlace(sorted, last * 0.75),
  };
}

/** Sorted from the largest down, and all finite. */
function isDescending(values: ArrayLike<number>): boolean {
  let previous = Number.MAX_VALUE;
  for (let i = 0, n = +values.length; i < n; i++) {
    const x = +values[i];
    if (!(x <= previous)) {
      return false;
    }
    previous = x;
  }
  return previous > -Infinity;
}

function bySelection(values: ArrayLike<number>): Outcome<Quartiles> {
  const last = values.length - 1;
  const a = last >> 2;
  const b = last >> 1;
  const c = (3 * last) >> 2;
  const ranks = [a, a + 1, b, b + 1, c, c + 1];
  const found =
    (isDescending(values) ? ranks.map((rank) => values[last - rank]) : null) ??
    (last >= BANDS_FROM && !spreadsOut(values) ? valuesNearQuartiles(values, ranks) : null) ??
    valuesAtRanks(values, ranks);
  if (found.length === 0) {
    return NOT_FINITE;
  }
  return {
    q1: between(found[0], found[1], last * 0.25 - a),
    median: between(found[2], found[3], last * 0.5 - b),
    q3: between(found[4], found[5], last * 0.75 - c),
  };
}

/** Interpolated at 1 + (n − 1)p: type 7 of Hyndman and Fan (1996), as in R and QUARTILE.INC. */
export function quartiles(values: ArrayLike<number>): Outcome<Quartiles> {
  if (values.length === 0) {
    return TOO_FEW;
  }
  if (isAscending(values)) {
    return ofSorted(values);
  }
  if (values.length > SORT_UP_TO) {
    return bySelection(values);
  }
  return allFinite(values) ? ofSorted(new Float64Array(values).sort()) : NOT_FINITE;
}
