import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { useColors } from "@/shared/theme/colors";
import { useTouchFeedback } from "@/shared/theme/motion";
import { layout, PILL_RADIUS, TOUCH_TARGET } from "@/shared/theme/sizes";

import { Icon } from "./icon";
import { ThemedText } from "./themed-text";

interface FolderPickerProps {
  readonly name: string;
  readonly onPress: () => void;
}

export function FolderPicker({ name, onPress }: FolderPickerProps): ReactElement {
  const touchFeedback = useTouchFeedback();
  const colors = useColors();
  const paint = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Pressable
      role="button"
      aria-label={`Active folder: ${name}`}
      onPress={onPress}
      style={({ pressed }) => [layout.row, styles.picker, paint, touchFeedback(pressed)]}
    >
      <Icon name="folder-outline" color="accentText" size={18} />
      <ThemedText variant="tag" numberOfLines={1} style={{ flexShrink: 1 }}>
        {name}
      </ThemedText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    marginRight: 8,
    paddingHorizontal: 14,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
  },
});
