import { valuesByMark, type ValuesByMark } from "./cells";

/** A number as people write it: bare, with a unit, or with a label. */
export interface WrittenNumber extends ValuesByMark {
  /** The number alone. */
  readonly digits: string;
  /** A unit, percent or currency sign; empty if none. */
  readonly unit: string;
  readonly isLabelled: boolean;
}

const LONGEST_CELL = 160;
const LETTER = "A-Za-zµ\\u00c0-\\u1fff\\u2100-\\u214f\\u3040-\\ud7ff";
const CURRENCY = "$¢£¥\\u20a0-\\u20bf";
const DIGITS = "[-+−–]?[.,]?\\d(?:[\\d.,'’]|[ \\u00a0\\u202f]\\d{3})*(?:[eE][-+]?\\d+)?";
const PREFIX = `[A-Z]{0,2}[${CURRENCY}]|[A-Za-z]{2,3}\\.?(?=\\s[\\d.,'’]+[.,]\\d\\d$)`;
const UNIT_PART = `[${LETTER}${CURRENCY}%‰°º]+(?:[²³]|\\^?-?[123]|\\.)?`;
const UNIT = `${UNIT_PART}(?:[ /·*](?:100 ?)?${UNIT_PART}){0,2}`;
const WITH_UNIT = new RegExp(`^([-−+(]?)(${PREFIX})?\\s*(${DIGITS})\\s*(${UNIT})?(\\)?)$`);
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

function withUnit(text: string): WrittenNumber | null {
  const match = WITH_UNIT.exec(text);
  if (!match) {
    return null;
  }
  const [, sign, prefix = "", digits, suffix = "", close] = match;
  const unit = `${prefix} ${suffix}`.trim();
  return unit === "" ? null : written(sign + digits + close, unit, false);
}

export function writtenNumber(cell: string): WrittenNumber | null {
  const text = cell.trim();
  const bare = written(text, "", false);
  if (bare || text.length > LONGEST_CELL || !/\d/.test(text) || CALENDAR.test(text)) {
    return bare;
  }
  const dressed = withUnit(text);
  if (dressed) {
    return dressed;
  }
  const label = LABEL_AFTER.exec(text) ?? LABEL_AFTER_DASH.exec(text) ?? LABEL_BEFORE.exec(text);
  return label && written(label[1], "", true);
}

/** "1 day" and "2 days" have one unit. */
export function unitKey(unit: string): string {
  return unit.length > 3 && unit.endsWith("s") ? unit.slice(0, -1) : unit;
}
