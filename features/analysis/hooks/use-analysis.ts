import { createContext, useContext, useMemo, useState } from "react";

import { useOpenSaved, useStack } from "@/core/navigation";
import { useContentsByFolder, useDecimals } from "@/core/state/services";
import { useChoice } from "@/core/state/use-choice";
import { useAlpha } from "@/core/state/use-levels";
import { type ReportPageView, useReportPage } from "@/core/state/use-report-page";
import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import { samplePage } from "@/domain/analysis/sample-page";
import { SIGMA_RULE } from "@/domain/inference/input-rules";
import { binaryProportion } from "@/domain/inference/study";
import type { SavedHistogram } from "@/domain/records/saved-histogram";
import type { FitResult } from "@/domain/analysis/fit";
import { type Section, sectionContent } from "@/domain/analysis/sections";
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
import { useHandler } from "@/shared/hooks/use-handler";
import { useHeldWhileHidden } from "@/shared/hooks/use-held-while-hidden";

import { useHistogramChoices } from "./use-fit-view";
import type { IntervalView } from "./use-interval";
import { type SampleIntervals, useSampleIntervals } from "./use-sample-intervals";
import { type TestView, useTest } from "./use-test";

interface Hypotheses {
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

/** The page's frame does not pass the view down, so a new result renders only what shows it. */
export const AnalysisContext = createContext<AnalysisView | null>(null);

export function useAnalysisView(): AnalysisView {
  const view = useContext(AnalysisContext);
  if (!view) {
    throw new Error("This part is outside the AnalysisContext.");
  }
  return view;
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
  const sharePage = useHandler(() => (refused ? setAsked(true) : runAction(share)));
  return {
    sharePage,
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
  const content = useMemo(
    () => sectionContent(sample, section, { alpha, isCentred, binCount }),
    [sample, section, alpha, isCentred, binCount],
  );
  const sharing = usePageSharing(sample, intervals.interval, hypotheses.all);
  const all = useContentsByFolder();
  const open: AnalysisView["open"] = (screen) => stack.navigate(screen, { sampleId });
  const openSaved = useOpenSaved();
  const own: Partial<Record<Section, Partial<Pick<AnalysisView, "report" | "refused">>>> = {
    Intervals: intervals,
    Hypotheses: { report: hypotheses.test.result?.report, refused: hypotheses.test.refused },
  };
  const { report = null, refused = null } = (!content.note && own[section]) || {
    report: content.report,
  };
  return {
    section,
    setSection,
    note: content.note ?? null,
    report,
    refused,
    intervals,
    fit: content.fit ?? null,
    hypotheses,
    histogram: content.histogram ?? null,
    isCentred,
    setCentred,
    saved: savedRows(all, sampleId),
    openSaved,
    open,
    ...sharing,
  };
}
