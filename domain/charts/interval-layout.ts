import { z } from "zod";

import { binValues, isUnavailable, type Summary } from "@/math";

import { padded, type Span } from "./axis";

const MOST_DOTS = 40;
const SILHOUETTE_BINS = 40;
/** On an axis that also held the data, narrower intervals could not be told apart. */
const SHARED_AXIS_FROM = 0.35;

export const intervalPlotSchema = z.object({
  kind: z.literal("interval"),
  title: z.string(),
  estimate: z.number(),
  /** From the narrowest to the widest. An open end is null. */
  levels: z.array(
    z.object({
      confidence: z.number(),
      lower: z.number().nullable(),
      upper: z.number().nullable(),
    }),
  ),
  confidence: z.number(),
  /** A dot for each of a few values; the outline of a histogram, with heights up to 1, for many. */
  data: z
    .union([
      z.object({ dots: z.array(z.number()) }),
      z.object({ edges: z.array(z.number()), heights: z.array(z.number()) }),
    ])
    .nullable(),
});

export type IntervalPlot = z.infer<typeof intervalPlotSchema>;
export type Spread = NonNullable<IntervalPlot["data"]>;

export interface IntervalSpans {
  readonly data: Span;
  readonly intervals: Span;
  readonly zoomed: boolean;
}

export function intervalSpans({
  estimate,
  levels,
  data,
}: Pick<IntervalPlot, "estimate" | "levels" | "data">): IntervalSpans {
  // An open end gets as much room as the other one.
  const ends = levels.flatMap(({ lower, upper }) => [
    lower ?? 2 * estimate - (upper ?? estimate),
    upper ?? 2 * estimate - (lower ?? estimate),
  ]);
  const widest: Span = [Math.min(estimate, ...ends), Math.max(estimate, ...ends)];
  const values = data === null ? [] : "dots" in data ? data.dots : data.edges;
  const whole: Span = [Math.min(widest[0], ...values), Math.max(widest[1], ...values)];
  const zoomed = widest[1] - widest[0] < SHARED_AXIS_FROM * (whole[1] - whole[0]);
  const all = padded(whole, 0.03);
  return { data: all, intervals: zoomed ? padded(widest, 0.15) : all, zoomed };
}

export function spreadOf(values: readonly number[], summary: Summary): Spread {
  if (values.length <= MOST_DOTS) {
    return { dots: [...values] };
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
