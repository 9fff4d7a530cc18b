import { isUnavailable, NOT_FINITE, type Outcome, TOO_FEW, ZERO_VARIANCE } from "../unavailable";

/** All that inference on a mean needs. A summary is one, and so are three typed numbers. */
export interface Estimate {
  readonly n: number;
  readonly mean: number;
  /** What rounding took from `mean`, which counts far from zero. A typed mean has none. */
  readonly meanRemainder?: number;
  /** s, or σ where that is known. */
  readonly sd: number;
}

/** An s takes two values; with σ known, one will do. */
export function leastSize(sigmaKnown?: boolean): number {
  return sigmaKnown ? 1 : 2;
}

/** The estimate, unless no sample could have given it. */
export function possibleEstimate(
  estimate: Outcome<Estimate>,
  sigmaKnown?: boolean,
): Outcome<Estimate> {
  if (isUnavailable(estimate)) {
    return estimate;
  }
  const { n, mean, sd } = estimate;
  if (n < leastSize(sigmaKnown)) {
    return TOO_FEW;
  }
  if (n % 1 !== 0) {
    return { unavailable: "n must be a whole number" };
  }
  if (sd < 0) {
    return { unavailable: "the SD cannot be negative" };
  }
  return mean > -Infinity && mean < Infinity && sd < Infinity ? estimate : NOT_FINITE;
}

/** A test divides by the SD, so it needs one above zero. */
export function testableEstimate(
  estimate: Outcome<Estimate>,
  sigmaKnown?: boolean,
): Outcome<Estimate> {
  const sample = possibleEstimate(estimate, sigmaKnown);
  return !isUnavailable(sample) && sample.sd === 0 ? ZERO_VARIANCE : sample;
}
