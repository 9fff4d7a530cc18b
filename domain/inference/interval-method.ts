import { showCount } from "@/domain/numbers/display";
import { type Cell, countCell, resolvedCell, storable } from "@/domain/reports/report";
import {
  type Alternative,
  differenceInterval,
  type Estimate,
  isUnavailable,
  meanDifference,
  type MeanInterval,
  meanInterval,
  type Outcome,
  type Proportion,
  proportionInterval,
} from "@/math";

import type { Limits } from "./limits";
import type { StudyData } from "./study";

export interface IntervalChoices {
  readonly confidence: number;
  readonly side: Alternative;
  /** The population's SD, where it is known. Only a single mean uses it. */
  readonly sigma: number | null;
}

export interface WorkingStep {
  readonly label: string;
  readonly formula: readonly Cell[];
  readonly value: Cell;
}

export interface MethodResult extends Limits {
  readonly method: string;
  readonly estimate: number;
  /** Null unless the limits are the estimate ± this. */
  readonly margin: number | null;
  readonly working: readonly WorkingStep[];
}

const step = (label: string, value: Cell, ...formula: Cell[]): WorkingStep => ({
  label,
  formula: formula.map(storable),
  value: storable(value),
});

export function dfCell(df: number): Cell {
  return Number.isInteger(df) ? countCell(df) : df;
}

function criticalStep(
  { critical, df }: Pick<MeanInterval, "critical" | "df">,
  { confidence, side }: IntervalChoices,
): WorkingStep {
  const isTwoSided = side === "twoSided";
  const area = isTwoSided ? "1 − α/2" : "1 − α";
  const p = Number((isTwoSided ? (1 + confidence) / 2 : confidence).toPrecision(12));
  return df === Infinity
    ? step("Critical z", critical, `z(${area}) = z(${p})`)
    : step("Critical t", critical, `t(${area}, df) = t(${p}, `, dfCell(df), ")");
}

function withMargin(
  interval: MeanInterval,
  choices: IntervalChoices,
  start: Pick<MethodResult, "method" | "estimate" | "working">,
): MethodResult {
  const { lower, upper, margin, critical, standardError, df } = interval;
  const product = `${df === Infinity ? "z" : "t"} × standard error = `;
  return {
    ...start,
    lower,
    upper,
    margin,
    resolution: margin,
    working: [
      ...start.working,
      criticalStep(interval, choices),
      step("Margin", margin, product, critical, " × ", standardError),
    ],
  };
}

function forOneMean(estimate: Estimate, choices: IntervalChoices): Outcome<MethodResult> {
  const { confidence, side, sigma } = choices;
  const { n, mean } = estimate;
  const sd = sigma ?? estimate.sd;
  const interval = meanInterval({ n, mean, sd }, confidence, { side, sigmaKnown: sigma !== null });
  if (isUnavailable(interval)) {
    return interval;
  }
  const error = step(
    "Standard error",
    interval.standardError,
    `${sigma === null ? "s" : "σ"} / √n = `,
    sd,
    ` / √${showCount(n)}`,
  );
  const df = step("Degrees of freedom", countCell(n - 1), `n − 1 = ${showCount(n)} − 1`);
  return withMargin(interval, choices, {
    method: sigma === null ? "Student’s t" : "z, with σ known",
    estimate: mean,
    working: sigma === null ? [error, df] : [error],
  });
}

function forTwoMeans(
  [a, b]: readonly [Estimate, Estimate],
  choices: IntervalChoices,
): Outcome<MethodResult> {
  const interval = differenceInterval([a, b], choices.confidence, choices);
  if (isUnavailable(interval)) {
    return interval;
  }
  const { standardError, margin } = interval;
  return withMargin(interval, choices, {
    method: "Welch’s t",
    estimate: meanDifference([a, b]),
    working: [
      ...[a, b].map(({ n, mean, sd }, i) =>
        step(
          `Mean ${i + 1}`,
          resolvedCell(mean, margin),
          `n${i + 1} = ${showCount(n)}, s${i + 1} = `,
          sd,
        ),
      ),
      step("Standard error", standardError, "√(s1²/n1 + s2²/n2)"),
      step("Degrees of freedom", dfCell(interval.df), "Welch–Satterthwaite"),
    ],
  });
}

function forProportion(proportion: Proportion, choices: IntervalChoices): Outcome<MethodResult> {
  const interval = proportionInterval(proportion, choices.confidence, choices);
  if (isUnavailable(interval)) {
    return interval;
  }
  const { successes, n } = proportion;
  const { lower, upper, critical } = interval;
  const square = critical ** 2;
  const halfWidth =
    (critical * Math.sqrt((successes * (n - successes)) / n + square / 4)) / (n + square);
  return {
    method: "Wilson’s score",
    estimate: successes / n,
    lower,
    upper,
    margin: null,
    resolution: halfWidth,
    working: [
      criticalStep({ critical, df: Infinity }, choices),
      step(
        "Centre",
        resolvedCell((successes + square / 2) / (n + square), halfWidth),
        "(x + z²/2) / (n + z²)",
      ),
      step("Half-width", halfWidth, "z·√(x(n − x)/n + z²/4) / (n + z²)"),
    ],
  };
}

/** The study's main interval, with its working. */
export function computeInterval(study: StudyData, choices: IntervalChoices): Outcome<MethodResult> {
  switch (study.kind) {
    case "mean":
      return forOneMean(study.estimate, choices);
    case "paired":
      return forOneMean(study.estimate, { ...choices, sigma: null });
    case "independent":
      return forTwoMeans(study.pair, choices);
    case "proportion":
      return forProportion(study.proportion, choices);
  }
}
