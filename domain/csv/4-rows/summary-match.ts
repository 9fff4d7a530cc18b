import type { Row } from "@/domain/csv/1-text/rows";
import { countBefore, momentsBetween, type Series, stepOf, valueAt } from "./series";

/** Data rows, by their places, from the first up to the second. */
export type Span = readonly [number, number];

/** What a row is of a span of others, and the evidence for it in bits. */
export interface Match {
  readonly name: string;
  readonly bits: number;
  /** The same, with no cell worth more than its digits can hold. */
  readonly firmBits: number;
  readonly columns: number;
  /** False for a total that is only near the sum. */
  readonly isExact: boolean;
}

/** One column over a span. */
interface Block {
  readonly series: Series;
  readonly from: number;
  readonly n: number;
  readonly min: number;
  readonly max: number;
  readonly sd: number;
  /** In the order of `STATISTICS`. */
  readonly figures: readonly number[];
}

interface Cell {
  readonly block: Block;
  readonly value: number;
  /** Its last printed place. */
  readonly step: number;
}

export const NO_MATCH: Match = { name: "", bits: 0, firmBits: 0, columns: 0, isExact: false };
const STATISTICS = [
  "sum",
  "mean",
  "grand total",
  "SD",
  "SD",
  "variance",
  "variance",
  "standard error",
  "count",
  "minimum",
  "maximum",
  "range",
];
const [SUM, MEAN, GRAND_TOTAL, FIRST_TIE] = [0, 1, 2, 8];
/** Sorted data end in ties, and ranks in the count, so such a match says little. */
const TIE_BITS = 3;
const NEAR_SUM_BITS = 3.5;
const FINER_BITS = 4;
const ROUND_UNITS = [1000, 100, 10];

export function blockOf(series: Series, [first, last]: Span): Block {
  const from = countBefore(series, first);
  const { n, origin, sum, squares, min, max } = momentsBetween(
    series,
    from,
    countBefore(series, last),
  );
  const scatter = Math.max(0, squares - (sum * sum) / n);
  const total = sum + n * origin;
  const variance = scatter / (n - 1);
  const sd = Math.sqrt(variance);
  const figures = [
    total,
    total / n,
    total / 2,
    sd,
    Math.sqrt(scatter / n),
    variance,
    scatter / n,
    sd / Math.sqrt(n),
    n,
    min,
    max,
    max - min,
  ];
  return { series, from, n, min, max, sd, figures };
}

/** The surprise, in bits, if a row of data fell within `window` of this value. */
function surprise({ block, value }: Cell, window: number): number {
  const { min, max, sd, n, series } = block;
  const spread = Math.min(max - min, 2.5 * sd || 0) + window;
  const outside = Math.max(min - value, value - max);
  if (outside > 0) {
    // Two or three values may lie close together by chance.
    const likely = Math.max(spread, (2 * Math.abs(max)) / (n * n));
    return Math.log2(((likely + 2 * outside) / window) * (1 + (n * outside) / likely));
  }
  const ties = series.sample.filter((other) => Math.abs(other - value) <= window / 2).length;
  const share = (ties - 1) / series.sample.length;
  return -Math.log2(Math.max(window / spread, window / (2 * (Math.abs(value) + window)), share));
}

/** A total may be rounded, or be the sum of parts that were rounded afterwards. */
function sumTolerance({ block, value, step }: Cell): number {
  let zeros = step;
  while (step === 1 && value % (10 * zeros) === 0 && Math.abs(value) >= 100 * zeros) {
    zeros *= 10;
  }
  const drift = (block.series.step * Math.sqrt(block.n)) / 1.5;
  return zeros / 2 + Math.min(drift, Math.abs(value) / 50);
}

function toleranceOf(cell: Cell, statistic: number): number {
  const { block, step } = cell;
  if (statistic === SUM || statistic === GRAND_TOTAL) {
    return sumTolerance(cell);
  }
  const mayDrift = statistic === MEAN && step < 1 && step >= block.series.step;
  return step / 2 + (mayDrift ? block.series.step / (2 * Math.sqrt(block.n)) : 0);
}

/** The evidence of one cell, or −1 if it is not that figure. */
function cellBits(cell: Cell, figure: number, statistic: number): number {
  const { value, step, block } = cell;
  const error = Math.abs(value - figure);
  const noise = Math.abs(value) * 1e-12;
  if (!(error <= toleranceOf(cell, statistic) * 1.000001 + noise)) {
    return -1;
  }
  const usual = block.series.step;
  const window = Math.max(
    noise,
    error <= noise ? Math.min(step, usual) : Math.max(step, 2 * error),
  );
  // A figure of one digit matches often, wherever it lies.
  const most = statistic === SUM ? Infinity : Math.log2(Math.abs(value) / window + 1) + 3;
  const bits = Math.min(most, surprise(cell, window));
  const isFar = Math.max(block.min - value, value - block.max) > block.max - block.min + 3 * step;
  if (statistic >= FIRST_TIE && !isFar) {
    return Math.min(bits, TIE_BITS) * Number(bits > 1.5);
  }
  const isFiner =
    stepOf(value) < usual && block.series.sample.filter((x) => stepOf(x) < usual).length < 3;
  return Math.max(0, bits - (statistic === GRAND_TOTAL ? 4 : 1)) + (isFiner ? FINER_BITS : 0);
}

function isNearSum({ block, value }: Cell): boolean {
  const ratio = value / block.figures[SUM];
  return block.n > 3 && ratio > 0.95 && ratio < 1.25 && value > 2 * block.max;
}

/** A small whole number is hit often, however far it lies from the others. */
function digitBits({ value, block }: Cell): number {
  const { sample, step } = block.series;
  const isRound = (unit: number): boolean =>
    value % unit === 0 && sample.every((x) => x % unit === 0);
  const unit = ROUND_UNITS.find(isRound) ?? Math.min(step, stepOf(value));
  return Math.log2(Math.max(1, Math.abs(value) / unit));
}

function tally(
  name: string,
  cells: readonly Cell[],
  { found, penalty }: { found: readonly number[]; penalty: number },
): Match {
  const matched = found.filter((bits) => bits >= 0);
  const bits = matched.reduce((sum, each) => sum + each, 0);
  const firm = found.reduce(
    (sum, each, i) => sum + (each > 0 ? Math.min(each, digitBits(cells[i])) : 0),
    0,
  );
  return {
    name,
    bits: bits - penalty,
    firmBits: firm - penalty,
    columns: matched.length,
    isExact: true,
  };
}

/** A row of totals may have a mean in some columns, or count a part whose cell is missing. */
function otherBits(cell: Cell): number {
  const { figures, series, max } = cell.block;
  const hasHiddenPart = series.gaps.length > 0 && cell.value > Math.max(figures[SUM], max);
  return hasHiddenPart ? 1 : cellBits(cell, figures[MEAN], MEAN);
}

function sumMatch(cells: readonly Cell[]): Match {
  const exact = cells.map((cell) => cellBits(cell, cell.block.figures[SUM], SUM));
  const sums = exact.map((bits, i) => (bits < 0 && isNearSum(cells[i]) ? NEAR_SUM_BITS : bits));
  if (sums.every((bits) => bits <= 0)) {
    return NO_MATCH;
  }
  const found = sums.map((bits, i) => (bits < 0 ? otherBits(cells[i]) : bits));
  const misses = found.filter((bits) => bits < 0).length;
  return {
    ...tally("sum", cells, { found, penalty: Math.min(8, 2 * misses) }),
    isExact: exact.some((bits) => bits > 2),
  };
}

/** Gives up once most cells have missed, as they do in a row of data. */
function evenMatch(name: string, cells: readonly Cell[], bitsOf: (cell: Cell) => number): Match {
  const found: number[] = [];
  let misses = 0;
  for (let i = 0; i < cells.length; i++) {
    found[i] = bitsOf(cells[i]);
    if (found[i] < 0 && 2 * ++misses > cells.length) {
      return NO_MATCH;
    }
  }
  return tally(name, cells, { found, penalty: 4 * misses });
}

/** The median if it lies by the cell's value, found with no sorting; else NaN. */
function medianNear({ block, value, step }: Cell): number {
  const { series, from, n } = block;
  const [low, high] = [value - step / 2, value + step / 2];
  let [under, over, below, above] = [0, 0, -Infinity, Infinity];
  for (let i = from; i < from + n; i++) {
    const other = series.values[i];
    if (other < low) {
      under++;
      below = other > below ? other : below;
    } else if (other > high) {
      over++;
      above = other < above ? other : above;
    }
  }
  const middle = ((2 * under === n ? below : value) + (2 * over === n ? above : value)) / 2;
  return 2 * Math.max(under, over) > n ? NaN : middle;
}

function mayBeMedian({ block, value }: Cell): boolean {
  const { sample, values } = block.series;
  const isCentral = values.length < 60 || (value >= sample[4] && value <= sample[19]);
  return isCentral && Math.abs(value - block.figures[MEAN]) <= block.sd;
}

function printedStep(text: string, value: number): number {
  const zeros = /[.,](\d*0)\D*$/.exec(text)?.[1] ?? "";
  const isThousands = zeros.length === 3 && Math.abs(value) >= 1000;
  return Math.min(stepOf(value), isThousands ? 1 : 10 ** -zeros.length);
}

/** The statistic of the blocks that a row agrees with best. */
export function bestMatch(blocks: readonly Block[], place: number, texts: Row = []): Match {
  const cells = blocks.flatMap((block) => {
    const value = valueAt(block.series, place);
    const step = printedStep(texts[block.series.column] ?? "", value || 0);
    return Number.isNaN(value) || block.n < 2 ? [] : { block, value, step };
  });
  const matches = STATISTICS.map((name, s) =>
    s === SUM
      ? sumMatch(cells)
      : evenMatch(name, cells, (cell) => cellBits(cell, cell.block.figures[s], s)),
  );
  if (cells.every(mayBeMedian)) {
    matches.push(evenMatch("median", cells, (cell) => cellBits(cell, medianNear(cell), MEAN)));
  }
  return matches.reduce((best, match) => (match.bits > best.bits ? match : best), NO_MATCH);
}

/** A quick test that most rows of data fail, and no summary of these blocks does. */
export function mayMatch(blocks: readonly Block[], place: number): boolean {
  let [tried, close, central] = [0, 0, 0];
  for (const block of blocks) {
    const value = valueAt(block.series, place);
    if (value === value) {
      const reach = stepOf(value) + Math.abs(value) * 1e-9;
      tried++;
      close += Number(
        block.figures.some((figure) => figure - value <= reach && value - figure <= reach),
      );
      central += Number(mayBeMedian({ block, value, step: 0 }));
    }
  }
  return tried > 0 && (2 * close >= tried || central === tried);
}
