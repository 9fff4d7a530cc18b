import { MAX_MAGNITUDE, MAX_VALUES, MIN_VALUES } from "@/domain/limits";
import { showCount } from "@/domain/numbers/display";
import { Refusal } from "@/domain/refusal";
import { isUnavailable, summarize } from "@/math";

import type { SampleRecord } from "./index-records";

/** Runs of skipped data rows, flattened: first row, length, first row, length, … from row 0. */
export type Gaps = readonly number[];

export interface SampleData {
  readonly name: string;
  readonly values: readonly number[];
  readonly gaps?: Gaps;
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
  const used = excluded.length > 0 ? summarize(includedValues(values, excluded)) : all;
  if (isUnavailable(used)) {
    throw new Refusal(`At least ${MIN_VALUES} values must stay included.`);
  }
  return { n: all.n, mean: used.mean, standardError: used.sd / Math.sqrt(used.n) };
}

export function includedValues(
  values: readonly number[],
  excluded: readonly number[],
): readonly number[] {
  const left = new Set(excluded);
  return left.size === 0 ? values : values.filter((_, place) => !left.has(place));
}
