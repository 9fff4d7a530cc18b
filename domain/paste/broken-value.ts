import { type NumberStyle, parseCell } from "./number-style";

const LONGEST_TYPED_LIST = 2000;
const WHOLE = /^[+-]?\d+$/;
/** How many times nearer to the others the joined value must be than its stray half. */
const CLEARLY_NEARER = 4;

function decimalsOf(cell: string): number {
  return /[.,](\d+)$/.exec(cell)?.[1].length ?? 0;
}

function fitsBetterJoined(cells: readonly string[], at: number, style: NumberStyle): boolean {
  const pair = cells.slice(at, at + 2);
  const others = [...cells.slice(0, at), ...cells.slice(at + 2)];
  const mark = style.decimal === "comma" ? "," : ".";
  const joined = pair.join(pair.every((cell) => WHOLE.test(cell)) ? mark : "");
  const decimals = decimalsOf(joined);
  if (!others.every((cell) => decimalsOf(cell) === decimals)) {
    return false;
  }
  const mean = others.reduce((sum, cell) => sum + parseCell(cell, style), 0) / others.length;
  const distance = (cell: string): number => Math.abs(parseCell(cell, style) - mean);
  return CLEARLY_NEARER * distance(joined) < Math.max(...pair.map(distance));
}

/**
 * In `36,7 36,9 36 8 37,1` a stray separator has cut one value in two. The halves become one
 * cell, which is no number and so is marked.
 */
export function withBrokenValueJoined(cells: string[], style: NumberStyle): string[] {
  // With points nothing is asked, so it takes more, and the last cell may still be growing.
  const caution = style.decimal === "point" ? 1 : 0;
  if (cells.length < 4 + caution || cells.length > LONGEST_TYPED_LIST) {
    return cells;
  }
  const whole = cells.findIndex((cell) => WHOLE.test(cell));
  const at = [whole, whole - 1].find(
    (i) => i >= 0 && i + 1 + caution < cells.length && fitsBetterJoined(cells, i, style),
  );
  return at === undefined
    ? cells
    : [...cells.slice(0, at), `${cells[at]} ${cells[at + 1]}`, ...cells.slice(at + 2)];
}
