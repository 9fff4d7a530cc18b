import { isUnavailable, NOT_FINITE, type Outcome, TOO_FEW } from "../unavailable";
import { type OrderStatistics, orderStatistics } from "./order-statistics";

export interface Quartiles {
  readonly q1: number;
  readonly median: number;
  readonly q3: number;
}

/** Interpolated at 1 + (n − 1)p: type 7 of Hyndman and Fan (1996), as in R and QUARTILE.INC. */
export function quartilesOf({ n, at }: OrderStatistics): Quartiles {
  const [q1, median, q3] = [0.25, 0.5, 0.75].map((p) => {
    const place = (n - 1) * p;
    const [low, high, share] = [at(Math.floor(place)), at(Math.ceil(place)), place % 1];
    return high - low < Infinity ? low + share * (high - low) : low * (1 - share) + high * share;
  });
  return { q1, median, q3 };
}

export function checkedOrder(values: ArrayLike<number>): Outcome<OrderStatistics> {
  if (values.length === 0) {
    return TOO_FEW;
  }
  return Array.prototype.every.call(values, Number.isFinite) ? orderStatistics(values) : NOT_FINITE;
}

export function quartiles(values: ArrayLike<number>): Outcome<Quartiles> {
  const sorted = checkedOrder(values);
  return isUnavailable(sorted) ? sorted : quartilesOf(sorted);
}
