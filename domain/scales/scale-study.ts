import { MAX_VARIABLES, MIN_VARIABLES } from "@/domain/limits";
import type { SampleRecord } from "@/domain/records/index-records";
import { Refusal } from "@/domain/refusal";
import { alignSamples } from "@/domain/tables/alignment";
import type { SampleColumn } from "@/domain/tables/column";
import { exclusionsOf } from "@/domain/tables/exclusions";
import { type Consistency, consistencySteps, isUnavailable, TOO_FEW } from "@/math";

import { type AnswerRange, answerRange, keyedCells } from "./scale-score";

export interface KeyedItem {
  readonly column: SampleColumn;
  readonly reversed: boolean;
}

export interface StudiedItem {
  readonly record: SampleRecord;
  readonly reversed: boolean;
  /** Of its own answers. */
  readonly range: AnswerRange | null;
}

/** All of a scale's reliability that takes a pass over the answers. */
export interface ScaleStudy {
  readonly items: readonly StudiedItem[];
  /** Within which answers are reversed. */
  readonly range: AnswerRange;
  readonly rowCount: number;
  /** In words; empty if none are. */
  readonly excluded: string;
  readonly consistency: Consistency;
}

/** Null unless they are all columns of one table. */
export function commonTableId(records: readonly SampleRecord[]): string | null {
  const tableId = records[0]?.tableId ?? null;
  return records.every((record) => record.tableId === tableId) ? tableId : null;
}

/** Samples of no one table go together only where nothing can have shifted their rows. */
function matchedRows(items: readonly SampleColumn[]): readonly (readonly number[])[] {
  if (commonTableId(items.map(({ record }) => record))) {
    return items.map(({ cells }) => cells);
  }
  const { n } = items[0].record;
  if (items.some(({ record, cells }) => record.n !== n || cells.length !== n)) {
    throw new Refusal(
      "These samples are not columns of one table, and have blanks or different lengths, so their rows cannot be matched. Import them together.",
    );
  }
  return alignSamples(items, "correlation").columns;
}

function* consistencyOf(columns: readonly (readonly number[])[]): Generator<number, Consistency> {
  const found = yield* consistencySteps(columns);
  if (!isUnavailable(found)) {
    return found;
  }
  const reasons: Record<string, string> = {
    [TOO_FEW.unavailable]:
      "Fewer than 3 rows answer all the items. Leave out one with many blanks.",
    "zero variance":
      "Every row has the same total, so there is no α. If the items cancel each other out, reverse those that face the other way.",
  };
  throw new Refusal(reasons[found.unavailable] ?? `There is no α: ${found.unavailable}.`);
}

function rangeInForce(items: readonly StudiedItem[], given: Partial<AnswerRange>): AnswerRange {
  const ranges = items.flatMap(({ range }) => range ?? []);
  const { min = Math.min(...ranges.map((range) => range.min)) } = given;
  const { max = Math.max(...ranges.map((range) => range.max)) } = given;
  if (min > max) {
    throw new Refusal("The lowest answer must be below the highest. Correct the answer range.");
  }
  return { min, max };
}

/** An end of the range that is not `given` comes from the answers. Throws a Refusal with its reason. */
export function* studyScale(
  keyed: readonly KeyedItem[],
  given: Partial<AnswerRange>,
): Generator<number, ScaleStudy> {
  if (keyed.length < MIN_VARIABLES || keyed.length > MAX_VARIABLES) {
    throw new Refusal(`A scale has ${MIN_VARIABLES} to ${MAX_VARIABLES} items.`);
  }
  const items: StudiedItem[] = [];
  for (const { column, reversed } of keyed) {
    items.push({ record: column.record, reversed, range: answerRange([column]) });
    yield 0;
  }
  const range = rangeInForce(items, given);
  const counted: SampleColumn[] = [];
  for (const { column, reversed } of keyed) {
    counted.push({ ...column, cells: keyedCells(column, reversed, range) });
    yield 0;
  }
  const columns = matchedRows(counted);
  const excluded = exclusionsOf(keyed.map(({ column }) => column)).join("; ");
  const consistency = yield* consistencyOf(columns);
  return { items, range, rowCount: columns[0].length, excluded, consistency };
}
