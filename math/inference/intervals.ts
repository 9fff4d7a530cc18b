import { chiSquareFunctions } from "../distributions/chi-square";
import { isUnavailable, OUT_OF_RANGE, type Outcome } from "../unavailable";
import { confidenceFault, criticalMultiple } from "./confidence";
import { type Estimate, possibleEstimate } from "./estimate";
import type { Alternative } from "./hypothesis-tests";

export interface Interval {
  readonly lower: number;
  readonly upper: number;
}

export interface MeanInterval extends Interval {
  /** From the estimate to a limit; finite for one side too. */
  readonly margin: number;
  readonly standardError: number;
  /** Infinity where the critical value is z. */
  readonly df: number;
  readonly critical: number;
}

export interface IntervalOptions {
  /** "less" leaves the lower end open, and "greater" the upper. */
  readonly side?: Alternative;
}

export interface MeanIntervalOptions extends IntervalOptions {
  readonly sigmaKnown?: boolean;
}

/** A quantity whose error, over its standard error, follows t; or z where df is Infinity. */
export interface Studentized {
  readonly centre: number;
  readonly standardError: number;
  readonly df: number;
}

export function intervalAround(
  { centre, standardError, df }: Studentized,
  confidence: number,
  side: Alternative,
): Outcome<MeanInterval> {
  const fault = confidenceFault(confidence, side);
  if (fault) {
    return fault;
  }
  const critical = criticalMultiple(df, confidence, side);
  const margin = critical * standardError;
  // A limit that overflowed would pass for an open end.
  if (!(centre - margin > -Infinity && centre + margin < Infinity)) {
    return OUT_OF_RANGE;
  }
  return {
    lower: side === "less" ? -Infinity : centre - margin,
    upper: side === "greater" ? Infinity : centre + margin,
    margin,
    standardError,
    df,
    critical,
  };
}

/** Student's interval, x̄ ± t(1 − α/2, n − 1)·s/√n, or x̄ ± z·σ/√n where σ is known. */
export function meanInterval(
  estimate: Outcome<Estimate>,
  confidence: number,
  options?: MeanIntervalOptions,
): Outcome<MeanInterval> {
  const sigmaKnown = options?.sigmaKnown;
  const sample = possibleEstimate(estimate, sigmaKnown);
  if (isUnavailable(sample)) {
    return sample;
  }
  const { n, mean, sd } = sample;
  return intervalAround(
    { centre: mean, standardError: sd / Math.sqrt(n), df: sigmaKnown ? Infinity : n - 1 },
    confidence,
    options?.side ?? "twoSided",
  );
}

/** The equal-tailed χ² interval for σ, scaled from s so that it holds where s² underflows. */
export function sdInterval(estimate: Outcome<Estimate>, confidence: number): Outcome<Interval> {
  const sample = confidenceFault(confidence, "twoSided") ?? possibleEstimate(estimate);
  if (isUnavailable(sample)) {
    return sample;
  }
  const df = sample.n - 1;
  const { quantile, upperQuantile } = chiSquareFunctions(df);
  const tail = (1 - confidence) / 2;
  const lower = sample.sd * Math.sqrt(df / upperQuantile(tail));
  const upper = sample.sd * Math.sqrt(df / quantile(tail));
  return upper < Infinity ? { lower, upper } : OUT_OF_RANGE;
}

/** The interval for σ² that an interval for σ gives. */
export function squared(ofSd: Outcome<Interval>): Outcome<Interval> {
  if (isUnavailable(ofSd)) {
    return ofSd;
  }
  const upper = ofSd.upper ** 2;
  return upper < Infinity ? { lower: ofSd.lower ** 2, upper } : OUT_OF_RANGE;
}

export function varianceInterval(
  estimate: Outcome<Estimate>,
  confidence: number,
): Outcome<Interval> {
  return squared(sdInterval(estimate, confidence));
}
