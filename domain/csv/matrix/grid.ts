import { Refusal } from "@/domain/refusal";
import type { Block } from "./blocks";
import { BLANK, type Entry, isCorrelation, isFilled } from "./entry";
import { isSameVariable, labelText, withoutNumber } from "./labels";
import { labelColumns, type RowGroup, rowGroups } from "./row-groups";

interface GridRow extends RowGroup {
  readonly cells: readonly Entry[];
  /** One group, or one from each block of a wrapped table. */
  readonly groups: readonly RowGroup[];
}

/** The table without its label columns: the matrix, and whatever stands beside and below it. */
export interface Grid {
  readonly headerNumbers: readonly number[];
  readonly headings: readonly string[];
  readonly rows: readonly GridRow[];
  readonly width: number;
}

export const RAW_DATA_HINT = "If this file holds raw data, import it as samples.";

export function cellAt({ rows }: Grid, row: number, column: number): Entry {
  return rows[row]?.cells[column] ?? BLANK;
}

function usedLength(entries: readonly Entry[]): number {
  return entries.map(({ text }) => text !== "").lastIndexOf(true) + 1;
}

function headingsOf({ header }: Block, labels: number, groups: readonly RowGroup[]): string[] {
  const entries = header?.entries ?? [];
  const names = entries.slice(0, usedLength(entries)).map(({ text }) => labelText(text));
  const namesFirstRow = (c: number): boolean => isSameVariable(names[c] ?? "", groups[0].name);
  // R leaves out the corner.
  const cornerless =
    Boolean(names[0]) &&
    !namesFirstRow(1) &&
    (namesFirstRow(0) || groups.every(({ main }) => usedLength(main.values) === entries.length));
  return cornerless ? names : names.slice(labels);
}

/** Without notes, and without a second run of the same names. */
function tableGroups(groups: readonly RowGroup[]): RowGroup[] {
  const again = groups.findIndex(
    ({ name }, i) =>
      i > 1 && name !== "" && name === groups[0].name && groups[i + 1]?.name === groups[1].name,
  );
  const mayBeName = (name: string): boolean =>
    name !== "" && !/[<=:]|^[*†]|\.\s|\.$/.test(withoutNumber(name));
  return (again < 0 ? groups : groups.slice(0, again)).filter(
    ({ name, main }) => isFilled(main.values) || main.role === "data" || mayBeName(name),
  );
}

/** Spaces leave no trace of the empty cells before an upper triangle. */
function isLeftAlignedUpper(groups: readonly RowGroup[]): boolean {
  const lengths = groups.map(({ main }) => main.values.length);
  return (
    lengths.length > 1 &&
    lengths[lengths.length - 1] <= 1 &&
    lengths.every((length, i) => length === Math.max(0, lengths[0] - i))
  );
}

function blockGrid(block: Block): Grid {
  const labels = labelColumns(block);
  const all = rowGroups(block, labels);
  const headings = headingsOf(block, labels, all);
  const groups = tableGroups(all);
  const shifts = isLeftAlignedUpper(groups);
  const rows = groups.map((group, i) => ({
    ...group,
    cells: [...Array<Entry>(shifts ? i : 0).fill(BLANK), ...group.main.values],
    groups: [group],
  }));
  const width = Math.max(headings.length, ...rows.map(({ cells }) => usedLength(cells)));
  return { headerNumbers: block.header ? [block.header.number] : [], headings, rows, width };
}

function continues(grid: Grid, next: Grid): boolean {
  const names = grid.rows.map(({ name }) => name);
  return (
    next.headings.length > 0 &&
    next.headings.every((heading) => !grid.headings.includes(heading)) &&
    next.rows.every(({ name, cells }) => !isFilled(cells) || (name !== "" && names.includes(name)))
  );
}

function sideBySide(grid: Grid, next: Grid): Grid {
  const padded = <T>(items: readonly T[], filler: T): T[] =>
    Array.from({ length: grid.width }, (_, c) => items[c] ?? filler);
  return {
    headerNumbers: [...grid.headerNumbers, ...next.headerNumbers],
    headings: [...padded(grid.headings, ""), ...next.headings],
    width: grid.width + next.width,
    rows: grid.rows.map((row) => {
      const rest = next.rows.find(({ name }) => name === row.name);
      const cells = [...padded(row.cells, BLANK), ...(rest?.cells ?? [])];
      return { ...row, cells, groups: [...row.groups, ...(rest?.groups ?? [])] };
    }),
  };
}

function isMostlyCorrelations({ rows }: Block): boolean {
  const numbers = rows.flatMap(({ entries }) => entries.filter(({ hasDecimals }) => hasDecimals));
  return rows.length > 1 && 2 * numbers.filter(isCorrelation).length > numbers.length;
}

/** The first table that could hold correlations, joined with the blocks that it wraps into. */
export function* findGrid(blocks: readonly Block[]): Generator<number, Grid> {
  if (blocks.length === 0) {
    throw new Refusal(`This file holds no correlations. ${RAW_DATA_HINT}`);
  }
  const chosen = blocks.findIndex(({ header }) => header?.role === "header");
  const first = chosen < 0 ? Math.max(0, blocks.findIndex(isMostlyCorrelations)) : chosen;
  let grid = blockGrid(blocks[first]);
  for (const block of blocks.slice(first + 1)) {
    yield 0.9;
    const next = blockGrid(block);
    if (!continues(grid, next)) {
      break;
    }
    grid = sideBySide(grid, next);
  }
  return grid;
}
