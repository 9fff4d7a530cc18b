import { isUnavailable, reliability } from "@/math";

/** How far each figure of a scale in studies.json's form is from its reference. Null is a blank. */
export function scaleErrors({ columns, scale }): { exact: number; omega: number } {
  const answers = scale.items.flatMap((i) => columns[i]).filter((x) => x !== null);
  const turn = Math.min(...answers) + Math.max(...answers);
  const items = scale.items.map((i) =>
    columns[i].map((x) => (x === null ? NaN : scale.reversed.includes(i) ? turn - x : x)),
  );
  const got = reliability(items, 0.95);
  if (isUnavailable(got)) {
    throw new Error(got.unavailable);
  }
  const want = [scale.n, scale.alpha, ...scale.limits, ...scale.itemRest, ...scale.alphaIfDropped];
  const found = [got.n, got.alpha, got.lower, got.upper, ...got.itemRest, ...got.alphaIfDropped];
  return {
    exact: Math.max(...want.map((x, i) => Math.abs(Number(found[i]) / x - 1))),
    omega: Math.abs(Number(got.omega) - scale.omega),
  };
}
