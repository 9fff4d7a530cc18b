import { type Distribution, functionsOf } from "../distributions/distribution";
import type { Outcome } from "../unavailable";
import type { Alternative } from "./hypothesis-tests";
import type { Interval } from "./intervals";

/** The bounds of the region where a test does not reject. An open end is ±Infinity, for χ² too. */
export function criticalValues(
  distribution: Distribution,
  alpha: number,
  alternative: Alternative,
): Outcome<Interval> {
  const tail = alternative === "twoSided" ? alpha / 2 : alpha;
  if (!(tail > 0 && alpha < 1)) {
    return { unavailable: "α must lie between 0 and 1" };
  }
  try {
    const { quantile, upperQuantile } = functionsOf(distribution);
    return {
      lower: alternative === "greater" ? -Infinity : quantile(tail),
      upper: alternative === "less" ? Infinity : upperQuantile(tail),
    };
  } catch (error) {
    if (error instanceof RangeError) {
      return { unavailable: "no such distribution" };
    }
    throw error;
  }
}
