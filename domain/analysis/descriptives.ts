import type { LoadedSample } from "./sample-analysis";
import { runPoints } from "@/domain/charts/run-plot";
import { OUT_OF_RANGE } from "@/domain/numbers/display";
import {
  cellAboveNoise,
  isTooSmallToSquare,
  meanCell,
  shapeNoise,
} from "@/domain/reports/rounding-noise";
import { rowNoun, usedCells } from "@/domain/tables/column";
import { type BoxPlot, isUnavailable, type Outcome, type Summary, TOO_FEW } from "@/math";

import { type Cell, countCell, type Report, resolvedCell, tableOf } from "@/domain/reports/report";

function orderRows({ min, max, sd }: Summary, box: Outcome<BoxPlot>): Cell[][] {
  const middle: [string, number][] = isUnavailable(box)
    ? []
    : [
        ["First quartile", box.q1],
        ["Median", box.median],
        ["Third quartile", box.q3],
      ];
  return [
    ["Minimum", resolvedCell(min, sd)],
    ...middle.map(([label, value]) => [label, resolvedCell(value, sd)]),
    ["Maximum", resolvedCell(max, sd)],
  ];
}

function runChart(sample: LoadedSample): Report["charts"] {
  const { n, mean, sd } = sample.summary;
  const noun = rowNoun(sample.record);
  return sd > 0 ? [{ kind: "run", mean, n, noun, points: runPoints(usedCells(sample), n) }] : [];
}

export function descriptivesReport(sample: LoadedSample): Report {
  const { provenance, summary } = sample;
  const { sources, facts } = provenance;
  const { n, mean, sd, min } = summary;
  const box = sample.box();
  const missing = n < 4 ? TOO_FEW.unavailable : "zero variance";
  const shape = (value: number | null): Cell =>
    value === null ? missing : cellAboveNoise(value, shapeNoise(summary));
  const rows = [
    ["n", countCell(n)],
    ["Mean", meanCell(summary, sd / Math.sqrt(n))],
    ["Variance s²", isTooSmallToSquare(sd) ? OUT_OF_RANGE : summary.variance],
    ["SD s", sd],
    ["Standard error", sd / Math.sqrt(n)],
    ["Coefficient of variation", min >= 0 && mean > 0 ? sd / mean : "not applicable"],
    ["Skewness G1", shape(summary.skewness)],
    ["Kurtosis G2", shape(summary.kurtosis)],
    ...orderRows(summary, box),
  ];
  return {
    kind: "descriptives",
    title: "Descriptives",
    sources,
    settings: {},
    params: facts,
    headline: ["mean ", meanCell(summary, sd / Math.sqrt(n)), " · s ", sd],
    tables: [tableOf("", ["Statistic", "Value"], rows)],
    charts: [
      ...(isUnavailable(box) ? [] : [{ kind: "box" as const, ...box }]),
      ...runChart(sample),
    ],
    notes: [],
  };
}
