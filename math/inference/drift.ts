import { upperTail } from "../distributions/distribution";
import { safeScale, summarize, type Summary } from "../sample/summary";
import { isUnavailable, type Outcome, TOO_FEW } from "../unavailable";
import { requireSpread, type Test } from "./hypothesis-tests";
import { type Interval, intervalAround, type IntervalOptions } from "./intervals";

const LEAST_SIZE = 3;
const FEWEST_COSINES = 2;
const MOST_COSINES = 20;

/** Values in order, times `scale` so that their squares neither overflow nor vanish. */
interface OrderedValues {
  readonly values: ArrayLike<number>;
  readonly scale: number;
  readonly mean: number;
  readonly sumOfSquares: number;
  readonly serial: number;
}

function squaredSteps(values: ArrayLike<number>): number {
  let previous = +values[0];
  let sum = 0;
  for (let i = 1, n = +values.length; i < n; i++) {
    const x = +values[i];
    sum += (x - previous) * (x - previous);
    previous = x;
  }
  return sum;
}

function seriesOf(given: ArrayLike<number>, summary: Outcome<Summary>): Outcome<OrderedValues> {
  const sample = given.length < LEAST_SIZE ? TOO_FEW : requireSpread(summary);
  if (isUnavailable(sample)) {
    return sample;
  }
  const scale = safeScale(sample);
  const values = scale === 1 ? given : Float64Array.from(given, (x) => x * scale);
  const scaled = scale === 1 ? sample : summarize(values);
  if (isUnavailable(scaled)) {
    return scaled;
  }
  const sumOfSquares = (scaled.n - 1) * scaled.variance;
  const serial = 1 - squaredSteps(values) / (2 * sumOfSquares);
  return { values, scale, mean: scaled.mean, sumOfSquares, serial };
}

/** `driftTest`, where the summary is known. */
export function driftTestWith(values: ArrayLike<number>, summary: Outcome<Summary>): Outcome<Test> {
  const series = seriesOf(values, summary);
  if (isUnavailable(series)) {
    return series;
  }
  const n = values.length;
  const sd = Math.sqrt((n - 2) / (n * n - 1));
  return { statistic: series.serial, p: upperTail({ kind: "normal", mean: 0, sd }, series.serial) };
}

/** Von Neumann's (1941) test that neighbours are alike. Its statistic is Young's (1941) serial correlation. */
export function driftTest(values: ArrayLike<number>): Outcome<Test> {
  return driftTestWith(values, summarize(values));
}

/** The deviations folded at the middle: all that even cosines see of them, and all that odd ones do. */
function folded({ values, mean }: OrderedValues): [even: number[], odd: number[]] {
  const last = values.length - 1;
  const centre = +mean;
  const even = new Array<number>(Math.ceil(values.length / 2));
  const odd = new Array<number>(even.length);
  for (let i = 0; i <= last - i; i++) {
    const early = values[i] - centre;
    const late = i < last - i ? values[last - i] - centre : 0;
    even[i] = early + late;
    odd[i] = early - late;
  }
  return [even, odd];
}

/**
 * Σ xᵢ·cos(θ(i + ½)) from i = 0, by Reinsch's form of Clenshaw's recurrence, which is stable at
 * small θ. Reading costs Hermes more than sums, so a pass serves three angles.
 */
function cosineSums(terms: readonly number[], angles: readonly number[]): number[] {
  const curvatures = angles.map((angle) => 4 * Math.sin(angle / 2) ** 2);
  const a = +curvatures[0];
  const b = +curvatures[1];
  const c = +curvatures[2];
  let levelA = 0,
    levelB = 0,
    levelC = 0,
    stepA = 0,
    stepB = 0,
    stepC = 0;
  for (let i = terms.length - 1; i >= 0; i--) {
    const term = +terms[i];
    levelA += stepA += term - a * levelA;
    levelB += stepB += term - b * levelB;
    levelC += stepC += term - c * levelC;
  }
  return [stepA, stepB, stepC].map((step, i) => step * Math.cos(angles[i] / 2));
}

/** Λ₁² + … + Λq². */
function cosineSquares(series: OrderedValues, count: number): number {
  const n = series.values.length;
  const halves = folded(series);
  let squares = 0;
  for (let first = 1; first <= count; first += first % 2 === 1 ? 1 : 5) {
    const orders = [first, first + 2, first + 4];
    const angles = orders.map((j) => (Math.PI * j) / n);
    cosineSums(halves[first % 2], angles).forEach((sum, i) => {
      squares += orders[i] <= count ? (2 / n) * sum ** 2 : 0;
    });
  }
  return squares;
}

function cosineCount(n: number, serial: number): number {
  const r = Math.max(serial, 0);
  const count = Math.floor((n * (1 - r)) / (5 * (1 + r)));
  return Math.min(MOST_COSINES, Math.max(FEWEST_COSINES, count));
}

export type DriftIntervals = (confidence: number, options?: IntervalOptions) => Outcome<Interval>;

/** `driftInterval` at any level, after one set of passes over the values. */
export function driftIntervalsFor(
  values: ArrayLike<number>,
  summary: Outcome<Summary>,
): DriftIntervals {
  const series = seriesOf(values, summary);
  if (isUnavailable(series)) {
    return () => series;
  }
  const n = values.length;
  const { mean, scale, sumOfSquares, serial } = series;
  const count = cosineCount(n, serial);
  const squares = cosineSquares(series, count);
  return (confidence, options) => {
    const [student, cosine] = [
      [sumOfSquares, n - 1],
      [squares, count],
    ].map(([sum, df]) =>
      intervalAround(
        { centre: mean / scale, standardError: Math.sqrt(sum / df / n) / scale, df },
        confidence,
        options?.side ?? "twoSided",
      ),
    );
    if (isUnavailable(student) || isUnavailable(cosine)) {
      return isUnavailable(student) ? student : cosine;
    }
    const { lower, upper } = cosine.margin > student.margin ? cosine : student;
    return { lower, upper };
  };
}

/** The equal-weighted cosine interval (Müller 2007; Lazarus et al. 2018), or Student's if that is wider. */
export function driftInterval(
  values: ArrayLike<number>,
  confidence: number,
  options?: IntervalOptions,
): Outcome<Interval> {
  return driftIntervalsFor(values, summarize(values))(confidence, options);
}
