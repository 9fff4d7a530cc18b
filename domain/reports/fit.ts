import { DISTRIBUTION_NAMES } from "@/domain/distribution-names";
import type { Provenance } from "@/domain/inference/study";
import { FITS } from "@/domain/records/saved-histogram";
import { type FitTests, isUnavailable, shapeTests, type Summary, type Test } from "@/math";

import { cellAboveNoise, shapeNoise } from "./descriptives";
import {
  type Cell,
  countCell,
  decisionCells,
  exactCell,
  type Report,
  rowOf,
  type Table,
  tableOf,
} from "./report";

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

function conclusions({ kolmogorov }: FitTests, alpha: number): string[] {
  const verdicts = FITS.flatMap((kind) => {
    const test = kolmogorov[kind];
    if (isUnavailable(test)) {
      return [];
    }
    return {
      kind,
      rejected: "correctedRejected" in test ? test.correctedRejected : test.p < alpha,
    };
  });
  const sentence = (lead: string, rejected: boolean): string[] => {
    const names = verdicts.filter((fit) => fit.rejected === rejected).map(({ kind }) => kind);
    return names.length > 0 ? [`${lead}: ${names.join(", ")}.`] : [];
  };
  if (verdicts.length === 0) {
    return [];
  }
  return [
    [
      `By the KS test at α = ${alpha}, corrected where it can be.`,
      ...sentence("Consistent with the data", false),
      ...sentence("Rejected", true),
    ].join(" "),
  ];
}

interface FitSettings {
  readonly alpha: number;
  readonly bins: number;
}

export function fitReport(
  { provenance, summary }: { provenance: Provenance; summary: Summary },
  tests: FitTests,
  { alpha, bins }: FitSettings,
): Report {
  return {
    kind: "fit",
    title: "Normality/Fit",
    sources: provenance.sources,
    settings: { alpha, bins },
    params: [...provenance.facts, ["α", exactCell(alpha)], ["Bins", countCell(bins)]],
    headline: [`α ${alpha} · ${bins} bins`],
    tables: [shapeTable(summary, alpha), ...fitTables(tests, summary.n, alpha)],
    notes: conclusions(tests, alpha),
  };
}
