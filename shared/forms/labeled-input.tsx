import type { ReactElement, Ref } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { ThemedText } from "@/shared/components/themed-text";
import { useColors } from "@/shared/theme/colors";
import { CONTROL_HEIGHT, CORNER_RADIUS, FONT_FAMILIES, layout } from "@/shared/theme/sizes";

// The numeric keypads of iOS and of some Android phones have no minus sign.
const FOR_NUMBERS: TextInputProps = {
  keyboardType: Platform.OS === "ios" ? "numbers-and-punctuation" : "default",
  autoCapitalize: "none",
};

export interface LabeledInputProps extends TextInputProps {
  readonly label: string;
  readonly ref?: Ref<TextInput>;
  readonly numeric?: boolean;
  readonly error?: string;
  readonly help?: string;
  /** The label is spoken but not drawn. */
  readonly hideLabel?: boolean;
  /** The error colours the field and is spoken, but the screen shows its text elsewhere. */
  readonly errorShownElsewhere?: boolean;
}

export function LabeledInput({
  label,
  numeric,
  error,
  help,
  hideLabel,
  errorShownElsewhere,
  style,
  ...input
}: LabeledInputProps): ReactElement {
  const colors = useColors();
  const paint = error
    ? { color: colors.bad, backgroundColor: colors.badTint, borderColor: colors.bad }
    : { color: colors.text, backgroundColor: colors.inset, borderColor: colors.border };
  const note = error ?? help;
  return (
    <View style={layout.tight}>
      {!hideLabel && <ThemedText variant="tag">{label}</ThemedText>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={note}
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        placeholderTextColor={colors.secondary}
        style={[
          styles.input,
          {
            fontFamily: numeric ? FONT_FAMILIES.mono : FONT_FAMILIES.regular,
            outlineColor: colors.accent,
          },
          paint,
          style,
        ]}
        {...(numeric && FOR_NUMBERS)}
        {...input}
      />
      {note && !errorShownElsewhere && (
        <ThemedText variant="small" color={error ? "bad" : "secondary"} aria-live="polite">
          {note}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontSize: 16,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
  },
});
