import { type Distribution, functionsOf } from "../distributions/distribution";
import { normalFunctions } from "../distributions/normal";
import { binValues, type Histogram } from "../sample/histogram";
import { type OrderStatistics, orderStatistics } from "../sample/order-statistics";
import { summarize, type Summary } from "../sample/summary";
import { isUnavailable, OUT_OF_RANGE, type Outcome, type Unavailable } from "../unavailable";
import { type Test, requireSpread } from "./hypothesis-tests";
import { kolmogorovTest } from "./kolmogorov";
import { type PearsonTest, pearsonTest } from "./pearson";
import { type Correction, stephensCorrection } from "./stephens";

export interface FittedDistributions {
  readonly normal: Distribution;
  readonly uniform: Distribution;
  readonly exponential: Outcome<Distribution>;
}

export interface FitTests {
  readonly pearson: Readonly<Record<"normal" | "uniform", Outcome<PearsonTest>>>;
  readonly kolmogorov: {
    readonly normal: Outcome<Test & Correction>;
    readonly uniform: Outcome<Test>;
    readonly exponential: Outcome<Test & Correction>;
  };
}

export const NOT_APPLICABLE: Unavailable = { unavailable: "not applicable" };

/** An exponential distribution has no negative values, so it is fitted only to a sample with none. */
export function exponentialApplies({ min }: Pick<Summary, "min">): boolean {
  return min >= 0;
}

/** Normal by x̄ and s, uniform by min and max, exponential by 1/x̄. */
export function fittedDistributions(summary: Outcome<Summary>): Outcome<FittedDistributions> {
  const sample = requireSpread(summary);
  if (isUnavailable(sample)) {
    return sample;
  }
  const { mean, sd, min, max } = sample;
  if (!(sd > 1e-300 && sd < Infinity)) {
    return OUT_OF_RANGE;
  }
  return {
    normal: { kind: "normal", mean, sd },
    uniform: { kind: "uniform", min, max },
    exponential: exponentialApplies(sample)
      ? { kind: "exponential", rate: 1 / mean }
      : NOT_APPLICABLE,
  };
}

function noFit(reason: Unavailable): FitTests {
  return {
    pearson: { normal: reason, uniform: reason },
    kolmogorov: { normal: reason, uniform: reason, exponential: reason },
  };
}

/** The fitted normal CDF of a deviation from the rounded mean. */
function deviationCdf({ meanRemainder = 0, sd }: Summary): (deviation: number) => number {
  return normalFunctions(meanRemainder, sd).cdf;
}

function pearsonTests(bins: Outcome<Histogram>, summary: Summary): FitTests["pearson"] {
  if (isUnavailable(bins)) {
    return { normal: bins, uniform: bins };
  }
  const { counts } = bins;
  const { n, mean, min, max } = summary;
  const width = (max - min) / counts.length;
  const cdf = deviationCdf(summary);
  // Far from zero the histogram's own edges are rounded, so they are laid out again as deviations.
  // The outer two bins are open-ended.
  const below = [0];
  for (let edge = 1; edge <= counts.length; edge++) {
    below[edge] = edge === counts.length ? 1 : cdf(min - mean + width * edge);
  }
  return {
    normal: pearsonTest(counts, (bin) => n * (below[bin + 1] - below[bin])),
    uniform: pearsonTest(counts, () => n / counts.length),
  };
}

/** The three KS tests, before any correction. */
export function kolmogorovTests(
  sorted: OrderStatistics,
  summary: Summary,
): Outcome<Record<keyof FittedDistributions, Outcome<Test>>> {
  const distributions = fittedDistributions(summary);
  if (isUnavailable(distributions)) {
    return distributions;
  }
  const { uniform, exponential } = distributions;
  const cdf = deviationCdf(summary);
  return {
    normal: kolmogorovTest(sorted, (x) => cdf(x - summary.mean)),
    uniform: kolmogorovTest(sorted, functionsOf(uniform).cdf),
    exponential: isUnavailable(exponential)
      ? exponential
      : kolmogorovTest(sorted, functionsOf(exponential).cdf),
  };
}

function corrected(
  kind: "normal" | "exponential",
  test: Outcome<Test>,
  { n, alpha }: { readonly n: number; readonly alpha: number },
): Outcome<Test & Correction> {
  return isUnavailable(test)
    ? test
    : { ...test, ...stephensCorrection(kind, { distance: test.statistic, n }, alpha) };
}

export function withCorrections(
  tests: Record<keyof FittedDistributions, Outcome<Test>>,
  level: { readonly n: number; readonly alpha: number },
): FitTests["kolmogorov"] {
  return {
    normal: corrected("normal", tests.normal, level),
    uniform: tests.uniform,
    exponential: corrected("exponential", tests.exponential, level),
  };
}

/** Does the work of `fitTests` that depends on neither the bins nor α, and returns the rest. */
export function prepareFitTests(
  sorted: OrderStatistics,
  summary: Summary,
): (bins: Outcome<Histogram>, alpha: number) => FitTests {
  const tests = kolmogorovTests(sorted, summary);
  if (isUnavailable(tests)) {
    return () => noFit(tests);
  }
  const { n } = summary;
  return (bins, alpha) => ({
    pearson: pearsonTests(bins, summary),
    kolmogorov: withCorrections(tests, { n, alpha }),
  });
}

export function fitTests(values: ArrayLike<number>, alpha: number, binCount?: number): FitTests {
  const summary = summarize(values);
  if (isUnavailable(summary)) {
    return noFit(summary);
  }
  const testsAt = prepareFitTests(orderStatistics(values), summary);
  return testsAt(binValues(values, summary, binCount), alpha);
}
