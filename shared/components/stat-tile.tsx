import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useMeasuredWidth } from "@/shared/hooks/use-measured-width";
import { useColors } from "@/shared/theme/colors";
import { CORNER_RADIUS, layout, MONO_ADVANCE } from "@/shared/theme/sizes";

import { useCardContentWidth } from "./card";
import { ThemedText } from "./themed-text";

interface StatTileProps {
  readonly label: string;
  readonly value: string;
  readonly detail?: string;
  readonly note?: string;
}

/** A long figure shrinks to stay on one line, down to a size at which it wraps instead. */
export function StatTile({ label, value, detail, note }: StatTileProps): ReactElement {
  const colors = useColors();
  const [width, onLayout] = useMeasuredWidth(useCardContentWidth());
  const fitted = Math.floor((width - 36) / (value.length * MONO_ADVANCE));
  const fontSize = Math.max(16, Math.min(24, fitted));
  return (
    <View
      aria-live="polite"
      onLayout={onLayout}
      style={[
        layout.tight,
        styles.tile,
        { backgroundColor: colors.inset, borderColor: colors.border },
      ]}
    >
      <ThemedText variant="small" color="secondary">
        {label}
      </ThemedText>
      <ThemedText
        variant="figure"
        color="accentText"
        selectable
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {value}
      </ThemedText>
      {detail && (
        <ThemedText variant="number" selectable>
          {detail}
        </ThemedText>
      )}
      {note && (
        <ThemedText variant="small" color="secondary">
          {note}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 16, borderRadius: CORNER_RADIUS, borderWidth: 1 },
});
