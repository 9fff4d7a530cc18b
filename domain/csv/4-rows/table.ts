import { counted } from "@/domain/numbers/display";
import { Refusal } from "@/domain/refusal";
import type { Finding } from "./findings";
import { dropCodes } from "@/domain/csv/5-columns/missing-codes";
import type { CsvOptions, RowRole } from "@/domain/csv/options";
import type { Row } from "@/domain/csv/1-text/rows";
import { scanTable, type SettledScan } from "@/domain/csv/3-cells/scan";
import type { Source } from "@/domain/csv/1-text/source";
import { summaryRows } from "./summary-rows";
import { closingRows } from "./text-rows";

/** Where a table lies in the file. */
export interface Frame {
  /** Its place among the file's tables. */
  readonly index: number;
  readonly firstRow: number;
  readonly lastRow: number;
  readonly names: Row;
  readonly width: number;
}

export interface Job {
  readonly source: Source;
  readonly options: CsvOptions;
  /** The user's roles, over those found at the top of the file. */
  readonly roles: ReadonlyMap<number, RowRole>;
  /** The app wrote the file, so every number in it is a value. */
  readonly isOwnExport: boolean;
}

export interface Table {
  readonly frame: Frame;
  readonly scan: SettledScan;
  readonly findings: readonly Finding[];
}

/** A grand total shows only once the subtotals are out, and a total once the notes are. */
const MOST_ROUNDS = 4;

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

function* findRows({ source, roles }: Job, scan: SettledScan): Generator<number, Finding[]> {
  const isFree = ({ row }: Finding): boolean => !roles.has(row);
  const closing = (yield* closingRows(source, scan)).filter(isFree);
  const notes = closing.filter(({ doubt }) => doubt === "");
  if (notes.length > 0) {
    return notes;
  }
  const summaries = (yield* summaryRows(source, scan)).filter(isFree);
  return summaries.length > 0 ? summaries : closing;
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

/** Takes out of a scanned table the rows that are no data. */
export function* settleTable(job: Job, frame: Frame, first: SettledScan): Generator<number, Table> {
  let scan = first;
  let findings: Finding[] = [];
  for (let round = 0; round < MOST_ROUNDS && !job.isOwnExport; round++) {
    const all = yield* findRows(job, scan);
    // Searching what is left again and again would find a chance match.
    const isLate = findings.some(({ statistic }) => statistic);
    const found = all.filter(
      ({ statistic }) =>
        !isLate || statistic === undefined || all.some((each) => each.statistic === "sum"),
    );
    if (found.length === 0) {
      break;
    }
    findings = findings.concat(found);
    scan = yield* scanFrame(job, frame, findings);
  }
  const isExcused = findings.some(
    ({ row, statistic, doubt }) =>
      row === first.misfit?.row && (statistic === undefined || doubt === ""),
  );
  checkFit(isExcused ? scan : first);
  return { frame, scan, findings };
}
