import { standardQuantile } from "../distributions/normal-quantile";
import { criticalT } from "../distributions/student";
import type { Unavailable } from "../unavailable";
import type { Alternative } from "./hypothesis-tests";

/** Why no interval has this level, or null. A bound below 50% would exclude its own estimate. */
export function confidenceFault(confidence: number, side: Alternative): Unavailable | null {
  if (!(confidence > 0 && confidence < 1)) {
    return { unavailable: "confidence must lie between 0 and 1" };
  }
  return confidence < 0.5 && side !== "twoSided"
    ? { unavailable: "a one-sided confidence must be at least 0.5" }
    : null;
}

/** How many standard errors a limit lies from the estimate: t, or z where df is Infinity. */
export function criticalMultiple(df: number, confidence: number, side: Alternative): number {
  // One side at c has the limit of two sides at 2c − 1.
  const inside = side === "twoSided" ? confidence : 2 * confidence - 1;
  if (inside === 0) {
    return 0;
  }
  const outside = 1 - inside;
  return df === Infinity ? -standardQuantile(outside / 2) : criticalT(df, inside, outside);
}
