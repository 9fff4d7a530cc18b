import { isUnavailable, type Outcome, ZERO_VARIANCE } from "../unavailable";
import { summarize, type Summary } from "./summary";

export interface Histogram {
  readonly edges: number[];
  readonly counts: number[];
}

export const MIN_BINS = 3;
export const MAX_BINS = 50;

/** Sturges' rule, ⌈log₂ n⌉ + 1. */
export function automaticBins(n: number): number {
  return Math.min(MAX_BINS, Math.max(MIN_BINS, 33 - Math.clz32(n - 1)));
}

function isBinCount(bins: number): boolean {
  return Number.isInteger(bins) && bins >= MIN_BINS && bins <= MAX_BINS;
}

/** The maximum lands one past the last bin, and is moved back. */
function tallyBins(
  values: ArrayLike<number>,
  grid: Readonly<Record<"min" | "range" | "bins" | "nudge", number>>,
): Int32Array {
  const min = +grid.min;
  const range = +grid.range;
  const bins = +grid.bins;
  const nudge = +grid.nudge;
  const tally = new Int32Array(bins + 1);
  for (let i = 0, n = +values.length; i < n; i++) {
    tally[(((values[i] - min) / range) * bins + nudge) | 0]++;
  }
  tally[bins - 1] += tally[bins];
  return tally;
}

/** Equal bins [low, high) from min to max; the last is closed. */
export function binValues(
  values: ArrayLike<number>,
  summary: Pick<Summary, "min" | "max">,
  bins: number = automaticBins(values.length),
): Outcome<Histogram> {
  const { min, max } = summary;
  if (min === max) {
    return ZERO_VARIANCE;
  }
  if (!isBinCount(bins)) {
    return { unavailable: `the bin count must be ${MIN_BINS} to ${MAX_BINS}` };
  }
  const range = max - min;
  if (range === Infinity) {
    return { unavailable: "the range is too wide" };
  }
  // 0.3 lies on an edge in decimal but just below it in binary. Shifting by the most that
  // rounding can account for sends such values to the right.
  const rounding = Number.EPSILON * (Math.max(-min, max) / range + 2);
  const nudge = Math.min(rounding * bins, 0.25);
  const tally = tallyBins(values, { min, range, bins, nudge });
  const counts = [];
  const edges = [];
  for (let i = 0; i < bins; i++) {
    counts[i] = tally[i];
    edges[i] = min + (range / bins) * i;
  }
  edges[bins] = max;
  return { edges, counts };
}

export function histogram(values: ArrayLike<number>, binCount?: number): Outcome<Histogram> {
  const summary = summarize(values);
  return isUnavailable(summary) ? summary : binValues(values, summary, binCount);
}
