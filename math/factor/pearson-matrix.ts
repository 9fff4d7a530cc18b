import { extentOf, safeScale } from "../sample/summary";
import { asStage } from "../steps";
import {
  NOT_FINITE,
  isUnavailable,
  type Outcome,
  type Unavailable,
  ZERO_VARIANCE,
} from "../unavailable";
import { productSteps, type CentredValues } from "../linear-algebra/products";

/** With the places of the columns that are at fault, the culprit first. */
export interface Blamed extends Unavailable {
  readonly variables?: readonly number[];
}

/** A column, with its mean as the origin. */
interface Centred extends CentredValues {
  /** What rounding left of the deviations' sum, which is taken out of every product. */
  readonly residue: number;
  /** The sum of squared distances from the first value. */
  readonly spread: number;
}

const CENTRING_SHARE = 0.2;

/** Sums are taken from the first value, so that data far from zero lose no digits. */
function centreAsItIs(values: ArrayLike<number>): Centred {
  const n = +values.length;
  const first = +values[0];
  let sum = 0;
  let spread = 0;
  for (let i = 1; i < n; i++) {
    const distance = values[i] - first;
    sum += distance;
    spread += distance * distance;
  }
  const origin = first + sum / n;
  return { values, origin, residue: sum - n * (origin - first), spread };
}

function centre(column: ArrayLike<number>): Outcome<Centred> {
  const centred = centreAsItIs(column);
  if (centred.spread > 1e-100 && centred.spread < 1e100) {
    return centred;
  }
  const extent = extentOf(column);
  if (!Number.isFinite(extent.max - extent.min) || Number.isNaN(centred.spread)) {
    return NOT_FINITE;
  }
  if (extent.min === extent.max) {
    return ZERO_VARIANCE;
  }
  const scale = safeScale(extent);
  return centreAsItIs(Float64Array.from(column, (x) => x * scale));
}

function normalize(products: number[][], centred: readonly Centred[], n: number): number[][] {
  const matrix: number[][] = [];
  const squares: number[] = [];
  for (let j = 0; j < centred.length; j++) {
    const offset = centred[j].residue / n;
    const row: number[] = (matrix[j] = []);
    squares[j] = products[j][j] - centred[j].residue * offset;
    for (let i = 0; i < j; i++) {
      const r = (products[i][j] - centred[i].residue * offset) / Math.sqrt(squares[i] * squares[j]);
      matrix[i][j] = row[i] = r * r > 1 ? Math.sign(r) : r;
    }
    row[j] = 1;
  }
  return matrix;
}

/** Pearson's r for every pair of columns, which have one length and no blanks. */
export function* pearsonSteps(
  columns: readonly ArrayLike<number>[],
): Generator<number, { matrix: number[][] } | Blamed> {
  const centred: Centred[] = [];
  for (const [i, column] of columns.entries()) {
    const next = centre(column);
    if (isUnavailable(next)) {
      return { ...next, variables: [i] };
    }
    centred.push(next);
    yield (CENTRING_SHARE * centred.length) / columns.length;
  }
  const products = yield* asStage(productSteps(centred, centred, true), CENTRING_SHARE, 1);
  return { matrix: normalize(products, centred, columns[0].length) };
}

/** The same for one pair, which a block of five would slow down. */
export function pearsonOfPair(x: ArrayLike<number>, y: ArrayLike<number>): { r: number } | Blamed {
  const [a, b] = [centre(x), centre(y)];
  if (isUnavailable(a)) {
    return { ...a, variables: [0] };
  }
  if (isUnavailable(b)) {
    return { ...b, variables: [1] };
  }
  const [{ values: u, origin: u0 }, { values: v, origin: v0 }] = [a, b];
  let [uu, uv, vv] = [0, 0, 0];
  for (let i = 0, n = x.length; i < n; i++) {
    const du = u[i] - u0;
    const dv = v[i] - v0;
    uu += du * du;
    uv += du * dv;
    vv += dv * dv;
  }
  return {
    r: normalize(
      [
        [uu, uv],
        [uv, vv],
      ],
      [a, b],
      x.length,
    )[0][1],
  };
}
