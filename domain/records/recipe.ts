import { z } from "zod";

const groupRecipeSchema = z.object({
  kind: z.literal("group"),
  sampleId: z.string(),
  /** A group column, or a sample of whole-number codes. */
  groupsId: z.string(),
  label: z.string(),
});

/** How a derived sample is computed. A further kind is a further member, and needs no migration. */
export const recipeSchema = z.discriminatedUnion("kind", [groupRecipeSchema]);

export type Recipe = z.infer<typeof recipeSchema>;

export function recipeSourceIds(recipe: Recipe): string[] {
  return [recipe.sampleId, recipe.groupsId];
}

export function relinkedRecipe(recipe: Recipe, idOf: (id: string) => string): Recipe {
  return { ...recipe, sampleId: idOf(recipe.sampleId), groupsId: idOf(recipe.groupsId) };
}
