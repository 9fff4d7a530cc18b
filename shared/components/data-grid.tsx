import { memo, type ReactElement, useState } from "react";
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from "react-native";

import { useMeasuredWidth } from "../hooks/use-measured-width";
import { type Ink, useColors } from "../theme/colors";
import { layout } from "../theme/measures";
import { CELL_GAP, columnWidths, isFigure } from "./grid-columns";
import { Words } from "./words";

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
  const widthOf = (c: number): number =>
    c < cells.length ? widths[c] : widths.slice(c).reduce((sum, width) => sum + width);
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
      {cells.map((text, i) => (
        <Words
          key={i}
          role={isHead ? "columnheader" : "cell"}
          voice={isHead || VERDICT_INK.has(text) ? "tag" : isFigure(text) ? "cell" : "small"}
          ink={isHead ? "text" : VERDICT_INK.get(text)}
          style={[styles.cell, { width: widthOf(i + 1) }]}
        >
          {text}
        </Words>
      ))}
    </View>
  );
}

/** Scrolls sideways when it is too wide; the first column stays in view. */
export const DataGrid = memo(function DataGrid({
  caption,
  columns,
  rows,
}: GridContent): ReactElement {
  const [available, onLayout] = useMeasuredWidth();
  const [scroll] = useState(() => new Animated.Value(0));
  const natural = columnWidths(columns, rows, useWindowDimensions().fontScale);
  const total = natural.reduce((sum, width) => sum + width);
  const overflows = available > 0 && total > available;
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { x: scroll } } }], {
    useNativeDriver: Platform.OS !== "web",
  });
  return (
    <View onLayout={onLayout} style={layout.tight}>
      {caption !== "" && <Words voice="strong">{caption}</Words>}
      <Animated.ScrollView
        horizontal
        tabIndex={overflows ? 0 : undefined}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={onScroll}
        contentContainerStyle={styles.grow}
      >
        <View role="table" aria-label={caption || undefined} style={styles.grow}>
          <Row isHead cells={columns} widths={natural} scroll={scroll} />
          {rows.map((cells, i) => (
            <Row key={i} cells={cells} widths={natural} scroll={scroll} />
          ))}
        </View>
      </Animated.ScrollView>
      {overflows && (
        <Words voice="small" ink="secondary" style={{ textAlign: "right" }}>
          Scroll sideways for more →
        </Words>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: "row" },
  label: { flexGrow: 1, zIndex: 1, paddingVertical: 5, paddingRight: 4 },
  cell: { paddingVertical: 5, paddingLeft: CELL_GAP - 2, textAlign: "right" },
});
