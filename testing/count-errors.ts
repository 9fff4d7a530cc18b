import type discrete from "@/testing/fixtures/reference/discrete.json";
import type groups from "@/testing/fixtures/reference/groups.json";

import {
  cdf,
  density,
  type Distribution,
  isUnavailable,
  proportionDifference,
  quantile,
  upperTail,
} from "@/math";

export interface CountReferences {
  readonly points: typeof discrete.points;
  readonly proportions: typeof groups.proportions;
}

/** The largest relative error that each kind of figure may have. */
export const COUNT_TARGETS = {
  "Quantiles of counts": 0,
  "Probabilities of counts": 1e-9,
  "Limits for two proportions": 1e-9,
  "p-values for two proportions": 1e-7,
};

function relative(actual: number, expected: number): number {
  return actual === expected ? 0 : Math.abs(actual / expected - 1);
}

/** The relative error of every figure of the reference cases. It runs on Hermes too. */
export function countErrors({
  points,
  proportions,
}: CountReferences): Record<keyof typeof COUNT_TARGETS, number[]> {
  const rows = points.map((row) => ({ ...row, d: row.distribution as Distribution }));
  const pairs = proportions.map((known) => {
    const [a, b] = known.n.map((n, i) => ({ n, successes: known.successes[i] }));
    const found = proportionDifference([a, b], 0.95);
    if (isUnavailable(found)) {
      throw new Error(found.unavailable);
    }
    return { found, known };
  });
  return {
    "Quantiles of counts": rows.map(({ d, p, x }) => relative(quantile(d, p), x)),
    "Probabilities of counts": rows.flatMap(({ d, x, ...known }) => [
      relative(density(d, x), known.mass),
      relative(cdf(d, x), known.cdf),
      relative(upperTail(d, x), known.upperTail),
    ]),
    "Limits for two proportions": pairs.flatMap(({ found, known }) => [
      relative(found.lower, known.limits[0]),
      relative(found.upper, known.limits[1]),
    ]),
    "p-values for two proportions": pairs.flatMap(({ found, known }) => [
      relative(found.p, known.p),
      relative(found.exactP, known.exactP),
    ]),
  };
}
