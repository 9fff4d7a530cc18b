import { NOT_FINITE, type Outcome, TOO_FEW } from "../unavailable";

export interface Summary {
  readonly n: number;
  readonly mean: number;
  /** The exact mean less `mean`, where that matters beside the SD. */
  readonly meanRemainder?: number;
  /** With the divisor n − 1. */
  readonly variance: number;
  readonly sd: number;
  readonly min: number;
  readonly max: number;
  /** The adjusted Fisher–Pearson G1; null below 4 values and at zero variance. */
  readonly skewness: number | null;
  /** The excess G2; null when the skewness is. */
  readonly kurtosis: number | null;
}

export interface Extent {
  readonly mean: number;
  readonly min: number;
  readonly max: number;
}

/** Summing in blocks keeps rounding from piling up, as it does on tied values. */
const BLOCK = 128;

/** The range, and the mean from Knuth's error-free sum, so values that cancel lose nothing. */
export function extentOf(values: ArrayLike<number>): Extent {
  const n = +values.length;
  let min = Infinity;
  let max = -Infinity;
  let sum = 0;
  let lost = 0;
  for (let i = 0; i < n; i++) {
    // The unary plus tells Hermes that what follows is arithmetic on numbers.
    const x = +values[i];
    if (x < min) {
      min = x;
    }
    if (x > max) {
      max = x;
    }
    const next = sum + x;
    const added = next - sum;
    lost += sum - (next - added) + (x - added);
    sum = next;
  }
  return { mean: (sum + lost) / n, min, max };
}

/**
 * 1, or the power of two that brings extreme values to where their fourth powers neither
 * overflow nor vanish.
 */
export function safeScale({ min, max }: Extent): number {
  const size = Math.max(-min, max);
  if (size > 1e-50 && size < 1e50) {
    return 1;
  }
  return 2 ** Math.min(1000, -Math.round(Math.log2(size)));
}

/** Sums of the deviations from the mean, and of their powers. */
interface PowerSums {
  deviations: number;
  squares: number;
  cubes: number;
  fourthPowers: number;
}

function blockPowerSums(values: ArrayLike<number>, from: number, mean: number): PowerSums {
  const to = +Math.min(from + BLOCK, values.length);
  const centre = +mean;
  let deviations = 0;
  let squares = 0;
  let cubes = 0;
  let fourthPowers = 0;
  for (let i = +from; i < to; i++) {
    const deviation = values[i] - centre;
    const square = deviation * deviation;
    deviations += deviation;
    squares += square;
    cubes += square * deviation;
    fourthPowers += square * square;
  }
  return { deviations, squares, cubes, fourthPowers };
}

function powerSums(values: ArrayLike<number>, mean: number): PowerSums {
  const sums = { deviations: 0, squares: 0, cubes: 0, fourthPowers: 0 };
  // Kahan's summation across blocks, for the variance alone.
  let lostSquares = 0;
  for (let from = 0; from < values.length; from += BLOCK) {
    const block = blockPowerSums(values, from, mean);
    const squares = sums.squares + (block.squares + lostSquares);
    lostSquares = block.squares + lostSquares - (squares - sums.squares);
    sums.deviations += block.deviations;
    sums.squares = squares;
    sums.cubes += block.cubes;
    sums.fourthPowers += block.fourthPowers;
  }
  return sums;
}

/** A rounding error, or 0 where it is too small beside the spread to be told from noise. */
export function unlessNegligible(error: number, spread: number): number {
  return Math.abs(error) > 1e-13 * spread ? error : 0;
}

/** The corrected two-pass method of Chan, Golub and LeVeque (1983), up to the fourth moment. */
function moments(values: ArrayLike<number>, { mean, min, max }: Extent): Required<Summary> {
  const n = values.length;
  const sums = powerSums(values, mean);
  const shift = sums.deviations / n;
  const raw2 = sums.squares / n;
  const raw3 = sums.cubes / n;
  const raw4 = sums.fourthPowers / n;
  const m2 = raw2 - shift * shift;
  const m3 = raw3 - shift * (3 * raw2 - 2 * shift * shift);
  const m4 = raw4 - shift * (4 * raw3 - shift * (6 * raw2 - 3 * shift * shift));
  const variance = (m2 * n) / (n - 1);
  const skewness = n < 4 ? null : ((m3 / (m2 * Math.sqrt(m2))) * Math.sqrt(n * (n - 1))) / (n - 2);
  const kurtosis =
    n < 4 ? null : (((n + 1) * (m4 / (m2 * m2) - 3) + 6) * (n - 1)) / ((n - 2) * (n - 3));
  const sd = Math.sqrt(variance);
  const meanRemainder = unlessNegligible(shift, sd);
  return { n, mean, meanRemainder, variance, sd, min, max, skewness, kurtosis };
}

export function summarize(values: ArrayLike<number>): Outcome<Summary> {
  const n = values.length;
  if (n < 2) {
    return TOO_FEW;
  }
  const extent = extentOf(values);
  const { min, max } = extent;
  if (!Number.isFinite(min) || !Number.isFinite(max)) {
    return NOT_FINITE;
  }
  const scale = safeScale(extent);
  const scaled = scale === 1 ? values : Float64Array.from(values, (x) => x * scale);
  const scaledExtent = scale === 1 ? extent : extentOf(scaled);
  if (Number.isNaN(scaledExtent.mean)) {
    return NOT_FINITE;
  }
  if (min === max) {
    return { n, mean: min, variance: 0, sd: 0, min, max, skewness: null, kurtosis: null };
  }
  if (scale === 1) {
    return moments(values, extent);
  }
  const { mean, meanRemainder, variance, sd, skewness, kurtosis } = moments(scaled, scaledExtent);
  return {
    n,
    mean: mean / scale,
    meanRemainder: meanRemainder / scale,
    variance: variance / scale / scale,
    sd: sd / scale,
    min,
    max,
    skewness,
    kurtosis,
  };
}
