import { type Matrix, rotateRows } from "./jacobi";
import { communalitiesOf, NEGLIGIBLE } from "./loadings";

const SWEEP_CAP = 1000;
const SETTLED_ANGLE = 1e-11;

/** The angle that maximizes the criterion for one pair of factors (Kaiser, 1958). */
function bestAngle(x: readonly number[], y: readonly number[]): number {
  const k = x.length;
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
  return Math.hypot(sine, cosine) < NEGLIGIBLE ? 0 : Math.atan2(sine, cosine) / 4;
}

function sweep(factors: number[][]): boolean {
  let rotated = false;
  for (let p = 0; p < factors.length; p++) {
    for (let q = p + 1; q < factors.length; q++) {
      const angle = bestAngle(factors[p], factors[q]);
      if (Math.abs(angle) < SETTLED_ANGLE) {
        continue;
      }
      rotateRows(factors[p], factors[q], { cos: Math.cos(angle), sin: -Math.sin(angle) });
      rotated = true;
    }
  }
  return rotated;
}

/** Varimax with Kaiser normalization. Both matrices have a row for each factor. */
export function varimax(factors: Matrix): number[][] {
  // A variable that the factors do not reach has no direction to normalize.
  const lengths = communalitiesOf(factors).map((h) => (h > NEGLIGIBLE ? Math.sqrt(h) : 1));
  const normalized = factors.map((factor) => factor.map((x, i) => x / lengths[i]));
  // An empty factor stays empty: rotating into it would split a real one in two.
  const nonEmpty = normalized.filter((factor) => factor.some((x) => x !== 0));
  let count = 0;
  while (count < SWEEP_CAP && sweep(nonEmpty)) {
    count++;
  }
  return normalized.map((factor) => factor.map((x, i) => x * lengths[i]));
}
