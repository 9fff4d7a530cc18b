import { z } from "zod";

import { MAX_MAGNITUDE } from "@/domain/limits";
import { LONGEST_NUMBER, numberCell } from "@/domain/numbers/number-cell";
import { parseField, parseMarked, parseToken, quoted, tidy } from "@/domain/numbers/token";

export const numberStyleSchema = z.object({
  decimal: z.enum(["point", "comma"]),
  /** The character between thousands, or "". */
  thousands: z.string().max(1),
  /** The sign that the values carry, such as "%" or "€", or "". */
  unit: z.string().max(4),
});

export type NumberStyle = z.infer<typeof numberStyleSchema>;

export const PLAIN_STYLE: NumberStyle = { decimal: "point", thousands: "", unit: "" };
export const ONE_THOUSANDS_POINT = /^[+-]?[1-9]\d{0,2}\.\d{3}$/;

const UNFINISHED = /^[+-]?(?:\.?|(?:\d+[.,]?\d*|[.,]\d+)e[+-]?)$/i;

export function hasThousandsSpaces(style: NumberStyle | null): boolean {
  return style !== null && /\s/.test(style.thousands);
}

export function usesCommas(style: NumberStyle | null): boolean {
  return style !== null && (style.decimal === "comma" || style.thousands === ",");
}

function withinLimit(value: number): number {
  return value <= MAX_MAGNITUDE && value >= -MAX_MAGNITUDE ? value : NaN;
}

function parseInStyle(text: string, { decimal, thousands }: NumberStyle): number {
  if (thousands !== "" && text.includes(thousands)) {
    return parseMarked(text, decimal);
  }
  if (decimal === "point") {
    return parseToken(text);
  }
  return text.includes(".") ? NaN : parseToken(text.replace(",", "."));
}

/** A trimmed cell of a paste. Unlike `parseValue`, it takes no other style than the given one. */
export function parseCell(cell: string, style: NumberStyle): number {
  const plain = style.unit === "" ? parseInStyle(cell, style) : NaN;
  const written = Number.isNaN(plain) ? numberCell(cell) : null;
  if (
    cell.length > LONGEST_NUMBER ||
    cell.endsWith(",") ||
    (written && written.unit !== style.unit)
  ) {
    return NaN;
  }
  return withinLimit(written ? parseInStyle(written.digits, style) : plain);
}

function numberPart(text: string, style: NumberStyle | null): string {
  const { digits, unit } = numberCell(text);
  return unit === style?.unit ? digits : tidy(text);
}

function parseRow(token: string, style: NumberStyle | null): number {
  const plain = parseToken(token);
  if (!Number.isNaN(plain)) {
    return style?.thousands === "." && ONE_THOUSANDS_POINT.test(token) ? NaN : plain;
  }
  if (token.includes(" ") && !hasThousandsSpaces(style)) {
    return NaN;
  }
  return style && usesCommas(style) ? parseMarked(token, style.decimal) : parseField(token);
}

/** One row as the user edits it; NaN if it is no acceptable value. null: no style chosen. */
export function parseValue(text: string, style: NumberStyle | null): number {
  return text.length > LONGEST_NUMBER ? NaN : withinLimit(parseRow(numberPart(text, style), style));
}

function whyUnread(token: string, style: NumberStyle | null): string {
  if (ONE_THOUSANDS_POINT.test(token)) {
    return `reads two ways. Write ${token.replace(".", "")} or ${token}0.`;
  }
  if (/^[\d\s.,;+-]*\d(?:[,;]*[\s;][\s,;]*|,,)[\d.+-][\d\s.,;+-]*$/.test(token)) {
    return "is not one number.";
  }
  const point = parseMarked(token, "point");
  const comma = parseMarked(token, "comma");
  if (Number.isNaN(point) && Number.isNaN(comma)) {
    return "is not a number.";
  }
  if (usesCommas(style)) {
    return `does not fit ${style?.decimal === "comma" ? "decimal" : "thousands"} commas.`;
  }
  return `reads two ways. Write ${point} or ${comma}.`;
}

/** Why a cell is marked, in one short sentence. */
export function valueProblem(text: string, style: NumberStyle | null): string {
  const shown = quoted(text.slice(0, LONGEST_NUMBER).trim());
  if (text.length > LONGEST_NUMBER) {
    return `${shown} is not one number.`;
  }
  const token = numberPart(text, style);
  const value = parseRow(token, style);
  if (Number.isNaN(value)) {
    return text.trim() === "" ? "Enter a number." : `${shown} ${whyUnread(token, style)}`;
  }
  return Number.isNaN(withinLimit(value))
    ? `${shown} is beyond the limit of ±1e150.`
    : `${shown} is written unlike the others.`;
}

/** The start of a number, such as "", "-", ".", "1e" or "1e-". */
export function isUnfinishedNumber(text: string): boolean {
  return text.length <= LONGEST_NUMBER && UNFINISHED.test(tidy(text));
}
