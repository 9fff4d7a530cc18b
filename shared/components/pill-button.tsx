import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { type Ink, useColors } from "../theme/colors";
import { CONTROL, layout, PILL, touchFeedback } from "../theme/measures";
import { Glyph, type GlyphName } from "./glyph";
import { Words } from "./words";

const LOOKS = {
  solid: { fill: "accent", edge: "accent", ink: "onAccent" },
  outlined: { fill: "card", edge: "border", ink: "text" },
  red: { fill: "bad", edge: "bad", ink: "onAccent" },
} satisfies Record<string, Record<string, Ink>>;

interface Props {
  readonly label: string;
  readonly onPress: () => void;
  readonly look?: keyof typeof LOOKS;
  readonly icon?: GlyphName;
  readonly disabled?: boolean;
  /** Shares a row's spare width. */
  readonly grow?: boolean;
}

export function PillButton({
  label,
  onPress,
  look = "solid",
  icon,
  disabled,
  grow,
}: Props): ReactElement {
  const colors = useColors();
  const { fill, edge, ink } = LOOKS[look];
  const paint = {
    backgroundColor: colors[fill],
    borderColor: colors[edge],
    flexGrow: grow ? 1 : 0,
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [layout.row, styles.pill, paint, touchFeedback(pressed, disabled)]}
    >
      {icon && <Glyph name={icon} ink={ink} size={20} />}
      <Words voice="strong" ink={ink} style={styles.label}>
        {label}
      </Words>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: CONTROL,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: PILL,
    borderWidth: 1,
    justifyContent: "center",
  },
  label: { flexShrink: 1, textAlign: "center" },
});
