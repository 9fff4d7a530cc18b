import { asStage, runToEnd } from "../steps";
import {
  isUnavailable,
  NOT_FINITE,
  TOO_FEW,
  type Unavailable,
  ZERO_VARIANCE,
} from "../unavailable";
import { fewLevels, type Levels, levelSteps, meanRanks } from "./levels";
import { type Blamed, pearsonOfPair, pearsonSteps } from "./pearson-matrix";
import { MOST_ANSWERS, polychoricOfPair } from "./polychoric";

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
type Work = Generator<number, Correlation | Blamed>;

/** In two parts, so that no step is long. */
interface PairEstimate<T> {
  /** What column `i` brings to its pair with `j`. */
  readonly side: (i: number, j: number) => T;
  readonly estimate: (x: T, y: T) => { r: number; isCorrected?: boolean } | Blamed;
}

const LEAST_ROWS = 3;

/** Whether every value is finite. A sum is quicker than a test of each. */
function isPlain(column: ArrayLike<number>): boolean {
  let sum = 0;
  for (let i = 0, n = column.length; i < n; i++) {
    sum += column[i] * 0;
  }
  return sum === 0;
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

function* completeRows(columns: Columns, gapped: Columns): Generator<number, Columns> {
  const marks = new Array<number>(columns[0].length).fill(0);
  for (const column of gapped) {
    marks.forEach((mark, row) => (marks[row] = mark + column[row] * 0));
    yield 0;
  }
  const kept: Float64Array[] = [];
  for (const column of columns) {
    kept.push(shared(column, marks));
    yield 0;
  }
  return kept;
}

function* bothSides<T>(
  side: PairEstimate<T>["side"],
  [i, j]: readonly number[],
  share: number,
): Generator<number, [T, T]> {
  yield share;
  const x = side(i, j);
  yield share;
  const y = side(j, i);
  yield share;
  return [x, y];
}

function* eachPair<T>(
  columns: Columns,
  hasBlanks: boolean,
  { side, estimate }: PairEstimate<T>,
): Work {
  const k = columns.length;
  const matrix = columns.map(() => new Array<number>(k).fill(1));
  const corrected: [number, number][] = [];
  let n = columns[0].length;
  for (let j = 1, done = 0; j < k; j++) {
    for (let i = 0; i < j; i++) {
      n = hasBlanks ? Math.min(n, shared(columns[i], columns[j]).length) : n;
      const [x, y] = yield* bothSides(side, [i, j], (2 * done++) / (k * (k - 1)));
      const pair: ReturnType<typeof estimate> = n < LEAST_ROWS ? TOO_FEW : estimate(x, y);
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

function* pearson(columns: Columns, hasBlanks: boolean): Work {
  if (hasBlanks) {
    return yield* eachPair(columns, true, {
      side: (i, j) => shared(columns[i], columns[j]),
      estimate: pearsonOfPair,
    });
  }
  const result = yield* pearsonSteps(columns);
  return isUnavailable(result) ? result : { ...result, n: columns[0].length, corrected: [] };
}

function* spearman(columns: Columns, hasBlanks: boolean): Work {
  const half = 0.5 / columns.length;
  const levels: Levels[] = [];
  const ranks: Float64Array[] = [];
  for (const [i, column] of columns.entries()) {
    levels[i] = yield* asStage(levelSteps(column), i * half, (i + 1) * half);
    yield (i + 1) * half;
    ranks[i] = meanRanks(levels[i], levels[i]);
  }
  const rankedAnew = {
    side: (i: number, j: number) => meanRanks(levels[i], levels[j]),
    estimate: pearsonOfPair,
  };
  return yield* asStage(
    hasBlanks ? eachPair(columns, true, rankedAnew) : pearson(ranks, false),
    0.5,
    1,
  );
}

function* polychoric(columns: Columns, hasBlanks: boolean): Work {
  const levels: Levels[] = [];
  for (const [i, column] of columns.entries()) {
    const found = fewLevels(column, MOST_ANSWERS);
    if (!found || found.count === 1) {
      return { ...(found ? ZERO_VARIANCE : TOO_MANY_ANSWERS), variables: [i] };
    }
    levels.push(found);
    yield 0;
  }
  return yield* eachPair(columns, hasBlanks, {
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
  const gapped: ArrayLike<number>[] = [];
  for (const [i, column] of columns.entries()) {
    if (!isPlain(column)) {
      if (!isPlain(shared(column, column))) {
        return { ...NOT_FINITE, variables: [i] };
      }
      gapped.push(column);
    }
    yield 0;
  }
  if (pairwise || gapped.length === 0) {
    return yield* ESTIMATORS[kind](columns, gapped.length > 0);
  }
  const kept = yield* completeRows(columns, gapped);
  return shapeProblem(kept, kind) ?? (yield* ESTIMATORS[kind](kept, false));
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
  const whole = kind === "pearson" ? yield* pearson(columns, false) : TOO_FEW;
  return isUnavailable(whole) ? yield* withBlanks(columns, { kind, pairwise }) : whole;
}

export function correlate(columns: Columns, options?: CorrelationOptions): Correlation | Blamed {
  return runToEnd(correlationSteps(columns, options));
}
