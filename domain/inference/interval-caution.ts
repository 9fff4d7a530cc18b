import { listed, listedPieces } from "@/domain/listed";
import { showCount, showLevel } from "@/domain/numbers/display";
import { type Cell, exactCell } from "@/domain/reports/report";
import { isUnavailable } from "@/math";

import { driftCaution } from "./drift-caution";
import { computeInterval } from "./interval-method";
import type { IntervalChoices } from "./interval-working";
import { limitCells, limitsLine } from "./limits";
import { signsOf } from "./signs";
import { PARAMETERS, type Study } from "./study";

export const ZERO_VARIANCE_NOTE =
  "This sample has zero variance: all its values are equal. Its intervals have zero width, and the fit, the tests and the histogram are disabled.";

export interface Caution {
  readonly text: readonly Cell[];
  /** The values that it names: their rows, and words for them such as "rows 3 and 6". */
  readonly outliers?: NamedRows;
}

export interface NamedRows {
  readonly rows: readonly number[];
  readonly name: string;
}

/** A value's row, as in the editor, where blanks and excluded values count too. */
export type Numbering = (index: number) => number;

export type RowNoun = "row" | "value" | "pair";

export function outlierRows(study: Study, rowOf: Numbering, noun: RowNoun): NamedRows | null {
  const rows = signsOf(study).outliers?.indexes.map((index) => rowOf(index));
  if (!rows) {
    return null;
  }
  const numbers = listed(rows.map((row) => showCount(row + 1)));
  return { rows, name: `${noun}${rows.length > 1 ? "s" : ""} ${numbers}` };
}

function outlierText(study: Study, choices: IntervalChoices, { name }: NamedRows): Cell[] {
  const { outliers } = signsOf(study);
  const values = "observed" in study && study.observed?.values;
  if (!outliers || !values) {
    return [];
  }
  const far = outliers.indexes.map((index) => values[index]);
  const [plural, lie, them] = far.length > 1 ? ["s", "lie", "them"] : ["", "lies", "it"];
  const named =
    study.kind === "paired"
      ? [`The difference${plural} in ${name}, `, ...listedPieces(far)]
      : [`${name[0].toUpperCase()}${name.slice(1)}, `, ...listedPieces(far.map(exactCell))];
  const without = computeInterval({ kind: "mean", estimate: outliers.rest }, choices);
  const instead = isUnavailable(without)
    ? []
    : [
        ` Without ${them}: `,
        ...limitsLine(limitCells(without), choices.side, PARAMETERS[study.kind].symbol),
        ".",
      ];
  return [...named, `, ${lie} far from the rest.`, ...instead];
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
  if (!("estimate" in study) || study.estimate.sd > 0 || sigma !== null) {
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
  outliers: NamedRows | null,
): Caution | null {
  const { binary, isSkewed, drift } = signsOf(study);
  const isLow = `the true level may be below ${showLevel(choices.confidence)}`;
  const hasSecondLine = choices.sigma === null;
  const drifting = driftCaution(
    study,
    hasSecondLine ? "use the interval that allows for drift" : isLow,
  );
  if (outliers) {
    const text = outlierText(study, choices, outliers);
    return { text: drift ? [...text, " ", ...drifting] : text, outliers };
  }
  if (drift) {
    return { text: drifting };
  }
  if (isSkewed) {
    const advice = hasSecondLine ? " The interval that allows for skew is safer." : "";
    return { text: [`These values are skewed for their number, so ${isLow}.${advice}`] };
  }
  const asProportion = binary && {
    text: [
      "These are 0s and 1s, so the mean is a proportion. Wilson’s interval holds its level best.",
    ],
  };
  return flatCaution(study, choices.sigma) ?? asProportion;
}
