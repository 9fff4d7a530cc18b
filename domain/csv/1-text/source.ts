import { DELIMITERS, type Separator } from "@/domain/csv/options";
import { nextLineStart, parseSlice, type Row, sliceEnd, type SliceStart } from "./rows";
import { type CodedText, withLineFeeds } from "./text";

/** A run of whole rows. Without quotes it needs no parser, and `rows` is null. */
export interface SourceSlice extends SliceStart {
  readonly to: number;
  readonly rows: readonly Row[] | null;
}

/** A file's text, and where its slices start, as far as it has been read. */
export interface Source extends CodedText {
  readonly separator: Separator;
  /** The character code of the separator. */
  readonly delimiter: number;
  readonly starts: SliceStart[];
  /** The rows, or the lines, of the slices that were looked into. */
  readonly opened: Map<number, readonly (Row | string)[]>;
}

export function openSource(coded: CodedText, separator: Separator): Source {
  return {
    ...coded,
    separator,
    delimiter: DELIMITERS[separator].charCodeAt(0),
    starts: [{ from: 0, first: 0 }],
    opened: new Map(),
  };
}

export function* sliceAt(source: Source, index: number): Generator<number, SourceSlice> {
  const { text, separator } = source;
  const start = source.starts[index];
  const to = sliceEnd(text, start.from);
  if (to >= 0 && separator !== "spaces" && text.slice(start.from, to).indexOf('"') < 0) {
    return { ...start, to, rows: null };
  }
  return { ...start, ...(yield* parseSlice(text, start, separator)) };
}

/** Notes where the next slice starts, and says whether there is one. */
export function closeSlice(
  source: Source,
  index: number,
  end: { to: number; row: number },
): boolean {
  const from = nextLineStart(source.text, end.to);
  if (from < source.text.length) {
    source.starts[index + 1] = { from, first: end.row };
  }
  return from < source.text.length;
}

/** The place of the last item whose row is before `row`, or 0. The items are in the file's order. */
export function lastBefore<T>(
  items: readonly T[],
  rowOf: (item: T) => number,
  row: number,
): number {
  let [low, high] = [0, items.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    [low, high] = rowOf(items[middle]) < row ? [middle, high] : [low, middle - 1];
  }
  return low;
}

/** The slice that holds a row, which is numbered from 1. */
export function sliceIndexOf({ starts }: Source, row: number): number {
  return lastBefore(starts, ({ first }) => first, row);
}

/** The cells of a row that a scan has passed. */
export function* cellsOfRow(source: Source, row: number): Generator<number, Row> {
  const index = sliceIndexOf(source, row);
  let rows = source.opened.get(index);
  if (!rows) {
    const slice = yield* sliceAt(source, index);
    rows = slice.rows ?? withLineFeeds(source.text.slice(slice.from, slice.to)).split("\n");
    source.opened.set(index, rows);
    yield 0;
  }
  const found = rows[row - 1 - source.starts[index].first] ?? "";
  return typeof found === "string" ? found.split(DELIMITERS[source.separator]) : found;
}

export function* cellsOfRows(source: Source, rows: readonly number[]): Generator<number, Row[]> {
  const found: Row[] = [];
  for (const row of rows) {
    found.push(yield* cellsOfRow(source, row));
  }
  return found;
}
