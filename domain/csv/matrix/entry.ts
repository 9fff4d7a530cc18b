import { type DecimalMark, parseMarked, tidy } from "@/domain/numbers/token";

/** An `aside` is an interval or a bound, such as [.1, .3] or <.001. */
type EntryKind = "blank" | "dash" | "number" | "aside" | "text";

/** A cell of a published table, read through its stars, letters and brackets. */
export interface Entry {
  readonly text: string;
  readonly kind: EntryKind;
  /** NaN unless it is a number. */
  readonly value: number;
  readonly hasDecimals: boolean;
  readonly bracketed: boolean;
  readonly starred: boolean;
}

/** Programs that print every digit leave errors of this size. */
export const ROUNDING = 1e-9;
export const BLANK: Entry = {
  text: "",
  kind: "blank",
  value: NaN,
  hasDecimals: false,
  bracketed: false,
  starred: false,
};
const STARS = /[*∗⁎†‡§^\u00b2\u00b3\u00b9\u02b0-\u02e4\u1d2c-\u1dbf\u2070-\u207f]/g;
const R_HEADING = /^\[(?:,[1-9]\d?|\d+,)\]$/;
const NO_VALUE = /^(?:na|n\/a|nan|<na>|x|\.|)$/i;
const FOOTNOTED =
  /^([^a-z([]*[.,]\d+(?:e[+-]?\d+)?)\s*(?:[a-z](?:,?[a-z])?|\++)?\s*(?:[([][^]*[)\]]|\n[^]*)?$/i;
const ASIDE = /^(?:[([]?\s*(?:p\s*[<=>≤]|[<>≤])\s*0?[.,]\d+\s*[)\]]?|[([][\d\s.,;+\-to]+[)\]])$/i;

function numberIn(text: string, mark: DecimalMark | undefined): number {
  const signed = text.replace(/^-\s+/, "-");
  return parseMarked(signed, mark ?? (/^[^.]*,[^.]*$/.test(signed) ? "comma" : "point"));
}

export function readEntry(cell: string, mark?: DecimalMark): Entry {
  const text = cell.trim();
  const tidied = tidy(text);
  const bare = tidied.replace(STARS, "").trim();
  if (NO_VALUE.test(bare) || /^-+$/.test(bare)) {
    return { ...BLANK, text, kind: bare[0] === "-" ? "dash" : "blank" };
  }
  if (R_HEADING.test(bare)) {
    return { ...BLANK, text, kind: "text" };
  }
  const inner = /^[([]([^()[\]]*)[)\]]$/.exec(bare)?.[1];
  const digits = inner ?? FOOTNOTED.exec(bare)?.[1] ?? bare;
  const value = numberIn(digits, mark);
  if (Number.isNaN(value)) {
    return { ...BLANK, text, kind: ASIDE.test(bare) ? "aside" : "text" };
  }
  const hasDecimals = /[.,]\d|e-/i.test(digits);
  const starred = /[\d ][*∗†]/.test(tidied) && tidied[0] !== "*";
  return { text, kind: "number", value, hasDecimals, bracketed: inner !== undefined, starred };
}

export const isNumeric = ({ kind }: Entry): boolean => kind === "number";
export const isEmpty = ({ kind }: Entry): boolean => kind === "blank" || kind === "dash";
export const isOne = ({ value }: Entry): boolean => Math.abs(value - 1) <= ROUNDING;
export const isWhole = (entry: Entry): boolean => isNumeric(entry) && !entry.hasDecimals;

export const isFilled = (entries: readonly Entry[]): boolean =>
  entries.some((entry) => isNumeric(entry) || entry.kind === "dash");

export function isCorrelation({ value, bracketed }: Entry): boolean {
  return Math.abs(value) <= 1 + ROUNDING && !bracketed;
}

/** A bare number below .5 on a diagonal is likelier a variance or a shifted correlation. */
export function isReliability({ value, bracketed, starred }: Entry): boolean {
  return value < 1 && value >= (bracketed ? 0 : 0.5) && !starred;
}

/** The values, if all could be numbers of cases; else none. */
export function countsIn(entries: readonly Entry[]): number[] {
  const counts = entries
    .filter(isNumeric)
    .map(({ text, value }) =>
      /^[1-9]\d{0,2}[.,](?!000)\d{3}$/.test(text) ? Number(text.replace(/\D/, "")) : value,
    );
  return counts.every((count) => Number.isInteger(count) && count > 1) ? counts : [];
}
