import { z } from "zod";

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

/** How a derived sample is computed. A further kind is a further member, and needs no migration. */
export const recipeSchema = z.discriminatedUnion("kind", [groupRecipeSchema, scaleRecipeSchema]);

export type Recipe = z.infer<typeof recipeSchema>;
export type GroupRecipe = z.infer<typeof groupRecipeSchema>;
export type ScaleRecipe = z.infer<typeof scaleRecipeSchema>;

export function recipeSourceIds(recipe: Recipe): string[] {
  return recipe.kind === "group"
    ? [recipe.sampleId, recipe.groupsId]
    : recipe.items.map(({ sampleId }) => sampleId);
}

export function relinkedRecipe(recipe: Recipe, idOf: (id: string) => string): Recipe {
  return recipe.kind === "group"
    ? { ...recipe, sampleId: idOf(recipe.sampleId), groupsId: idOf(recipe.groupsId) }
    : { ...recipe, items: recipe.items.map((one) => ({ ...one, sampleId: idOf(one.sampleId) })) };
}
