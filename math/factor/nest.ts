import { cholesky } from "../linear-algebra/cholesky";
import { eigenvalues } from "../linear-algebra/eigenvalues";
import { decompose } from "../linear-algebra/jacobi";
import { dot, type Matrix, transpose } from "../linear-algebra/matrix";
import { seededDraws } from "../seeded-draws";
import { principalFactors } from "./principal-factors";
import { asStage } from "./progress";
import { correlationsFromRoot, randomRoot, triangleProduct } from "./random-correlations";

export interface Study {
  readonly matrix: Matrix;
  readonly n: number;
  /** The matrix's eigenvalues, and the thresholds of parallel analysis. */
  readonly observed: readonly number[];
  readonly thresholds: readonly number[];
}

const SEED = 2017;
const DRAWS = 200;
/** With more draws at or above it, an eigenvalue does not exceed their 95th percentile. */
const ALLOWED = 0.05 * DRAWS;
/** A Heywood case is scaled down to this, so that its model can be drawn from. */
const LARGEST_COMMUNALITY = 0.9999;
const FIT_SHARE = 0.1;

function modelCorrelations(factors: Matrix): number[][] {
  const loadings = transpose(factors).map((row) => {
    const scale = Math.sqrt(Math.min(1, LARGEST_COMMUNALITY / dot(row, row)));
    return row.map((x) => x * scale);
  });
  return loadings.map((row, i) => loadings.map((other, j) => (i === j ? 1 : dot(row, other))));
}

/** Whether the eigenvalue after the first `count` is too large for a model of `count` factors. */
function* needsAnother(
  { matrix, n, observed, thresholds }: Study,
  count: number,
): Generator<number, boolean> {
  // Under any such model, that eigenvalue is at most the first of unrelated variables with `count`
  // fewer rows (Weyl's inequality). Beyond that one's threshold, no draw is needed.
  const isBeyondNoise = observed[count] > (thresholds[0] * (n - 1)) / (n - 1 - count);
  if (isBeyondNoise || count === 0) {
    return isBeyondNoise;
  }
  const { factors } = yield* asStage(
    principalFactors(matrix, decompose(matrix), count),
    0,
    FIT_SHARE,
  );
  const model = cholesky(modelCorrelations(factors));
  const draws = seededDraws(SEED + count);
  let reached = 0;
  for (let left = DRAWS; model && reached <= ALLOWED; left--) {
    if (reached + left <= ALLOWED) {
      return true;
    }
    const root = triangleProduct(model, randomRoot(draws, matrix.length, n));
    reached += eigenvalues(correlationsFromRoot(root))[count] >= observed[count] ? 1 : 0;
    yield 1 - ((1 - FIT_SHARE) * left) / DRAWS;
  }
  return false;
}

/** Achim's (2017) next eigenvalue sufficiency test. A model without degrees of freedom ends it. */
export function* nestCount(study: Study): Generator<number, number> {
  const k = study.matrix.length;
  let count = 0;
  while (
    (k - count) ** 2 > k + count &&
    (yield* asStage(needsAnother(study, count), count / k, (count + 1) / k))
  ) {
    count++;
  }
  return count;
}
