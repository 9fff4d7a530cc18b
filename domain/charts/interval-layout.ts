import { binValues, type Interval, isUnavailable, type Summary } from "@/math";

import { padded, type Span } from "./axis";

const MOST_DOTS = 40;
const SILHOUETTE_BINS = 40;
/** On an axis that also held the data, narrower intervals could not be told apart. */
const SHARED_AXIS_FROM = 0.35;

export interface IntervalSpans {
  readonly data: Span;
  readonly intervals: Span;
  readonly zoomed: boolean;
}

export function intervalSpans({ min, max }: Summary, widest: Interval): IntervalSpans {
  const whole: Span = [Math.min(min, widest.lower), Math.max(max, widest.upper)];
  const zoomed = widest.upper - widest.lower < SHARED_AXIS_FROM * (whole[1] - whole[0]);
  const data = padded(whole, 0.03);
  return { data, intervals: zoomed ? padded([widest.lower, widest.upper], 0.15) : data, zoomed };
}

export type Spread =
  | { readonly dots: readonly number[] }
  | { readonly edges: readonly number[]; readonly heights: readonly number[] };

/** A dot for each of a few values; the outline of a histogram, with heights up to 1, for many. */
export function spreadOf(values: readonly number[], summary: Summary): Spread {
  if (values.length <= MOST_DOTS) {
    return { dots: values };
  }
  const bins = binValues(
    values,
    summary,
    Math.min(SILHOUETTE_BINS, Math.round(1.5 * Math.sqrt(values.length))),
  );
  if (isUnavailable(bins)) {
    return { dots: [summary.mean] };
  }
  const tallest = Math.max(...bins.counts);
  return { edges: bins.edges, heights: bins.counts.map((count) => count / tallest) };
}

/** How far each dot is lifted, so that dots on one spot form a pile no taller than `height`. */
export function dotLifts(positions: readonly number[], diameter: number, height: number): number[] {
  const levels = positions.map(
    (x, i) => positions.slice(0, i).filter((other) => Math.abs(other - x) < diameter * 0.8).length,
  );
  const rise = Math.min(diameter, height / Math.max(1, ...levels));
  return levels.map((level) => level * rise);
}
