import { addCell, BARE, markedForm, OWN_MARK } from "./raw-column";
import { DELIMITERS } from "@/domain/csv/options";
import { addRow, checkWidth, type Scan, widen } from "./scan-state";
import type { Source, SourceSlice } from "@/domain/csv/1-text/source";

/** Up to here digits add up exactly, and one division rounds as Number() does. */
const MOST_DIGITS = 15;
const POWERS = [1, 1e1, 1e2, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8, 1e9, 1e10, 1e11, 1e12, 1e13, 1e14, 1e15];

/** The column, start and end of each cell that needs a closer look. */
const deferred: number[] = [];

function cellsBetween({ text, separator }: Source, from: number, to: number): string[] {
  return text.slice(from, to).split(DELIMITERS[separator]);
}

function addDeferred({ columns, rowNumbers }: Scan, text: string, count: number): void {
  for (let i = 0; i < count; i += 3) {
    addCell(columns[deferred[i]], text.slice(deferred[i + 1], deferred[i + 2]), rowNumbers.length);
  }
}

/**
 * Reads a row's numbers straight from its character codes, and returns where it ends.
 * On Hermes, making a string of each cell costs more than all else, and so does a call for each.
 */
// eslint-disable-next-line max-statements, complexity
function addPlainRow(scan: Scan, source: Source, start: number): number {
  const { columns, rowNumbers } = scan;
  const { codes, delimiter } = source;
  const place = rowNumbers.length;
  let at = start - 1;
  let code = delimiter;
  let c = 0;
  let waiting = 0;
  let hasValue = false;
  for (; code === delimiter; c++) {
    const column = columns[c] ?? (widen(scan, c + 1), columns[c]);
    const from = ++at;
    code = codes[at];
    const isNegative = code === 45;
    if (isNegative) {
      code = codes[++at];
    }
    const first = at;
    let value = 0;
    // A code ^ 48 is under 10 for a digit alone, which spares a second test of each character.
    let digit = code ^ 48;
    for (; digit < 10; digit = codes[++at] ^ 48) {
      value = value * 10 + digit;
    }
    code = digit ^ 48;
    let form = BARE;
    if (code !== delimiter && code === column.markCode) {
      const mark = at;
      for (digit = codes[++at] ^ 48; digit < 10; digit = codes[++at] ^ 48) {
        value = value * 10 + digit;
      }
      code = digit ^ 48;
      const decimals = at - mark - 1;
      value /= POWERS[decimals];
      form = decimals === 3 ? markedForm(value, decimals) : decimals && OWN_MARK;
    }
    const isWhole = code === delimiter || code === 10 || code === 13;
    if (isWhole && at > first && at - first <= MOST_DIGITS && column.formsSeen & form) {
      if (column.nextRow < place) {
        column.gaps.push(column.nextRow, place - column.nextRow);
      }
      column.nextRow = place + 1;
      column.values[column.kept++] = isNegative ? -value : value;
      hasValue = true;
      continue;
    }
    while (code !== delimiter && code !== 10 && code !== 13) {
      code = codes[++at];
    }
    if (at > from) {
      deferred[waiting++] = c;
      deferred[waiting++] = from;
      deferred[waiting++] = at;
    }
  }
  if (!hasValue) {
    addRow(scan, cellsBetween(source, start, at));
    return at;
  }
  if (waiting > 0) {
    addDeferred(scan, source.text, waiting);
  }
  rowNumbers.push(++scan.row);
  if (c > scan.named) {
    checkWidth(scan, cellsBetween(source, start, at));
  }
  return at;
}

function addListedRow(scan: Scan, source: Source, start: number): number {
  let end = start;
  while (source.codes[end] !== 10 && source.codes[end] !== 13) {
    end++;
  }
  addRow(scan, cellsBetween(source, start, end));
  return end;
}

/** Reads a slice that has no quotes. */
export function addPlainRows(scan: Scan, source: Source, { from, to }: SourceSlice): void {
  const { roles, firstRow, lastRow } = scan.plan;
  const { codes } = source;
  for (let at = from; at <= to;) {
    const row = scan.row + 1;
    let end = at;
    if (codes[at] === 10 || codes[at] === 13) {
      scan.row = row;
    } else if (row < firstRow || row > lastRow || (row <= scan.lastListed && roles.has(row))) {
      end = addListedRow(scan, source, at);
    } else {
      end = addPlainRow(scan, source, at);
    }
    at = codes[end] === 13 && codes[end + 1] === 10 ? end + 2 : end + 1;
  }
}
