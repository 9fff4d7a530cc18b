import { LARGEST_COUNT } from "../distributions/count-functions";
import { standardCdf } from "../distributions/normal-cdf";
import { OUT_OF_RANGE, type Outcome } from "../unavailable";
import { confidenceFault, criticalMultiple } from "./confidence";
import { failuresOf, fisherExactP, type Proportion } from "./exact-tests";
import { pValue, type Test } from "./hypothesis-tests";
import type { Interval, IntervalOptions } from "./intervals";
import { countFault, wilsonLimits } from "./proportion";

export interface ProportionDifference extends Interval, Test {
  /** Fisher's, as R's fisher.test gives it. */
  readonly exactP: number;
}

/** How far Wilson's limits lie from the proportion. */
function wilsonReach(proportion: Proportion, z: number): { below: number; above: number } {
  const share = proportion.successes / proportion.n;
  if (share > 0.5) {
    const { below, above } = wilsonReach(failuresOf(proportion), z);
    return { below: above, above: below };
  }
  const { lower, upper } = wilsonLimits(proportion, z);
  return { below: share - lower, above: upper - share };
}

/**
 * Newcombe's (1998) hybrid score interval for a − b, whose open end is −1 or 1, with the pooled z
 * test and Fisher's exact test of the same side. Where all trials ended alike, z is 0 and p is 1.
 */
export function proportionDifference(
  [a, b]: readonly [Proportion, Proportion],
  confidence: number,
  { side = "twoSided" }: IntervalOptions = {},
): Outcome<ProportionDifference> {
  const fault = countFault(a) ?? countFault(b) ?? confidenceFault(confidence, side);
  if (fault) {
    return fault;
  }
  const n = a.n + b.n;
  if (n > LARGEST_COUNT) {
    return OUT_OF_RANGE;
  }
  const successes = a.successes + b.successes;
  const cross = a.successes * (b.n - b.successes) - b.successes * (a.n - a.successes);
  const difference = cross / (a.n * b.n);
  const spread = Math.sqrt((a.n * b.n * successes * (n - successes)) / n);
  const statistic = spread === 0 ? 0 : cross / spread;
  const z = criticalMultiple(Infinity, confidence, side);
  const [ofA, ofB] = [wilsonReach(a, z), wilsonReach(b, z)];
  return {
    lower: side === "less" ? -1 : Math.max(-1, difference - Math.hypot(ofA.below, ofB.above)),
    upper: side === "greater" ? 1 : Math.min(1, difference + Math.hypot(ofA.above, ofB.below)),
    statistic,
    p: spread === 0 ? 1 : pValue(standardCdf(statistic), standardCdf(-statistic), side),
    exactP: fisherExactP(a, b, side),
  };
}
