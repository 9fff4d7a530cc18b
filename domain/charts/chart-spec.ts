import { z } from "zod";

import { savedHistogramSchema } from "@/domain/records/saved-histogram";

import { boxChart, boxPlotSchema } from "./box-chart";
import { factorDiagram } from "./factor-diagram";
import { factorDiagramSchema } from "./factor-diagram-layout";
import { cumulativePlot, histogramPlot } from "./fit-plots";
import { groupChart, groupPlotSchema } from "./group-chart";
import { intervalChart } from "./interval-chart";
import { intervalPlotSchema } from "./interval-layout";
import { pValuePlot, pValuePlotSchema } from "./p-value-plot";
import { plotChart } from "./plot-chart";
import { qqPlot } from "./qq-plot";
import { runPlot, runPlotSchema } from "./run-plot";
import { scatterPlot, scatterPlotSchema } from "./scatter-plot";
import { screePlot, screePlotSchema } from "./scree-plot";
import type { Chart } from "./svg-canvas";

const points = z.array(z.tuple([z.number(), z.number()]));

/** A chart as data, which a report can store. */
export const chartSpecSchema = z.discriminatedUnion("kind", [
  intervalPlotSchema,
  groupPlotSchema,
  z.object({ kind: z.literal("histogram"), histogram: savedHistogramSchema }),
  /** Each step is a value and the share of the sample at or below it. */
  z.object({ kind: z.literal("cdf"), histogram: savedHistogramSchema, steps: points }),
  /** Each point is a normal score and a value. */
  z.object({ kind: z.literal("qq"), mean: z.number(), sd: z.number(), points }),
  boxPlotSchema,
  runPlotSchema,
  scatterPlotSchema,
  screePlotSchema,
  factorDiagramSchema,
  pValuePlotSchema,
]);

export type ChartSpec = z.infer<typeof chartSpecSchema>;

export const CHART_TITLES: Record<ChartSpec["kind"], string> = {
  interval: "Confidence intervals",
  groups: "Intervals by group",
  histogram: "Histogram",
  cdf: "Empirical and fitted CDF",
  qq: "Normal Q-Q plot",
  box: "Box plot",
  run: "Run chart",
  scatter: "Scatter plot",
  scree: "Scree chart",
  factorDiagram: "Factor diagram",
  pValue: "The p-value as an area",
};

export function chartOf(spec: ChartSpec): Chart {
  switch (spec.kind) {
    case "interval":
      return intervalChart(spec);
    case "groups":
      return groupChart(spec);
    case "histogram":
      return plotChart(histogramPlot(spec.histogram));
    case "cdf":
      return plotChart(cumulativePlot(spec.histogram, spec.steps));
    case "qq":
      return plotChart(qqPlot(spec));
    case "box":
      return boxChart(spec);
    case "run":
      return plotChart(runPlot(spec));
    case "scatter":
      return plotChart(scatterPlot(spec));
    case "scree":
      return plotChart(screePlot(spec));
    case "factorDiagram":
      return factorDiagram(spec);
    case "pValue":
      return plotChart(pValuePlot(spec));
  }
}
