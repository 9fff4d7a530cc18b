import { diagonalize, type Eigensystem, eigenvaluesOf, type Matrix, shiftDiagonal } from "./jacobi";
import { communalitiesOf, leadingFactors } from "./loadings";

export interface Extraction {
  /** A row for each factor. */
  readonly factors: number[][];
  readonly initialCommunalities: number[];
  readonly iterations: number;
  readonly converged: boolean;
  /** The matrix has no inverse, so each row's largest |r| was the starting communality. */
  readonly singular: boolean;
}

const ITERATION_CAP = 100;
const CONVERGED_BELOW = 1e-4;
const SINGULAR_BELOW = 1e-8;
/** Far below the change at which the iteration stops. */
const EIGEN_TOLERANCE = 1e-8;

/** 1 − 1/(R⁻¹)ᵢᵢ, with the inverse's diagonal from the eigenpairs. */
function squaredMultipleCorrelations({ a, vectors }: Eigensystem): number[] {
  return a.map(
    (_, i) => 1 - 1 / vectors.reduce((sum, vector, f) => sum + vector[i] ** 2 / a[f][f], 0),
  );
}

function largestCorrelations(matrix: Matrix): number[] {
  return matrix.map((row, i) => Math.max(...row.map((r, j) => (i === j ? 0 : Math.abs(r)))));
}

/** Iterated principal axes. `system` starts as the matrix's decomposition, and is used up. */
export function* principalFactors(
  matrix: Matrix,
  system: Eigensystem,
  count: number,
): Generator<number, Extraction> {
  const singular = Math.min(...eigenvaluesOf(system)) < SINGULAR_BELOW;
  const initialCommunalities = singular
    ? largestCorrelations(matrix)
    : squaredMultipleCorrelations(system);
  let communalities = initialCommunalities;
  let change = communalities.map((h) => h - 1);
  for (let iterations = 1; ; iterations++) {
    shiftDiagonal(system, change);
    diagonalize(system, count, EIGEN_TOLERANCE);
    const factors = leadingFactors(system, count);
    const previous = communalities;
    communalities = communalitiesOf(factors);
    change = communalities.map((h, i) => h - previous[i]);
    const converged = change.every((step) => Math.abs(step) < CONVERGED_BELOW);
    if (converged || iterations === ITERATION_CAP) {
      return { factors, initialCommunalities, iterations, converged, singular };
    }
    yield iterations / ITERATION_CAP;
  }
}
