import { extentOf, safeScale } from "../sample/summary";
import { runToEnd } from "../steps";
import {
  NOT_FINITE,
  isUnavailable,
  type Outcome,
  TOO_FEW,
  type Unavailable,
  ZERO_VARIANCE,
} from "../unavailable";

export interface Correlation {
  readonly matrix: number[][];
}

interface Centred {
  readonly deviations: Float64Array;
  /** What rounding left of their sum, which is taken out of every product. */
  readonly residue: number;
}

function centre(column: ArrayLike<number>): Outcome<Centred> {
  const extent = extentOf(column);
  if (!Number.isFinite(extent.max - extent.min)) {
    return NOT_FINITE;
  }
  if (extent.min === extent.max) {
    return ZERO_VARIANCE;
  }
  const scale = safeScale(extent);
  if (scale !== 1) {
    return centre(Float64Array.from(column, (x) => x * scale));
  }
  const n = column.length;
  const deviations = new Float64Array(n);
  const mean = +extent.mean;
  let residue = 0;
  for (let i = 0; i < n; i++) {
    const deviation = column[i] - mean;
    deviations[i] = deviation;
    residue += deviation;
  }
  return Number.isNaN(residue) ? NOT_FINITE : { deviations, residue };
}

/** The sums of products of three columns with three others. Reading costs Hermes more than sums. */
function productBlock([a, b, c]: Float64Array[], [u, v, w]: Float64Array[]): number[][] {
  // prettier-ignore
  let au = 0, av = 0, aw = 0, bu = 0, bv = 0, bw = 0, cu = 0, cv = 0, cw = 0;
  for (let i = 0, n = a.length; i < n; i++) {
    // prettier-ignore
    const ai = +a[i], bi = +b[i], ci = +c[i], ui = +u[i], vi = +v[i], wi = +w[i];
    au += ai * ui;
    av += ai * vi;
    aw += ai * wi;
    bu += bi * ui;
    bv += bi * vi;
    bw += bi * wi;
    cu += ci * ui;
    cv += ci * vi;
    cw += ci * wi;
  }
  return [
    [au, av, aw],
    [bu, bv, bw],
    [cu, cv, cw],
  ];
}

function normalize(products: number[][], centred: readonly Centred[], n: number): number[][] {
  const covariance = (i: number, j: number): number =>
    products[i][j] - (centred[i].residue * centred[j].residue) / n;
  const pearson = (i: number, j: number): number => {
    const r = covariance(i, j) / Math.sqrt(covariance(i, i) * covariance(j, j));
    return Math.max(-1, Math.min(1, r));
  };
  return centred.map((_, i) =>
    centred.map((__, j) => (i === j ? 1 : pearson(Math.min(i, j), Math.max(i, j)))),
  );
}

/** The sums of products on and above the diagonal. Yields `progress()` after each block. */
function* sumsOfProducts(
  centred: readonly Centred[],
  progress: () => number,
): Generator<number, number[][]> {
  const k = centred.length;
  const size = 3 * Math.ceil(k / 3);
  // The last group is filled up with repeats, whose products are not read.
  const group = (from: number): Float64Array[] =>
    [0, 1, 2].map((i) => centred[Math.min(from + i, k - 1)].deviations);
  const products = Array.from({ length: size }, () => Array<number>(size).fill(0));
  for (let i = 0; i < k; i += 3) {
    for (let j = i; j < k; j += 3) {
      productBlock(group(i), group(j)).forEach((row, r) => products[i + r].splice(j, 3, ...row));
      yield progress();
    }
  }
  return products;
}

function shapeProblem(columns: readonly ArrayLike<number>[]): Unavailable | null {
  if (columns.length < 2) {
    return { unavailable: "fewer than 2 variables" };
  }
  const n = columns[0].length;
  if (columns.some((column) => column.length !== n)) {
    return { unavailable: "unequal lengths" };
  }
  return n < 3 ? TOO_FEW : null;
}

/** Pearson's r for every pair of columns, in short steps that each yield the share done. */
export function* correlationSteps(
  columns: readonly ArrayLike<number>[],
): Generator<number, Outcome<Correlation>> {
  const problem = shapeProblem(columns);
  if (problem) {
    return problem;
  }
  const groups = Math.ceil(columns.length / 3);
  const steps = columns.length + (groups * (groups + 1)) / 2;
  let done = 0;
  const progress = (): number => ++done / steps;
  const centred: Centred[] = [];
  for (const column of columns) {
    const next = centre(column);
    if (isUnavailable(next)) {
      return next;
    }
    centred.push(next);
    yield progress();
  }
  const products = yield* sumsOfProducts(centred, progress);
  return { matrix: normalize(products, centred, columns[0].length) };
}

export function correlate(columns: readonly ArrayLike<number>[]): Outcome<Correlation> {
  return runToEnd(correlationSteps(columns));
}
