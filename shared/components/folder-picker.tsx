import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { useColors } from "../theme/colors";
import { layout, PILL, TOUCH, touchFeedback } from "../theme/measures";
import { Glyph } from "./glyph";
import { Words } from "./words";

interface Props {
  readonly name: string;
  readonly onPress: () => void;
}

export function FolderPicker({ name, onPress }: Props): ReactElement {
  const colors = useColors();
  const paint = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Pressable
      role="button"
      aria-label={`Active folder: ${name}`}
      onPress={onPress}
      style={({ pressed }) => [layout.row, styles.picker, paint, touchFeedback(pressed)]}
    >
      <Glyph name="folder-outline" ink="accentText" size={18} />
      <Words voice="tag" numberOfLines={1} style={{ flexShrink: 1 }}>
        {name}
      </Words>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexShrink: 1,
    minHeight: TOUCH,
    marginRight: 8,
    paddingHorizontal: 14,
    borderRadius: PILL,
    borderWidth: 1,
  },
});
