import { describeScores } from "@/domain/factors/factor-scores";
import { counted } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";
import type { ContentsByFolder } from "@/domain/records/folder-contents";
import type { SampleRecord } from "@/domain/records/index-records";
import type { GroupRecipe, Recipe, ScaleRecipe } from "@/domain/records/recipe";
import { sourcesById } from "@/domain/records/sources";
import { Refusal } from "@/domain/refusal";
import { describeScale, scaleScores } from "@/domain/scales/scale-score";

import type { Columns } from "@/domain/tables/alignment";
import { usedCells } from "@/domain/tables/column";
import { groupsOfCodes } from "@/domain/tables/groups";

export interface DerivedCells {
  readonly cells: readonly number[];
  readonly excludedCount: number;
}

/** A group's values keep their rows. */
function groupCells({ label }: GroupRecipe, sources: Columns): DerivedCells {
  const [sample, coded] = sources.samples;
  const groups = sources.groups.at(0) ?? groupsOfCodes(coded);
  const code = groups?.labels.indexOf(label) ?? -1;
  if (!groups || code < 0) {
    throw new Refusal(`There is no longer a group ${quoted(label)}.`);
  }
  return {
    cells: usedCells(sample).map((value, row) => (groups.codes[row] === code ? value : NaN)),
    excludedCount: sample.excluded.filter((row) => groups.codes[row] === code).length,
  };
}

export function withExclusionsOf({ samples }: Columns, cells: readonly number[]): DerivedCells {
  return { cells, excludedCount: samples.reduce((sum, { excluded }) => sum + excluded.length, 0) };
}

/** `sources` are those of `recipeColumnIds`. */
export function deriveCells(recipe: GroupRecipe | ScaleRecipe, sources: Columns): DerivedCells {
  return recipe.kind === "group"
    ? groupCells(recipe, sources)
    : withExclusionsOf(sources, scaleScores(recipe, sources.samples));
}

function describeRecipe(recipe: Recipe, nameOf: (id: string) => string): string {
  switch (recipe.kind) {
    case "group":
      return `${nameOf(recipe.sampleId)} where ${nameOf(recipe.groupsId)} is ${recipe.label}`;
    case "scale":
      return describeScale(recipe, nameOf);
    case "factor":
      return describeScores(recipe, nameOf);
  }
}

/** Such as "Length where Operator is A". */
export function describeDerivation(
  all: ContentsByFolder,
  { recipe, excludedCount }: NonNullable<SampleRecord["derived"]>,
): string {
  const nameOf = (id: string): string => sourcesById(all).get(id)?.name ?? "a deleted column";
  return (
    describeRecipe(recipe, nameOf) +
    (excludedCount > 0 ? `, without ${counted(excludedCount, "excluded value")}` : "")
  );
}
