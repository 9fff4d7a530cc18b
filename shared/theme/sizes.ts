import { StyleSheet } from "react-native";

export const GUTTER = 20;
export const CORNER_RADIUS = 14;
export const PILL_RADIUS = 999;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;
export const COLUMN_WIDTH = 640;
/** The width of a character of IBM Plex Mono, as a share of its size. */
export const MONO_ADVANCE = 0.6;

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  /** For numbers only: it has no Greek letters. */
  mono: "IBMPlexMono_500Medium",
} as const;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  tight: { gap: 4 },
  stack: { gap: 12 },
  centred: { alignItems: "center", justifyContent: "center" },
  column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
});
