import { isMissing } from "@/domain/csv/3-cells/cells";
import { type Line, SPOILED_VALUE } from "./head-lines";
import { writtenNumber } from "@/domain/csv/3-cells/written-number";

const COMMENT = /^\s*(?:#\s|#\w.*:|\/\/)/;
const SETTING_KEY = /[:=]\s*$/;
const PUNCTUATION = /^[-–—.*?]*$/;
/** Bracketed, with a sign in it, with a capital inside, or too short for a word. */
const SYMBOL =
  /^[[(].*[\])]$|^\S*[%‰°µμΩ/²³$€£]\S*$|^[a-z]{1,3}[A-Z]\w?$|^(?![xyz]$|[A-Z][a-z]{2})\D{1,3}$/;

export function cellsIn({ cells }: Line, numeric: readonly number[]): string[] {
  return numeric
    .map((c) => cells[c]?.trim().slice(0, 200) ?? "")
    .filter((cell) => !PUNCTUATION.test(cell));
}

/** How many of the columns a line gives a name of their own. */
export function namesGiven(line: Line, numeric: readonly number[]): number {
  return new Set(cellsIn(line, numeric)).size;
}

/** Symbols, or words in lower case under capitalised ones. */
export function isUnitsLine(line: Line, above: Line, numeric: readonly number[]): boolean {
  const cells = cellsIn(line, numeric);
  const hasCapitals = cellsIn(above, numeric).every((name) => /^[A-Z]/.test(name));
  const units = cells.filter(
    (cell) => SYMBOL.test(cell) || (hasCapitals && /^[a-z]{2}/.test(cell)),
  );
  return cells.length > 0 && 2 * units.length >= cells.length;
}

/** A row of data in which no value could be given. */
export function isSpoiledLine(line: Line, numeric: readonly number[]): boolean {
  const cells = cellsIn(line, numeric);
  return (
    cells.every(isMissing) ||
    cells.some((cell) => SPOILED_VALUE.test(cell) || writtenNumber(cell)?.unit) ||
    (cells.length > 1 && new Set(cells).size === 1 && line.filled > cells.length)
  );
}

function scoreOf(line: Line, numeric: readonly number[]): number {
  const keys = line.cells.slice(0, 48).filter((cell) => SETTING_KEY.test(cell.slice(-9))).length;
  const isSettings = keys > 0 && keys < line.filled;
  return namesGiven(line, numeric) - (isSettings || COMMENT.test(line.cells[0]) ? 0.5 : 0);
}

/** Of the text lines above the data, the one that names the most numeric columns. */
export function textHeader(above: readonly Line[], numeric: readonly number[]): Line | undefined {
  const isTitle = ({ cells, filled }: Line): boolean =>
    filled === 1 && cells[0].trim() !== "" && numeric.length > 1;
  const texts = above.filter((line) => !isTitle(line) && namesGiven(line, numeric) > 0);
  const lastBlock = texts
    .map(({ afterBlank }, i) => afterBlank || texts[i - 1]?.numeric.length > 0)
    .lastIndexOf(true);
  const block = texts.slice(Math.max(0, lastBlock)).slice(-6);
  const most = Math.max(...block.map((line) => scoreOf(line, numeric)));
  const [first, ...others] = block.filter((line) => scoreOf(line, numeric) === most);
  // A title seldom fills three columns, so there the first line has the names.
  if (!first || (most >= 3 && others.every(({ filled }) => filled <= first.filled))) {
    return first;
  }
  return others.reduce((upper, line) => {
    const isUnder = isUnitsLine(line, upper, numeric) || isSpoiledLine(line, numeric);
    return isUnder && line.filled <= upper.filled && !COMMENT.test(upper.cells[0]) ? upper : line;
  }, first);
}
