import { chiSquareFunctions } from "../distributions/chi-square";
import type { DistributionFunctions } from "../distributions/distribution-functions";
import { normalFunctions } from "../distributions/normal";
import { studentFunctions } from "../distributions/student";
import type { Summary } from "../sample/summary";
import {
  isUnavailable,
  NOT_FINITE,
  OUT_OF_RANGE,
  type Outcome,
  TOO_FEW,
  ZERO_VARIANCE,
} from "../unavailable";
import { type Estimate, testableEstimate } from "./estimate";
import { kurtosisError, skewnessError } from "./shape-errors";

export type Alternative = "twoSided" | "less" | "greater";

export interface Test {
  readonly statistic: number;
  readonly p: number;
}

export interface ShapeTests {
  readonly skewness: Test;
  readonly kurtosis: Test;
}

/** A two-sided p-value is twice the smaller tail. */
export function pValue(less: number, greater: number, alternative: Alternative): number {
  const twoSided = Math.min(1, 2 * Math.min(less, greater));
  return { less, greater, twoSided }[alternative];
}

/** The test, unless its p-value could not be computed. */
export function requireP<T extends Test>(test: T): Outcome<T> {
  return Number.isNaN(test.p) ? OUT_OF_RANGE : test;
}

export function testAgainst(
  { cdf, upperTail }: DistributionFunctions,
  statistic: number,
  alternative: Alternative,
): Outcome<Test> {
  return requireP({ statistic, p: pValue(cdf(statistic), upperTail(statistic), alternative) });
}

export function requireSpread(summary: Outcome<Summary>): Outcome<Summary> {
  return !isUnavailable(summary) && summary.min === summary.max ? ZERO_VARIANCE : summary;
}

function locationTest(
  estimate: Outcome<Estimate>,
  { mu0, sigmaKnown }: { readonly mu0: number; readonly sigmaKnown: boolean },
  alternative: Alternative,
): Outcome<Test> {
  const sample = testableEstimate(estimate, sigmaKnown);
  if (isUnavailable(sample)) {
    return sample;
  }
  if (!Number.isFinite(mu0)) {
    return NOT_FINITE;
  }
  const excess = sample.mean - mu0 + (sample.meanRemainder ?? 0);
  const statistic = (excess / sample.sd) * Math.sqrt(sample.n);
  const functions = sigmaKnown ? normalFunctions(0, 1) : studentFunctions(sample.n - 1);
  return testAgainst(functions, statistic, alternative);
}

/** The one-sample t test of μ = μ0. */
export function meanTest(
  estimate: Outcome<Estimate>,
  mu0: number,
  alternative: Alternative,
): Outcome<Test> {
  return locationTest(estimate, { mu0, sigmaKnown: false }, alternative);
}

/** The z test of μ = μ0, where the estimate's SD is a known σ. */
export function zTest(
  estimate: Outcome<Estimate>,
  mu0: number,
  alternative: Alternative,
): Outcome<Test> {
  return locationTest(estimate, { mu0, sigmaKnown: true }, alternative);
}

/** The χ² test of σ = σ0. */
export function sdTest(
  estimate: Outcome<Estimate>,
  sigma0: number,
  alternative: Alternative,
): Outcome<Test> {
  const sample = testableEstimate(estimate);
  if (isUnavailable(sample)) {
    return sample;
  }
  if (!(sigma0 > 0 && sigma0 < Infinity)) {
    return { unavailable: "σ0 must be above 0" };
  }
  const df = sample.n - 1;
  return testAgainst(chiSquareFunctions(df), df * (sample.sd / sigma0) ** 2, alternative);
}

/** Two-sided z tests of zero skewness and zero excess kurtosis. */
export function shapeTests(summary: Outcome<Summary>): Outcome<ShapeTests> {
  const sample = requireSpread(summary);
  if (isUnavailable(sample)) {
    return sample;
  }
  const { n, skewness, kurtosis } = sample;
  if (skewness === null || kurtosis === null) {
    return TOO_FEW;
  }
  const ofSkewness = testAgainst(normalFunctions(0, 1), skewness / skewnessError(n), "twoSided");
  const ofKurtosis = testAgainst(normalFunctions(0, 1), kurtosis / kurtosisError(n), "twoSided");
  return isUnavailable(ofSkewness) || isUnavailable(ofKurtosis)
    ? OUT_OF_RANGE
    : { skewness: ofSkewness, kurtosis: ofKurtosis };
}
