import { counted } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";
import type { MatrixRecord, SampleRecord } from "@/domain/records/index-records";
import type { Correlations } from "@/domain/records/matrix";
import type { FactorRecipe } from "@/domain/records/recipe";
import { Refusal } from "@/domain/refusal";
import { sameValues } from "@/domain/same-values";
import { alignSamples, completeValues } from "@/domain/tables/alignment";
import type { SampleColumn } from "@/domain/tables/column";
import { congruence, isUnavailable, scoreWeights, summarize } from "@/math";

import { factorLabels, mainFactor } from "./factor-names";
import { METHODS, ROTATIONS } from "./methods";
import { factorCount, type FactorStudy, keptVariables, solutionSteps } from "./study";

/** From this congruence on, two factors count as equal (Lorenzo-Seva and ten Berge, 2006). */
const SAME_FACTOR = 0.95;

export interface ScoredMatrix extends Correlations {
  readonly record: MatrixRecord;
}

/** A recipe for each factor. It keeps today's settings, so that later ones change no score. */
export function scoreRecipes(
  record: MatrixRecord,
  study: FactorStudy,
): { name: string; recipe: FactorRecipe }[] {
  const { method, rotation, kaiser } = study.settings;
  const recipes = factorLabels(study).map(({ code, name }, factor) => ({
    name: `${name || code} score`,
    recipe: {
      kind: "factor" as const,
      matrixId: record.id,
      sampleIds: study.variables.places.map((place) => record.sourceSampleIds[place]),
      model: { method, rotation, kaiser, factors: factorCount(study) },
      loadings: study.solution.loadings.map((row) => row[factor]),
    },
  }));
  return recipes.filter(({ recipe }) => recipe.loadings.some((loading) => loading !== 0));
}

/** The sample that already holds this factor's scores, stale or not. */
export function savedScores(
  samples: readonly SampleRecord[],
  wanted: FactorRecipe,
): SampleRecord | undefined {
  const setup = ({ matrixId, sampleIds, model }: FactorRecipe): unknown[] => [
    matrixId,
    model.method,
    model.rotation,
    model.factors,
    model.kaiser,
    ...sampleIds,
  ];
  return samples.find(
    ({ derived }) =>
      derived?.recipe.kind === "factor" &&
      sameValues(setup(derived.recipe), setup(wanted)) &&
      Math.abs(congruence(derived.recipe.loadings, wanted.loadings)) >= SAME_FACTOR,
  );
}

/** It names the factor by its strongest variable, since its number can change. */
export function describeScores(
  { matrixId, sampleIds, model, loadings }: FactorRecipe,
  nameOf: (id: string) => string,
): string {
  const { name, unit } = METHODS[model.method];
  const noun = unit.toLowerCase();
  const count = model.factors ?? 1;
  const rotation = count > 1 && model.rotation !== "none" ? [ROTATIONS[model.rotation].name] : [];
  const settings = [name, `${counted(count, noun)} of ${sampleIds.length} variables`, ...rotation];
  const strongest = nameOf(sampleIds[mainFactor(loadings)]);
  return `regression scores on the ${noun} led by ${strongest} (${settings.join(", ").toLowerCase()}), from the matrix ${quoted(nameOf(matrixId))}`;
}

function refusal({ record }: ScoredMatrix, reason: string): Refusal {
  return new Refusal(`No scores can be computed from ${quoted(record.name)}: ${reason}.`);
}

/** New answers can reorder the factors or turn one around, so it is found by its loadings. */
function* weightSteps(recipe: FactorRecipe, matrix: ScoredMatrix): Generator<number, number[]> {
  const { origin, sourceSampleIds, n } = matrix.record;
  if (origin !== "computed") {
    throw refusal(matrix, "its correlations were changed by hand");
  }
  const leftOut = sourceSampleIds.flatMap((id, place) =>
    recipe.sampleIds.includes(id) ? [] : place,
  );
  const variables = keptVariables(matrix, leftOut);
  const solution = yield* solutionSteps(variables, recipe.model, n);
  if (isUnavailable(solution)) {
    throw refusal(matrix, `it has no solution (${solution.unavailable})`);
  }
  const column = (rows: number[][], factor: number): number[] => rows.map((row) => row[factor]);
  const likeness = solution.extractedVariance.map((_, factor) =>
    congruence(recipe.loadings, column(solution.loadings, factor)),
  );
  const sizes = likeness.map(Math.abs);
  const factor = sizes.indexOf(Math.max(...sizes));
  if (!(sizes[factor] >= SAME_FACTOR)) {
    throw refusal(matrix, "it no longer has this factor. Open it, and save new scores");
  }
  const weights = scoreWeights(variables.values, column(solution.structure, factor));
  if (isUnavailable(weights)) {
    throw refusal(matrix, weights.unavailable);
  }
  return weights.map((weight) => weight * Math.sign(likeness[factor]));
}

/** Regression scores of the rows that have every variable, standardized on those rows. */
export function* factorScoreSteps(
  recipe: FactorRecipe,
  matrix: ScoredMatrix,
  samples: readonly SampleColumn[],
): Generator<number, number[]> {
  const weights = yield* weightSteps(recipe, matrix);
  const alignment = alignSamples(samples, "correlation");
  if (alignment.isByPosition) {
    throw refusal(matrix, "its samples do not share their rows");
  }
  const rows = alignment.completeRows;
  const scores = new Array<number>(alignment.rowCount).fill(NaN);
  rows.forEach((row) => (scores[row] = 0));
  for (const [i, weight] of weights.entries()) {
    yield 1;
    const values = completeValues(alignment, i);
    const summary = summarize(values);
    if (isUnavailable(summary) || !(summary.sd > 0)) {
      throw refusal(matrix, `${quoted(samples[i].record.name)} is constant in the complete rows`);
    }
    for (let at = 0; at < rows.length; at++) {
      scores[rows[at]] += (weight * (values[at] - summary.mean)) / summary.sd;
    }
  }
  return scores;
}
