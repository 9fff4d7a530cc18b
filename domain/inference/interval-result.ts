import { type IntervalPlot, spreadOf } from "@/domain/charts/interval-layout";
import { showLevel } from "@/domain/numbers/display";
import { CONFIDENCE_LEVELS } from "@/domain/records/settings";
import { sigmaFact } from "@/domain/reports/qualifiers";
import { type Cell, countCell, exactCell, type Report, tableOf } from "@/domain/reports/report";
import { meanCell } from "@/domain/reports/rounding-noise";
import { type Alternative, isUnavailable, type Outcome, type Proportion } from "@/math";

import { driftFacts } from "./drift-caution";
import {
  type Caution,
  intervalCaution,
  type NamedRows,
  type Numbering,
  outlierRows,
  type RowNoun,
} from "./interval-caution";
import { computeInterval } from "./interval-method";
import type { IntervalChoices, MethodResult, WorkingStep } from "./interval-working";
import { limitCells, limitsLine, marginCell, proportionCells } from "./limits";
import { FOR_DRIFT, otherIntervals } from "./other-intervals";
import { signsOf } from "./signs";
import { headlineOf, PARAMETERS, reportLine, type Study } from "./study";

export const SIDE_NAMES: Record<Alternative, string> = {
  twoSided: "Two-sided",
  greater: "Lower bound",
  less: "Upper bound",
};

/** All that the card, the chart and the report say of an interval. */
export interface IntervalResult {
  readonly title: string;
  /** Such as "95% confidence interval". */
  readonly label: string;
  readonly limits: readonly Cell[];
  readonly estimate: readonly Cell[];
  /** n and the SD, in one line. */
  readonly basis: readonly Cell[];
  /** Other intervals for the same thing, each a quiet line under the main one. */
  readonly others: readonly { readonly label: string; readonly limits: readonly Cell[] }[];
  readonly caution: Caution | null;
  readonly method: string;
  readonly meaning: string;
  readonly working: readonly WorkingStep[];
  readonly line: readonly Cell[];
  readonly plot: IntervalPlot;
  readonly report: Report;
}

function outOf({ successes, n }: Proportion): Cell[] {
  return [countCell(successes), " of ", countCell(n)];
}

function basisOf(study: Study, sigma: number | null): Cell[] {
  if (study.kind === "proportion") {
    return outOf(study.proportion);
  }
  if (study.kind === "twoProportions") {
    return [...outOf(study.pair[0]), " and ", ...outOf(study.pair[1])];
  }
  if (study.kind === "independent") {
    return ["n\u00a0", countCell(study.pair[0].n), " and ", countCell(study.pair[1].n)];
  }
  const { n, sd } = study.estimate;
  return [
    "n\u00a0",
    countCell(n),
    ...(sigma === null ? [" · s\u00a0", sd] : [" · σ\u00a0", exactCell(sigma)]),
  ];
}

function meaningOf({ kind }: Study, level: string): string {
  const isOfCounts = kind === "proportion" || kind === "twoProportions";
  const premise = isOfCounts ? ", about" : " of a normal population,";
  return `Of intervals built this way from random samples${premise} ${level} contain the true ${PARAMETERS[kind].noun}.`;
}

function plotOf(
  study: Study,
  choices: IntervalChoices,
  { estimate, data }: Pick<IntervalPlot, "estimate" | "data">,
): IntervalPlot {
  const confidences = [...new Set([...CONFIDENCE_LEVELS, choices.confidence])].sort(
    (a, b) => a - b,
  );
  const levels = confidences.flatMap((confidence) => {
    const found = computeInterval(study, { ...choices, confidence });
    if (isUnavailable(found)) {
      return [];
    }
    const { side } = choices;
    return {
      confidence,
      lower: side === "less" ? null : found.lower,
      upper: side === "greater" ? null : found.upper,
    };
  });
  return {
    kind: "interval",
    title: PARAMETERS[study.kind].label,
    estimate,
    levels,
    confidence: choices.confidence,
    data,
  };
}

interface ReportParts extends Pick<IntervalResult, "caution" | "plot"> {
  readonly main: MethodResult;
  readonly rows: Cell[][];
  readonly headline: Cell[];
}

function comparisonTitle({ kind, compared }: Study): string {
  return compared ? "Comparison" : `Interval for the ${PARAMETERS[kind].noun}`;
}

function reportOf(
  study: Study,
  choices: IntervalChoices,
  { main, rows, headline, caution, plot }: ReportParts,
): Report {
  const { confidence, side, sigma } = choices;
  const isComparison = study.kind === "paired" || "pair" in study;
  const known = sigmaFact(sigma);
  return {
    kind: isComparison ? "comparison" : "intervals",
    title: isComparison ? comparisonTitle(study) : "Intervals",
    sources: study.sources,
    settings: {
      confidence,
      side,
      ...(sigma !== null && { sigma }),
      ...(isComparison && { paired: study.kind === "paired" }),
    },
    params: [
      ...study.facts,
      [
        "Confidence",
        showLevel(confidence) + (side === "twoSided" ? "" : `, ${SIDE_NAMES[side].toLowerCase()}`),
      ],
      ...known,
      ...driftFacts(study),
    ],
    headline: headlineOf(study, known, headline),
    tables: [
      tableOf("", ["Parameter", "Estimate", "Lower", "Upper"], rows),
      tableOf(
        "",
        [`Working, ${main.method}`, "Value"],
        main.working.map(({ label, value }) => [label, value]),
      ),
    ],
    charts: [plot],
    ...(caution && { caution: [...caution.text] }),
    notes: [],
  };
}

/** What does not depend on the choices, and takes a pass over the values. */
export interface IntervalContext {
  readonly data: IntervalPlot["data"];
  readonly outliers: NamedRows | null;
}

export function intervalContext(
  study: Study,
  rowOf: Numbering,
  noun: RowNoun = "value",
): IntervalContext {
  const observed = "observed" in study ? study.observed : undefined;
  return {
    data: observed ? spreadOf(observed.values, observed.summary) : null,
    outliers: outlierRows(study, rowOf, noun),
  };
}

function estimateCell(study: Study, { estimate, resolution }: MethodResult): Cell {
  const sizes = study.kind === "independent" ? study.pair.map(({ mean }) => Math.abs(mean)) : [0];
  const size = Math.max(...sizes);
  const extent = ("observed" in study && study.observed?.summary) || { min: -size, max: size };
  return meanCell({ ...extent, mean: estimate }, resolution);
}

/**
 * The mean of 0s and 1s is a proportion. It stays a mean where the user gave σ, and where the
 * values are all equal, since zero variance is specified to give zero width.
 */
function leadingStudy(study: Study, { sigma }: IntervalChoices): Study {
  const { binary } = signsOf(study);
  const hasBoth = binary && binary.successes > 0 && binary.successes < binary.n;
  return hasBoth && sigma === null ? { ...study, kind: "proportion", proportion: binary } : study;
}

export function intervalResult(
  given: Study,
  choices: IntervalChoices,
  { data, outliers }: IntervalContext,
): Outcome<IntervalResult> {
  const study = leadingStudy(given, choices);
  const main = computeInterval(study, choices);
  if (isUnavailable(main)) {
    return main;
  }
  const { symbol, noun, label } = PARAMETERS[study.kind];
  const { side, sigma } = choices;
  const level = showLevel(choices.confidence);
  const estimate = estimateCell(study, main);
  const cells = study.kind === "proportion" ? proportionCells(main) : limitCells(main);
  const limits = limitsLine(cells, side, symbol);
  const others = otherIntervals(study, choices, { ...main, given });
  const kindOfLimits = side === "twoSided" ? "CI" : SIDE_NAMES[side].toLowerCase();
  const headline = [`${level} ${kindOfLimits} `, ...limits, study === given ? "" : " (Wilson)"];
  const shared = {
    caution: intervalCaution(given, choices, outliers),
    plot: plotOf(study, choices, { estimate: main.estimate, data }),
  };
  const rows = [{ label, cells }, ...others].map((row) => [row.label, estimate, ...row.cells]);
  const report = reportOf(given, choices, { ...shared, main, rows, headline });
  const forDrift = others.flatMap((other) =>
    other.label === FOR_DRIFT
      ? [", allowing for drift ", ...limitsLine(other.cells, side, symbol)]
      : [],
  );
  return {
    ...shared,
    title: `Interval for the ${noun}`,
    label: side === "twoSided" ? `${level} confidence interval` : `${level} ${kindOfLimits}`,
    limits,
    estimate:
      side === "twoSided" && main.margin !== null
        ? [estimate, " ± ", marginCell(main.margin, main.estimate)]
        : [`${noun} `, estimate],
    basis: [...basisOf(study, sigma), ` · ${main.method}`],
    others: others.map((other) => ({
      label: other.label,
      limits: limitsLine(other.cells, side, symbol),
    })),
    method: main.method,
    meaning: meaningOf(study, level),
    working: main.working,
    line: reportLine(study, report, [`${noun} `, estimate, ", ", ...headline, ...forDrift]),
    report,
  };
}
