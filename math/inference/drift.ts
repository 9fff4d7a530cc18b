import { upperTail } from "../distributions/distribution";
import { extentOf, safeScale } from "../sample/summary";
import { isUnavailable, NOT_FINITE, type Outcome, TOO_FEW, ZERO_VARIANCE } from "../unavailable";
import type { Test } from "./hypothesis-tests";
import { type Interval, intervalAround, type IntervalOptions } from "./intervals";

const LEAST_SIZE = 3;
const FEWEST_COSINES = 2;
const MOST_COSINES = 20;

/** Values in order, times `scale` so that their squares neither overflow nor vanish. */
interface Series {
  readonly values: ArrayLike<number>;
  readonly scale: number;
  readonly mean: number;
  readonly sumOfSquares: number;
  readonly serial: number;
}

function seriesSums(values: ArrayLike<number>, mean: number): Omit<Series, "scale"> {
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

function seriesOf(values: ArrayLike<number>): Outcome<Series> {
  if (values.length < LEAST_SIZE) {
    return TOO_FEW;
  }
  const extent = extentOf(values);
  const scale = safeScale(extent);
  const scaled = scale === 1 ? values : Float64Array.from(values, (x) => x * scale);
  const { mean } = scale === 1 ? extent : extentOf(scaled);
  if (!Number.isFinite(mean)) {
    return NOT_FINITE;
  }
  return extent.min === extent.max ? ZERO_VARIANCE : { ...seriesSums(scaled, mean), scale };
}

/** Von Neumann's (1941) test that neighbours are alike. Its statistic is Young's (1941) serial correlation. */
export function driftTest(values: ArrayLike<number>): Outcome<Test> {
  const series = seriesOf(values);
  if (isUnavailable(series)) {
    return series;
  }
  const n = values.length;
  const sd = Math.sqrt((n - 2) / (n * n - 1));
  return { statistic: series.serial, p: upperTail({ kind: "normal", mean: 0, sd }, series.serial) };
}

/** Σ(xᵢ − x̄)·cos(πj(i − ½)/n). Each cosine follows from its second difference, which is stable at small angles. */
function cosineSum({ values, mean }: Series, j: number): number {
  const n = +values.length;
  const centre = +mean;
  const halfAngle = (Math.PI * j) / (2 * n);
  const curvature = 4 * Math.sin(halfAngle) ** 2;
  let cosine = +Math.cos(halfAngle);
  let step = 0;
  let sum = 0;
  for (let i = 0; i < n; i++) {
    sum += (values[i] - centre) * cosine;
    step -= curvature * cosine;
    cosine += step;
  }
  return sum;
}

function cosineCount(n: number, serial: number): number {
  const r = Math.max(serial, 0);
  const count = Math.floor((n * (1 - r)) / (5 * (1 + r)));
  return Math.min(MOST_COSINES, Math.max(FEWEST_COSINES, count));
}

export type DriftIntervals = (confidence: number, options?: IntervalOptions) => Outcome<Interval>;

/** `driftInterval` at any level, after one set of passes over the values. */
export function driftIntervalsFor(values: ArrayLike<number>): DriftIntervals {
  const series = seriesOf(values);
  if (isUnavailable(series)) {
    return () => series;
  }
  const n = values.length;
  const { mean, scale, sumOfSquares, serial } = series;
  const count = cosineCount(n, serial);
  let squares = 0;
  for (let j = 1; j <= count; j++) {
    squares += (2 / n) * cosineSum(series, j) ** 2;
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
  return driftIntervalsFor(values)(confidence, options);
}
