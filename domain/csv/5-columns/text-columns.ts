import { type Groups, groupsOfTexts, withRowCount } from "@/domain/tables/groups";

import { EXCLUDED, headingText, statusHeading } from "@/domain/csv/3-cells/cells";
import { MOST_SPELLINGS, numberCount, type RawColumn } from "@/domain/csv/3-cells/raw-column";
import type { Job, ScannedTable } from "@/domain/csv/4-rows/table";

/** What a table's columns of text say about its rows. Each is keyed by a column's place. */
export interface TextColumns {
  readonly groups: Map<number, Groups>;
  /** The excluded rows of a column of numbers. */
  readonly excluded: Map<number, number[]>;
  /** The columns that mark those rows. */
  readonly statuses: Set<number>;
}

const NO_LABEL = /^\s*(?:NA|#?[Nn]\/[Aa]|NaN|nan|NULL|null|[.?])\s*$/;

/** The app writes no unit, so in its own files "dose 5" is a label. */
function mayHoldLabels(raw: RawColumn, { isOwnExport }: Job): boolean {
  const isText = isOwnExport
    ? raw.values.length === 0 || raw.evidence.units.size > 0
    : numberCount(raw) === 0;
  return isText && raw.spellings.size > 1 && raw.spellings.size <= MOST_SPELLINGS;
}

function labelsOf({ spellings }: RawColumn, { isOwnExport }: Job): string[] {
  return [...spellings.keys()].map((text) =>
    !isOwnExport && NO_LABEL.test(text) ? "" : headingText(text),
  );
}

/** The column that a status column names; under a bare "Status", the one to its left. */
function markedColumn({ frame, scan }: ScannedTable, c: number): number {
  const heading = headingText(frame.names[c]);
  return scan.columns.findIndex(
    ({ values }, at) =>
      values.length > 0 &&
      (heading === "Status"
        ? at === c - 1
        : statusHeading(headingText(frame.names[at])) === heading),
  );
}

export function* readTextColumns(job: Job, table: ScannedTable): Generator<number, TextColumns> {
  const found: TextColumns = { groups: new Map(), excluded: new Map(), statuses: new Set() };
  const { columns } = table.scan;
  const hasNumbers = columns.some(({ values }) => values.length > 0);
  const places = columns.flatMap((raw, c) => (hasNumbers && mayHoldLabels(raw, job) ? [c] : []));
  for (const c of places) {
    const rows = columns[c].spellingByRow;
    const texts = labelsOf(columns[c], job);
    const groups = groupsOfTexts(texts);
    const isStatus = texts.every((text) => text === "" || text.toLowerCase() === EXCLUDED);
    const marked = isStatus ? markedColumn(table, c) : -1;
    if (groups) {
      const codes = rows.map((spelling) => groups.codes[spelling]);
      found.groups.set(c, withRowCount({ ...groups, codes }, table.scan.rowNumbers.length));
    } else if (marked >= 0) {
      found.statuses.add(c);
      found.excluded.set(
        marked,
        [...rows.keys()].filter((row) => texts[rows[row]] !== ""),
      );
    }
    yield 0;
  }
  return found;
}
