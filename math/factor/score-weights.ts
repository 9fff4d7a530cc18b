import { cholesky, solve } from "../linear-algebra/cholesky";
import type { Matrix } from "../linear-algebra/matrix";
import type { Outcome } from "../unavailable";

/** A variable with less of its variance unexplained by those before it adds only rounding error. */
const LEAST_RESIDUAL = 1e-10;

/** Thurstone's (1935) regression weights R⁻¹s, from the variables' correlations s with a factor. */
export function scoreWeights(matrix: Matrix, structure: readonly number[]): Outcome<number[]> {
  const lower = cholesky(matrix);
  return lower?.every((row, i) => row[i] ** 2 > LEAST_RESIDUAL)
    ? solve(lower, structure)
    : { unavailable: "the matrix is singular" };
}

/** Tucker's (1951) congruence of two factors' loadings, from −1 to 1. It is 0 if one has none. */
export function congruence(x: readonly number[], y: readonly number[]): number {
  const size = Math.hypot(...x) * Math.hypot(...y);
  return size > 0 ? x.reduce((sum, value, i) => sum + value * y[i], 0) / size : 0;
}
