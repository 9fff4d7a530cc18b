import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { type ColorName, useColors } from "@/shared/theme/colors";

const GLYPHS = MaterialCommunityIcons.getRawGlyphMap();

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  readonly name: IconName;
  readonly color: ColorName;
  readonly size?: number;
}

/** The root has loaded the font, so the set's own component, which waits for it, is not needed. */
export function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  const paint = { fontSize: size, color: useColors()[color] };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, paint]}>
      {String.fromCodePoint(Number(GLYPHS[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: "none" },
});
