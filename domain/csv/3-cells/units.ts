import { numberCount, type RawColumn, type UnitTally } from "./raw-column";

export interface UnitProfile {
  /** The keys of the units, or labels, to read. */
  readonly keys: readonly string[];
  /** For the column's name; empty if none. */
  readonly unit: string;
  /** Two of the units, where most cells have one and they differ. */
  readonly mixed: readonly string[];
  /** Some cells lack the unit. */
  readonly isPartial: boolean;
}

const NO_UNIT: UnitProfile = { keys: [], unit: "", mixed: [], isPartial: false };

/** "1 never … 7 always": each word goes with one point of a scale, as no unit does. */
function areScaleLabels(tallies: readonly UnitTally[], { values }: RawColumn): boolean {
  const points = new Set(tallies.map(({ value }) => value));
  const isPoint = (value: number): boolean => value % 1 === 0 && Math.abs(value) <= 10;
  return (
    tallies.length > 1 &&
    points.size === tallies.length &&
    tallies.every(({ unit, value }) => isPoint(value) && unit.length > 2) &&
    values.slice(0, 200).every(isPoint) &&
    (tallies.some(({ count }) => count > 1) || values.length > 1)
  );
}

/** A few cells with a unit among bare numbers are skipped, as they may be on another scale. */
export function unitProfile(column: RawColumn): UnitProfile {
  const { units } = column.evidence;
  if (units.size === 0) {
    return NO_UNIT;
  }
  const tallies = [...units.values()];
  if (areScaleLabels(tallies, column)) {
    return { ...NO_UNIT, keys: [...units.keys()] };
  }
  const dressed = tallies.reduce((sum, { count }) => sum + count, 0);
  if (2 * dressed <= numberCount(column)) {
    return NO_UNIT;
  }
  if (units.size > 1) {
    return { ...NO_UNIT, mixed: tallies.slice(0, 2).map(({ unit }) => unit) };
  }
  const bare = numberCount(column) - dressed;
  const isPartial = bare > 0 && bare > column.values.filter((value) => value === 0).length;
  return { keys: [...units.keys()], unit: tallies[0].unit, mixed: [], isPartial };
}
