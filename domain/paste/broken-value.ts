import { type NumberStyle, parseCell } from "./number-style";

const LONGEST_TYPED_LIST = 2000;
const WHOLE = /^[+-]?\d+$/;

function fitsBetterJoined(
  pair: readonly string[],
  others: readonly string[],
  style: NumberStyle,
): boolean {
  const [whole, fraction] = pair;
  const sameDecimals = new RegExp(`[.,]\\d{${fraction.length}}$`);
  const mean = others.reduce((sum, cell) => sum + parseCell(cell, style), 0) / others.length;
  return (
    others.every((cell) => sameDecimals.test(cell)) &&
    4 * Math.abs(Number(`${whole}.${fraction}`) - mean) < Math.abs(Number(fraction) - mean)
  );
}

/**
 * In `36,7 36,9 36 8 37,1` a separator stands for a decimal mark. The two halves become one cell,
 * which is no number and so is marked.
 */
export function withBrokenValueJoined(cells: string[], style: NumberStyle): string[] {
  // With points nothing is asked, so it takes more, and the last cell may still be growing.
  const caution = style.decimal === "point" ? 1 : 0;
  if (cells.length < 4 + caution || cells.length > LONGEST_TYPED_LIST) {
    return cells;
  }
  const at = cells.findIndex((cell) => WHOLE.test(cell));
  if (at < 0 || at + 1 + caution >= cells.length || !/^\d+$/.test(cells[at + 1])) {
    return cells;
  }
  const before = cells.slice(0, at);
  const pair = cells.slice(at, at + 2);
  const after = cells.slice(at + 2);
  return fitsBetterJoined(pair, [...before, ...after], style)
    ? [...before, pair.join(" "), ...after]
    : cells;
}
