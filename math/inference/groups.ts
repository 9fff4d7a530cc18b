import { fisherFunctions } from "../distributions/fisher";
import { sumOf } from "../linear-algebra/matrix";
import { isUnavailable, OUT_OF_RANGE, type Outcome, ZERO_VARIANCE } from "../unavailable";
import { confidenceFault } from "./confidence";
import { differenceInterval, differenceTest, meanDifference } from "./difference";
import { type Estimate, possibleEstimate } from "./estimate";
import { requireP, type Test } from "./hypothesis-tests";
import type { Interval } from "./intervals";

export interface FTest extends Test {
  readonly df1: number;
  readonly df2: number;
}

export interface GroupTests {
  /** It weighs a group by its precision, so it has no answer where one is constant. */
  readonly welch: Outcome<FTest>;
  readonly classic: FTest;
  readonly squaresBetween: number;
  readonly squaresWithin: number;
  readonly etaSquared: number;
}

export interface PairDifference extends Interval {
  readonly difference: number;
  readonly margin: number;
  readonly p: number;
}

function possibleGroups(estimates: readonly Outcome<Estimate>[]): Outcome<Estimate[]> {
  const groups: Estimate[] = [];
  for (const estimate of estimates) {
    const group = possibleEstimate(estimate);
    if (isUnavailable(group)) {
      return group;
    }
    groups.push(group);
  }
  return groups.length < 2 ? { unavailable: "at least 2 groups are needed" } : groups;
}

function fTest(statistic: number, df1: number, df2: number): Outcome<FTest> {
  return Number.isFinite(statistic)
    ? requireP({ statistic, df1, df2, p: fisherFunctions(df1, df2).upperTail(statistic) })
    : OUT_OF_RANGE;
}

/** Each mean less their weighted mean. Counting from the heaviest keeps digits far from zero. */
function deviations(groups: readonly Estimate[], weights: readonly number[]): number[] {
  const heaviest = groups[weights.indexOf(Math.max(...weights))];
  const offsets = groups.map((group) => meanDifference([group, heaviest]));
  const total = sumOf(weights);
  const centre = sumOf(offsets.map((offset, i) => offset * (weights[i] / total)));
  return offsets.map((offset) => offset - centre);
}

/** Welch (1951), with weights relative to the largest so that no square overflows. */
function welchTest(groups: readonly Estimate[]): Outcome<FTest> {
  const k = groups.length;
  const errors = groups.map(({ n, sd }) => sd / Math.sqrt(n));
  const least = Math.min(...errors);
  if (least === 0) {
    return ZERO_VARIANCE;
  }
  const weights = errors.map((error) => (least / error) ** 2);
  const total = sumOf(weights);
  const between = sumOf(deviations(groups, weights).map((d, i) => (d / errors[i]) ** 2)) / (k - 1);
  const lambda =
    sumOf(groups.map(({ n }, i) => (1 - weights[i] / total) ** 2 / (n - 1))) / (k * k - 1);
  return fTest(between / (1 + 2 * (k - 2) * lambda), k - 1, 1 / (3 * lambda));
}

/** Tests that independent groups share one mean. */
export function groupTests(estimates: readonly Outcome<Estimate>[]): Outcome<GroupTests> {
  const groups = possibleGroups(estimates);
  if (isUnavailable(groups)) {
    return groups;
  }
  const unit = Math.max(...groups.map(({ sd }) => sd));
  if (unit === 0) {
    return ZERO_VARIANCE;
  }
  const sizes = groups.map(({ n }) => n);
  const between = sumOf(deviations(groups, sizes).map((d, i) => sizes[i] * (d / unit) ** 2));
  const within = sumOf(groups.map(({ n, sd }) => (n - 1) * (sd / unit) ** 2));
  const [df1, df2] = [groups.length - 1, sumOf(sizes) - groups.length];
  const classic = fTest(between / df1 / (within / df2), df1, df2);
  return isUnavailable(classic)
    ? classic
    : {
        welch: welchTest(groups),
        classic,
        squaresBetween: between * unit * unit,
        squaresWithin: within * unit * unit,
        etaSquared: between / (between + within),
      };
}

/** Tamhane's T2 (1979), for 0 − 1, 0 − 2, …, 1 − 2, … The level holds for all pairs together. */
export function pairwiseDifferences(
  estimates: readonly Outcome<Estimate>[],
  confidence: number,
): Outcome<Outcome<PairDifference>[]> {
  const groups = confidenceFault(confidence, "twoSided") ?? possibleGroups(estimates);
  if (isUnavailable(groups)) {
    return groups;
  }
  const pairs = groups.flatMap((a, i) => groups.slice(i + 1).map((b) => [a, b] as const));
  return pairs.map((pair) => {
    const test = differenceTest(pair, 0, "twoSided");
    const interval = differenceInterval(pair, confidence ** (1 / pairs.length));
    if (isUnavailable(test)) {
      return test;
    }
    if (isUnavailable(interval)) {
      return interval;
    }
    const { lower, upper, margin } = interval;
    const p = Math.abs(Math.expm1(pairs.length * Math.log1p(-test.p)));
    return { difference: meanDifference(pair), lower, upper, margin, p };
  });
}
