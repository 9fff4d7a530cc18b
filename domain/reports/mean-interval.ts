import { type IntervalWarning, intervalWarning, type MeanInterval, type Summary } from "@/math";

import { showCount, showFigure, showLevel } from "@/domain/numbers/display";
import { meanCell, ZERO_VARIANCE_NOTE } from "./descriptives";
import { showCell } from "./report";

export interface WorkingStep {
  readonly label: string;
  readonly formula: string | null;
  readonly value: string;
}

export interface IntervalWording {
  readonly limits: string;
  readonly plusMinus: string;
  readonly meaning: string;
  readonly reportLine: string;
  readonly working: readonly WorkingStep[];
}

const WARNING_CAUSES: Record<IntervalWarning, string> = {
  skew: "This sample is skewed for its size",
  outlier: "One value lies far from the rest",
};

export function intervalCaution(summary: Summary, confidence: number): string | null {
  if (summary.min === summary.max) {
    return ZERO_VARIANCE_NOTE;
  }
  const warning = intervalWarning(summary);
  return (
    warning &&
    `${WARNING_CAUSES[warning]}, so the interval’s true level may not be ${showLevel(confidence)}. Look at the values before you report it.`
  );
}

export function showLimits({ lower, upper, margin }: MeanInterval, decimals: number): string {
  return `[${showFigure(lower, decimals, margin)}, ${showFigure(upper, decimals, margin)}]`;
}

interface IntervalFacts {
  readonly name: string;
  readonly summary: Summary;
  readonly interval: MeanInterval;
  readonly confidence: number;
}

export function intervalWording(
  { name, summary, interval, confidence }: IntervalFacts,
  decimals: number,
): IntervalWording {
  const level = showLevel(confidence);
  const n = showCount(summary.n);
  const df = showCount(interval.df);
  const mean = showCell(meanCell(summary, interval.margin), decimals);
  const limits = showLimits(interval, decimals);
  const [sd, error, critical, margin] = [
    summary.sd,
    interval.standardError,
    interval.critical,
    interval.margin,
  ].map((value) => showFigure(value, decimals));
  const plusMinus = `${mean} ± ${margin}`;
  return {
    limits,
    plusMinus,
    meaning: `Of intervals built this way from random samples of a normal population, ${level} contain that population’s true mean.`,
    reportLine: `${name}: mean ${mean}, ${level} CI ${limits}, n = ${n}`,
    working: [
      { label: "Standard deviation, s", formula: null, value: sd },
      { label: "Sample size, n", formula: null, value: n },
      { label: "Standard error", formula: `s / √n = ${sd} / √${n}`, value: error },
      { label: "Degrees of freedom", formula: `n − 1 = ${n} − 1`, value: df },
      {
        label: "Critical t",
        formula: `t(1 − α/2, df) = t(${((1 + confidence) / 2).toFixed(3)}, ${interval.df})`,
        value: critical,
      },
      { label: "Margin", formula: `t × standard error = ${critical} × ${error}`, value: margin },
      { label: "Interval", formula: `mean ± margin = ${plusMinus}`, value: limits },
    ],
  };
}
