import { invertTails } from "../special/root-search";
import type { Tails } from "../special/tails";
import { type DistributionFunctions, POSITIVE_LINE } from "./distribution-functions";

/** Below this the lower tail is a pure power, and scaling the point may underflow. */
export const POWER_LAW_BELOW = 1e-200;

/**
 * A distribution on x ≥ 0, from its tails and a first guess at its quantiles. `densityNearZero`
 * serves at 0, and next to it where x·f(x) underflows before f(x) does.
 */
export function positiveSupportFunctions(
  tailsAt: (x: number) => Tails,
  densityNearZero: (x: number) => number,
  guess: (p: number) => number,
): DistributionFunctions {
  return {
    support: POSITIVE_LINE,
    density: (x) => {
      if (x < 0) {
        return 0;
      }
      const { slope } = tailsAt(x);
      return x < 1 && slope < 1e-300 ? densityNearZero(x) : slope / x;
    },
    cdf: (x) => tailsAt(x).lower,
    upperTail: (x) => tailsAt(x).upper,
    quantile: (p) => invertTails(tailsAt, { lower: p, upper: 1 - p }, guess(p)),
    upperQuantile: (p) => invertTails(tailsAt, { lower: 1 - p, upper: p }, guess(1 - p)),
  };
}

/** χ² and F densities behave as x^(df/2 − 1) near 0: flat at df = 2, and unbounded below it. */
export function densityUpToTwo(
  df: number,
  atTwo: number,
  { x, slope }: { x: number; slope: number },
): number {
  if (df === 2) {
    return atTwo;
  }
  return x === 0 ? Infinity : slope / x;
}
