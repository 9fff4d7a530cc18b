import { decompose } from "../linear-algebra/jacobi";
import { type Matrix, transpose } from "../linear-algebra/matrix";
import { asStage, runToEnd } from "../steps";
import { isUnavailable, type Outcome } from "../unavailable";
import { nestCount, type ObservedMatrix } from "./nest";
import { observedEigenvalues, sampleSizeProblem } from "./observed-eigenvalues";
import { parallelCount, parallelThresholds } from "./parallel-analysis";
import { principalFactors } from "./principal-factors";
import { rotate } from "./rotations";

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

/** NEST and the search for minor factors ask for the same fits. */
function rememberedFits(matrix: Matrix): ObservedMatrix["fit"] {
  const fits: Matrix[] = [];
  return function* (count) {
    if (!fits[count]) {
      yield 0;
      const system = decompose(matrix);
      yield 0;
      fits[count] = (yield* principalFactors(matrix, system, count)).factors;
    }
    return fits[count];
  };
}

/** Whether some factor holds the largest, salient loading of too few variables. */
function* hasMinorFactor({ fit }: ObservedMatrix, count: number): Generator<number, boolean> {
  const unrotated = yield* asStage(fit(count), 0, 0.5);
  const pattern = yield* asStage(rotate(unrotated, "promax", true), 0.5, 1);
  if (isUnavailable(pattern)) {
    return true;
  }
  const homes = transpose(pattern.factors).map((row) => {
    const sizes = row.map(Math.abs);
    return sizes.indexOf(Math.max(SALIENT_FROM, ...sizes));
  });
  return pattern.factors.some(
    (_, factor) => homes.filter((home) => home === factor).length < LEAST_VARIABLES,
  );
}

function* withoutMinorFactors(
  study: ObservedMatrix,
  most: number,
  least: number,
): Generator<number, number> {
  const share = (count: number): number => (most - count) / (most - least);
  let count = most;
  while (
    count > least &&
    (yield* asStage(hasMinorFactor(study, count), share(count), share(count - 1)))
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
  const study = { fit: rememberedFits(matrix), n, observed, thresholds };
  const nest = yield* asStage(nestCount(study), AFTER_PARALLEL, AFTER_NEST);
  const suggested = yield* asStage(
    withoutMinorFactors(study, nest, Math.max(1, parallel)),
    AFTER_NEST,
    1,
  );
  return { parallel, nest, suggested, thresholds };
}

export function suggestedFactors(matrix: Matrix, n: number): Outcome<SuggestedFactors> {
  return runToEnd(suggestedFactorsSteps(matrix, n));
}
