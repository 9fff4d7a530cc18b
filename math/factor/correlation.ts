import { asStage, runToEnd } from "../steps";
import {
  isUnavailable,
  NOT_FINITE,
  TOO_FEW,
  type Unavailable,
  ZERO_VARIANCE,
} from "../unavailable";
import { fewLevels, type Levels, levelSteps } from "./levels";
import { type Blamed, pearsonOfPair, pearsonSteps } from "./pearson-matrix";
import { MOST_ANSWERS, polychoricOfPair } from "./polychoric";
import { ranksWithout, spearmanOfPair } from "./spearman";

export const CORRELATION_KINDS = ["pearson", "spearman", "polychoric"] as const;

export type CorrelationKind = (typeof CORRELATION_KINDS)[number];

export interface CorrelationOptions {
  readonly kind?: CorrelationKind;
  /** Each pair uses all the rows that it has, and not only the complete ones. */
  readonly pairwise?: boolean;
}

export interface Correlation {
  readonly matrix: number[][];
  /** The least of any pair. */
  readonly n: number;
  /** The pairs whose 2 × 2 table had an empty cell, and was corrected. */
  readonly corrected: readonly (readonly [number, number])[];
}

export const TOO_MANY_ANSWERS: Unavailable = {
  unavailable: `more than ${MOST_ANSWERS} different answers`,
};

type Columns = readonly ArrayLike<number>[];
/** The rows that each column lacks. */
type Blanks = readonly (readonly number[])[];
type Work = Generator<number, Correlation | Blamed>;

interface PairEstimate<T> {
  /** What column `i` brings to its pair with `j`, with which it shares `n` rows. */
  readonly side: (i: number, j: number, n: number) => T;
  readonly estimate: (x: T, y: T) => { r: number; isCorrected?: boolean } | Blamed;
}

const LEAST_ROWS = 3;

/** The rows that are blank or infinite. */
function gapsOf(column: ArrayLike<number>): number[] {
  const rows: number[] = [];
  for (let i = 0, n = column.length; i < n; i++) {
    if (column[i] * 0 !== 0) {
      rows.push(i);
    }
  }
  return rows;
}

/** The values of `x` in the rows that `y` has too. */
function shared(x: ArrayLike<number>, y: ArrayLike<number>): Float64Array {
  const values = new Float64Array(x.length);
  let count = 0;
  for (let i = 0, n = x.length; i < n; i++) {
    const value = x[i];
    const other = y[i];
    if (value === value && other === other) {
      values[count++] = value;
    }
  }
  return values.subarray(0, count);
}

function* completeRows(columns: Columns, blanks: Blanks): Generator<number, Columns> {
  const marks = new Array<number>(columns[0].length).fill(0);
  for (const rows of blanks) {
    rows.forEach((row) => (marks[row] = NaN));
    yield 0;
  }
  const kept: Float64Array[] = [];
  for (const column of columns) {
    kept.push(shared(column, marks));
    yield 0;
  }
  return kept;
}

function sharedCount(column: ArrayLike<number>, own: Blanks[0], partners: Blanks[0]): number {
  let count = column.length - own.length;
  for (let i = 0, n = partners.length; i < n; i++) {
    count -= column[partners[i]] * 0 === 0 ? 1 : 0;
  }
  return count;
}

function* eachPair<T>(columns: Columns, blanks: Blanks, { side, estimate }: PairEstimate<T>): Work {
  const k = columns.length;
  const matrix = columns.map(() => new Array<number>(k).fill(1));
  const corrected: [number, number][] = [];
  let n = columns[0].length;
  for (let j = 1, done = 0; j < k; j++) {
    for (let i = 0; i < j; i++) {
      const rows = sharedCount(columns[i], blanks[i], blanks[j]);
      n = Math.min(n, rows);
      yield (2 * done++) / (k * (k - 1));
      const pair: ReturnType<typeof estimate> =
        n < LEAST_ROWS ? TOO_FEW : estimate(side(i, j, rows), side(j, i, rows));
      if (isUnavailable(pair)) {
        return { ...pair, variables: pair.variables?.[0] === 1 ? [j, i] : [i, j] };
      }
      matrix[i][j] = matrix[j][i] = pair.r;
      if (pair.isCorrected) {
        corrected.push([i, j]);
      }
    }
  }
  return { matrix, n, corrected };
}

function hasAny(blanks: Blanks): boolean {
  return blanks.some((rows) => rows.length > 0);
}

function* pearson(columns: Columns, blanks: Blanks): Work {
  if (hasAny(blanks)) {
    return yield* eachPair(columns, blanks, {
      side: (i, j) => shared(columns[i], columns[j]),
      estimate: pearsonOfPair,
    });
  }
  const result = yield* pearsonSteps(columns);
  return isUnavailable(result) ? result : { ...result, n: columns[0].length, corrected: [] };
}

function* spearman(columns: Columns, blanks: Blanks): Work {
  const half = 0.5 / columns.length;
  const levels: Levels[] = [];
  const ranks: number[][] = [];
  const hasBlanks = hasAny(blanks);
  for (const [i, column] of columns.entries()) {
    levels[i] =
      fewLevels(column, MOST_ANSWERS) ??
      (yield* asStage(levelSteps(column, shared(column, column)), i * half, (i + 1) * half));
    yield (i + 1) * half;
    if (!hasBlanks) {
      const { codes, ofCode } = ranksWithout(levels[i], [], column.length);
      ranks[i] = codes.map((code) => ofCode[code]);
    }
  }
  const pairs = hasBlanks
    ? eachPair(columns, blanks, {
        side: (i, j, n) => ranksWithout(levels[i], blanks[j], n),
        estimate: spearmanOfPair,
      })
    : pearson(ranks, []);
  return yield* asStage(pairs, 0.5, 1);
}

function* polychoric(columns: Columns, blanks: Blanks): Work {
  const levels: Levels[] = [];
  for (const [i, column] of columns.entries()) {
    const found = fewLevels(column, MOST_ANSWERS);
    if (!found || found.sizes.length === 1) {
      return { ...(found ? ZERO_VARIANCE : TOO_MANY_ANSWERS), variables: [i] };
    }
    levels.push(found);
    yield 0;
  }
  return yield* eachPair(columns, blanks, {
    side: (i) => levels[i],
    estimate: polychoricOfPair,
  });
}

const ESTIMATORS = { pearson, spearman, polychoric };

function shapeProblem(columns: Columns, kind: CorrelationKind): Unavailable | null {
  if (!CORRELATION_KINDS.includes(kind)) {
    return { unavailable: "unknown kind of correlation" };
  }
  if (columns.length < 2) {
    return { unavailable: "fewer than 2 variables" };
  }
  const n = columns[0].length;
  if (columns.some((column) => column.length !== n)) {
    return { unavailable: "unequal lengths" };
  }
  return n < LEAST_ROWS ? TOO_FEW : null;
}

function* withBlanks(columns: Columns, { kind, pairwise }: Required<CorrelationOptions>): Work {
  const blanks: number[][] = [];
  for (const [i, column] of columns.entries()) {
    blanks[i] = gapsOf(column);
    if (!blanks[i].every((row) => Number.isNaN(column[row]))) {
      return { ...NOT_FINITE, variables: [i] };
    }
    yield 0;
  }
  if (pairwise || !hasAny(blanks)) {
    return yield* ESTIMATORS[kind](columns, blanks);
  }
  const kept = yield* completeRows(columns, blanks);
  const none = kept.map(() => []);
  return shapeProblem(kept, kind) ?? (yield* ESTIMATORS[kind](kept, none));
}

/** NaN is a blank. The steps are short, and each yields the share done. */
export function* correlationSteps(
  columns: Columns,
  { kind = "pearson", pairwise = false }: CorrelationOptions = {},
): Work {
  const problem = shapeProblem(columns, kind);
  if (problem) {
    return problem;
  }
  // Pearson's sums meet any blank by themselves, so whole columns need no search for one.
  const whole = kind === "pearson" ? yield* pearson(columns, []) : TOO_FEW;
  return isUnavailable(whole) ? yield* withBlanks(columns, { kind, pairwise }) : whole;
}

export function correlate(columns: Columns, options?: CorrelationOptions): Correlation | Blamed {
  return runToEnd(correlationSteps(columns, options));
}
