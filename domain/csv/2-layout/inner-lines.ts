import type { Row } from "@/domain/csv/1-text/rows";
import { cellsOfRow, cellsOfRows, type Source } from "@/domain/csv/1-text/source";
import { isMissing, isNumber, isWord } from "@/domain/csv/3-cells/cells";
import type { Scan } from "@/domain/csv/3-cells/scan-state";
import { isLabelLike, SPOILED_VALUE } from "./head-lines";

/** A line among the data that is no data. */
export interface InnerLine {
  readonly row: number;
  readonly cells: Row;
  readonly kind: "a header" | "units or more headings" | "a comment";
}

const MOST_LINES = 200;

const isMarked = ([first]: Row): boolean => /^ *#/.test(first) && !isMissing(first);

/** Whether a row has a name above each number of the data under it. */
function namesColumns(cells: Row, [next, ...more]: readonly Row[], isApart: boolean): boolean {
  const names = next?.flatMap((cell, c) => (isNumber(cell) ? (cells[c]?.trim() ?? "") : [])) ?? [];
  const words = names.filter((name) => isWord(name) && !SPOILED_VALUE.test(name));
  return (
    more.length > 0 &&
    words.length >= Math.max(1, names.length - Number(isApart)) &&
    new Set(names).size >= Math.min(names.length, 2) &&
    (isApart || (names.length > 1 && !isMarked(cells))) &&
    !isLabelLike(cells[0], [next[0], more[0][0]])
  );
}

/** The headers of further tables, and the lines of text right under them. */
export function* innerHeaders(source: Source, scan: Scan): Generator<number, InnerLine[]> {
  const { rowNumbers, textRows, plan } = scan;
  const found: InnerLine[] = [];
  // A further header of years stands after a gap, and is told by its corner.
  const afterGaps = (plan.names.some(isNumber) ? rowNumbers.slice(0, 100_000) : [])
    .filter((row, i) => row - rowNumbers[i - 1] > 1)
    .slice(0, MOST_LINES);
  let place = 0;
  for (const row of [...new Set([...textRows, ...afterGaps])].sort((a, b) => a - b)) {
    place = rowNumbers.indexOf(row, place);
    const [cells, ...below] = yield* cellsOfRows(source, rowNumbers.slice(place, place + 5));
    const valued = below.filter((other) => other.some(isNumber));
    const hasCorner = isWord(cells[0]) && cells[0] === plan.names[0];
    const isApart = hasCorner || rowNumbers[place - 1] < row - 1;
    const isUnderHeader =
      found[found.length - 1]?.row === row - 1 ||
      scan.dropped.get(row - 1) === "repeats the header";
    if (isUnderHeader && namesColumns(cells, valued, true)) {
      found.push({ row, cells, kind: "units or more headings" });
    } else if (
      place > 0 &&
      (cells.some(isNumber) ? hasCorner : namesColumns(cells, valued, isApart))
    ) {
      found.push({ row, cells, kind: "a header" });
    }
    yield 0;
  }
  return found.slice(0, MOST_LINES);
}

/** The lines that start with #, unless most do: then those are labels, such as #1. */
export function* commentLines(source: Source, scan: Scan): Generator<number, InnerLine[]> {
  const { text, starts } = source;
  const found: InnerLine[] = [];
  for (const [i, { from, first }] of starts.entries()) {
    const slice = text.slice(from, starts[i + 1]?.from);
    const mayHold = found.length < MOST_LINES && slice.includes("#") && /^ *#/m.test(slice);
    for (let row = first + 1; mayHold && row <= (starts[i + 1]?.first ?? scan.row); row++) {
      const cells = yield* cellsOfRow(source, row);
      if (isMarked(cells) && !scan.plan.roles.has(row)) {
        found.push({ row, cells, kind: "a comment" });
      }
    }
    yield 0;
  }
  const numbered = found.filter(({ cells }) => /^ *#\S/.test(cells[0]) && cells.some(isNumber));
  const areLabels = 2 * numbered.length > Math.min(scan.rowNumbers.length, MOST_LINES);
  return found.filter((line) => !areLabels || !numbered.includes(line));
}
