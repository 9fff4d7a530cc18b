import { z } from "zod";

import { type ChartSpec, chartSpecSchema } from "@/domain/charts/chart-spec";
import {
  OUT_OF_RANGE,
  showAmong,
  showCount,
  showFigure,
  showFixed,
  SMALLEST_P,
} from "@/domain/numbers/display";
import { exactText } from "@/domain/numbers/token";
import {
  type ResultKind,
  resultKindSchema,
  resultSettingsSchema,
} from "@/domain/records/result-settings";
import { isUnavailable, type Outcome, type Test } from "@/math";

/** How a number is shown. A number here is the resolution that `showFigure` takes. */
const formatSchema = z.union([z.enum(["count", "fixed", "exact"]), z.number()]);

/** Text, a figure at full precision (with a format or not), or a test's decision. */
const cellSchema = z.union([
  z.string(),
  z.number(),
  // A limit has the size of the larger of its pair, so that both are in one notation.
  z.object({
    value: z.number(),
    format: formatSchema,
    size: z.number().optional(),
    weight: z.enum(["large", "small"]).optional(),
  }),
  z.object({ rejected: z.boolean() }),
]);

const tableSchema = z.object({
  caption: z.string(),
  columns: z.array(z.string()),
  /** A row may be short: its last text then stands for the missing cells. */
  rows: z.array(z.array(cellSchema)),
});

/** The one source for the screen, the saved result, the CSV and the printed page. */
export const reportSchema = z.object({
  kind: resultKindSchema,
  title: z.string(),
  /** The samples, group columns or matrix behind it. */
  sources: z.array(z.object({ label: z.string(), name: z.string() })),
  settings: resultSettingsSchema,
  /** n and the settings, as they are shown. */
  params: z.array(z.tuple([z.string(), cellSchema])),
  /** The settings and the main figure in one line, piece by piece. */
  headline: z.array(cellSchema),
  tables: z.array(tableSchema),
  charts: z.array(chartSpecSchema),
  /** What the result shows, in the user's names. It leads the notes. */
  conclusion: z.array(cellSchema).optional(),
  /** The next note, piece by piece, so that its figures are rounded only when it is shown. */
  caution: z.array(cellSchema).optional(),
  notes: z.array(z.string()),
});

export type Cell = z.infer<typeof cellSchema>;
export type Table = z.infer<typeof tableSchema>;
export type Report = z.infer<typeof reportSchema>;

/** JSON has no Infinity. */
export function storable(cell: Cell): Cell {
  const value = cellValue(cell);
  return typeof value === "number" && !Number.isFinite(value) ? OUT_OF_RANGE : cell;
}

export const countCell = (value: number): Cell => ({ value, format: "count" });
export const fixedCell = (value: number): Cell => storable({ value, format: "fixed" });
/** A number that the user gave, shown with all its digits. */
export const exactCell = (value: number): Cell => ({ value, format: "exact" });
export const resolvedCell = (value: number, resolution: number): Cell =>
  storable({ value, format: Number.isFinite(resolution) ? resolution : 0 });
export const pCell = (p: number): Cell => (p < SMALLEST_P ? `< ${SMALLEST_P}` : p);

/** The cell as a spreadsheet gets it. */
export function cellValue(cell: Cell): string | number {
  if (typeof cell !== "object") {
    return cell;
  }
  if ("value" in cell) {
    return cell.value;
  }
  return cell.rejected ? "Reject" : "Accept (do not reject)";
}

export function tableOf(caption: string, columns: string[], cells: readonly Cell[][]): Table {
  return { caption, columns, rows: cells.map((row) => row.map(storable)) };
}

/** Figures of one resolution share their decimals along a `line`. */
export function showCell(cell: Cell, decimals: number, line: readonly Cell[] = [cell]): string {
  if (typeof cell === "number") {
    return showFigure(cell, decimals);
  }
  if (typeof cell === "string" || "rejected" in cell) {
    return String(cellValue(cell));
  }
  const { value, format } = cell;
  if (typeof format === "number") {
    const alike = line.flatMap((one) =>
      typeof one === "object" && "format" in one && one.format === format ? one : [],
    );
    return showAmong(cell, decimals, { line: alike, resolution: format });
  }
  return { count: showCount, fixed: showFixed, exact: exactText }[format](value, decimals);
}

export function showLine(cells: readonly Cell[], decimals: number): string {
  return cells.map((cell) => showCell(cell, decimals, cells)).join("");
}

export type CellKind = "text" | "figure" | "large" | "small" | "accepted" | "rejected";

function kindOf(cell: Cell): CellKind {
  if (typeof cell === "object" && "rejected" in cell) {
    return cell.rejected ? "rejected" : "accepted";
  }
  return typeof cell === "string" ? "text" : (typeof cell === "object" && cell.weight) || "figure";
}

export interface ShownTable {
  readonly caption: string;
  readonly columns: readonly string[];
  readonly rows: readonly (readonly string[])[];
  /** What each cell of `rows` is. */
  readonly kinds: readonly (readonly CellKind[])[];
}

export interface ShownReport {
  readonly title: string;
  readonly subtitle: string;
  readonly tables: readonly ShownTable[];
  readonly charts: readonly ChartSpec[];
  readonly notes: readonly string[];
}

export function showTable({ caption, columns, rows }: Table, decimals: number): ShownTable {
  return {
    caption,
    columns,
    rows: rows.map((row) => row.map((cell) => showCell(cell, decimals, row))),
    kinds: rows.map((row) => row.map(kindOf)),
  };
}

/** The sources, n and the settings, each with its label. */
export function reportFacts({ sources, params }: Report): Report["params"] {
  return [...sources.map(({ label, name }): [string, Cell] => [label, name]), ...params];
}

export function showFacts(facts: Report["params"], decimals: number): string {
  return facts.map(([label, cell]) => `${label}:\u00a0${showCell(cell, decimals)}`).join(" · ");
}

export function showNotes({ conclusion, caution, notes }: Report, decimals: number): string[] {
  const lines = [conclusion, caution].flatMap((line) => (line ? showLine(line, decimals) : []));
  return [...lines, ...notes];
}

/** A factorization's notes qualify its solution. Those of other results explain them. */
export function notesAreWarnings(kind: ResultKind): boolean {
  return kind === "factorization";
}

/** The notes that qualify the answer. A report that states its method does so last, after them. */
export function warningsOf({ kind, notes }: Report): string[] {
  if (notesAreWarnings(kind)) {
    return notes;
  }
  return ["groups", "relation", "scale"].includes(kind) ? notes.slice(0, -1) : [];
}

/** The report rounded for reading. */
export function showReport(report: Report, decimals: number): ShownReport {
  return {
    title: report.title,
    subtitle: showFacts(reportFacts(report), decimals),
    charts: report.charts,
    notes: showNotes(report, decimals),
    tables: report.tables.map((table) => showTable(table, decimals)),
  };
}

/** A labelled row of figures, or the reason why there are none. */
export function rowOf<T extends object>(
  label: string,
  outcome: Outcome<T>,
  cells: (result: T) => Cell[],
): Cell[] {
  return [label, ...(isUnavailable(outcome) ? [outcome.unavailable] : cells(outcome))];
}

export function decisionCells({ p }: Test, alpha: number): Cell[] {
  return Number.isNaN(p) ? [OUT_OF_RANGE] : [pCell(p), { rejected: p < alpha }];
}
