import { eigenvalues } from "../linear-algebra/eigenvalues";
import type { Matrix } from "../linear-algebra/matrix";
import type { Outcome, Unavailable } from "../unavailable";
import { isCorrelationMatrix, SEMIDEFINITE_FROM } from "./factorize";

/** Largest first, of a matrix that `factorize` would accept. */
export function observedEigenvalues(matrix: Matrix): Outcome<number[]> {
  if (!isCorrelationMatrix(matrix)) {
    return { unavailable: "not a correlation matrix" };
  }
  const values = eigenvalues(matrix);
  return values[values.length - 1] < SEMIDEFINITE_FROM
    ? { unavailable: "not positive semidefinite" }
    : values;
}

/** Why n cannot be the number of rows behind a matrix of k variables. */
export function sampleSizeProblem(n: number, k: number): Unavailable | null {
  if (!Number.isSafeInteger(n)) {
    return { unavailable: "n must be a whole number of at most 15 digits" };
  }
  return n > k ? null : { unavailable: "n must exceed the number of variables" };
}
