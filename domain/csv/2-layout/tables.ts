import type { Layout } from "./layout";
import type { RowRole } from "@/domain/csv/options";
import { type Doubt, tablesDoubt } from "@/domain/csv/6-preview/questions";
import { cellsOfRows } from "@/domain/csv/1-text/source";
import {
  type Frame,
  type Job,
  scanFrame,
  settleTable,
  type Table,
} from "@/domain/csv/4-rows/table";
import { innerHeadings } from "@/domain/csv/4-rows/text-rows";

export interface Tables {
  /** With the roles of the headers that were found among the data. */
  readonly job: Job;
  readonly tables: readonly Table[];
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

/** Reads the file's table, or each of several that lie under one another. */
export function* readTables(
  start: Job,
  { names, width, headers }: Layout,
): Generator<number, Tables> {
  const whole: Frame = { index: 0, firstRow: 1, lastRow: Infinity, names, width };
  const scan = yield* scanFrame(start, whole);
  const guessed = (yield* innerHeadings(start.source, scan)).filter(
    ({ row }) => !start.roles.has(row),
  );
  const role: RowRole = start.options.tables === "joined" ? "leftOut" : "header";
  const job = {
    ...start,
    roles: new Map([...start.roles, ...guessed.map(({ row }) => [row, role] as const)]),
  };
  const inner = [...job.roles.keys()]
    .filter(
      (row) =>
        job.roles.get(row) === "header" &&
        row <= scan.row &&
        !headers.some((line) => line.row === row),
    )
    .sort((a, b) => a - b);
  if (guessed.length + inner.length === 0) {
    return { job, tables: [yield* settleTable(job, whole, scan)] };
  }
  const tables: Table[] = [];
  for (const frame of yield* framesOf(job, whole, inner)) {
    tables.push(yield* settleTable(job, frame, yield* scanFrame(job, frame)));
  }
  const isOpen = guessed.length > 0 && !job.options.tables;
  return { job, tables, doubt: isOpen ? tablesDoubt(guessed[0].row, guessed[0].cells) : undefined };
}
