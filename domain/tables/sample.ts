import { MAX_EXCLUDED, MAX_MAGNITUDE, MAX_VALUES, MIN_VALUES } from "@/domain/limits";
import { showCount } from "@/domain/numbers/display";
import { Refusal } from "@/domain/refusal";
import { innerGaps, type PackedColumn, type PackedValues } from "./column";
import { isUnavailable, summarize } from "@/math";

import { fingerprint } from "@/domain/records/fingerprint";
import type { SampleRecord } from "@/domain/records/index-records";
import { listName } from "@/domain/records/names";

/** A sample that is to be stored. */
export interface SampleData extends Partial<PackedColumn> {
  readonly name: string;
  readonly values: readonly number[];
}

export const VALUE_RANGE = `${MIN_VALUES} to ${showCount(MAX_VALUES)} values`;

/** What a list shows of a sample, so that opening a list reads no values. */
export function listFigures(
  values: readonly number[],
  excluded: readonly number[],
): Pick<SampleRecord, "n" | "mean" | "standardError"> {
  const all = summarize(values);
  if (isUnavailable(all) || all.n > MAX_VALUES || Math.max(-all.min, all.max) > MAX_MAGNITUDE) {
    throw new Refusal(`A sample holds ${VALUE_RANGE}, each within ±1e150.`);
  }
  if (excluded.length > MAX_EXCLUDED) {
    throw new Refusal(
      `At most ${showCount(MAX_EXCLUDED)} values can be excluded. Remove them instead.`,
    );
  }
  const left = new Set(excluded);
  const used = left.size > 0 ? summarize(values.filter((_, place) => !left.has(place))) : all;
  if (isUnavailable(used)) {
    throw new Refusal(`At least ${MIN_VALUES} values must stay included.`);
  }
  return { n: all.n, mean: used.mean, standardError: used.sd / Math.sqrt(used.n) };
}

/** Blanks after the last value do not count, so a row that another column adds changes nothing. */
export function fingerprintOfValues(packed: PackedValues): string {
  return fingerprint(packed.values, innerGaps(packed));
}

/** The list shows the newest first. The samples of one table keep the order of its columns. */
export function oldestFirst(samples: readonly SampleRecord[]): SampleRecord[] {
  return [...samples].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

/** "A1 to A20" only for samples that are neighbours in their folder. */
export function nameOfSelection(
  chosen: readonly SampleRecord[],
  folder: readonly SampleRecord[],
): string {
  const all = oldestFirst(folder);
  const first = all.findIndex(({ id }) => id === chosen[0].id);
  return listName(
    chosen.map(({ name }) => name),
    chosen.every(({ id }, i) => all[first + i]?.id === id),
  );
}
