import { filledCells, type Row } from "@/domain/csv/1-text/rows";
import { cellsOfRow, type Source } from "@/domain/csv/1-text/source";
import { isNumber, isWord } from "@/domain/csv/3-cells/cells";
import type { Scan } from "@/domain/csv/3-cells/scan-state";
import type { Finding } from "./table";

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
  return (isSentence && isAlone) || (isWord(first) && isOdd);
}

/** The notes under a table. They start with no value, or with footnote 1 after a break. */
export function* closingNotes(source: Source, scan: Scan): Generator<number, Finding[]> {
  const { rowNumbers, plan } = scan;
  const last = rowNumbers.length - 1;
  const rows: Finding[] = [];
  let count = 0;
  for (let place = last; place > Math.max(1, last - MOST_NOTES); place--) {
    const cells = yield* cellsOfRow(source, rowNumbers[place]);
    const above = yield* cellsOfRow(source, rowNumbers[place - 1]);
    if (!mayBeNote(cells, scan)) {
      break;
    }
    const text = cells.join(" ");
    const isApart = rowNumbers[place] - rowNumbers[place - 1] > 1;
    const isFootnote = FIRST_FOOTNOTE.test(text) && plan.width > 1;
    const isPlainText = !NUMBERED.test(text) && !cells.some(isNumber);
    const doubt = cells.slice(1).some(isNumber) ? "stands among the notes under the table" : "";
    const isAtEnd = count === rows.length && filledCells(cells) === 1;
    rows.unshift({ row: rowNumbers[place], reason: "a note", doubt });
    const startsNotes = isFootnote
      ? isApart || !NUMBERED.test(above[0])
      : isPlainText && (isApart || (isAtEnd && /[\s:]/.test(text.trim())));
    count = startsNotes ? rows.length : count;
  }
  return rows.slice(rows.length - count);
}
