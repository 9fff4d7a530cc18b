import { z } from "zod";

import { showFigure } from "@/domain/numbers/display";

import type { Point } from "./paths";
import type { PlotData, Series } from "./plot-data";

export const screePlotSchema = z.object({
  kind: z.literal("scree"),
  eigenvalues: z.array(z.number()),
  /** Parallel analysis's, one for each eigenvalue. */
  thresholds: z.array(z.number()).optional(),
});

/** A curve, so that it has no dots to confuse with the eigenvalues'. */
function thresholdLine(thresholds: readonly number[]): Series {
  const shape = (x: number): number => {
    const left = Math.min(Math.max(Math.floor(x) - 1, 0), thresholds.length - 2);
    return thresholds[left] + (x - 1 - left) * (thresholds[left + 1] - thresholds[left]);
  };
  return { label: "Parallel analysis", color: "secondAccent", dash: "2 3", shape };
}

export function screePlot({ eigenvalues, thresholds }: z.infer<typeof screePlotSchema>): PlotData {
  const start = (values: readonly number[]): string =>
    values
      .slice(0, 5)
      .map((value) => showFigure(value, 2))
      .join(", ");
  const chance = thresholds ? ` Parallel analysis’s line starts ${start(thresholds)}.` : "";
  return {
    summary: `Scree chart. The eigenvalues start ${start(eigenvalues)}.${chance}`,
    span: [0.7, eigenvalues.length + 0.3],
    top: 1.1 * Math.max(eigenvalues[0], thresholds?.[0] ?? 0),
    xTitle: "Number",
    yTitle: "Eigenvalue",
    whole: "x",
    series: [
      {
        label: "Scree line",
        color: "accent",
        shape: eigenvalues.map((value, i): Point => [i + 1, value]),
      },
      { label: "Eigenvalue 1", color: "secondary", dash: "7 4", shape: () => 1 },
      ...(thresholds ? [thresholdLine(thresholds)] : []),
    ],
  };
}
