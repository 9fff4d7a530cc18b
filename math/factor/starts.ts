import { asStage } from "../steps";

/** A later start must beat the best by more than this, so that rounding never chooses. */
const BETTER_BY = 1e-9;

/** Searches from each of `count` starts, and keeps the end with the least cost. */
export function* bestOfStarts<T>(
  count: number,
  searchFrom: (start: number) => Generator<number, T>,
  costOf: (end: T) => number,
): Generator<number, T> {
  let best = yield* asStage(searchFrom(0), 0, 1 / count);
  for (let start = 1; start < count; start++) {
    const end = yield* asStage(searchFrom(start), start / count, (start + 1) / count);
    best = costOf(end) < costOf(best) - BETTER_BY ? end : best;
  }
  return best;
}
