import { sumOf } from "../linear-algebra/matrix";
import { gammaTails } from "../special/incomplete-gamma";
import type { Outcome, Unavailable } from "../unavailable";
import { requireP, type Test } from "./hypothesis-tests";

export interface PearsonTest extends Test {
  readonly df: number;
}

/** 5, less a margin for rounding. */
const LEAST_EXPECTED = 5 - 1e-9;
const FITTED_PARAMETERS = 2;
const NOT_ENOUGH: Unavailable = { unavailable: "not enough data" };

function misfit(observed: number, expected: number): number {
  return ((observed - expected) * (observed - expected)) / expected;
}

/**
 * Pearson's χ², given what each bin expects. Bins are merged from the left until a group expects
 * 5 values, and what is left over joins the last group.
 */
export function pearsonTest(
  counts: readonly number[],
  expectedIn: (bin: number) => number,
): Outcome<PearsonTest> {
  let last = { observed: 0, expected: 0 };
  let open = { observed: 0, expected: 0 };
  let groups = 0;
  let statistic = 0;
  for (let bin = 0; bin < counts.length; bin++) {
    open.observed += counts[bin];
    open.expected += expectedIn(bin);
    if (open.expected >= LEAST_EXPECTED) {
      statistic += groups++ === 0 ? 0 : misfit(last.observed, last.expected);
      last = open;
      open = { observed: 0, expected: 0 };
    }
  }
  const df = groups - 1 - FITTED_PARAMETERS;
  if (df < 1) {
    return NOT_ENOUGH;
  }
  statistic += misfit(last.observed + open.observed, last.expected + open.expected);
  return requireP({ statistic, df, p: gammaTails(df / 2, statistic / 2).upper });
}

/** Pearson's χ² for counts that are all equally likely, and each expect 5 values or more. */
export function equalCountsTest(counts: readonly number[]): Outcome<PearsonTest> {
  const expected = sumOf(counts) / counts.length;
  const df = counts.length - 1;
  if (df < 1 || expected < LEAST_EXPECTED) {
    return NOT_ENOUGH;
  }
  const statistic = counts.reduce((sum, count) => sum + misfit(count, expected), 0);
  return requireP({ statistic, df, p: gammaTails(df / 2, statistic / 2).upper });
}
