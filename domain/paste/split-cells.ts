import { MAX_VALUES } from "@/domain/limits";

/** Where a text breaks into cells. It always breaks at line ends. */
export interface Splitting {
  readonly breaks: readonly string[];
  /** Stretches with a space, such as ", ", that stay inside their cell. */
  readonly keeps?: readonly string[];
  /** The cells form a table, and come column after column. */
  readonly byColumn?: boolean;
  /** `36,` is a number that was cut off, and keeps its comma. */
  readonly keepsCutOff?: boolean;
}

export const COMMAS = [",", "，", "、"];
export const SEMICOLONS = [";", "；"];
export const SPACES = [" ", "\t", "\u3000", "\u2002", "\u2003", "\ufeff"];
export const NARROW_SPACES = ["\u00a0", "\u202f", "\u2009", "\u2007", "\u200a"];

const LINE_ENDS = ["\r\n", "\r", "\v", "\f", "\u0085", "\u2028", "\u2029"];
const ENDS_ITEM: Record<string, boolean> = Object.fromEntries(
  [...COMMAS, ...SEMICOLONS, ...SPACES].map((mark) => [mark, true]),
);
const CUT_OFF = /^[^,]*\d,[\s;]*$/;
const KEPT_SPACE = "\u0001";
const ROW_END = "\u0002";
const BLOCK_LENGTH = 12_000;

function replaced(text: string, marks: readonly string[], by: string): string {
  return marks.reduce(
    (rest, mark) => (rest.includes(mark) ? rest.split(mark).join(by) : rest),
    text,
  );
}

export function withPlainLineEnds(text: string): string {
  return replaced(text, LINE_ENDS, "\n");
}

// Splitting at strings is several times faster on Hermes than splitting at a pattern.
function piecesOf(block: string, { breaks, keeps = [], byColumn }: Splitting): string[] {
  const lines = withPlainLineEnds(block);
  const guarded = keeps.reduce(
    (text, keep) => replaced(text, [keep], keep.replace(" ", KEPT_SPACE)),
    byColumn ? replaced(lines, ["\n"], `\n${ROW_END}\n`) : lines,
  );
  return replaced(replaced(guarded, breaks, "\n"), [KEPT_SPACE], " ").split("\n");
}

/** Trimmed, and without the commas and semicolons that end a line or an item. */
function cellOf(piece: string): string {
  const cell = piece.trim();
  let end = cell.length;
  while (ENDS_ITEM[cell[end - 1]] === true) {
    end--;
  }
  return end === cell.length ? cell : cell.slice(0, end);
}

/** The cells of a short text, in the order written. */
export function cellsOf(text: string, splitting: Splitting): string[] {
  return piecesOf(text, { ...splitting, byColumn: false })
    .map(cellOf)
    .filter((cell) => cell !== "");
}

/** A block ends after a digit, so that no break of two characters lies across two blocks. */
function blockEnd(text: string, start: number): number {
  const end = start + BLOCK_LENGTH;
  return end + text.slice(end, end + 200).search(/\d/) + 1;
}

interface Columns {
  readonly cells: string[][];
  current: number;
  count: number;
}

function addPieces(columns: Columns, pieces: readonly string[], splitting: Splitting): void {
  const step = splitting.byColumn ? 1 : 0;
  const emptyStep = splitting.breaks.includes(" ") ? 0 : step;
  for (let i = 0; i < pieces.length; i++) {
    const trimmed = cellOf(pieces[i]);
    const isCutOff = splitting.keepsCutOff && trimmed !== pieces[i] && CUT_OFF.test(pieces[i]);
    const cell = isCutOff ? `${trimmed},` : trimmed;
    if (cell === "") {
      columns.current += emptyStep;
    } else if (cell === ROW_END && step > 0) {
      columns.current = 0;
    } else {
      (columns.cells[columns.current] ??= []).push(cell);
      columns.current += step;
      columns.count++;
    }
  }
}

/** The cells of any text. It stops soon after the limit, so an oversized paste costs no more. */
export function* splitCells(
  text: string,
  splitting: Splitting,
  share: number,
): Generator<number, string[]> {
  const columns: Columns = { cells: [[]], current: 0, count: 0 };
  let unfinished = "";
  for (let start = 0; start < text.length && columns.count <= MAX_VALUES;) {
    const end = blockEnd(text, start);
    const pieces = piecesOf(text.slice(start, end), splitting);
    pieces[0] = unfinished + pieces[0];
    unfinished = end < text.length ? (pieces.pop() ?? "") : "";
    addPieces(columns, pieces, splitting);
    start = end;
    yield share;
  }
  return columns.cells.length === 1 ? columns.cells[0] : columns.cells.flat();
}
