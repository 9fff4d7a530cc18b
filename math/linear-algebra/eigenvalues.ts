import type { Matrix } from "./matrix";

interface Tridiagonal {
  readonly diagonal: number[];
  /** The square of the entry between rows i and i + 1. */
  readonly squares: number[];
}

/** The reflection that takes A to A − u·q′ − q·u′. */
interface Reflection {
  readonly u: readonly number[];
  readonly q: readonly number[];
}

/** Two or three iterations an eigenvalue are usual. */
const ITERATION_CAP = 50;
/** An entry whose square is below this would overflow its reflection. */
const UNDERFLOW = 1e-280;

/**
 * Applies the reflection to the rows before `v.length`, and gives those rows times v.
 * Reading costs Hermes more than sums, so one pass does both, on two rows at a time.
 */
// prettier-ignore
// eslint-disable-next-line max-statements -- the hot loop
function reflectAndMultiply(rows: number[][], { u, q }: Reflection, v: readonly number[]): number[] {
  const size = +v.length;
  const product = v.slice();
  let i = size % 2;
  if (i === 1) {
    product[0] = (rows[0][0] -= 2 * u[0] * q[0]) * v[0];
  }
  for (; i < size; i += 2) {
    const h = i + 1, a = rows[i], b = rows[h];
    const ua = +u[i], qa = +q[i], va = +v[i], ub = +u[h], qb = +q[h], vb = +v[h];
    let sumA = 0, sumB = 0;
    for (let j = 0; j < i; j++) {
      const uj = +u[j], qj = +q[j], vj = +v[j];
      const x = a[j] - ua * qj - qa * uj, y = b[j] - ub * qj - qb * uj;
      a[j] = x; b[j] = y;
      sumA += x * vj; sumB += y * vj;
      product[j] += x * va + y * vb;
    }
    const between = (b[i] -= ub * qa + qb * ua);
    product[i] = sumA + (a[i] -= 2 * ua * qa) * va + between * vb;
    product[h] = sumB + between * va + (b[h] -= 2 * ub * qb) * vb;
  }
  return product;
}

/** Householder's reduction, from the last row up (Martin, Reinsch and Wilkinson, 1968). */
// eslint-disable-next-line max-statements -- one step of the reduction
function tridiagonalize(rows: number[][]): Tridiagonal {
  const zeros = new Array<number>(rows.length).fill(0);
  const diagonal = zeros.slice();
  const squares = zeros.slice();
  let pending: Reflection = { u: zeros, q: zeros };
  for (let i = rows.length - 1; i > 0; i--) {
    const { u, q } = pending;
    const v = rows[i];
    diagonal[i] = (v.pop() ?? 0) - 2 * u[i] * q[i];
    let square = 0;
    for (let j = 0, ui = +u[i], qi = +q[i]; j < i; j++) {
      const x = (v[j] -= ui * q[j] + qi * u[j]);
      square += x * x;
    }
    squares[i - 1] = square;
    const norm = v[i - 1] < 0 ? -Math.sqrt(square) : Math.sqrt(square);
    v[i - 1] += norm;
    const scale = square > UNDERFLOW ? 1 / (norm * v[i - 1]) : 0;
    pending = reflectionAlong(v, reflectAndMultiply(rows, pending, v), scale);
  }
  diagonal[0] = rows[0][0] - 2 * pending.u[0] * pending.q[0];
  return { diagonal, squares };
}

/** From A·u, which it overwrites, and `scale` = 2/u′u. */
function reflectionAlong(u: readonly number[], product: number[], scale: number): Reflection {
  const size = +u.length;
  let along = 0;
  for (let j = 0; j < size; j++) {
    along += u[j] * product[j];
  }
  along *= scale / 2;
  for (let j = 0; j < size; j++) {
    product[j] = (product[j] - along * u[j]) * scale;
  }
  return { u, q: product };
}

/** One QL step with Wilkinson's shift, free of square roots (Pal, Walker and Kahan; Parlett, 1980). */
// prettier-ignore
function qlStep({ diagonal, squares }: Tridiagonal, first: number, last: number): void {
  const half = (diagonal[first + 1] - diagonal[first]) / 2;
  const radius = Math.sqrt(half * half + squares[first]);
  const shift = diagonal[first] - squares[first] / (half < 0 ? half - radius : half + radius);
  let cos2 = 1, sin2 = 0, gamma = diagonal[last] - shift, pivot = gamma * gamma;
  for (let i = last - 1; i >= first; i--) {
    const square = +squares[i], entry = +diagonal[i], sum = pivot + square, oldCos2 = cos2, oldGamma = gamma;
    squares[i + 1] = sin2 * sum;
    cos2 = pivot / sum; sin2 = square / sum;
    gamma = cos2 * (entry - shift) - sin2 * oldGamma;
    diagonal[i + 1] = oldGamma + (entry - gamma);
    pivot = cos2 > 0 ? (gamma * gamma) / cos2 : oldCos2 * square;
  }
  squares[first] = sin2 * pivot;
  diagonal[first] = shift + gamma;
}

/** A symmetric matrix's eigenvalues, largest first. It reads only the lower triangle. */
export function eigenvalues(matrix: Matrix): number[] {
  const reduced = tridiagonalize(matrix.map((row, i) => row.slice(0, i + 1)));
  const { diagonal, squares } = reduced;
  const size = diagonal.reduce((sum, x, i) => sum + x * x + squares[i], 0);
  const negligible = size * Number.EPSILON ** 2;
  for (let first = 0; first < diagonal.length; first++) {
    for (let steps = 0; steps < ITERATION_CAP && squares[first] > negligible; steps++) {
      let last = first + 1;
      while (squares[last] > negligible) {
        last++;
      }
      qlStep(reduced, first, last);
    }
  }
  return diagonal.sort((x, y) => y - x);
}
