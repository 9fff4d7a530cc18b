import { runToEnd } from "../steps";
import type { Matrix } from "./matrix";

/** Values that are measured from `origin`. */
export interface CentredValues {
  readonly values: ArrayLike<number>;
  readonly origin: number;
}

const BLOCK = 5;

/** The series from `from` on. The last block is filled up with repeats, whose products are not read. */
function blockAt(series: readonly CentredValues[], from: number): CentredValues[] {
  const block = series.slice(from, from + BLOCK);
  while (block.length < BLOCK) {
    block.push(block[0]);
  }
  return block;
}

/**
 * The sums of products of five series with five others; with themselves, the upper triangle alone.
 * Reading costs Hermes more than sums.
 */
// prettier-ignore
// eslint-disable-next-line max-statements -- the hot loop: each value read serves five products
function productBlock(left: readonly CentredValues[], right: readonly CentredValues[]): number[][] {
  const a = left[0].values, b = left[1].values, c = left[2].values, d = left[3].values, e = left[4].values;
  const u = right[0].values, v = right[1].values, w = right[2].values, x = right[3].values, y = right[4].values;
  const a0 = +left[0].origin, b0 = +left[1].origin, c0 = +left[2].origin, d0 = +left[3].origin, e0 = +left[4].origin;
  const u0 = +right[0].origin, v0 = +right[1].origin, w0 = +right[2].origin, x0 = +right[3].origin, y0 = +right[4].origin;
  let au = 0, av = 0, aw = 0, ax = 0, ay = 0;
  let bu = 0, bv = 0, bw = 0, bx = 0, by = 0;
  let cu = 0, cv = 0, cw = 0, cx = 0, cy = 0;
  let du = 0, dv = 0, dw = 0, dx = 0, dy = 0;
  let eu = 0, ev = 0, ew = 0, ex = 0, ey = 0;
  const n = +a.length;
  for (let i = 0, end = left === right ? n : 0; i < end; i++) {
    const ai = a[i] - a0, bi = b[i] - b0, ci = c[i] - c0, di = d[i] - d0, ei = e[i] - e0;
    au += ai * ai; av += ai * bi; aw += ai * ci; ax += ai * di; ay += ai * ei;
    bv += bi * bi; bw += bi * ci; bx += bi * di; by += bi * ei;
    cw += ci * ci; cx += ci * di; cy += ci * ei;
    dx += di * di; dy += di * ei;
    ey += ei * ei;
  }
  for (let i = 0, end = left === right ? 0 : n; i < end; i++) {
    const ai = a[i] - a0, bi = b[i] - b0, ci = c[i] - c0, di = d[i] - d0, ei = e[i] - e0;
    const ui = u[i] - u0, vi = v[i] - v0, wi = w[i] - w0, xi = x[i] - x0, yi = y[i] - y0;
    au += ai * ui; av += ai * vi; aw += ai * wi; ax += ai * xi; ay += ai * yi;
    bu += bi * ui; bv += bi * vi; bw += bi * wi; bx += bi * xi; by += bi * yi;
    cu += ci * ui; cv += ci * vi; cw += ci * wi; cx += ci * xi; cy += ci * yi;
    du += di * ui; dv += di * vi; dw += di * wi; dx += di * xi; dy += di * yi;
    eu += ei * ui; ev += ei * vi; ew += ei * wi; ex += ei * xi; ey += ei * yi;
  }
  return [
    [au, av, aw, ax, ay],
    [bu, bv, bw, bx, by],
    [cu, cv, cw, cx, cy],
    [du, dv, dw, dx, dy],
    [eu, ev, ew, ex, ey],
  ];
}

/** The first block of a band of rows starts them, and the others follow it. */
function place(sums: number[][], block: number[][], { i, j }: Record<"i" | "j", number>): void {
  for (let r = 0; r < BLOCK; r++) {
    const part = block[r];
    if (j === 0) {
      sums[i + r] = part;
    } else {
      (sums[i + r] ??= new Array<number>(j).fill(0)).push(
        part[0],
        part[1],
        part[2],
        part[3],
        part[4],
      );
    }
  }
}

/**
 * The sum of products of each left series with each right one; with `upperOnly`, only those on
 * and above the diagonal. Rows and columns may run on past the last series. Yields the share done.
 */
export function* productSteps(
  left: readonly CentredValues[],
  right: readonly CentredValues[],
  upperOnly: boolean,
): Generator<number, number[][]> {
  const sums: number[][] = [];
  for (let i = 0; i < left.length; i += BLOCK) {
    const block = blockAt(left, i);
    for (let j = upperOnly ? i : 0; j < right.length; j += BLOCK) {
      place(
        sums,
        productBlock(block, upperOnly && left === right && i === j ? block : blockAt(right, j)),
        { i, j },
      );
      yield i / left.length;
    }
  }
  return sums;
}

/** The same at once, for the rows of two matrices. */
export function rowProducts(left: Matrix, right: Matrix, upperOnly: boolean): number[][] {
  const fromZero = (values: readonly number[]): CentredValues => ({ values, origin: 0 });
  return runToEnd(productSteps(left.map(fromZero), right.map(fromZero), upperOnly));
}
