import { z } from "zod";

import { MAX_VALUES } from "@/domain/limits";
import { exactText } from "@/domain/numbers/token";
import { numberStyleSchema } from "@/domain/paste/number-style";
import { lineageOf, type SampleRecord } from "@/domain/records/index-records";
import { sameValues } from "@/domain/same-values";

import { type EditedSample, onSample } from "./draft-rows";
import { BLANK, isBlank, type ValueRow } from "./rows";
import {
  allValues,
  chosenReading,
  idsFrom,
  inputOf,
  inputOfSample,
  type Place,
  readText,
  type SampleInput,
  withOpenText,
} from "./sample-input";

/** The sample editor as it was left. The name is null if it had not been changed. */
export interface UnsavedSample {
  readonly name: string | null;
  readonly input: SampleInput;
  /** Null for the box. */
  readonly focusedId: number | null;
  /** The stored values that the rows' ids refer to; null for a new sample. */
  readonly bulkId: string | null;
  /** The id that a new sample gets when it is saved. */
  readonly newId?: string;
}

const ROWS_PER_PIECE = 2000;

/** A written row is its text and its value, which is null where it is marked. A blank is null. */
type StoredRow = number | null | [string, number | null];

function isStoredRow(row: unknown): boolean {
  return (
    row === null || typeof row === "number" || (Array.isArray(row) && typeof row[0] === "string")
  );
}

const storedSchema = z.object({
  // A schema for each of 100,000 rows would hold the thread.
  rows: z.custom<StoredRow[]>((rows) => Array.isArray(rows) && rows.every(isStoredRow)),
  text: z.string(),
  name: z.string().nullable(),
  styles: z.array(numberStyleSchema),
  isPasted: z.boolean().optional(),
  answer: z.string().nullable(),
  focusedId: z.int().nullable().default(null),
  inTable: z.boolean().default(false),
});

const basisSchema = z.object({
  bulkId: z.string().nullable().optional(),
  newId: z.string().optional(),
});

/** Each is a first id and a count. */
const runsSchema = z.array(z.tuple([z.int(), z.int().min(1).max(MAX_VALUES)]));

const identitySchema = z.union([
  z.object({
    ids: runsSchema,
    nextId: z.int(),
    place: z.object({ id: z.int().nullable(), replaces: z.boolean() }).nullable(),
  }),
  // Version 1.1 gave every added row the origin −1, and placed a paste by position.
  z.object({
    origins: runsSchema,
    place: z.object({ at: z.int(), replaces: z.int() }).nullable(),
  }),
]);

function readIdentities(
  json: unknown,
  storedCount: number,
): Pick<SampleInput, "ids" | "nextId"> & { place: Place | null } {
  const stored = identitySchema.parse(json);
  if ("ids" in stored) {
    return { ...stored, ids: stored.ids.flatMap(([first, count]) => idsFrom(first, count)) };
  }
  let nextId = storedCount;
  const ids = stored.origins.flatMap(([first, count]) =>
    idsFrom(first, count).map((id) => (first < 0 ? nextId++ : id)),
  );
  const place = stored.place && {
    id: ids[stored.place.at + stored.place.replaces - 1] ?? null,
    replaces: stored.place.replaces > 0,
  };
  return { ids, nextId, place };
}

function rowJson(row: ValueRow): string {
  if (typeof row === "number") {
    return isBlank(row) ? "null" : exactText(row);
  }
  return `[${JSON.stringify(row.text)},${Number.isNaN(row.value) ? null : exactText(row.value)}]`;
}

/** Each piece as it was last made. A key or a new last value must not cost the text of every row. */
const rowPieces: { readonly rows: readonly ValueRow[]; readonly json: string }[] = [];

function rowPiece(rows: readonly ValueRow[], index: number): string {
  const pieceOf = (all: readonly ValueRow[]): ValueRow[] =>
    all.slice(index * ROWS_PER_PIECE, (index + 1) * ROWS_PER_PIECE);
  const last = rowPieces.at(index);
  const isSame = last && (last.rows === rows || sameValues(pieceOf(last.rows), pieceOf(rows)));
  const json = isSame ? last.json : (index > 0 ? "," : "") + pieceOf(rows).map(rowJson).join();
  rowPieces[index] = { rows, json };
  return json;
}

const idPieces = new WeakMap<readonly number[], string>();

function idRuns(ids: readonly number[]): z.infer<typeof runsSchema> {
  const runs: [number, number][] = [];
  for (let i = 0; i < ids.length; i++) {
    if (i > 0 && ids[i] === ids[i - 1] + 1) {
      runs[runs.length - 1][1]++;
    } else {
      runs.push([ids[i], 1]);
    }
  }
  return runs;
}

function idsJson(ids: readonly number[]): string {
  const json = idPieces.get(ids) ?? JSON.stringify(idRuns(ids));
  idPieces.set(ids, json);
  return json;
}

/** The draft's JSON, in pieces that are made one at a time. */
export function* sampleDraftPieces({ input, ...rest }: UnsavedSample): Generator<string> {
  const { rows, nextId, styles, open, inTable } = input;
  const { answer, place, isPasted } = open;
  yield '{"rows":[';
  for (let i = 0; i * ROWS_PER_PIECE < rows.length; i++) {
    yield rowPiece(rows, i);
  }
  yield `],"ids":${idsJson(input.ids)},`;
  yield `"text":${JSON.stringify(open.text)},`;
  yield JSON.stringify({ ...rest, inTable, nextId, styles, answer, place, isPasted }).slice(1);
}

/**
 * Whether a draft has outlived its own save, as after a kill. `edited` is the sample that it
 * belongs to, if any, and `exists` tells whether a sample has this id.
 */
export function isSavedSince(
  json: unknown,
  edited: Pick<SampleRecord, "bulk"> | undefined,
  exists: (id: string) => boolean = () => false,
): boolean {
  const { bulkId, newId } = basisSchema.parse(json);
  if (!edited) {
    return newId !== undefined && exists(newId);
  }
  return !!bulkId && lineageOf({ ...edited.bulk, id: bulkId }) !== lineageOf(edited.bulk);
}

function rowOfStored(row: StoredRow): ValueRow {
  return Array.isArray(row) ? { text: row[0], value: row[1] ?? NaN } : (row ?? BLANK);
}

/** Null if the sample's values have been saved since: the draft's ids would name other values. */
export function* readSampleDraft(
  json: unknown,
  edited?: EditedSample,
): Generator<number, UnsavedSample | null> {
  if (isSavedSince(json, edited?.record)) {
    return null;
  }
  const { bulkId, newId } = basisSchema.parse(json);
  const { rows, name, styles, focusedId, inTable, ...open } = storedSchema.parse(json);
  const { place, ...identities } = readIdentities(json, edited?.record.n ?? 0);
  const listed = { ...inputOf([]), ...identities, inTable, styles, rows: rows.map(rowOfStored) };
  const read = yield* readText(listed, open.text);
  const input = open.text === "" ? listed : withOpenText(listed, { ...open, place, read });
  if (!edited) {
    return { name, input, focusedId, bulkId: null, newId };
  }
  const about = { name, bulkId: edited.record.bulk.id };
  // Version 1.1 did not name the stored values, so only their content shows that it was saved.
  const stored = bulkId === undefined && edited.cells.filter((cell) => !isBlank(cell));
  return stored && chosenReading(input.open) && sameValues(allValues(input), stored)
    ? { ...about, input: inputOfSample(edited), focusedId: null }
    : { ...about, ...onSample({ input, focusedId }, edited) };
}
