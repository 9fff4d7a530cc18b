import { useState } from "react";
import type { Control } from "react-hook-form";
import { z } from "zod";

import { addDerivedSamples } from "@/core/library/derived-samples";
import { useStack } from "@/core/navigation";
import { useActiveFolder, useServices } from "@/core/state/services";
import { numberField } from "@/domain/numbers/number-field";
import { claimName, nameRule, namesOf } from "@/domain/records/names";
import type { ScaleRecipe } from "@/domain/records/recipe";
import { USUAL_LEAST_SHARE } from "@/domain/scales/scale-score";
import { type NumberInput, numberInput } from "@/shared/forms/number-input";
import { useNameForm } from "@/shared/forms/use-name-form";
import { useAsyncAction } from "@/shared/hooks/use-async-action";

/** 0.8 is refused, since it may mean 80%. */
const PERCENT_RULE = z
  .string()
  .transform((text) => text.replace(/%\s*$/, ""))
  .pipe(
    numberField((percent) => (percent < 1 || percent > 100) && "Enter a percentage from 1 to 100."),
  );

export interface ScoredScale extends Pick<ScaleRecipe, "items" | "range"> {
  readonly name: string;
  readonly tableId: string;
}

export interface ScoreForm {
  readonly control: Control<{ name: string }>;
  readonly recipe: ScaleRecipe;
  readonly setScore: (score: ScaleRecipe["score"]) => void;
  readonly share: NumberInput;
  /** Adds the score to its table, and opens it. */
  readonly save: () => void;
  readonly busy: boolean;
  readonly problem: string | null;
}

export function useScoreForm({ name, tableId, items, range }: ScoredScale): ScoreForm {
  const { library } = useServices();
  const { folder, contents } = useActiveFolder();
  const stack = useStack();
  const samples = contents?.samples ?? [];
  const { control, handleSubmit } = useNameForm(
    claimName(name, namesOf(samples)),
    nameRule(samples),
  );
  const [score, setScore] = useState<ScaleRecipe["score"]>("mean");
  const share = numberInput("Least share answered, in %", PERCENT_RULE, useState(""));
  const leastShare = share.value === undefined ? USUAL_LEAST_SHARE : share.value / 100;
  const recipe: ScaleRecipe = { kind: "scale", items, range, score, leastShare };
  const { runAction, busy, problem } = useAsyncAction();
  const save = handleSubmit((fields) =>
    runAction(async () => {
      const table = { folderId: folder.id, tableId };
      const [sampleId] = await addDerivedSamples(library, table, [{ name: fields.name, recipe }]);
      stack.navigate("Analysis", { sampleId });
    }),
  );
  return { control, recipe, setScore, share, save: () => void save(), busy, problem };
}
