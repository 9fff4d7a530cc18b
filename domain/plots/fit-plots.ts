import { cdf, density, type Distribution, empiricalCdf, type OrderStatistics } from "@/math";

import { LAW_NAMES } from "../distribution-names";
import { counted } from "../numbers/display";
import { type Binned, binWidth, distributionOf, totalCount } from "../records/saved-histogram";
import { type Curve, highestPoint, type PlotData } from "./plot-data";

const STROKES = {
  normal: { ink: "second" },
  uniform: { ink: "good", dash: "7 4" },
  exponential: { ink: "caution", dash: "2 3" },
} as const;

function spanOf({ edges }: Binned): PlotData["span"] {
  const [from, to] = [edges[0], edges[edges.length - 1]];
  return [from - (to - from) / 40, to + (to - from) / 40];
}

function curves(
  { fittedDensities }: Binned,
  height: (law: Distribution, x: number) => number,
): Curve[] {
  return fittedDensities.map((fit) => {
    const law = distributionOf(fit);
    return { label: LAW_NAMES[fit.dist], ...STROKES[fit.dist], shape: (x) => height(law, x) };
  });
}

/** Densities are scaled by n times the bin width, so that they read on the bars' axis. */
export function histogramPlot(binned: Binned): PlotData {
  const { counts } = binned;
  const span = spanOf(binned);
  const width = binWidth(binned);
  const n = totalCount(binned);
  const series = curves(binned, (law, x) => density(law, x) * width * n);
  const tallest = Math.max(...counts);
  const peak = Math.max(tallest, ...series.map(({ shape }) => highestPoint(shape, span)));
  return {
    summary: `Histogram of ${counted(n, "value")} in ${counts.length} bins, with counts ${counts.join(", ")}.`,
    span,
    top: 1.08 * Math.min(peak, 2 * tallest),
    xTitle: "Value",
    yTitle: "Count",
    whole: "y",
    bars: binned,
    series,
  };
}

export function cumulativePlot(binned: Binned, sorted: OrderStatistics): PlotData {
  return {
    summary:
      "The sample’s empirical CDF against the fitted CDFs. D in the table below is the largest gap.",
    span: spanOf(binned),
    top: 1,
    xTitle: "Value",
    yTitle: "Share at or below",
    series: [
      { label: "Sample", ink: "text", shape: (x) => empiricalCdf(sorted, x) },
      ...curves(binned, cdf),
    ],
  };
}
