import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { useHandler } from "@/shared/hooks/use-handler";
import { type ColorName, useColors } from "@/shared/theme/colors";
import { useTouchFeedback } from "@/shared/theme/motion";
import { CONTROL_HEIGHT, layout, PILL_RADIUS } from "@/shared/theme/sizes";

import { Icon, type IconName } from "./icon";
import { ThemedText } from "./themed-text";

const VARIANTS = {
  solid: { fill: "accent", edge: "accent", color: "onAccent" },
  outlined: { fill: "card", edge: "border", color: "text" },
  red: { fill: "bad", edge: "bad", color: "onAccent" },
} satisfies Record<string, Record<string, ColorName>>;

interface PillButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: IconName;
  readonly disabled?: boolean;
  /** Shares a row's spare width. */
  readonly grow?: boolean;
}

export function PillButton({
  label,
  onPress,
  variant = "solid",
  icon,
  disabled,
  grow,
}: PillButtonProps): ReactElement {
  const touchFeedback = useTouchFeedback();
  const press = useHandler(() => onPress());
  const colors = useColors();
  const { fill, edge, color } = VARIANTS[variant];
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
      onPress={press}
      style={({ pressed }) => [layout.row, styles.pill, paint, touchFeedback(pressed, disabled)]}
    >
      {icon && <Icon name={icon} color={color} size={20} />}
      <ThemedText variant="strong" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    justifyContent: "center",
  },
  label: { flexShrink: 1, textAlign: "center" },
});
