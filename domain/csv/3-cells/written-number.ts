import {
  LETTER,
  numberCell,
  type NumberCell,
  valuesByMark,
  type ValuesByMark,
} from "@/domain/numbers/number-cell";

/** A number as a file may hold it: bare, with a unit, or with a label. */
export interface WrittenNumber extends NumberCell, ValuesByMark {
  readonly isLabelled: boolean;
}

const LONGEST_CELL = 160;
const WORDS = `[${LETTER}][^;|\\t]*`;
const LABEL_AFTER = new RegExp(
  `^([-+−]?\\d+(?:[.,]\\d+)?)(?: *[([]${WORDS}[)\\]]|(?: +[-–—] +| *[=:] *|[.)] +)${WORDS})$`,
);
const LABEL_AFTER_DASH = new RegExp(`^(\\d\\d?)[-–] ?[${LETTER}]{2}[${LETTER} ']*$`);
const LABEL_BEFORE = new RegExp(`^[${LETTER}][${LETTER} ']* \\((-?\\d\\d?)\\)$`);
/** Dates, times and ranks have the form of a number with a unit. */
const CALENDAR =
  /^\d+\.?[-\s]*(?:(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|[eo]m?ber)?|[ap]m|th|nd|rd)\b|^\d*1st\b|^\d{4} ?[qh]\d$/i;

function written(digits: string, unit: string, isLabelled: boolean): WrittenNumber | null {
  const values = valuesByMark(digits);
  return values && { point: values.point, comma: values.comma, digits, unit, isLabelled };
}

export function writtenNumber(cell: string): WrittenNumber | null {
  const text = cell.trim();
  const bare = written(text, "", false);
  if (bare || text.length > LONGEST_CELL || !/[\d-]/.test(text) || CALENDAR.test(text)) {
    return bare;
  }
  const { digits, unit } = numberCell(text);
  if (unit !== "") {
    return written(digits, unit, false);
  }
  const label = LABEL_AFTER.exec(text) ?? LABEL_AFTER_DASH.exec(text) ?? LABEL_BEFORE.exec(text);
  return label && written(label[1], "", true);
}

/** "1 day" and "2 days" have one unit. */
export function unitKey(unit: string): string {
  return unit.length > 3 && unit.endsWith("s") ? unit.slice(0, -1) : unit;
}
