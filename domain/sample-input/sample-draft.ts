import { z } from "zod";

import { MAX_VALUES } from "@/domain/limits";
import { exactText } from "@/domain/numbers/token";
import { numberStyleSchema } from "@/domain/paste/number-style";
import { ADDED } from "@/domain/records/sample-edit";
import { sameValues } from "@/domain/same-values";

import type { ValueRow } from "./rows";
import { inputOf, readText, type SampleInput, withOpenText } from "./sample-input";

/** The sample editor as it was left. The name is null if it had not been changed. */
export interface UnsavedSample {
  readonly name: string | null;
  readonly input: SampleInput;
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
  origins: z.array(z.tuple([z.int(), z.int().min(1).max(MAX_VALUES)])),
  text: z.string(),
  name: z.string().nullable(),
  styles: z.array(numberStyleSchema),
  isPasted: z.boolean().optional(),
  answer: z.string().nullable(),
  place: z.object({ at: z.int(), replaces: z.int() }).nullable(),
});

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

const originPieces = new WeakMap<readonly number[], string>();

/** As runs of a first origin and a count. */
function originsJson(origins: readonly number[]): string {
  const runs: [number, number][] = [];
  const count = originPieces.has(origins) ? 0 : origins.length;
  for (let i = 0; i < count; i++) {
    const last = origins[i - 1];
    if (i > 0 && origins[i] === (last === ADDED ? ADDED : last + 1)) {
      runs[runs.length - 1][1]++;
    } else {
      runs.push([origins[i], 1]);
    }
  }
  const json = originPieces.get(origins) ?? JSON.stringify(runs);
  originPieces.set(origins, json);
  return json;
}

/** The draft's JSON, in pieces that are made one at a time. */
export function* sampleDraftPieces({ name, input }: UnsavedSample): Generator<string> {
  const { rows, styles, open } = input;
  const { answer, place, isPasted } = open;
  yield '{"rows":[';
  for (let i = 0; i * ROWS_PER_PIECE < rows.length; i++) {
    yield rowPiece(rows, i);
  }
  yield `],"origins":${originsJson(input.origins)},`;
  yield `"text":${JSON.stringify(open.text)},`;
  yield JSON.stringify({ name, styles, answer, place, isPasted }).slice(1);
}

export function* readSampleDraft(json: unknown): Generator<number, UnsavedSample> {
  const { rows, origins: runs, name, styles, ...open } = storedSchema.parse(json);
  const listed = rows.map((row) =>
    typeof row === "number" ? row : { text: row[0], value: row[1] ?? NaN },
  );
  const input = {
    ...inputOf(listed),
    styles,
    origins: runs.flatMap(([first, count]) =>
      Array.from({ length: count }, (_, i) => (first === ADDED ? ADDED : first + i)),
    ),
  };
  const read = yield* readText(input, open.text);
  return { name, input: open.text === "" ? input : withOpenText(input, { ...open, read }) };
}
