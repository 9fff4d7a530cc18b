import type { TestResult } from "@/domain/inference/hypothesis";
import type { IntervalResult } from "@/domain/inference/interval-result";
import { signsOf } from "@/domain/inference/signs";
import { counted, showSampleSize } from "@/domain/numbers/display";
import { descriptivesReport } from "./descriptives";
import { fitResult } from "./fit";
import type { PageSection, ReportPage } from "@/domain/reports/print-page";
import {
  type Cell,
  type Report,
  showLine,
  type ShownReport,
  showReport,
  showTable,
  tableOf,
} from "@/domain/reports/report";
import { exclusionText } from "@/domain/tables/exclusions";

import {
  type HistogramChoices,
  histogramOf,
  type LoadedSample,
  noSpreadNote,
  sampleSpreadReport,
} from "./sample-analysis";

export interface PageChoices extends HistogramChoices {
  readonly interval: IntervalResult;
  readonly alpha: number;
  readonly decimals: number;
  /** Those that the user ran. */
  readonly tests: readonly TestResult[];
}

const METHODS = [
  "The SD uses the divisor n − 1. Skewness is the adjusted Fisher–Pearson G1, and kurtosis the excess G2. Quartiles interpolate at places 1 + (n − 1)/4 and 1 + 3(n − 1)/4. Whiskers reach the farthest values within 1.5 interquartile ranges of the box.",
  "The interval that allows for skew takes, at each end, the farther of Student’s limit and Willink’s (2005). Bonett’s interval for the SD is from Bonett (2006). The interval that allows for drift is the equal-weighted cosine interval (Müller 2007), for values in the order in which they were taken. All the other intervals and tests assume independent values.",
];

function fitSection(
  sample: LoadedSample,
  { alpha, decimals, isCentred, binCount, curves }: PageChoices,
): PageSection {
  const heading = "Distribution";
  const histogram = histogramOf(sample, { binCount, isCentred, curves });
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
    lead: [`The histogram has ${counted(histogram.counts.length, "bar")}.`],
    cautions: signsOf(sample.study).drift
      ? ["These tests assume independent values, and these values drift or cluster."]
      : [],
    charts: [{ kind: "histogram", histogram }, ...report.charts],
    tables: [
      showTable(
        tableOf(`Verdicts at α = ${alpha}`, ["Distribution", "Test", "Result", "Verdict"], rows),
        decimals,
      ),
    ],
  };
}

function testSection({ report, line }: TestResult, decimals: number): PageSection {
  return {
    heading: report.title,
    lead: [showLine(line, decimals), ...report.notes],
    cautions: report.caution && [showLine(report.caution, decimals)],
    tables: showReport(report, decimals).tables,
    charts: report.charts,
  };
}

/** The page to hand in: the conclusion, the interval, the tests, the descriptives, the fit and the methods. */
export function samplePage(sample: LoadedSample, choices: PageChoices): ReportPage {
  const { interval, tests, decimals } = choices;
  const { record, provenance } = sample;
  const shown = (report: Report | null): ShownReport | undefined =>
    report ? showReport(report, decimals) : undefined;
  const sentences = (lines: readonly (readonly Cell[] | undefined)[]): string[] =>
    lines.flatMap((line) => (line ? showLine(line, decimals) : []));
  const main = showReport(interval.report, decimals);
  const spread = shown(sampleSpreadReport(sample, interval.plot.confidence));
  const excluded = sample.excluded
    .map((row) => exclusionText({ ...sample, excluded: [row] }))
    .join(", ");
  return {
    title: record.name,
    subtitle: showSampleSize(record),
    conclusion: sentences([
      [...interval.line, "."],
      ...tests.map(({ report }) => report.conclusion),
    ]),
    cautions: sentences([interval.report.caution]),
    sections: [
      {
        heading: interval.title,
        lead: interval.report.notes,
        tables: [...main.tables, ...(spread?.tables ?? [])],
        charts: main.charts,
      },
      ...tests.map((test) => testSection(test, decimals)),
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
  };
}
