import type { ReactElement } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import { useCardContentWidth } from "@/shared/components/card";
import { Icon } from "@/shared/components/icon";
import { ThemedText } from "@/shared/components/themed-text";
import { useHandler } from "@/shared/hooks/use-handler";
import { useColors } from "@/shared/theme/colors";
import { useTouchFeedback } from "@/shared/theme/motion";
import { layout, TOUCH_TARGET } from "@/shared/theme/sizes";

import { CHIP_GAP, CHIP_PADDING, chipRows, narrowestWidth } from "./chip-rows";

const FACE_HEIGHT = 36;

export interface ChipProps {
  readonly label: string;
  readonly role: "radio" | "checkbox";
  readonly checked: boolean;
  readonly onPress: () => void;
  /** It shares a row's width with others, and takes no less than this. */
  readonly leastWidth?: number;
}

export function Chip({ label, role, checked, onPress, leastWidth }: ChipProps): ReactElement {
  const colors = useColors();
  const touchFeedback = useTouchFeedback();
  const press = useHandler(() => onPress());
  const paint = checked
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { borderColor: colors.border };
  const color = checked ? "accentText" : "secondary";
  const isShared = leastWidth !== undefined;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        isShared && { flexGrow: 1, flexShrink: 1, minWidth: Math.max(TOUCH_TARGET, leastWidth) },
        touchFeedback(pressed),
      ]}
    >
      <View style={[layout.centred, styles.face, !isShared && styles.roomy, paint]}>
        {role === "checkbox" && <Icon name={checked ? "check" : "plus"} color={color} size={16} />}
        <ThemedText variant="tag" color={color} style={styles.label}>
          {label}
        </ThemedText>
      </View>
    </Pressable>
  );
}

interface ChipGroupProps {
  /** Spoken, not drawn. */
  readonly label: string;
  readonly chips: readonly ChipProps[];
}

/** Chips in even rows that fill the width. */
export function ChipGroup({ label, chips }: ChipGroupProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const rows = chipRows(chips, useCardContentWidth(), fontScale);
  return (
    <View role={chips[0]?.role === "radio" ? "radiogroup" : "group"} aria-label={label}>
      {rows.map((row, r) => (
        <View key={r} style={styles.row}>
          {row.map((chip) => (
            <Chip
              key={chip.label}
              {...chip}
              leastWidth={row.length > 1 ? narrowestWidth(chip, fontScale) : 0}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: CHIP_GAP },
  target: { maxWidth: "100%", paddingVertical: (TOUCH_TARGET - FACE_HEIGHT) / 2 },
  face: {
    flexGrow: 1,
    flexDirection: "row",
    gap: 4,
    minHeight: FACE_HEIGHT,
    paddingHorizontal: CHIP_PADDING,
    paddingVertical: 4,
    borderRadius: FACE_HEIGHT / 2,
    borderWidth: 1,
  },
  roomy: { paddingHorizontal: 12 },
  label: { flexShrink: 1, textAlign: "center" },
});
