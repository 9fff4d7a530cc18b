import { type ReactElement, type Ref, useImperativeHandle, useRef } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { ThemedText } from "@/shared/components/themed-text";
import { useAutoFocus } from "@/shared/components/use-auto-focus";
import { useSpokenError } from "@/shared/components/use-spoken-error";
import { useColors } from "@/shared/theme/colors";
import { CONTROL_HEIGHT, CORNER_RADIUS, FONT_FAMILIES, layout } from "@/shared/theme/sizes";

// The numeric keypads of iOS and of some Android phones have no minus sign.
const FOR_NUMBERS: TextInputProps = {
  keyboardType: Platform.OS === "ios" ? "numbers-and-punctuation" : "default",
  autoCapitalize: "none",
  // iOS would put spaces around a paste, which splits a number in two.
  smartInsertDelete: false,
};

export interface LabeledInputProps extends TextInputProps {
  readonly label: string;
  readonly ref?: Ref<TextInput>;
  readonly numeric?: boolean;
  readonly error?: string;
  readonly help?: string;
  /** The label is spoken but not drawn. */
  readonly hideLabel?: boolean;
  /** The error colours the field and is its hint, but the screen shows and announces it elsewhere. */
  readonly errorShownElsewhere?: boolean;
}

export function LabeledInput({
  ref,
  autoFocus,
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
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current as TextInput, []);
  const focusesAtOnce = useAutoFocus(field, autoFocus);
  useSpokenError(error && !errorShownElsewhere ? `${label}: ${error}` : null, label);
  const paint = error
    ? { color: colors.bad, backgroundColor: colors.badTint, borderColor: colors.bad }
    : { color: colors.text, backgroundColor: colors.inset, borderColor: colors.border };
  const note = error ?? help;
  return (
    <View style={layout.tight}>
      {!hideLabel && <ThemedText variant="tag">{label}</ThemedText>}
      <TextInput
        ref={field}
        autoFocus={focusesAtOnce}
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
