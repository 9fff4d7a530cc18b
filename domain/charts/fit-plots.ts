import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { counted } from "@/domain/numbers/display";
import {
  binWidth,
  distributionOf,
  type SavedHistogram,
  totalCount,
} from "@/domain/records/saved-histogram";
import { cdf, density, type Distribution, empiricalCdf, type OrderStatistics } from "@/math";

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
    whole: "y",
    bars: histogram,
    series,
  };
}

export function cumulativePlot(histogram: SavedHistogram, sorted: OrderStatistics): PlotData {
  return {
    summary:
      "The sample’s empirical CDF against the fitted CDFs. D in the table below is the largest gap.",
    span: spanOf(histogram),
    top: 1,
    xTitle: "Value",
    yTitle: "Share at or below",
    series: [
      { label: "Sample", color: "text", shape: (x) => empiricalCdf(sorted, x) },
      ...curves(histogram, cdf),
    ],
  };
}
