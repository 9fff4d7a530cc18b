import type { ReactElement } from "react";
import { View } from "react-native";

import { ThemedText } from "@/shared/components/themed-text";
import { Chip } from "@/shared/forms/choice-chips";
import { layout } from "@/shared/theme/sizes";

interface ChipRowsProps<Option extends string> {
  readonly label: string;
  readonly rows: readonly (readonly Option[])[];
  readonly names: Readonly<Record<Option, string>>;
  readonly value: Option;
  readonly onChange: (option: Option) => void;
}

/** One choice, in set rows. Left to wrap, its last chip would stand alone on some phones. */
export function ChipRows<Option extends string>({
  label,
  rows,
  names,
  value,
  onChange,
}: ChipRowsProps<Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ThemedText variant="tag">{label}</ThemedText>
      {rows.map((row) => (
        <View key={row[0]} style={layout.wrap}>
          {row.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={names[option]}
              checked={option === value}
              onPress={() => (option === value ? undefined : onChange(option))}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
