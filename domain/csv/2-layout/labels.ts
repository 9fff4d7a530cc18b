import { isNumber, isWord } from "@/domain/csv/3-cells/cells";
import type { Row } from "@/domain/csv/1-text/rows";

/** Evidence is in bits: how much likelier a row is to be no data, given what is seen. */
export const UNLIKE = 4;
export const ALIKE = -4;
export const WORD_AMONG_NUMBERS = 5;

const COLUMNS_COMPARED = 6;
const ONLY_WORDS = /^[^0]*a[^0]*$/;

/** "P12" is A0, and "Oak Hill" is "a a". */
function shapeOf(cell: string): string {
  return cell
    .slice(0, 40)
    .replace(/[A-Za-z\u00c0-\uffff]+/g, (word) => (word.length > 1 ? "a" : "A"))
    .replace(/\d+/g, "0");
}

function isStepping(cells: readonly string[], step: number): boolean {
  return (
    cells.length > 1 &&
    step !== 0 &&
    cells.every((cell, i) => /^\d+$/.test(cell) && +cell === +cells[0] + i * step)
  );
}

function amongNumbers(cell: string, others: readonly string[]): number | null {
  const step = Number(others[1]) - Number(others[0]);
  const isIndex = isStepping(others, step);
  if (isWord(cell) && !/\d/.test(cell)) {
    return isIndex ? WORD_AMONG_NUMBERS : UNLIKE;
  }
  if (!isIndex) {
    return null;
  }
  if (cell === "") {
    return others.length > 2 ? UNLIKE : null;
  }
  const distance = (+others[0] - +cell) / step;
  return distance === 1 || (others.length > 2 && distance > 0 && distance < 16) ? ALIKE : null;
}

function amongWords(cell: string, others: readonly string[]): number {
  if (cell === "") {
    return others.includes("") ? ALIKE : UNLIKE - 1;
  }
  if (others.includes(cell)) {
    return ALIKE;
  }
  const shapes = new Set(others.map(shapeOf));
  if ([...shapes].some((shape) => ONLY_WORDS.test(shape))) {
    return 0;
  }
  if (shapes.has(shapeOf(cell))) {
    return ALIKE;
  }
  return shapes.size === 1 && others.length > 1 ? UNLIKE : 0;
}

function inColumn(cell: string, others: readonly string[]): number | null {
  const words = others.filter((other) => isWord(other)).length;
  if (2 * words > others.length) {
    return amongWords(cell, others);
  }
  if (words === 0 && others.some(isNumber)) {
    return isWord(cell) || cell === "" || /^\d+$/.test(cell) ? amongNumbers(cell, others) : null;
  }
  return others.every((other) => other === "") && isWord(cell) ? UNLIKE - 1 : null;
}

/**
 * How unlike its neighbours, the nearest first, a row is in the columns that label rows.
 * Null if no column does.
 */
export function labelEvidence(row: Row, neighbours: readonly Row[]): number | null {
  const found = (neighbours[0] ?? []).slice(0, COLUMNS_COMPARED).flatMap(
    (_, c) =>
      inColumn(
        row[c]?.trim() ?? "",
        neighbours.map((other) => other[c]?.trim() ?? ""),
      ) ?? [],
  );
  const most = Math.max(...found);
  if (most === 0 && found.includes(ALIKE)) {
    return ALIKE / 2;
  }
  return found.length > 0 ? most : null;
}
