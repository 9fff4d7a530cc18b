import type { Summary } from "../sample/summary";
import { isUnavailable } from "../unavailable";
import { driftTestWith } from "./drift";
import { findOutliers, type Outliers } from "./outliers";
import { skewnessError } from "./shape-errors";

// Chosen by simulation; see docs/mean-interval.md.
const SKEWNESS_Z_LIMIT = 2.1;
/** Cochran's rule: the interval holds its level once n > 25·G1². */
const COCHRAN_FACTOR = 25;
const DRIFT_LEAST_SIZE = 10;
const DRIFT_LEVEL = 0.01;
const LEAST_SERIAL = 0.1;

export interface IntervalWarnings {
  readonly outliers: Outliers | null;
  /** The serial correlation, where the values drift or cluster. */
  readonly serial: number | null;
  readonly isSkewed: boolean;
}

function isSorted(values: ArrayLike<number>): boolean {
  const direction = values[0] < values[values.length - 1] ? 1 : -1;
  let i = 1;
  while (i < values.length && direction * (values[i] - values[i - 1]) >= 0) {
    i++;
  }
  return i === values.length;
}

/** Sorted values have lost the order in which they came, and so say nothing of drift. */
function evidentSerial(values: ArrayLike<number>, summary: Summary): number | null {
  if (values.length < DRIFT_LEAST_SIZE || isSorted(values)) {
    return null;
  }
  const test = driftTestWith(values, summary);
  return !isUnavailable(test) && test.p < DRIFT_LEVEL && test.statistic > LEAST_SERIAL
    ? test.statistic
    : null;
}

function isTooSkewed({ n, skewness }: Summary): boolean {
  return (
    skewness !== null &&
    Math.abs(skewness) > SKEWNESS_Z_LIMIT * skewnessError(n) &&
    n < COCHRAN_FACTOR * skewness ** 2
  );
}

/** Why the mean interval may not reach its stated level. Outliers pass neither for skew nor for drift. */
export function intervalWarnings(values: readonly number[], summary: Summary): IntervalWarnings {
  const outliers = findOutliers(values, summary);
  const serial = evidentSerial(values, summary);
  const isTheirDoing =
    serial !== null && outliers && evidentSerial(outliers.others, outliers.rest) === null;
  return {
    outliers,
    serial: isTheirDoing ? null : serial,
    isSkewed: !outliers && isTooSkewed(summary),
  };
}
