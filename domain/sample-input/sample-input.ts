import { MAX_VALUES } from "@/domain/limits";
import { showCount } from "@/domain/numbers/display";
import { type NumberStyle, parseValue } from "@/domain/paste/number-style";
import { readValueText, type TextReading, type ValueText } from "@/domain/paste/read-values";
import { ADDED } from "@/domain/records/sample-edit";
import { runToEnd } from "@/math";

import { rowsOf, rowValue, type ValueRow } from "./rows";

/** The rows that a paste takes the place of. */
export interface Place {
  readonly at: number;
  readonly replaces: number;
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

interface Removal {
  readonly at: number;
  readonly rows: readonly ValueRow[];
  readonly origins: readonly number[];
}

/** What the sample editor holds: a list of rows, followed by those of the text in the box. */
export interface SampleInput {
  readonly rows: readonly ValueRow[];
  /** Each listed row's place in the stored sample, or ADDED. */
  readonly origins: readonly number[];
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

export function inputOf(rows: readonly ValueRow[]): SampleInput {
  return {
    rows,
    origins: rows.map((_, place) => place),
    open: EMPTY_BOX,
    styles: [],
    removals: [],
    refusal: null,
  };
}

/** Undefined while the text waits for an answer. */
export function chosenReading({ read, answer }: OpenText): TextReading | undefined {
  return read.question === null
    ? read.readings[0]
    : read.readings.find(({ label }) => label === answer);
}

export function boxRows(open: OpenText): readonly ValueRow[] {
  const reading = chosenReading(open);
  return reading ? rowsOf(reading) : [];
}

export function allValues({ rows, open }: SampleInput): number[] {
  return rows.concat(boxRows(open)).map(rowValue);
}

export function allOrigins({ origins, open }: SampleInput): number[] {
  return origins.concat(boxRows(open).map(() => ADDED));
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

/** Unless `origins` says otherwise, a row that takes the place of one other inherits its origin. */
function splice(
  input: SampleInput,
  { at, replaces, origins }: Place & Partial<Pick<Removal, "origins">>,
  added: readonly ValueRow[],
): SampleInput {
  const { rows, open } = input;
  const inherits = replaces === 1 && added.length === 1;
  const fresh = origins ?? new Array<number>(added.length).fill(ADDED);
  const { place } = open;
  const moved = place && place.at > at && { ...place, at: place.at + added.length - replaces };
  return {
    ...input,
    rows: rows.slice(0, at).concat(added, rows.slice(at + replaces)),
    origins: inherits
      ? input.origins
      : input.origins.slice(0, at).concat(fresh, input.origins.slice(at + replaces)),
    open: moved ? { ...open, place: moved } : open,
    refusal: null,
  };
}

/** Moves the open text into the list, unless it waits for an answer. */
export function settle(input: SampleInput): SampleInput {
  const { rows, open, styles } = input;
  const reading = chosenReading(open);
  if (!reading || open === EMPTY_BOX) {
    return input;
  }
  return splice(
    { ...input, open: EMPTY_BOX, styles: withStyle(rows.length > 0 ? styles : [], reading.style) },
    open.place ?? { at: rows.length, replaces: 0 },
    rowsOf(reading),
  );
}

/** Refuses text that would pass the limit. A paste outside the box is listed once it is answered. */
export function withOpenText(input: SampleInput, open: OpenText): SampleInput {
  const room = MAX_VALUES - input.rows.length + (open.place?.replaces ?? 0);
  const reading = chosenReading(open);
  const candidates = reading ? [reading] : open.read.readings;
  const fits = candidates.some(({ tooMany, values }) => !tooMany && values.length <= room);
  if (!fits && (reading || !open.read.isTable)) {
    return { ...input, refusal: TOO_MANY };
  }
  const next = { ...input, open, refusal: null };
  return open.place ? settle(next) : next;
}

export function discardOpenText(input: SampleInput): SampleInput {
  return { ...input, open: EMPTY_BOX, refusal: null };
}

export function typeInBox(input: SampleInput, text: string): SampleInput {
  if (input.open.place) {
    return { ...input, refusal: ANSWER_FIRST };
  }
  if (text === "") {
    return discardOpenText(input);
  }
  const { text: last, isPasted } = input.open;
  const key = text.slice(last.length);
  if (isPasted && /^[\d.+-]$/.test(key) && text === last + key) {
    const finished = finishBox(input);
    return typeInBox(finished, finished.open.text + key);
  }
  const read = runToEnd(readText(input, text));
  const next = withOpenText(input, { text, read, answer: input.open.answer, place: null });
  // A number that is still being typed must not be cut in two.
  return text.length > BOX_CAPACITY && /\s/.test(text.slice(-1)) ? settle(next) : next;
}

/** The keypad's Next. The line end tells the reader that a lone `36,7` is complete. */
export function finishBox(input: SampleInput): SampleInput {
  const { text, place } = input.open;
  return place ? input : settle(typeInBox(input, text.trim() && `${text.trimEnd()}\n`));
}

export function answerQuestion(input: SampleInput, answer: string | null): SampleInput {
  return withOpenText(input, { ...input.open, answer });
}

/** Lists what is in the box, so that a paste is never run together with it. */
export function readyForPaste(input: SampleInput): SampleInput {
  const settled = finishBox(input);
  return chosenReading(settled.open) ? settled : { ...settled, refusal: ANSWER_FIRST };
}

/** A short paste with no place of its own goes into the box, where it can be edited as text. */
export function addPaste(input: SampleInput, paste: Omit<OpenText, "answer">): SampleInput {
  const ready = readyForPaste(input);
  if (!chosenReading(ready.open)) {
    return ready;
  }
  const end = paste.text.length > BOX_CAPACITY ? { at: ready.rows.length, replaces: 0 } : null;
  return withOpenText(ready, { ...paste, place: paste.place ?? end, answer: null, isPasted: true });
}

export function editRow(input: SampleInput, at: number, text: string): SampleInput {
  const settled = settle(input);
  const value = parseValue(text, editStyle(settled));
  return splice(settled, { at, replaces: 1 }, [{ text, value }]);
}

/** Undo brings them back. */
export function removeRows(input: SampleInput, at: number, count: number): SampleInput {
  const settled = settle(input);
  const rows = settled.rows.slice(at, at + count);
  if (rows.length === 0) {
    return settled;
  }
  const removals = [
    ...settled.removals,
    { at, rows, origins: settled.origins.slice(at, at + count) },
  ];
  return splice({ ...settled, removals }, { at, replaces: rows.length }, []);
}

/** Puts the last removed rows back, and keeps whatever was entered since. */
export function undoRemoval(input: SampleInput): SampleInput {
  const removal = input.removals[input.removals.length - 1];
  if (!removal) {
    return input;
  }
  if (input.rows.length + boxRows(input.open).length + removal.rows.length > MAX_VALUES) {
    return { ...input, refusal: `Undo would pass the limit of ${showCount(MAX_VALUES)} values.` };
  }
  const removals = input.removals.slice(0, -1);
  return splice({ ...input, removals }, { ...removal, replaces: 0 }, removal.rows);
}
