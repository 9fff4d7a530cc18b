import { chiSquareFunctions } from "../distributions/chi-square";
import { criticalT } from "../distributions/student";
import type { Summary } from "../sample/summary";
import { isUnavailable, type Outcome, TOO_FEW } from "../unavailable";

export interface Interval {
  readonly lower: number;
  readonly upper: number;
}

export interface MeanInterval extends Interval {
  readonly margin: number;
  readonly standardError: number;
  readonly df: number;
  readonly critical: number;
}

function usable(summary: Outcome<Summary>, confidence: number): Outcome<Summary> {
  if (isUnavailable(summary)) {
    return summary;
  }
  if (summary.n < 2) {
    return TOO_FEW;
  }
  return confidence > 0 && confidence < 1
    ? summary
    : { unavailable: "confidence must lie between 0 and 1" };
}

/** Student's interval, x̄ ± t(1 − α/2, n − 1)·s/√n. */
export function meanInterval(summary: Outcome<Summary>, confidence: number): Outcome<MeanInterval> {
  const sample = usable(summary, confidence);
  if (isUnavailable(sample)) {
    return sample;
  }
  const df = sample.n - 1;
  const critical = criticalT(df, confidence, 1 - confidence);
  const standardError = sample.sd / Math.sqrt(sample.n);
  const margin = critical * standardError;
  return {
    lower: sample.mean - margin,
    upper: sample.mean + margin,
    margin,
    standardError,
    df,
    critical,
  };
}

/** The equal-tailed χ² interval for σ². */
export function varianceInterval(summary: Outcome<Summary>, confidence: number): Outcome<Interval> {
  const sample = usable(summary, confidence);
  if (isUnavailable(sample)) {
    return sample;
  }
  const df = sample.n - 1;
  const { quantile } = chiSquareFunctions(df);
  const tail = (1 - confidence) / 2;
  return {
    lower: sample.variance * (df / quantile(1 - tail)),
    upper: sample.variance * (df / quantile(tail)),
  };
}

/** The root of the variance interval, scaled from s so that it holds where s² underflows. */
export function sdInterval(summary: Summary, confidence: number): Outcome<Interval> {
  const unit = varianceInterval({ ...summary, variance: 1 }, confidence);
  if (isUnavailable(unit)) {
    return unit;
  }
  return { lower: summary.sd * Math.sqrt(unit.lower), upper: summary.sd * Math.sqrt(unit.upper) };
}
