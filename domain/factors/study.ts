import { MIN_VARIABLES } from "@/domain/limits";
import type { MatrixRecord } from "@/domain/records/index-records";
import type { Correlations } from "@/domain/records/matrix";
import type { FactorModel, FactorSettings } from "@/domain/records/result-settings";
import type { MatrixFacts } from "./matrix-table";
import {
  type Adequacy,
  adequacy,
  type SuggestedFactors,
  type Factorization,
  factorizationSteps,
  isUnavailable,
  type Outcome,
  suggestedFactorsSteps,
  type Unfactorable,
} from "@/math";

export const NEEDS_N = "needs the sample size n";

export type StudyFacts = MatrixFacts & Pick<MatrixRecord, "origin">;

/** The variables that are analyzed, with their correlations. */
export interface KeptVariables extends Correlations {
  /** Each one's place in the whole matrix. */
  readonly places: readonly number[];
  readonly leftOutNames: readonly string[];
}

/** What is known of the matrix under any settings, also those that give no solution. */
export interface Examination {
  readonly eigenvalues: readonly number[];
  readonly adequacy: Adequacy;
}

export interface MatrixStudy extends Examination {
  readonly facts: StudyFacts;
  readonly variables: KeptVariables;
  /** Null until the simulations have ended. */
  readonly counts: Outcome<SuggestedFactors> | null;
}

export interface FactorStudy extends MatrixStudy {
  readonly settings: FactorSettings;
  readonly solution: Factorization;
}

/** If an edit has shrunk the matrix so that too few would remain, all are kept. */
export function keptVariables(matrix: Correlations, leftOut: readonly number[]): KeptVariables {
  const all = matrix.varNames.map((_, place) => place);
  const wanted = all.filter((place) => !leftOut.includes(place));
  const places = wanted.length < MIN_VARIABLES ? all : wanted;
  const kept = (rows: number[][]): number[][] => places.map((i) => places.map((j) => rows[i][j]));
  return {
    places,
    varNames: places.map((place) => matrix.varNames[place]),
    values: kept(matrix.values),
    ...(matrix.pearson && { pearson: kept(matrix.pearson) }),
    leftOutNames: matrix.varNames.filter((_, place) => !places.includes(place)),
  };
}

export function canLeaveOut({ places }: KeptVariables): boolean {
  return places.length > MIN_VARIABLES;
}

/** `leftOut` after the variable at `place` is left out, or taken back. */
export function toggledLeftOut(
  { places, leftOutNames }: KeptVariables,
  place: number,
): FactorSettings["leftOut"] {
  return Array.from({ length: places.length + leftOutNames.length }, (_, i) => i).filter(
    (i) => places.includes(i) === (i === place),
  );
}

export function* examinationSteps(
  { values, pearson }: Correlations,
  n: number | null,
): Generator<number, Examination | Unfactorable> {
  const components = yield* factorizationSteps(values, { method: "components", rotation: "none" });
  if (isUnavailable(components)) {
    return components;
  }
  yield 1;
  const measures = adequacy(values, n ?? undefined);
  if (isUnavailable(measures)) {
    return measures;
  }
  const tested = pearson ? adequacy(pearson, n ?? undefined) : measures;
  const bartlett = isUnavailable(tested) ? tested : tested.bartlett;
  return { eigenvalues: components.eigenvalues, adequacy: { ...measures, bartlett } };
}

/** It takes the model alone, so that naming, sorting and hiding never solve again. */
export function solutionSteps(
  { values, pearson }: Correlations,
  { method, rotation, factors, kaiser }: FactorModel,
  n: number | null,
): Generator<number, Factorization | Unfactorable> {
  // Without n there is no χ² fit, which does not hold for a polychoric matrix.
  const rows = pearson ? undefined : (n ?? undefined);
  const options = { method, rotation, kaiser, factors: factors ?? undefined, n: rows };
  return factorizationSteps(values, options);
}

/** The simulations. Run them apart from the solution, which must not wait for them. */
export function* countSteps(
  { values, pearson = values }: Correlations,
  n: number | null,
): Generator<number, Outcome<SuggestedFactors>> {
  return n === null ? { unavailable: NEEDS_N } : yield* suggestedFactorsSteps(pearson, n);
}

/** The whole study but for its counts. */
export function* studySteps(
  facts: StudyFacts,
  matrix: Correlations,
  settings: FactorSettings,
): Generator<number, FactorStudy | Unfactorable> {
  const variables = keptVariables(matrix, settings.leftOut);
  const examination = yield* examinationSteps(variables, facts.n);
  if (isUnavailable(examination)) {
    return examination;
  }
  const solution = yield* solutionSteps(variables, settings, facts.n);
  return isUnavailable(solution)
    ? solution
    : { ...examination, facts, variables, settings, solution, counts: null };
}

export function factorCount({ solution }: FactorStudy): number {
  return solution.extractedVariance.length;
}

export function isPolychoric({ variables }: MatrixStudy): boolean {
  return variables.pearson !== undefined;
}

/** What follows the name of a test that assumes Pearson's r. */
export function onPearson(study: MatrixStudy): string {
  return isPolychoric(study) ? " (on the same rows’ Pearson correlations)" : "";
}
