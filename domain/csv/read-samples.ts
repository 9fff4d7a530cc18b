import { MAX_MAGNITUDE, MAX_VALUES, MIN_VALUES } from "@/domain/limits";
import { counted } from "@/domain/numbers/display";
import { type DecimalMark, quoted } from "@/domain/numbers/token";
import { claimName } from "@/domain/records/names";
import { type SampleData, VALUE_RANGE } from "@/domain/records/sample";
import { Refusal } from "@/domain/refusal";
import { headingText, valuesByMark } from "./cells";
import { type RawColumn, type Scan, scanColumns, SKIPS_LISTED } from "./columns";
import { columnMarks, type Evidence, markQuestion, noteCell } from "./decimal-mark";
import { findLayout, type Layout } from "./layout";
import type { CsvOptions, Separator } from "./options";
import { headOf, looseRows, type Row } from "./rows";
import { findSeparator } from "./separator";
import { csvText } from "./text";

export interface CsvColumn extends SampleData {
  /** Why it cannot be a sample. */
  readonly problem: string | null;
  /** Why it is left out unless the user ticks it. */
  readonly doubt: string | null;
  readonly skippedCount: number;
  /** The first of the skipped cells. */
  readonly skipped: readonly { readonly row: number; readonly text: string }[];
}

export interface SampleSheet {
  readonly columns: readonly CsvColumn[];
  readonly separator: Separator;
  readonly decimal: DecimalMark;
  readonly notes: readonly string[];
}

export function isTickedAtFirst({ problem, doubt }: CsvColumn): boolean {
  return problem === null && doubt === null;
}

function nameOf({ names }: Layout, column: number): string {
  return headingText(names[column]) || `Column ${column + 1}`;
}

function evidenceIn(rows: readonly Row[]): Evidence[] {
  const evidence: Evidence[] = [];
  for (const row of rows) {
    row.forEach((cell, c) => {
      evidence[c] ??= {};
      const readings = valuesByMark(cell);
      if (readings) {
        noteCell(evidence[c], cell, readings);
      }
    });
  }
  return evidence;
}

function problemOf({ count, values, skippedTexts }: RawColumn): string | null {
  if (count === 0) {
    return `holds no numbers, only cells such as ${quoted([...skippedTexts.values()].find(Boolean) ?? "")}`;
  }
  if (count < MIN_VALUES || count > MAX_VALUES) {
    return `has ${counted(count, "value")}; a sample holds ${VALUE_RANGE}`;
  }
  return values.some((value) => value > MAX_MAGNITUDE || value < -MAX_MAGNITUDE)
    ? "has a value beyond the limit of ±1e150"
    : null;
}

function doubtOf(
  { count, words, values }: RawColumn,
  index: number,
  { names }: Layout,
): string | null {
  const unnamed =
    index === 0 && names.length > 1 && /^(unnamed: 0|rownames)?$/i.test(names[0].trim());
  if (unnamed && values.every(Number.isInteger)) {
    return "looks like row names";
  }
  return words > count ? "is mostly text" : null;
}

function skippedCells(
  { gaps, nextRow, skippedTexts }: RawColumn,
  rowNumbers: readonly number[],
): CsvColumn["skipped"] {
  const runs = [...gaps.slice(0, 2 * SKIPS_LISTED), nextRow, rowNumbers.length - nextRow];
  const rows: number[] = [];
  for (let i = 0; i < runs.length; i += 2) {
    for (let k = 0; k < runs[i + 1] && rows.length < SKIPS_LISTED; k++) {
      rows.push(runs[i] + k);
    }
  }
  return rows.map((row) => ({ row: rowNumbers[row], text: skippedTexts.get(row) ?? "" }));
}

function describeColumns({ columns, rowNumbers }: Scan, layout: Layout): CsvColumn[] {
  const taken = new Set<string>();
  return columns.flatMap((column, index) => {
    if (column.count === 0 && ![...column.skippedTexts.values()].some(Boolean)) {
      return [];
    }
    return {
      name: claimName(nameOf(layout, index), taken),
      values: column.values,
      gaps: column.gaps,
      problem: problemOf(column),
      doubt: doubtOf(column, index, layout),
      skippedCount: rowNumbers.length - column.count,
      skipped: skippedCells(column, rowNumbers),
    };
  });
}

function checkMarks(
  marks: readonly (DecimalMark | undefined)[],
  evidence: readonly Evidence[],
  layout: Layout,
): void {
  const unsettled = marks.indexOf(undefined);
  if (unsettled >= 0) {
    throw markQuestion(nameOf(layout, unsettled), evidence[unsettled]);
  }
}

function checkUsable(columns: readonly CsvColumn[]): void {
  if (columns.some(({ problem }) => problem === null)) {
    return;
  }
  const reasons = columns
    .slice(0, 4)
    .map(({ name, problem }) => `Column ${quoted(name)} ${problem}.`);
  throw new Refusal(
    `No column can become a sample. ${reasons.join(" ") || "The file has no data rows."}`,
  );
}

function notesOn({ preamble }: Layout, { footerRow }: Scan): string[] {
  return [
    ...(preamble > 0 ? [`${counted(preamble, "row")} above the table left out.`] : []),
    ...(footerRow ? [`The totals or notes from row ${footerRow} on are left out.`] : []),
  ];
}

/** Reads each numeric column of a file, yielding the share done. Throws a Refusal if it cannot. */
export function* readSamples(
  bytes: Uint8Array,
  options: CsvOptions = {},
): Generator<number, SampleSheet> {
  const { text, separator: stated } = yield* csvText(bytes, options);
  const head = headOf(text);
  const separator = stated ?? findSeparator(head);
  const headRows = looseRows(head, separator);
  const layout = findLayout(headRows, separator);
  const evidence = evidenceIn(headRows.slice(layout.start));
  const decide = (): (DecimalMark | undefined)[] =>
    options.decimal ? evidence.map(() => options.decimal) : columnMarks(evidence, separator);
  let marks = decide();
  const markOf = (column: number): DecimalMark => marks[column] ?? options.decimal ?? "point";
  let scan: Scan;
  // Rows below the head can change a column's mark. Evidence only grows, so this soon settles.
  do {
    scan = yield* scanColumns(text, {
      separator,
      layout,
      markOf,
      evidence,
      strict: options.decimal !== undefined,
    });
    marks = decide();
  } while (scan.columns.some(({ mark, evidence: own }, c) => own.either && mark !== markOf(c)));
  checkMarks(marks, evidence, layout);
  const columns = describeColumns(scan, layout);
  checkUsable(columns);
  return {
    columns,
    separator,
    decimal: marks.includes("comma") ? "comma" : "point",
    notes: notesOn(layout, scan),
  };
}
