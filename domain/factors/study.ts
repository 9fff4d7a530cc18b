import { MIN_VARIABLES } from "@/domain/limits";
import type { MatrixRecord } from "@/domain/records/index-records";
import type { Correlations } from "@/domain/records/matrix";
import type { FactorModel, FactorSettings } from "@/domain/records/result-settings";
import type { MatrixFacts } from "@/domain/reports/matrix-table";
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
  return {
    places,
    varNames: places.map((place) => matrix.varNames[place]),
    values: places.map((i) => places.map((j) => matrix.values[i][j])),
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
  { values }: Correlations,
  n: number | null,
): Generator<number, Examination | Unfactorable> {
  const components = yield* factorizationSteps(values, { method: "components", rotation: "none" });
  if (isUnavailable(components)) {
    return components;
  }
  yield 1;
  const measures = adequacy(values, n ?? undefined);
  return isUnavailable(measures)
    ? measures
    : { eigenvalues: components.eigenvalues, adequacy: measures };
}

/** It takes the model alone, so that naming, sorting and hiding never solve again. */
export function solutionSteps(
  { values }: Correlations,
  { method, rotation, factors, kaiser }: FactorModel,
  n: number | null,
): Generator<number, Factorization | Unfactorable> {
  const options = { method, rotation, kaiser, factors: factors ?? undefined, n: n ?? undefined };
  return factorizationSteps(values, options);
}

/** The simulations. Run them apart from the solution, which must not wait for them. */
export function* countSteps(
  { values }: Correlations,
  n: number | null,
): Generator<number, Outcome<SuggestedFactors>> {
  return n === null ? { unavailable: NEEDS_N } : yield* suggestedFactorsSteps(values, n);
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
