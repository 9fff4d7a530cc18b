import { withLineFeeds } from "@/domain/csv/1-text/text";
import { Refusal } from "@/domain/refusal";
import { WRONG_SIZE } from "./placement";

/** A line that is not empty, with the lines that its quoted cells run on to. */
export interface Line {
  /** The row's number, from 1. */
  readonly number: number;
  readonly text: string;
}

/** Room for 30 variables with several rows each, printed in blocks. */
const MOST_LINES = 600;
const LONGEST_LINE = 5000;
const LONGEST_TEXT = 300_000;
const TOO_LARGE = `This file is too large. ${WRONG_SIZE}`;
const RULE = /^(?=.*(?:[-=_─]{3}|[|:]-+[|:]))[-=_─\s|+:,;]*$/;
const ENDS_IN_QUOTED_CELL = /(?:^|[,;\t])"(?:[^"]|"")*$/;

const isOpen = (text: string): boolean =>
  text.split('"').length % 2 === 0 && ENDS_IN_QUOTED_CELL.test(text.slice(0, LONGEST_LINE));

/** Throws a Refusal as soon as the text is more than a matrix could fill. */
export function* filledLines(whole: string): Generator<number, Line[]> {
  if (/\d/.test(whole.slice(LONGEST_TEXT, 2 * LONGEST_TEXT))) {
    throw new Refusal(TOO_LARGE);
  }
  const texts = withLineFeeds(whole.slice(0, LONGEST_TEXT)).split("\n");
  const lines: Line[] = [];
  for (let at = 0, number = 1; at < texts.length; number++) {
    const joined = (count: number): string => texts.slice(at, at + count).join("\n");
    const count = [1, 2, 3, 4, 5, 6].find((each) => !isOpen(joined(each))) ?? 1;
    const text = joined(count).slice(0, LONGEST_LINE);
    if (/[^\s,;|"]/.test(text) && !RULE.test(text)) {
      lines.push({ number, text });
    }
    if (lines.length > MOST_LINES || /[^\s,;]/.test(joined(count).slice(LONGEST_LINE))) {
      throw new Refusal(TOO_LARGE);
    }
    at += count;
    yield (0.5 * at) / texts.length;
  }
  return lines;
}
