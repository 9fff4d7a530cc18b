import { eigenvalues } from "../linear-algebra/eigenvalues";
import { transpose } from "../linear-algebra/matrix";
import { seededDraws } from "../seeded-draws";
import { correlationsFromRoot, randomRoot } from "./random-correlations";

const SEED = 1965;
const DRAWS = 500;
/** The 95th percentile, counted from 0. */
const RANK = 0.95 * DRAWS - 1;

/** Horn (1965): the 95th percentile of each eigenvalue, for n rows of k unrelated variables. */
export function* parallelThresholds(k: number, n: number): Generator<number, number[]> {
  const draws = seededDraws(SEED);
  const drawn: number[][] = [];
  while (drawn.length < DRAWS) {
    drawn.push(eigenvalues(correlationsFromRoot(randomRoot(draws, k, n))));
    yield drawn.length / DRAWS;
  }
  return transpose(drawn).map((values) => Float64Array.from(values).sort()[RANK]);
}

/** How many eigenvalues exceed their thresholds before the first that does not. */
export function parallelCount(observed: readonly number[], thresholds: readonly number[]): number {
  return observed
    .slice(0, -1)
    .concat(0)
    .findIndex((value, i) => value <= thresholds[i]);
}
