import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Glyph } from "../components/glyph";
import { Words } from "../components/words";
import { useColors } from "../theme/colors";
import { layout, PILL, TOUCH, touchFeedback } from "../theme/measures";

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
  const ink = checked ? "accentText" : "secondary";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={({ pressed }) => [styles.target, touchFeedback(pressed)]}
    >
      <View style={[layout.centred, styles.chip, paint]}>
        {role === "checkbox" && <Glyph name={checked ? "check" : "plus"} ink={ink} size={16} />}
        <Words voice="tag" ink={ink}>
          {label}
        </Words>
      </View>
    </Pressable>
  );
}

interface Props<T> {
  readonly label: string;
  readonly options: readonly T[];
  readonly nameOf: (option: T) => string;
  readonly value: T;
  readonly onChange: (option: T) => void;
  /** The label is spoken but not drawn. */
  readonly quiet?: boolean;
}

export function ChoiceChips<T>({
  label,
  options,
  nameOf,
  value,
  onChange,
  quiet,
}: Props<T>): ReactElement {
  return (
    <View>
      {!quiet && <Words voice="tag">{label}</Words>}
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => (
          <Chip
            key={nameOf(option)}
            role="radio"
            label={nameOf(option)}
            checked={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    gap: 4,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: PILL,
    borderWidth: 1,
  },
});
