import { criticalT } from "../distributions/student";
import { farthestValue } from "../sample/farthest-value";
import { summarize, type Summary } from "../sample/summary";
import { isUnavailable } from "../unavailable";

// Chosen by simulation; see docs/mean-interval.md.
/** Grubbs' level for the farthest value, and for the next two. */
const LEVELS = [0.01, 0.001, 0.001];
const LEAST_SHARE = 0.2;
/** A value with less of the sum of squares cannot hide one that has `LEAST_SHARE`. */
const LEAST_HIDING_SHARE = 0.1;
const LEAST_REST = 3;

export interface Outliers {
  /** In order. */
  readonly indexes: readonly number[];
  readonly rest: Summary;
  /** The other values, in their order. */
  readonly others: Float64Array;
}

/** The farthest value's share of the sum of squares. */
function farthestShare({ n, mean, sd, min, max }: Summary): number {
  return (Math.max(max - mean, mean - min) / sd) ** 2 / (n - 1);
}

function grubbsShare(n: number, level: number): number {
  const t = criticalT(n - 2, 1 - level / n, level / n);
  return (((n - 1) / n) * t * t) / (n - 2 + t * t);
}

/** Sets the farthest of the others aside too. */
function withFarthest({ indexes, others, rest }: Outliers): Outliers | null {
  const place = farthestValue(others, rest);
  const index = indexes.reduce((moved, taken) => (taken <= moved ? moved + 1 : moved), place);
  const left = new Float64Array(others.length - 1);
  left.set(others.subarray(0, place));
  left.set(others.subarray(place + 1), place);
  const summary = summarize(left);
  return isUnavailable(summary)
    ? null
    : { indexes: [...indexes, index].sort((a, b) => a - b), others: left, rest: summary };
}

/**
 * Up to three values, by Rosner's (1983) rule: the farthest is set aside in turn, and one that
 * stands out then makes outliers of those before it.
 */
export function findOutliers(values: readonly number[], summary: Summary): Outliers | null {
  let found: Outliers | null = null;
  let taken: Outliers | null = null;
  for (const [step, level] of LEVELS.entries()) {
    const rest: Summary = taken?.rest ?? summary;
    const [n, share] = [rest.n, farthestShare(rest)];
    if (n - 1 < Math.max(LEAST_REST, step + 2) || !(share > LEAST_HIDING_SHARE)) {
      break;
    }
    taken = withFarthest(taken ?? { indexes: [], others: new Float64Array(values), rest });
    // Beside equal values anything stands out, as the two 4s among a rating's 5s would.
    if (!taken || (step > 0 && taken.rest.sd === 0)) {
      break;
    }
    found = share > Math.max(grubbsShare(n, level), LEAST_SHARE) ? taken : found;
  }
  return found;
}
