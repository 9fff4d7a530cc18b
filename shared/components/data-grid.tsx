import { memo, type ReactElement, useMemo, useState } from "react";
import { Animated, Platform, StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { useMeasuredWidth } from "../hooks/use-measured-width";
import { type Ink, useColors } from "../theme/colors";
import { layout } from "../theme/measures";
import { CELL_GAP, columnWidths, fittedWidths, isFigure } from "./grid-columns";
import { voices, Words } from "./words";

export interface GridContent {
  readonly caption: string;
  readonly columns: readonly string[];
  /** The last cell of a short row spans the columns that are left. */
  readonly rows: readonly (readonly string[])[];
}

const VERDICT_INK = new Map<string, Ink>([
  ["Accept", "good"],
  ["Reject", "bad"],
]);

interface RowProps {
  readonly cells: readonly string[];
  readonly widths: readonly number[];
  readonly scroll: Animated.Value;
  readonly isHead?: boolean;
}

function Row({ cells: [label, ...cells], widths, scroll, isHead }: RowProps): ReactElement {
  const colors = useColors();
  const pinned = {
    width: widths[0],
    backgroundColor: colors.card,
    transform: [{ translateX: scroll }],
  };
  const cell = (text: string, i: number): ReactElement => {
    const spanned = widths.slice(i + 1, i + 1 < cells.length ? i + 2 : undefined);
    const verdict = isHead ? undefined : VERDICT_INK.get(text);
    const voice = isHead || verdict ? voices.tag : voices[isFigure(text) ? "cell" : "small"];
    const own = {
      width: spanned.reduce((sum, width) => sum + width),
      flexGrow: spanned.length,
      color: colors[verdict ?? "text"],
    };
    return (
      <Text key={i} role={isHead ? "columnheader" : "cell"} style={[voice, styles.cell, own]}>
        {text}
      </Text>
    );
  };
  return (
    <View
      role="row"
      style={[styles.row, isHead && { borderBottomWidth: 1, borderColor: colors.border }]}
    >
      <Animated.View role={isHead ? "columnheader" : "rowheader"} style={[styles.label, pinned]}>
        <Words voice={isHead ? "tag" : "small"} ink={isHead ? "text" : "secondary"}>
          {label}
        </Words>
      </Animated.View>
      {cells.map(cell)}
    </View>
  );
}

const sameList = <T,>(a: readonly T[], b: readonly T[]): boolean =>
  a.length === b.length && a.every((item, i) => item === b[i]);

// A change of setting rebuilds a whole report, though most of its rows stay as they were.
const StableRow = memo(Row, (a, b) => sameList(a.cells, b.cells) && sameList(a.widths, b.widths));

/** Scrolls sideways when it is too wide; the first column stays in view. */
export function DataGrid({ caption, columns, rows }: GridContent): ReactElement {
  const [available, onLayout] = useMeasuredWidth();
  const [scroll] = useState(() => new Animated.Value(0));
  const { fontScale } = useWindowDimensions();
  const natural = useMemo(() => columnWidths(columns, rows, fontScale), [columns, rows, fontScale]);
  const overflows = available > 0 && natural.reduce((sum, width) => sum + width) > available;
  const widths = fittedWidths(natural, available);
  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scroll } } }], {
        useNativeDriver: Platform.OS !== "web",
      }),
    [scroll],
  );
  return (
    <View onLayout={onLayout} style={layout.tight}>
      {caption !== "" && <Words voice="strong">{caption}</Words>}
      {overflows && (
        <Words voice="tag" ink="accentText" style={{ textAlign: "right" }}>
          Scroll for more columns →
        </Words>
      )}
      <Animated.ScrollView
        horizontal
        tabIndex={overflows ? 0 : undefined}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={onScroll}
        contentContainerStyle={styles.grow}
      >
        <View role="table" aria-label={caption || undefined} style={styles.grow}>
          <StableRow isHead cells={columns} widths={widths} scroll={scroll} />
          {rows.map((cells, i) => (
            <StableRow key={i} cells={cells} widths={widths} scroll={scroll} />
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
  cell: { paddingVertical: 5, paddingLeft: CELL_GAP - 2, textAlign: "right" },
});
