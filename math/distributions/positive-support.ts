import { invertTails } from "../special/root-search";
import type { Tails } from "../special/tails";
import { type DistributionFunctions, POSITIVE_LINE } from "./distribution-functions";

/** A distribution on x ≥ 0, from its tails, its density at 0 and a first guess at its quantiles. */
export function positiveSupportFunctions(
  tailsAt: (x: number) => Tails,
  densityAtZero: number,
  guess: (p: number) => number,
): DistributionFunctions {
  return {
    support: POSITIVE_LINE,
    density: (x) => (x === 0 ? densityAtZero : Math.max(0, tailsAt(x).slope / x)),
    cdf: (x) => tailsAt(x).lower,
    upperTail: (x) => tailsAt(x).upper,
    quantile: (p) => invertTails(tailsAt, { lower: p, upper: 1 - p }, guess(p)),
    upperQuantile: (p) => invertTails(tailsAt, { lower: 1 - p, upper: p }, guess(1 - p)),
  };
}

/** χ² and F densities behave as x^(df/2 − 1) near 0, so only df = 2 has a finite, non-zero one. */
export function densityAtOrigin(df: number, atTwo: number): number {
  if (df === 2) {
    return atTwo;
  }
  return df < 2 ? Infinity : 0;
}
