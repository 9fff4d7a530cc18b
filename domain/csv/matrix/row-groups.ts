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

/** Names such as 0, 1, 2 or years. */
function areNumberedNames(cells: readonly Entry[], hasHeader: boolean): boolean {
  const areNames = cells.some(({ value }) => value > 1) || (hasHeader && cells.length > 1);
  const distinct = new Set(cells.map(({ text }) => text)).size === cells.length;
  return (
    areNames && (distinct || !cells.every(isWhole)) && !cells.every(({ kind }) => kind === "dash")
  );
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
  return valuesFrom > 0 && areNumberedNames(column(0), header !== undefined) ? 1 : 0;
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

/** A variable whose name is missing still has its 1, a step on from the one above. */
function continuesDiagonal({ tag, values }: LabelledRow, group: readonly LabelledRow[]): boolean {
  const one = group[0].values.findIndex(isOne);
  const [under = BLANK, next = BLANK] = values.slice(one, one + 2);
  return tag === "" && group.length === 1 && one >= 0 && isNumeric(under) && isOne(next);
}

/** With no names, only brackets tell the row under a row of correlations. */
function isBracketsUnder(row: LabelledRow, above: LabelledRow): boolean {
  const [start, startAbove] = [row, above].map(({ values }) =>
    values.findIndex((entry) => !isEmpty(entry)),
  );
  const isLastReliability = start === startAbove + 1 && above.values[startAbove]?.bracketed;
  return start >= 0 && isInBrackets(row) && !isInBrackets(above) && !isLastReliability;
}

function belongsUnder(row: LabelledRow, group: readonly LabelledRow[], width: number): boolean {
  if (row.role === "data" && row.tag === "") {
    return false;
  }
  if (width === 0) {
    return group.length === 1 && isBracketsUnder(row, group[0]);
  }
  return row.name === ""
    ? !continuesDiagonal(row, group)
    : row.tag !== "" && row.name === group[0].name;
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
