import type { SampleRecord } from "@/domain/records/index-records";

/** A sample by its rows, counted from 0. A sample with no table has no blank. */
export interface Column {
  /** NaN is a blank. */
  readonly cells: readonly number[];
  /** The rows whose values no analysis uses, in order. */
  readonly excluded: readonly number[];
}

export interface SampleColumn extends Column {
  readonly record: SampleRecord;
}

/** Runs of blank rows, flattened: first row, length, first row, length, … */
export type Gaps = readonly number[];

/** Cells as they are stored. */
export interface PackedValues {
  readonly values: readonly number[];
  readonly gaps: Gaps;
}

export interface PackedColumn extends PackedValues {
  /** Places among the values, not rows. */
  readonly excluded: readonly number[];
}

export function rowCountOf({ values, gaps }: PackedValues): number {
  return gaps.reduce((rows, x, i) => rows + (i % 2) * x, values.length);
}

/** The runs that have a value after them. Runs that touch are joined. */
export function innerGaps({ values, gaps }: PackedValues): Gaps {
  const inner: number[] = [];
  for (let run = 0, blanks = 0; gaps[run] - blanks < values.length; run += 2) {
    const last = inner.length - 1;
    if (last > 0 && inner[last - 1] + inner[last] === gaps[run]) {
      inner[last] += gaps[run + 1];
    } else if (gaps[run + 1] > 0) {
      inner.push(gaps[run], gaps[run + 1]);
    }
    blanks += gaps[run + 1];
  }
  return inner;
}

/** With blanks to make up at least `rowCount` rows. */
export function unpackCells(packed: PackedValues, rowCount: number): readonly number[] {
  const { values } = packed;
  const gaps = innerGaps(packed);
  const length = Math.max(rowCount, rowCountOf({ values, gaps }));
  if (length === values.length) {
    return values;
  }
  const cells = new Array<number>(length).fill(NaN);
  for (let place = 0, row = 0, run = 0; place < values.length; place++, row++) {
    if (gaps[run] === row) {
      row += gaps[run + 1];
      run += 2;
    }
    cells[row] = values[place];
  }
  return cells;
}

/** The rows of the values at these places, which are in order. */
export function rowsOfPlaces(cells: readonly number[], places: readonly number[]): number[] {
  const rows: number[] = [];
  for (let row = 0, place = 0; rows.length < places.length && row < cells.length; row++) {
    if (cells[row] === cells[row] && place++ === places[rows.length]) {
      rows.push(row);
    }
  }
  return rows;
}

export function sampleColumn(record: SampleRecord, cells: readonly number[]): SampleColumn {
  return { record, cells, excluded: rowsOfPlaces(cells, record.excluded) };
}

export function packColumn({ cells, excluded }: Column): PackedColumn {
  const [values, gaps, places]: number[][] = [[], [], []];
  const left = new Set(excluded);
  for (let row = 0, next = 0; row < cells.length; row++) {
    const value = cells[row];
    if (value === value) {
      if (row > next) {
        gaps.push(next, row - next);
      }
      if (left.size > 0 && left.has(row)) {
        places.push(values.length);
      }
      values.push(value);
      next = row + 1;
    }
  }
  return { values, gaps, excluded: places };
}

/** An excluded value is a blank too. */
export function usedCells({ cells, excluded }: Column): readonly number[] {
  if (excluded.length === 0) {
    return cells;
  }
  const used = cells.slice();
  excluded.forEach((row) => (used[row] = NaN));
  return used;
}

/** What an analysis of this sample alone uses. */
export function usedValues(column: SampleColumn): readonly number[] {
  const cells = usedCells(column);
  const isFull = cells.length === column.record.n - column.excluded.length;
  return isFull ? cells : cells.filter((value) => value === value);
}

/** The row of the value at this index of `usedValues`. */
export function rowOfUsed(column: Column, index: number): number {
  return rowsOfPlaces(usedCells(column), [index])[0];
}

/** A value that is corrected is no longer excluded. */
export function withCells(column: Column, cells: readonly number[]): Column {
  return { cells, excluded: column.excluded.filter((row) => cells[row] === column.cells[row]) };
}

export function withExclusion(column: Column, rows: readonly number[], excluded: boolean): Column {
  const others = column.excluded.filter((row) => !rows.includes(row));
  return { ...column, excluded: excluded ? [...others, ...rows].sort((a, b) => a - b) : others };
}

/** A table's value goes by its row's number, and any other by its place in the sample. */
export function rowNoun({ tableId }: SampleRecord): "row" | "value" {
  return tableId === null ? "value" : "row";
}
