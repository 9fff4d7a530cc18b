import { z } from "zod";

import { showCount } from "@/domain/numbers/display";

import { padded } from "./axis";
import type { PlotData } from "./plot-data";

const MOST_POINTS = 240;

export const runPlotSchema = z.object({
  kind: z.literal("run"),
  mean: z.number(),
  /** Each is a row's number and its value. */
  points: z.array(z.tuple([z.number(), z.number()])),
  /** How many values the points stand for. */
  n: z.number(),
  noun: z.enum(["row", "value"]),
});

type RunSpec = z.infer<typeof runPlotSchema>;

/** The rows of the lowest and the highest value from `from` up to `to`, in order. */
function extremeRows(cells: readonly number[], from: number, to: number): number[] {
  let [low, high, lowRow, highRow] = [Infinity, -Infinity, -1, -1];
  for (let row = from; row < to; row++) {
    const value = +cells[row];
    if (value < low) {
      low = value;
      lowRow = row;
    }
    if (value > high) {
      high = value;
      highRow = row;
    }
  }
  return lowRow < 0 ? [] : [...new Set([lowRow, highRow])].sort((a, b) => a - b);
}

/** Each of the n values by its row's number; NaN is a gap. Of many, the extremes of each stretch of rows. */
export function runPoints(cells: readonly number[], n: number): RunSpec["points"] {
  const first = cells.findIndex((value) => value === value);
  let end = cells.length;
  while (cells[end - 1] !== cells[end - 1]) {
    end--;
  }
  const stretch = n <= MOST_POINTS ? 1 : Math.ceil((2 * (end - first)) / MOST_POINTS);
  const points: RunSpec["points"] = [];
  for (let from = first; from < end; from += stretch) {
    if (stretch > 1 || cells[from] === cells[from]) {
      const rows = extremeRows(cells, from, Math.min(from + stretch, end));
      rows.forEach((row) => points.push([row + 1, cells[row]]));
    }
  }
  return points;
}

export function runPlot({ mean, points, n, noun }: RunSpec): PlotData {
  const values = points.map(([, value]) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const place = (value: number): string => `${noun} ${showCount(points[values.indexOf(value)][0])}`;
  const [bottom, top] = padded([low, high], 0.05);
  return {
    summary: `Run chart of ${showCount(n)} values in order. The lowest is ${place(low)}, and the highest ${place(high)}.`,
    span: padded([points[0][0], points[points.length - 1][0]], 0.02),
    bottom,
    top,
    xTitle: noun === "row" ? "Row" : "Value number",
    yTitle: "Value",
    whole: "x",
    series: [
      {
        label: points.length < n ? "Highs and lows, in order" : "Values in order",
        color: "accent",
        shape: points,
      },
      { label: "Mean", color: "secondary", dash: "5 4", shape: () => mean },
    ],
  };
}
