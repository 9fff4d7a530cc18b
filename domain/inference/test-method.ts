import type { TestDistribution } from "@/domain/charts/p-value-plot";
import type { ResultSettings } from "@/domain/records/result-settings";
import {
  type Alternative,
  differenceTest,
  differenceZTest,
  isUnavailable,
  meanTest,
  type Outcome,
  type Proportion,
  proportionDifference,
  proportionTest,
  sdTest,
  type Test,
  zTest,
} from "@/math";

import { binaryProportion, type StudyData } from "./study";

export type Tested = NonNullable<ResultSettings["about"]>;

export interface Hypothesis {
  readonly about: Tested;
  readonly nullValue: number;
  readonly alternative: Alternative;
  readonly alpha: number;
  readonly sigma: number | null;
}

export interface TestMethod {
  readonly title: string;
  readonly statistic: string;
  readonly distribution: TestDistribution;
  /** Where there is an exact p, it decides. */
  readonly test: Outcome<Test & { readonly exactP?: number }>;
  readonly exactName?: string;
}

const Z = { statistic: "z", distribution: { kind: "normal", mean: 0, sd: 1 } } as const;
const BINOMIAL = { title: "Exact binomial test", exactName: "Exact binomial p" };
const FISHER = { title: "Fisher’s exact test", exactName: "Fisher’s exact p" };

/** The mean of 0s and 1s is a proportion, and the t test only approximates its exact test. */
function tTest(
  { kind, estimate, observed }: Extract<StudyData, { kind: "mean" | "paired" }>,
  { nullValue, alternative }: Hypothesis,
): Pick<TestMethod, "title" | "test" | "exactName"> {
  const test = meanTest(estimate, nullValue, alternative);
  const binary = kind === "mean" && observed && binaryProportion(observed);
  const exact = binary && proportionTest(binary, nullValue, alternative);
  return exact && !isUnavailable(exact)
    ? { ...BINOMIAL, test: { ...test, exactP: exact.exactP } }
    : { title: kind === "paired" ? "Paired t test" : "t test of the mean", test };
}

function forTwoMeans(
  { pair, sigmaKnown }: Extract<StudyData, { kind: "independent" }>,
  { nullValue, alternative }: Hypothesis,
): TestMethod {
  if (sigmaKnown) {
    const test = differenceZTest(pair, nullValue, alternative);
    return { ...Z, title: "z test of two means", test };
  }
  const test = differenceTest(pair, nullValue, alternative);
  const df = isUnavailable(test) ? 1 : test.df;
  return { title: "Welch’s t test", statistic: "t", distribution: { kind: "t", df }, test };
}

function forTwoProportions(
  pair: readonly [Proportion, Proportion],
  { alpha, alternative }: Hypothesis,
): TestMethod {
  const areAllAlike =
    pair.every(({ successes }) => successes === 0) ||
    pair.every(({ successes, n }) => successes === n);
  const test = areAllAlike
    ? { unavailable: "every trial ended alike" }
    : proportionDifference(pair, 1 - alpha, { side: alternative });
  return { ...Z, ...FISHER, test };
}

export function testMethod(study: StudyData, hypothesis: Hypothesis): TestMethod {
  const { about, nullValue, alternative, sigma } = hypothesis;
  if (study.kind === "proportion") {
    return { ...Z, ...BINOMIAL, test: proportionTest(study.proportion, nullValue, alternative) };
  }
  if (study.kind === "twoProportions") {
    return forTwoProportions(study.pair, hypothesis);
  }
  if (study.kind === "independent") {
    return forTwoMeans(study, hypothesis);
  }
  const { estimate, kind } = study;
  const df = estimate.n - 1;
  if (about === "sd") {
    return {
      title: "χ² test of the SD",
      statistic: "χ²",
      distribution: { kind: "chiSquare", df },
      test: sdTest(estimate, nullValue, alternative),
    };
  }
  if (sigma !== null && kind === "mean") {
    const test = zTest({ ...estimate, sd: sigma }, nullValue, alternative);
    return { ...Z, title: "z test of the mean", test };
  }
  return { statistic: "t", distribution: { kind: "t", df }, ...tTest(study, hypothesis) };
}
