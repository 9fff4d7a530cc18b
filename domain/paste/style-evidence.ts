import { isUnitSign, numberCell } from "@/domain/numbers/number-cell";
import { type DecimalMark, parseMarked, parseToken } from "@/domain/numbers/token";

import { commonest, countOf, hasDigit } from "./cell-kinds";
import { type NumberStyle, ONE_THOUSANDS_POINT } from "./number-style";

export interface StyleEvidence {
  /** The styles that give commas or points another job than usual, the likely one first. */
  readonly markStyles: readonly NumberStyle[];
  /** The style if points are decimal and commas are no part of a number. */
  readonly pointStyle: NumberStyle;
  /** The cells that are not plain whole numbers, without their units. */
  readonly numbers: readonly string[];
}

const GROUP_MARK: Record<DecimalMark, RegExp> = { point: /['’\s]/, comma: /['’\s.]/ };
const DECIMAL_CHARACTER: Record<DecimalMark, string> = { point: ".", comma: "," };

function readsWith(text: string, mark: DecimalMark): boolean {
  return !Number.isNaN(parseMarked(text, mark));
}

/** Among fractions, a lone `36 768` or `1.012` may be a slip, so it shows no thousands mark. */
function showsThousands(numbers: readonly string[], decimal: DecimalMark, mark: string): boolean {
  const grouped = numbers.filter((text) => text.includes(mark) && readsWith(text, decimal));
  const isFraction = (text: string): boolean => text.includes(DECIMAL_CHARACTER[decimal]);
  return grouped.some(isFraction) || grouped.length > countOf(numbers, isFraction);
}

function thousandsMark(numbers: readonly string[], decimal: DecimalMark): string {
  const marks = numbers.flatMap((text) => GROUP_MARK[decimal].exec(text) ?? []);
  const { item: mark } = commonest(marks);
  return mark && showsThousands(numbers, decimal, mark) ? mark : "";
}

/** How many cells show decimal commas; 0 if decimal points outweigh them. */
function decimalCommaSupport(numbers: readonly string[], withComma: readonly string[]): number {
  const fitting = withComma.filter((text) => readsWith(text, "comma"));
  const pointed = numbers.filter((text) => text.includes(".") && !Number.isNaN(parseToken(text)));
  // Beside 987,5 the point of 1.012 may set off thousands. Beside 1,013 it hardly does.
  const pointsMayGroup = fitting.some((text) => !/^[+-]?\d{1,3},\d{3}$/.test(text));
  const against = countOf(pointed, (text) => !(pointsMayGroup && ONE_THOUSANDS_POINT.test(text)));
  return fitting.length > against ? fitting.length : 0;
}

function markStylesOf(numbers: readonly string[], unit: string): NumberStyle[] {
  const withComma = numbers.filter((text) => /,\S/.test(text));
  const decimalCommas: NumberStyle = {
    decimal: "comma",
    thousands: thousandsMark(numbers, "comma"),
    unit,
  };
  const thousandsSupport = showsThousands(numbers, "point", ",")
    ? countOf(withComma, (text) => readsWith(text, "point"))
    : 0;
  const supported = [
    { style: { decimal: "point", thousands: ",", unit } as const, count: thousandsSupport },
    { style: decimalCommas, count: decimalCommaSupport(numbers, withComma) },
  ].filter(({ count }) => count > 0 && 2 * count >= withComma.length);
  if (supported.length === 2 && supported[1].count > supported[0].count) {
    supported.reverse();
  }
  if (
    supported.length === 0 &&
    numbers.some((text) => /\.\d{3}\./.test(text) && readsWith(text, "comma"))
  ) {
    return decimalCommas.thousands === "." ? [decimalCommas] : [];
  }
  return supported.map(({ style }) => style);
}

export function styleEvidenceOf(cells: readonly string[]): StyleEvidence {
  const written = cells.filter(hasDigit).map(numberCell);
  const { item: sign = "", count } = commonest(written.map(({ unit }) => unit));
  const unit = isUnitSign(sign) && 2 * count > written.length ? sign : "";
  const numbers = written.map(({ digits }) => digits).filter((text) => !/^\d+$/.test(text));
  return {
    markStyles: markStylesOf(numbers, unit),
    pointStyle: { decimal: "point", thousands: thousandsMark(numbers, "point"), unit },
    numbers,
  };
}
