import { z } from "zod";

import { showSignificant } from "@/domain/numbers/display";
import {
  type Alternative,
  cdf,
  isUnavailable,
  type Outcome,
  quantile,
  type Test,
  upperQuantile,
  upperTail,
} from "@/math";

import type { Span } from "./axis";
import { densityPlot } from "./density-plot";
import type { PlotData } from "./plot-data";

const df = z.number().positive();

const testDistributionSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("normal"), mean: z.literal(0), sd: z.literal(1) }),
  z.object({ kind: z.literal("t"), df }),
  z.object({ kind: z.literal("chiSquare"), df }),
  z.object({ kind: z.literal("f"), df1: df, df2: df }),
]);

export const pValuePlotSchema = z.object({
  kind: z.literal("pValue"),
  distribution: testDistributionSchema,
  statistic: z.number(),
  alternative: z.enum(["twoSided", "less", "greater"]),
});

export type TestDistribution = z.infer<typeof testDistributionSchema>;
export type PValuePlot = z.infer<typeof pValuePlotSchema>;

const STATISTIC_NAMES = { normal: "z", t: "t", chiSquare: "χ²", f: "F" };
const NOTHING: PlotData = { summary: "", span: [0, 1], top: 1, xTitle: "", yTitle: "", series: [] };

/** A two-sided p is twice the smaller tail, so the opposite tail gets the same area. */
function tailsOf({ distribution, statistic, alternative }: PValuePlot): Span[] {
  const below: Span = [-Infinity, statistic];
  const above: Span = [statistic, Infinity];
  if (alternative !== "twoSided") {
    return [alternative === "less" ? below : above];
  }
  const [lower, upper] = [cdf(distribution, statistic), upperTail(distribution, statistic)];
  return lower < upper
    ? [below, [upperQuantile(distribution, lower), Infinity]]
    : [[-Infinity, quantile(distribution, upper)], above];
}

/** The test's sketch, or none where there is no test to draw. */
export function pValuePlots(
  distribution: TestDistribution,
  test: Outcome<Test>,
  alternative: Alternative,
): PValuePlot[] {
  return isUnavailable(test) || !Number.isFinite(test.statistic)
    ? []
    : [{ kind: "pValue", distribution, statistic: test.statistic, alternative }];
}

export function pValuePlot(spec: PValuePlot): PlotData {
  const { distribution, statistic } = spec;
  const name = STATISTIC_NAMES[distribution.kind];
  const observed = `${name} = ${showSignificant(statistic, 3)}`;
  const plot = densityPlot(distribution, tailsOf(spec), statistic) ?? NOTHING;
  const isInView = statistic >= plot.span[0] && statistic <= plot.span[1];
  const label = isInView ? `Shaded: the p of ${observed}` : `${observed} is off the chart`;
  return {
    ...plot,
    summary: `${plot.summary} That area is the p-value of ${observed}.`,
    xTitle: `${name}, if H0 holds`,
    series: plot.series.map((series) => ({ ...series, label })),
  };
}
