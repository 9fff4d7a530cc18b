import { useMemo, useState } from "react";

import { useOpenSaved, useStack } from "@/core/navigation";
import { useContentsByFolder, useDecimals } from "@/core/state/services";
import { useChoice } from "@/core/state/use-choice";
import { useAlpha } from "@/core/state/use-levels";
import { type ReportPageView, useReportPage } from "@/core/state/use-report-page";
import { histogramOf, type LoadedSample, noSpreadNote } from "@/domain/analysis/sample-analysis";
import { samplePage } from "@/domain/analysis/sample-page";
import { SIGMA_RULE } from "@/domain/inference/input-rules";
import { binaryProportion } from "@/domain/inference/study";
import type { SavedHistogram } from "@/domain/records/saved-histogram";
import { descriptivesReport } from "@/domain/analysis/descriptives";
import { type FitResult, fitResult } from "@/domain/analysis/fit";
import { histogramReport } from "@/domain/analysis/histogram";
import type { Report } from "@/domain/reports/report";
import { type SavedRow, savedRows } from "@/domain/records/saved-rows";
import { isUnavailable } from "@/math";
import {
  firstRefused,
  type NumberInput,
  numberInput,
  type RefusedField,
  untilCorrected,
} from "@/shared/forms/number-input";
import { useAsyncAction } from "@/shared/hooks/use-async-action";
import { useHeldWhileHidden } from "@/shared/hooks/use-held-while-hidden";

import { useHistogramChoices } from "./use-fit-view";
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
  readonly all: readonly TestView[];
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
  /** A field behind that report, if one is. */
  readonly refused: RefusedField | null;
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
  readonly reportNote: ReportPageView["note"];
  readonly problem: string | null;
}

function useHypotheses(
  { record: { id }, study }: LoadedSample,
  sigma: NumberInput,
  isBinary: boolean,
): Hypotheses {
  const [about, setAbout] = useChoice<Hypotheses["about"]>(id, "tested", "mean");
  const [isOpen, setOpen] = useState(false);
  const tests = {
    mean: useTest(id, study, { about: "mean", sigma, isBinary }),
    sd: useTest(id, study, { about: "sd" }),
  };
  return {
    about,
    test: tests[about],
    all: Object.values(tests),
    isOpen,
    open: (tested) => {
      setAbout(tested);
      setOpen(true);
    },
    close: () => setOpen(false),
  };
}

type SectionContent = Partial<Pick<AnalysisView, "report" | "refused" | "fit" | "histogram">>;

/** Only the open section makes its passes over the values. */
function sectionContent(
  sample: LoadedSample,
  section: Section,
  { alpha, isCentred, binCount }: { alpha: number; isCentred: boolean; binCount: number },
): SectionContent {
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
  interval: IntervalView,
  tests: readonly TestView[],
): Pick<AnalysisView, "sharePage" | "reportNote" | "problem"> {
  const { record } = sample;
  const page = useReportPage(record.id, [record]);
  const histogram = useHistogramChoices(sample);
  const [alpha] = useAlpha();
  const decimals = useDecimals();
  const { runAction, problem } = useAsyncAction();
  const refused = firstRefused([interval, ...tests, histogram.typed]);
  const [wasAsked, setAsked] = useState(false);
  if (wasAsked && !refused) {
    setAsked(false);
  }
  const share = async (): Promise<void> => {
    const { result } = interval;
    if (result && !isUnavailable(result)) {
      const run = tests.flatMap((test) => test.result ?? []);
      await page.share(
        samplePage(sample, { ...histogram, alpha, decimals, interval: result, tests: run }),
      );
    }
  };
  return {
    sharePage: () => (refused ? setAsked(true) : runAction(share)),
    reportNote: page.note,
    problem: wasAsked ? untilCorrected("No report", refused) : problem,
  };
}

export function useAnalysis(sample: LoadedSample): AnalysisView {
  const stack = useStack();
  const sampleId = sample.record.id;
  const [section, setSection] = useChoice<Section>(sampleId, "section", "Intervals");
  const { isCentred, setCentred, ...bars } = useHistogramChoices(sample);
  const binCount = useHeldWhileHidden(bars.binCount);
  const alpha = useHeldWhileHidden(useAlpha()[0]);
  const sigma = numberInput("Known σ", SIGMA_RULE, useChoice(sampleId, "sigma", ""));
  const isBinary = useMemo(() => binaryProportion(sample) !== null, [sample]);
  const intervals = useSampleIntervals(sample, sigma, isBinary);
  const hypotheses = useHypotheses(sample, sigma, isBinary);
  const note = section === "Descriptives" || section === "Intervals" ? null : noSpreadNote(sample);
  const content = useMemo(
    () => (note ? {} : sectionContent(sample, section, { alpha, isCentred, binCount })),
    [sample, section, alpha, isCentred, binCount, note],
  );
  const own: Partial<Record<Section, SectionContent>> = {
    Intervals: intervals,
    Hypotheses: { report: hypotheses.test.result?.report, refused: hypotheses.test.refused },
  };
  const { report = null, refused = null } = (!note && own[section]) || content;
  return {
    section,
    setSection,
    note,
    report,
    refused,
    intervals,
    fit: content.fit ?? null,
    hypotheses,
    histogram: content.histogram ?? null,
    isCentred,
    setCentred,
    saved: savedRows(useContentsByFolder(), sampleId),
    openSaved: useOpenSaved(),
    open: (screen) => stack.navigate(screen, { sampleId }),
    ...usePageSharing(sample, intervals.interval, hypotheses.all),
  };
}
