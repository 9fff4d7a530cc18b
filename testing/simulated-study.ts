import { correlate, isUnavailable } from "@/math";

import { draw, type Random } from "./random";

export interface StudyDesign {
  readonly factors: number;
  /** For each factor. */
  readonly items: number;
  readonly loading: number;
  /** Between any two factors. */
  readonly correlation: number;
  readonly n: number;
}

/** The 72 cells in which the counts of factors are compared. */
export const STUDY_DESIGNS: readonly StudyDesign[] = [0, 0.3, 0.6].flatMap((correlation) =>
  [2, 3, 5].flatMap((factors) =>
    [4, 6].flatMap((items) =>
      [0.5, 0.7].flatMap((loading) =>
        [150, 400].map((n) => ({ factors, items, loading, correlation, n })),
      ),
    ),
  ),
);

function simulatedColumns(
  { normal }: Random,
  { factors, items, loading, correlation, n }: StudyDesign,
): number[][] {
  const mixed = (common: number[], weight: number): number[] =>
    common.map((x) => weight * x + Math.sqrt(1 - weight ** 2) * normal());
  const general = draw(n, normal);
  const scores = draw(factors, () => mixed(general, Math.sqrt(correlation)));
  return draw(factors * items, (item) => mixed(scores[item % factors], loading));
}

/** Skewed answers from 1 to 6, a list for each item. */
export function simulatedRatings(random: Random, design: StudyDesign): number[][] {
  return simulatedColumns(random, design).map((column, item) =>
    column.map((x) => Math.max(1, Math.min(6, Math.round(3 + (item % 4) / 2 + 1.5 * x)))),
  );
}

/** The correlation matrix of n rows that are drawn one by one. */
export function simulatedStudy(random: Random, design: StudyDesign): number[][] {
  const result = correlate(simulatedColumns(random, design));
  if (isUnavailable(result)) {
    throw new Error(result.unavailable);
  }
  return result.matrix;
}
