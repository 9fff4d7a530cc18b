import { forEachRow } from "@/domain/pairing";

import type { Gaps } from "./sample";

export interface SampleEdit {
  readonly name: string;
  readonly values: readonly number[];
  /**
   * Each value's id: its place in the stored sample, or a number past those for an added one.
   * Without them, every value is new.
   */
  readonly ids?: readonly number[];
}

interface StoredValues {
  readonly values: readonly number[];
  readonly excluded: readonly number[];
}

export function addsValues(old: { readonly n: number }, ids: readonly number[]): boolean {
  return ids.some((id) => id >= old.n);
}

/** An excluded value stays so wherever it moves to, unless it was corrected. */
export function exclusionRule(old: StoredValues): (id: number, value: number) => boolean {
  const excluded = new Set(old.excluded);
  return (id, value) => excluded.has(id) && old.values[id] === value;
}

export function exclusionsAfterEdit(
  old: StoredValues,
  { values, ids = [] }: Omit<SampleEdit, "name">,
): number[] {
  const isExcluded = exclusionRule(old);
  const places: number[] = [];
  ids.forEach((id, place) => isExcluded(id, values[place]) && places.push(place));
  return places;
}

/** The rows of its file that a sample lacks after an edit that added no value. */
export function gapsAfterEdit(
  old: { readonly n: number; readonly gaps: Gaps },
  ids: readonly number[],
): Gaps {
  const rows = new Array<number>(old.n);
  forEachRow(old, (place, row) => (rows[place] = row));
  const gaps: number[] = [];
  let next = 0;
  for (const id of ids) {
    if (rows[id] > next) {
      gaps.push(next, rows[id] - next);
    }
    next = rows[id] + 1;
  }
  return gaps;
}

/** A sample that has left its file keeps gaps only to show that its positions are no rows. */
export function gapsWithoutFile(
  old: { readonly n: number; readonly gaps: Gaps },
  ids: readonly number[],
): Gaps {
  const keepsPlaces = ids.length >= old.n && ids.slice(0, old.n).every((id, place) => id === place);
  return keepsPlaces || old.gaps.length > 0 ? old.gaps : [0, 0];
}
