/** A line that is not empty, with the lines that its quoted cells run on to. */
export interface Line {
  /** The row's number, from 1. */
  readonly number: number;
  readonly text: string;
}

/** Room for 30 variables with several rows each, printed in blocks. */
const MOST_LINES = 600;
const LONGEST_LINE = 5000;
const WINDOW = 16_384;
const RULE = /^(?=.*(?:[-=_─]{3}|[|:]-+[|:]))[-=_─\s|+:,;]*$/;
const ENDS_IN_QUOTED_CELL = /(?:^|[,;\t])"(?:[^"]|"")*$/;

function lineEnd(text: string, from: number): number {
  const end = text.indexOf("\n", from);
  return end < 0 ? text.length : end;
}

function rowEnd(text: string, start: number): number {
  const first = lineEnd(text, start);
  let end = first;
  for (let more = 0; more < 6 && end - start < LONGEST_LINE; more++) {
    const row = text.slice(start, end);
    if (row.split('"').length % 2 === 1 || !ENDS_IN_QUOTED_CELL.test(row)) {
      return end;
    }
    end = lineEnd(text, end + 1);
  }
  return first;
}

/** Stops, with `tooLarge`, as soon as the text is more than a matrix could fill. */
export function* filledLines(
  text: string,
): Generator<number, { lines: Line[]; tooLarge: boolean }> {
  const lines: Line[] = [];
  for (let at = 0, number = 1; at < text.length; yield (0.5 * at) / text.length) {
    const window = text.slice(at, at + WINDOW);
    const filled = window.search(/[^\s,;|"]/);
    const skipped = filled < 0 ? window : window.slice(0, filled);
    number += skipped.split("\n").length - 1;
    at += skipped.length;
    if (filled < 0) {
      continue;
    }
    const start = text.lastIndexOf("\n", at) + 1;
    at = rowEnd(text, start);
    const line = text.slice(start, Math.min(at, start + LONGEST_LINE));
    if (!RULE.test(line)) {
      lines.push({ number, text: line });
    }
    if (lines.length > MOST_LINES || /[^\s,;]/.test(text.slice(start + LONGEST_LINE, at))) {
      return { lines, tooLarge: true };
    }
  }
  return { lines, tooLarge: false };
}
