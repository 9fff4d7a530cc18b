import type { Block, TableRow } from "./blocks";
import { BLANK, countsIn, type Entry, isEmpty, isNumeric, isWhole } from "./entry";
import { labelText, withoutNumber } from "./labels";

export interface LabelledRow extends TableRow {
  readonly name: string;
  /** A label that recurs under each variable, such as "Sig. (2-tailed)". */
  readonly tag: string;
  readonly values: readonly Entry[];
}

/** A named row with the rows of p-values, intervals or counts that go with it. */
export interface RowGroup {
  readonly name: string;
  readonly main: LabelledRow;
  readonly others: readonly LabelledRow[];
}

export function labelColumns({ header, rows, valuesFrom }: Block): number {
  const numeric = rows.filter(({ entries }) => entries.some(isNumeric));
  const column = (c: number): Entry[] =>
    numeric.map(({ entries }) => entries[c] ?? BLANK).filter(({ text }) => text !== "");
  for (let c = valuesFrom - 1; c >= 0; c--) {
    if (column(c).some(({ kind }) => kind === "text")) {
      return c + 1;
    }
  }
  const first = column(0);
  const areNames = first.some(({ value }) => value > 1) || (header && first.length > 1);
  const distinct = new Set(first.map(({ text }) => text)).size === first.length;
  return valuesFrom > 0 &&
    areNames &&
    (distinct || !first.every(isWhole)) &&
    first.length > 0 &&
    !first.every(({ kind }) => kind === "dash")
    ? 1
    : 0;
}

function labelRows({ header, rows }: Block, width: number): LabelledRow[] {
  const headings = new Set(header?.entries.map(({ text }) => labelText(text)));
  const labels = rows.map(({ entries }) =>
    Array.from({ length: width }, (_, c) => labelText(entries[c]?.text)),
  );
  const lasts = labels.map((cells) => cells[width - 1] ?? "");
  return rows.map((row, i) => {
    const last = lasts[i];
    const recurs = lasts.indexOf(last) !== lasts.lastIndexOf(last) && !headings.has(last);
    const parts = (recurs ? labels[i].slice(0, -1) : labels[i]).filter((part) => part !== "");
    const numberedApart = parts.length > 1 && withoutNumber(parts[parts.length - 2]) === "";
    const name = parts.slice(numberedApart ? -2 : -1).join(" ");
    return { ...row, name, tag: recurs ? last : "", values: row.entries.slice(width) };
  });
}

function isInBrackets({ values }: LabelledRow): boolean {
  return values.every((entry) => isEmpty(entry) || entry.bracketed || entry.kind === "aside");
}

function toGroup(rows: readonly LabelledRow[]): RowGroup {
  const main =
    rows.find(({ role }) => role === "data") ??
    rows.find(
      ({ values }) => values.some(({ kind }) => kind !== "blank") && countsIn(values).length === 0,
    ) ??
    rows[0];
  return { name: rows[0].name, main, others: rows.filter((row) => row !== main) };
}

export function rowGroups(block: Block, width: number): RowGroup[] {
  const rows = labelRows(block, width);
  const groups: LabelledRow[][] = [];
  for (const row of rows) {
    const group = groups[groups.length - 1];
    const belongs =
      width === 0
        ? isInBrackets(row) &&
          row.values.length > 0 &&
          group?.length === 1 &&
          !isEmpty(row.values[0]) === !isEmpty(group[0].values[0] ?? BLANK)
        : row.name === "" || (row.tag !== "" && row.name === group?.[0].name);
    const standsAlone = row.role === "data" && row.tag === "";
    if (group && belongs && !standsAlone) {
      group.push(row);
    } else {
      groups.push([row]);
    }
  }
  return groups.map(toGroup);
}
