import { z } from "zod";

import { factorModelSchema } from "./result-settings";

const groupRecipeSchema = z.object({
  kind: z.literal("group"),
  sampleId: z.string(),
  /** A group column, or a sample of whole-number codes. */
  groupsId: z.string(),
  label: z.string(),
});

const scaleRecipeSchema = z.object({
  kind: z.literal("scale"),
  items: z.array(z.object({ sampleId: z.string(), reversed: z.boolean() })).min(1),
  /** Within which answers are reversed. Null takes it from the answers, anew at each rebuild. */
  range: z.object({ min: z.number(), max: z.number() }).nullable(),
  score: z.enum(["mean", "sum"]),
  /** Of the items, that a row must have answered to get a score. */
  leastShare: z.number().min(0).max(1),
});

const factorRecipeSchema = z.object({
  kind: z.literal("factor"),
  matrixId: z.string(),
  /** Of the variables that were not left out, in the matrix's order. */
  sampleIds: z.array(z.string()).min(2),
  model: factorModelSchema,
  /** As they were when the scores were first saved. They say which factor is meant. */
  loadings: z.array(z.number()),
});

/** How a derived sample is computed. A further kind is a further member, and needs no migration. */
export const recipeSchema = z.discriminatedUnion("kind", [
  groupRecipeSchema,
  scaleRecipeSchema,
  factorRecipeSchema,
]);

export type Recipe = z.infer<typeof recipeSchema>;
export type GroupRecipe = z.infer<typeof groupRecipeSchema>;
export type ScaleRecipe = z.infer<typeof scaleRecipeSchema>;
export type FactorRecipe = z.infer<typeof factorRecipeSchema>;

/** Its sources that are columns of its table. */
export function recipeColumnIds(recipe: Recipe): string[] {
  switch (recipe.kind) {
    case "group":
      return [recipe.sampleId, recipe.groupsId];
    case "scale":
      return recipe.items.map(({ sampleId }) => sampleId);
    case "factor":
      return recipe.sampleIds;
  }
}

export function recipeSourceIds(recipe: Recipe): string[] {
  return [...recipeColumnIds(recipe), ...(recipe.kind === "factor" ? [recipe.matrixId] : [])];
}

export function relinkedRecipe(recipe: Recipe, idOf: (id: string) => string): Recipe {
  switch (recipe.kind) {
    case "group":
      return { ...recipe, sampleId: idOf(recipe.sampleId), groupsId: idOf(recipe.groupsId) };
    case "scale":
      return {
        ...recipe,
        items: recipe.items.map((one) => ({ ...one, sampleId: idOf(one.sampleId) })),
      };
    case "factor":
      return { ...recipe, matrixId: idOf(recipe.matrixId), sampleIds: recipe.sampleIds.map(idOf) };
  }
}
