import { showFigure } from "@/domain/numbers/display";

import type { PlotData } from "./plot-data";

export function screePlot(eigenvalues: readonly number[]): PlotData {
  return {
    summary: `Scree chart. The eigenvalues start ${eigenvalues
      .slice(0, 5)
      .map((value) => showFigure(value, 2))
      .join(", ")}.`,
    span: [0.7, eigenvalues.length + 0.3],
    top: 1.1 * eigenvalues[0],
    xTitle: "Number",
    yTitle: "Eigenvalue",
    whole: "x",
    series: [
      {
        label: "Scree line",
        color: "accent",
        shape: eigenvalues.map((value, i) => [i + 1, value] as const),
      },
      { label: "Eigenvalue 1", color: "secondary", dash: "4 4", shape: () => 1 },
    ],
  };
}
