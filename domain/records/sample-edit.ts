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
