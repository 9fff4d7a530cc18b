import type { Tails } from "../special/tails";
import type { DistributionFunctions } from "./distribution-functions";

export type CountTails = Pick<Tails, "lower" | "upper">;

/** A distribution on whole numbers whose mass rises to one peak, next to its mean, and falls. */
export interface CountLaw {
  readonly support: readonly [number, number];
  readonly mean: number;
  readonly sd: number;
  /** ln P(X = x), for a count of the support. */
  logMass(x: number): number;
  /** P(X ≤ x) and P(X > x), for a count of the support other than its last. */
  tailsAt(x: number): CountTails;
}

/** Halves of a count are exact up to here. */
export const LARGEST_COUNT = 2 ** 52;

/** A log-concave tail is below the least double this many standard deviations out. */
const REACH = 800;

/** A tail within this share of the one asked for is that one but for rounding. */
const TIE = 1e-13;

/** The most that rounding has moved a probability next to 1. */
const ROUNDING_NEAR_ONE = Number.EPSILON / 2;

/**
 * The first count that passes, on the way from one that fails to one that passes; neither end is
 * tried. Each step halves the gap, so there are as many at most as a double has exponents.
 */
export function firstCount(passes: (x: number) => boolean, from: number, to: number): number {
  const middle = from + Math.trunc((to - from) / 2);
  if (middle === from || middle === to) {
    return to;
  }
  return passes(middle) ? firstCount(passes, from, middle) : firstCount(passes, middle, to);
}

export function countFunctions(law: CountLaw): DistributionFunctions {
  const { support, mean, sd } = law;
  const [least, most] = support;
  const tails = (x: number): CountTails => {
    if (x < least) {
      return { lower: 0, upper: 1 };
    }
    return x >= most ? { lower: 1, upper: 0 } : law.tailsAt(Math.floor(x));
  };
  // The smaller tail is the one compared, since it has its digits.
  const search = ({ lower, upper }: CountTails, slack: number): number =>
    firstCount(
      lower < upper
        ? (x): boolean => tails(x).lower >= lower * (1 - TIE) - slack
        : (x): boolean => tails(x).upper <= upper * (1 + TIE) + slack,
      Math.max(least - 1, Math.floor(mean - REACH * (sd + 1))),
      Math.min(most, Math.ceil(mean + REACH * (sd + 1))),
    );
  const slackOf = (p: number): number => (p > 0.5 ? ROUNDING_NEAR_ONE : 0);
  return {
    support,
    density: (x) => {
      if (!Number.isInteger(x) || x < least || x > most) {
        return 0;
      }
      return least === most ? 1 : Math.min(1, Math.exp(law.logMass(x)));
    },
    cdf: (x) => tails(x).lower,
    upperTail: (x) => tails(x).upper,
    quantile: (p) => search({ lower: p, upper: 1 - p }, slackOf(p)),
    upperQuantile: (p) => search({ lower: 1 - p, upper: p }, slackOf(p)),
  };
}
