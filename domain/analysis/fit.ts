import type { LoadedSample } from "./sample-analysis";
import { qqPoints } from "@/domain/charts/qq-plot";
import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import { FITS } from "@/domain/records/saved-histogram";
import { cellAboveNoise, shapeNoise } from "@/domain/reports/rounding-noise";
import { type FitTests, shapeTests, type Summary, type Test } from "@/math";

import { fitVerdicts, type Verdict } from "./fit-verdicts";
import {
  type Cell,
  countCell,
  decisionCells,
  exactCell,
  type Report,
  rowOf,
  type Table,
  tableOf,
} from "@/domain/reports/report";

const ASYMPTOTIC_FROM = 35;

function shapeTable(summary: Summary, alpha: number): Table {
  const tests = shapeTests(summary);
  const cells = (test: Test): Cell[] => [
    cellAboveNoise(test.statistic, shapeNoise(summary) * Math.sqrt(summary.n)),
    ...decisionCells(test, alpha),
  ];
  return tableOf(
    "Zero skewness and kurtosis",
    ["Test", "z", "p", "Decision"],
    [
      rowOf("Skewness", tests, ({ skewness }) => cells(skewness)),
      rowOf("Kurtosis", tests, ({ kurtosis }) => cells(kurtosis)),
    ],
  );
}

function fitTables({ pearson, kolmogorov }: FitTests, n: number, alpha: number): Table[] {
  const pearsonRows = (["normal", "uniform"] as const).map((kind) =>
    rowOf(DISTRIBUTION_NAMES[kind], pearson[kind], (test) => [
      cellAboveNoise(test.statistic, 1e-20),
      countCell(test.df),
      ...decisionCells(test, alpha),
    ]),
  );
  const distanceRows = FITS.map((kind) =>
    rowOf<Test>(DISTRIBUTION_NAMES[kind], kolmogorov[kind], (test) => [
      test.statistic,
      ...decisionCells(test, alpha),
    ]),
  );
  const correctedRows = (["normal", "exponential"] as const).map((kind) =>
    rowOf(DISTRIBUTION_NAMES[kind], kolmogorov[kind], ({ modified, limit, correctedRejected }) =>
      limit === null
        ? ["not applicable"]
        : [modified, limit, { rejected: correctedRejected === true }],
    ),
  );
  return [
    tableOf("Pearson χ²", ["Fit", "χ²", "df", "p", "Decision"], pearsonRows),
    tableOf(
      `Kolmogorov–Smirnov${n < ASYMPTOTIC_FROM ? " (p is approximate)" : ""}`,
      ["Fit", "D", "p", "Decision"],
      distanceRows,
    ),
    tableOf(
      "KS corrected for fitted parameters",
      ["Fit", "D*", "Limit", "Decision"],
      correctedRows,
    ),
  ];
}

export const LENIENT_KS_NOTE =
  "The plain Kolmogorov–Smirnov p assumes parameters that are known beforehand. These are fitted to the sample, so that p is too lenient.";

export interface FitResult {
  readonly verdicts: readonly Verdict[];
  readonly report: Report;
}

export function fitResult(
  sample: LoadedSample,
  { alpha, binCount }: { alpha: number; binCount: number },
): FitResult {
  const { provenance, summary } = sample;
  const tests = sample.fitTests(binCount, alpha);
  const shapiro = sample.shapiroWilk();
  const verdicts = fitVerdicts(sample, tests, alpha);
  const shapiroRow = rowOf("Normal", shapiro, (test) => [
    test.statistic,
    ...decisionCells(test, alpha),
  ]);
  const { mean, sd } = summary;
  return {
    verdicts,
    report: {
      kind: "fit",
      title: "Normality/Fit",
      sources: provenance.sources,
      settings: { alpha, bins: binCount },
      params: [...provenance.facts, ["α", exactCell(alpha)], ["Bins", countCell(binCount)]],
      headline: [`α ${alpha} · ${binCount} bins · normal ${verdicts[0].finding}`],
      tables: [
        tableOf("Shapiro–Wilk", ["Fit", "W", "p", "Decision"], [shapiroRow]),
        ...fitTables(tests, summary.n, alpha),
        ...verdicts.flatMap(({ table }) => table ?? []),
        shapeTable(summary, alpha),
      ],
      charts: [{ kind: "qq", mean, sd, points: qqPoints(sample.sorted()) }],
      notes: [
        ...verdicts.map(({ name, finding, sentence }) => `${name}: ${finding}. ${sentence}`),
        LENIENT_KS_NOTE,
      ],
    },
  };
}
