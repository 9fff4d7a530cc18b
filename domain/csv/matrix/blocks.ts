import type { RowRole } from "@/domain/csv/options";
import { type Entry, isCorrelation, isNumeric, isWhole } from "./entry";

export interface TableRow {
  readonly number: number;
  readonly entries: readonly Entry[];
  /** The role that the user gave it. */
  readonly role: RowRole | undefined;
}

/** A header and the rows under it. */
export interface Block {
  readonly header: TableRow | undefined;
  readonly rows: TableRow[];
  /** Only the columns before this one can hold labels. */
  readonly valuesFrom: number;
}

function firstColumnWith(rows: readonly TableRow[], test: (entry: Entry) => boolean): number {
  const columns = rows.map(({ entries }) => entries.findIndex(test));
  return Math.min(...columns.filter((column) => column >= 0));
}

/** Whether the first row lists the rows under it, which settles it even for names such as 0.5. */
function startsWithNames([first, ...rest]: readonly TableRow[]): boolean {
  const [corner, ...names] = first?.entries ?? [];
  return (
    corner?.kind === "text" &&
    names.length > 1 &&
    names.every(({ text }, i) => text !== "" && text === rest[i]?.entries[0]?.text)
  );
}

function filled(entries: readonly Entry[] = []): number {
  return entries.filter(({ text }) => text !== "").length;
}

/** Headings such as 1, 2, 3 or years. Once the values have begun, such a row holds counts. */
function isNumbering(cells: readonly Entry[], hasCorner: boolean, block: Block): boolean {
  const numbers = cells.filter(isWhole).map(({ value }) => value);
  const steps = numbers.slice(1).map((value, i) => value - numbers[i]);
  if (steps.length === 0 || block.rows.some(({ entries }) => entries.some(isNumeric))) {
    return false;
  }
  if (!hasCorner && block.valuesFrom > 0) {
    return steps.every((step) => step !== 0);
  }
  const isUnderHeader = numbers[0] > 2 && filled(block.header?.entries) > filled(cells);
  return (
    !isUnderHeader &&
    numbers.some((value) => value > 1) &&
    steps.every((step) => step === steps[0] && step > 0)
  );
}

function hasHeadingWords(entries: readonly Entry[], { header, valuesFrom }: Block): boolean {
  const cells = entries.slice(valuesFrom);
  const words = cells.filter(({ kind }) => kind === "text").length;
  if (valuesFrom === 0 && filled(entries) === 1 && entries[0].text !== "") {
    return false;
  }
  if (cells.some(({ kind }) => kind === "dash")) {
    return words > 1;
  }
  // NA is a name in a header, and a gap under one.
  const isOpening = filled(header?.entries) === 0 && !entries.some(isNumeric);
  return words > 0 || (isOpening && cells.some(({ text }) => /\w/.test(text)));
}

function isHeader({ entries }: TableRow, block: Block): boolean {
  const label = entries[0]?.text ?? "";
  const cells = entries.slice(Math.min(1, block.valuesFrom));
  if (
    cells.some(({ hasDecimals, kind }) => hasDecimals || kind === "aside") ||
    (label !== "" && block.header?.entries.slice(1).some(({ text }) => text === label))
  ) {
    return false;
  }
  return hasHeadingWords(entries, block) || isNumbering(cells, label !== "", block);
}

export function splitBlocks(rows: readonly TableRow[]): Block[] {
  const named = startsWithNames(rows);
  const valuesFrom = named
    ? 1
    : ([
        firstColumnWith(rows, ({ hasDecimals }) => hasDecimals),
        firstColumnWith(rows, isCorrelation),
      ].find(Number.isFinite) ?? 1);
  const guesses = !rows.some(({ role }) => role === "header");
  const blocks: Block[] = [{ header: undefined, rows: [], valuesFrom }];
  for (const row of rows) {
    const block = blocks[blocks.length - 1];
    const started = block.rows.some(({ entries }) => entries.some(isNumeric));
    const guessed = (named && row === rows[0]) || isHeader(row, block);
    if (row.role ? row.role === "header" : guessed && (guesses || started)) {
      blocks.push({ header: row, rows: [], valuesFrom });
    } else {
      block.rows.push(row);
    }
  }
  return blocks.filter((block) => block.rows.some(({ entries }) => entries.some(isNumeric)));
}
