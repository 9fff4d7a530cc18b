import { counted } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";
import type { ContentsByFolder } from "@/domain/records/folder-contents";
import type { SampleRecord } from "@/domain/records/index-records";
import type { GroupRecipe, Recipe } from "@/domain/records/recipe";
import { sourcesById } from "@/domain/records/sources";
import { Refusal } from "@/domain/refusal";
import { describeScale, scaleScores } from "@/domain/scales/scale-score";

import type { Columns } from "./alignment";
import { usedCells } from "./column";
import { groupsOfCodes } from "./groups";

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

/** `sources` are those of `recipeSourceIds`. */
export function deriveCells(recipe: Recipe, sources: Columns): DerivedCells {
  if (recipe.kind === "group") {
    return groupCells(recipe, sources);
  }
  return {
    cells: scaleScores(recipe, sources.samples),
    excludedCount: sources.samples.reduce((sum, { excluded }) => sum + excluded.length, 0),
  };
}

/** Such as "Length where Operator is A". */
export function describeDerivation(
  all: ContentsByFolder,
  { recipe, excludedCount }: NonNullable<SampleRecord["derived"]>,
): string {
  const nameOf = (id: string): string => sourcesById(all).get(id)?.name ?? "a deleted column";
  return (
    (recipe.kind === "group"
      ? `${nameOf(recipe.sampleId)} where ${nameOf(recipe.groupsId)} is ${recipe.label}`
      : describeScale(recipe, nameOf)) +
    (excludedCount > 0 ? `, without ${counted(excludedCount, "excluded value")}` : "")
  );
}
