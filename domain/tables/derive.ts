import { counted } from "@/domain/numbers/display";
import { quoted } from "@/domain/numbers/token";
import type { ContentsByFolder } from "@/domain/records/folder-contents";
import type { SampleRecord } from "@/domain/records/index-records";
import type { Recipe } from "@/domain/records/recipe";
import { sourcesById } from "@/domain/records/sources";
import { Refusal } from "@/domain/refusal";

import type { Columns } from "./alignment";
import { usedCells } from "./column";
import { groupsOfCodes } from "./groups";

export interface DerivedCells {
  readonly cells: readonly number[];
  readonly excludedCount: number;
}

/** `sources` are those of `recipeSourceIds`. A group's values keep their rows. */
export function deriveCells({ label }: Recipe, sources: Columns): DerivedCells {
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

/** Such as "Length where Operator is A". */
export function describeDerivation(
  all: ContentsByFolder,
  { recipe, excludedCount }: NonNullable<SampleRecord["derived"]>,
): string {
  const nameOf = (id: string): string => sourcesById(all).get(id)?.name ?? "a deleted column";
  return (
    `${nameOf(recipe.sampleId)} where ${nameOf(recipe.groupsId)} is ${recipe.label}` +
    (excludedCount > 0 ? `, without ${counted(excludedCount, "excluded value")}` : "")
  );
}
