import { MAX_VALUES } from "@/domain/limits";
import type { DecimalMark } from "@/domain/numbers/token";
import { VALUE_RANGE } from "@/domain/tables/sample";
import { Refusal } from "@/domain/refusal";
import { columnMarks, type MarkChoice } from "./decimal-mark";
import { addPlainRows } from "./plain-rows";
import type { ColumnFormat } from "./raw-column";
import { addRow, newScan, type Scan, type ScanPlan } from "./scan-state";
import {
  closeSlice,
  sliceAt,
  sliceIndexOf,
  type Source,
  type SourceSlice,
} from "@/domain/csv/1-text/source";
import { unitProfile } from "./units";

/** With room for summary rows and codes, which are taken out later. */
const MOST_KEPT = 1.5 * MAX_VALUES;
const MOST_PASSES = 4;
/** Each is an argument of one call. */
const MOST_COPIES = 10_000;

export interface SettledScan extends Scan {
  readonly marks: readonly MarkChoice[];
}

/**
 * Lengthens each column to what the first slice lets expect, with copies of its values as filler.
 * On Hermes, writing over an element is several times faster than adding one, or filling a hole.
 */
function* makeRoom(scan: Scan, { text }: Source, { from, to }: SourceSlice): Generator<number> {
  const slicesLeft = (text.length - to) / Math.max(1, to - from);
  const most = Math.min(MOST_KEPT, scan.plan.lastRow - scan.row);
  for (const column of scan.columns.filter(({ kept }) => kept > 0)) {
    const { values, kept } = column;
    const copies = Math.ceil(Math.min(slicesLeft, most / kept, MOST_COPIES));
    column.values = values.concat(...new Array<number[]>(copies).fill(values));
    yield to / text.length;
  }
}

/** One pass over a table's rows. It ends after a slice if `isInVain` says so. */
function* scanRows(
  source: Source,
  plan: ScanPlan,
  isInVain: (scan: Scan) => boolean,
): Generator<number, Scan> {
  const scan = newScan(plan);
  const first = sliceIndexOf(source, plan.firstRow);
  scan.row = source.starts[first].first;
  for (let index = first; ; index++) {
    const slice = yield* sliceAt(source, index);
    if (slice.rows) {
      slice.rows.forEach((cells) => addRow(scan, cells));
    } else {
      addPlainRows(scan, source, slice);
    }
    if (scan.columns.some(({ kept }) => kept > MOST_KEPT)) {
      throw new Refusal(`A column of this file is too long. A sample holds ${VALUE_RANGE}.`);
    }
    const hasMore = closeSlice(source, index, { to: slice.to, row: scan.row });
    yield slice.to / source.text.length;
    if (!hasMore || scan.row >= plan.lastRow || (index === first && isInVain(scan))) {
      scan.columns.forEach(({ values, kept }) => (values.length = kept));
      return scan;
    }
    if (index === first) {
      yield* makeRoom(scan, source, slice);
    }
  }
}

function marksOf({ columns, plan }: Scan, decimal: DecimalMark | undefined): MarkChoice[] {
  return decimal
    ? columns.map(() => ({ mark: decimal, takesOtherMark: false }))
    : columnMarks(columns, plan.separator);
}

function readingsOf(scan: Scan, decimal: DecimalMark | undefined): ColumnFormat[] {
  return marksOf(scan, decimal).map(({ mark, takesOtherMark }, c) => ({
    mark,
    takesOtherMark,
    units: unitProfile(scan.columns[c]).keys,
  }));
}

function isReadAs({ columns }: Scan, readings: readonly ColumnFormat[]): boolean {
  return columns.every(({ reading }, c) => JSON.stringify(reading) === JSON.stringify(readings[c]));
}

/** Reads a table, and again until each column is read as its own evidence asks. */
export function* scanTable(
  source: Source,
  table: Omit<ScanPlan, "readingOf">,
  decimal: DecimalMark | undefined,
): Generator<number, SettledScan> {
  const usual: ColumnFormat = { mark: decimal ?? "point", takesOtherMark: !decimal, units: [] };
  let readings: ColumnFormat[] = [];
  for (let pass = 1; ; pass++) {
    const plan = { ...table, readingOf: (c: number): ColumnFormat => readings[c] ?? usual };
    const isInVain = (start: Scan): boolean =>
      pass === 1 && !isReadAs(start, readingsOf(start, decimal));
    const scan = yield* scanRows(source, plan, isInVain);
    readings = readingsOf(scan, decimal);
    if (pass === MOST_PASSES || isReadAs(scan, readings)) {
      return { ...scan, marks: marksOf(scan, decimal) };
    }
  }
}
