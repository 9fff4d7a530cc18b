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
}

/** The farthest value's share of the sum of squares. */
function farthestShare({ n, mean, sd, min, max }: Summary): number {
  return (Math.max(max - mean, mean - min) / sd) ** 2 / (n - 1);
}

function grubbsShare(n: number, level: number): number {
  const t = criticalT(n - 2, 1 - level / n, level / n);
  return (((n - 1) / n) * t * t) / (n - 2 + t * t);
}

/** Where these values first stand, each index taken once. */
function indexesOf(values: readonly number[], chosen: readonly number[]): number[] {
  const latest = new Map<number, number>();
  return chosen
    .map((value) => {
      const index = values.indexOf(value, (latest.get(value) ?? -1) + 1);
      latest.set(value, index);
      return index;
    })
    .sort((a, b) => a - b);
}

/** Takes the farthest value out. The last takes its place, which spares a copy. */
function takeFarthest(pool: number[], summary: Summary): number {
  const place = farthestValue(pool, summary);
  const value = pool[place];
  pool[place] = pool[pool.length - 1];
  pool.pop();
  return value;
}

/**
 * Up to three values, by Rosner's (1983) rule: the farthest is set aside in turn, and one that
 * stands out then makes outliers of those before it.
 */
export function findOutliers(values: readonly number[], summary: Summary): Outliers | null {
  const taken: number[] = [];
  let found: { far: number[]; rest: Summary } | undefined;
  let pool: number[] | undefined;
  let rest = summary;
  for (const [step, level] of LEVELS.entries()) {
    const [n, share] = [rest.n, farthestShare(rest)];
    if (n - 1 < Math.max(LEAST_REST, step + 2) || !(share > LEAST_HIDING_SHARE)) {
      break;
    }
    pool ??= values.slice();
    taken.push(takeFarthest(pool, rest));
    const without = summarize(pool);
    // Beside equal values anything stands out, as the two 4s among a rating's 5s would.
    if (isUnavailable(without) || (step > 0 && without.sd === 0)) {
      break;
    }
    rest = without;
    found =
      share > Math.max(grubbsShare(n, level), LEAST_SHARE) ? { far: [...taken], rest } : found;
  }
  return found ? { indexes: indexesOf(values, found.far), rest: found.rest } : null;
}
