import { normalFunctions } from "../distributions/normal";
import { studentFunctions } from "../distributions/student";
import { unlessNegligible } from "../sample/summary";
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
  type MeanInterval,
  type MeanIntervalOptions,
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

/** x̄a − x̄b − δ0, with what rounding took from each mean and from their difference. */
export function meanDifference([a, b]: readonly [Estimate, Estimate], delta0 = 0): number {
  const rounded = a.mean - b.mean;
  // Knuth's error-free sum.
  const taken = a.mean - rounded;
  const lost = unlessNegligible(
    a.mean - (rounded + taken) + (taken - b.mean),
    Math.max(a.sd, b.sd),
  );
  return rounded - delta0 + ((a.meanRemainder ?? 0) - (b.meanRemainder ?? 0) + lost);
}

function differenceOf(
  pair: EstimatePair,
  delta0: number,
  sigmaKnown?: boolean,
): Outcome<Studentized> {
  const a = possibleEstimate(pair[0], sigmaKnown);
  const b = possibleEstimate(pair[1], sigmaKnown);
  if (isUnavailable(a)) {
    return a;
  }
  if (isUnavailable(b)) {
    return b;
  }
  const centre = meanDifference([a, b], delta0);
  const standardError = Math.hypot(a.sd / Math.sqrt(a.n), b.sd / Math.sqrt(b.n));
  return Number.isFinite(centre) && Number.isFinite(standardError)
    ? { centre, standardError, df: sigmaKnown ? Infinity : welchDf(a, b, standardError) }
    : OUT_OF_RANGE;
}

/** Welch's interval for μa − μb, from independent samples; with z where each SD is a known σ. */
export function differenceInterval(
  pair: EstimatePair,
  confidence: number,
  options?: MeanIntervalOptions,
): Outcome<MeanInterval> {
  const difference = differenceOf(pair, 0, options?.sigmaKnown);
  return isUnavailable(difference)
    ? difference
    : intervalAround(difference, confidence, options?.side ?? "twoSided");
}

function testOfDifference(
  pair: EstimatePair,
  { delta0, sigmaKnown }: { readonly delta0: number; readonly sigmaKnown: boolean },
  alternative: Alternative,
): Outcome<DifferenceTest> {
  if (!Number.isFinite(delta0)) {
    return NOT_FINITE;
  }
  const difference = differenceOf(pair, delta0, sigmaKnown);
  if (isUnavailable(difference)) {
    return difference;
  }
  const { centre, standardError, df } = difference;
  if (standardError === 0) {
    return ZERO_VARIANCE;
  }
  const functions = sigmaKnown ? normalFunctions(0, 1) : studentFunctions(df);
  const test = testAgainst(functions, centre / standardError, alternative);
  return isUnavailable(test) ? test : { ...test, df };
}

/** Welch's test of μa − μb = δ0. */
export function differenceTest(
  pair: EstimatePair,
  delta0: number,
  alternative: Alternative,
): Outcome<DifferenceTest> {
  return testOfDifference(pair, { delta0, sigmaKnown: false }, alternative);
}

/** The z test of μa − μb = δ0, where each estimate's SD is a known σ. Its df is Infinity. */
export function differenceZTest(
  pair: EstimatePair,
  delta0: number,
  alternative: Alternative,
): Outcome<DifferenceTest> {
  return testOfDifference(pair, { delta0, sigmaKnown: true }, alternative);
}
