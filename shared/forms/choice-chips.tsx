import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Icon } from "@/shared/components/icon";
import { ThemedText } from "@/shared/components/themed-text";
import { useColors } from "@/shared/theme/colors";
import { layout, PILL_RADIUS, TOUCH_TARGET, touchFeedback } from "@/shared/theme/sizes";

interface ChipProps {
  readonly label: string;
  readonly role: "radio" | "checkbox";
  readonly checked: boolean;
  readonly onPress: () => void;
}

export function Chip({ label, role, checked, onPress }: ChipProps): ReactElement {
  const colors = useColors();
  const paint = checked
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { borderColor: colors.border };
  const color = checked ? "accentText" : "secondary";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={({ pressed }) => [styles.target, touchFeedback(pressed)]}
    >
      <View style={[layout.centred, styles.chip, paint]}>
        {role === "checkbox" && <Icon name={checked ? "check" : "plus"} color={color} size={16} />}
        <ThemedText variant="tag" color={color} style={{ flexShrink: 1 }}>
          {label}
        </ThemedText>
      </View>
    </Pressable>
  );
}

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
  return (
    <View>
      {!hideLabel && <ThemedText variant="tag">{label}</ThemedText>}
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => (
          <Chip
            key={nameOf(option)}
            role="radio"
            label={nameOf(option)}
            checked={option === value}
            onPress={() => (option === value ? undefined : onChange(option))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
  },
  chip: {
    flexDirection: "row",
    gap: 4,
    minHeight: 36,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
  },
});
