import type { Block, TableRow } from "./blocks";
import { BLANK, countsIn, type Entry, isEmpty, isNumeric, isOne, isWhole } from "./entry";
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
    const isOneName = column(c).length === 1 && /^[a-z]/i.test(column(c)[0].text);
    if (isOneName || column(c).some(({ kind }) => kind === "text")) {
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

/** With no names, only brackets tell the row under a row of correlations. */
function belongsUnder(row: LabelledRow, group: readonly LabelledRow[], width: number): boolean {
  if (row.role === "data" && row.tag === "") {
    return false;
  }
  if (width > 0) {
    const one = group[0].values.findIndex(isOne);
    const continuesDiagonal =
      row.tag === "" &&
      one >= 0 &&
      isOne(row.values[one + 1] ?? BLANK) &&
      group.length === 1 &&
      isNumeric(row.values[one] ?? BLANK);
    return (
      (row.name === "" && !continuesDiagonal) || (row.tag !== "" && row.name === group[0].name)
    );
  }
  const start = ({ values }: LabelledRow): number => values.findIndex((entry) => !isEmpty(entry));
  const above = group[0].values.filter((entry) => !isEmpty(entry) && !entry.bracketed);
  const isLastDiagonal =
    start(row) === row.values.length - 1 &&
    start(row) === start(group[0]) + 1 &&
    group[0].values[start(group[0])]?.bracketed;
  return (
    group.length === 1 &&
    above.length > 0 &&
    isInBrackets(row) &&
    start(row) >= 0 &&
    !isLastDiagonal
  );
}

export function rowGroups(block: Block, width: number): RowGroup[] {
  const groups: LabelledRow[][] = [];
  for (const row of labelRows(block, width)) {
    const group = groups[groups.length - 1];
    if (group && belongsUnder(row, group, width)) {
      group.push(row);
    } else {
      groups.push([row]);
    }
  }
  return groups.map(toGroup);
}
