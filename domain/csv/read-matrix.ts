import { MAX_VARIABLES, MIN_VARIABLES } from "@/domain/limits";
import { type DecimalMark, parseMarked, quoted } from "@/domain/numbers/token";
import {
  cellName,
  type Correlations,
  defaultVariable,
  mirrored,
  VARIABLE_RANGE,
} from "@/domain/records/matrix";
import { claimName } from "@/domain/records/names";
import { Refusal } from "@/domain/refusal";
import { headingText, isMissing, isNumber, isNumbering, isWord } from "./cells";
import { findGrid, type MatrixGrid, withoutStars } from "./matrix-grid";
import type { CsvOptions, Separator } from "./options";
import { headOf, isBlankRow, looseRows, occursIn, type Row, rowSlices } from "./rows";
import { csvText } from "./text";

export interface MatrixSheet extends Correlations {
  readonly separator: Separator;
  readonly decimal: DecimalMark;
}

/** Programs that print every digit leave errors of this size. */
const ROUNDING = 1e-9;
const MOST_ROWS = 200;
const SEPARATORS: readonly Separator[] = ["tab", "semicolon", "comma", "spaces"];
const NOTE = /^\s*(?:[*†]+\s*p\b|notes?\b[.:]|n\s*=|n\s+[1-9]\d|#\s)/i;
const WRONG_SIZE = `A correlation matrix has ${VARIABLE_RANGE}. If this file holds raw data, import it as samples.`;

function variableNames({ cells, top, left }: MatrixGrid): string[] {
  const [above, beside] = [top, left].map((names) => names.map((name) => headingText(name)));
  const swapped = beside.findIndex(
    (name, i) =>
      name !== above[i] && name !== "" && above.includes(name) && beside.includes(above[i]),
  );
  if (swapped >= 0) {
    throw new Refusal(
      `The rows and the columns are in different orders: see ${quoted(beside[swapped])}.`,
    );
  }
  const [preferred, other] =
    isNumbering(above) && beside.length > 0 ? [beside, above] : [above, beside];
  const taken = new Set<string>();
  return cells.map((_, i) => claimName(preferred[i] || other[i] || defaultVariable(i), taken));
}

function correlationsIn(grid: MatrixGrid, mark: DecimalMark | undefined): Correlations {
  const varNames = variableNames(grid);
  const refuse = (i: number, j: number, problem: string): never => {
    throw new Refusal(`The cell ${cellName(varNames, i, j)} ${problem}.`);
  };
  const read = (i: number, j: number): number | null => {
    const text = withoutStars(grid.cells[i][j]);
    if (isMissing(text)) {
      return null;
    }
    // A correlation has no thousands, so any comma is a decimal mark.
    const r = parseMarked(text, mark ?? (text.includes(",") ? "comma" : "point"));
    if (i === j && !(Math.abs(r - 1) <= ROUNDING)) {
      refuse(i, j, `is ${quoted(text)}, but the diagonal must be 1 or blank`);
    }
    if (!(Math.abs(r) <= 1 + ROUNDING)) {
      refuse(i, j, `is ${quoted(text)}, not a number from −1 to 1`);
    }
    return Math.max(-1, Math.min(1, r));
  };
  varNames.forEach((_, i) => read(i, i));
  const values = mirrored(varNames.length, (i, j) => {
    const [upper, lower] = [read(i, j), read(j, i)];
    if (upper !== null && lower !== null && Math.abs(upper - lower) > ROUNDING) {
      refuse(i, j, `is ${upper} above the diagonal but ${lower} below it`);
    }
    return upper ?? lower ?? refuse(i, j, "is empty");
  });
  return { varNames, values };
}

function filledRows(text: string, separator: Separator): Row[] {
  const rows: Row[] = [];
  for (const slice of rowSlices(text, separator)) {
    for (const row of slice.rows) {
      if (!isBlankRow(row)) {
        rows.push(row.slice(0, MOST_ROWS));
      }
    }
    if (rows.length > MOST_ROWS) {
      throw new Refusal(WRONG_SIZE);
    }
  }
  // Notes under the table, such as "* p < .05", are not part of it.
  const table = rows.filter((row) => !NOTE.test(row.join(" ")));
  // A sheet may leave its first columns empty.
  const margin = Math.min(...table.map((row) => row.findIndex((cell) => cell.trim() !== "")));
  const isIndented = table.some((row) => isWord(withoutStars(row[margin])));
  return isIndented ? table.map((row) => row.slice(margin)) : table;
}

/** A matrix is almost all numbers, so the separator is the one that yields the most digits in them. */
function likeliestSeparator(text: string): Separator {
  const head = headOf(text);
  const score = (separator: Separator): number =>
    looseRows(head, separator)
      .flat()
      .map((cell) => withoutStars(cell))
      .filter((cell) => /^\W?(?:[01]?[.,]\d+(?:e.*)?|[01])$/i.test(cell) && isNumber(cell))
      .join("").length;
  const scores = SEPARATORS.map((separator) => (occursIn(head, separator) ? score(separator) : 0));
  // Spaces also split names such as "Item 1", so they must win by a clear margin.
  scores[SEPARATORS.indexOf("spaces")] *= 0.7;
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

/** Throws a Refusal that names the cause, and the cell if there is one. */
export function readMatrix(bytes: Uint8Array, options: CsvOptions = {}): MatrixSheet {
  const { text, separator: stated } = csvText(bytes, options);
  const separator = stated ?? likeliestSeparator(text);
  const grid = findGrid(filledRows(text, separator));
  if (grid.cells.length < MIN_VARIABLES || grid.cells.length > MAX_VARIABLES) {
    throw new Refusal(WRONG_SIZE);
  }
  const decimal =
    options.decimal ?? (grid.cells.flat().some((cell) => cell.includes(",")) ? "comma" : "point");
  return { ...correlationsIn(grid, options.decimal), separator, decimal };
}
