import { eigenpairs } from "./eigenpairs";
import { diagonalOf, identity, type Matrix, scaleColumns } from "./matrix";
import { rowProducts } from "./products";

/** A symmetric matrix M as Vᵀ·A·V. Once A is diagonal, V's rows are M's eigenvectors. */
export interface Eigensystem {
  a: number[][];
  vectors: number[][];
}

/** What may stay off A's diagonal: an entry up to `floor` + share · scales[p] · scales[q]. */
export interface Slack {
  readonly floor: number;
  readonly scales: readonly number[];
  /** The share is `across` between the first `kept` rows and the others, and else `within`. */
  readonly kept: number;
  readonly across: number;
  readonly within: number;
}

const ROUND_CAP = 30;
const SWEEP_CAP = 300;
/** A sweep passes over entries below this share of the largest, which later rotations would refill. */
const THRESHOLD_SHARE = 0.1;
const ROUNDING = 1e-16;

/** The smaller root of tan² + 2θ·tan − 1 = 0. */
function smallerTangent(theta: number): number {
  const root = Math.sqrt(theta * theta + 1);
  return 1 / (theta < 0 ? theta - root : theta + root);
}

/** The rotation that makes a[p][q] zero, by the smaller angle (Rutishauser, 1966). */
function zeroOffDiagonal({ a, vectors }: Eigensystem, p: number, q: number): void {
  // prettier-ignore
  const rowP = a[p], rowQ = a[q], vectorP = vectors[p], vectorQ = vectors[q];
  const offDiagonal = rowP[q];
  const tan = smallerTangent((rowQ[q] - rowP[p]) / (2 * offDiagonal));
  const cos = 1 / Math.sqrt(tan * tan + 1);
  const sin = tan * cos;
  const newP = rowP[p] - tan * offDiagonal;
  const newQ = rowQ[q] + tan * offDiagonal;
  for (let i = 0, n = +a.length; i < n; i++) {
    // prettier-ignore
    const x = +rowP[i], y = +rowQ[i], u = +vectorP[i], v = +vectorQ[i];
    rowP[i] = cos * x - sin * y;
    rowQ[i] = a[i][q] = sin * x + cos * y;
    vectorP[i] = cos * u - sin * v;
    vectorQ[i] = sin * u + cos * v;
  }
  rowP[p] = newP;
  rowQ[q] = newQ;
  rowP[q] = rowQ[p] = 0;
}

/** Rotations with row p leave its column behind, until this is called. */
function mirrorRow(a: number[][], p: number): void {
  const row = a[p];
  for (let i = 0, n = a.length; i < n; i++) {
    a[i][p] = row[i];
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

/** Zeroes the entries beyond both the slack and `threshold`. Gives the largest beyond the slack. */
function sweep(
  system: Eigensystem,
  { floor, scales, kept, across, within }: Slack,
  threshold: number,
): number {
  let largest = 0;
  for (let p = 0, k = +scales.length; p < k - 1; p++) {
    const row = system.a[p];
    const near = within * scales[p];
    const far = p < kept ? across * scales[p] : near;
    let isTurned = false;
    for (let q = p + 1; q < k; q++) {
      const entry = +row[q];
      const size = entry < 0 ? -entry : entry;
      if (size <= floor + (q < kept ? near : far) * scales[q]) {
        continue;
      }
      largest = size > largest ? size : largest;
      if (size > threshold) {
        zeroOffDiagonal(system, p, q);
        isTurned = true;
      }
    }
    if (isTurned) {
      mirrorRow(system.a, p);
    }
  }
  return largest;
}

/** Threshold Jacobi sweeps, until A is sorted and within the slack that its diagonal allows. */
export function diagonalize(system: Eigensystem, slackOf: (diagonal: number[]) => Slack): void {
  for (let round = 0, sweeps = 1; sweeps > 0 && round < ROUND_CAP; round++) {
    sortByEigenvalue(system);
    const slack = slackOf(eigenvaluesOf(system));
    let largest = sweep(system, slack, Infinity);
    for (sweeps = 0; largest > 0 && sweeps < SWEEP_CAP; sweeps++) {
      largest = sweep(system, slack, THRESHOLD_SHARE * largest);
    }
  }
}

export function decompose(matrix: Matrix): Eigensystem {
  const system = {
    a: matrix.map((row) => row.slice()),
    vectors: identity(matrix.length),
  };
  diagonalize(system, (scales) => ({ floor: ROUNDING, scales, kept: 0, across: 0, within: 0 }));
  return system;
}

/** Three times as quick from a cold start, and a few roundings less exact. */
export function decomposeByQl(matrix: Matrix): Eigensystem {
  const { values, vectors } = eigenpairs(matrix);
  const system = { a: scaleColumns(identity(values.length), values), vectors };
  sortByEigenvalue(system);
  return system;
}

export function eigenvaluesOf({ a }: Eigensystem): number[] {
  return diagonalOf(a);
}

/** Adds `change` to M's diagonal. V stays, so a small change leaves A nearly diagonal. */
export function shiftDiagonal({ a, vectors }: Eigensystem, change: readonly number[]): void {
  const k = a.length;
  const shift = rowProducts(scaleColumns(vectors, change), vectors, true);
  a.forEach((row, p) => {
    for (let q = p, added = shift[p]; q < k; q++) {
      a[q][p] = row[q] += added[q];
    }
  });
}
