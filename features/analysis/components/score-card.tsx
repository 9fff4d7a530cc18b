import { type ReactElement, useState } from "react";

import { showLevel } from "@/domain/numbers/display";
import type { ScaleResult } from "@/domain/scales/scale-result";
import { leastAnswers, USUAL_LEAST_SHARE } from "@/domain/scales/scale-score";
import { type ScoredScale, useScoreForm } from "@/features/analysis/hooks/use-score-form";
import { Banner } from "@/shared/components/banner";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import { Card } from "@/shared/components/card";
import { Fold } from "@/shared/components/fold";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { FormInput } from "@/shared/forms/form-input";
import { LabeledInput } from "@/shared/forms/labeled-input";

const SCORE_NAMES = { mean: "Mean", sum: "Sum" };

interface ScoreCardProps {
  readonly scale: ScoredScale;
  /** Without it, nothing is known of a forgotten reversal, so nothing can be saved. */
  readonly result: ScaleResult | null;
  readonly onReverseOpposed: () => void;
}

export function ScoreCard({ scale, result, onReverseOpposed }: ScoreCardProps): ReactElement {
  const { control, recipe, setScore, share, save, busy, problem } = useScoreForm(scale);
  const [asking, setAsking] = useState(false);
  const count = recipe.items.length;
  const answer = (action: () => void) => (): void => {
    setAsking(false);
    action();
  };
  return (
    <Card compact title="Score">
      <FormInput control={control} name="name" label="Name" returnKeyType="done" />
      <Banner tone="bad" text={problem} />
      <PillButton
        label="Save as a sample"
        disabled={busy || !result || share.refused !== null}
        onPress={result?.opposition ? () => setAsking(true) : save}
      />
      <Fold
        title="Scoring"
        detail={
          share.refused
            ? undefined
            : `${SCORE_NAMES[recipe.score]}, ${showLevel(recipe.leastShare)} answered`
        }
        problem={share.refused?.reason}
      >
        <ChoiceChips
          label="Score"
          options={["mean", "sum"] as const}
          nameOf={(score) => SCORE_NAMES[score]}
          value={recipe.score}
          onChange={setScore}
        />
        <LabeledInput
          {...share.props}
          placeholder={String(100 * USUAL_LEAST_SHARE)}
          help={`A row needs ${leastAnswers(count, recipe.leastShare)} of the ${count} answers. A sum with blanks is prorated.`}
        />
      </Fold>
      {asking && result?.opposition && (
        <BottomSheet
          title={`A ${result.isMisreversed ? "mistaken" : "forgotten"} reversal?`}
          onClose={() => setAsking(false)}
        >
          <ThemedText>{`${result.opposition}, and would cancel part of the score.`}</ThemedText>
          <PillButton
            label={`${result.isMisreversed ? "Unreverse" : "Reverse"}, and look again`}
            onPress={answer(onReverseOpposed)}
          />
          <PillButton variant="outlined" label="Save as it is" onPress={answer(save)} />
        </BottomSheet>
      )}
    </Card>
  );
}
