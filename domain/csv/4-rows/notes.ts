import { filledCells, type Row } from "@/domain/csv/1-text/rows";
import { cellsOfRow, cellsOfRows, type Source } from "@/domain/csv/1-text/source";
import { isNumber, isWord } from "@/domain/csv/3-cells/cells";
import type { Scan } from "@/domain/csv/3-cells/scan-state";
import { writtenNumber } from "@/domain/csv/3-cells/written-number";

import type { Finding } from "./finding";

const MOST_NOTES = 200;
const NUMBERED = /^\W*\d/;
const FIRST_FOOTNOTE = /^\W*1\D/;

/** A sentence alone or after its number, or a name and its value where no row of data is so. */
function mayBeNote(cells: Row, { plan, columns }: Scan): boolean {
  const [first, second = ""] = cells;
  const text = isNumber(first) ? second : first;
  const isSentence = isWord(text) && /\S\s+\S|:/.test(text.slice(0, 200));
  const isAlone = filledCells(cells) === (isNumber(first) ? 2 : 1);
  const isOdd = cells.length < plan.width || (cells.length < 3 && columns[0].kept > 1);
  return (isSentence && isAlone) || (isWord(first) && !writtenNumber(first) && isOdd);
}

/** Notes start with footnote 1, or with text that holds no value. */
function startsNotes(cells: Row, above: Row, isApart: boolean): boolean {
  const text = cells.join(" ").trim();
  if (FIRST_FOOTNOTE.test(text)) {
    return !NUMBERED.test(above[0]) || (isApart && above.length > 1);
  }
  const isSentence = filledCells(cells) === 1 && /[\s:]/.test(text);
  return !NUMBERED.test(text) && !cells.some(isNumber) && (isApart || isSentence);
}

const isFootnote = ([first]: Row): boolean => isWord(first) && FIRST_FOOTNOTE.test(first);

/** Under bare numbers, "1 - excludes absentees" is no labelled answer. */
function* areBare(source: Source, rows: readonly number[]): Generator<number, boolean> {
  return (yield* cellsOfRows(source, rows)).every(([first]) => !isWord(first));
}

/** The notes under a table. One that has a value is in doubt. */
export function* closingNotes(source: Source, scan: Scan): Generator<number, Finding[]> {
  const rows = scan.rowNumbers.slice(-MOST_NOTES);
  const notes: Finding[] = [];
  let count = 0;
  for (let at = rows.length - 1; at > 1; at--) {
    const cells = yield* cellsOfRow(source, rows[at]);
    if (!mayBeNote(cells, scan)) {
      break;
    }
    const doubt = cells.slice(1).some(isNumber) ? "stands among the notes under the table" : "";
    notes.push({ row: rows[at], reason: "a note", doubt });
    const isApart = rows[at] - rows[at - 1] > 1;
    if (startsNotes(cells, yield* cellsOfRow(source, rows[at - 1]), isApart)) {
      count = notes.length;
    } else if (isFootnote(cells) && (yield* areBare(source, rows.slice(0, at)))) {
      const cause = isApart ? "" : "may be a numbered note";
      return notes.map((note) => ({ ...note, doubt: cause })).reverse();
    }
  }
  return notes.slice(0, count).reverse();
}
