import type { ReactElement, Ref } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { Words } from "../components/words";
import { useColors } from "../theme/colors";
import { CONTROL, CORNER, FACES, layout } from "../theme/measures";

// The numeric keypads of iOS and of some Android phones have no minus sign.
const FOR_NUMBERS: TextInputProps = {
  keyboardType: Platform.OS === "ios" ? "numbers-and-punctuation" : "default",
  autoCapitalize: "none",
};

export interface EntryProps extends TextInputProps {
  readonly label: string;
  readonly ref?: Ref<TextInput>;
  readonly numeric?: boolean;
  readonly error?: string;
  readonly help?: string;
  /** The label is spoken but not drawn. */
  readonly quiet?: boolean;
  /** The error colours the field and is spoken, but the screen shows its text elsewhere. */
  readonly errorShownElsewhere?: boolean;
}

export function EntryField({
  label,
  numeric,
  error,
  help,
  quiet,
  errorShownElsewhere,
  style,
  ...input
}: EntryProps): ReactElement {
  const colors = useColors();
  const paint = error
    ? { color: colors.bad, backgroundColor: colors.badTint, borderColor: colors.bad }
    : { color: colors.text, backgroundColor: colors.inset, borderColor: colors.border };
  const note = error ?? help;
  return (
    <View style={layout.tight}>
      {!quiet && <Words voice="tag">{label}</Words>}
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
          { fontFamily: numeric ? FACES.mono : FACES.regular, outlineColor: colors.accent },
          paint,
          style,
        ]}
        {...(numeric && FOR_NUMBERS)}
        {...input}
      />
      {note && !errorShownElsewhere && (
        <Words voice="small" ink={error ? "bad" : "secondary"} aria-live="polite">
          {note}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: CONTROL,
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontSize: 16,
    borderRadius: CORNER,
    borderWidth: 1,
  },
});
