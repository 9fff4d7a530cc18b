import { asStage } from "./progress";

/** A later start must beat the best by more than this, so that rounding never chooses. */
const BETTER_BY = 1e-9;

/** Park and Miller's generator, in (0, 1). Its seed is fixed, so a search always starts alike. */
export function seededUniform(): () => number {
  let state = 123_456_789;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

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
