import type { Eigensystem } from "../linear-algebra/jacobi";
import { dot, identity, type Matrix, multiply, sumOf, transpose } from "../linear-algebra/matrix";

export interface Pattern {
  /** A row of loadings for each factor. */
  readonly factors: Matrix;
  readonly correlations: Matrix;
  /** The rotation settled within its cap. */
  readonly converged: boolean;
}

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

/** What Kaiser normalization divides by. A variable that no factor reaches has no direction. */
export function kaiserLengths(factors: Matrix): number[] {
  return communalitiesOf(factors).map((h) => (h > NEGLIGIBLE ? Math.sqrt(h) : 1));
}

export function uncorrelated(factors: Matrix): Pattern {
  return { factors, correlations: identity(factors.length), converged: true };
}

/** The diagonal of ΦΛ′Λ. For uncorrelated factors, their sums of squared loadings. */
export function variancesOf({ factors, correlations }: Omit<Pattern, "converged">): number[] {
  return multiply(correlations, factors).map((structure, f) => dot(structure, factors[f]));
}

function orientation(factor: readonly number[]): number {
  const sum = sumOf(factor);
  return Math.sign([sum, ...factor].find((x) => Math.abs(x) > 1e-9) ?? 1);
}

/** Largest variance first, each with a positive sum; at a zero sum, a positive first loading. */
export function sortAndOrient(pattern: Pattern): Record<"factors" | "correlations", number[][]> {
  const { factors, correlations } = pattern;
  const sizes = variancesOf(pattern);
  const signs = factors.map(orientation);
  const order = factors
    .map((_, f) => f)
    .sort((p, q) => (Math.abs(sizes[q] - sizes[p]) > NEGLIGIBLE ? sizes[q] - sizes[p] : p - q));
  // Adding 0 turns −0 into 0.
  return {
    factors: order.map((p) => factors[p].map((x) => signs[p] * x + 0)),
    correlations: order.map((p) => order.map((q) => signs[p] * signs[q] * correlations[p][q] + 0)),
  };
}
