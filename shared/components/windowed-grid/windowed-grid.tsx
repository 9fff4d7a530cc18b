import {
  memo,
  type ReactElement,
  type RefObject,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";

import { region } from "@/shared/components/region";
import { useColors } from "@/shared/theme/colors";
import { layout } from "@/shared/theme/sizes";

import { CellView, type GridCell, HeadingView } from "./grid-cell";
import type { IndexRange } from "./grid-window";
import { type GridSource, type GridWindow, useGridWindow } from "./use-grid-window";

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface WindowedGridProps extends GridSource {
  readonly label: string;
  /** Gives the grid a height of its own, of at most so many rows. */
  readonly mostRows?: number;
  /** Each new object scrolls to its row. */
  readonly revealed?: { readonly row: number };
  /** Tells which columns are drawn, so that only those need be read. */
  readonly onDrawColumns?: (columns: IndexRange) => void;
  readonly onPressHeading?: (column: number) => void;
  /** Keep these two stable between renders, or every cell is drawn again. */
  readonly onPressRow?: (row: number) => void;
  readonly onPressCell?: (row: number, column: number) => void;
}

interface PlacedCellProps extends GridCell, Pick<WindowedGridProps, "onPressCell"> {
  readonly row: number;
  readonly column: number;
  readonly left: number;
  readonly width: number;
  readonly height: number;
  readonly cut?: "left" | "right";
}

const PlacedCell = memo(function PlacedCell(props: PlacedCellProps): ReactElement {
  const { row, column, left, width, height, cut, onPressCell, ...cell } = props;
  return (
    <CellView
      cell={cell}
      frame={{ top: row * height, left, width, height }}
      cut={cut}
      onPress={onPressCell && (() => onPressCell(row, column))}
    />
  );
});

function bodyCells({ cellAt, onPressCell }: WindowedGridProps, view: GridWindow): ReactElement[] {
  const { rows, columns, whole, edges, rowHeight } = view;
  return rows.flatMap((row) =>
    columns.map((c) => (
      <PlacedCell
        key={`${row} ${c}`}
        row={row}
        column={c}
        left={edges[c]}
        width={edges[c + 1] - edges[c]}
        height={rowHeight}
        cut={c < whole.first ? "left" : c >= whole.end ? "right" : undefined}
        {...cellAt(row, c)}
        onPressCell={onPressCell}
      />
    )),
  );
}

function useFollowingHead({ scrolledAcross }: GridWindow): {
  headShift: Animated.AnimatedMultiplication<number>;
  onScrollAcross: (event: ScrollEvent) => void;
} {
  const [across] = useState(() => new Animated.Value(0));
  const [headShift] = useState(() => Animated.multiply(across, -1));
  const onScrollAcross = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: across } } }], {
        useNativeDriver: Platform.OS !== "web",
        listener: ({ nativeEvent }: ScrollEvent) => scrolledAcross(nativeEvent.contentOffset.x),
      }),
    [across, scrolledAcross],
  );
  return { headShift, onScrollAcross };
}

function useRevealingScroller(
  { revealed }: WindowedGridProps,
  { rowHeight }: GridWindow,
): RefObject<ScrollView | null> {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (revealed) {
      scroller.current?.scrollTo({ y: Math.max(0, revealed.row - 2) * rowHeight, animated: false });
    }
  }, [revealed, rowHeight]);
  return scroller;
}

/**
 * A table of any size, of which only the cells in view are drawn. Its headings and row headings
 * stay in view. Without `mostRows` it fills its parent, which must have a height.
 */
export function WindowedGrid(props: WindowedGridProps): ReactElement {
  const { label, headings, rowCount, rowHeading, onPressHeading, onPressRow, onPressCell } = props;
  const colors = useColors();
  const view = useGridWindow(props, props.mostRows);
  const { rows, columns, edges, rowHeight, headHeight, sideWidth } = view;
  const [first, end, report] = [columns[0] ?? 0, (columns.at(-1) ?? -1) + 1, props.onDrawColumns];
  useEffect(() => report?.({ first, end }), [report, first, end]);
  const { headShift, onScrollAcross } = useFollowingHead(view);
  const scroller = useRevealingScroller(props, view);
  const ownHeight = props.mostRows && headHeight + Math.min(rowCount, props.mostRows) * rowHeight;
  const [width, height] = [edges[headings.length], rowCount * rowHeight];
  const frame = { backgroundColor: colors.inset, borderColor: colors.border };
  return (
    <View
      {...region(label)}
      style={[ownHeight ? { height: ownHeight + 1 } : layout.fill, styles.grid, frame]}
    >
      <View style={styles.across}>
        <View style={[styles.corner, frame, { width: sideWidth }]} />
        <View style={[layout.fill, styles.clipped]}>
          <Animated.View
            style={{ width, height: headHeight, transform: [{ translateX: headShift }] }}
          >
            {columns.map((c) => (
              <HeadingView
                key={c}
                cell={headings[c]}
                frame={{ left: edges[c], width: edges[c + 1] - edges[c], height: headHeight }}
                onPress={onPressHeading && (() => onPressHeading(c))}
              />
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        ref={scroller}
        nestedScrollEnabled
        style={layout.fill}
        scrollEventThrottle={16}
        onLayout={view.onLayout}
        onScroll={({ nativeEvent }) => view.scrolledDown(nativeEvent.contentOffset.y)}
        contentContainerStyle={[styles.across, { height }]}
      >
        <View style={{ width: sideWidth }}>
          {rows.map((row) => (
            <PlacedCell
              key={row}
              row={row}
              column={0}
              left={0}
              width={sideWidth}
              height={rowHeight}
              {...rowHeading(row)}
              onPressCell={onPressRow}
            />
          ))}
        </View>
        <Animated.ScrollView
          horizontal
          tabIndex={onPressCell ? undefined : 0}
          bounces={false}
          style={layout.fill}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={onScrollAcross}
        >
          <View style={{ width, height, backgroundColor: colors.card }}>
            {bodyCells(props, view)}
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Columns are placed by position, so a right-to-left phone must not mirror them.
  grid: { borderTopWidth: 1, ...Platform.select({ native: { direction: "ltr" as const } }) },
  across: { flexDirection: "row" },
  corner: { borderRightWidth: 1, borderBottomWidth: 1 },
  // A browser scrolls a hidden overflow to a focused heading, away from that heading's column.
  clipped: { overflow: Platform.select({ web: "clip" as "hidden", default: "hidden" }) },
});
