import { cellsOfRow, type Source } from "@/domain/csv/1-text/source";
import { isNumeric, type RawColumn } from "@/domain/csv/3-cells/raw-column";
import type { Scan } from "@/domain/csv/3-cells/scan-state";
import type { Finding } from "./finding";
import { isStatistic, type RowRange, type Statistic, stepOf, valuesIn } from "./statistics";
import { labelIn, labelOf, type SummaryLabel } from "./summary-labels";

/** A longer table is searched only at its ends. */
const ROWS_SEARCHED = { forLabels: 1000, forArithmetic: 200 };
const END_ROWS = { forLabels: 12, forArithmetic: 1 };
const MOST_COLUMNS = 10;
/** The odds against chance that make a row with no label worth a question. */
const LEAST_ODDS = { sum: 100, mean: 1000 };

type Cell = Readonly<{ column: RawColumn; value: number }>;

interface Figures {
  readonly columns: readonly RawColumn[];
  readonly count: number;
  /** The places of the summary rows. */
  readonly summaries: readonly number[];
}

function placesToSearch(count: number, purpose: keyof typeof END_ROWS): number[] {
  const end = count > ROWS_SEARCHED[purpose] ? END_ROWS[purpose] : count / 2;
  return Array.from({ length: 2 * end }, (_, i) => (i < end ? i : count - 2 * end + i));
}

/** What a row may sum up: all other data, the group above it, or the group below. */
function rangesFor(place: number, { count, summaries }: Figures): RowRange[][] {
  const cuts = [-1, ...new Set([...summaries, place].sort((a, b) => a - b)), count];
  const groups = cuts
    .slice(1)
    .map((cut, i): RowRange => [cuts[i] + 1, cut])
    .filter(([from, to]) => from < to);
  const above = groups.filter(([from]) => from < place);
  const below = groups.slice(above.length);
  const near = [above.slice(-1), below.slice(0, 1)].filter(({ length }) => length > 0);
  const isInner = Math.min(above.length, below.length) > 1;
  return isInner || groups.length < 2 ? near : [...near, groups];
}

function cellsAt(place: number, { columns }: Figures): Cell[] {
  return columns.flatMap((column) =>
    valuesIn(column, [[place, place + 1]]).map((value) => ({ column, value })),
  );
}

/** Half of the cells are enough, as a row of totals may hold a year or a rate too. */
function addsUp(place: number, statistic: Statistic, figures: Figures): boolean {
  const cells = cellsAt(place, figures);
  return rangesFor(place, figures).some((range) => {
    const equal = cells.filter(({ column, value }) =>
      isStatistic(value, statistic, valuesIn(column, range)),
    );
    return equal.length > 0 && 2 * equal.length >= cells.length;
  });
}

/** The odds against every cell being that statistic by chance. Columns in proportion count once. */
function oddsOf(cells: readonly Cell[], statistic: Statistic, range: RowRange[]): number {
  const odds = new Map<string, number>();
  for (const { column, value } of cells) {
    const others = valuesIn(column, range);
    if (others.length < 3 || !isStatistic(value, statistic, others)) {
      return 0;
    }
    const all = [value, ...others.slice(0, 30)];
    const shape = String(all.map((x) => (x / value).toPrecision(6)));
    const possible = (Math.max(...all) - Math.min(...all)) / stepOf(value);
    const isRepeat = statistic === "mean" && all.lastIndexOf(value) > 0;
    odds.set(shape, odds.get(shape) ?? (isRepeat ? 2 : Math.max(1, possible)));
  }
  return [...odds.values()].reduce((a, b) => a * b, 1);
}

function unlabelledStatistic(place: number, figures: Figures): Statistic | undefined {
  const isAtEnd = place === 0 || figures.count - place <= figures.summaries.length + 1;
  const tries = isAtEnd ? 1 : figures.count;
  const [ranges, cells] = [rangesFor(place, figures), cellsAt(place, figures)];
  return (["sum", "mean"] as const).find((statistic) =>
    ranges.some((range) => oddsOf(cells, statistic, range) > tries * LEAST_ODDS[statistic]),
  );
}

/** Times and row numbers say nothing about a summary. */
function isEvenlyStepped({ values }: RawColumn): boolean {
  const step = values[1] - values[0];
  const isNext = (x: number, i: number): boolean =>
    Math.abs(x - values[0] - i * step) <= Math.abs(step) * 1e-6;
  return values.length > 2 && values.slice(0, 50).every(isNext);
}

function* labelledRows(source: Source, scan: Scan): Generator<number, Map<number, SummaryLabel>> {
  const { rowNumbers, columns } = scan;
  const hasSubtotals = columns
    .slice(0, 2)
    .some(({ spellings }) => [...spellings.keys()].some((text) => isTotal(labelIn(text))));
  const places = hasSubtotals ? rowNumbers.keys() : placesToSearch(rowNumbers.length, "forLabels");
  const labels = new Map<number, SummaryLabel>();
  for (const place of places) {
    const label = labelOf(yield* cellsOfRow(source, rowNumbers[place]));
    if (label && labels.size < ROWS_SEARCHED.forLabels) {
      labels.set(place, label);
    }
    if (place % 100 === 0) {
      yield 0;
    }
  }
  return labels;
}

const isTotal = (label?: SummaryLabel): boolean => label?.statistic === "sum" && !label.isShort;

/** "Average" or "M" on several rows, most of which are no mean, names a group. */
function isGroupName(label: SummaryLabel, rows: readonly { isEqual: boolean }[]): boolean {
  const equal = rows.filter(({ isEqual }) => isEqual);
  return rows.length > 1 && !isTotal(label) && 2 * equal.length <= rows.length;
}

/** The places of the labelled rows that are no data, each with its doubt. */
function* judgeLabels(
  labels: ReadonlyMap<number, SummaryLabel>,
  figures: Figures,
): Generator<number, Map<number, string>> {
  // A short label, such as M or N, may name a row of data.
  const sure = [...labels].flatMap(([place, { isShort }]) => (isShort ? [] : place));
  const rows = [];
  for (const [place, label] of labels) {
    const isEqual = [figures, { ...figures, summaries: sure }].some((one) =>
      addsUp(place, label.statistic, one),
    );
    rows.push({ place, label, isEqual });
    yield 0;
  }
  const doubts = new Map<number, string>();
  for (const { place, label, isEqual } of rows) {
    const isGroup = isGroupName(
      label,
      rows.filter((row) => row.label === label),
    );
    const isClear =
      !label.isShort || [place - 1, place + 1].some((p) => (labels.get(p) ?? label) !== label);
    const isLikely = place === figures.count - 1 && (isEqual || label.statistic === "sum");
    if (!isGroup && (isClear || isLikely)) {
      doubts.set(place, isClear && isEqual ? "" : "has the label of a summary");
    }
  }
  return doubts;
}

/** The rows that have a summary's label, its arithmetic, or both. */
export function* summaryRows(source: Source, scan: Scan): Generator<number, Finding[]> {
  const count = scan.rowNumbers.length;
  const columns = scan.columns.filter(isNumeric).slice(0, MOST_COLUMNS);
  const labels = yield* labelledRows(source, scan);
  const doubts = yield* judgeLabels(labels, { columns, count, summaries: [...labels.keys()] });
  const measured = columns.filter((column) => !isEvenlyStepped(column));
  for (const place of placesToSearch(count, "forArithmetic")) {
    const figures = { columns: measured, count, summaries: [...doubts.keys()] };
    const statistic = doubts.has(place) ? undefined : unlabelledStatistic(place, figures);
    if (statistic) {
      doubts.set(place, `may be a summary, the ${statistic} of other rows`);
    }
    yield 0;
  }
  return [...doubts].map(([at, doubt]) => ({
    row: scan.rowNumbers[at],
    reason: "a summary",
    doubt,
  }));
}
