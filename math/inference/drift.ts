import { upperTail } from "../distributions/distribution";
import { type Extent, extentOf, safeScale } from "../sample/summary";
import { isUnavailable, NOT_FINITE, type Outcome, TOO_FEW, ZERO_VARIANCE } from "../unavailable";
import type { Test } from "./hypothesis-tests";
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

function seriesSums(values: ArrayLike<number>, mean: number): Omit<OrderedValues, "scale"> {
  const n = +values.length;
  const centre = +mean;
  let previous = +values[0];
  let deviations = 0;
  let squares = 0;
  let squaredSteps = 0;
  for (let i = 0; i < n; i++) {
    const x = +values[i];
    deviations += x - centre;
    squares += (x - centre) * (x - centre);
    squaredSteps += (x - previous) * (x - previous);
    previous = x;
  }
  const sumOfSquares = squares - (deviations * deviations) / n;
  return { values, mean, sumOfSquares, serial: 1 - squaredSteps / (2 * sumOfSquares) };
}

function seriesOf(values: ArrayLike<number>, extent: Extent): Outcome<OrderedValues> {
  if (values.length < LEAST_SIZE) {
    return TOO_FEW;
  }
  const scale = safeScale(extent);
  const scaled = scale === 1 ? values : Float64Array.from(values, (x) => x * scale);
  const { mean } = scale === 1 ? extent : extentOf(scaled);
  if (!Number.isFinite(mean)) {
    return NOT_FINITE;
  }
  return extent.min === extent.max ? ZERO_VARIANCE : { ...seriesSums(scaled, mean), scale };
}

/** `driftTest`, a pass shorter where the mean and the range are known. */
export function driftTestWith(values: ArrayLike<number>, extent: Extent): Outcome<Test> {
  const series = seriesOf(values, extent);
  if (isUnavailable(series)) {
    return series;
  }
  const n = values.length;
  const sd = Math.sqrt((n - 2) / (n * n - 1));
  return { statistic: series.serial, p: upperTail({ kind: "normal", mean: 0, sd }, series.serial) };
}

/** Von Neumann's (1941) test that neighbours are alike. Its statistic is Young's (1941) serial correlation. */
export function driftTest(values: ArrayLike<number>): Outcome<Test> {
  return driftTestWith(values, extentOf(values));
}

/** The deviations folded at the middle: all that even cosines see of them, and all that odd ones do. */
function folded({ values, mean }: OrderedValues): [even: number[], odd: number[]] {
  const last = values.length - 1;
  const centre = +mean;
  const even = new Array<number>(Math.ceil(values.length / 2)).fill(0);
  const odd = even.slice();
  for (let i = 0; i <= last - i; i++) {
    const early = values[i] - centre;
    const late = i < last - i ? values[last - i] - centre : 0;
    even[i] = early + late;
    odd[i] = early - late;
  }
  return [even, odd];
}

/** Σ xᵢ·cos(θ(i + ½)) from i = 0, by Reinsch's form of Clenshaw's recurrence, which is stable at small θ. */
function cosineSum(terms: readonly number[], angle: number): number {
  const curvature = 4 * Math.sin(angle / 2) * Math.sin(angle / 2);
  let level = 0;
  let step = 0;
  for (let i = terms.length - 1; i >= 0; i--) {
    step += terms[i] - curvature * level;
    level += step;
  }
  return step * Math.cos(angle / 2);
}

function cosineCount(n: number, serial: number): number {
  const r = Math.max(serial, 0);
  const count = Math.floor((n * (1 - r)) / (5 * (1 + r)));
  return Math.min(MOST_COSINES, Math.max(FEWEST_COSINES, count));
}

export type DriftIntervals = (confidence: number, options?: IntervalOptions) => Outcome<Interval>;

/** `driftInterval` at any level, after one set of passes over the values. */
export function driftIntervalsFor(values: ArrayLike<number>, extent: Extent): DriftIntervals {
  const series = seriesOf(values, extent);
  if (isUnavailable(series)) {
    return () => series;
  }
  const n = values.length;
  const { mean, scale, sumOfSquares, serial } = series;
  const count = cosineCount(n, serial);
  const halves = folded(series);
  let squares = 0;
  for (let j = 1; j <= count; j++) {
    squares += (2 / n) * cosineSum(halves[j % 2], (Math.PI * j) / n) ** 2;
  }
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
  return driftIntervalsFor(values, extentOf(values))(confidence, options);
}
