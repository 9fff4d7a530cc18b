import { numberCell, valuesByMark } from "@/domain/numbers/number-cell";
import { parseToken } from "@/domain/numbers/token";

const ROW_OF_NUMBERS = /^[+-]?(?:\d{3}(?:\s\d{3}){3}|\d+(?:\s\d{3}){4})/;

/** Whether the cell is one number in some style, with or without a unit. */
export function isOneNumber(cell: string): boolean {
  if (!Number.isNaN(parseToken(cell.replace(",", ".")))) {
    return true;
  }
  const { digits } = numberCell(cell);
  return !ROW_OF_NUMBERS.test(digits) && valuesByMark(digits) !== null;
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
