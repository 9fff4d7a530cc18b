// Floyd and Rivest (1975), for three targets at once: a subsample brackets each quartile, and one
// pass keeps the values inside the brackets and only counts the rest. It only compares, so ties and
// wild scales, which defeat equal buckets, cost it nothing.
import { probe, valuesAtRanks } from "./ranks";

/** A run of the sorted sample, itself in no order. */
interface Band {
  readonly start: number;
  readonly size: number;
  readonly buffer: Float64Array;
  /** All its members are equal. */
  readonly tied: boolean;
}

/** Half a bracket, in standard errors of the subsample's quantile. */
const REACH = 3;

function brackets(probes: Float64Array): number[] {
  const count = probes.length;
  const ranks = [0.25, 0.5, 0.75].flatMap((p) => {
    const reach = Math.min(REACH * Math.sqrt((p * (1 - p)) / count), 0.12);
    return [Math.floor((p - reach) * count), Math.floor((p + reach) * count)];
  });
  return valuesAtRanks(probes, ranks);
}

/** Room for half as many again as the probes foretell. A typed array drops writes past its end. */
function bandBuffer(probes: Float64Array, [from, to]: readonly number[], n: number): Float64Array {
  if (from === to) {
    return new Float64Array(1);
  }
  let inside = 0;
  for (let i = 0, count = +probes.length; i < count; i++) {
    const x = probes[i];
    if (x >= from && x <= to) {
      inside++;
    }
  }
  return new Float64Array(Math.ceil((1.5 * n * inside) / probes.length));
}

/** Null if a value is not finite. */
// eslint-disable-next-line max-statements -- Locals are registers on Hermes; fields cost far more.
function split(values: ArrayLike<number>, probes: Float64Array): Band[] | null {
  const edges = brackets(probes);
  const n = +values.length;
  const from1 = +edges[0];
  const to1 = +edges[1];
  const from2 = +edges[2];
  const to2 = +edges[3];
  const from3 = +edges[4];
  const to3 = +edges[5];
  const first = bandBuffer(probes, [from1, to1], n);
  const second = bandBuffer(probes, [from2, to2], n);
  const third = bandBuffer(probes, [from3, to3], n);
  let before1 = 0;
  let before2 = 0;
  let before3 = 0;
  let size1 = 0;
  let size2 = 0;
  let size3 = 0;
  let zero = 0;
  for (let i = 0; i < n; i++) {
    const x = +values[i];
    zero *= x;
    if (x < from2) {
      if (x < from1) {
        before1++;
      } else if (x > to1) {
        before2++;
      } else {
        first[size1++] = x;
      }
    } else if (x > to3) {
      continue;
    } else if (x <= to2) {
      second[size2++] = x;
    } else if (x < from3) {
      before3++;
    } else {
      third[size3++] = x;
    }
  }
  const start2 = before1 + size1 + before2;
  const bands = [
    { start: before1, size: size1, buffer: first, tied: from1 === to1 },
    { start: start2, size: size2, buffer: second, tied: from2 === to2 },
    { start: start2 + size2 + before3, size: size3, buffer: third, tied: from3 === to3 },
  ];
  return zero === 0 ? bands : null;
}

function valuesIn({ start, size, buffer, tied }: Band, ranks: readonly number[]): number[] {
  const own = ranks.map((rank) => rank - start).filter((rank) => rank >= 0 && rank < size);
  if (tied) {
    return own.map(() => buffer[0]);
  }
  return size > buffer.length ? [] : valuesAtRanks(buffer.subarray(0, size), own);
}

/** The values at ranks next to the quartiles; null if the probes misled or a value is not finite. */
export function valuesNearQuartiles(
  values: ArrayLike<number>,
  ranks: readonly number[],
): number[] | null {
  const probes = probe(values, Math.ceil(values.length ** (2 / 3)));
  const found = split(values, probes)?.flatMap((band) => valuesIn(band, ranks));
  return found?.length === ranks.length ? found : null;
}
