// Royston (1992), "Approximating the Shapiro–Wilk W-test for non-normality", and AS R94 (1995).
import { normalFunctions } from "../distributions/normal";
import { standardQuantile } from "../distributions/normal-quantile";
import { type OrderStatistics, orderStatistics } from "../sample/order-statistics";
import { safeScale, summarize, type Summary } from "../sample/summary";
import { isUnavailable, type Outcome, TOO_FEW, type Unavailable } from "../unavailable";
import { requireP, requireSpread, type Test } from "./hypothesis-tests";

export const SHAPIRO_WILK_MAX_SIZE = 5000;
export const TOO_MANY_FOR_SHAPIRO_WILK: Unavailable = { unavailable: "n above 5,000" };

/** Polynomials in 1/√n that correct the outermost weight and the next. */
const END_CORRECTIONS = [
  [0, 0.221157, -0.147981, -2.07119, 4.434685, -2.706056],
  [0, 0.042981, -0.293762, -1.752461, 5.682633, -3.582633],
];

/** The constant comes first. */
function polynomial(coefficients: readonly number[], x: number): number {
  return coefficients.reduceRight((sum, coefficient) => sum * x + coefficient, 0);
}

function sumOfSquares(values: readonly number[]): number {
  return values.reduce((sum, x) => sum + x * x, 0);
}

/** The weights of the upper half, outermost first. The lower half mirrors them. */
function weights(n: number): number[] {
  if (n === 3) {
    return [Math.SQRT1_2];
  }
  const scores = Array.from(
    { length: n >> 1 },
    (_, i) => -standardQuantile((i + 0.625) / (n + 0.25)),
  );
  const norm = Math.sqrt(2 * sumOfSquares(scores));
  const ends = END_CORRECTIONS.slice(0, n > 5 ? 2 : 1).map(
    (correction, i) => scores[i] / norm + polynomial(correction, 1 / Math.sqrt(n)),
  );
  const inner = scores.slice(ends.length);
  const rescale = Math.sqrt((0.5 - sumOfSquares(ends)) / sumOfSquares(inner));
  return ends.concat(inner.map((score) => score * rescale));
}

/** The exact (6/π)(asin √W − π/3), written in the two gaps so that nothing cancels. */
function pOfThree(sorted: Float64Array): number {
  const gaps = [sorted[1] - sorted[0], sorted[2] - sorted[1]];
  const ratio = Math.min(...gaps) / Math.max(...gaps);
  return Math.min(1, (6 / Math.PI) * Math.atan((Math.sqrt(3) * ratio) / (2 + ratio)));
}

/** From a transformation of 1 − W that is close to normal. */
function approximateP(w: number, n: number): number {
  if (w === 1) {
    return 1;
  }
  const logShortfall = Math.log(1 - w);
  if (n <= 11) {
    const mean = polynomial([0.544, -0.39978, 0.025054, -0.0006714], n);
    const sd = Math.exp(polynomial([1.3822, -0.77857, 0.062767, -0.0020322], n));
    return normalFunctions(mean, sd).upperTail(-Math.log(0.459 * n - 2.273 - logShortfall));
  }
  const mean = polynomial([-1.5861, -0.31082, -0.083751, 0.0038915], Math.log(n));
  const sd = Math.exp(polynomial([-0.4803, -0.082676, 0.0030302], Math.log(n)));
  return normalFunctions(mean, sd).upperTail(logShortfall);
}

/** The Shapiro–Wilk test of normality; the statistic is W. */
export function shapiroWilkOf(
  { n, at }: OrderStatistics,
  summary: Outcome<Summary>,
): Outcome<Test> {
  if (n > SHAPIRO_WILK_MAX_SIZE) {
    return TOO_MANY_FOR_SHAPIRO_WILK;
  }
  const sample = n < 3 ? TOO_FEW : requireSpread(summary);
  if (isUnavailable(sample)) {
    return sample;
  }
  const scale = safeScale(sample);
  const sorted = new Float64Array(n).map((_, rank) => at(rank) * scale);
  // At the ends of the double range, the sample's own SD overflows or loses digits.
  const scaled = scale === 1 ? sample : summarize(sorted);
  if (isUnavailable(scaled)) {
    return scaled;
  }
  // Mirrored values are subtracted first, so their distance from zero drops out.
  const slope = weights(n).reduce((sum, a, i) => sum + a * (sorted[n - 1 - i] - sorted[i]), 0);
  const statistic = Math.min(1, (slope / scaled.sd) ** 2 / (n - 1));
  return requireP({ statistic, p: n === 3 ? pOfThree(sorted) : approximateP(statistic, n) });
}

export function shapiroWilk(values: ArrayLike<number>): Outcome<Test> {
  return shapiroWilkOf(orderStatistics(values), summarize(values));
}
