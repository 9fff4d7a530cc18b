import {
  type DriftIntervals,
  driftIntervalsFor,
  type IntervalWarnings,
  intervalWarnings,
  type Proportion,
} from "@/math";

import { binaryProportion, type Observed, type StudyData } from "./study";

interface Drift {
  readonly serial: number;
  readonly intervalAt: DriftIntervals;
}

/** What the values show, whatever the level. */
export interface Signs extends Omit<IntervalWarnings, "serial"> {
  readonly binary: Proportion | null;
  readonly drift: Drift | null;
}

const NO_SIGNS: Signs = { binary: null, isSkewed: false, outliers: null, drift: null };

/** The interval and the test share the passes over the values. */
const found = new WeakMap<Observed, Signs>();

function findSigns(observed: Observed, mayBeBinary: boolean): Signs {
  const { values, summary } = observed;
  const binary = mayBeBinary ? binaryProportion(observed) : null;
  const { serial, ...shape } = intervalWarnings(values, summary);
  // Groups ask only whether there is drift, and are spared the passes of its interval.
  let intervals: DriftIntervals | undefined;
  const intervalAt: DriftIntervals = (confidence, options) =>
    (intervals ??= driftIntervalsFor(values, summary))(confidence, options);
  const drift = serial === null ? null : { serial, intervalAt };
  return { ...(binary ? NO_SIGNS : shape), binary, drift };
}

export function signsOf(study: StudyData): Signs {
  const observed = "observed" in study ? study.observed : undefined;
  if (!observed) {
    return NO_SIGNS;
  }
  const signs = found.get(observed) ?? findSigns(observed, study.kind === "mean");
  found.set(observed, signs);
  return signs;
}
