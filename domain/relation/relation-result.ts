import { type PValuePlot, pValuePlots } from "@/domain/charts/p-value-plot";
import { pPhrase } from "@/domain/inference/conclusion";
import { limitCells, limitsLine } from "@/domain/inference/limits";
import { showCount, showLevel } from "@/domain/numbers/display";
import { exactText } from "@/domain/numbers/token";
import { selectionPhrases } from "@/domain/reports/qualifiers";
import {
  type Cell,
  countCell,
  fixedCell,
  pCell,
  type Report,
  resolvedCell,
  storable,
  type Table,
  tableOf,
} from "@/domain/reports/report";
import {
  type CorrelationTest,
  isUnavailable,
  type Outcome,
  prediction,
  type Relation,
  relationOf,
} from "@/math";

import type { PairStudy } from "./pair-study";

export const RELATION_METHOD =
  "Pearson’s r, with Fisher’s interval, and the least-squares line. They describe a straight line with an even, normal scatter about it, so look at the plot. A relation does not show a cause.";

interface Predicted {
  readonly line: readonly Cell[];
  readonly rows: Cell[][];
  readonly caution: string | null;
}

export interface RelationResult {
  readonly finding: string;
  /** r with its interval, then p and n. */
  readonly evidence: readonly (readonly Cell[])[];
  readonly equation: readonly Cell[];
  readonly slope: readonly Cell[];
  readonly predicted: Predicted | null;
  readonly cautions: readonly string[];
  /** Of the slope's t test, unless every point lies on the line. */
  readonly sketches: PValuePlot[];
  /** To copy. */
  readonly line: readonly Cell[];
  readonly report: Report;
}

function intervalLine({ r, lower, upper }: CorrelationTest, confidence: number): Cell[] {
  const limits = limitsLine([lower, upper].map(fixedCell));
  return ["r = ", fixedCell(r), `, ${showLevel(confidence)} CI `, ...limits];
}

export function correlationLines(test: CorrelationTest, n: number, confidence: number): Cell[][] {
  return [intervalLine(test, confidence), [...pPhrase(test.p), `, n = ${showCount(n)}`]];
}

function findingOf(
  { scatter: { x, y }, fit }: PairStudy,
  { p, r }: Relation,
  confidence: number,
): string {
  if (p >= 1 - confidence) {
    return `No straight-line relation is shown between ${x.title} and ${y.title}.`;
  }
  const [tendsTo, exactly] = r > 0 ? ["rise", "rises"] : ["fall", "falls"];
  return fit.residualSd === 0
    ? `${y.title} ${exactly} in exact step with ${x.title}.`
    : `${y.title} tends to ${tendsTo} as ${x.title} rises.`;
}

/** The intercept, and the slope with its limits. An intercept within the rounding of its terms is 0. */
function lineCells(
  { fit }: PairStudy,
  { intercept, slope, slopeLower, slopeUpper }: Relation,
): { start: number; slopes: Cell[] } {
  const { x, y } = fit;
  const size = Math.max(-y.min, y.max, Math.abs(slope) * Math.max(-x.min, x.max));
  const resolution = (slopeUpper - slopeLower) / 2;
  return {
    start: Math.abs(intercept) < 4 * Number.EPSILON * size ? 0 : intercept,
    slopes: [
      resolvedCell(slope, resolution),
      ...limitCells({ lower: slopeLower, upper: slopeUpper, resolution }),
    ],
  };
}

function predictedAt(
  { fit, scatter: { x, y } }: PairStudy,
  at: number,
  confidence: number,
): Predicted {
  const found = prediction(fit, at, confidence);
  if (isUnavailable(found)) {
    return { line: [`No prediction: ${found.unavailable}.`], rows: [], caution: null };
  }
  const value = resolvedCell(found.value, found.margin);
  const limits = limitCells({ ...found, resolution: found.margin });
  return {
    line: [
      `At ${x.title} = ${exactText(at)}, ${y.title} is predicted to be `,
      value,
      `, ${showLevel(confidence)} prediction interval `,
      ...limitsLine(limits),
      ".",
    ],
    rows: [[`Prediction at x = ${exactText(at)}`, value, ...limits]],
    caution:
      at < fit.x.min || at > fit.x.max
        ? `${exactText(at)} lies outside the data, where ${x.title} runs from ${exactText(fit.x.min)} to ${exactText(fit.x.max)}. The line may not hold there.`
        : null,
  };
}

function fitTable({ fit }: PairStudy, { r, p }: Relation, intercept: number): Table {
  const rows = [
    ["Intercept", intercept],
    ["r²", fixedCell(r ** 2)],
    ["Residual SD", fit.residualSd],
    ["p", pCell(p)],
  ];
  return tableOf("", ["Fit", "Value"], rows);
}

function sketchesOf({ fit }: PairStudy, { p }: Relation): PValuePlot[] {
  const test = { statistic: fit.slope / fit.slopeError, p };
  return pValuePlots({ kind: "t", df: fit.n - 2 }, test, "twoSided");
}

function cautionsOf({ fit, remarks }: PairStudy): string[] {
  return [
    ...(fit.n === 3 ? ["Three pairs cannot narrow r down: its interval is the whole range."] : []),
    ...(fit.residualSd === 0
      ? [
          "Every point lies on the line. One sample may be computed from the other, and an interval of zero width shows no real precision.",
        ]
      : []),
    ...remarks,
  ];
}

/** The test is at α = 1 − confidence, so that it agrees with the slope's interval. */
export function relationResult(
  study: PairStudy,
  confidence: number,
  predictAt?: number,
): Outcome<RelationResult> {
  const { fit, scatter, facts } = study;
  const found = relationOf(fit, confidence);
  if (isUnavailable(found)) {
    return found;
  }
  const [x, y, level] = [scatter.x.title, scatter.y.title, showLevel(confidence)];
  const { start, slopes } = lineCells(study, found);
  const finding = findingOf(study, found, confidence);
  const evidence = correlationLines(found, fit.n, confidence);
  const steepness = resolvedCell(Math.abs(found.slope), (found.slopeUpper - found.slopeLower) / 2);
  const equation = [`${y} = `, start, found.slope < 0 ? " − " : " + ", steepness, ` × ${x}`];
  const slope = ["Slope ", slopes[0], `, ${level} CI `, ...limitsLine(slopes.slice(1))];
  const predicted = predictAt === undefined ? null : predictedAt(study, predictAt, confidence);
  const cautions = cautionsOf(study);
  const forecast = predicted ? [" ", ...predicted.line] : [];
  const conclusion = [
    `${finding} `,
    ...evidence[0],
    ", ",
    ...evidence[1],
    ". ",
    ...equation,
    ". ",
    ...slope,
  ];
  const report: Report = {
    kind: "relation",
    title: "Related",
    sources: [
      { label: "x", name: x },
      { label: "y", name: y },
    ],
    settings: { confidence, ...(predictAt === undefined ? {} : { predictAt }) },
    params: [["n", countCell(fit.n)], ...facts, ["Confidence", level]],
    headline: evidence[0].map(storable),
    tables: [
      tableOf(
        `Estimates, with ${level} intervals`,
        ["Figure", "Value", "Lower", "Upper"],
        [
          ["r", ...[found.r, found.lower, found.upper].map(fixedCell)],
          ["Slope", ...slopes],
          ...(predicted?.rows ?? []),
        ],
      ),
      fitTable(study, found, start),
    ],
    charts: [scatter],
    conclusion: [...conclusion, ".", ...forecast].map(storable),
    notes: [...cautions, ...(predicted?.caution ? [predicted.caution] : []), RELATION_METHOD],
  };
  const line = [
    ...conclusion,
    ...selectionPhrases(facts),
    ".",
    ...forecast,
    predicted?.caution ? ` ${predicted.caution}` : "",
  ];
  return {
    finding,
    evidence,
    equation,
    slope,
    predicted,
    cautions,
    sketches: sketchesOf(study, found),
    line,
    report,
  };
}
