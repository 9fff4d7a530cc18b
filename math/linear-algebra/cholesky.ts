import { identity, type Matrix } from "./matrix";

/** The lower triangle L with L·L′ = M, as rows of length 1, 2, …; null unless M is positive definite. */
export function cholesky(matrix: Matrix): number[][] | null {
  const lower: number[][] = [];
  for (let i = 0; i < matrix.length; i++) {
    const row = (lower[i] = matrix[i].slice(0, i + 1));
    for (let j = 0; j <= i; j++) {
      const above = lower[j];
      let rest = +row[j];
      for (let p = 0; p < j; p++) {
        rest -= row[p] * above[p];
      }
      if (j === i && !(rest > 0)) {
        return null;
      }
      row[j] = j === i ? Math.sqrt(rest) : rest / above[j];
    }
  }
  return lower;
}

/** The x with M·x = b, from M's Cholesky factor. */
export function solve(lower: Matrix, b: readonly number[]): number[] {
  const x = b.slice();
  for (let i = 0; i < x.length; i++) {
    const row = lower[i];
    let rest = +x[i];
    for (let p = 0; p < i; p++) {
      rest -= row[p] * x[p];
    }
    x[i] = rest / row[i];
  }
  for (let i = x.length - 1; i >= 0; i--) {
    const row = lower[i];
    const solved = (x[i] /= row[i]);
    for (let p = 0; p < i; p++) {
      x[p] -= row[p] * solved;
    }
  }
  return x;
}

/** The inverse of a symmetric matrix; null unless it is positive definite. */
export function inverse(matrix: Matrix): number[][] | null {
  const lower = cholesky(matrix);
  return lower && identity(matrix.length).map((unit) => solve(lower, unit));
}
