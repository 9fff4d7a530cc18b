import { chiSquareFunctions } from "../distributions/chi-square";
import type { DistributionFunctions } from "../distributions/distribution-functions";
import { normalFunctions } from "../distributions/normal";
import { studentFunctions } from "../distributions/student";
import type { Summary } from "../sample/summary";
import { isUnavailable, NOT_FINITE, type Outcome, TOO_FEW, ZERO_VARIANCE } from "../unavailable";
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
function testAgainst(
  functions: DistributionFunctions,
  statistic: number,
  alternative: Alternative,
): Test {
  const less = functions.cdf(statistic);
  const greater = functions.upperTail(statistic);
  const twoSided = Math.min(1, 2 * Math.min(less, greater));
  return { statistic, p: { less, greater, twoSided }[alternative] };
}

export function requireSpread(summary: Outcome<Summary>): Outcome<Summary> {
  return !isUnavailable(summary) && summary.min === summary.max ? ZERO_VARIANCE : summary;
}

/** The one-sample t test of μ = μ0. */
export function meanTest(
  summary: Outcome<Summary>,
  mu0: number,
  alternative: Alternative,
): Outcome<Test> {
  const sample = requireSpread(summary);
  if (isUnavailable(sample)) {
    return sample;
  }
  if (!Number.isFinite(mu0)) {
    return NOT_FINITE;
  }
  const t = ((sample.mean - mu0) / sample.sd) * Math.sqrt(sample.n);
  return testAgainst(studentFunctions(sample.n - 1), t, alternative);
}

/** The χ² test of σ = σ0. */
export function sdTest(
  summary: Outcome<Summary>,
  sigma0: number,
  alternative: Alternative,
): Outcome<Test> {
  const sample = requireSpread(summary);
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
  return {
    skewness: testAgainst(normalFunctions(0, 1), skewness / skewnessError(n), "twoSided"),
    kurtosis: testAgainst(normalFunctions(0, 1), kurtosis / kurtosisError(n), "twoSided"),
  };
}
