import { upperTail } from "../distributions/distribution";
import { runToEnd } from "../steps";
import {
  isUnavailable,
  NOT_FINITE,
  OUT_OF_RANGE,
  type Outcome,
  TOO_FEW,
  ZERO_VARIANCE,
} from "../unavailable";
import { confidenceFault, criticalMultiple } from "./confidence";
import type { Interval } from "./intervals";

type Pair = readonly [x: ArrayLike<number>, y: ArrayLike<number>];

/** Residuals with less than this share of y's squares are the rounding of an exact line. */
const EXACT_SHARE = 1e-26;

/** The mean is `min + rise`, kept in two parts so that data far from zero lose no digits. */
interface Variable {
  readonly min: number;
  readonly max: number;
  readonly rise: number;
}

/** All of a least-squares line that takes a pass over the values. */
export interface LineFit {
  readonly n: number;
  readonly x: Variable;
  readonly y: Variable;
  readonly r: number;
  readonly slope: number;
  readonly slopeError: number;
  readonly residualSd: number;
}

export interface CorrelationTest extends Interval {
  readonly r: number;
  readonly p: number;
}

export interface Relation extends CorrelationTest {
  readonly intercept: number;
  readonly slope: number;
  readonly slopeLower: number;
  readonly slopeUpper: number;
}

/** Its sum is taken from the first value, so that data far from zero lose no digits. */
function variableOf(values: ArrayLike<number>): Outcome<Variable> {
  const n = values.length;
  const first = values[0];
  let min = first;
  let max = first;
  let sum = 0;
  for (let i = 0; i < n; i++) {
    const value = values[i];
    min = value < min ? value : min;
    max = value > max ? value : max;
    sum += (value - first) / n;
  }
  if (Number.isFinite(sum + (max - min))) {
    return min === max ? ZERO_VARIANCE : { min, max, rise: first - min + sum };
  }
  return Array.from(values).every(Number.isFinite) ? OUT_OF_RANGE : NOT_FINITE;
}

/** The sums of u², uv and (v − slope·u)², where u and v are deviations in units of their ranges. */
function sumsOf([xs, ys]: Pair, { x, y }: Pick<LineFit, "x" | "y">, slope: number): number[] {
  const [left, width, bottom, height] = [x.min, x.max - x.min, y.min, y.max - y.min];
  const [uMean, vMean] = [x.rise / width, y.rise / height];
  let uu = 0;
  let uv = 0;
  let squares = 0;
  for (let i = 0, n = xs.length; i < n; i++) {
    const u = (xs[i] - left) / width - uMean;
    const v = (ys[i] - bottom) / height - vMean;
    uu += u * u;
    uv += u * v;
    squares += (v - slope * u) * (v - slope * u);
  }
  return [uu, uv, squares];
}

/** The residuals are summed one by one, since 1 − r² loses its digits near an exact line. */
function leastSquares(pair: Pair, variables: Pick<LineFit, "x" | "y">): Omit<LineFit, "x" | "y"> {
  const n = pair[0].length;
  const [uu, uv, vv] = sumsOf(pair, variables, 0);
  const slope = uv / uu;
  const [, , squares] = sumsOf(pair, variables, slope);
  const isExact = squares <= EXACT_SHARE * vv;
  const residualSd = isExact ? 0 : Math.sqrt(squares / (n - 2));
  const r = isExact ? Math.sign(uv) : Math.max(-1, Math.min(1, uv / Math.sqrt(uu * vv)));
  return { n, r, slope, slopeError: residualSd / Math.sqrt(uu), residualSd };
}

export function* lineFitSteps([xs, ys]: Pair): Generator<number, Outcome<LineFit>> {
  if (xs.length !== ys.length || xs.length < 3) {
    return xs.length === ys.length ? TOO_FEW : { unavailable: "unequal lengths" };
  }
  const x = variableOf(xs);
  yield 1 / 3;
  const y = variableOf(ys);
  yield 2 / 3;
  if (isUnavailable(x)) {
    return x;
  }
  if (isUnavailable(y)) {
    return y;
  }
  const { n, r, slope, slopeError, residualSd } = leastSquares([xs, ys], { x, y });
  const unit = (y.max - y.min) / (x.max - x.min);
  return unit > 1e-300 && unit < 1e300
    ? {
        n,
        x,
        y,
        r,
        slope: slope * unit,
        slopeError: slopeError * unit,
        residualSd: residualSd * (y.max - y.min),
      }
    : OUT_OF_RANGE;
}

const twoSidedP = (t: number, df: number): number =>
  Number.isFinite(t) ? 2 * upperTail({ kind: "t", df }, Math.abs(t)) : 0;

/** Fisher's interval for Pearson's r, and the t test of ρ = 0. Three pairs allow every ρ. */
export function correlationTest(
  r: number,
  n: number,
  confidence: number,
): Outcome<CorrelationTest> {
  const fault = confidenceFault(confidence, "twoSided") ?? (n < 3 ? TOO_FEW : null);
  if (fault) {
    return fault;
  }
  const margin = criticalMultiple(Infinity, confidence, "twoSided") / Math.sqrt(n - 3);
  const limit = (sign: number): number =>
    n === 3 ? sign : Math.tanh(Math.atanh(r) + sign * margin);
  const t = r * Math.sqrt((n - 2) / ((1 - r) * (1 + r)));
  return { r, lower: limit(-1), upper: limit(1), p: twoSidedP(t, n - 2) };
}

const distanceFromMean = ({ min, rise }: Variable, value: number): number => value - min - rise;

export function lineAt({ x, y, slope }: LineFit, at: number): number {
  return y.min + (y.rise + slope * distanceFromMean(x, at));
}

export function relationOf(fit: LineFit, confidence: number): Outcome<Relation> {
  const { n, r, slope, slopeError } = fit;
  const test = correlationTest(r, n, confidence);
  if (isUnavailable(test)) {
    return test;
  }
  const margin = criticalMultiple(n - 2, confidence, "twoSided") * slopeError;
  const intercept = lineAt(fit, 0);
  return Number.isFinite(Math.abs(intercept) + Math.abs(slope) + margin)
    ? {
        ...test,
        p: twoSidedP(slope / slopeError, n - 2),
        intercept,
        slope,
        slopeLower: slope - margin,
        slopeUpper: slope + margin,
      }
    : OUT_OF_RANGE;
}

/** Pearson's r and the least-squares line of y on x, with their intervals. */
export function relation(pair: Pair, confidence: number): Outcome<Relation> {
  const fit = runToEnd(lineFitSteps(pair));
  return isUnavailable(fit) ? fit : relationOf(fit, confidence);
}

/** The line's height at this x, and the interval for one new y there. */
export function prediction(
  fit: LineFit,
  at: number,
  confidence: number,
): Outcome<Interval & { value: number; margin: number }> {
  const fault = confidenceFault(confidence, "twoSided");
  if (fault) {
    return fault;
  }
  const { n, x, residualSd, slopeError } = fit;
  const value = lineAt(fit, at);
  const error = Math.hypot(residualSd * Math.sqrt(1 + 1 / n), slopeError * distanceFromMean(x, at));
  const margin = criticalMultiple(n - 2, confidence, "twoSided") * error;
  return Number.isFinite(Math.abs(value) + margin)
    ? { value, margin, lower: value - margin, upper: value + margin }
    : OUT_OF_RANGE;
}
