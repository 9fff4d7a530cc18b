import type { SampleRecord } from "@/domain/records/index-records";
import type { Recipe } from "@/domain/records/recipe";

import type { GroupStudy } from "./group-study";

/** The samples that a split would add: one for each group that is large enough and has none yet. */
export function missingSplits(
  { subject, records: [sample, grouping], groups }: GroupStudy,
  samples: readonly SampleRecord[],
): { name: string; recipe: Recipe }[] {
  const made = samples.flatMap(({ derived }) => {
    const recipe = derived?.recipe;
    const isOurs =
      recipe?.kind === "group" && recipe.sampleId === sample.id && recipe.groupsId === grouping.id;
    return isOurs ? recipe.label : [];
  });
  return groups
    .filter(({ label, summary }) => summary && !made.includes(label))
    .map(({ label, name }) => ({
      name: `${subject} (${name})`,
      recipe: { kind: "group", sampleId: sample.id, groupsId: grouping.id, label },
    }));
}
