import type { Layout } from "./layout";
import { isNumber } from "@/domain/csv/3-cells/cells";
import type { Frame } from "@/domain/csv/3-cells/scan-state";
import { type Doubt, leftOutDoubt, tablesDoubt } from "@/domain/csv/6-preview/questions";
import { cellsOfRows } from "@/domain/csv/1-text/source";
import { type Job, scanFrame, settleTable, type ScannedTable } from "@/domain/csv/4-rows/table";
import { commentLines, innerHeaders, type InnerLine } from "./inner-lines";

export interface Tables {
  /** With the roles of the headers that were found among the data. */
  readonly job: Job;
  readonly tables: readonly ScannedTable[];
  readonly doubt?: Doubt;
}

function* framesOf(job: Job, whole: Frame, headers: readonly number[]): Generator<number, Frame[]> {
  const names = yield* cellsOfRows(job.source, headers);
  const lastRow = (i: number): number => (headers[i] ?? Infinity) - 1;
  return [
    { ...whole, lastRow: lastRow(0) },
    ...headers.map((row, i) => ({
      index: i + 1,
      firstRow: row,
      lastRow: lastRow(i + 1),
      names: names[i],
      width: names[i].length,
    })),
  ];
}

function doubtAbout(lines: readonly InnerLine[], { options }: Job): Doubt | undefined {
  const header = lines.find(({ kind }) => kind === "a header");
  if (header && !options.tables) {
    return tablesDoubt(header.row, header.cells);
  }
  const valued = lines.filter(({ kind, cells }) => kind === "a comment" && cells.some(isNumber));
  const rows = valued.map(({ row }) => row);
  const more = rows.length > 1 ? ` and ${rows.length - 1} more` : "";
  const text = `A # marks row ${rows[0]}${more} as a comment. Are the numbers there data?`;
  return valued[0] && { ...leftOutDoubt(rows, valued[0].cells, ""), text };
}

/** Reads the file's table, or each of several that lie under one another. */
export function* readTables(start: Job, layout: Layout): Generator<number, Tables> {
  const { names, width, headers } = layout;
  const whole: Frame = { index: 0, firstRow: 1, lastRow: Infinity, names, width };
  const scan = yield* scanFrame(start, whole);
  const guessed = [
    ...(yield* commentLines(start.source, scan)),
    ...(yield* innerHeaders(start.source, scan)),
  ].filter(({ row }) => !start.isOwnExport && !start.roles.has(row));
  const roles = new Map(start.roles);
  const reasons = new Map(start.reasons);
  for (const { row, kind } of guessed) {
    roles.set(row, kind === "a header" && start.options.tables !== "joined" ? "header" : "leftOut");
    reasons.set(row, kind);
  }
  const job = { ...start, roles, reasons };
  const inner = [...roles.keys()]
    .filter((row) => roles.get(row) === "header" && row <= scan.row)
    .filter((row) => !headers.some((line) => line.row === row))
    .sort((a, b) => a - b);
  const tables: ScannedTable[] = [];
  for (const frame of yield* framesOf(job, whole, inner)) {
    const isScanned = guessed.length + inner.length === 0;
    tables.push(yield* settleTable(job, frame, isScanned ? scan : yield* scanFrame(job, frame)));
  }
  return { job, tables, doubt: doubtAbout(guessed, job) };
}
