import { type ReactElement, useState } from "react";

import {
  factorNameProblem,
  LONGEST_FACTOR_NAME,
  renamedFactor,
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

interface NameFieldProps {
  readonly column: LoadingColumn;
  readonly others: readonly LoadingColumn[];
  readonly onName: (name: string) => void;
  readonly onRefused: (isRefused: boolean) => void;
}

function NameField({ column, others, onName, onRefused }: NameFieldProps): ReactElement {
  const { code, name, canBeNamed, variables } = column;
  const [text, setText] = useState(name);
  const [error, setError] = useState<string>();
  const { typedOrBefore, endTyping } = useValueBeforeTyping(name);
  return (
    <LabeledInput
      label={`Name of ${code}`}
      help={
        canBeNamed ? listName(variables, false) : "No variable belongs to it, so it takes no name."
      }
      error={error}
      readOnly={!canBeNamed}
      maxLength={LONGEST_FACTOR_NAME}
      value={text}
      onChangeText={(typed) => {
        const problem = factorNameProblem(typed, others);
        setText(typed);
        setError(problem);
        onRefused(problem !== undefined);
        onName(typedOrBefore(problem ? undefined : typed));
      }}
      onBlur={endTyping}
    />
  );
}

/** Each key is stored, so closing the sheet loses nothing. */
export function NamesSheet({ study, columns, choose, onClose }: NamesSheetProps): ReactElement {
  const [refused, setRefused] = useState<Record<string, boolean>>({});
  return (
    <BottomSheet title="Name the factors" onClose={onClose}>
      {columns.map((column, factor) => (
        <NameField
          key={column.code}
          column={column}
          others={columns.filter((other) => other !== column)}
          onName={(name) => choose({ names: renamedFactor(study, factor, name) })}
          onRefused={(isRefused) => setRefused({ ...refused, [column.code]: isRefused })}
        />
      ))}
      <PillButton label="Done" disabled={Object.values(refused).includes(true)} onPress={onClose} />
    </BottomSheet>
  );
}
