import { isWord } from "@/domain/csv/3-cells/cells";
import { type Finding, summaryFinding } from "./findings";
import { ALIKE, labelEvidence, UNLIKE } from "@/domain/csv/2-layout/labels";
import { isBlankRow } from "@/domain/csv/1-text/rows";
import { EDGE_ROWS, type Series, valueAt } from "./series";
import { cellsOfRow, cellsOfRows, type Source } from "@/domain/csv/1-text/source";
import { bestMatch, blockOf, type Match, mayMatch, NO_MATCH, type Span } from "./summary-match";

/** A table's data rows, and the columns that can show a summary. */
export interface Figures {
  readonly source: Source;
  readonly rowNumbers: readonly number[];
  readonly series: readonly Series[];
}

export interface JudgedRow {
  readonly place: number;
  readonly match: Match;
  /** Null if rows have no labels. */
  readonly label: number | null;
  /** Its words, which no two summaries share. */
  readonly words: string;
}

/** A way to part the rows into data and summaries of them. */
interface Split {
  readonly rows: readonly JudgedRow[];
  readonly bits: number;
  /** An empty row parts them from the data. */
  readonly isApart?: boolean;
}

const CERTAIN_BITS = 7;
const OVERWHELMING_BITS = 24;
const NAMED_TOTAL_BITS = 10;
const DOUBTFUL_BITS = 3;
const ROW_COST = 2;
const BLANK_BITS = 3;
const NEIGHBOURS = 5;
const PROBES = 3;
const ANCHORS = ["sum", "mean", "grand total"];
const TIES = ["minimum", "maximum"];

/** A row against a span of data above or below it. */
export function* judgeRow(
  { source, rowNumbers, series }: Figures,
  place: number,
  span: Span,
): Generator<number, JudgedRow> {
  const cells = yield* cellsOfRow(source, rowNumbers[place]);
  const match = bestMatch(
    series.map((each) => blockOf(each, span)),
    place,
    cells,
  );
  const words = cells
    .slice(0, 6)
    .filter((cell) => isWord(cell))
    .join();
  yield 0;
  if (match.bits <= 0 && series.length > 3 && span[1] - span[0] > 100) {
    return { place, match, label: 0, words };
  }
  const near =
    place < span[0]
      ? rowNumbers.slice(span[0], Math.min(span[1], span[0] + NEIGHBOURS))
      : rowNumbers.slice(Math.max(span[0], span[1] - NEIGHBOURS), span[1]).reverse();
  return { place, match, words, label: labelEvidence(cells, yield* cellsOfRows(source, near)) };
}

function placesOutside([from, to]: Span, count: number): number[] {
  const above = Array.from({ length: from }, (_, i) => from - 1 - i);
  return above.concat(Array.from({ length: count - to }, (_, i) => to + i));
}

function* isSetApart(
  { source, rowNumbers }: Figures,
  [from, to]: Span,
): Generator<number, boolean> {
  const edge = to < rowNumbers.length ? to : from;
  const isSpaced = edge > 1 && rowNumbers[edge - 1] - rowNumbers[edge - 2] > 1;
  const hasGap = rowNumbers[edge] - rowNumbers[edge - 1] > 1 && !isSpaced;
  return hasGap && isBlankRow(yield* cellsOfRow(source, rowNumbers[edge - 1] + 1));
}

/** A table has one row of each statistic, so only the best match for each counts. */
function withoutRepeats(rows: readonly JudgedRow[]): JudgedRow[] {
  const isOutdone = ({ match, place }: JudgedRow): boolean =>
    rows.some(
      (other) =>
        other.match.name === match.name &&
        (other.match.bits - match.bits || other.place - place) > 0,
    );
  return rows.map((row) => (isOutdone(row) ? { ...row, match: NO_MATCH } : row));
}

/** Data match an SD or a minimum too often for that to count with nothing else to show. */
function isAnchor({ match, label }: JudgedRow, isApart: boolean): boolean {
  const isFree = label !== null && label >= 0;
  return (
    (ANCHORS.includes(match.name) && match.bits > ROW_COST) ||
    (label ?? 0) >= UNLIKE ||
    (isApart && match.bits > DOUBTFUL_BITS) ||
    (match.bits > 12 && (match.columns > 1 || isFree) && ["SD", "median"].includes(match.name))
  );
}

function gainOf({ match, label }: JudgedRow): number {
  return match.bits > 0
    ? match.bits + (label ?? (match.name === "sum" ? 0 : -1)) - ROW_COST
    : Math.min(label ?? -1, 2) - ROW_COST;
}

function splitBits(rows: readonly JudgedRow[], isApart: boolean): number {
  const matched = rows.filter(({ match }) => match.bits > 0);
  const hasBothEnds =
    matched.filter(({ match, label }) => TIES.includes(match.name) && label === 0).length > 1;
  if (matched.length === 0 || !(hasBothEnds || matched.some((row) => isAnchor(row, isApart)))) {
    return 0;
  }
  // With no label to go by, a middling value in one column is a chance match.
  const isLone = matched.every(
    ({ match, label }) => label === null && match.columns === 1 && match.name !== "sum",
  );
  const chance = isLone ? ALIKE * (matched.length > 1 ? 1 : 2) : 0;
  return rows.reduce((sum, row) => sum + gainOf(row), isApart ? BLANK_BITS : chance);
}

function* judgeSplit(figures: Figures, span: Span): Generator<number, Split> {
  const judged: JudgedRow[] = [];
  for (const place of placesOutside(span, figures.rowNumbers.length)) {
    const row = yield* judgeRow(figures, place, span);
    const isRepeat = row.words !== "" && judged.some(({ words }) => words === row.words);
    if (isRepeat || (row.match.bits <= 0 && (row.label ?? 0) < 0)) {
      return { rows: [row], bits: 0 };
    }
    judged.push(row);
  }
  const rows = withoutRepeats(judged);
  const [from, to] = span;
  const outnumbering = Math.max(0, rows.length - (to - from));
  const bothEnds = from > 0 && to < figures.rowNumbers.length ? DOUBTFUL_BITS : 0;
  const isApart = yield* isSetApart(figures, span);
  return { rows, isApart, bits: splitBits(rows, isApart) - outnumbering - bothEnds };
}

/** The rows near the ends that are the extreme of a column by far, as a total is. */
function totalPlaces({ series, rowNumbers }: Figures): Set<number> {
  const count = rowNumbers.length;
  const edge = Math.min(EDGE_ROWS, count >> 1);
  const isTotal = (place: number): boolean =>
    series.some((each) => {
      const [value, { min, max }] = [valueAt(each, place), each.core];
      return value > 1.5 * max || (value < 1.5 * min && value < 0);
    });
  return new Set(placesOutside([edge, count - edge], count).filter(isTotal));
}

function spansToTry(figures: Figures): Span[] {
  const count = figures.rowNumbers.length;
  const sizes = Array.from(
    { length: Math.max(0, Math.min(EDGE_ROWS, count - 2)) },
    (_, i) => i + 1,
  );
  const spans = [
    ...sizes.map((size): Span => [0, count - size]),
    ...sizes.map((size): Span => [size, count]),
    ...sizes
      .filter((size) => size < 4 && size < count - 3)
      .flatMap((size): Span[] => [
        [1, count - size],
        [2, count - size],
      ]),
  ];
  if (count <= 4 * EDGE_ROWS) {
    return spans;
  }
  const totals = totalPlaces(figures);
  const filled = (place: number): Series[] =>
    figures.series.filter((each) => !Number.isNaN(valueAt(each, place))).slice(0, PROBES);
  const isLikely = (place: number, span: Span): boolean =>
    totals.has(place) ||
    mayMatch(
      filled(place).map((each) => blockOf(each, span)),
      place,
    );
  return spans.filter(
    (span) =>
      (span[0] === 0 || isLikely(span[0] - 1, span)) &&
      (span[1] === count || isLikely(span[1], span)),
  );
}

/** Whether a label sets the rows apart, or else the arithmetic alone leaves no room for chance. */
export function isBeyondChance(rows: readonly JudgedRow[]): boolean {
  const bits = rows.reduce((sum, { match }) => sum + Math.max(0, match.firmBits - ROW_COST), 0);
  return bits >= OVERWHELMING_BITS || rows.some(({ label }) => (label ?? 0) >= UNLIKE - 1);
}

/** A last row with a name of its own that adds up three rows or more, in every one of several columns. */
function isNamedTotal(
  { rowNumbers, series }: Figures,
  { place, label, match }: JudgedRow,
): boolean {
  const isLast = place > 2 && place === rowNumbers.length - 1;
  const isThroughout = match.columns > 1 && match.columns === series.length;
  return (
    isLast &&
    isThroughout &&
    label === 0 &&
    match.name === "sum" &&
    match.firmBits >= NAMED_TOTAL_BITS
  );
}

function findingsOf(figures: Figures, best: Split, rival: Split | undefined): Finding[] {
  const exact = best.rows.filter(({ match }) => match.bits > 0 && match.isExact);
  const isPlain =
    best.isApart || isBeyondChance(best.rows) || exact.some((row) => isNamedTotal(figures, row));
  const isCertain = isPlain === true && best.bits >= CERTAIN_BITS && exact.length > 0;
  // A row that adds little to a split without it may be data that matches by chance.
  const isSpare = (place: number): boolean =>
    rival !== undefined &&
    rival.bits > best.bits - DOUBTFUL_BITS &&
    !rival.rows.some((row) => row.place === place);
  return best.rows.flatMap(({ place, match, label }) => {
    const isExplained = match.bits > 0 || (label ?? 0) > 0 || exact.length > 1;
    return summaryFinding(
      figures.rowNumbers[place],
      match.name,
      isCertain && isExplained && !isSpare(place),
    );
  });
}

/** The rows above or below the data that are its sum, mean, SD or the like. */
export function* edgeSummaries(figures: Figures): Generator<number, Finding[]> {
  const splits: Split[] = [];
  for (const span of spansToTry(figures)) {
    splits.push(yield* judgeSplit(figures, span));
  }
  const [best, ...others] = splits.sort((a, b) => b.bits - a.bits);
  if (!best || best.bits < DOUBTFUL_BITS) {
    return [];
  }
  const isWithin = ({ rows }: Split): boolean =>
    rows.every(({ place }) => best.rows.some((row) => row.place === place));
  return findingsOf(figures, best, others.find(isWithin));
}
