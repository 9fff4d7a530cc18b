import { diagonalOf, dot, identity, type Matrix } from "./matrix";

export interface Eigenpairs {
  /** Smallest first. */
  readonly values: number[];
  /** A row of unit length for each value. */
  readonly vectors: number[][];
}

/** The matrix is V′·T·V, where T has `values` on its diagonal and `beside` next to it. */
interface Tridiagonal extends Eigenpairs {
  readonly beside: number[];
}

const SHIFT_CAP = 50;
const ROUNDING = 1e-16;

/** Clears row i before its subdiagonal by the reflection I − u·u′ (Householder), and gives u. */
function reflect(a: number[][], i: number): number[] {
  const u = a[i].slice(0, i);
  const length = Math.sqrt(dot(u, u)) * (u[i - 1] > 0 ? 1 : -1);
  if (Math.abs(length) < 1e-100) {
    return [];
  }
  a[i][i - 1] = -length;
  u[i - 1] += length;
  const scale = 1 / Math.sqrt(length * u[i - 1]);
  const unit = u.map((x) => x * scale);
  const image = unit.map((_, p) => dot(unit, a[p]));
  const half = dot(unit, image) / 2;
  const w = image.map((x, p) => x - half * unit[p]);
  unit.forEach((up, p) => {
    for (let q = 0, row = a[p], wp = +w[p]; q <= p; q++) {
      a[q][p] = row[q] -= up * w[q] + wp * unit[q];
    }
  });
  return unit;
}

function tridiagonalize(matrix: Matrix): Tridiagonal {
  const a = matrix.map((row) => row.slice());
  const reflections: number[][] = [];
  for (let i = a.length - 1; i > 1; i--) {
    reflections.unshift(reflect(a, i));
  }
  const vectors = identity(a.length);
  for (const u of reflections) {
    for (let p = 0, n = +u.length; p < n; p++) {
      for (let q = 0, row = vectors[p], along = +dot(u, row); q < n; q++) {
        row[q] -= along * u[q];
      }
    }
  }
  return { values: diagonalOf(a), beside: a.map((_, i) => a[i + 1]?.[i] ?? 0), vectors };
}

/** One QL step with Wilkinson's shift on the rows `low` to `high` (Dubrulle et al., 1968). */
// prettier-ignore
// eslint-disable-next-line max-statements -- the hot loop
function shiftedStep({ values, beside, vectors }: Tridiagonal, low: number, high: number): void {
  const theta = (values[low + 1] - values[low]) / (2 * beside[low]);
  let pivot = values[high] - values[low] + beside[low] / (theta + Math.hypot(theta, 1) * (theta < 0 ? -1 : 1));
  let sin = 1, cos = 1, moved = 0;
  for (let i = high - 1; i >= low; i--) {
    const bulge = sin * beside[i], rest = cos * beside[i];
    const length = (beside[i + 1] = Math.sqrt(bulge * bulge + pivot * pivot));
    sin = +(length > 0 ? bulge / length : 0);
    cos = +(length > 0 ? pivot / length : 1);
    const below = values[i + 1] - moved, mixed = (values[i] - below) * sin + 2 * cos * rest;
    moved = sin * mixed;
    values[i + 1] = below + moved;
    pivot = cos * mixed - rest;
    const x = vectors[i], y = vectors[i + 1];
    for (let p = 0, n = +x.length; p < n; p++) {
      const xp = +x[p], yp = +y[p];
      x[p] = cos * xp - sin * yp;
      y[p] = sin * xp + cos * yp;
    }
  }
  values[low] -= moved;
  beside[low] = pivot;
  beside[high] = 0;
}

/** The last row of the block that starts at `low`. */
function blockEnd({ values, beside }: Tridiagonal, low: number): number {
  let i = low;
  while (
    i < values.length - 1 &&
    Math.abs(beside[i]) > ROUNDING * (Math.abs(values[i]) + Math.abs(values[i + 1]))
  ) {
    i++;
  }
  return i;
}

/** Of a symmetric matrix, by Householder's reduction and QL steps. */
export function eigenpairs(matrix: Matrix): Eigenpairs {
  const form = tridiagonalize(matrix);
  const { values, vectors } = form;
  for (let low = 0; low < values.length; low++) {
    for (let i = 0, high = blockEnd(form, low); high > low && i < SHIFT_CAP; i++) {
      shiftedStep(form, low, high);
      high = blockEnd(form, low);
    }
  }
  const order = values.map((_, i) => i).sort((i, j) => values[i] - values[j] || i - j);
  return { values: order.map((i) => values[i]), vectors: order.map((i) => vectors[i]) };
}
