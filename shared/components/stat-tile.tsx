import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useMeasuredWidth } from "../hooks/use-measured-width";
import { useColors } from "../theme/colors";
import { CORNER, layout, MONO_ADVANCE } from "../theme/measures";
import { Words } from "./words";

interface Props {
  readonly label: string;
  readonly value: string;
  readonly detail?: string;
}

/** A long figure shrinks to stay on one line, down to a size at which it wraps instead. */
export function StatTile({ label, value, detail }: Props): ReactElement {
  const colors = useColors();
  const [width, onLayout] = useMeasuredWidth();
  const fitted = Math.floor((width - 36) / (value.length * MONO_ADVANCE));
  const fontSize = width === 0 ? 24 : Math.max(16, Math.min(24, fitted));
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
      <Words voice="small" ink="secondary">
        {label}
      </Words>
      <Words
        voice="figure"
        ink="accentText"
        selectable
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {value}
      </Words>
      {detail && (
        <Words voice="number" selectable>
          {detail}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { padding: 16, borderRadius: CORNER, borderWidth: 1 } });
