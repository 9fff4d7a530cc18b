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

interface Remaining {
  readonly values: readonly number[];
  readonly summary: Summary;
}

export interface Outliers {
  /** In order. */
  readonly indexes: readonly number[];
  readonly rest: Remaining;
}

/** The farthest value's share of the sum of squares. */
function farthestShare({ n, mean, sd, min, max }: Summary): number {
  return (Math.max(max - mean, mean - min) / sd) ** 2 / (n - 1);
}

function grubbsShare(n: number, level: number): number {
  const t = criticalT(n - 2, 1 - level / n, level / n);
  return (((n - 1) / n) * t * t) / (n - 2 + t * t);
}

/** On Hermes, `concat` and `splice` take several times as long. */
function allBut(values: readonly number[], place: number): number[] {
  const others = new Array<number>(values.length - 1);
  for (let i = 0, n = +others.length; i < n; i++) {
    others[i] = values[i < place ? i : i + 1];
  }
  return others;
}

/**
 * Up to three values, by Rosner's (1983) rule: the farthest is set aside in turn, and one that
 * stands out then makes outliers of those before it.
 */
export function findOutliers(values: readonly number[], summary: Summary): Outliers | null {
  let found: Outliers | null = null;
  let { indexes, rest }: Outliers = { indexes: [], rest: { values, summary } };
  for (const [step, level] of LEVELS.entries()) {
    const { n } = rest.summary;
    const share = farthestShare(rest.summary);
    if (n - 1 < Math.max(LEAST_REST, step + 2) || !(share > LEAST_HIDING_SHARE)) {
      break;
    }
    const place = farthestValue(rest.values, rest.summary);
    const others = allBut(rest.values, place);
    const without = summarize(others);
    // Beside equal values anything stands out, as the two 4s among a rating's 5s would.
    if (isUnavailable(without) || (step > 0 && without.sd === 0)) {
      break;
    }
    const index = indexes.reduce((at, earlier) => (earlier <= at ? at + 1 : at), place);
    indexes = [...indexes, index].sort((a, b) => a - b);
    rest = { values: others, summary: without };
    found = share > Math.max(grubbsShare(n, level), LEAST_SHARE) ? { indexes, rest } : found;
  }
  return found;
}
