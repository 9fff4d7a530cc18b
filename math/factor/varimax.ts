import type { Matrix } from "../linear-algebra/matrix";
import { kaiserLengths, NEGLIGIBLE, type Pattern, uncorrelated } from "./loadings";

const SWEEP_CAP = 1000;
const SETTLED_ANGLE = 1e-11;
/** Sweeps that creep, with no angle above this, have chosen their maximum and may overshoot. */
const CREEPING_ANGLE = 3e-3;
/** Sweeps that reach their cap with no angle above this have settled in every digit shown. */
const UNSEEN_ANGLE = 1e-7;
const PLAIN_SWEEPS = 15;
const OVERSHOOT = 1.7;

/** The angle that maximizes the criterion for one pair of factors (Kaiser, 1958). */
function bestAngle(x: readonly number[], y: readonly number[]): number {
  const k = +x.length;
  let sumU = 0;
  let sumV = 0;
  let squares = 0;
  let products = 0;
  for (let i = 0; i < k; i++) {
    const xi = +x[i];
    const yi = +y[i];
    const u = xi * xi - yi * yi;
    const v = 2 * xi * yi;
    sumU += u;
    sumV += v;
    squares += u * u - v * v;
    products += u * v;
  }
  const sine = 2 * (products - (sumU * sumV) / k);
  const cosine = squares - (sumU * sumU - sumV * sumV) / k;
  // Where the criterion is flat, any angle would be rounding noise.
  return sine * sine + cosine * cosine < NEGLIGIBLE * NEGLIGIBLE ? 0 : Math.atan2(sine, cosine) / 4;
}

export function rotatePair(x: number[], y: number[], angle: number): void {
  const cos = +Math.cos(angle);
  const sin = +Math.sin(angle);
  for (let i = 0, k = +x.length; i < k; i++) {
    const xi = +x[i];
    const yi = +y[i];
    x[i] = cos * xi + sin * yi;
    y[i] = cos * yi - sin * xi;
  }
}

/** Turns each pair by `stride` times its best angle. Gives the largest such angle. */
function sweep(factors: number[][], stride: number): number {
  let largest = 0;
  for (let p = 0; p < factors.length; p++) {
    for (let q = p + 1; q < factors.length; q++) {
      const angle = bestAngle(factors[p], factors[q]);
      const size = Math.abs(angle);
      if (size >= SETTLED_ANGLE) {
        rotatePair(factors[p], factors[q], stride * angle);
        largest = size > largest ? size : largest;
      }
    }
  }
  return largest;
}

/** Varimax, always with Kaiser normalization. Yields each sweep. */
export function* varimax(factors: Matrix): Generator<number, Pattern> {
  const lengths = kaiserLengths(factors);
  const normalized = factors.map((factor) => factor.map((x, i) => x / lengths[i]));
  let largest = 1;
  for (let count = 0; largest > 0 && count < SWEEP_CAP; count++) {
    yield count / SWEEP_CAP;
    const isCreeping = count >= PLAIN_SWEEPS && largest < CREEPING_ANGLE;
    largest = sweep(normalized, isCreeping ? OVERSHOOT : 1);
  }
  const rotated = normalized.map((factor) => factor.map((x, i) => x * lengths[i]));
  return { ...uncorrelated(rotated), converged: largest < UNSEEN_ANGLE };
}
