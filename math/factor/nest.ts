import { cholesky } from "../linear-algebra/cholesky";
import { countEigenvaluesAbove } from "../linear-algebra/inertia";
import { dot, type Matrix, transpose } from "../linear-algebra/matrix";
import { type Draws, seededDraws } from "../seeded-draws";
import { asStage } from "../steps";
import { degreesOfFreedom } from "./model-fit";
import { correlationsFromRoot, randomRoot, triangleProduct } from "./random-correlations";

export interface ObservedMatrix {
  /** That many principal factors, a row for each. */
  readonly fit: (count: number) => Generator<number, Matrix>;
  readonly n: number;
  /** The matrix's eigenvalues, and the thresholds of parallel analysis. */
  readonly observed: readonly number[];
  readonly thresholds: readonly number[];
}

/** The roots drawn so far, which every model shares. */
interface Noise {
  readonly draws: Draws;
  readonly roots: Matrix[];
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
  { fit, n, observed, thresholds }: ObservedMatrix,
  count: number,
  { draws, roots }: Noise,
): Generator<number, boolean> {
  // Under any such model, that eigenvalue is at most the first of unrelated variables with `count`
  // fewer rows (Weyl's inequality). Beyond that one's threshold, no draw is needed.
  const isBeyondNoise = observed[count] > (thresholds[0] * (n - 1)) / (n - 1 - count);
  if (isBeyondNoise || count === 0) {
    return isBeyondNoise;
  }
  const model = cholesky(modelCorrelations(yield* asStage(fit(count), 0, FIT_SHARE)));
  let reached = 0;
  for (let i = 0; model && reached <= ALLOWED; i++) {
    if (reached + DRAWS - i <= ALLOWED) {
      return true;
    }
    roots[i] ??= randomRoot(draws, observed.length, n);
    const drawn = correlationsFromRoot(triangleProduct(model, roots[i]));
    reached += countEigenvaluesAbove(drawn, observed[count]) > count ? 1 : 0;
    yield FIT_SHARE + ((1 - FIT_SHARE) * i) / DRAWS;
  }
  return false;
}

/** Achim's (2017) next eigenvalue sufficiency test. A model without degrees of freedom ends it. */
export function* nestCount(study: ObservedMatrix): Generator<number, number> {
  const k = study.observed.length;
  const noise: Noise = { draws: seededDraws(SEED), roots: [] };
  let count = 0;
  while (
    degreesOfFreedom(k, count) > 0 &&
    (yield* asStage(needsAnother(study, count, noise), count / k, (count + 1) / k))
  ) {
    count++;
  }
  return count;
}
