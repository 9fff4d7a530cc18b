import { MONO_ADVANCE } from "@/shared/theme/sizes";

export const CELL_GAP = 10;
export const CELL_SIZE = 13;
const SMALLEST_SIZE = 10.5;
const LETTER = 7;
const WIDE_EXTRA = 3;
const WIDEST_LABEL = 104;

function isFigure(text: string): boolean {
  return /^(< )?-?\d[\d.,e-]*$/.test(text);
}

function textWidth(text: string): number {
  const wide = text.match(/[A-Zmw%]|[^\u0000-\u2e7f]/g)?.length ?? 0;
  return Math.min(text.length * LETTER + wide * WIDE_EXTRA, WIDEST_LABEL);
}

/** A remark in brackets, as in "Accept (do not reject)", wraps before it widens a column. */
function valueWidth(text: string): number {
  const [head, remark = ""] = text.split(" (");
  return Math.max(...[head, ...remark.split(" ")].map(textWidth));
}

/** Figures never wrap. Headings wrap between words, and other text past a fixed width. */
export function columnWidths(
  columns: readonly string[],
  rows: readonly (readonly string[])[],
  fontScale: number,
): number[] {
  return columns.map((heading, c) => {
    const cells = rows
      .filter((row) => c < row.length - 1 || row.length === columns.length)
      .map((row) => row[c]);
    const widest = Math.max(
      ...heading.split(" ").map(textWidth),
      ...cells.map((text) =>
        isFigure(text)
          ? text.length * CELL_SIZE * MONO_ADVANCE
          : (c > 0 ? valueWidth : textWidth)(text),
      ),
    );
    return Math.ceil(widest * fontScale) + CELL_GAP + 1;
  });
}

export interface GridFit {
  readonly widths: readonly number[];
  /** Of the type, from 1 down. */
  readonly scale: number;
  readonly scrolls: boolean;
}

/**
 * A table that is a little too wide gets smaller type, unless the user asked for large text. A
 * wider one scrolls, and ends at a column's edge, since a figure cut short could be misread.
 */
export function fitGrid(widths: readonly number[], available: number, fontScale: number): GridFit {
  const scale = available / widths.reduce((sum, width) => sum + width);
  if (available === 0 || scale >= 1) {
    return { widths, scale: 1, scrolls: false };
  }
  if (fontScale <= 1 && scale * CELL_SIZE >= SMALLEST_SIZE) {
    return { widths: widths.map((width) => width * scale), scale, scrolls: false };
  }
  let used = 0;
  let whole = 0;
  while (used + widths[whole] <= available) {
    used += widths[whole++];
  }
  const spare = whole < 2 ? 0 : (available - used) / whole;
  return {
    widths: widths.map((width, c) => (c < whole ? width + spare : width)),
    scale: 1,
    scrolls: true,
  };
}
