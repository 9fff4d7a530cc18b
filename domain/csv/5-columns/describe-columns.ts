import { MAX_MAGNITUDE, MAX_NAME, MAX_VALUES, MIN_VALUES } from "@/domain/limits";
import { counted } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";
import { claimName } from "@/domain/records/names";
import { type SampleData, VALUE_RANGE } from "@/domain/tables/sample";
import { packColumn, unpackCells } from "@/domain/tables/column";
import type { Groups } from "@/domain/tables/groups";
import { headingText, isNumber } from "@/domain/csv/3-cells/cells";
import { extentOf } from "@/math";
import {
  type ColumnCode,
  numberCount,
  type RawColumn,
  SKIPS_LISTED,
} from "@/domain/csv/3-cells/raw-column";
import { columnId, type Job, type ScannedTable } from "@/domain/csv/4-rows/table";
import { readTextColumns } from "./text-columns";
import { unitProfile, type UnitProfile } from "@/domain/csv/3-cells/units";

export interface CsvColumn extends SampleData {
  /** By position, so that it outlasts a change of the options. */
  readonly id: string;
  /** Why it cannot be a sample. */
  readonly problem: string | null;
  /** Why it is left out unless the user ticks it. */
  readonly doubt: string | null;
  /** NaN if it has no values. */
  readonly min: number;
  readonly max: number;
  readonly codes: readonly ColumnCode[];
  readonly skippedCount: number;
  /** The first of the skipped cells. */
  readonly skipped: readonly { readonly row: number; readonly text: string }[];
}

export interface CsvGroupColumn extends Groups, Pick<CsvColumn, "id" | "name" | "doubt"> {}

export interface DescribedColumn {
  readonly raw: RawColumn;
  readonly column: CsvColumn;
}

const isEmpty = (column: RawColumn): boolean =>
  numberCount(column) + column.skippedTexts.size === 0;

/** A long heading keeps its end, where a survey's questions differ. */
export function columnName({ frame }: ScannedTable, c: number, unit: string = ""): string {
  const heading = headingText(frame.names[c]) || `Column ${c + 1}`;
  const hasUnit = unit === "" || heading.split(/[\s()[\],]+/).includes(unit);
  const name = hasUnit ? heading : `${heading} (${unit})`;
  return name.length > MAX_NAME
    ? `${name.slice(0, MAX_NAME / 2 - 6)}…${name.slice(-MAX_NAME / 2)}`
    : name;
}

function problemOf(column: RawColumn, { mixed }: UnitProfile, magnitude: number): string | null {
  const count = column.values.length;
  if (mixed.length > 0) {
    return `mixes units, such as ${mixed.map(quoted).join(" and ")}`;
  }
  if (count === 0) {
    return `holds no numbers, only cells such as ${quoted([...column.skippedTexts.values()].find(Boolean) ?? "")}`;
  }
  if (count < MIN_VALUES || count > MAX_VALUES) {
    return `has ${counted(count, "value")}; a sample holds ${VALUE_RANGE}`;
  }
  return magnitude > MAX_MAGNITUDE ? "has a value beyond the limit of ±1e150" : null;
}

/** A short list of keys and values, with an empty column between it and the table. */
function isBesideTable({ scan: { columns }, frame }: ScannedTable, c: number): boolean {
  const keys = columns[c - 1];
  const isApart = [columns[c - 2], columns[c + 1]].some((other) => other && isEmpty(other));
  if (!keys || !isApart || keys.words === 0 || keys.values.length > 0) {
    return false;
  }
  const longest = Math.max(...columns.map(({ nextRow }) => nextRow));
  const name = frame.names[c]?.trim() ?? "";
  return keys.words < longest && (name === "" || isNumber(name));
}

function doubtOf(table: ScannedTable, c: number, { unit, isPartial }: UnitProfile): string | null {
  const column = table.scan.columns[c];
  const { names } = table.frame;
  const isUnnamed = names.length > 1 && /^(unnamed: \d+|rownames)?$/i.test(names[c]?.trim() ?? "");
  const isIndex = (value: number, i: number): boolean =>
    c === 0 ? Number.isInteger(value) : column.values[0] <= 1 && value === column.values[0] + i;
  if (isUnnamed && column.values.every(isIndex)) {
    return "looks like row names";
  }
  if (column.words + column.evidence.unread > column.values.length) {
    return "is mostly text";
  }
  if (isPartial) {
    return `has cells with ${quoted(unit)} and cells without`;
  }
  return isBesideTable(table, c) ? "looks like settings beside the table" : null;
}

function skippedCells(column: RawColumn, rowNumbers: readonly number[]): CsvColumn["skipped"] {
  const { gaps, nextRow, skippedTexts } = column;
  const runs = [...gaps.slice(0, 2 * SKIPS_LISTED), nextRow, rowNumbers.length - nextRow];
  const cells: { row: number; text: string }[] = [];
  for (let i = 0; i < runs.length; i += 2) {
    for (let at = runs[i]; at < runs[i] + runs[i + 1] && cells.length < SKIPS_LISTED; at++) {
      cells.push({ row: rowNumbers[at], text: skippedTexts.get(at) ?? "" });
    }
  }
  return cells;
}

function describe(table: ScannedTable, c: number, taken: Set<string>): CsvColumn {
  const { columns, rowNumbers } = table.scan;
  const { values, gaps, codes, nextRow: end } = columns[c];
  const units = unitProfile(columns[c]);
  const { min, max } = values.length > 0 ? extentOf(values) : { min: NaN, max: NaN };
  return {
    id: columnId(table.frame, c),
    name: claimName(columnName(table, c, units.unit), taken),
    values,
    gaps: end < rowNumbers.length ? gaps.concat(end, rowNumbers.length - end) : gaps,
    min,
    max,
    codes,
    problem: problemOf(columns[c], units, Math.max(max, -min)),
    doubt: doubtOf(table, c, units),
    skippedCount: rowNumbers.length - values.length,
    skipped: skippedCells(columns[c], rowNumbers),
  };
}

function withExcludedRows(column: CsvColumn, excluded: readonly number[] | undefined): CsvColumn {
  const cells = excluded && unpackCells({ gaps: [], ...column }, 0);
  return cells ? { ...column, excluded: packColumn({ cells, excluded }).excluded } : column;
}

function groupsDoubt({ labels, codes }: Groups): string | null {
  const isRepeated = (_: string, code: number): boolean =>
    codes.includes(code, codes.indexOf(code) + 1);
  return labels.some(isRepeated) ? null : "repeats no label";
}

export function* describeColumns(
  job: Job,
  tables: readonly ScannedTable[],
): Generator<number, { described: DescribedColumn[]; groups: CsvGroupColumn[] }> {
  const [taken, takenByGroups] = [new Set<string>(), new Set<string>()];
  const described: DescribedColumn[] = [];
  const groups: CsvGroupColumn[] = [];
  const sure = job.isOwnExport && { doubt: null };
  for (const table of tables) {
    const texts = yield* readTextColumns(job, table);
    for (const [c, raw] of table.scan.columns.entries()) {
      // The labels of one table would be taken for those of another's rows.
      const labelled = tables.length === 1 && texts.groups.get(c);
      if (labelled) {
        const [id, name] = [
          columnId(table.frame, c),
          claimName(columnName(table, c), takenByGroups),
        ];
        groups.push({ id, name, ...labelled, doubt: groupsDoubt(labelled), ...sure });
      } else if (!isEmpty(raw) && !texts.statuses.has(c)) {
        const column = withExcludedRows(describe(table, c, taken), texts.excluded.get(c));
        described.push({ raw, column: { ...column, ...sure } });
      }
      yield 0;
    }
  }
  return { described, groups };
}
