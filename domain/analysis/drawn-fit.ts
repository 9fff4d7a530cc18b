import { cdfSteps } from "@/domain/charts/fit-plots";
import type { SavedHistogram } from "@/domain/records/saved-histogram";
import { joinReports } from "@/domain/reports/join-reports";
import type { Report } from "@/domain/reports/report";

import type { FitResult } from "./fit";
import { histogramReport } from "./histogram";
import { type HistogramChoices, histogramOf, type LoadedSample } from "./sample-analysis";

export const FIT_TITLE = "Histogram and fit";

export interface DrawnFit {
  readonly histogram: SavedHistogram;
  readonly bars: Report;
  readonly cumulative: Pick<Report, "charts" | "sources">;
}

/** Null for a sample with no spread. */
export function drawFit(sample: LoadedSample, choices: HistogramChoices): DrawnFit | null {
  const histogram = histogramOf(sample, choices);
  return (
    histogram && {
      histogram,
      bars: histogramReport(sample.record.name, histogram),
      cumulative: {
        sources: sample.provenance.sources,
        charts: [{ kind: "cdf", histogram, steps: cdfSteps(sample.sorted()) }],
      },
    }
  );
}

/** The two charts and every test, as one report. */
export function wholeFitReport({ bars, cumulative }: DrawnFit, fit: FitResult): Report | null {
  const whole = joinReports([bars, { ...fit.report, ...cumulative }]);
  return whole && { ...whole, title: FIT_TITLE };
}
