import {
  columnName,
  type CsvColumn,
  type CsvGroupColumn,
  describeColumns,
} from "@/domain/csv/5-columns/describe-columns";
import { headLines } from "@/domain/csv/2-layout/head-lines";
import { findLayout, type Layout } from "@/domain/csv/2-layout/layout";
import type { CsvOptions, RowRole } from "./options";
import { previewRows } from "@/domain/csv/6-preview/preview-rows";
import {
  decimalDoubt,
  type Doubt,
  leftOutDoubt,
  questionFrom,
} from "@/domain/csv/6-preview/questions";
import { headOf, looseRows } from "@/domain/csv/1-text/rows";
import { guessSeparator, type SeparatorGuess } from "@/domain/csv/1-text/separator";
import type { Sheet } from "@/domain/csv/6-preview/sheet";
import { withNamesQuoted } from "@/domain/csv/1-text/spaced-names";
import { cellsOfRow, openSource } from "@/domain/csv/1-text/source";
import { suspectCodes } from "@/domain/csv/5-columns/suspect-codes";
import type { Job, ScannedTable } from "@/domain/csv/4-rows/table";
import { readTables } from "@/domain/csv/2-layout/tables";
import { codedText } from "@/domain/csv/1-text/text";

export type { CsvColumn, CsvGroupColumn };

export interface SampleSheet extends Sheet {
  readonly columns: readonly CsvColumn[];
  readonly groups: readonly CsvGroupColumn[];
  /** The values that were read as missing. */
  readonly missingCodes: readonly number[];
}

/** As `columnsCsv` writes it after a BOM: quoted names, then a row whose numbers are bare. */
const OWN_EXPORT =
  /^"(?:[^"\r\n]|""|",")+"(?:,Status)?\r\n(?:,*"(?:[^"\r\n]|"")+",)*(?:,|NA|excluded|-?\d[\d.e+-]*(?=[,\r]))*\r\n/;
const LONGEST_OWN_START = 100_000;

export function isTickedAtFirst({ problem, doubt }: CsvColumn): boolean {
  return problem === null && doubt === null;
}

function rolesOf(
  { headers, leftOut }: Layout,
  { rowRoles = {} }: CsvOptions,
): Map<number, RowRole> {
  return new Map<number, RowRole>([
    ...[...leftOut.keys()].map((row) => [row, "leftOut"] as const),
    ...headers.map(({ row }) => [row, "header"] as const),
    ...Object.entries(rowRoles).map(([row, role]) => [Number(row), role] as const),
  ]);
}

function markDoubt(table: ScannedTable): Doubt | undefined {
  const column = table.scan.marks.findIndex(({ unsettled }) => unsettled);
  const cell = table.scan.marks[column]?.unsettled;
  return cell ? decimalDoubt(cell, columnName(table, column)) : undefined;
}

function* rowsDoubt(
  { source }: Job,
  tables: readonly ScannedTable[],
): Generator<number, Doubt | undefined> {
  const doubtful = tables.flatMap(({ findings }) => findings.filter(({ doubt }) => doubt !== ""));
  const [first] = doubtful.sort((a, b) => a.row - b.row);
  const rows = doubtful.map(({ row }) => row);
  return first && leftOutDoubt(rows, yield* cellsOfRow(source, first.row), first.doubt);
}

function usableNotes(columns: readonly CsvColumn[]): string[] {
  return columns.every(({ problem }) => problem) ? ["No column can become a sample."] : [];
}

function* readSheet(
  start: Job,
  layout: Layout,
  earlier: Doubt | undefined,
): Generator<number, SampleSheet> {
  const { job, tables, doubt: aboutTables } = yield* readTables(start, layout);
  const { options } = job;
  const { described, groups } = yield* describeColumns(job, tables);
  const aboutForm = earlier ?? aboutTables ?? tables.map(markDoubt).find(Boolean);
  const aboutCodes =
    aboutForm || options.missingCodes || job.isOwnExport
      ? undefined
      : yield* suspectCodes(described);
  if (aboutCodes) {
    const likely = { ...start, options: { ...options, ...aboutCodes.answers[0].options } };
    return {
      ...(yield* readSheet(likely, layout, undefined)),
      question: questionFrom(aboutCodes, options),
    };
  }
  const doubt = aboutForm ?? (yield* rowsDoubt(job, tables));
  const columns = described.map(({ column }) => column);
  const hasCommas = described.some(({ raw }) => raw.reading.mark === "comma");
  return {
    columns,
    groups,
    rows: previewRows(job, tables),
    separator: job.source.separator,
    decimal: options.decimal ?? (hasCommas ? "comma" : "point"),
    missingCodes: options.missingCodes ?? [],
    question: doubt ? questionFrom(doubt, options) : null,
    notes: usableNotes(columns),
  };
}

/** Reads each numeric column of a file, yielding the share done. Throws a Refusal if it cannot. */
export function* readSamples(
  bytes: Uint8Array,
  options: CsvOptions = {},
): Generator<number, SampleSheet> {
  const coded = yield* codedText(bytes, options);
  const spaced = withNamesQuoted(coded.text);
  const isOwnExport = bytes[0] === 0xef && OWN_EXPORT.test(coded.text.slice(0, LONGEST_OWN_START));
  const stated = coded.separator ?? (isOwnExport ? "comma" : undefined);
  yield 0;
  const { separator, doubt }: SeparatorGuess = stated
    ? { separator: stated }
    : guessSeparator(headOf(spaced));
  const text = separator === "spaces" ? spaced : coded.text;
  yield 0;
  const lines = yield* headLines(looseRows(headOf(text), separator));
  yield 0;
  const nameRow: CsvOptions["rowRoles"] = isOwnExport ? { 1: "header" } : {};
  const found = findLayout(lines, separator, { ...nameRow, ...options.rowRoles });
  const layout: Layout = isOwnExport ? { ...found, leftOut: new Map() } : found;
  yield 0;
  const job = {
    source: openSource({ ...coded, text }, separator),
    options,
    roles: rolesOf(layout, options),
    reasons: layout.leftOut,
    isOwnExport,
  };
  return yield* readSheet(job, layout, doubt ?? layout.doubt);
}
