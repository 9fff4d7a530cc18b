import { studentFunctions } from "../distributions/student";
import {
  isUnavailable,
  NOT_FINITE,
  OUT_OF_RANGE,
  type Outcome,
  ZERO_VARIANCE,
} from "../unavailable";
import { type Estimate, possibleEstimate } from "./estimate";
import { type Alternative, type Test, testAgainst } from "./hypothesis-tests";
import {
  intervalAround,
  type IntervalOptions,
  type MeanInterval,
  type Studentized,
} from "./intervals";

export type EstimatePair = readonly [Outcome<Estimate>, Outcome<Estimate>];

export interface DifferenceTest extends Test {
  readonly df: number;
}

/** Welch (1947) and Satterthwaite (1946), in shares of the variance so that no power overflows. */
function welchDf(a: Estimate, b: Estimate, standardError: number): number {
  if (standardError === 0) {
    return a.n + b.n - 2;
  }
  if (a.sd === 0 || b.sd === 0) {
    return (a.sd === 0 ? b.n : a.n) - 1;
  }
  const term = ({ n, sd }: Estimate): number => (sd / Math.sqrt(n) / standardError) ** 4 / (n - 1);
  return 1 / (term(a) + term(b));
}

function differenceOf(pair: EstimatePair): Outcome<Studentized> {
  const a = possibleEstimate(pair[0]);
  const b = possibleEstimate(pair[1]);
  if (isUnavailable(a)) {
    return a;
  }
  if (isUnavailable(b)) {
    return b;
  }
  const centre = a.mean - b.mean;
  const standardError = Math.hypot(a.sd / Math.sqrt(a.n), b.sd / Math.sqrt(b.n));
  return Number.isFinite(centre) && Number.isFinite(standardError)
    ? { centre, standardError, df: welchDf(a, b, standardError) }
    : OUT_OF_RANGE;
}

/** Welch's interval for μa − μb, from independent samples. */
export function differenceInterval(
  pair: EstimatePair,
  confidence: number,
  options?: IntervalOptions,
): Outcome<MeanInterval> {
  const difference = differenceOf(pair);
  return isUnavailable(difference)
    ? difference
    : intervalAround(difference, confidence, options?.side ?? "twoSided");
}

/** Welch's test of μa − μb = δ0. */
export function differenceTest(
  pair: EstimatePair,
  delta0: number,
  alternative: Alternative,
): Outcome<DifferenceTest> {
  const difference = differenceOf(pair);
  if (isUnavailable(difference)) {
    return difference;
  }
  const { centre, standardError, df } = difference;
  if (standardError === 0) {
    return ZERO_VARIANCE;
  }
  if (!Number.isFinite(delta0)) {
    return NOT_FINITE;
  }
  return {
    ...testAgainst(studentFunctions(df), (centre - delta0) / standardError, alternative),
    df,
  };
}
