import { type ReactElement, useState } from "react";
import { Dimensions, Pressable, StyleSheet, Text } from "react-native";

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
  readonly frame: { left: number; width: number; height: number; top?: number };
  /** The side that lies out of view. */
  readonly cut?: "left" | "right";
  readonly onPress?: () => void;
}

/** One Text and no more: a screen has some hundred cells, and a Pressable costs three times as much. */
export function CellView({ cell, frame, cut, onPress }: CellViewProps): ReactElement {
  const colors = useColors();
  const [isPressed, setPressed] = useState(false);
  const { text, spoken, kind, color = "text", isStruck } = cell;
  // Part of a figure reads as another number, so a mark stands at the side that is in view.
  const isCut = kind === "figure" && cut !== undefined;
  return (
    <Text
      numberOfLines={1}
      {...(onPress && {
        role: "button",
        "aria-label": spoken ?? text,
        onPress,
        onPressIn: () => setPressed(true),
        onPressOut: () => setPressed(false),
      })}
      style={[
        styles.cell,
        styles[kind ?? "words"],
        isCut ? cut === "right" && styles.atLeft : isStruck && styles.struck,
        isPressed && { backgroundColor: colors.accentTint },
        {
          ...frame,
          lineHeight: (frame.height - 1) / Dimensions.get("window").fontScale,
          color: colors[isCut ? "secondary" : color],
        },
      ]}
    >
      {isCut ? "…" : text}
    </Text>
  );
}

export function HeadingView({ cell, frame, onPress }: CellViewProps): ReactElement {
  const colors = useColors();
  const { text, note, spoken, color = "text" } = cell;
  return (
    <Pressable
      {...(onPress ? { role: "button", "aria-label": spoken ?? text, onPress } : { tabIndex: -1 })}
      style={({ pressed }) => [
        styles.cell,
        frame,
        { justifyContent: "center" },
        pressed && onPress && { backgroundColor: colors.accentTint },
      ]}
    >
      <Text numberOfLines={1} style={[styles.heading, { color: colors[color] }]}>
        {text}
      </Text>
      {note !== undefined && (
        <Text numberOfLines={1} style={[styles.words, { color: colors.secondary }]}>
          {note}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    position: "absolute",
    paddingHorizontal: CELL_PADDING,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    // One line for both themes, since a style that is not registered is slow on the web.
    borderColor: "rgba(125,140,165,0.22)",
  },
  figure: { ...textVariants.cell, textAlign: "right" },
  heading: textVariants.tag,
  words: { ...textVariants.small, textAlign: "left" },
  atLeft: { textAlign: "left" },
  struck: { textDecorationLine: "line-through" },
});
