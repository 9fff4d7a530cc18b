import { isUnavailable, type Outcome } from "../unavailable";
import type { Proportion } from "./exact-tests";
import { intervalAround, type IntervalOptions, type MeanInterval } from "./intervals";
import { countFault } from "./proportion";

/** The textbook p̂a − p̂b ± z·SE. Its limits are clipped to [−1, 1]; its margin is not. */
export function waldDifference(
  [a, b]: readonly [Proportion, Proportion],
  confidence: number,
  { side = "twoSided" }: IntervalOptions = {},
): Outcome<MeanInterval> {
  const errors = [a, b].map(({ successes: x, n }) => Math.sqrt((x * (n - x)) / n) / n);
  const centre = a.successes / a.n - b.successes / b.n;
  const interval =
    countFault(a) ??
    countFault(b) ??
    intervalAround(
      { centre, standardError: Math.hypot(...errors), df: Infinity },
      confidence,
      side,
    );
  return isUnavailable(interval)
    ? interval
    : { ...interval, lower: Math.max(-1, interval.lower), upper: Math.min(1, interval.upper) };
}
