import { LONGEST_NUMBER, valuesByMark } from "@/domain/numbers/number-cell";
import { parseToken } from "@/domain/numbers/token";

const MISSING = /^(?:na|n\/a|nan|-?inf(?:inity)?|null|none|missing|#[a-z/0!?]+|[-–—.*?]*)$/i;

export function isNumber(cell: string): boolean {
  return !Number.isNaN(parseToken(cell)) || valuesByMark(cell) !== null;
}

/** Empty, or one of the usual ways to write that there is no value. */
export function isMissing(cell: string): boolean {
  return cell.length < LONGEST_NUMBER && MISSING.test(cell.trim());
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

/** Starts as a formula or a value does, or could pass for a rule or Excel's separator line. */
const NEEDS_GUARD = /^'*(?:[=+\-@\t\r(\d.,*?_:$£¥€\u2010-\u2015\u2212\uff0b-\uff19]|sep=)/i;
const INNER_FORMULA = /([;,\t\r\n])(?='*(?:"*[+-]|[ "]*[=@]))/g;
const INNER_GUARD = /([;,\t\r\n])'(?='*(?:"*[+-]|[ "]*[=@]))/g;

/** A spreadsheet that splits at another separator would run what follows it as a formula. */
export function guardInnerFormulas(text: string): string {
  return text.replace(INNER_FORMULA, "$1'");
}

/** With the apostrophes that keep a heading text, which `headingText` takes off again. */
export function guardedHeading(name: string): string {
  return (NEEDS_GUARD.test(name) ? "'" : "") + guardInnerFormulas(name);
}

export function headingText(cell: string = ""): string {
  const text = cell.trim().slice(0, 1000);
  const bare = text[0] === "'" && NEEDS_GUARD.test(text) ? text.slice(1) : text;
  return (bare.includes("'") ? bare.replace(INNER_GUARD, "$1") : bare).normalize();
}

/** What marks an excluded value, in the column under its sample's `statusHeading`. */
export const EXCLUDED = "excluded";

export function statusHeading(name: string): string {
  return `${name} status`;
}
