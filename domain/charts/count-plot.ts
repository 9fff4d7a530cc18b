import { density, type Distribution, quantile } from "@/math";

import type { Span } from "./axis";
import type { Point } from "./paths";
import { highestPoint, type PlotData } from "./plot-data";

/** More would be under 3 pixels wide on a small phone, and are drawn as one outline. */
const MOST_BARS = 60;
/** A distribution with no more counts than this is drawn whole. */
const FEW_COUNTS = 20;

/** The likely counts, widened to take in each x that would not flatten them. */
function countsInView(distribution: Distribution, xs: readonly number[]): Span {
  const [least, low, high, most] = [0, 0.0005, 0.9995, 1].map((p) => quantile(distribution, p));
  if (most - least <= FEW_COUNTS) {
    return [least, most];
  }
  const reach = Math.max(1.5 * (high - low), FEW_COUNTS / 2);
  const margin = Math.ceil((high - low + 1) / 12);
  const near = [low, high, ...xs.filter((x) => x >= low - reach && x <= high + reach)];
  return [
    Math.max(least, Math.floor(Math.min(...near)) - margin),
    Math.min(most, Math.ceil(Math.max(...near)) + margin),
  ];
}

/** The bars of a discrete distribution. A shaded range includes both its ends. */
export function countPlot(
  distribution: Distribution,
  shaded: readonly Span[],
  xs: readonly number[],
): Omit<PlotData, "summary"> {
  const [first, last] = countsInView(distribution, xs);
  const height = (x: number): number => density(distribution, Math.round(x));
  const bars =
    last - first < MOST_BARS &&
    Array.from({ length: last - first + 1 }, (_, i): Point => [first + i, height(first + i)]);
  const heights = bars
    ? bars.map(([, y]) => y)
    : [height(first), highestPoint(height, [first, last])];
  return {
    span: bars ? [first - 0.6, last + 0.6] : [first, last],
    top: 1.1 * Math.max(...heights),
    xTitle: "x",
    yTitle: "Probability",
    whole: "x",
    series: [
      {
        label: bars ? "Included counts" : "P(X = x) and shaded area",
        color: "accent",
        shape: bars || height,
        isBars: Boolean(bars),
        shaded: shaded.map(([from, to]) => [Math.ceil(from) - 0.5, Math.floor(to) + 0.5]),
      },
    ],
  };
}
