import { showCount, showLevel } from "@/domain/numbers/display";
import { ZERO_VARIANCE_NOTE } from "@/domain/reports/descriptives";
import { type Cell, exactCell } from "@/domain/reports/report";
import type { rowNoun } from "@/domain/tables/column";
import {
  farthestValue,
  intervalWarning,
  isUnavailable,
  type Outcome,
  type Proportion,
  summarize,
  type Summary,
} from "@/math";

import { computeInterval, type IntervalChoices } from "./interval-method";
import { limitCells, limitsLine } from "./limits";
import { binaryProportion, PARAMETERS, type Study } from "./study";

export interface Caution {
  readonly text: readonly Cell[];
  /** The row of the value that the caution names. */
  readonly outlier?: number;
}

/** A value's row, as in the editor, where blanks and excluded values count too. */
export type Numbering = (index: number) => number;

export type RowNoun = ReturnType<typeof rowNoun>;

/** What the values show, whatever the level. Finding it takes passes over them. */
export interface Signs {
  readonly binary: Proportion | null;
  readonly isSkewed: boolean;
  readonly outlier: {
    readonly row: number;
    readonly noun: RowNoun;
    readonly value: number;
    readonly rest: Outcome<Summary>;
  } | null;
}

export function signsOf(study: Study, rowOf: Numbering, noun: RowNoun): Signs {
  const observed = "observed" in study ? study.observed : undefined;
  const binary = observed && study.kind === "mean" ? binaryProportion(observed) : null;
  const warning = observed && !binary ? intervalWarning(observed.summary) : null;
  if (!observed || warning !== "outlier") {
    return { binary, isSkewed: warning === "skew", outlier: null };
  }
  const { values, summary } = observed;
  const index = farthestValue(values, summary);
  const rest = summarize(values.slice(0, index).concat(values.slice(index + 1)));
  return {
    binary,
    isSkewed: false,
    outlier: { row: rowOf(index), noun, value: values[index], rest },
  };
}

function outlierCaution(
  study: Study,
  choices: IntervalChoices,
  { row, noun, value, rest }: NonNullable<Signs["outlier"]>,
): Caution {
  const without = isUnavailable(rest)
    ? rest
    : computeInterval({ kind: "mean", estimate: rest }, choices);
  const isPaired = study.kind === "paired";
  const named: Cell[] = isPaired
    ? ["One difference, ", value]
    : [`${noun === "row" ? "Row" : "Value"} ${showCount(row + 1)}, `, exactCell(value)];
  const instead = isUnavailable(without)
    ? []
    : [
        " Without it: ",
        ...limitsLine(limitCells(without), choices.side, PARAMETERS[study.kind].symbol),
        ".",
      ];
  return {
    text: [...named, ", lies far from the rest.", ...instead],
    outlier: isPaired ? undefined : row,
  };
}

function flatCaution(study: Study, sigma: number | null): Caution | null {
  if (study.kind === "independent") {
    const flat = study.pair.filter(({ sd }) => sd === 0).length;
    const texts = [
      "One sample has zero variance, so the interval rests on the other alone.",
      "Both samples have zero variance, so the interval has zero width and there is no test.",
    ];
    return flat === 0 ? null : { text: [texts[flat - 1]] };
  }
  if (study.kind === "proportion" || study.estimate.sd > 0 || sigma !== null) {
    return null;
  }
  const cause = study.kind === "paired" ? "All the differences are equal" : "The SD is 0";
  const isSample = study.kind === "mean" && study.observed;
  return {
    text: [
      isSample
        ? ZERO_VARIANCE_NOTE
        : `${cause}, so the interval has zero width and there is no test.`,
    ],
  };
}

/** Why the interval may not hold its level, where the data give a sign. */
export function intervalCaution(
  study: Study,
  choices: IntervalChoices,
  { binary, isSkewed, outlier }: Signs,
): Caution | null {
  if (outlier) {
    return outlierCaution(study, choices, outlier);
  }
  if (isSkewed) {
    const advice = choices.sigma === null ? " The interval that allows for skew is safer." : "";
    return {
      text: [
        `These values are skewed for their number, so the true level may be below ${showLevel(choices.confidence)}.${advice}`,
      ],
    };
  }
  const asProportion = binary && {
    text: [
      "These are 0s and 1s, so the mean is a proportion. Wilson’s interval holds its level best.",
    ],
  };
  return flatCaution(study, choices.sigma) ?? asProportion;
}
