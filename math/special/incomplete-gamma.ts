import { deviance, SQRT_2PI, stirlingError } from "./stirling";
import {
  AT_INFINITY,
  AT_ZERO,
  fromLowerTail,
  fromUpperTail,
  HUGE_SHAPE,
  type Tails,
  TERM_CAP,
} from "./tails";

/** DLMF 8.7.1. */
function lowerSeries(a: number, x: number): number {
  let term = 1;
  let sum = 1;
  for (let k = 1; k < TERM_CAP && term > 1e-17 * sum; k++) {
    term *= x / (a + k);
    sum += term;
  }
  return sum / a;
}

/** Legendre's continued fraction, summed by Steed's method. */
function upperFraction(a: number, x: number): number {
  let denominator = x - a + 1;
  let ratio = 1 / denominator;
  let change = ratio;
  let sum = ratio;
  for (let k = 1; k < TERM_CAP && change * change > 1e-34 * sum * sum; k++) {
    denominator += 2;
    const carried = k * (a - k) * ratio;
    ratio = 1 / (denominator + carried);
    change *= -carried * ratio;
    sum += change;
  }
  return sum;
}

/**
 * The tail away from the mean, by Lugannani and Rice (1980): `drop` is the fall of the log
 * density from its peak, and `score` the distance from the mean in standard deviations.
 */
export function saddlePointTail(drop: number, score: number, skewness: number): number {
  const root = Math.sqrt(2 * drop);
  const correction =
    root < 1e-4 ? (score < 0 ? skewness : -skewness) / 6 : 1 / Math.abs(score) - 1 / root;
  return Math.max(0, gammaTails(0.5, drop).upper / 2 + (Math.exp(-drop) / SQRT_2PI) * correction);
}

/** The regularized incomplete gamma functions P(a, x) and Q(a, x). */
export function gammaTails(a: number, x: number): Tails {
  if (x <= 0) {
    return AT_ZERO;
  }
  if (x === Infinity) {
    return AT_INFINITY;
  }
  const drop = a * deviance((x - a) / a, x / a);
  const slope = (Math.sqrt(a) / SQRT_2PI) * Math.exp(-drop - stirlingError(a));
  if (a > HUGE_SHAPE) {
    const area = saddlePointTail(drop, (x - a) / Math.sqrt(a), 2 / Math.sqrt(a));
    return x < a ? fromLowerTail(area, slope, a - x) : fromUpperTail(area, slope, a - x);
  }
  return x < a + 1
    ? fromLowerTail(slope * lowerSeries(a, x), slope, a - x)
    : fromUpperTail(slope * upperFraction(a, x), slope, a - x);
}
