import { isNumeric } from "@/domain/csv/3-cells/raw-column";
import { codesDoubt, type Doubt } from "@/domain/csv/6-preview/questions";
import { type Extent, extentOf } from "@/math";

import type { DescribedColumn } from "./describe-columns";

/** Runs of one digit (99, −9.99, −0.99, 888, 9998), −1, and the ends of computers' number ranges. */
const CODE =
  /^-?(?:9[9.]*|9\.?9*\.?9*[78]|999\.25|9{3,}\.?0*[1-6]|8|([678])\1+|3276[78]|65535|214748364[78]|1e\+[23]\d|9\.9\d*e\+3\d|3\.40\d*e\+38)$|^-(?:[17]|1{3,}|10{3,}|0\.9{2,})$/;
const MOST_CODES = 4;

/** Where a value lies: among a column's others, outside them, or so far out that we ask. */
type Place = "among" | "outside" | "far";

function repeats(values: readonly number[], value: number): boolean {
  return values.indexOf(value) !== values.lastIndexOf(value);
}

/** Every point is in use, and the top one by more than a few, unlike in a column of counts. */
function isFullScale(values: readonly number[], { min, max }: Extent): boolean {
  const some = values.slice(0, 2000);
  return (
    some.length >= (max <= 5 ? 8 : 50) &&
    some.filter((value) => value === max).length > Math.max(1, 0.06 * some.length) &&
    new Set(some).size === max - min + 1 &&
    some.every(Number.isInteger)
  );
}

function placeOf(code: number, rest: readonly number[], isRepeated: boolean): Place {
  const extent = extentOf(rest);
  const { min, max } = extent;
  if (code < 0 && min >= 0) {
    // A lone −1 may be a real value, next to 0.
    return code === -1 && min <= max / 10 && (max <= 2 || !isRepeated) ? "among" : "far";
  }
  if (Math.abs(code) >= 9.9) {
    const width = Math.max(max - min, Math.abs(code) / Math.min(20, 2 * rest.length));
    return placeByGap(code, Math.max(min - code, code - max) / width, isRepeated);
  }
  if (min < 0 || max > 7 || code <= max + 1) {
    return "among";
  }
  return isFullScale(rest, extent) ? "far" : "outside";
}

/** The gap is in ranges of the other values. Nines are likelier codes than 66 or 88. */
function placeByGap(code: number, gap: number, isRepeated: boolean): Place {
  const far = (/^-?9[9.]*$|\d{4}/.test(String(code)) ? 1 : 3) / (isRepeated ? 2 : 1);
  if (gap >= far) {
    return "far";
  }
  return gap >= far / 2 ? "outside" : "among";
}

/** The place of each value at a column's ends that could be a code, judged from the inside out. */
function* endCodes(
  values: readonly number[],
  { min, max }: Pick<Extent, "min" | "max">,
  depth: number,
): Generator<number, Map<number, Place>> {
  const code = [Math.min(min, 0), max].find(
    (end) =>
      (CODE.test(String(end)) || (end <= -99 && repeats(values, end))) &&
      (depth === 0 || Math.abs(end) >= 7),
  );
  const rest =
    code === undefined || depth === MOST_CODES ? [] : values.filter((value) => value !== code);
  if (code === undefined || rest.length < 2) {
    return new Map();
  }
  yield 0;
  const inner = yield* endCodes(rest, extentOf(rest), depth + 1);
  const data =
    inner.size === 0 ? rest : rest.filter((value) => (inner.get(value) ?? "among") === "among");
  return inner.set(code, placeOf(code, data, repeats(values, code)));
}

/** One question for the file's codes. A column that has such a value among its others keeps it. */
export function* suspectCodes(
  described: readonly DescribedColumn[],
): Generator<number, Doubt | undefined> {
  const places: Map<number, Place>[] = [];
  for (const { column } of described) {
    places.push(yield* endCodes(column.values, column, 0));
    yield 0;
  }
  const far = places.map((found, i) =>
    [...found.keys()].filter((code) => found.get(code) === "far" && isNumeric(described[i].raw)),
  );
  const first = far.findIndex(({ length }) => length > 0);
  if (first < 0) {
    return undefined;
  }
  const missingCodes = [...new Set(far.flat())].sort((a, b) => a - b);
  const realValues: Record<string, number[]> = {};
  for (const [i, { column }] of described.entries()) {
    const real = missingCodes.filter(
      (code) => (places[i].get(code) ?? "among") === "among" && column.values.includes(code),
    );
    if (real.length > 0 && column.values.some((value) => !missingCodes.includes(value))) {
      realValues[column.id] = real;
    }
    yield 0;
  }
  const hasReal = Object.keys(realValues).length > 0;
  return codesDoubt(described[first].column.name, { missingCodes, ...(hasReal && { realValues }) });
}
