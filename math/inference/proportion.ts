import { normalFunctions } from "../distributions/normal";
import {
  isUnavailable,
  OUT_OF_RANGE,
  type Outcome,
  TOO_FEW,
  type Unavailable,
} from "../unavailable";
import { confidenceFault, criticalMultiple } from "./confidence";
import { exactBinomialP, type Proportion } from "./exact-tests";
import { type Alternative, type Test, testAgainst } from "./hypothesis-tests";
import {
  type Interval,
  intervalAround,
  type IntervalOptions,
  type MeanInterval,
} from "./intervals";

export interface ProportionInterval extends Interval {
  readonly critical: number;
}

export interface ProportionTest extends Test {
  /** As R's binom.test gives it. */
  readonly exactP: number;
}

export function countFault({ successes, n }: Proportion): Unavailable | null {
  if (n < 1) {
    return TOO_FEW;
  }
  if (!Number.isSafeInteger(n) || !Number.isInteger(successes)) {
    return { unavailable: "counts must be whole numbers" };
  }
  return successes < 0 || successes > n ? { unavailable: "successes must lie from 0 to n" } : null;
}

export function wilsonLimits({ successes: x, n }: Proportion, z: number): Interval {
  const far = x + (z * z) / 2 + z * Math.sqrt((x * (n - x)) / n + (z * z) / 4);
  return {
    // From the product of the two roots, since their difference cancels when x is small.
    lower: x === 0 ? 0 : (x / n) * (x / far),
    upper: x === n ? 1 : Math.min(1, far / (n + z * z)),
  };
}

/** Wilson's (1927) score interval. An open end is 0 or 1. */
export function proportionInterval(
  proportion: Proportion,
  confidence: number,
  { side = "twoSided" }: IntervalOptions = {},
): Outcome<ProportionInterval> {
  const fault = countFault(proportion) ?? confidenceFault(confidence, side);
  if (fault) {
    return fault;
  }
  const critical = criticalMultiple(Infinity, confidence, side);
  const { lower, upper } = wilsonLimits(proportion, critical);
  return { lower: side === "less" ? 0 : lower, upper: side === "greater" ? 1 : upper, critical };
}

/**
 * The textbook p̂ ± z·SE, or the same for p̂a − p̂b. Its limits are clipped to what is possible; its
 * margin is not.
 */
export function waldInterval(
  counts: Proportion | readonly [Proportion, Proportion],
  confidence: number,
  { side = "twoSided" }: IntervalOptions = {},
): Outcome<MeanInterval> {
  const [a, b] = "n" in counts ? [counts, { successes: 0, n: 1 }] : counts;
  const errors = [a, b].map(({ successes: x, n }) => Math.sqrt((x * (n - x)) / n) / n);
  const centre = a.successes / a.n - b.successes / b.n;
  const estimate = { centre, standardError: Math.hypot(...errors), df: Infinity };
  const interval = countFault(a) ?? countFault(b) ?? intervalAround(estimate, confidence, side);
  const least = "n" in counts ? 0 : -1;
  return isUnavailable(interval)
    ? interval
    : { ...interval, lower: Math.max(least, interval.lower), upper: Math.min(1, interval.upper) };
}

/** The z test of p = p0, with no continuity correction, and the exact binomial p-value. */
export function proportionTest(
  proportion: Proportion,
  p0: number,
  alternative: Alternative,
): Outcome<ProportionTest> {
  const fault = countFault(proportion);
  if (fault) {
    return fault;
  }
  if (!(p0 > 0 && p0 < 1)) {
    return { unavailable: "p0 must lie between 0 and 1" };
  }
  const { successes: x, n } = proportion;
  // Counting the rarer outcome keeps the digits where p0 is next to 1.
  const excess = p0 > 0.5 ? n * (1 - p0) - (n - x) : x - n * p0;
  const z = excess / Math.sqrt(n * p0 * (1 - p0));
  const test = testAgainst(normalFunctions(0, 1), z, alternative);
  const exactP = exactBinomialP(proportion, p0, alternative);
  return isUnavailable(test) || Number.isNaN(exactP) ? OUT_OF_RANGE : { ...test, exactP };
}
