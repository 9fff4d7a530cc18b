import { z } from "zod";

import { isUnavailable, type Outcome, type Test } from "@/math";

import {
  OUT_OF_RANGE,
  showCount,
  showFigure,
  showFixed,
  SMALLEST_P,
} from "@/domain/numbers/display";

/** How a number is shown. A number here is the resolution that `showFigure` takes. */
const formatSchema = z.union([z.enum(["count", "fixed"]), z.number()]);
const valueSchema = z.union([z.string(), z.number()]);

const tableSchema = z.object({
  caption: z.string(),
  columns: z.array(z.string()),
  /** At full precision. A row may be short: its last text then stands for the missing cells. */
  rows: z.array(z.array(valueSchema)),
  formats: z.array(z.array(formatSchema)),
});

/** The one source for the screen, the saved result, the CSV and the printed page. */
export const reportSchema = z.object({
  title: z.string(),
  /** The source, n and settings. */
  params: z.array(z.tuple([z.string(), valueSchema])),
  tables: z.array(tableSchema),
  notes: z.array(z.string()),
});

type Format = z.infer<typeof formatSchema>;
export type Table = z.infer<typeof tableSchema>;
export type Report = z.infer<typeof reportSchema>;
export type Cell = string | number | { readonly value: number; readonly format: Format };

export const countCell = (value: number): Cell => ({ value, format: "count" });
export const fixedCell = (value: number): Cell => ({ value, format: "fixed" });
export const resolvedCell = (value: number, resolution: number): Cell => ({
  value,
  format: resolution,
});
const pCell = (p: number): Cell => (p < SMALLEST_P ? `< ${SMALLEST_P}` : p);

function valueOf(cell: Cell): string | number {
  const value = typeof cell === "object" ? cell.value : cell;
  return typeof value === "number" && !Number.isFinite(value) ? OUT_OF_RANGE : value;
}

export function tableOf(caption: string, columns: string[], cells: readonly Cell[][]): Table {
  return {
    caption,
    columns,
    rows: cells.map((row) => row.map(valueOf)),
    formats: cells.map((row) => row.map((cell) => (typeof cell === "object" ? cell.format : 0))),
  };
}

export function showCell(cell: Cell, decimals: number): string {
  if (typeof cell === "string") {
    return cell;
  }
  const { value, format } = typeof cell === "number" ? { value: cell, format: 0 } : cell;
  if (format === "count") {
    return showCount(value);
  }
  return format === "fixed"
    ? showFixed(value, decimals)
    : showFigure(value, decimals, format as number);
}

export interface ShownTable {
  readonly caption: string;
  readonly columns: readonly string[];
  readonly rows: readonly (readonly string[])[];
}

export interface ShownReport {
  readonly title: string;
  readonly subtitle: string;
  readonly tables: readonly ShownTable[];
  readonly notes: readonly string[];
}

/** The report rounded for reading. */
export function showReport(
  { title, params, tables, notes }: Report,
  decimals: number,
): ShownReport {
  return {
    title,
    subtitle: params
      .map(([label, value]) => `${label}:\u00a0${label === "n" ? showCount(Number(value)) : value}`)
      .join(" · "),
    notes,
    tables: tables.map(({ caption, columns, rows, formats }) => ({
      caption,
      columns,
      rows: rows.map((row, r) =>
        row.map((value, c) =>
          typeof value === "string" ? value : showCell({ value, format: formats[r][c] }, decimals),
        ),
      ),
    })),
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

export function verdict(rejected: boolean): string {
  return rejected ? "Reject" : "Accept";
}

export function decisionCells({ p }: Test, alpha: number): Cell[] {
  return [pCell(p), verdict(p < alpha)];
}
