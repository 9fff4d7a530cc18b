import type { Summary } from "../sample/summary";
import { isUnavailable, NOT_FINITE, type Outcome, TOO_FEW, ZERO_VARIANCE } from "../unavailable";
import { type Interval, type IntervalOptions, meanInterval } from "./intervals";

const LEAST_SIZE = 4;

/** G(r) = (u − 1)/(2a), with u³ = 1 + 6a(r − a). As (u³ − 1)/(u² + u + 1), u − 1 does not cancel. */
function skewedMultiple(a: number, r: number): number {
  const u = Math.cbrt(1 + 6 * a * (r - a));
  return (3 * (r - a)) / (u * u + u + 1);
}

/** At each end, the farther of Student's limit and that of Willink (2005). */
export function skewInterval(
  summary: Outcome<Pick<Summary, "n" | "mean" | "sd" | "skewness">>,
  confidence: number,
  options?: IntervalOptions,
): Outcome<Interval> {
  if (isUnavailable(summary)) {
    return summary;
  }
  const student = meanInterval(summary, confidence, { side: options?.side });
  if (isUnavailable(student)) {
    return student;
  }
  const { n, mean, skewness } = summary;
  if (n < LEAST_SIZE) {
    return TOO_FEW;
  }
  if (skewness === null) {
    return ZERO_VARIANCE;
  }
  if (!Number.isFinite(skewness)) {
    return NOT_FINITE;
  }
  const a = skewness / (6 * Math.sqrt(n));
  const { critical, standardError } = student;
  return {
    lower: Math.min(student.lower, mean - skewedMultiple(a, critical) * standardError),
    upper: Math.max(student.upper, mean - skewedMultiple(a, -critical) * standardError),
  };
}
