import type { SavedHistogram } from "@/domain/records/saved-histogram";
import type { Report } from "@/domain/reports/report";

import { descriptivesReport } from "./descriptives";
import { type FitResult, fitResult } from "./fit";
import { histogramReport } from "./histogram";
import { histogramOf, type LoadedSample, noSpreadNote } from "./sample-analysis";

export const SECTIONS = [
  "Descriptives",
  "Intervals",
  "Normality/Fit",
  "Hypotheses",
  "Histogram",
] as const;
export type Section = (typeof SECTIONS)[number];

export interface SectionContent {
  /** Why the section is empty, if it is. */
  readonly note?: string;
  readonly report?: Report | null;
  readonly fit?: FitResult;
  readonly histogram?: SavedHistogram | null;
}

interface SectionChoices {
  readonly alpha: number;
  readonly isCentred: boolean;
  readonly binCount: number;
}

/** Makes only this section's passes over the values. Intervals and tests come from `inference`. */
export function sectionContent(
  sample: LoadedSample,
  section: Section,
  { alpha, isCentred, binCount }: SectionChoices,
): SectionContent {
  if (section === "Descriptives") {
    return { report: descriptivesReport(sample) };
  }
  const note = section === "Intervals" ? null : noSpreadNote(sample);
  if (note) {
    return { note };
  }
  if (section === "Normality/Fit") {
    const fit = fitResult(sample, { alpha, binCount });
    return { fit, report: fit.report };
  }
  if (section === "Histogram") {
    const histogram = histogramOf(sample, { binCount, isCentred, curves: ["normal"] });
    return { histogram, report: histogram && histogramReport(sample.record.name, histogram) };
  }
  return {};
}
