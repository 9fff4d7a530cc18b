import type { LoadedSample } from "@/domain/analysis/sample-analysis";
import { runPoints } from "@/domain/charts/run-plot";
import { OUT_OF_RANGE } from "@/domain/numbers/display";
import { rowNoun, usedCells } from "@/domain/tables/column";
import {
  type BoxPlot,
  type Extent,
  isUnavailable,
  type Outcome,
  type Summary,
  TOO_FEW,
} from "@/math";

import { type Cell, countCell, fixedCell, type Report, resolvedCell, tableOf } from "./report";

export const ZERO_VARIANCE_NOTE =
  "This sample has zero variance: all its values are equal. Its intervals have zero width, and the fit, the tests and the histogram are disabled.";

/** A figure that only rounding keeps from 0, such as the skewness of 0.1, 0.2, …, 0.5, reads as 0. */
export function cellAboveNoise(value: number, noise: number, resolution: number = 0): Cell {
  return Math.abs(value) < noise ? fixedCell(value) : resolvedCell(value, resolution);
}

/** The size of the rounding error that the values took on when they became doubles. */
function valueNoise({ min, max }: Extent): number {
  return Number.EPSILON * Math.max(-min, max);
}

export function shapeNoise(summary: Summary): number {
  return Math.min(1e-6, (8 * valueNoise(summary)) / summary.sd);
}

export function meanCell(summary: Extent, resolution: number): Cell {
  return cellAboveNoise(summary.mean, valueNoise(summary) / 2, resolution);
}

/** The square of a tiny SD is too small for a double, and must not read as 0. */
export function isTooSmallToSquare(sd: number): boolean {
  return sd > 0 && sd < 1e-150;
}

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
