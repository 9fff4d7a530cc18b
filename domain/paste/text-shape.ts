import { numberCell } from "@/domain/numbers/number-cell";

import { countOf, hasDigit, isOneNumber, partsOf } from "./cell-kinds";
import { hasThousandsSpaces, type NumberStyle, usesCommas } from "./number-style";
import { cellsOf, COMMAS, NARROW_SPACES, SEMICOLONS, SPACES, type Splitting } from "./split-cells";
import { isCommaHeader, isTabTable, tableSplitting } from "./table-shape";

export interface PasteContext {
  /** The editor already has values. */
  readonly continues: boolean;
  /** What the user chose earlier in this editor. */
  readonly style: NumberStyle | null;
}

export interface TextShape {
  /**
   * "edit" is a lone value, to be read in the style chosen earlier.
   * "pairs" is `36,7` under `Temp,C`: one column or two.
   */
  readonly kind: "column" | "pairs" | "numbered" | "list" | "table" | "edit";
  readonly splitting: Splitting;
}

export const LINE_NUMBER = /^\(?\d+[.):]\s+(?=\S)/;

const LINES: Splitting = { breaks: [] };
const COLUMN: TextShape = { kind: "column", splitting: LINES };
const LIST_SEPARATORS = [["\t"], SEMICOLONS, [", ", "， ", "、"], [" ,"]];
const CHUNK_BREAKS = [...SPACES, ...SEMICOLONS];
const NUMBERED_ON_ONE_LINE = /^1\.\s+\S*[^\s.](?:\s+2\.\s|$)/;
const ONE_COMMA_VALUE = /^[^\s,;]+(?:,[^\s,;]*,?|,\s+|\s+,\s*|;)[^\s,;]*$/;

/** The cells that are one number, and those that a finer separator would split. */
function sortCells(cells: readonly string[]): { single: string[]; several: string[] } {
  const splits = (cell: string): boolean => hasDigit(cell) && partsOf(cell).length > 1;
  return {
    single: cells.filter(isOneNumber),
    several: cells.filter((cell) => splits(cell) && !isOneNumber(cell)),
  };
}

function isColumn(lines: readonly string[]): boolean {
  const { single, several } = sortCells(lines);
  if (single.length === 1 && several.length === 1) {
    // A row above the start of the next. A shorter line may be one value with a slip.
    const parts = partsOf(several[0]);
    const isRow = parts.length > 3 || parts.every((part) => /\.\d/.test(part));
    return !(isRow && partsOf(lines[lines.length - 1]).length === 1);
  }
  const hasCommas = single.some((line) => line.includes(","));
  const slips = hasCommas ? countOf(several, (line) => /^[+-]?\d+, \d+$/.test(line)) : 0;
  return single.length >= several.length - slips;
}

/** `1. 12.5` is never two values. Line numbers are dropped only if they count up from 1. */
function numberedShape(lines: readonly string[]): TextShape | null {
  const numbers = lines
    .filter((line) => LINE_NUMBER.test(line) && !line.endsWith("."))
    .map((line) => parseInt(line.replace("(", ""), 10));
  if (numbers.length <= lines.length / 2) {
    return null;
  }
  return numbers[0] === 1 && numbers[1] === 2 ? { kind: "numbered", splitting: LINES } : COLUMN;
}

function separatesList(excerpt: string, breaks: readonly string[], lineCount: number): boolean {
  if (!breaks.some((mark) => excerpt.includes(mark))) {
    return false;
  }
  const cells = cellsOf(excerpt, { breaks });
  const { single, several } = sortCells(cells);
  const gaps = cells.length - lineCount;
  return (
    gaps > 0 &&
    Math.min(gaps, single.length) >= 2 * several.length &&
    several.every((cell) => partsOf(cell).length <= 2 || /\d,\d/.test(cell))
  );
}

function commasMayBeMarks(chunks: readonly string[], lineCount: number): boolean {
  const withComma = chunks.filter((chunk) => /[,，]/.test(chunk));
  const balance = 2 * countOf(withComma, isOneNumber) - withComma.length;
  const isTie = balance === 0 && withComma.length > 0 && chunks.length > lineCount;
  return countOf(chunks, hasDigit) > 1 && (balance > 0 || isTie);
}

function looseSplitting(excerpt: string, lineCount: number): Splitting {
  const chunks = cellsOf(excerpt, { breaks: CHUNK_BREAKS });
  const narrow = chunks.filter((chunk) => /\s/.test(chunk));
  const narrowGroups =
    chunks.length > lineCount && 2 * countOf(narrow, isOneNumber) >= narrow.length;
  const breaks = narrowGroups ? CHUNK_BREAKS : [...CHUNK_BREAKS, ...NARROW_SPACES];
  if (commasMayBeMarks(cellsOf(excerpt, { breaks }), lineCount)) {
    return { breaks, keeps: [", ", " ,"] };
  }
  // A comma that the excerpt did not show is marked.
  const hasCommas = COMMAS.some((comma) => excerpt.includes(comma));
  return { breaks: hasCommas ? [...breaks, ...COMMAS] : breaks };
}

/** In `1 234,5 2 345,6` a space has two jobs, so no value is safe to take. */
function spacesHaveTwoJobs(excerpt: string): boolean {
  const grouped = excerpt.match(/(?:^|\s)\d{1,3} \d{3},\d/g)?.length ?? 0;
  return grouped >= 2 && 4 * grouped >= excerpt.split(",").length;
}

function listShape(excerpt: string, lineCount: number): TextShape {
  const breaks = LIST_SEPARATORS.find((marks) => separatesList(excerpt, marks, lineCount));
  if (!breaks && spacesHaveTwoJobs(excerpt)) {
    return COLUMN;
  }
  return { kind: "list", splitting: breaks ? { breaks } : looseSplitting(excerpt, lineCount) };
}

function mayBeOneValue(line: string, isInDoubt: boolean, style: NumberStyle | null): boolean {
  if (!isOneNumber(line)) {
    return false;
  }
  const bare = numberCell(line).digits;
  if (bare.includes(" ")) {
    return (
      hasThousandsSpaces(style) || bare.includes(",") || (isInDoubt && /^\D*\d\d? /.test(bare))
    );
  }
  return isInDoubt || /[^\d.,，+−e-]|,\d{3}\.\d/i.test(line);
}

function oneLineShape(excerpt: string, line: string, context: PasteContext): TextShape {
  if (usesCommas(context.style) && ONE_COMMA_VALUE.test(line)) {
    return { kind: "edit", splitting: LINES };
  }
  const isInDoubt = context.continues || /\S\s*\n/.test(excerpt);
  if (NUMBERED_ON_ONE_LINE.test(line) || mayBeOneValue(line, isInDoubt, context.style)) {
    return COLUMN;
  }
  return listShape(excerpt, 1);
}

/** The shape that most of the excerpt has. Its line ends must be plain. */
export function shapeOf(excerpt: string, context: PasteContext): TextShape {
  const lines = cellsOf(excerpt, LINES);
  if (lines.length < 2) {
    return oneLineShape(excerpt, lines[0] ?? "", context);
  }
  const numbered = numberedShape(lines);
  if (numbered) {
    return numbered;
  }
  if (isTabTable(excerpt)) {
    return { kind: "table", splitting: { breaks: ["\t"], byColumn: true } };
  }
  const isOneALine = isColumn(lines);
  const table = tableSplitting(lines, isOneALine);
  if (table) {
    return { kind: "table", splitting: table };
  }
  if (isOneALine) {
    return isCommaHeader(lines[0]) ? { kind: "pairs", splitting: LINES } : COLUMN;
  }
  return listShape(excerpt, lines.length);
}
