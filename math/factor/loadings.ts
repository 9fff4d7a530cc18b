import type { Eigensystem } from "../linear-algebra/jacobi";
import { dot, type Matrix, transpose } from "../linear-algebra/matrix";

/** Eigenvalues and column sums this small are rounding error. */
export const NEGLIGIBLE = 1e-12;

/** Eigenvector·√λ, a row for each factor. A negative eigenvalue gives zero loadings. */
export function leadingFactors({ a, vectors }: Eigensystem, count: number): number[][] {
  return vectors.slice(0, count).map((vector, f) => {
    const root = a[f][f] > NEGLIGIBLE ? Math.sqrt(a[f][f]) : 0;
    return vector.map((x) => x * root);
  });
}

export function communalitiesOf(factors: Matrix): number[] {
  return transpose(factors).map((loadings) => dot(loadings, loadings));
}

/** Largest sum of squares first, each with a positive sum; at a zero sum, a positive first loading. */
export function sortAndOrient(factors: Matrix): number[][] {
  return factors
    .map((factor, index) => ({ factor, index, size: dot(factor, factor) }))
    .sort((x, y) => (Math.abs(y.size - x.size) > NEGLIGIBLE ? y.size - x.size : x.index - y.index))
    .map(({ factor }) => {
      const lead =
        [factor.reduce((sum, x) => sum + x), ...factor].find((x) => Math.abs(x) > 1e-9) ?? 1;
      return factor.map((x) => (lead < 0 ? 0 - x : x + 0));
    });
}
