import { z } from "zod";

import { MAX_VALUES } from "@/domain/limits";
import { exactText } from "@/domain/numbers/token";
import { numberStyleSchema } from "@/domain/paste/number-style";
import type { SampleRecord } from "@/domain/records/index-records";
import { sameValues } from "@/domain/same-values";

import type { ValueRow } from "./rows";
import {
  idsFrom,
  inputOf,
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
}

const ROWS_PER_PIECE = 2000;

/** A written row is its text and its value, which is null where it is marked. */
type StoredRow = number | [string, number | null];

function isStoredRow(row: unknown): boolean {
  return typeof row === "number" || (Array.isArray(row) && typeof row[0] === "string");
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
  bulkId: z.string().nullable().optional(),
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
    return exactText(row);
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
  const { rows, nextId, styles, open } = input;
  const { answer, place, isPasted } = open;
  yield '{"rows":[';
  for (let i = 0; i * ROWS_PER_PIECE < rows.length; i++) {
    yield rowPiece(rows, i);
  }
  yield `],"ids":${idsJson(input.ids)},`;
  yield `"text":${JSON.stringify(open.text)},`;
  yield JSON.stringify({ ...rest, nextId, styles, answer, place, isPasted }).slice(1);
}

/**
 * `edited` is the stored sample that the draft belongs to. Null if its values have been saved
 * since: the draft has then outlived its own save, and its ids would name other values.
 */
export function* readSampleDraft(
  json: unknown,
  edited?: Pick<SampleRecord, "n" | "bulk">,
): Generator<number, UnsavedSample | null> {
  const current = edited?.bulk.id ?? null;
  const { rows, name, styles, focusedId, bulkId = current, ...open } = storedSchema.parse(json);
  if (bulkId !== current) {
    return null;
  }
  const { place, ...identities } = readIdentities(json, edited?.n ?? 0);
  const listed = {
    ...inputOf([]),
    ...identities,
    styles,
    rows: rows.map((row) =>
      typeof row === "number" ? row : { text: row[0], value: row[1] ?? NaN },
    ),
  };
  const read = yield* readText(listed, open.text);
  const input = open.text === "" ? listed : withOpenText(listed, { ...open, place, read });
  return { name, input, focusedId, bulkId };
}
