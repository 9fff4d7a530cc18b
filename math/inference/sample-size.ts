import { isUnavailable, type Outcome, type Unavailable } from "../unavailable";
import { confidenceFault, criticalMultiple } from "./confidence";
import { leastSize, possibleEstimate } from "./estimate";

export interface SizeGoal {
  readonly sd: number;
  /** With it, the margin is that of the difference between two samples, each of size n. */
  readonly secondSd?: number;
  readonly margin: number;
  readonly sigmaKnown?: boolean;
}

const LARGEST_SIZE = 1e15;
const TOO_MANY: Unavailable = { unavailable: "n too large" };
/** Rounding moves (z·sd/margin)² by less than this, up to the largest size. */
const ROUNDING = 3;
/** t asks for about (z² + 1)/2 more values than z, which is under 40 at any level. */
const STEP_CAP = 100;

/** The least n whose two-sided margin is no larger than the goal's. */
export function sampleSize(
  { sd: firstSd, secondSd = 0, margin, sigmaKnown }: SizeGoal,
  confidence: number,
): Outcome<{ readonly n: number }> {
  const least = leastSize(sigmaKnown);
  const sd = Math.min(firstSd, secondSd) < 0 ? -1 : Math.hypot(firstSd, secondSd);
  const smallest =
    confidenceFault(confidence, "twoSided") ??
    possibleEstimate({ n: least, mean: 0, sd }, sigmaKnown);
  if (isUnavailable(smallest)) {
    return smallest;
  }
  if (!(margin > 0 && margin < Infinity)) {
    return { unavailable: "the margin must be above 0" };
  }
  const z = criticalMultiple(Infinity, confidence, "twoSided");
  // Welch's df for equal sizes is n − 1 times this, which lies from 1 to 2.
  const dfRatio = sd === 0 ? 1 : 1 / ((firstSd / sd) ** 4 + (secondSd / sd) ** 4);
  // t exceeds z, so the search can start from z's answer.
  const first = Math.max(least, Math.floor((z * (sd / margin)) ** 2) - ROUNDING);
  const last = Math.min(first + STEP_CAP, LARGEST_SIZE);
  for (let n = first; n <= last; n++) {
    const critical = sigmaKnown ? z : criticalMultiple((n - 1) * dfRatio, confidence, "twoSided");
    if (critical * (sd / Math.sqrt(n)) <= margin) {
      return { n };
    }
  }
  return TOO_MANY;
}
