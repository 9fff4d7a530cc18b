import type { Cell } from "@/domain/reports/report";
import {
  type Interval,
  isUnavailable,
  type Outcome,
  proportionInterval,
  skewInterval,
  waldInterval,
} from "@/math";

import type { Signs } from "./interval-caution";
import { computeInterval, type IntervalChoices } from "./interval-method";
import { limitCells, type Limits, proportionCells } from "./limits";
import type { Study } from "./study";

const TEXTBOOK = "Textbook p̂ ± z·SE";

interface NamedLimits {
  readonly label: string;
  readonly cells: readonly [Cell, Cell];
}

interface Leading extends Pick<Limits, "resolution">, Pick<Signs, "binary"> {
  /** The study as the user gave it. For 0s and 1s it is not the one that leads. */
  readonly given: Study;
}

/** The intervals that stand under the leading one. */
export function otherIntervals(
  study: Study,
  choices: IntervalChoices,
  { resolution, binary, given }: Leading,
): NamedLimits[] {
  const { confidence, side, sigma } = choices;
  const named = (
    label: string,
    interval: Outcome<Interval>,
    cellsOf = limitCells,
  ): NamedLimits[] =>
    isUnavailable(interval) ? [] : [{ label, cells: cellsOf({ ...interval, resolution }) }];
  if (study.kind === "proportion") {
    return [
      ...(given === study ? [] : named("Student’s t", computeInterval(given, choices))),
      ...named(TEXTBOOK, waldInterval(study.proportion, confidence, { side }), proportionCells),
    ];
  }
  if (binary) {
    const wilson = proportionInterval(binary, confidence, { side });
    return [
      ...named("As a proportion (Wilson)", wilson, proportionCells),
      ...named(TEXTBOOK, waldInterval(binary, confidence, { side }), proportionCells),
    ];
  }
  const observed = study.kind === "independent" ? undefined : study.observed;
  const allowsForSkew = observed && sigma === null && observed.summary.sd > 0;
  return allowsForSkew
    ? named("Allowing for skew", skewInterval(observed.summary, confidence, { side }))
    : [];
}
