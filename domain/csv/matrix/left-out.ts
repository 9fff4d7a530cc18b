import { quoted } from "@/domain/numbers/token";
import type { FileRows, PreviewRow } from "@/domain/csv/6-preview/sheet";
import { sumOf } from "@/math";
import type { TableRow } from "./blocks";
import { countsIn, isNumeric } from "./entry";
import type { Grid } from "./grid";
import type { Sides } from "./grid-lines";
import { statisticNamed } from "./labels";
import type { LabelledRow } from "./row-groups";

type Marking = Pick<PreviewRow, "role" | "reason">;

const STATED_N =
  /\b(?:ns?|obs)\s*=\s*(\d{1,3}(?:[,. ]\d{3})+(?!\d)|\d+)(?:\s*(?:[-–]|to)\s*(\d+)(?![,.]\d))?/gi;

function reasonUnder({ values, tag }: LabelledRow): string {
  const isCounts = countsIn(values).length > 0 && !/^(?:df|gl|ddl)$/i.test(tag);
  return isCounts ? "n" : "p-values or intervals";
}

function markings(grid: Grid, sides: Sides | null): Map<number, Marking> {
  const marks = new Map<number, Marking>();
  grid.headerNumbers.forEach((number) => marks.set(number, { role: "header", reason: "" }));
  grid.rows.forEach(({ name, cells, groups }, i) => {
    const isVariable = !sides || sides.rows.some((row) => row?.index === i);
    const other = cells.some(isNumeric) ? "not correlations" : "a note";
    const reason = isVariable ? "" : (statisticNamed(name) ?? other);
    for (const { main, others } of groups) {
      marks.set(main.number, { role: isVariable ? "data" : "leftOut", reason });
      for (const row of others) {
        marks.set(row.number, { role: "leftOut", reason: reason || reasonUnder(row) });
      }
    }
  });
  return marks;
}

function labelledCounts({ entries }: TableRow): number[] {
  const label = entries.find(({ text }) => text !== "")?.text ?? "";
  return statisticNamed(label) === "n" ? countsIn(entries) : [];
}

function reasonApart(row: TableRow): string {
  if (row.role === "leftOut") {
    return "your choice";
  }
  if (labelledCounts(row).length > 0) {
    return "n";
  }
  return row.entries.some(({ hasDecimals }) => hasDecimals) ? "another table" : "a note";
}

export function previewRows(
  rows: readonly TableRow[],
  grid: Grid | null,
  sides: Sides | null,
): FileRows {
  const marks = grid && markings(grid, sides);
  const filled = rows.map((row): PreviewRow => ({
    number: row.number,
    cells: row.entries.map(({ text }) => text),
    ...(marks
      ? (marks.get(row.number) ?? { role: "leftOut", reason: reasonApart(row) })
      : { role: row.role ?? "data", reason: row.role === "leftOut" ? "your choice" : "" }),
  }));
  const empty = { cells: [], role: "leftOut", reason: "empty" } as const;
  return {
    count: rows[rows.length - 1]?.number ?? 0,
    width: Math.max(1, ...rows.map(({ entries }) => entries.length)),
    at: (number) => filled.find((row) => row.number === number) ?? { number, ...empty },
    leftOut: filled.filter(({ role }) => role === "leftOut").map(({ number }) => number),
  };
}

/** The whole sample's n rather than its groups': outside brackets, a capital N, or their sum. */
function statedCounts(prose: string): number[] {
  const all: string[] = prose.match(STATED_N) ?? [];
  const open: string[] = prose.replace(/\([^()]*\)/g, "").match(STATED_N) ?? all;
  const capitals = open.filter((phrase) => phrase[0] === "N");
  const counts = (capitals.length > 0 ? capitals : open)
    .flatMap((phrase) => phrase.split(/[-–]|to/).map((part) => Number(part.replace(/\D/g, ""))))
    .filter((count) => count > 1);
  const most = Math.max(...counts);
  return counts.length > 2 && sumOf(counts) === 2 * most ? [most] : counts;
}

/** Every n that the table's cells give or, failing that, its title and notes. */
export function caseCounts(rows: readonly TableRow[], grid: Grid, sides: Sides): number[] {
  const marks = markings(grid, sides);
  const apart = rows.filter(
    ({ number, role }) =>
      role !== "leftOut" && (marks.get(number)?.role ?? "leftOut") === "leftOut",
  );
  const countColumn = grid.headings.map(statisticNamed).indexOf("n");
  const inCells = [
    ...apart.flatMap((row) =>
      marks.get(row.number)?.reason === "n" ? countsIn(row.entries) : labelledCounts(row),
    ),
    ...countsIn(grid.rows.flatMap(({ cells }) => cells[countColumn] ?? [])),
  ];
  const prose = apart.map(({ entries }) => entries.map(({ text }) => text).join(",")).join("\n");
  return inCells.length > 0 ? inCells : statedCounts(prose);
}

export function leftOutNotes(rows: readonly TableRow[], grid: Grid, sides: Sides): string[] {
  const marks = markings(grid, sides);
  const labels = [
    ...grid.headings.filter((label, c) => label && !sides.columns.some((own) => own?.index === c)),
    ...grid.rows
      .filter(({ main, cells }) => marks.get(main.number)?.role !== "data" && cells.some(isNumeric))
      .map(({ name }) => name),
  ];
  return [
    labels.length > 0 && `Left out, as not correlations: ${labels.map(quoted).join(", ")}.`,
    rows.some((row) => !marks.has(row.number) && reasonApart(row) === "another table") &&
      "The file holds other numbers apart from this matrix. They were left out.",
  ].filter((note) => note !== false);
}
