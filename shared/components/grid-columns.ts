import { MONO_ADVANCE } from "../theme/measures";

export const CELL_GAP = 10;
const SIZE = 13;
const LETTER = 7.4;
const WIDEST_LABEL = 124;

export function isFigure(text: string): boolean {
  return /^(< )?-?\d[\d.,e-]*$/.test(text);
}

/** Figures never wrap. Headings wrap between words, and other text past a fixed width. */
export function columnWidths(
  columns: readonly string[],
  rows: readonly (readonly string[])[],
  fontScale: number,
): number[] {
  const textWidth = (text: string): number => Math.min(text.length * LETTER, WIDEST_LABEL);
  return columns.map((heading, c) => {
    const cells = rows
      .filter((row) => c < row.length - 1 || row.length === columns.length)
      .map((row) => row[c]);
    const widest = Math.max(
      ...heading.split(" ").map(textWidth),
      ...cells.map((text) =>
        isFigure(text) ? text.length * SIZE * MONO_ADVANCE : textWidth(text),
      ),
    );
    return Math.ceil(widest * fontScale) + CELL_GAP + 1;
  });
}

/**
 * Shares the spare width among the columns that fit whole. A table that is too wide then ends at
 * a column's edge, where a figure cut short could be misread.
 */
export function fittedWidths(widths: readonly number[], available: number): readonly number[] {
  let used = 0;
  let whole = 0;
  while (whole < widths.length && used + widths[whole] <= available) used += widths[whole++];
  if (whole < 2 || whole === widths.length) return widths;
  return widths.map((width, c) => (c < whole ? width + (available - used) / whole : width));
}
