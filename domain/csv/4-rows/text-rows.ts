import { isNumber, isWord } from "@/domain/csv/3-cells/cells";
import type { Finding } from "./findings";
import { labelEvidence, UNLIKE, WORD_AMONG_NUMBERS } from "@/domain/csv/2-layout/labels";
import { isNumeric } from "@/domain/csv/3-cells/raw-column";
import { filledCells, type Row } from "@/domain/csv/1-text/rows";
import type { Scan, TextRow } from "@/domain/csv/3-cells/scan-state";
import { cellsOfRows, type Source } from "@/domain/csv/1-text/source";

const TAIL_ROWS = 12;
const MOST_TABLES = 100;

function numericColumns({ columns }: Scan): number[] {
  return [...columns.keys()].filter((c) => isNumeric(columns[c]));
}

/** Whether a row has a word of its own above each number of the next. */
function namesColumns(cells: Row, next: Row): boolean {
  const names = next
    .slice(0, 48)
    .flatMap((cell, c) => (isNumber(cell) ? (cells[c]?.trim() ?? "") : []));
  return (
    names.length > 0 &&
    new Set(names).size === names.length &&
    names.filter((name) => isWord(name)).length >= Math.max(1, names.length - 1)
  );
}

function isHeading({ cells, afterBreak }: TextRow, below: readonly Row[], names: Row): boolean {
  const [next] = below;
  const valued = below.filter((row) => row.some(isNumber));
  if (valued.length < 2 || !namesColumns(cells, next)) {
    return false;
  }
  const hasSameCorner = isWord(names[0]) && cells[0].trim() === names[0].trim();
  const label = labelEvidence(cells, valued) ?? 0;
  return hasSameCorner || (label >= 0 && (afterBreak || next.filter(isNumber).length > 1));
}

/** After a break, a row that starts as the header does: the header of a table of years, say. */
function* repeatedCorners(source: Source, scan: Scan): Generator<number, TextRow[]> {
  const { rowNumbers, plan } = scan;
  const corner = plan.names[0]?.trim();
  const spaced =
    rowNumbers.length > 0 && rowNumbers[rowNumbers.length - 1] - rowNumbers[0] >= rowNumbers.length;
  if (!spaced || !isWord(corner) || !plan.names.some(isNumber)) {
    return [];
  }
  const rows = rowNumbers
    .slice(0, 100_000)
    .filter((row, i) => i > 0 && row - rowNumbers[i - 1] > 1)
    .slice(0, MOST_TABLES);
  return (yield* cellsOfRows(source, rows)).flatMap((cells, i) =>
    cells[0].trim() === corner ? { row: rows[i], cells, afterBreak: true } : [],
  );
}

/** The rows among the data that head another table. */
export function* innerHeadings(source: Source, scan: Scan): Generator<number, TextRow[]> {
  const { rowNumbers, textRows, plan } = scan;
  const found = yield* repeatedCorners(source, scan);
  let place = 0;
  for (const text of textRows.filter(
    ({ cells }) => filledCells(cells) >= Math.min(2, plan.width),
  )) {
    place = rowNumbers.indexOf(text.row, place);
    const below = yield* cellsOfRows(source, rowNumbers.slice(place + 1, place + 4));
    const isKnown = found.some(({ row }) => row === text.row);
    if (place > 0 && !isKnown && found.length < MOST_TABLES && isHeading(text, below, plan.names)) {
      found.push(text);
    }
    yield 0;
  }
  return found.sort((a, b) => a.row - b.row);
}

interface Tail {
  readonly rows: readonly number[];
  readonly cells: readonly Row[];
  readonly numeric: readonly number[];
}

const valuesIn = (cells: Row, numeric: readonly number[]): number =>
  numeric.filter((c) => /\d/.test(cells[c] ?? "")).length;

function labelAt({ cells }: Tail, at: number, before: number): number {
  return labelEvidence(cells[at], cells.slice(Math.max(0, before - 5), before).reverse()) ?? 0;
}

/** The last rows, where each has one text and nothing else. */
function closingNotes(tail: Tail): Finding[] {
  const { rows, cells } = tail;
  const isText = (row: Row): boolean =>
    filledCells(row) === 1 &&
    row.some((cell) => isWord(cell) && /\S\s+\S|:/.test(cell.slice(0, 200))) &&
    !/^\W*\d/.test(row.join(""));
  let from = rows.length;
  while (from > 2 && isText(cells[from - 1])) {
    from--;
  }
  return rows.flatMap((row, at) =>
    at >= from && labelAt(tail, at, from) >= 0 ? { row, reason: "a note", doubt: "" } : [],
  );
}

/** The rows after the last break, where their labels and cells are unlike those of the data. */
function closingBlock(tail: Tail): Finding[] {
  const { rows, cells, numeric } = tail;
  const from = rows
    .map((row, i) => i > 1 && row - rows[i - 1] > 1 && rows[i - 1] - rows[i - 2] === 1)
    .lastIndexOf(true);
  const block = cells.slice(from);
  if (
    from < 0 ||
    !block.every((row) => isWord(row[0]) && labelAt(tail, cells.indexOf(row), from) >= 0)
  ) {
    return [];
  }
  const usual = Math.min(...cells.slice(0, from).map((row) => valuesIn(row, numeric)));
  const isUnlike = block.every((_, i) => labelAt(tail, from + i, from) >= UNLIKE);
  const isSparse = block.every((row) => valuesIn(row, numeric) < usual);
  const hasText = valuesIn(block[0], numeric) === 0;
  if (!isUnlike && !isSparse) {
    return [];
  }
  const doubt = hasText ? "" : "stands apart, under the table";
  return rows.slice(from).map((row) => ({ row, reason: "under the table", doubt }));
}

/** A last row with a word where the others have their number or year. */
function closingWord(tail: Tail): Finding[] {
  const last = tail.rows.length - 1;
  const firsts = { ...tail, cells: tail.cells.map((row) => row.slice(0, 1)) };
  const isOdd =
    last > 2 &&
    valuesIn(tail.cells[last], tail.numeric) > 0 &&
    labelAt(firsts, last, last) === WORD_AMONG_NUMBERS;
  return isOdd
    ? [
        {
          row: tail.rows[last],
          reason: "under the table",
          doubt: "has a word where the rows above are numbered",
        },
      ]
    : [];
}

/** The notes and other rows under the table that show by their form that they are no data. */
export function* closingRows(source: Source, scan: Scan): Generator<number, Finding[]> {
  const rows = scan.rowNumbers.slice(-TAIL_ROWS);
  const isEven = rows[rows.length - 1] - rows[0] < rows.length;
  const isFull = scan.columns.every(
    ({ words, nextRow }) => words === 0 && nextRow === scan.rowNumbers.length,
  );
  if (rows.length < 3 || (isEven && isFull)) {
    return [];
  }
  const tail = {
    rows,
    cells: yield* cellsOfRows(source, rows),
    numeric: numericColumns(scan).slice(0, 48),
  };
  return (
    [closingNotes, closingBlock, closingWord]
      .map((find) => find(tail))
      .find(({ length }) => length > 0) ?? []
  );
}
