export type Matrix = readonly (readonly number[])[];

export function sumOf(terms: readonly number[]): number {
  return terms.reduce((sum, term) => sum + term, 0);
}

export function dot(x: ArrayLike<number>, y: ArrayLike<number>): number {
  let sum = 0;
  for (let i = 0, n = x.length; i < n; i++) {
    sum += x[i] * y[i];
  }
  return sum;
}

export function transpose(matrix: Matrix): number[][] {
  return matrix[0].map((_, j) => {
    const column = new Array<number>(matrix.length);
    for (let i = 0, n = matrix.length; i < n; i++) {
      column[i] = matrix[i][j];
    }
    return column;
  });
}

export function identity(size: number): number[][] {
  return Array.from({ length: size }, (_, i) => {
    const row = new Array<number>(size).fill(0);
    row[i] = 1;
    return row;
  });
}

export function diagonalOf(matrix: Matrix): number[] {
  return matrix.map((row, i) => row[i]);
}

export function multiply(left: Matrix, right: Matrix): number[][] {
  const columns = transpose(right);
  return left.map((row) => columns.map((column) => dot(row, column)));
}

/** Each column times its weight. Columns beyond the last weight are left out. */
export function scaleColumns(rows: Matrix, weights: readonly number[]): number[][] {
  return rows.map((row) => {
    const product = weights.slice();
    for (let j = 0, n = product.length; j < n; j++) {
      product[j] *= row[j];
    }
    return product;
  });
}
