import type { Eigensystem } from "../linear-algebra/jacobi";
import type { Matrix } from "../linear-algebra/matrix";
import type { Outcome } from "../unavailable";

export interface Extraction {
  /** A row for each factor. */
  readonly factors: number[][];
  readonly initialCommunalities: number[];
  readonly iterations: number;
  readonly converged: boolean;
  /** The matrix has no inverse, so each row's largest |r| was the starting communality. */
  readonly singular: boolean;
  /** The variables that are left no variance of their own. */
  readonly heywoodVariables: number[];
  /** The least value of the likelihood's discrepancy function, where that was minimized. */
  readonly discrepancy?: number;
}

/** Yields the share done. `system` is the matrix's decomposition, and may be used up. */
export type Extract = (
  matrix: Matrix,
  system: Eigensystem,
  count: number,
) => Generator<number, Outcome<Extraction>>;

/** A matrix with an eigenvalue below this has no inverse. */
export const SINGULAR_BELOW = 1e-8;
/** An eigenvalue or a communality exceeds 1 only if it does so by more than rounding. */
export const ABOVE_ONE = 1 + 1e-9;

/** 1 − 1/(R⁻¹)ᵢᵢ, with the inverse's diagonal from the eigenpairs. */
export function squaredMultipleCorrelations({ a, vectors }: Eigensystem): number[] {
  return a.map(
    (_, i) => 1 - 1 / vectors.reduce((sum, vector, f) => sum + vector[i] ** 2 / a[f][f], 0),
  );
}
