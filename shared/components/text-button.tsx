import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { layout, TOUCH, touchFeedback } from "@/shared/theme/measures";

import { Words } from "./words";

interface TextButtonProps {
  readonly label: string;
  readonly onPress: () => void;
}

/** A minor action, where a pill would crowd the line. */
export function TextButton({ label, onPress }: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [layout.centred, styles.button, touchFeedback(pressed)]}
    >
      <Words voice="strong" ink="accentText">
        {label}
      </Words>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH, minWidth: TOUCH, paddingHorizontal: 4 },
});
