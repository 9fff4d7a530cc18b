import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { useHandler } from "@/shared/hooks/use-handler";
import { useTouchFeedback } from "@/shared/theme/motion";
import { layout, TOUCH_TARGET } from "@/shared/theme/sizes";

import { ThemedText } from "./themed-text";

interface TextButtonProps {
  readonly label: string;
  /** Said in place of the label, where that needs its context. */
  readonly spoken?: string;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

/** A minor action, where a pill would crowd the line. */
export function TextButton({ label, spoken, disabled, onPress }: TextButtonProps): ReactElement {
  const touchFeedback = useTouchFeedback();
  const press = useHandler(() => onPress());
  return (
    <Pressable
      role="button"
      aria-label={spoken ?? label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [layout.centred, styles.button, touchFeedback(pressed, disabled)]}
    >
      <ThemedText variant="strong" color="accentText">
        {label}
      </ThemedText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: 4 },
});
