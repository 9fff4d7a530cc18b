// Olsson's (1979) two-step estimate: thresholds from the margins, then the ρ of greatest likelihood.
import { standardQuantile } from "../distributions/normal-quantile";
import { sumOf } from "../linear-algebra/matrix";
import { ZERO_VARIANCE } from "../unavailable";
import type { Levels } from "./levels";
import { NormalCells, type Thresholds } from "./normal-cells";
import type { Blamed } from "./pearson-matrix";

type Counts = readonly (readonly number[])[];

export const MOST_ANSWERS = 10;

/** These three are in z = atanh ρ. */
const FARTHEST = 12;
const LONGEST_STEP = 0.5;
const TOLERANCE = 1e-6;
const MOST_STEPS = 100;

function crossTable(x: Levels, y: Levels): number[][] {
  const [down, across] = [x.codes, y.codes];
  const width = y.sizes.length;
  const cells = new Array<number>(x.sizes.length * width).fill(0);
  for (let i = 0, n = down.length; i < n; i++) {
    const row = down[i];
    const column = across[i];
    if ((row | column) >= 0) {
      cells[row * width + column] += 1;
    }
  }
  const table: number[][] = [];
  for (let row = 0; row < x.sizes.length; row++) {
    table[row] = cells.slice(row * width, (row + 1) * width);
  }
  return table;
}

function margins(table: Counts): [number[], number[]] {
  const rows = new Array<number>(table.length).fill(0);
  const columns = new Array<number>(table[0].length).fill(0);
  for (let i = 0; i < rows.length; i++) {
    for (let j = 0; j < columns.length; j++) {
      rows[i] += table[i][j];
      columns[j] += table[i][j];
    }
  }
  return [rows, columns];
}

function withoutEmptyLines(table: Counts): Counts {
  const [rows, columns] = margins(table);
  return rows.includes(0) || columns.includes(0)
    ? table.filter((_, i) => rows[i] > 0).map((row) => row.filter((_, j) => columns[j] > 0))
    : table;
}

function thresholds(margin: readonly number[]): Thresholds {
  const n = sumOf(margin);
  const [cuts, shares] = [[-Infinity], [0]];
  for (let i = 0, below = 0; i < margin.length; i++) {
    below += margin[i];
    shares.push(below / n);
    cuts.push(below < n ? standardQuantile(below / n) : Infinity);
  }
  return { cuts, shares };
}

/** With no two rows of data in the other order, ρ = `sign` fits the table exactly. */
function isStaircase(table: Counts, sign: number): boolean {
  let reached = 0;
  for (let i = 0; i < table.length; i++) {
    const row = table[sign > 0 ? i : table.length - 1 - i];
    for (let j = 0; j < row.length; j++) {
      if (row[j] > 0 && j < reached) {
        return false;
      }
      reached = row[j] > 0 ? j : reached;
    }
  }
  return true;
}

/** The log-likelihood's slope, and an estimate of how fast that falls. */
function scoreOf(table: Counts, cells: NormalCells): { score: number; information: number } {
  let score = 0;
  let information = 0;
  for (let i = 0; i < table.length; i++) {
    const row = table[i];
    for (let j = 0; j < row.length; j++) {
      const slope = row[j] > 0 ? cells.logSlope(i, j) : 0;
      score += row[j] * slope;
      information += row[j] * slope * slope;
    }
  }
  return { score, information };
}

/** Secant steps on the score, kept inside the bracket of its root. */
function likeliest(table: Counts): number {
  const [rows, columns] = margins(table);
  const cells = new NormalCells(thresholds(rows), thresholds(columns));
  let [low, high, z, lastZ, lastScore] = [-FARTHEST, FARTHEST, 0, NaN, NaN];
  for (let i = 0; i < MOST_STEPS; i++) {
    cells.moveTo(z);
    const { score, information } = scoreOf(table, cells);
    const fall = (lastScore - score) / (z - lastZ);
    const step = score / (fall > 0 ? fall : information);
    [low, high] = score > 0 ? [z, high] : [low, z];
    if (score === 0 || (i > 0 && Math.abs(step) < TOLERANCE) || high - low < TOLERANCE) {
      break;
    }
    const next = z + Math.max(-LONGEST_STEP, Math.min(LONGEST_STEP, step));
    [lastZ, lastScore, z] = [z, score, next > low && next < high ? next : (low + high) / 2];
  }
  return Math.tanh(z);
}

/** Half an answer moves into the one empty cell of a 2 × 2 table, and the margins stay. */
function correctedTable(table: Counts): Counts | null {
  const cells = table.length === 2 && table[0].length === 2 ? [...table[0], ...table[1]] : [];
  if (cells.filter((count) => count === 0).length !== 1) {
    return null;
  }
  const half = cells[0] === 0 || cells[3] === 0 ? 0.5 : -0.5;
  return table.map((row, i) => row.map((count, j) => count + (i === j ? half : -half)));
}

/** On the rows that both have, of which there must be some. */
export function polychoricOfPair(
  x: Levels,
  y: Levels,
): { r: number; isCorrected: boolean } | Blamed {
  const seen = withoutEmptyLines(crossTable(x, y));
  if (seen.length < 2 || seen[0].length < 2) {
    return { ...ZERO_VARIANCE, variables: [seen.length < 2 ? 0 : 1] };
  }
  const corrected = correctedTable(seen);
  const table = corrected ?? seen;
  const r = [1, -1].find((sign) => isStaircase(table, sign)) ?? likeliest(table);
  return { r, isCorrected: corrected !== null };
}
