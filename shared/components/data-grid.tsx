import { memo, type PropsWithChildren, type ReactElement, useDeferredValue, useState } from "react";
import { Animated, Platform, StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { useMeasuredWidth } from "@/shared/hooks/use-measured-width";
import { useColors } from "@/shared/theme/colors";
import { layout } from "@/shared/theme/sizes";

import { useCardContentWidth } from "./card";
import { CELL_GAP, CELL_SIZE, columnWidths, fitGrid } from "./grid-columns";
import { cellColor, type GridContent, isFigureKind, spokenRow } from "./grid-content";
import { StackedRows } from "./stacked-rows";
import { textVariants, ThemedText } from "./themed-text";

/** A table of up to this many columns is stacked, not scrolled, when it is too wide. */
const STACKED_UP_TO = 5;
/** A table with new columns draws this many rows at once, and the others a moment later. */
const FIRST_ROWS = 12;
/** Of a cell that takes its row's spare width, so as not to wrap. */
const ALL_SPARE = 100;

interface RowProps {
  readonly columns: readonly string[];
  readonly cells: readonly string[];
  readonly kinds?: readonly string[];
  readonly widths: readonly number[];
  /** Keeps the first cell in view; null in a table that does not scroll. */
  readonly scroll: Animated.Value | null;
  readonly scale: number;
  readonly isHead?: boolean;
}

function Row({
  columns,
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
  const labelStyle = {
    fontSize,
    width: widths[0],
    color: isHead ? colors.text : colors.secondary,
  };
  const pinned = scroll && { backgroundColor: colors.card, transform: [{ translateX: scroll }] };
  const cell = (text: string, i: number): ReactElement => {
    const spanned = widths.slice(i + 1, i + 1 < cells.length ? i + 2 : undefined);
    const isBold = isHead ?? kinds[i + 1] === "rejected";
    const variant = isBold
      ? textVariants.tag
      : textVariants[isFigureKind(kinds[i + 1]) ? "cell" : "small"];
    const own = {
      fontSize,
      paddingLeft: (CELL_GAP - 4) * scale,
      width: spanned.reduce((sum, width) => sum + width),
      flexGrow: columns.length === 2 && kinds[1] === "accepted" ? ALL_SPARE : spanned.length,
      color: colors[cellColor(kinds[i + 1])],
      backgroundColor: kinds[i + 1] === "large" ? colors.accentTint : undefined,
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
      {...(!isHead && spokenRow(columns, [label, ...cells]))}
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

const rowContent = ({ cells, kinds, columns, widths }: RowProps): string =>
  JSON.stringify([cells, kinds, columns, widths]);

// A change of setting rebuilds a whole report, though most of its tables and rows stay as they were.
const StableRow = memo(Row, (a, b) => rowContent(a) === rowContent(b) && a.scroll === b.scroll);

interface SidewaysProps extends PropsWithChildren {
  readonly scroll: Animated.Value;
}

function Sideways({ scroll, children }: SidewaysProps): ReactElement {
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { x: scroll } } }], {
    useNativeDriver: Platform.OS !== "web",
  });
  return (
    <>
      <ThemedText variant="tag" color="accentText" style={{ textAlign: "right" }}>
        Scroll for more columns →
      </ThemedText>
      <Animated.ScrollView
        horizontal
        tabIndex={0}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={onScroll}
        contentContainerStyle={styles.grow}
      >
        {children}
      </Animated.ScrollView>
    </>
  );
}

interface DataGridProps extends GridContent {
  /** It is in a compact card. */
  readonly compact?: boolean;
}

function Grid({ caption, columns, rows, kinds, compact }: DataGridProps): ReactElement {
  const [available, onLayout] = useMeasuredWidth(useCardContentWidth(compact));
  const [scroll] = useState(() => new Animated.Value(0));
  const { fontScale } = useWindowDimensions();
  const natural = columnWidths(columns, rows, fontScale);
  const { widths, scale, scrolls } = fitGrid(natural, available, fontScale);
  const shape = { columns, widths, scale, scroll: scrolls ? scroll : null };
  const longColumns = rows.length > FIRST_ROWS ? columns.length : 0;
  const isSettled = useDeferredValue(longColumns, 0) === longColumns;
  const heading = caption !== "" && <ThemedText variant="strong">{caption}</ThemedText>;
  if (scrolls && columns.length <= STACKED_UP_TO && rows.length <= 12) {
    return (
      <View onLayout={onLayout} style={layout.tight}>
        {heading}
        <StackedRows caption={caption} columns={columns} rows={rows} kinds={kinds} />
      </View>
    );
  }
  const table = (
    <View role="table" aria-label={caption || undefined} style={styles.grow}>
      <StableRow isHead cells={columns} {...shape} />
      {rows.slice(0, isSettled ? undefined : FIRST_ROWS).map((cells, i) => (
        <StableRow key={i} cells={cells} kinds={kinds[i]} {...shape} />
      ))}
    </View>
  );
  return (
    <View onLayout={onLayout} style={layout.tight}>
      {heading}
      {scrolls ? <Sideways scroll={scroll}>{table}</Sideways> : table}
    </View>
  );
}

/** A wide table scrolls sideways; the first column stays in view. */
export const DataGrid = memo(Grid, (a, b) => JSON.stringify(a) === JSON.stringify(b));

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: "row" },
  label: { flexGrow: 1, zIndex: 1, paddingVertical: 5, paddingRight: 4 },
  cell: { paddingVertical: 5, textAlign: "right" },
});
