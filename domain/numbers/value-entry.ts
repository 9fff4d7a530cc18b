import { MAX_MAGNITUDE, MAX_VALUES, MIN_VALUES } from "../limits";
import { showCount } from "./display";
import { exactText, fieldProblem, parseField, quoted } from "./token";
import { type CommaReading, type CommaRole, readingsOf } from "./value-text";

/** What the sample editor holds: a list of rows, followed by whatever is in the text box. */
export interface ValueEntry {
  readonly texts: readonly string[];
  /** NaN where the text is no acceptable number. */
  readonly values: readonly number[];
  /** How many leading rows belong to the list. The others mirror the box. */
  readonly listed: number;
  readonly box: string;
  /** The ways to read the box's commas; empty when there is only one. */
  readonly choices: readonly CommaReading[];
  readonly role: CommaRole | null;
  /** A long paste is waiting for its choice, outside the box. */
  readonly held: boolean;
  readonly refusal: string | null;
}

/** Android can freeze on a long multi-line field, so longer text moves to the list. */
export const BOX_CAPACITY = 2000;
const KEYSTROKE_BURST = 20;
const TOO_MANY = `A sample holds at most ${showCount(MAX_VALUES)} values, so this text was not added.`;
const EMPTY_BOX = { box: "", choices: [], role: null, held: false, refusal: null } as const;

function parseValue(text: string): number {
  const value = parseField(text);
  return value <= MAX_MAGNITUDE && value >= -MAX_MAGNITUDE ? value : NaN;
}

export function valueProblem(text: string): string {
  return Number.isNaN(parseField(text))
    ? fieldProblem(text)
    : `${quoted(text)} is beyond the limit of ±1e150.`;
}

export function entryOf(values: readonly number[]): ValueEntry {
  return { ...EMPTY_BOX, texts: values.map(exactText), values, listed: values.length };
}

export function awaitsChoice(entry: ValueEntry): boolean {
  return entry.choices.length > 0 && !entry.choices.some(({ role }) => role === entry.role);
}

function withBoxTokens(entry: ValueEntry, tokens: readonly string[]): ValueEntry {
  return {
    ...entry,
    texts: entry.texts.slice(0, entry.listed).concat(tokens),
    values: entry.values.slice(0, entry.listed).concat(tokens.map(parseValue)),
    refusal: null,
  };
}

function moveBoxToList(entry: ValueEntry): ValueEntry {
  return awaitsChoice(entry) ? entry : { ...entry, ...EMPTY_BOX, listed: entry.texts.length };
}

export function typeInBox(entry: ValueEntry, text: string): ValueEntry {
  const readings = readingsOf(text, entry.listed > 0);
  const choices = readings.length > 1 ? readings : [];
  const role = text === "" ? null : entry.role;
  const reading = choices.length > 0 ? choices.find((choice) => choice.role === role) : readings[0];
  if (entry.listed + (reading ?? readings[0]).tokens.length > MAX_VALUES)
    return { ...entry, refusal: TOO_MANY };
  // A number that is still being typed must not be cut in two.
  const complete = text.length > entry.box.length + KEYSTROKE_BURST || /\s/.test(text.slice(-1));
  const held = text.length > BOX_CAPACITY && complete;
  const next = withBoxTokens({ ...entry, box: text, choices, role, held }, reading?.tokens ?? []);
  return held ? moveBoxToList(next) : next;
}

export function chooseCommas(entry: ValueEntry, { role, tokens }: CommaReading): ValueEntry {
  if (entry.listed + tokens.length > MAX_VALUES) return { ...entry, refusal: TOO_MANY };
  const next = withBoxTokens({ ...entry, role }, tokens);
  return entry.held ? moveBoxToList(next) : next;
}

/** Replaces a row's text, or removes the row when given null. */
export function changeRow(entry: ValueEntry, index: number, text: string | null): ValueEntry {
  const settled = moveBoxToList(entry);
  const texts = settled.texts.slice();
  const values = settled.values.slice();
  const replacement = text === null ? [] : [text];
  texts.splice(index, 1, ...replacement);
  values.splice(index, 1, ...replacement.map(parseValue));
  return { ...settled, texts, values, listed: texts.length };
}

export interface EntryTally {
  readonly n: number;
  readonly min: number;
  readonly max: number;
  readonly invalidRows: readonly number[];
  readonly complete: boolean;
}

export function tallyOf(entry: ValueEntry): EntryTally {
  const { values } = entry;
  const invalidRows: number[] = [];
  let min = Infinity;
  let max = -Infinity;
  for (let i = 0; i < values.length; i++) {
    const value = values[i];
    if (value < min) min = value;
    if (value > max) max = value;
    if (Number.isNaN(value)) invalidRows.push(i);
  }
  const n = values.length - invalidRows.length;
  const complete = n >= MIN_VALUES && invalidRows.length === 0 && !awaitsChoice(entry);
  return { n, min, max, invalidRows, complete };
}

export function sameValues(a: readonly number[], b: readonly number[]): boolean {
  return a.length === b.length && a.every((value, i) => Object.is(value, b[i]));
}
