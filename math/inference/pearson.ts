import { chiSquareFunctions } from "../distributions/chi-square";
import type { Outcome } from "../unavailable";
import { requireP, type Test } from "./hypothesis-tests";

export interface PearsonTest extends Test {
  readonly df: number;
}

/** 5, less a margin for rounding. */
const LEAST_EXPECTED = 5 - 1e-9;
const FITTED_PARAMETERS = 2;

/**
 * Pearson's χ², given each bin's probability. Bins are merged from the left until a group expects
 * 5 values, and what is left over joins the last group.
 */
export function pearsonTest(
  counts: readonly number[],
  probabilities: readonly number[],
): Outcome<PearsonTest> {
  const n = counts.reduce((sum, count) => sum + count, 0);
  const groups: { observed: number; expected: number }[] = [];
  let open = { observed: 0, expected: 0 };
  counts.forEach((count, i) => {
    open.observed += count;
    open.expected += n * probabilities[i];
    if (open.expected < LEAST_EXPECTED) {
      return;
    }
    groups.push(open);
    open = { observed: 0, expected: 0 };
  });
  const df = groups.length - 1 - FITTED_PARAMETERS;
  if (df < 1) {
    return { unavailable: "not enough data" };
  }
  groups[groups.length - 1].observed += open.observed;
  groups[groups.length - 1].expected += open.expected;
  const statistic = groups.reduce(
    (sum, { observed, expected }) => sum + (observed - expected) ** 2 / expected,
    0,
  );
  return requireP({ statistic, df, p: chiSquareFunctions(df).upperTail(statistic) });
}
