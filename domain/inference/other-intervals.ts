import type { Cell } from "@/domain/reports/report";
import {
  type Interval,
  isUnavailable,
  type Outcome,
  proportionInterval,
  skewInterval,
  type Summary,
  waldInterval,
} from "@/math";

import { computeInterval } from "./interval-method";
import type { IntervalChoices } from "./interval-working";
import { limitCells, type Limits, proportionCells } from "./limits";
import { signsOf } from "./signs";
import type { Study } from "./study";

const TEXTBOOK = "Textbook x/n ± z·SE";
export const FOR_DRIFT = "Allowing for drift";

interface NamedLimits {
  readonly label: string;
  readonly cells: readonly [Cell, Cell];
}

interface Leading extends Pick<Limits, "resolution"> {
  /** The study as the user gave it. For 0s and 1s it is not the one that leads. */
  readonly given: Study;
}

function withinZeroAndOne(interval: Outcome<Interval>): Outcome<Interval> {
  return isUnavailable(interval)
    ? interval
    : { lower: Math.max(0, interval.lower), upper: Math.min(1, interval.upper) };
}

function skewableSummary(study: Study, sigma: number | null): Summary | null {
  const summary = "observed" in study ? study.observed?.summary : undefined;
  return summary && summary.sd > 0 && sigma === null && !signsOf(study).outliers ? summary : null;
}

/** The intervals that stand under the leading one. An interval for the mean has one at most. */
export function otherIntervals(
  study: Study,
  choices: IntervalChoices,
  { resolution, given }: Leading,
): NamedLimits[] {
  const { confidence, side, sigma } = choices;
  const { binary, drift } = signsOf(given);
  const named = (
    label: string,
    interval: Outcome<Interval>,
    cellsOf = limitCells,
  ): NamedLimits[] =>
    isUnavailable(interval) ? [] : [{ label, cells: cellsOf({ ...interval, resolution }) }];
  if (drift) {
    const interval = drift.intervalAt(confidence, { side });
    if (study.kind === "proportion") {
      return named(FOR_DRIFT, withinZeroAndOne(interval), proportionCells);
    }
    return sigma === null ? named(FOR_DRIFT, interval) : [];
  }
  if (study.kind === "proportion") {
    return [
      ...(given === study ? [] : named("Student’s t", computeInterval(given, choices))),
      ...named(TEXTBOOK, waldInterval(study.proportion, confidence, { side }), proportionCells),
    ];
  }
  if (study.kind === "twoProportions") {
    return named("Textbook p1 − p2 ± z·SE", waldInterval(study.pair, confidence, { side }));
  }
  if (binary) {
    const wilson = proportionInterval(binary, confidence, { side });
    return named("As a proportion (Wilson)", wilson, proportionCells);
  }
  const summary = skewableSummary(study, sigma);
  return summary ? named("Allowing for skew", skewInterval(summary, confidence, { side })) : [];
}
