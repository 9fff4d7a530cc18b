import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text, type ViewStyle } from "react-native";

import { textVariants } from "@/shared/components/themed-text";
import { type ColorName, useColors } from "@/shared/theme/colors";
import { MONO_ADVANCE, TOUCH_TARGET } from "@/shared/theme/sizes";

import { CELL_PADDING } from "./grid-window";

const DIGIT = textVariants.cell.fontSize * MONO_ADVANCE;
const LETTER = 8.5;
const MOST_LETTERS = 16;

export interface GridCell {
  readonly text: string;
  /** A second line, for a heading. */
  readonly note?: string;
  /** Said in place of the text. */
  readonly spoken?: string;
  /** A figure is monospaced, at the right, and shown whole or not at all. */
  readonly kind?: "figure" | "heading";
  readonly color?: ColorName;
  readonly isStruck?: boolean;
}

export function cellWidth({ text, note = "", kind }: GridCell, fontScale: number): number {
  const ofWords = (words: string): number => Math.min(words.length, MOST_LETTERS) * LETTER;
  const ofText = kind === "figure" ? text.length * DIGIT : ofWords(text);
  const width = Math.ceil(Math.max(ofText, ofWords(note)) * fontScale) + 2 * CELL_PADDING + 2;
  return Math.max(TOUCH_TARGET, width);
}

interface CellViewProps {
  readonly cell: GridCell;
  readonly frame: ViewStyle;
  /** The side that lies out of view. */
  readonly cut?: "left" | "right";
  readonly onPress?: () => void;
}

const VARIANTS = {
  figure: [textVariants.cell, { textAlign: "right" as const }],
  heading: textVariants.tag,
  words: textVariants.small,
};

/** Part of a figure reads as another number, so a mark stands at the side that is in view. */
function CutMark({ cut }: Pick<CellViewProps, "cut">): ReactElement {
  const { secondary: color } = useColors();
  const textAlign = cut === "left" ? "right" : "left";
  return <Text style={[textVariants.cell, { color, textAlign }]}>…</Text>;
}

export function CellView({ cell, frame, cut, onPress }: CellViewProps): ReactElement {
  const colors = useColors();
  const { text, note, spoken, kind, color = "text", isStruck } = cell;
  return (
    <Pressable
      {...(onPress ? { role: "button", "aria-label": spoken ?? text, onPress } : { tabIndex: -1 })}
      style={({ pressed }) => [
        styles.cell,
        frame,
        { borderColor: colors.border },
        pressed && onPress && { backgroundColor: colors.accentTint },
      ]}
    >
      {kind === "figure" && cut ? (
        <CutMark cut={cut} />
      ) : (
        <Text
          numberOfLines={1}
          style={[VARIANTS[kind ?? "words"], { color: colors[color] }, isStruck && styles.struck]}
        >
          {text}
        </Text>
      )}
      {note !== undefined && (
        <Text numberOfLines={1} style={[textVariants.small, { color: colors.secondary }]}>
          {note}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    position: "absolute",
    justifyContent: "center",
    paddingHorizontal: CELL_PADDING,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
  struck: { textDecorationLine: "line-through" },
});
