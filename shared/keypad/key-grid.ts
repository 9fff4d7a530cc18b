import { BACKSPACE } from "./keypad-keys";

export const NEXT = "Next";
export const COLUMNS = 4;

/** Rows of one height, and columns of one width. The last key of a row takes what is left of it. */
export const KEY_ROWS = [
  ["7", "8", "9", BACKSPACE],
  ["4", "5", "6", "-"],
  ["1", "2", "3", "e"],
  ["0", ".", NEXT],
];

export interface PagePoint {
  readonly pageX: number;
  readonly pageY: number;
}

export interface PageBox extends PagePoint {
  readonly width: number;
  readonly height: number;
}

export function keyAt(point: PagePoint, keypad: PageBox): string | undefined {
  const across = (point.pageX - keypad.pageX) / keypad.width;
  const down = (point.pageY - keypad.pageY) / keypad.height;
  if (!(across >= 0 && across < 1 && down >= 0 && down < 1)) {
    return undefined;
  }
  const row = KEY_ROWS[Math.floor(down * KEY_ROWS.length)];
  return row[Math.min(Math.floor(across * COLUMNS), row.length - 1)];
}
