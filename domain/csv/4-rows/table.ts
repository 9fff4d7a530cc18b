import { counted } from "@/domain/numbers/display";
import { Refusal } from "@/domain/refusal";
import { dropCodes } from "@/domain/csv/5-columns/missing-codes";
import type { CsvOptions, RowRole } from "@/domain/csv/options";
import type { Frame } from "@/domain/csv/3-cells/scan-state";
import { scanTable, type SettledScan } from "@/domain/csv/3-cells/scan";
import type { Source } from "@/domain/csv/1-text/source";
import type { Finding } from "./finding";
import { summaryRows } from "./summary-rows";
import { closingNotes } from "./notes";

export interface Job {
  readonly source: Source;
  readonly options: CsvOptions;
  /** The user's roles, over those found at the top of the file. */
  readonly roles: ReadonlyMap<number, RowRole>;
  /** Why the headings and comments among those are left out. */
  readonly reasons: ReadonlyMap<number, string>;
  /** The app wrote the file, so every number in it is a value. */
  readonly isOwnExport: boolean;
}

export interface ScannedTable {
  readonly frame: Frame;
  readonly scan: SettledScan;
  readonly findings: readonly Finding[];
}

export function columnId({ index }: Frame, column: number): string {
  return `${index}:${column}`;
}

export function* scanFrame(
  { source, options, roles, isOwnExport }: Job,
  frame: Frame,
  findings: readonly Finding[] = [],
): Generator<number, SettledScan> {
  const known = new Map(roles);
  for (const { row } of findings) {
    known.set(row, "leftOut");
  }
  const plan = { ...frame, separator: source.separator, roles: known, isAllData: isOwnExport };
  const scan = yield* scanTable(
    source,
    plan,
    options.decimal ?? (isOwnExport ? "point" : undefined),
  );
  for (const [c, column] of options.missingCodes?.length ? scan.columns.entries() : []) {
    const real = options.realValues?.[columnId(frame, c)] ?? [];
    dropCodes(column, options.missingCodes ?? [], real);
    yield 0;
  }
  return scan;
}

function checkFit({ misfit, plan }: SettledScan): void {
  if (!misfit) {
    return;
  }
  const [width, cause] =
    plan.separator === "comma"
      ? [plan.names.length, "A comma inside a cell needs quotes around the cell."]
      : [plan.width, "With spaces as the separator, write NA for a missing value."];
  throw new Refusal(
    `Row ${misfit.row} has ${counted(misfit.cells, "cell")}, but the table has ${counted(width, "column")}. ${cause}`,
  );
}

/** The rows under the header that the user left out are put back. */
function withoutAnswers(job: Job, { firstRow, lastRow }: Frame): Job {
  const headers = [...job.roles.keys()].filter((row) => job.roles.get(row) === "header");
  const top = Math.max(firstRow - 1, ...headers.filter((row) => row <= lastRow));
  const isAnswer = (row: number): boolean =>
    row > top && row <= lastRow && job.options.rowRoles?.[row] === "leftOut";
  return { ...job, roles: new Map([...job.roles].filter(([row]) => !isAnswer(row))) };
}

/** Rows are judged in the table as the file has it, so an answer about some changes no other. */
function* findRows(job: Job, frame: Frame, first: SettledScan): Generator<number, Finding[]> {
  const plain = withoutAnswers(job, frame);
  const whole = plain.roles.size < job.roles.size ? yield* scanFrame(plain, frame) : first;
  const notes = yield* closingNotes(job.source, whole);
  const body = notes.length > 0 ? yield* scanFrame(plain, frame, notes) : whole;
  const summaries = yield* summaryRows(job.source, body);
  return [...summaries, ...notes].filter(({ row }) => !job.roles.has(row));
}

/** Takes out of a scanned table the rows that are no data. */
export function* settleTable(
  job: Job,
  frame: Frame,
  first: SettledScan,
): Generator<number, ScannedTable> {
  const findings = job.isOwnExport ? [] : yield* findRows(job, frame, first);
  const scan = findings.length > 0 ? yield* scanFrame(job, frame, findings) : first;
  const isExcused = findings.some(({ row, doubt }) => row === first.misfit?.row && doubt === "");
  checkFit(isExcused ? scan : first);
  return { frame, scan, findings };
}
