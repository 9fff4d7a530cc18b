import { dot, type Matrix } from "../linear-algebra/matrix";
import { NOT_FINITE, OUT_OF_RANGE, type Outcome, TOO_FEW } from "../unavailable";

export type Items = readonly (readonly number[])[];

export interface Covariances {
  /** The rows with no blank. */
  readonly n: number;
  /** Up to one common multiple, which no coefficient of reliability depends on. */
  readonly matrix: Matrix;
}

const LEAST_ROWS = 3;

/** From the first value, so that a constant item's deviations are exactly 0. */
function deviationsOf(cells: readonly number[], rows: readonly number[]): Float64Array {
  const deviations = new Float64Array(rows.length);
  const first = cells[rows[0]];
  let mean = 0;
  for (let i = 0; i < rows.length; i++) {
    mean += (deviations[i] = cells[rows[i]] - first) / rows.length;
  }
  for (let i = 0; i < rows.length; i++) {
    deviations[i] -= mean;
  }
  return deviations;
}

/** A pair a step, since one block of `productSteps` over the longest columns would hold the thread. */
function* pairSteps(deviations: readonly Float64Array[]): Generator<number, number[][]> {
  const matrix = deviations.map(() => deviations.map(() => 0));
  for (let i = 0; i < deviations.length; i++) {
    for (let j = 0; j <= i; j++) {
      matrix[i][j] = matrix[j][i] = dot(deviations[i], deviations[j]);
      yield (i / deviations.length) ** 2;
    }
  }
  return matrix;
}

/** Over the complete rows. NaN is a blank. */
export function* covarianceSteps(items: Items): Generator<number, Outcome<Covariances>> {
  let rows = items[0].map((_, row) => row);
  for (const cells of items) {
    if (cells.includes(Infinity) || cells.includes(-Infinity)) {
      return NOT_FINITE;
    }
    rows = rows.filter((row) => cells[row] === cells[row]);
    yield 0;
  }
  if (rows.length < LEAST_ROWS) {
    return TOO_FEW;
  }
  const deviations: Float64Array[] = [];
  for (const cells of items) {
    deviations.push(deviationsOf(cells, rows));
    yield 0;
  }
  const matrix = yield* pairSteps(deviations);
  const isInRange = (row: number[], i: number): boolean =>
    row[i] < 1e300 && (row[i] > 1e-290 || deviations[i].every((x) => x === 0));
  return matrix.every(isInRange) ? { n: rows.length, matrix } : OUT_OF_RANGE;
}

/** An item that does not vary correlates with no other. */
export function correlationsOf(covariances: Matrix): number[][] {
  const sds = covariances.map((row, i) => Math.sqrt(row[i]));
  return covariances.map((row, i) =>
    row.map((c, j) => (i === j ? 1 : c && Math.max(-1, Math.min(1, c / (sds[i] * sds[j]))))),
  );
}
