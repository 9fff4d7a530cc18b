import { z } from "zod";

import { exactText } from "@/domain/numbers/token";
import { numberStyleSchema } from "@/domain/paste/number-style";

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

/** A key in the box leaves the rows as they were, and must not cost a pass over them. */
const rowPieces = new WeakMap<readonly ValueRow[], string[]>();

/** The draft's JSON, in pieces that are made one at a time. */
export function* sampleDraftPieces({ name, input }: UnsavedSample): Generator<string> {
  const { rows, styles, open } = input;
  const { answer, place, isPasted } = open;
  const pieces = rowPieces.get(rows) ?? [];
  rowPieces.set(rows, pieces);
  yield '{"rows":[';
  for (let i = 0; i * ROWS_PER_PIECE < rows.length; i++) {
    const from = i * ROWS_PER_PIECE;
    pieces[i] ??=
      (i > 0 ? "," : "") +
      rows
        .slice(from, from + ROWS_PER_PIECE)
        .map(rowJson)
        .join();
    yield pieces[i];
  }
  yield `],"text":${JSON.stringify(open.text)},`;
  yield JSON.stringify({ name, styles, answer, place, isPasted }).slice(1);
}

export function* readSampleDraft(json: unknown): Generator<number, UnsavedSample> {
  const { rows, name, styles, ...open } = storedSchema.parse(json);
  const listed = rows.map((row) =>
    typeof row === "number" ? row : { text: row[0], value: row[1] ?? NaN },
  );
  const input = { ...inputOf(listed), styles };
  const read = yield* readText(input, open.text);
  return { name, input: open.text === "" ? input : withOpenText(input, { ...open, read }) };
}
