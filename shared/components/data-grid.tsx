import { memo, type ReactElement, useMemo, useState } from "react";
import { Animated, Platform, StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { useMeasuredWidth } from "@/shared/hooks/use-measured-width";
import { type ColorName, useColors } from "@/shared/theme/colors";
import { layout } from "@/shared/theme/sizes";

import { CELL_GAP, CELL_SIZE, columnWidths, fitGrid } from "./grid-columns";
import { textVariants, ThemedText } from "./themed-text";

export interface GridContent {
  readonly caption: string;
  readonly columns: readonly string[];
  /** The last cell of a short row spans the columns that are left. */
  readonly rows: readonly (readonly string[])[];
  /** For each cell: "figure", "accepted", "rejected", or else it is text. */
  readonly kinds: readonly (readonly string[])[];
}

const VERDICT_COLORS = new Map<string, ColorName>([
  ["accepted", "good"],
  ["rejected", "bad"],
]);

interface RowProps {
  readonly cells: readonly string[];
  readonly kinds?: readonly string[];
  readonly widths: readonly number[];
  /** Keeps the first cell in view; null in a table that does not scroll. */
  readonly scroll: Animated.Value | null;
  readonly scale: number;
  readonly isHead?: boolean;
}

function Row({
  cells: [label, ...cells],
  kinds = [],
  widths,
  scale,
  scroll,
  isHead,
}: RowProps): ReactElement {
  const colors = useColors();
  const Label = scroll ? Animated.Text : Text;
  const fontSize = CELL_SIZE * scale;
  const labelStyle = { fontSize, width: widths[0], color: isHead ? colors.text : colors.secondary };
  const pinned = scroll && { backgroundColor: colors.card, transform: [{ translateX: scroll }] };
  const cell = (text: string, i: number): ReactElement => {
    const spanned = widths.slice(i + 1, i + 1 < cells.length ? i + 2 : undefined);
    const verdict = VERDICT_COLORS.get(kinds[i + 1]);
    const variant =
      isHead || verdict
        ? textVariants.tag
        : textVariants[kinds[i + 1] === "figure" ? "cell" : "small"];
    const own = {
      fontSize,
      paddingLeft: (CELL_GAP - 4) * scale,
      width: spanned.reduce((sum, width) => sum + width),
      flexGrow: spanned.length,
      color: colors[verdict ?? "text"],
    };
    return (
      <Text key={i} role={isHead ? "columnheader" : "cell"} style={[variant, styles.cell, own]}>
        {text}
      </Text>
    );
  };
  return (
    <View
      role="row"
      style={[styles.row, isHead && { borderBottomWidth: 1, borderColor: colors.border }]}
    >
      <Label
        role={isHead ? "columnheader" : "rowheader"}
        style={[isHead ? textVariants.tag : textVariants.small, styles.label, labelStyle, pinned]}
      >
        {label}
      </Label>
      {cells.map(cell)}
    </View>
  );
}

const sameList = <T,>(a: readonly T[], b: readonly T[]): boolean =>
  a.length === b.length && a.every((item, i) => item === b[i]);

// A change of setting rebuilds a whole report, though most of its rows stay as they were.
const StableRow = memo(
  Row,
  (a, b) => sameList(a.cells, b.cells) && sameList(a.widths, b.widths) && a.scroll === b.scroll,
);

/** Scrolls sideways when it is too wide; the first column stays in view. */
export function DataGrid({ caption, columns, rows, kinds }: GridContent): ReactElement {
  const [available, onLayout] = useMeasuredWidth();
  const [scroll] = useState(() => new Animated.Value(0));
  const { fontScale } = useWindowDimensions();
  const natural = useMemo(() => columnWidths(columns, rows, fontScale), [columns, rows, fontScale]);
  const { widths, scale, scrolls } = fitGrid(natural, available, fontScale);
  const shape = { widths, scale, scroll: scrolls ? scroll : null };
  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scroll } } }], {
        useNativeDriver: Platform.OS !== "web",
      }),
    [scroll],
  );
  return (
    <View onLayout={onLayout} style={layout.tight}>
      {caption !== "" && <ThemedText variant="strong">{caption}</ThemedText>}
      {scrolls && (
        <ThemedText variant="tag" color="accentText" style={{ textAlign: "right" }}>
          Scroll for more columns →
        </ThemedText>
      )}
      <Animated.ScrollView
        horizontal
        tabIndex={scrolls ? 0 : undefined}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={onScroll}
        contentContainerStyle={styles.grow}
      >
        <View role="table" aria-label={caption || undefined} style={styles.grow}>
          <StableRow isHead cells={columns} {...shape} />
          {rows.map((cells, i) => (
            <StableRow key={i} cells={cells} kinds={kinds[i]} {...shape} />
          ))}
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: "row" },
  label: { flexGrow: 1, zIndex: 1, paddingVertical: 5, paddingRight: 4 },
  cell: { paddingVertical: 5, textAlign: "right" },
});
