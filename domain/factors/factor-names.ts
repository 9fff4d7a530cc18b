import { type FactorSettings, USUAL_CUTOFF } from "@/domain/records/result-settings";

import { METHODS } from "./methods";
import type { FactorStudy } from "./study";

export const LONGEST_FACTOR_NAME = 40;
/** Names given under other settings are kept, to come back with their factors. */
const MOST_NAMES = 40;
/** A name fits a factor if more than this share of their markers are the same. */
const SAME_FACTOR = 2 / 3;

export interface FactorLabel {
  /** "F1" or "PC1". */
  readonly code: string;
  /** The user's; empty if it has none. */
  readonly name: string;
  /** "F1 Verbal", or "F1". */
  readonly title: string;
  /** False if no variable has its largest loading here, so that nothing could hold a name. */
  readonly canBeNamed: boolean;
}

/** The factor of a variable's largest loading. */
export function mainFactor(loadings: readonly number[]): number {
  const sizes = loadings.map(Math.abs);
  return sizes.indexOf(Math.max(...sizes));
}

/** To two decimals, as a paper prints it, so that no .30 counts as under .30. */
export function reaches(loading: number, cutoff: number): boolean {
  return Number(Math.abs(loading).toFixed(2)) >= cutoff;
}

function markersOf({ solution, variables }: FactorStudy, factor: number): number[] {
  return variables.places.filter((_, i) => {
    const row = solution.loadings[i];
    return mainFactor(row) === factor && reaches(row[factor], USUAL_CUTOFF);
  });
}

/** The stored names that fit this factor, the closest first. Variables left out do not count. */
function fittingNames(study: FactorStudy, factor: number): FactorSettings["names"] {
  const now = markersOf(study, factor);
  const likeness = ({ markers }: FactorSettings["names"][number]): number => {
    const then = markers.filter((place) => study.variables.places.includes(place));
    return then.filter((place) => now.includes(place)).length / new Set([...then, ...now]).size;
  };
  return study.settings.names
    .filter((named) => likeness(named) > SAME_FACTOR)
    .sort((a, b) => likeness(b) - likeness(a));
}

export function factorLabels(study: FactorStudy): FactorLabel[] {
  return study.solution.extractedVariance.map((_, factor) => {
    const code = `${METHODS[study.settings.method].prefix}${factor + 1}`;
    const name = fittingNames(study, factor)[0]?.name ?? "";
    const canBeNamed = markersOf(study, factor).length > 0;
    return { code, name, title: `${code} ${name}`.trim(), canBeNamed };
  });
}

/** A factor's name goes on to name its scale and its scores, so no two may share one. */
export function factorNameProblems(
  labels: readonly FactorLabel[],
  typed: readonly string[],
): (string | undefined)[] {
  const names = typed.map((text) => text.trim().toLowerCase());
  return names.map((name, factor) => {
    const other = labels.find((_, i) => i !== factor && name !== "" && names[i] === name);
    return other && `${other.code} has that name too.`;
  });
}

/** The settings' `names` once each factor is named so. An empty name takes its name away. */
export function renamedFactors(
  study: FactorStudy,
  typed: readonly string[],
): FactorSettings["names"] {
  const labels = factorLabels(study);
  const changed = typed
    .map((text) => Array.from(text.trim()).slice(0, LONGEST_FACTOR_NAME).join(""))
    .flatMap((name, factor) => (name === labels[factor].name ? [] : { name, factor }));
  const replaced = changed.flatMap(({ factor }) => fittingNames(study, factor));
  const others = study.settings.names.filter((named) => !replaced.includes(named));
  const added = changed.flatMap(({ name, factor }) =>
    name === "" ? [] : { name, markers: markersOf(study, factor) },
  );
  return [...added, ...others].slice(0, MOST_NAMES);
}
