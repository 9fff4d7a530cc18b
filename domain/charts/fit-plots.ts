import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { counted } from "@/domain/numbers/display";
import {
  binWidth,
  distributionOf,
  type SavedHistogram,
  totalCount,
} from "@/domain/records/saved-histogram";
import { cdf, density, type Distribution, empiricalCdf, type OrderStatistics } from "@/math";

import type { Point } from "./paths";
import { type Curve, highestPoint, type PlotData, type Series } from "./plot-data";

const STROKES = {
  normal: { color: "secondAccent" },
  uniform: { color: "good", dash: "7 4" },
  exponential: { color: "caution", dash: "2 3" },
} as const;

function spanOf({ edges }: SavedHistogram): PlotData["span"] {
  const [from, to] = [edges[0], edges[edges.length - 1]];
  return [from - (to - from) / 40, to + (to - from) / 40];
}

function curves(
  { fittedDensities }: SavedHistogram,
  height: (distribution: Distribution, x: number) => number,
): (Series & { shape: Curve })[] {
  return fittedDensities.map((fit) => {
    const distribution = distributionOf(fit);
    return {
      label: DISTRIBUTION_NAMES[fit.dist],
      ...STROKES[fit.dist],
      shape: (x) => height(distribution, x),
    };
  });
}

/** Densities are scaled by n times the bin width, so that they read on the bars' axis. */
export function histogramPlot(histogram: SavedHistogram): PlotData {
  const { counts } = histogram;
  const span = spanOf(histogram);
  const width = binWidth(histogram);
  const n = totalCount(histogram);
  const series = curves(histogram, (distribution, x) => density(distribution, x) * width * n);
  const tallest = Math.max(...counts);
  const peak = Math.max(tallest, ...series.map(({ shape }) => highestPoint(shape, span)));
  return {
    summary: `Histogram of ${counted(n, "value")} in ${counts.length} bins, with counts ${counts.join(", ")}.`,
    span,
    top: 1.08 * Math.min(peak, 2 * tallest),
    xTitle: "Value",
    yTitle: "Count",
    whole: width === 1 && Math.abs(histogram.edges[0] % 1) === 0.5 ? "xy" : "y",
    bars: histogram,
    series,
  };
}

const MOST_STEPS = 300;

/** Values with the share of the sample at or below each. Of many, an even choice. */
export function cdfSteps({ n, at }: OrderStatistics): [number, number][] {
  const count = Math.min(n, MOST_STEPS);
  return Array.from({ length: count }, (_, i) => {
    const below = Math.ceil(((i + 1) * n) / count);
    return [at(below - 1), below / n];
  });
}

export function cumulativePlot(histogram: SavedHistogram, steps: readonly Point[]): PlotData {
  const sorted = { n: steps.length, at: (i: number) => steps[i][0] };
  const shareUpTo = (x: number): number =>
    steps[Math.round(empiricalCdf(sorted, x) * sorted.n) - 1]?.[1] ?? 0;
  return {
    summary:
      "The sample’s empirical CDF against the fitted CDFs. D in the table below is the largest gap.",
    span: spanOf(histogram),
    top: 1,
    xTitle: "Value",
    yTitle: "Share at or below",
    series: [{ label: "Sample", color: "text", shape: shareUpTo }, ...curves(histogram, cdf)],
  };
}
