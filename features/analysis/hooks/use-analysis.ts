import { useMemo, useState } from "react";

import { useOpenSaved, useStack } from "@/core/navigation";
import { useActiveFolder, useDecimals, useServices } from "@/core/state/services";
import { useAlpha } from "@/core/state/use-levels";
import { histogramOf, type LoadedSample, noSpreadNote } from "@/domain/analysis/sample-analysis";
import { type PageChoices, samplePage } from "@/domain/analysis/sample-page";
import { SIGMA_RULE } from "@/domain/inference/input-rules";
import type { SavedHistogram } from "@/domain/records/saved-histogram";
import { exportFileName } from "@/domain/reports/csv-export";
import { descriptivesReport } from "@/domain/reports/descriptives";
import { type FitResult, fitResult } from "@/domain/reports/fit";
import { histogramReport } from "@/domain/reports/histogram";
import type { Report } from "@/domain/reports/report";
import { type SavedRow, savedRows } from "@/domain/reports/saved-rows";
import { automaticBins, isUnavailable } from "@/math";
import { useNumberInput } from "@/shared/forms/use-number-input";
import { useAsyncAction } from "@/shared/hooks/use-async-action";
import { useHeldWhileHidden } from "@/shared/hooks/use-held-while-hidden";

import type { IntervalView } from "./use-interval";
import { type SampleIntervals, useSampleIntervals } from "./use-sample-intervals";
import { type TestView, useTest } from "./use-test";

export const SECTIONS = [
  "Descriptives",
  "Intervals",
  "Normality/Fit",
  "Hypotheses",
  "Histogram",
] as const;
export type Section = (typeof SECTIONS)[number];

const NORMAL_ONLY = ["normal"] as const;

export interface Hypotheses {
  readonly about: "mean" | "sd";
  readonly test: TestView;
  readonly isOpen: boolean;
  readonly open: (about: "mean" | "sd") => void;
  readonly close: () => void;
}

export interface AnalysisView {
  readonly section: Section;
  readonly setSection: (section: Section) => void;
  /** Why the open section is empty, if it is. */
  readonly note: string | null;
  /** What the open section shows, and its bar acts on. */
  readonly report: Report | null;
  readonly intervals: SampleIntervals;
  readonly fit: FitResult | null;
  readonly hypotheses: Hypotheses;
  readonly histogram: SavedHistogram | null;
  readonly isCentred: boolean;
  readonly setCentred: (centred: boolean) => void;
  readonly saved: readonly SavedRow[];
  readonly openSaved: (row: SavedRow) => void;
  readonly open: (screen: "SampleEditor" | "Fit" | "Values") => void;
  readonly sharePage: () => void;
  readonly problem: string | null;
}

function useHypotheses({ study }: LoadedSample, sigma: number | null): Hypotheses {
  const [about, setAbout] = useState<Hypotheses["about"]>("mean");
  const [isOpen, setOpen] = useState(false);
  const tests = { mean: useTest(study, "mean", sigma), sd: useTest(study, "sd", null) };
  return {
    about,
    test: tests[about],
    isOpen,
    open: (tested) => {
      setAbout(tested);
      setOpen(true);
    },
    close: () => setOpen(false),
  };
}

type SectionContent = Partial<Pick<AnalysisView, "report" | "fit" | "histogram">>;

/** Only the open section makes its passes over the values. */
function sectionContent(
  sample: LoadedSample,
  section: Section,
  { alpha, isCentred }: { alpha: number; isCentred: boolean },
): SectionContent {
  const binCount = automaticBins(sample.summary.n);
  if (section === "Descriptives") {
    return { report: descriptivesReport(sample) };
  }
  if (section === "Normality/Fit") {
    const fit = fitResult(sample, { alpha, binCount });
    return { fit, report: fit.report };
  }
  const histogram =
    section === "Histogram"
      ? histogramOf(sample, { binCount, isCentred, curves: NORMAL_ONLY })
      : null;
  return { histogram, report: histogram && histogramReport(sample.record.name, histogram) };
}

function usePageSharing(
  sample: LoadedSample,
  choices: Pick<PageChoices, "alpha" | "isCentred">,
  { result }: IntervalView,
): Pick<AnalysisView, "sharePage" | "problem"> {
  const { files } = useServices();
  const decimals = useDecimals();
  const { runAction, problem } = useAsyncAction();
  const share = async (): Promise<void> => {
    if (result && !isUnavailable(result)) {
      const html = samplePage(sample, { ...choices, decimals, interval: result });
      await files.sharePdf(exportFileName([sample.record.name, "Report"], "pdf"), html);
    }
  };
  return { sharePage: () => runAction(share), problem };
}

export function useAnalysis(sample: LoadedSample): AnalysisView {
  const stack = useStack();
  const [section, setSection] = useState<Section>("Intervals");
  const [isCentred, setCentred] = useState(false);
  const alpha = useHeldWhileHidden(useAlpha()[0]);
  const sigma = useNumberInput(SIGMA_RULE);
  const intervals = useSampleIntervals(sample, sigma);
  const hypotheses = useHypotheses(sample, sigma.value ?? null);
  const note = section === "Descriptives" || section === "Intervals" ? null : noSpreadNote(sample);
  const content = useMemo(
    () => (note ? {} : sectionContent(sample, section, { alpha, isCentred })),
    [sample, section, alpha, isCentred, note],
  );
  const own: Partial<Record<Section, Report | null>> = {
    Intervals: intervals.report,
    Hypotheses: hypotheses.test.result?.report,
  };
  const sampleId = sample.record.id;
  return {
    section,
    setSection,
    note,
    report: note ? null : (own[section] ?? content.report ?? null),
    intervals,
    fit: content.fit ?? null,
    hypotheses,
    histogram: content.histogram ?? null,
    isCentred,
    setCentred,
    saved: savedRows(useActiveFolder().contents, sampleId),
    openSaved: useOpenSaved(),
    open: (screen) => stack.navigate(screen, { sampleId }),
    ...usePageSharing(sample, { alpha, isCentred }, intervals.interval),
  };
}
