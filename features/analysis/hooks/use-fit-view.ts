import { useMemo, useState } from "react";

import { saveHistogram } from "@/core/library/saved";
import { useServices } from "@/core/state/services";
import { useReportExporter } from "@/core/state/use-export-actions";
import { cumulativePlot, histogramPlot } from "@/domain/charts/fit-plots";
import { plotChart } from "@/domain/charts/plot-chart";
import type { Chart } from "@/domain/charts/svg-canvas";
import { wholeField } from "@/domain/numbers/number-field";
import { type FitName, FITS } from "@/domain/records/saved-histogram";
import { histogramReport } from "@/domain/reports/histogram";
import type { Report } from "@/domain/reports/report";
import { automaticBins, exponentialApplies, MAX_BINS, MIN_BINS } from "@/math";
import type { ActionBarProps } from "@/shared/components/action-bar";

import { useFit } from "./use-fit";
import type { LoadedSample } from "./use-loaded-sample";

const BIN_RULE = wholeField(MIN_BINS, MAX_BINS);

interface DrawnFit {
  readonly bars: Chart;
  readonly cumulative: Chart;
  readonly actionBar: ActionBarProps;
}

export interface FitView {
  readonly report: Report;
  /** Null while the bin count is invalid, and for a sample with no spread. */
  readonly drawn: DrawnFit | null;
  readonly binText: string;
  readonly setBinText: (text: string) => void;
  readonly binHelp: string;
  readonly binError: string | undefined;
  readonly applicable: readonly FitName[];
  readonly curves: readonly FitName[];
  readonly toggle: (fit: FitName) => void;
}

export function useFitView(sample: LoadedSample): FitView {
  const { library } = useServices();
  const exportReport = useReportExporter();
  const { record, summary } = sample;
  const { n } = summary;
  const [binText, setBinText] = useState("");
  const [curves, setCurves] = useState<readonly FitName[]>(FITS);
  const typed = useMemo(
    () => (binText.trim() === "" ? null : BIN_RULE.safeParse(binText)),
    [binText],
  );
  const { report, histogram, sorted } = useFit(sample, typed?.data ?? automaticBins(n), curves);
  const charts = useMemo(
    () =>
      histogram && {
        bars: plotChart(histogramPlot(histogram)),
        cumulative: plotChart(cumulativePlot(histogram, sorted)),
      },
    [histogram, sorted],
  );
  const actionBar = histogram && {
    actions: exportReport(histogramReport(record.name, histogram)),
    content: histogram,
    save: () => saveHistogram(library, record, histogram),
  };
  return {
    report,
    drawn: charts && actionBar && !typed?.error ? { ...charts, actionBar } : null,
    binText,
    setBinText,
    binHelp: `${MIN_BINS} to ${MAX_BINS}, or empty for automatic (${automaticBins(n)}).`,
    binError: typed?.error?.issues[0].message,
    applicable: FITS.filter((fit) => fit !== "exponential" || exponentialApplies(summary)),
    curves,
    toggle: (fit) =>
      setCurves(curves.includes(fit) ? curves.filter((other) => other !== fit) : [...curves, fit]),
  };
}
