import type { DescribedColumn } from "./describe-columns";
import { codesIn } from "./missing-codes";
import { codesDoubt, type Doubt } from "@/domain/csv/6-preview/questions";

/** Once a value is known as a code, it is one in another column at this remoteness. */
const REMOTE_ENOUGH = 0.5;

/** One question for the file's codes. A column that has such a value among its others keeps it. */
export function* suspectCodes(
  described: readonly DescribedColumn[],
): Generator<number, Doubt | undefined> {
  const found: Map<number, number>[] = [];
  for (const { raw, column } of described) {
    found.push(
      column.doubt && raw.evidence.units.size === 0 ? new Map() : yield* codesIn(raw, column),
    );
    yield 0;
  }
  const suspects = found.map((codes) =>
    [...codes.keys()].filter((code) => (codes.get(code) ?? 0) >= 1),
  );
  const first = suspects.findIndex(({ length }) => length > 0);
  if (first < 0) {
    return undefined;
  }
  const missingCodes = [...new Set(suspects.flat())].sort((a, b) => a - b);
  const realValues: Record<string, number[]> = {};
  for (const [i, { column }] of described.entries()) {
    const isAll = column.min === column.max;
    const real = missingCodes.filter(
      (code) => !isAll && (found[i].get(code) ?? 0) < REMOTE_ENOUGH && column.values.includes(code),
    );
    Object.assign(realValues, real.length > 0 && { [column.id]: real });
    yield 0;
  }
  const hasReal = Object.keys(realValues).length > 0;
  return codesDoubt(described[first].column.name, { missingCodes, ...(hasReal && { realValues }) });
}
