import { cdf, type Distribution, type OrderStatistics, quantile } from "@/math";

import { linearScale, padded } from "./axis";
import type { Point } from "./paths";
import type { PlotData } from "./plot-data";

const MOST_POINTS = 120;
const STANDARD_NORMAL: Distribution = { kind: "normal", mean: 0, sd: 1 };

/** Each value against its normal score, at R's plotting positions. Of many, a choice with both tails. */
export function qqPoints({ n, at }: OrderStatistics): [number, number][] {
  const offset = n <= 10 ? 3 / 8 : 1 / 2;
  const scoreOf = (rank: number): number =>
    quantile(STANDARD_NORMAL, (rank + 1 - offset) / (n + 1 - 2 * offset));
  const scoreAt = linearScale([0, MOST_POINTS - 1], [scoreOf(0), scoreOf(n - 1)]);
  const ranks = Array.from({ length: Math.min(n, MOST_POINTS) }, (_, i) =>
    n <= MOST_POINTS ? i : Math.round(Math.max(0, n * cdf(STANDARD_NORMAL, scoreAt(i)) - offset)),
  );
  return [...new Set(ranks)].map((rank) => [scoreOf(rank), at(rank)]);
}

export function qqPlot({
  mean,
  sd,
  points,
}: {
  mean: number;
  sd: number;
  points: readonly Point[];
}): PlotData {
  const [first, last] = [points[0], points[points.length - 1]];
  const line = (score: number): number => mean + sd * score;
  const span = padded([first[0], last[0]], 0.05);
  const [bottom, top] = padded(
    [Math.min(first[1], line(span[0])), Math.max(last[1], line(span[1]))],
    0.03,
  );
  return {
    summary: "Normal Q-Q plot. Normal data lie close to its line.",
    span,
    bottom,
    top,
    xTitle: "Normal score",
    yTitle: "Value",
    series: [
      { label: "Normal data", color: "secondary", dash: "5 4", shape: line },
      { label: "Sample", color: "accent", shape: points, isScatter: true },
    ],
  };
}
