import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { inkOf, type Tone, useColors } from "../theme/colors";
import { CORNER, layout } from "../theme/measures";
import { Glyph, type GlyphName } from "./glyph";
import { Words } from "./words";

const ICONS: Record<Tone, GlyphName> = {
  accent: "information-outline",
  good: "check-circle-outline",
  bad: "alert-circle-outline",
  caution: "alert-outline",
};

interface Props {
  readonly tone: Tone;
  /** Without text there is no banner. */
  readonly text: string | null | undefined;
}

export function Banner({ tone, text }: Props): ReactElement | null {
  const colors = useColors();
  if (!text) return null;
  return (
    <View
      accessible
      role={tone === "bad" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Glyph name={ICONS[tone]} ink={inkOf(tone)} size={18} />
      <Words voice="small" ink={inkOf(tone)} style={layout.fill}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: 8, padding: 12, borderRadius: CORNER },
});
