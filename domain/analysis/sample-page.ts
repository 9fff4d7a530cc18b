import type { IntervalResult } from "@/domain/inference/interval-result";
import { sampleSpreadReport } from "@/domain/inference/spread-intervals";
import { exclusionText } from "@/domain/inference/study";
import { showSampleSize, showTime } from "@/domain/numbers/display";
import { descriptivesReport } from "@/domain/reports/descriptives";
import { fitResult } from "@/domain/reports/fit";
import { pageHtml, type PageSection } from "@/domain/reports/print-page";
import {
  type Report,
  showLine,
  type ShownReport,
  showReport,
  showTable,
  tableOf,
} from "@/domain/reports/report";
import { STALE_NOTE, staleTitle } from "@/domain/reports/staleness";
import { automaticBins } from "@/math";

import { histogramOf, type LoadedSample, noSpreadNote } from "./sample-analysis";

export interface PageChoices {
  readonly interval: IntervalResult;
  readonly alpha: number;
  readonly decimals: number;
  readonly isCentred: boolean;
  readonly stale?: boolean;
}

const METHODS = [
  "The SD uses the divisor n − 1. Skewness is the adjusted Fisher–Pearson G1, and kurtosis the excess G2. Quartiles interpolate at 1 + (n − 1)p. Whiskers reach the farthest values within 1.5 interquartile ranges of the box.",
  "The interval that allows for skew takes, at each end, the farther of Student’s limit and Willink’s (2005). Bonett’s interval for the SD is from Bonett (2006). All the intervals and tests assume independent values.",
];

function fitSection(
  sample: LoadedSample,
  { alpha, decimals, isCentred }: PageChoices,
): PageSection {
  const heading = "Distribution";
  const binCount = automaticBins(sample.summary.n);
  const histogram = histogramOf(sample, { binCount, isCentred, curves: ["normal"] });
  if (!histogram) {
    return { heading, lead: [noSpreadNote(sample) ?? ""] };
  }
  const { verdicts, report } = fitResult(sample, { alpha, binCount });
  const rows = verdicts.map(({ name, test, figure, finding, sentence }) => [
    name,
    test || sentence,
    showLine(figure, decimals),
    finding,
  ]);
  return {
    heading,
    charts: [{ kind: "histogram", histogram }, ...report.charts],
    tables: [
      showTable(
        tableOf(`Verdicts at α = ${alpha}`, ["Distribution", "Test", "Result", "Verdict"], rows),
        decimals,
      ),
    ],
  };
}

/** The page to hand in: the interval, the descriptives, the fit and the methods. */
export function samplePage(sample: LoadedSample, choices: PageChoices): string {
  const { interval, decimals, stale } = choices;
  const { record, provenance } = sample;
  const shown = (report: Report | null): ShownReport | undefined =>
    report ? showReport(report, decimals) : undefined;
  const main = showReport(interval.report, decimals);
  const spread = shown(sampleSpreadReport(sample, interval.plot.confidence));
  const excluded = sample.excluded
    .map((row) => exclusionText({ ...sample, excluded: [row] }))
    .join(", ");
  return pageHtml(
    stale ? staleTitle(record.name) : record.name,
    `${showSampleSize(record)} · ${showTime(new Date().toISOString())}`,
    [
      {
        heading: interval.title,
        lead: [...(stale ? [STALE_NOTE] : []), showLine(interval.line, decimals), ...main.notes],
        tables: [...main.tables, ...(spread?.tables ?? [])],
        charts: main.charts,
      },
      { ...shown(descriptivesReport(sample)), heading: "Descriptives" },
      fitSection(sample, choices),
      ...(provenance.excluded
        ? [{ heading: "Exclusions", lead: [`Left out of every figure: ${excluded}.`] }]
        : []),
      {
        heading: "Methods",
        lead: [`${interval.method} interval. ${interval.meaning}`, ...METHODS],
      },
    ],
  );
}
