import { MAX_VALUES } from "@/domain/limits";
import { showCount } from "@/domain/numbers/display";
import { type NumberStyle, parseValue } from "@/domain/paste/number-style";
import { readValueText, type TextReading, type ValueText } from "@/domain/paste/read-values";
import type { SampleColumn } from "@/domain/tables/column";
import { runToEnd } from "@/math";

import {
  BLANK,
  BLANK_MARK,
  isBlank,
  rowsOf,
  rowValue,
  type ValueRow,
  withBlankLines,
  withMarksAsBlanks,
} from "./rows";

/**
 * Where a paste goes: after the row with this id or over it, and with null at the end. In a table
 * it always goes over that row and those below.
 */
export interface Place {
  readonly id: number | null;
  readonly replaces: boolean;
}

/** Text that has been read but is not yet in the list. */
export interface OpenText {
  readonly text: string;
  readonly read: ValueText;
  /** The label of the reading that the user chose. */
  readonly answer: string | null;
  /** Null for the text in the box. Any other is a paste that is waiting for its answer. */
  readonly place: Place | null;
  /** It stands as it was pasted, so its last value is complete. */
  readonly isPasted?: boolean;
}

interface Rows {
  readonly rows: readonly ValueRow[];
  /**
   * Each row's identity, which it keeps through every edit. A stored value's id is its place in the
   * stored sample, and added rows get ids past those. In a table, an id is always its row.
   */
  readonly ids: readonly number[];
}

interface Removal extends Rows {
  /** The id of the row above them. Later removals are undone first, so it is there for Undo. */
  readonly after: number | null;
  /** For a paste over a table's rows: how many rows there were, and the list that it left. */
  readonly paste?: { readonly rowCount: number; readonly left: readonly ValueRow[] };
  /** These rows were the whole of a table's column, and Undo makes them so again. */
  readonly isWhole?: boolean;
}

/** What the sample editor holds: a list of rows, followed by those of the open text. */
export interface SampleInput extends Rows {
  /** A table's column. Its rows can be blank, and none ever moves. */
  readonly inTable: boolean;
  /** The first id that no listed row has had. The rows of the open text count on from it. */
  readonly nextId: number;
  readonly open: OpenText;
  /** Each number style in which listed rows were read. */
  readonly styles: readonly NumberStyle[];
  /** What Undo brings back, latest last. */
  readonly removals: readonly Removal[];
  /** Why the last change was not made. */
  readonly refusal: string | null;
}

/** Longer text moves from the box to the list. */
export const BOX_CAPACITY = 2000;
const TOO_MANY = `A sample holds at most ${showCount(MAX_VALUES)} values, so this text was not added.`;
const ANSWER_FIRST = "Answer the question first, or discard its text.";
const EMPTY_BOX: OpenText = {
  text: "",
  read: runToEnd(readValueText("", { continues: false, style: null })),
  answer: null,
  place: null,
};

export function idsFrom(first: number, count: number): number[] {
  const ids = new Array<number>(count);
  for (let i = 0; i < count; i++) {
    ids[i] = first + i;
  }
  return ids;
}

export function inputOf(rows: readonly ValueRow[]): SampleInput {
  return {
    inTable: false,
    rows,
    ids: idsFrom(0, rows.length),
    nextId: rows.length,
    open: EMPTY_BOX,
    styles: [],
    removals: [],
    refusal: null,
  };
}

export function inputOfSample({ record, cells }: Omit<SampleColumn, "excluded">): SampleInput {
  return { ...inputOf(cells), inTable: record.tableId !== null };
}

export function hasChanged(input: SampleInput, original: SampleColumn | null): boolean {
  const rowsChanged = original ? input.rows !== original.cells : input.rows.length > 0;
  return rowsChanged || input.open.text !== "";
}

/** Undefined while the text waits for an answer. */
export function chosenReading({ read, answer }: OpenText): TextReading | undefined {
  return read.question === null
    ? read.readings[0]
    : read.readings.find(({ label }) => label === answer);
}

export function boxRows({ open, inTable }: SampleInput): readonly ValueRow[] {
  const reading = chosenReading(open);
  const rows = reading ? rowsOf(reading) : [];
  if (!inTable) {
    return rows;
  }
  const byLine = withBlankLines(rows, open.text);
  return reading?.marked.size ? withMarksAsBlanks(byLine) : byLine;
}

/** The id that the box's first value gets. A table's column that is all blank starts over. */
export function firstBoxId({ inTable, rows, nextId }: SampleInput): number {
  return inTable && rows.every(isBlank) ? 0 : nextId;
}

/** NaN for a blank. */
export function allValues(input: SampleInput): number[] {
  return input.rows.concat(boxRows(input)).map(rowValue);
}

export function allIds(input: SampleInput): number[] {
  return input.ids.concat(idsFrom(input.nextId, boxRows(input).length));
}

/**
 * A paste that has been read shows as rows alone. Left in the box, most of it would be out of
 * sight, and a tap there would put the caret inside one of its values.
 */
export function boxText(open: OpenText): string {
  return open.isPasted && chosenReading(open) ? "" : open.text;
}

function withStyle(
  styles: readonly NumberStyle[],
  style: NumberStyle | null | undefined,
): readonly NumberStyle[] {
  const isKnown = !style || styles.some((other) => JSON.stringify(other) === JSON.stringify(style));
  return isKnown ? styles : [...styles, style];
}

/** The style that governs edits. Where two were chosen, neither does. */
export function editStyle({ styles, open }: SampleInput): NumberStyle | null {
  const all = withStyle(styles, chosenReading(open)?.style);
  return all.length === 1 ? all[0] : null;
}

/**
 * Reads text that is to join this input, yielding the share done. An earlier answer settles a value
 * or two; a longer text may come from elsewhere, and is asked about afresh.
 */
export function readText(input: SampleInput, text: string): Generator<number, ValueText> {
  const continues = input.rows.length > 0;
  const isShort = text.length < 100 && text.trim().split(/\s+/).length <= 2;
  const style = continues && isShort && input.styles.length === 1 ? input.styles[0] : null;
  return readValueText(text, { continues, style });
}

function splice(input: SampleInput, [from, to]: [number, number], added: Rows): SampleInput {
  const { rows, ids } = input;
  return {
    ...input,
    rows: rows.slice(0, from).concat(added.rows, rows.slice(to)),
    ids: ids.slice(0, from).concat(added.ids, ids.slice(to)),
    refusal: null,
  };
}

/** A table's column with these rows. */
export function withTableRows(input: SampleInput, rows: readonly ValueRow[]): SampleInput {
  const ids = rows.length === input.ids.length ? input.ids : idsFrom(0, rows.length);
  return { ...input, rows, ids, nextId: rows.length, refusal: null };
}

/** Writes down a table's column from row `at`. Undo takes it back, unless it only added rows. */
function overwrite(input: SampleInput, at: number, added: readonly ValueRow[]): SampleInput {
  const { rows, removals } = input;
  const left = rows.slice(0, at).concat(added, rows.slice(at + added.length));
  const removal = {
    after: null,
    rows: added.map((_, i) => rows[at + i] ?? BLANK),
    ids: idsFrom(at, added.length),
    paste: { rowCount: rows.length, left },
  };
  const isUndoable = at < rows.length && added.length > 0;
  return withTableRows(isUndoable ? { ...input, removals: [...removals, removal] } : input, left);
}

/** How many values a paste has overwritten, if it was the last change. */
export function overwrittenCount({ rows, removals }: SampleInput): number {
  const last = removals.at(-1);
  return last?.paste?.left === rows ? last.rows.filter((row) => !isBlank(row)).length : 0;
}

/** Moves the open text into the list, unless it waits for an answer. */
function settle(input: SampleInput): SampleInput {
  const { open, nextId } = input;
  const reading = chosenReading(open);
  if (!reading || open === EMPTY_BOX) {
    return input;
  }
  const rows = boxRows(input);
  const styles = withStyle(input.rows.length > 0 ? input.styles : [], reading.style);
  const closed = { ...input, open: EMPTY_BOX, styles };
  return input.inTable
    ? overwrite(closed, open.place?.id ?? nextId, rows)
    : insert(closed, open.place, rows);
}

/** The first value that is pasted over a row corrects that row, and so takes its id. */
function insert(input: SampleInput, place: Place | null, rows: readonly ValueRow[]): SampleInput {
  const { nextId } = input;
  const at = place ? input.ids.indexOf(place.id ?? -1) : -1;
  const to = at < 0 ? input.ids.length : at + 1;
  const kept = at >= 0 && place?.replaces && rows.length > 0 ? [input.ids[at]] : [];
  const fresh = idsFrom(nextId, rows.length - kept.length);
  return splice({ ...input, nextId: nextId + fresh.length }, [to - kept.length, to], {
    rows,
    ids: kept.concat(fresh),
  });
}

/** Takes away the blanks that the box's values would otherwise go below. */
function withRoomForBox(input: SampleInput): SampleInput {
  const { rows, ids, nextId, removals } = input;
  const removal = { after: null, rows, ids, isWhole: true };
  return firstBoxId(input) === nextId
    ? input
    : withTableRows({ ...input, removals: [...removals, removal] }, []);
}

function openTextFits(input: SampleInput): boolean {
  const { inTable, rows, open } = input;
  const taken = inTable
    ? (open.place?.id ?? rows.length)
    : rows.length - (open.place?.replaces ? 1 : 0);
  const room = MAX_VALUES - taken;
  const reading = chosenReading(open);
  const candidates = reading ? [reading] : open.read.readings;
  return (
    candidates.some(({ tooMany, values }) => !tooMany && values.length <= room) &&
    (!inTable || boxRows(input).length <= room)
  );
}

/** Refuses text that would pass the limit. A paste outside the box is listed once it is answered. */
export function withOpenText(input: SampleInput, open: OpenText): SampleInput {
  const ready = typeof open.place?.id === "number" ? input : withRoomForBox(input);
  const next = { ...ready, open, refusal: null };
  if (!openTextFits(next) && (chosenReading(open) || !open.read.isTable)) {
    return { ...input, refusal: TOO_MANY };
  }
  return open.place ? settle(next) : next;
}

export function discardOpenText(input: SampleInput): SampleInput {
  return { ...input, open: EMPTY_BOX, refusal: null };
}

function withBoxText(input: SampleInput, text: string): SampleInput {
  if (text === "") {
    return discardOpenText(input);
  }
  const read = runToEnd(readText(input, text));
  const next = withOpenText(input, { text, read, answer: input.open.answer, place: null });
  // A number that is still being typed must not be cut in two.
  return text.length > BOX_CAPACITY && /\s/.test(text.slice(-1)) ? settle(next) : next;
}

/** The keypad's Next. The line end tells the reader that a lone `36,7` is complete. */
export function finishBox(input: SampleInput): SampleInput {
  const { text, place } = input.open;
  return place ? input : settle(withBoxText(input, text.trim() && `${text.trimEnd()}\n`));
}

/** `text` is what the box shows now. What is typed after a paste starts a new value. */
export function typeInBox(input: SampleInput, text: string): SampleInput {
  if (input.open.place) {
    return { ...input, refusal: ANSWER_FIRST };
  }
  const shown = boxText(input.open);
  const key = text.slice(shown.length);
  const startsValue = shown === "" || (text === shown + key && /^[\d.+-]$/.test(key));
  if (input.open.isPasted && startsValue) {
    const finished = finishBox(input);
    return withBoxText(finished, finished.open.text + key);
  }
  return withBoxText(input, text);
}

export function answerQuestion(input: SampleInput, answer: string | null): SampleInput {
  return withOpenText(input, { ...input.open, answer });
}

/** Lists what is in the box, so that a paste is never run together with it. */
export function readyForPaste(input: SampleInput): SampleInput {
  const settled = finishBox(input);
  return chosenReading(settled.open) ? settled : { ...settled, refusal: ANSWER_FIRST };
}

/** A short paste with no place of its own stays open, so that its reading can be changed. */
export function addPaste(input: SampleInput, paste: Omit<OpenText, "answer">): SampleInput {
  const ready = readyForPaste(input);
  if (!chosenReading(ready.open)) {
    return ready;
  }
  const end = paste.text.length > BOX_CAPACITY ? { id: null, replaces: false } : null;
  return withOpenText(ready, { ...paste, place: paste.place ?? end, answer: null, isPasted: true });
}

export function editRow(input: SampleInput, id: number, text: string): SampleInput {
  const settled = settle(input);
  const at = settled.ids.indexOf(id);
  if (at < 0) {
    return input;
  }
  const rows = settled.rows.slice();
  const isEmptied = input.inTable && ["", BLANK_MARK].includes(text.trim());
  rows[at] = isEmptied ? BLANK : { text, value: parseValue(text, editStyle(settled)) };
  return { ...settled, rows, refusal: null };
}

function blankRange(input: SampleInput, from: number, to: number): SampleInput {
  const ids = idsFrom(from, to - from).filter((id) => !isBlank(input.rows[id]));
  const removal = { after: null, ids, rows: ids.map((id) => input.rows[id]) };
  const removals = [...input.removals, removal];
  return ids.length === 0
    ? input
    : withTableRows({ ...input, removals }, input.rows.slice().fill(BLANK, from, to));
}

function removeRange(input: SampleInput, from: number, to: number): SampleInput {
  const { rows, ids, open } = input;
  if (open.place) {
    return { ...input, refusal: ANSWER_FIRST };
  }
  if (input.inTable) {
    return blankRange(input, from, to);
  }
  const removal = {
    after: from > 0 ? ids[from - 1] : null,
    rows: rows.slice(from, to),
    ids: ids.slice(from, to),
  };
  const removals = [...input.removals, removal];
  return splice({ ...input, removals }, [from, to], { rows: [], ids: [] });
}

/** In a table it leaves a blank. Undo brings it back. */
export function removeRow(input: SampleInput, id: number): SampleInput {
  const settled = settle(input);
  const at = settled.ids.indexOf(id);
  return at < 0 ? input : removeRange(settled, at, at + 1);
}

export function removeAllRows(input: SampleInput): SampleInput {
  const settled = settle(input);
  return settled.rows.length === 0 ? settled : removeRange(settled, 0, settled.rows.length);
}

/** The rows that a paste added go too, unless others have been added below them. */
function restoreTableRows(
  input: SampleInput,
  { ids, rows: old, paste, isWhole }: Removal,
): SampleInput {
  if (isWhole) {
    return withTableRows(input, old);
  }
  const rows = input.rows.slice();
  ids.forEach((id, i) => (rows[id] = old[i]));
  const isLast = paste?.left.length === rows.length;
  return withTableRows(input, isLast ? rows.slice(0, paste.rowCount) : rows);
}

/** Puts the last removed or overwritten values back, and keeps what other rows have got since. */
export function undoRemoval(input: SampleInput): SampleInput {
  const removal = input.removals[input.removals.length - 1];
  if (!removal) {
    return input;
  }
  const removals = input.removals.slice(0, -1);
  if (input.inTable) {
    return input.open.place
      ? { ...input, refusal: ANSWER_FIRST }
      : restoreTableRows({ ...settle(input), removals }, removal);
  }
  if (input.rows.length + boxRows(input).length + removal.rows.length > MAX_VALUES) {
    return { ...input, refusal: `Undo would pass the limit of ${showCount(MAX_VALUES)} values.` };
  }
  const at = removal.after === null ? 0 : input.ids.indexOf(removal.after) + 1;
  return splice({ ...input, removals }, [at, at], removal);
}
