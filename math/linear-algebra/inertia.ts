import type { Matrix } from "./matrix";

/**
 * How many eigenvalues of a symmetric matrix exceed `bound`: by Sylvester's law of inertia, the
 * positive pivots of M − bound·I. It reads only the lower triangle. It does not exchange rows, so
 * it is meant for random matrices, whose pivots are not zero.
 */
export function countEigenvaluesAbove(matrix: Matrix, bound: number): number {
  const multipliers: number[][] = [];
  const pivots: number[] = [];
  for (let i = 0; i < matrix.length; i++) {
    const row = matrix[i].slice(0, i);
    const own = (multipliers[i] = row.slice());
    let pivot = matrix[i][i] - bound;
    for (let j = 0; j < i; j++) {
      const above = multipliers[j];
      let rest = +row[j];
      for (let p = 0; p < j; p++) {
        rest -= row[p] * above[p];
      }
      row[j] = rest;
      pivot -= rest * (own[j] = rest / pivots[j]);
    }
    pivots[i] = pivot;
  }
  return pivots.filter((pivot) => pivot > 0).length;
}
