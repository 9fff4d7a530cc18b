import { isUnavailable, summarize } from "@/math";

import { MAX_MAGNITUDE, MAX_VALUES, MIN_VALUES } from "@/domain/limits";
import { showCount } from "@/domain/numbers/display";
import { Refusal } from "@/domain/refusal";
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
): Pick<SampleRecord, "n" | "mean" | "standardError"> {
  const summary = summarize(values);
  if (
    isUnavailable(summary) ||
    summary.n > MAX_VALUES ||
    Math.max(-summary.min, summary.max) > MAX_MAGNITUDE
  ) {
    throw new Refusal(`A sample holds ${VALUE_RANGE}, each within ±1e150.`);
  }
  return { n: summary.n, mean: summary.mean, standardError: summary.sd / Math.sqrt(summary.n) };
}

export function sameValues(a: readonly number[], b: readonly number[]): boolean {
  return a.length === b.length && a.every((value, i) => Object.is(value, b[i]));
}
