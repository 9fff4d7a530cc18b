import { criticalT } from "../distributions/student";
import type { Summary } from "../sample/summary";
import { skewnessError } from "./shape-errors";

export type IntervalWarning = "skew" | "outlier";

// Chosen by simulation; see docs/mean-interval.md.
const SKEWNESS_Z_LIMIT = 2.1;
const OUTLIER_LEVEL = 0.01;
const OUTLIER_SHARE = 0.2;
/** Cochran's rule: the interval holds its level once n > 25·G1². */
const COCHRAN_FACTOR = 25;

/** Grubbs' test finds the farthest value unlikely, and that value carries much of the variance. */
function hasOutlier({ n, mean, sd, min, max }: Summary): boolean {
  const share = (Math.max(max - mean, mean - min) / sd) ** 2 / (n - 1);
  const t = criticalT(n - 2, 1 - OUTLIER_LEVEL / n, OUTLIER_LEVEL / n);
  const grubbsShare = (((n - 1) / n) * t * t) / (n - 2 + t * t);
  return share > Math.max(grubbsShare, OUTLIER_SHARE);
}

/** Why the mean interval may not reach its stated level, or null when the sample gives no sign. */
export function intervalWarning(summary: Summary): IntervalWarning | null {
  const { n, skewness } = summary;
  if (skewness === null) {
    return null;
  }
  if (hasOutlier(summary)) {
    return "outlier";
  }
  const evident = Math.abs(skewness) > SKEWNESS_Z_LIMIT * skewnessError(n);
  return evident && n < COCHRAN_FACTOR * skewness ** 2 ? "skew" : null;
}
