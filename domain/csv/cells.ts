import { parseMarked, parseToken, withLeadingMinus } from "@/domain/numbers/token";

const MISSING = /^(?:na|n\/a|nan|-?inf(?:inity)?|null|none|missing|#[a-z/0!?]+|[-–—.*?]*)$/i;
const NUMBER_CHARACTERS = /^[\s\d()+\-.,'’e\u2010-\u2015\u2212\uff0b-\uff19]+$/i;

export interface ValuesByMark {
  readonly point: number;
  readonly comma: number;
}

/** The cell under each decimal mark, or null if it is a number under neither. */
export function valuesByMark(cell: string): ValuesByMark | null {
  if (!NUMBER_CHARACTERS.test(cell) || cell.endsWith(",")) {
    return null;
  }
  const signed = withLeadingMinus(cell.trim());
  const point = parseMarked(signed, "point");
  const comma = parseMarked(signed, "comma");
  return Number.isNaN(point) && Number.isNaN(comma) ? null : { point, comma };
}

export function isNumber(cell: string): boolean {
  return !Number.isNaN(parseToken(cell)) || valuesByMark(cell) !== null;
}

/** Empty, or one of the usual ways to write that there is no value. */
export function isMissing(cell: string): boolean {
  return MISSING.test(cell.trim());
}

export function isWord(cell: string = ""): boolean {
  return !isMissing(cell) && !isNumber(cell);
}

/** Whole numbers that rise in equal steps, as years and item numbers do. */
export function isNumbering(cells: readonly string[]): boolean {
  const step = Number(cells[1]) - Number(cells[0]);
  return (
    step > 0 &&
    cells.every(
      (cell, i) => /^\s*\d+\s*$/.test(cell) && Number(cell) === Number(cells[0]) + i * step,
    )
  );
}

/** Whether these first cells of rows name the rows, and are no data. */
export function areRowNames(cells: readonly string[]): boolean {
  return cells.every((cell) => isWord(cell)) || isNumbering(cells);
}

/** A heading without the apostrophe that our own export puts before a formula or a number. */
export function headingText(cell: string = ""): string {
  return cell
    .trim()
    .replace(/^'(?=[=+\-@(\d.,\u2010-\u2015\u2212\uff0b-\uff19])/, "")
    .normalize();
}
