import { type ReactElement, useState } from "react";

import {
  factorNameProblems,
  LONGEST_FACTOR_NAME,
  renamedFactors,
} from "@/domain/factors/factor-names";
import { CUTOFF_OPTIONS, type LoadingColumn } from "@/domain/factors/loadings";
import type { FactorStudy } from "@/domain/factors/study";
import { showFixed } from "@/domain/numbers/display";
import { listName } from "@/domain/records/names";
import type { FactorChoices } from "@/features/factors/hooks/use-factor-settings";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { LabeledInput } from "@/shared/forms/labeled-input";
import { useValueBeforeTyping } from "@/shared/forms/use-value-before-typing";

interface SheetProps {
  readonly study: FactorStudy;
  readonly choose: FactorChoices["choose"];
  readonly onClose: () => void;
}

export function DisplaySheet({ study: { settings }, choose, onClose }: SheetProps): ReactElement {
  return (
    <BottomSheet title="Display" onClose={onClose}>
      <ChoiceChips
        label="Order"
        options={[true, false]}
        nameOf={(sorted) => (sorted ? "By factor" : "As in the matrix")}
        value={settings.sorted}
        onChange={(sorted) => choose({ sorted })}
      />
      <ChoiceChips<number>
        label="Hide loadings under"
        options={CUTOFF_OPTIONS}
        nameOf={(cutoff) => (cutoff === 0 ? "Show all" : showFixed(cutoff, 2))}
        value={settings.cutoff}
        onChange={(cutoff) => choose({ cutoff })}
      />
      <ThemedText variant="small" color="secondary">
        Exports keep every figure.
      </ThemedText>
      <PillButton label="Done" onPress={onClose} />
    </BottomSheet>
  );
}

interface NamesSheetProps extends SheetProps {
  readonly columns: readonly LoadingColumn[];
}

/** Each key is stored, so closing the sheet loses nothing. */
export function NamesSheet({ study, columns, choose, onClose }: NamesSheetProps): ReactElement {
  const [texts, setTexts] = useState(columns.map(({ name }) => name));
  const { typedOrBefore, endTyping } = useValueBeforeTyping(study.settings.names);
  const problems = factorNameProblems(columns, texts);
  const type = (factor: number, typed: string): void => {
    const next = texts.map((text, i) => (i === factor ? typed : text));
    const isRefused = factorNameProblems(columns, next).some(Boolean);
    setTexts(next);
    choose({ names: typedOrBefore(isRefused ? undefined : renamedFactors(study, next)) });
  };
  return (
    <BottomSheet title="Name the factors" onClose={onClose}>
      {columns.map(({ code, canBeNamed, variables }, factor) => (
        <LabeledInput
          key={code}
          label={`Name of ${code}`}
          help={
            canBeNamed
              ? listName(variables, false)
              : "No variable belongs to it, so it takes no name."
          }
          error={problems[factor]}
          readOnly={!canBeNamed}
          maxLength={LONGEST_FACTOR_NAME}
          value={texts[factor]}
          onChangeText={(typed) => type(factor, typed)}
          onBlur={endTyping}
        />
      ))}
      <PillButton label="Done" disabled={problems.some(Boolean)} onPress={onClose} />
    </BottomSheet>
  );
}
