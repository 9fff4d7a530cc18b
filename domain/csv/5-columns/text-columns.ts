import { MAX_GROUPS } from "@/domain/limits";
import { type Groups, groupsOfTexts } from "@/domain/tables/groups";

import { EXCLUDED, headingText, statusHeading } from "@/domain/csv/3-cells/cells";
import { numberCount, type RawColumn } from "@/domain/csv/3-cells/raw-column";
import { cellsOfRow } from "@/domain/csv/1-text/source";
import type { Job, Table } from "@/domain/csv/4-rows/table";

/** What a table's columns of text say about its rows. Each is keyed by a column's place. */
export interface TextColumns {
  readonly groups: Map<number, Groups>;
  /** The excluded rows of a column of numbers. */
  readonly excluded: Map<number, number[]>;
  /** The columns that mark those rows. */
  readonly statuses: Set<number>;
}

/** The app writes no unit, so in its own files "dose 5" is a label. */
function mayHoldLabels(raw: RawColumn, job: Job): boolean {
  const first = new Set([...raw.skippedTexts.values()].map((text) => text.toLowerCase()));
  return job.isOwnExport
    ? raw.values.length === 0 || raw.evidence.units.size > 0
    : numberCount(raw) === 0 && first.size > 0 && first.size <= MAX_GROUPS + 1;
}

function* textsOf(job: Job, { scan }: Table, places: number[]): Generator<number, string[][]> {
  const texts = places.map((): string[] => []);
  const labels = new Map(job.isOwnExport ? [] : [["NA", ""]]);
  for (const row of places.length > 0 ? scan.rowNumbers : []) {
    const cells = yield* cellsOfRow(job.source, row);
    places.forEach((c, i) => {
      const label = labels.get(cells[c]) ?? headingText(cells[c]);
      labels.set(cells[c], label);
      texts[i].push(label);
    });
  }
  return texts;
}

/** The column that a status column names; under a bare "Status", the one to its left. */
function markedColumn({ frame, scan }: Table, c: number): number {
  const heading = headingText(frame.names[c]);
  return scan.columns.findIndex(
    ({ values }, at) =>
      values.length > 0 &&
      (heading === "Status"
        ? at === c - 1
        : statusHeading(headingText(frame.names[at])) === heading),
  );
}

export function* readTextColumns(job: Job, table: Table): Generator<number, TextColumns> {
  const found: TextColumns = { groups: new Map(), excluded: new Map(), statuses: new Set() };
  const { columns } = table.scan;
  const hasNumbers = columns.some(({ values }) => values.length > 0);
  const places = columns.flatMap((raw, c) => (hasNumbers && mayHoldLabels(raw, job) ? [c] : []));
  for (const [i, texts] of (yield* textsOf(job, table, places)).entries()) {
    const groups = groupsOfTexts(texts);
    const isStatus = texts.every((text) => text === "" || text.toLowerCase() === EXCLUDED);
    const marked = isStatus ? markedColumn(table, places[i]) : -1;
    if (groups) {
      found.groups.set(places[i], groups);
    } else if (marked >= 0) {
      found.statuses.add(places[i]);
      found.excluded.set(
        marked,
        texts.map((_, row) => row).filter((row) => texts[row] !== ""),
      );
    }
    yield 0;
  }
  return found;
}
