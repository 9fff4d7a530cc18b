import type { ReactElement } from "react";
import { View } from "react-native";

import { ThemedText } from "@/shared/components/themed-text";

import { ChipGroup } from "./chips";

export interface ChoiceChipsProps<T> {
  readonly label: string;
  readonly options: readonly T[];
  readonly nameOf: (option: T) => string;
  readonly value: T;
  readonly onChange: (option: T) => void;
  /** The label is spoken but not drawn. */
  readonly hideLabel?: boolean;
}

export function ChoiceChips<T>({
  label,
  options,
  nameOf,
  value,
  onChange,
  hideLabel,
}: ChoiceChipsProps<T>): ReactElement {
  const chips = options.map((option) => ({
    role: "radio" as const,
    label: nameOf(option),
    checked: option === value,
    onPress: () => (option === value ? undefined : onChange(option)),
  }));
  const group = <ChipGroup label={label} chips={chips} />;
  return hideLabel ? (
    group
  ) : (
    <View>
      <ThemedText variant="tag">{label}</ThemedText>
      {group}
    </View>
  );
}
