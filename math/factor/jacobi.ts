export type Matrix = readonly (readonly number[])[];

/** A symmetric matrix M as Vᵀ·A·V. Once A is diagonal, V's rows are M's eigenvectors. */
export interface Eigensystem {
  a: number[][];
  vectors: number[][];
}

const SWEEP_CAP = 60;

export function dot(x: readonly number[], y: readonly number[]): number {
  let sum = 0;
  for (let i = 0, n = x.length; i < n; i++) {
    sum += x[i] * y[i];
  }
  return sum;
}

export function rotateRows(
  x: number[],
  y: number[],
  { cos, sin }: { readonly cos: number; readonly sin: number },
): void {
  const c = +cos;
  const s = +sin;
  for (let i = 0, n = x.length; i < n; i++) {
    const xi = +x[i];
    const yi = +y[i];
    x[i] = c * xi - s * yi;
    y[i] = s * xi + c * yi;
  }
}

/** The smaller root of tan² + 2θ·tan − 1 = 0. */
function smallerTangent(theta: number): number {
  const root = Math.sqrt(theta * theta + 1);
  return 1 / (theta < 0 ? theta - root : theta + root);
}

/** The rotation that makes a[p][q] zero, by the smaller angle (Rutishauser, 1966). */
function zeroOffDiagonal({ a, vectors }: Eigensystem, p: number, q: number): void {
  const rowP = a[p];
  const rowQ = a[q];
  const offDiagonal = rowP[q];
  const theta = (rowQ[q] - rowP[p]) / (2 * offDiagonal);
  const tan = smallerTangent(theta);
  const cos = 1 / Math.sqrt(tan * tan + 1);
  const newP = rowP[p] - tan * offDiagonal;
  const newQ = rowQ[q] + tan * offDiagonal;
  const angle = { cos, sin: tan * cos };
  rotateRows(rowP, rowQ, angle);
  rotateRows(vectors[p], vectors[q], angle);
  rowP[p] = newP;
  rowQ[q] = newQ;
  rowP[q] = rowQ[p] = 0;
  for (let i = 0, n = a.length; i < n; i++) {
    const row = a[i];
    row[p] = rowP[i];
    row[q] = rowQ[i];
  }
}

function sortByEigenvalue(system: Eigensystem): void {
  const { a, vectors } = system;
  if (a.every((row, i) => i === 0 || a[i - 1][i - 1] >= row[i])) {
    return;
  }
  const order = a.map((_, i) => i).sort((i, j) => a[j][j] - a[i][i] || i - j);
  system.a = order.map((i) => order.map((j) => a[i][j]));
  system.vectors = order.map((i) => vectors[i]);
}

function sweep(system: Eigensystem, leading: number, tolerance: number): boolean {
  const { a } = system;
  const k = a.length;
  let rotated = false;
  for (let p = 0; p < k - 1; p++) {
    const row = a[p];
    // By Gershgorin's theorem, entries under this hide no eigenvalue among the leading ones.
    const slack = p < leading ? 0 : (a[leading - 1][leading - 1] - row[p]) / k;
    const limit = Math.max(tolerance, slack);
    for (let q = p + 1; q < k; q++) {
      if (row[q] <= limit && row[q] >= -limit) {
        continue;
      }
      zeroOffDiagonal(system, p, q);
      rotated = true;
    }
  }
  return rotated;
}

/** Cyclic Jacobi sweeps until the `leading` largest eigenpairs stand first, in order. */
export function diagonalize(system: Eigensystem, leading: number, tolerance: number): void {
  let count = 0;
  do {
    sortByEigenvalue(system);
  } while (count++ < SWEEP_CAP && sweep(system, leading, tolerance));
}

export function decompose(matrix: Matrix): Eigensystem {
  const system = {
    a: matrix.map((row) => row.slice()),
    vectors: matrix.map((row, i) => row.map((_, j) => (i === j ? 1 : 0))),
  };
  diagonalize(system, matrix.length, 1e-17);
  return system;
}

export function eigenvaluesOf({ a }: Eigensystem): number[] {
  return a.map((row, i) => row[i]);
}

/** Adds `change` to M's diagonal. V stays, so a small change leaves A nearly diagonal. */
export function shiftDiagonal({ a, vectors }: Eigensystem, change: readonly number[]): void {
  vectors.forEach((vector, p) => {
    const weighted = vector.map((x, i) => x * change[i]);
    const row = a[p];
    for (let q = p; q < vectors.length; q++) {
      a[q][p] = row[q] += dot(weighted, vectors[q]);
    }
  });
}
