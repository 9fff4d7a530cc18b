import { betaTails, continuedFraction } from "../special/incomplete-beta";
import { invertTails } from "../special/root-search";
import { SQRT_2PI, stirlingError } from "../special/stirling";
import type { Tails } from "../special/tails";
import { boundedDf, type DistributionFunctions, WHOLE_LINE } from "./distribution-functions";
import { standardQuantile } from "./normal-quantile";
import { seriesIsExact, studentSeries } from "./student-series";

/** Beyond this t² may overflow, and the tail is a pure power of t. */
const POWER_LAW_FROM = 1e100;

/** The tails of |T|, from T²/df having the odds of a beta(½, df/2) variable. */
function foldedTails(df: number, t: number): Tails {
  if (t > POWER_LAW_FROM) {
    const upper = foldedTails(df, POWER_LAW_FROM).upper * (POWER_LAW_FROM / t) ** df;
    return { lower: 1 - upper, upper, slope: df * upper, bend: -df };
  }
  const { lower, upper, slope, bend } = betaTails(0.5, df / 2, (t * t) / df);
  return { lower, upper, slope: 2 * slope, bend: 2 * bend };
}

function peakDensity(df: number): number {
  const a = df / 2;
  const exponent = a * Math.log1p(1 / df) - 0.5 + stirlingError(a + 0.5) - stirlingError(a);
  return Math.exp(exponent) / SQRT_2PI;
}

/** ln(1 + t²/df), also where t² overflows. */
function logKernel(df: number, t: number): number {
  const size = Math.abs(t);
  return size > POWER_LAW_FROM ? 2 * Math.log(size) - Math.log(df) : Math.log1p((t * t) / df);
}

/**
 * One step from a close guess towards the t with `outside` beyond ±t, along the quantile's Taylor
 * series as in Hill (1981). Convergence is of the fifth order.
 */
function taylorStep(degrees: number, guess: number, outside: number): number {
  const df = +degrees;
  const t = +guess;
  const spread = df + t * t;
  const y = df / spread;
  const density = peakDensity(df) * Math.exp(-0.5 * (df + 1) * Math.log1p((t * t) / df));
  const fraction = continuedFraction(df / 2, 0.5, { x: y, gap: 0.5 * y * (t * t - 1) });
  const step = 0.5 * (t * fraction - outside / density);
  // −(ln f)′ and its next two derivatives, each times its power of the step.
  const rate = ((df + 1) / spread) * step;
  const a = rate * t;
  const b = rate * step * (2 * y - 1);
  const c = (2 * a * step * step * (1 - 4 * y)) / spread;
  return step * (1 + a / 2 + (2 * a * a + b) / 6 + (a * (6 * a * a + 7 * b) + c) / 24);
}

/** Where the series is not exact. At the usual levels it is close enough for a step or two. */
function searchedT(df: number, areas: Pick<Tails, "lower" | "upper">, z: number): number {
  const outside = areas.upper;
  const start =
    z * z < 3 * df
      ? studentSeries(df, z)
      : Math.sqrt(df) * ((2 * peakDensity(df)) / (Math.sqrt(df) * outside)) ** (1 / df);
  const steps = df >= 3 && outside < 0.2 && outside > 1e-3 ? 2 : 0;
  for (let count = 0, t = start; count < steps; count++) {
    const step = taylorStep(df, t, outside);
    t += step;
    if (Math.abs(step) * (df + 1) < 6e-4 * t) {
      return t;
    }
  }
  return invertTails((t) => foldedTails(df, t), areas, start);
}

/** The t > 0 with P(|T| ≤ t) = `inside` and P(|T| > t) = `outside`. */
export function criticalT(df: number, inside: number, outside: number): number {
  if (df === 2 && outside > 1e-300) {
    return inside * Math.sqrt(2 / (outside * (1 + inside)));
  }
  if (df === 1) {
    const angle = (Math.PI / 2) * Math.min(inside, outside);
    return inside < outside ? Math.tan(angle) : 1 / Math.tan(angle);
  }
  const z = -standardQuantile(outside / 2);
  return seriesIsExact(df, z)
    ? studentSeries(df, z)
    : searchedT(df, { lower: inside, upper: outside }, z);
}

export function studentQuantile(df: number, p: number): number {
  if (p === 0.5) {
    return 0;
  }
  const outside = 2 * (p < 0.5 ? p : 1 - p);
  const t = criticalT(boundedDf(df), 1 - outside, outside);
  return p < 0.5 ? -t : t;
}

export function studentFunctions(degrees: number): DistributionFunctions {
  const df = boundedDf(degrees);
  const cdf = (t: number): number => {
    const beyond = foldedTails(df, Math.abs(t)).upper / 2;
    return t < 0 ? beyond : 1 - beyond;
  };
  return {
    support: WHOLE_LINE,
    density: (t) => peakDensity(df) * Math.exp((-(df + 1) / 2) * logKernel(df, t)),
    cdf,
    upperTail: (t) => cdf(-t),
    quantile: (p) => studentQuantile(df, p),
    upperQuantile: (p) => 0 - studentQuantile(df, p),
  };
}
