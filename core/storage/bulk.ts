import { exactText } from "@/domain/numbers/token";
import type { BulkRef } from "@/domain/records/index-records";
import type { Groups } from "@/domain/tables/groups";

/** At most 26 characters a number, so a part stays under 650 kB. */
const NUMBERS_PER_PART = 25_000;

const BULK_PREFIX = "bulk:";

/** Data to be written under fresh keys. Its text is made a part at a time. */
export interface Bulk {
  readonly ref: BulkRef;
  readonly part: (index: number) => string | Promise<string>;
}

export function freshId(): string {
  return Array.from({ length: 10 }, () => Math.floor(Math.random() * 36).toString(36)).join("");
}

export function bulkKeys({ id, parts }: BulkRef): string[] {
  return Array.from({ length: parts }, (_, index) => `${BULK_PREFIX}${id}:${index}`);
}

export function isBulkKey(key: string): boolean {
  return key.startsWith(BULK_PREFIX);
}

export function recordBulk(record: object): Bulk {
  const text = JSON.stringify(record);
  return { ref: { id: freshId(), parts: 1 }, part: () => text };
}

/** Throws unless the parts are lists of numbers, `count` of them in all if that is given. */
export function numbersIn(parts: readonly unknown[], count?: number): number[] {
  const numbers = ([] as unknown[]).concat(...parts);
  if (numbers.every(Number.isFinite) && numbers.length === (count ?? numbers.length)) {
    return numbers as number[];
  }
  throw new TypeError("Not the stored list of numbers.");
}

export function numberBulk(numbers: readonly number[]): Bulk {
  return {
    ref: { id: freshId(), parts: Math.ceil(numbers.length / NUMBERS_PER_PART) },
    part: (index) => {
      const part = numbers.slice(index * NUMBERS_PER_PART, (index + 1) * NUMBERS_PER_PART);
      // JSON.stringify would drop the sign of −0, which JSON.parse keeps.
      const hasMinusZero = part.includes(0) && part.some((x) => x === 0 && 1 / x < 0);
      return hasMinusZero ? `[${part.map(exactText).join(",")}]` : JSON.stringify(part);
    },
  };
}

/** The labels, and then the codes. */
export function groupsBulk({ labels, codes }: Groups): Bulk {
  const { ref, part } = numberBulk(codes);
  return {
    ref: { id: ref.id, parts: ref.parts + 1 },
    part: (index) => (index === 0 ? JSON.stringify({ labels }) : part(index - 1)),
  };
}
