export const SQRT_2PI = 2.5066282746310007;

const SERIES_FROM = 10;

/** DLMF 5.11.1. */
function asymptoticError(a: number): number {
  const s = 1 / (a * a);
  const late = 1 / 1188 - s * (691 / 360360 - s * (1 / 156 - (s * 3617) / 122400));
  return (1 / 12 - s * (1 / 360 - s * (1 / 1260 - s * (1 / 1680 - s * late)))) / a;
}

/** atanh(u)/u − 1 for |u| ≤ 1/3, with no cancellation. */
function atanhExcess(u: number): number {
  const square = u * u;
  let sum = 0;
  let power = square;
  for (let odd = 3; odd < 41 && power > 1e-17 * square; odd += 2) {
    sum += power / odd;
    power *= square;
  }
  return sum;
}

/** Steps up by δ(a) − δ(a + 1) = (a + ½)·ln(1 + 1/a) − 1. */
function recurrentError(a: number): number {
  if (a >= SERIES_FROM) {
    return asymptoticError(a);
  }
  const step = a < 1 ? (a + 0.5) * (Math.log1p(a) - Math.log(a)) - 1 : atanhExcess(1 / (2 * a + 1));
  return step + recurrentError(a + 1);
}

// Whole degrees of freedom only ever ask for these.
const HALF_INTEGER_ERRORS = Array.from({ length: 2 * SERIES_FROM }, (_, df) =>
  recurrentError(df / 2),
);

/** δ(a) = ln Γ(a) − ln(√(2π)·a^(a − ½)·e^−a), the error of Stirling's formula. */
export function stirlingError(a: number): number {
  return a < SERIES_FROM && (2 * a) % 1 === 0 ? HALF_INTEGER_ERRORS[2 * a] : recurrentError(a);
}

/**
 * m − ln(1 + m), as in Loader (2000). The caller gives `ratio` = 1 + m as well, since near
 * m = −1 the sum has lost its digits.
 */
export function deviance(m: number, ratio: number): number {
  if (m < -0.5 || m > 1) {
    return m === Infinity ? m : m - Math.log(ratio);
  }
  const u = m / (2 + m);
  return u * (m - 2 * atanhExcess(u));
}

/** ln k! − (k·ln k − k): what Loader's form of a probability keeps of each factorial. */
export function factorialRest(k: number): number {
  return k === 0 ? 0 : stirlingError(k) + Math.log(SQRT_2PI * Math.sqrt(k));
}

/** k·ln(k/e) + e − k for the expected count e. The caller gives k − e with all its digits. */
export function countDeviance(k: number, expected: number, excess: number): number {
  return k === 0 ? expected : k * deviance(-excess / k, expected / k);
}
