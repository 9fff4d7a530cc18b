import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { countAdvice } from "@/domain/factors/counts";
import {
  kaiserSentence,
  METHOD_OPTIONS,
  METHODS,
  ROTATION_OPTIONS,
  ROTATIONS,
} from "@/domain/factors/methods";
import { canLeaveOut, type KeptVariables, toggledLeftOut } from "@/domain/factors/study";
import { MIN_VARIABLES } from "@/domain/limits";
import { countField } from "@/domain/numbers/number-field";
import type { FactorChoices } from "@/features/factors/hooks/use-factor-settings";
import type { StudyProgress } from "@/features/factors/hooks/use-study";
import { Banner } from "@/shared/components/banner";
import { BottomSheet } from "@/shared/components/bottom-sheet";
import { Fold } from "@/shared/components/fold";
import { PillButton } from "@/shared/components/pill-button";
import { ThemedText } from "@/shared/components/themed-text";
import { Chip, ChipGroup } from "@/shared/forms/chips";
import { ChoiceChips } from "@/shared/forms/choice-chips";
import { LabeledInput } from "@/shared/forms/labeled-input";
import { useValueBeforeTyping } from "@/shared/forms/use-value-before-typing";

interface CountFieldProps {
  readonly count: number;
  readonly rule: ReturnType<typeof countField>;
  readonly text: string;
  readonly error: string | undefined;
  readonly onText: (text: string) => void;
  readonly choose: FactorChoices["choose"];
}

function CountField({ count, rule, text, error, onText, choose }: CountFieldProps): ReactElement {
  const { typedOrBefore, endTyping } = useValueBeforeTyping(count);
  return (
    <LabeledInput
      numeric
      selectTextOnFocus
      keyboardType="number-pad"
      label="Number of factors"
      value={text}
      error={error}
      onChangeText={(typed) => {
        onText(typed);
        choose({ factors: typedOrBefore(rule.safeParse(typed).data) });
      }}
      onBlur={endTyping}
    />
  );
}

interface VariableChipsProps {
  /** Of the whole matrix. */
  readonly varNames: readonly string[];
  readonly variables: KeptVariables;
  readonly choose: FactorChoices["choose"];
}

function VariableChips({ varNames, variables, choose }: VariableChipsProps): ReactElement {
  return (
    <Fold
      title="Leave variables out"
      detail={`${variables.places.length} of ${varNames.length} in`}
    >
      <ThemedText variant="small" color="secondary">
        {`Tap a variable to leave it out, and again to take it back. At least ${MIN_VARIABLES} stay.`}
      </ThemedText>
      <ChipGroup
        label="Variables"
        chips={varNames.map((label, place) => {
          const checked = variables.places.includes(place);
          const toggle = (): void => choose({ leftOut: toggledLeftOut(variables, place) });
          const onPress = (): void => (checked && !canLeaveOut(variables) ? undefined : toggle());
          return { role: "checkbox", label, checked, onPress };
        })}
      />
    </Fold>
  );
}

interface SettingsSheetProps extends Pick<VariableChipsProps, "varNames"> {
  readonly choices: FactorChoices;
  readonly work: StudyProgress;
  readonly onClose: () => void;
}

export function SettingsSheet({
  varNames,
  choices,
  work,
  onClose,
}: SettingsSheetProps): ReactElement {
  const { settings, choose } = choices;
  const { variables, examined } = work;
  const byRule = examined && countAdvice(examined).rules.find(({ factors }) => factors === null);
  const kaiser = kaiserSentence(settings);
  const [typedCount, setTypedCount] = useState<string | null>(null);
  const rule = countField("The number", 1, variables.places.length);
  const text = typedCount ?? String(settings.factors ?? 1);
  const error = rule.safeParse(text).error?.issues[0].message;
  return (
    <BottomSheet title="Factor settings" onClose={onClose}>
      <ChoiceChips
        label="Method"
        options={METHOD_OPTIONS}
        nameOf={(method) => METHODS[method].name}
        value={settings.method}
        onChange={(method) => choose({ method })}
      />
      <ChoiceChips
        label="Factors to keep"
        options={[false, true]}
        nameOf={(byHand) => (byHand ? "By hand" : "Eigenvalue > 1")}
        value={settings.factors !== null}
        onChange={(byHand) => {
          setTypedCount(null);
          choose({ factors: byHand ? (byRule?.count ?? 1) : null });
        }}
      />
      {settings.factors !== null && (
        <CountField
          count={settings.factors}
          onText={setTypedCount}
          {...{ rule, text, error, choose }}
        />
      )}
      <ChoiceChips
        label="Rotation"
        options={ROTATION_OPTIONS}
        nameOf={(rotation) => ROTATIONS[rotation].name}
        value={settings.rotation}
        onChange={(rotation) => choose({ rotation })}
      />
      {kaiser && (
        <View style={{ alignItems: "flex-start" }}>
          <Chip
            role="checkbox"
            label="Kaiser normalization"
            checked={settings.kaiser}
            onPress={() => choose({ kaiser: !settings.kaiser })}
          />
          <ThemedText variant="small" color="secondary">
            {kaiser}
          </ThemedText>
        </View>
      )}
      <VariableChips varNames={varNames} variables={variables} choose={choose} />
      <Banner tone="bad" text={choices.problem ?? work.problem} />
      <Banner tone="caution" text={error && "Correct the number of factors first."} />
      <PillButton label="Done" disabled={error !== undefined} onPress={onClose} />
    </BottomSheet>
  );
}
