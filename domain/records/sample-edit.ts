import { forEachRow } from "@/domain/pairing";

import type { Gaps } from "./sample";

/** The origin of a value that the stored sample did not have. */
export const ADDED = -1;

export interface SampleEdit {
  readonly name: string;
  readonly values: readonly number[];
  /** Each value's place in the stored sample, or ADDED. Without it, every value is new. */
  readonly origins?: readonly number[];
}

/** An excluded value stays so wherever it moves to, unless it was corrected. */
export function exclusionsAfterEdit(
  old: { readonly values: readonly number[]; readonly excluded: readonly number[] },
  { values, origins = [] }: Omit<SampleEdit, "name">,
): number[] {
  const excluded = new Set(old.excluded);
  const places: number[] = [];
  origins.forEach(
    (origin, place) =>
      excluded.has(origin) && old.values[origin] === values[place] && places.push(place),
  );
  return places;
}

/** The rows of its file that a sample lacks after an edit that added no value. */
export function gapsAfterEdit(
  old: { readonly n: number; readonly gaps: Gaps },
  origins: readonly number[],
): Gaps {
  const rows = new Array<number>(old.n);
  forEachRow(old, (place, row) => (rows[place] = row));
  const gaps: number[] = [];
  let next = 0;
  for (const origin of origins) {
    if (rows[origin] > next) {
      gaps.push(next, rows[origin] - next);
    }
    next = rows[origin] + 1;
  }
  return gaps;
}

/** A sample that has left its file keeps gaps only to show that its positions are no rows. */
export function gapsWithoutFile(
  old: { readonly n: number; readonly gaps: Gaps },
  origins: readonly number[],
): Gaps {
  const keepsPlaces =
    origins.length >= old.n && origins.slice(0, old.n).every((origin, place) => origin === place);
  return keepsPlaces || old.gaps.length > 0 ? old.gaps : [0, 0];
}
