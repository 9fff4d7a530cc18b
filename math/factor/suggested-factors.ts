import type { Matrix } from "../linear-algebra/matrix";
import { runToEnd } from "../steps";
import { isUnavailable, type Outcome } from "../unavailable";
import { factorizationSteps } from "./factorize";
import { nestCount } from "./nest";
import { observedEigenvalues, sampleSizeProblem } from "./observed-eigenvalues";
import { parallelCount, parallelThresholds } from "./parallel-analysis";
import { asStage } from "./progress";

/** Each count is 0 where the correlations are no larger than chance would give. */
export interface SuggestedFactors {
  readonly parallel: number;
  readonly nest: number;
  readonly suggested: number;
  /** Those of parallel analysis, one for each eigenvalue. */
  readonly thresholds: number[];
}

const SALIENT_FROM = 0.4;
const LEAST_VARIABLES = 2;
/** The shares of the work that are done after parallel analysis and after NEST. */
const AFTER_PARALLEL = 0.6;
const AFTER_NEST = 0.9;

/** Whether some factor holds the largest, salient loading of too few variables. */
function* hasMinorFactor(matrix: Matrix, factors: number): Generator<number, boolean> {
  const solution = yield* factorizationSteps(matrix, {
    method: "principalFactors",
    rotation: "promax",
    factors,
  });
  if (isUnavailable(solution)) {
    return true;
  }
  const homes = solution.loadings.map((row) => {
    const sizes = row.map(Math.abs);
    return sizes.indexOf(Math.max(SALIENT_FROM, ...sizes));
  });
  return solution.loadings[0].some(
    (_, factor) => homes.filter((home) => home === factor).length < LEAST_VARIABLES,
  );
}

function* withoutMinorFactors(
  matrix: Matrix,
  most: number,
  least: number,
): Generator<number, number> {
  const share = (count: number): number => (most - count) / (most - least);
  let count = most;
  while (
    count > least &&
    (yield* asStage(hasMinorFactor(matrix, count), share(count), share(count - 1)))
  ) {
    count--;
  }
  return count;
}

/** How many factors n rows support, in short steps that each yield the share done. */
export function* suggestedFactorsSteps(
  matrix: Matrix,
  n: number,
): Generator<number, Outcome<SuggestedFactors>> {
  const observed = sampleSizeProblem(n, matrix.length) ?? observedEigenvalues(matrix);
  if (isUnavailable(observed)) {
    return observed;
  }
  const thresholds = yield* asStage(parallelThresholds(matrix.length, n), 0, AFTER_PARALLEL);
  const parallel = parallelCount(observed, thresholds);
  const nest = yield* asStage(
    nestCount({ matrix, n, observed, thresholds }),
    AFTER_PARALLEL,
    AFTER_NEST,
  );
  const suggested = yield* asStage(
    withoutMinorFactors(matrix, nest, Math.max(1, parallel)),
    AFTER_NEST,
    1,
  );
  return { parallel, nest, suggested, thresholds };
}

export function suggestedFactors(matrix: Matrix, n: number): Outcome<SuggestedFactors> {
  return runToEnd(suggestedFactorsSteps(matrix, n));
}
