import { parseMarked, parseToken, tidy, withLeadingMinus } from "@/domain/numbers/token";

const SIGN = "(?:[%‰]|°[CF]?|[A-Z]{0,2}[$£¥€₹₽₩₺₴₪¢])";
export const UNIT_SIGN = new RegExp(`^[-+−(]?(${SIGN})|(${SIGN})$`);
export const LONE_UNIT_SIGN = new RegExp(`^${SIGN}$`);

const BEFORE_NUMBER = new RegExp(`^(?:["“[]|([-+(]?)${SIGN}\\s?)`);
const AFTER_NUMBER = /\s?[^\d\s.,;)-][^\d\s,;]*$/;
const ONLY_DIGITS_AND_MARKS = /^[\d.,-]*$/;
const ROW_OF_NUMBERS = /^[+-]?(?:\d{3}(?:\s\d{3}){3}|\d+(?:\s\d{3}){4})/;

/** The cell without its unit, quotes or ledger sign, in ASCII. */
export function bareNumber(cell: string): string {
  if (ONLY_DIGITS_AND_MARKS.test(cell)) {
    return withLeadingMinus(cell);
  }
  return withLeadingMinus(tidy(cell).replace(BEFORE_NUMBER, "$1").replace(AFTER_NUMBER, ""));
}

export function readsWith(text: string, mark: "point" | "comma"): boolean {
  return !Number.isNaN(parseMarked(text, mark));
}

/** Whether the cell is one number in some style, with or without a unit. */
export function isOneNumber(cell: string): boolean {
  if (!Number.isNaN(parseToken(cell.replace(",", ".")))) {
    return true;
  }
  const bare = bareNumber(cell);
  return !ROW_OF_NUMBERS.test(bare) && (readsWith(bare, "point") || readsWith(bare, "comma"));
}

export function hasDigit(cell: string): boolean {
  return /[\d０-９]/.test(cell);
}

/** What the cell would fall into if every separator counted. */
export function partsOf(cell: string): string[] {
  return cell.split(/[\s,;，；、]+/).filter((part) => part !== "");
}

export function countOf<T>(items: readonly T[], test: (item: T) => boolean): number {
  return items.filter(test).length;
}

export function commonest<T>(items: readonly T[]): { item: T | undefined; count: number } {
  const counts = new Map<T, number>();
  let best: { item: T | undefined; count: number } = { item: undefined, count: 0 };
  for (const item of items) {
    const count = (counts.get(item) ?? 0) + 1;
    counts.set(item, count);
    if (count > best.count) {
      best = { item, count };
    }
  }
  return best;
}
