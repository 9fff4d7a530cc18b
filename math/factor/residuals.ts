import { dot, type Matrix, multiply, transpose } from "../linear-algebra/matrix";

export interface Residuals {
  /** Observed less reproduced correlations. The diagonal holds the uniquenesses. */
  readonly residuals: number[][];
  /** The root mean square of those off the diagonal. */
  readonly rmsr: number;
}

/** `factors` has a row for each uncorrelated factor. */
export function residualsOf(matrix: Matrix, factors: Matrix): Residuals {
  const residuals = multiply(transpose(factors), factors).map((row, i) =>
    row.map((reproduced, j) => matrix[i][j] - reproduced + 0),
  );
  const below = residuals.flatMap((row, i) => row.slice(0, i));
  return { residuals, rmsr: Math.sqrt(dot(below, below) / below.length) };
}
