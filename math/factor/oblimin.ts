import { dot, identity, type Matrix } from "../linear-algebra/matrix";
import { seededDraws } from "../seeded-draws";
import { communalitiesOf, kaiserLengths, NEGLIGIBLE, type Pattern } from "./loadings";
import { bestOfStarts } from "./starts";
import { rotatePair } from "./varimax";

interface Search {
  readonly factors: number[][];
  readonly correlations: number[][];
  /** Each variable's sum of squared loadings. */
  readonly squares: number[];
}

const SEED = 1966;
const SEEDED_STARTS = 10;
const SWEEP_CAP = 1000;
const SETTLED_SHIFT = 1e-7;
const HALVING_CAP = 30;
/** Sweeps that creep, with no shift above this, have chosen their minimum and may overshoot. */
const CREEPING_SHIFT = 2e-2;
const PLAIN_SWEEPS = 15;
const OVERSHOOT = 1.7;

/** Newton's step from 0 on c₁δ + c₂δ² + c₃δ³ + c₄δ⁴, halved until it leads down. */
function downhill([c1, c2, c3, c4]: readonly number[], fallbackCurvature: number): number {
  let shift = -c1 / (2 * (c2 > 0.1 * fallbackCurvature ? c2 : fallbackCurvature));
  for (let i = 0; i < HALVING_CAP; i++, shift /= 2) {
    if (shift * (c1 + shift * (c2 + shift * (c3 + shift * c4))) < 0) {
      return shift;
    }
  }
  return 0;
}

/** How much of factor q to add to factor p. The criterion is a quartic in that amount. */
function bestShift({ factors, correlations, squares }: Search, p: number, q: number): number {
  // prettier-ignore
  const x = factors[p], y = factors[q], phi = correlations[p][q];
  // prettier-ignore
  let xxxx = 0, xxxy = 0, xxyy = 0, restXx = 0, restXy = 0;
  for (let i = 0, k = +x.length; i < k; i++) {
    // prettier-ignore
    const xi = +x[i], yi = +y[i], xx = xi * xi, xy = xi * yi, rest = squares[i] - xx - yi * yi;
    xxxx += xx * xx;
    xxxy += xx * xy;
    xxyy += xy * xy;
    restXx += rest * xx;
    restXy += rest * xy;
  }
  const slope = 2 * (phi * (xxyy + restXx) - xxxy - restXy);
  const curvature = xxxx + xxyy + 2 * restXx;
  return Math.abs(slope) < NEGLIGIBLE
    ? 0
    : downhill([slope, curvature - 4 * phi * xxxy, 2 * (phi * xxxx - xxxy), xxxx], curvature);
}

/** Factor p becomes p + shift·q, at unit length. What the factors reproduce stays the same. */
function shiftFactor(search: Search, [p, q]: readonly number[], shift: number): void {
  const { factors, correlations, squares } = search;
  // prettier-ignore
  const x = factors[p], y = factors[q], rowP = correlations[p], rowQ = correlations[q];
  const growth = shift * (2 * rowP[q] + shift);
  const length = +Math.sqrt(1 + growth);
  for (let i = 0, k = +x.length; i < k; i++) {
    // prettier-ignore
    const xi = +x[i], yi = +y[i], moved = yi - shift * xi;
    x[i] = length * xi;
    y[i] = moved;
    squares[i] += growth * xi * xi + moved * moved - yi * yi;
  }
  for (let f = 0, m = +rowP.length; f < m; f++) {
    if (f !== p) {
      correlations[f][p] = rowP[f] = (rowP[f] + shift * rowQ[f]) / length;
    }
  }
}

/** Shifts each factor toward each other one, by `stride` times the best. Gives the largest shift. */
function sweep(search: Search, stride: number): number {
  let largest = 0;
  for (let p = 0, m = search.factors.length; p < m; p++) {
    for (let q = 0; q < m; q++) {
      const shift = p === q ? 0 : bestShift(search, p, q);
      const size = Math.abs(shift);
      if (size >= SETTLED_SHIFT) {
        shiftFactor(search, [p, q], size < CREEPING_SHIFT ? stride * shift : shift);
        largest = size > largest ? size : largest;
      }
    }
  }
  return largest;
}

/** The sum, over variables and pairs of factors, of the products of squared loadings. */
function quartimin({ factors }: Pattern): number {
  const squares = communalitiesOf(factors);
  const fourthPowers = factors.flat().reduce((sum, x) => sum + x ** 4, 0);
  return (dot(squares, squares) - fourthPowers) / 2;
}

function* descend(factors: number[][]): Generator<number, Pattern> {
  const correlations = identity(factors.length);
  const search = { factors, correlations, squares: communalitiesOf(factors) };
  let largest = 1;
  for (let count = 0; largest > 0 && count < SWEEP_CAP; count++) {
    yield count / SWEEP_CAP;
    largest = sweep(search, count >= PLAIN_SWEEPS && largest < CREEPING_SHIFT ? OVERSHOOT : 1);
  }
  return { factors, correlations, converged: largest === 0 };
}

function turnAtRandom(factors: number[][], uniform: () => number): void {
  factors.forEach((x, p) =>
    factors.slice(p + 1).forEach((y) => rotatePair(x, y, 2 * Math.PI * uniform())),
  );
}

/** Direct quartimin by Jennrich and Sampson's (1966) steps, from no rotation and seeded ones. */
export function* oblimin(factors: Matrix, kaiser: boolean): Generator<number, Pattern> {
  const lengths = kaiserLengths(factors).map((length) => (kaiser ? length : 1));
  const { uniform } = seededDraws(SEED);
  const from = (start: number): Generator<number, Pattern> => {
    const scaled = factors.map((factor) => factor.map((x, i) => x / lengths[i]));
    if (start > 0) {
      turnAtRandom(scaled, uniform);
    }
    return descend(scaled);
  };
  const best = yield* bestOfStarts(1 + SEEDED_STARTS, from, quartimin);
  return { ...best, factors: best.factors.map((factor) => factor.map((x, i) => x * lengths[i])) };
}
