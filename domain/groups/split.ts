import type { SampleRecord } from "@/domain/records/index-records";
import type { Recipe } from "@/domain/records/recipe";

import type { GroupStudy } from "./group-study";

/** The samples that have been split off by this grouping. */
export function splitSamples(
  { records: [sample, grouping] }: GroupStudy,
  samples: readonly SampleRecord[],
): SampleRecord[] {
  return samples.filter(({ derived }) => {
    const recipe = derived?.recipe;
    return (
      recipe?.kind === "group" && recipe.sampleId === sample.id && recipe.groupsId === grouping.id
    );
  });
}

/** The samples that a split would add: one for each group that is large enough and has none yet. */
export function missingSplits(
  study: GroupStudy,
  samples: readonly SampleRecord[],
): { name: string; recipe: Recipe }[] {
  const {
    subject,
    records: [sample, grouping],
    groups,
  } = study;
  const made = splitSamples(study, samples).map(
    ({ derived }) => derived?.recipe.kind === "group" && derived.recipe.label,
  );
  return groups
    .filter(({ label, summary }) => summary && !made.includes(label))
    .map(({ label, name }) => ({
      name: `${subject} (${name})`,
      recipe: { kind: "group", sampleId: sample.id, groupsId: grouping.id, label },
    }));
}
