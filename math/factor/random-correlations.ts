import type { Matrix } from "../linear-algebra/matrix";
import type { Draws } from "../seeded-draws";

// Every matrix here is a lower triangle, as rows of length 1, 2, …

/** Bartlett's (1933) T: T·T′ is drawn like the sums of products of n independent normal rows. */
export function randomRoot({ normal, chiSquare }: Draws, k: number, n: number): number[][] {
  const root: number[][] = [];
  for (let i = 0; i < k; i++) {
    const row = (root[i] = new Array<number>(i + 1));
    for (let j = 0; j < i; j++) {
      row[j] = normal();
    }
    row[i] = Math.sqrt(chiSquare(n - 1 - i));
  }
  return root;
}

/** Each value read serves two products. */
// prettier-ignore
export function triangleProduct(left: Matrix, right: Matrix): number[][] {
  const size = +left.length;
  const result = left.map((row) => row.slice());
  const column = new Array<number>(size).fill(0);
  for (let j = 0; j < size; j++) {
    for (let p = j; p < size; p++) {
      column[p] = right[p][j];
    }
    result[j][j] = left[j][j] * column[j];
    for (let i = size - 1; i > j; i -= 2) {
      const a = left[i], b = left[i - 1];
      let sumA = a[i] * column[i], sumB = 0;
      for (let p = j; p < i; p++) {
        const x = +column[p];
        sumA += a[p] * x; sumB += b[p] * x;
      }
      result[i][j] = sumA; result[i - 1][j] = sumB;
    }
  }
  return result;
}

/** root·root′, scaled to a unit diagonal. Each value read serves two products. */
// prettier-ignore
export function correlationsFromRoot(root: Matrix): number[][] {
  const scales = root.map((row) => 1 / Math.hypot(...row));
  const result = root.map((row) => new Array<number>(row.length).fill(1));
  for (let i = root.length - 1; i > 0; i -= 2) {
    const a = root[i], b = root[i - 1], resultA = result[i], resultB = result[i - 1];
    const scaleA = +scales[i], scaleB = +scales[i - 1];
    for (let j = 0; j < i; j++) {
      const other = root[j], scale = +scales[j];
      let sumA = 0, sumB = 0;
      for (let p = 0; p <= j; p++) {
        const x = +other[p];
        sumA += a[p] * x; sumB += b[p] * x;
      }
      resultA[j] = sumA * scaleA * scale;
      resultB[j] = sumB * scaleB * scale;
    }
  }
  return result;
}
