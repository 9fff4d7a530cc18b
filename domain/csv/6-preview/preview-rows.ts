import { counted } from "@/domain/numbers/display";
import type { RowRole } from "@/domain/csv/options";
import type { PreviewRow } from "./sheet";
import { cellsOfRow } from "@/domain/csv/1-text/source";
import type { Job, Table } from "@/domain/csv/4-rows/table";

const MOST_ROWS = 60;
const MOST_CELLS = 40;
const LONGEST_CELL = 60;

type Entry = readonly [row: number, role: RowRole, reason: string];

export interface Preview {
  readonly rows: readonly PreviewRow[];
  readonly notes: readonly string[];
}

/** The end of a long heading may be all that tells it from the next. */
function shortened(cell: string): string {
  const text = cell.trim();
  const half = LONGEST_CELL / 2;
  return text.length > LONGEST_CELL ? `${text.slice(0, half - 1)}…${text.slice(-half)}` : text;
}

function leftOutEntries(
  job: Job,
  tables: readonly Table[],
  top: ReadonlyMap<number, string>,
): Entry[] {
  const entry = (row: number, reason: string): Entry => [row, "leftOut", reason];
  const listed = [...job.roles].filter(([, role]) => role === "leftOut");
  const isChosen = (row: number): boolean => job.options.rowRoles?.[row] !== undefined;
  return [
    ...listed.filter(([row]) => isChosen(row)).map(([row]) => entry(row, "your choice")),
    ...tables.flatMap(({ findings }) => findings.map(({ row, reason }) => entry(row, reason))),
    ...listed
      .filter(([row]) => !isChosen(row))
      .reverse()
      .map(([row]) => entry(row, top.get(row) ?? "no data")),
    ...tables.flatMap(({ scan }) => [...scan.dropped].map(([row, reason]) => entry(row, reason))),
  ];
}

/** The headers, the first and last data rows, and the rows that are left out. */
export function* previewRows(
  job: Job,
  tables: readonly Table[],
  top: ReadonlyMap<number, string>,
): Generator<number, Preview> {
  const leftOut = leftOutEntries(job, tables, top);
  const ends = tables
    .slice(0, 4)
    .flatMap(({ scan }) => [...scan.rowNumbers.slice(0, 4), ...scan.rowNumbers.slice(-3)]);
  const lastRow = tables[tables.length - 1].scan.row;
  const kept: Entry[] = [
    ...ends.map((row): Entry => [row, "data", ""]),
    ...[...job.roles]
      .filter(([, role]) => role !== "leftOut")
      .map(([row, role]): Entry => [row, role, ""]),
  ];
  const entries = new Map(
    [...kept.slice(0, 50), ...leftOut.slice(0, MOST_ROWS)].map((entry) => [entry[0], entry]),
  );
  const rows: PreviewRow[] = [];
  for (const [number, role, reason] of [...entries.values()]
    .filter(([row]) => row <= lastRow)
    .slice(0, MOST_ROWS)) {
    const cells = (yield* cellsOfRow(job.source, number)).slice(0, MOST_CELLS).map(shortened);
    rows.push({ number, cells, role, reason });
  }
  const total = tables.reduce(
    (sum, { scan }) => sum + scan.droppedCount - scan.dropped.size,
    leftOut.length,
  );
  const hidden = total - rows.filter(({ role }) => role === "leftOut").length;
  return {
    rows: rows.sort((a, b) => a.number - b.number),
    notes: hidden > 0 ? [`${counted(hidden, "more row")} left out, and not shown.`] : [],
  };
}
