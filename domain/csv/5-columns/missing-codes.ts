import { addValue, isNumeric, type RawColumn, SKIPS_LISTED } from "@/domain/csv/3-cells/raw-column";
import { EDGE_ROWS } from "@/domain/csv/4-rows/series";

export interface Range {
  readonly min: number;
  readonly max: number;
}

/** Runs of one digit (99, −9.99, 888, 9998), −1, and the ends of computers' number ranges. */
const CODE =
  /^-?(?:9[9.]*|9\.?9*\.?9*[78]|999\.25|9{3,}\.?0*[1-6]|([678])\1+|3276[78]|65535|214748364[78]|1e\+[23]\d|9\.9\d*e\+3\d|3\.40\d*e\+38)$|^-(?:[178]|1{3,}|10{3,})$/;
const MOST_PEELED = 4;

const isCode = (value: number): boolean => CODE.test(String(value));

export function rangeOf(values: readonly number[]): Range {
  let [min, max] = [Infinity, -Infinity];
  for (let i = 0, n = values.length; i < n; i++) {
    const value = values[i];
    if (value < min) {
      min = value;
    }
    if (value > max) {
      max = value;
    }
  }
  return { min, max };
}

function between(values: readonly number[], { min, max }: Range): number[] {
  return values.filter((value) => value > min && value < max);
}

/** 9 is a code only above a short scale whose top is in use. */
function isBeyondScale(code: number, rest: readonly number[], { min, max }: Range): boolean {
  const some = rest.slice(0, 2000);
  const atTop = some.filter((value) => value === max).length;
  return (
    some.length >= 8 &&
    min >= 0 &&
    max > min &&
    max <= (some.length < 50 ? 5 : 7) &&
    atTop >= 0.06 * some.length &&
    atTop > 1 &&
    new Set(some).size === max - min + 1 &&
    some.every(Number.isInteger)
  );
}

/** For a negative value in a column that has no other. −1 may be a real one, next to 0. */
function isForeignSign(code: number, { min, max }: Range, repeats: number): boolean {
  return code < -1 || (max > 2 && (repeats > 1 || min >= max / 10));
}

/** The gap to the other values, as a share of the gap at which a code is suspected. */
function remoteness(code: number, rest: readonly number[], repeats: number): number {
  const range = rangeOf(rest);
  const { min, max } = range;
  const gap = Math.max(min - code, code - max);
  if (rest.length < 2 || gap <= 0) {
    return 0;
  }
  if (code < 0 && min >= 0) {
    return isForeignSign(code, range, repeats) ? Infinity : 0;
  }
  if (Math.abs(code) < 9.9) {
    const isAboveScale = min >= 0 && max <= 7 && gap > 1;
    return code === 9 && isBeyondScale(code, rest, range) ? 1 : 0.5 * Number(isAboveScale);
  }
  const isNines = /^-?9[9.]*$|\d{4}/.test(String(code));
  const span = Math.max(max - min, Math.abs(code) / Math.min(20, 2 * rest.length));
  return gap / (span * (isNines ? 1 : 3) * (repeats > 1 ? 0.5 : 1));
}

/** The values at each end that have the form of a code, the outermost first, and all the others. */
function* peel(
  values: readonly number[],
  whole: Range,
): Generator<number, { ends: number[]; rest: readonly number[] }> {
  const ends: number[] = [];
  let [rest, range] = [values, whole];
  while (ends.length < MOST_PEELED) {
    const end = [range.min, range.max].find(
      (value, i) =>
        isCode(value) && (i > 0 || value < 0) && (ends.length === 0 || Math.abs(value) >= 7),
    );
    if (end === undefined) {
      break;
    }
    ends.push(end);
    rest = rest.filter((value) => value !== end);
    range = rangeOf(rest);
    yield 0;
  }
  return { ends, rest };
}

/** How remote each code at the ends of a column is; 1 and more is suspect. */
function* remoteCodes(
  values: readonly number[],
  range: Range,
): Generator<number, Map<number, number>> {
  const { ends, rest } = yield* peel(values, range);
  const found = new Map<number, number>();
  let inner = rest;
  for (const code of ends.reverse()) {
    const repeats = values.indexOf(code) === values.lastIndexOf(code) ? 1 : 2;
    found.set(code, remoteness(code, inner, repeats));
    inner = (found.get(code) ?? 0) >= 1 ? inner : inner.concat(code);
    yield 0;
  }
  return found;
}

/** A total that leaves a code out is larger than the code, and would hide it. */
function withoutTotal(values: readonly number[], { max }: Range): number[] | null {
  const isAtEnd =
    max > 999 && [...values.slice(0, 2), ...values.slice(-EDGE_ROWS / 2)].includes(max);
  return isAtEnd && values.length > 3 ? between(values, { min: -Infinity, max }) : null;
}

export function* codesIn(column: RawColumn, range: Range): Generator<number, Map<number, number>> {
  if (!isNumeric(column) || column.overflow > 0) {
    return new Map();
  }
  const found = yield* remoteCodes(column.values, range);
  const inner = found.size === 0 ? withoutTotal(column.values, range) : null;
  const hidden = inner ? [...(yield* remoteCodes(inner, rangeOf(inner)))] : [];
  return new Map([...found, ...hidden.filter(([code]) => code >= 999)]);
}

/** Turns the coded cells of a column into gaps. */
export function dropCodes(
  column: RawColumn,
  chosen: readonly number[],
  kept: readonly number[],
): void {
  const { values, gaps, skippedTexts } = column;
  column.codes = [...new Set(chosen)]
    .filter((code) => values.includes(code))
    .map((code) => ({
      code,
      count: values.filter((value) => value === code).length,
      isKept: kept.includes(code),
    }));
  const codes = column.codes.filter(({ isKept }) => !isKept).map(({ code }) => code);
  if (codes.length === 0) {
    return;
  }
  Object.assign(column, { values: [], kept: 0, gaps: [], nextRow: 0 });
  for (let i = 0, row = 0, gap = 0, dropped = 0; i < values.length; i++, row++) {
    if (gaps[gap] === row) {
      row += gaps[gap + 1];
      gap += 2;
    }
    if (!codes.includes(values[i])) {
      addValue(column, values[i], row);
    } else if (dropped++ < SKIPS_LISTED) {
      skippedTexts.set(row, String(values[i]));
    }
  }
}
