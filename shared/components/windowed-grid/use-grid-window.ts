import { startTransition, useEffect, useMemo, useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

import { textVariants } from "@/shared/components/themed-text";
import { COLUMN_WIDTH, TOUCH_TARGET } from "@/shared/theme/sizes";

import { cellWidth, type GridCell } from "./grid-cell";
import {
  columnEdges,
  columnsInView,
  indexesOf,
  rowsInView,
  type IndexRange,
  widened,
} from "./grid-window";

const SPARE_ROWS = 10;
const SPARE_COLUMNS = 2;
/** Sooner, they would hold up the first frame. */
const SPARE_AFTER_MS = 200;
/** Of the window, until the grid has been measured. */
const LIKELY_HEIGHT = 0.7;

export interface GridSource {
  readonly headings: readonly GridCell[];
  readonly rowCount: number;
  readonly rowHeading: (row: number) => GridCell;
  readonly cellAt: (row: number, column: number) => GridCell;
}

export interface GridWindow {
  readonly rows: readonly number[];
  readonly columns: readonly number[];
  readonly whole: IndexRange;
  readonly edges: readonly number[];
  readonly rowHeight: number;
  readonly headHeight: number;
  readonly sideWidth: number;
  readonly onLayout: (event: LayoutChangeEvent) => void;
  readonly scrolledDown: (y: number) => void;
  readonly scrolledAcross: (x: number) => void;
}

/** What lies just out of view is drawn a moment after the rest. */
function useIsPastFirstFrame(): boolean {
  const [isPast, setPast] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setPast(true)), SPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return isPast;
}

/** The rows and columns to draw. A column widens to the widest cell that it has shown. */
export function useGridWindow(
  { headings, rowCount, rowHeading, cellAt }: GridSource,
  mostRows: number = Infinity,
): GridWindow {
  const { fontScale, ...screen } = useWindowDimensions();
  const [size, setSize] = useState({
    width: Math.min(screen.width, COLUMN_WIDTH),
    height: screen.height * LIKELY_HEIGHT,
  });
  const [top, setTop] = useState(0);
  const [left, setLeft] = useState(0);
  const [needed, setNeeded] = useState<Readonly<Partial<Record<string, number>>>>({});
  const spare = useIsPastFirstFrame() ? 1 : 0;

  const line = textVariants.cell.lineHeight * fontScale;
  const rowHeight = Math.max(TOUCH_TARGET, Math.ceil(line) + 8);
  const rows = indexesOf(
    widened(
      rowsInView(top, Math.min(size.height / rowHeight, mostRows), rowCount),
      spare * SPARE_ROWS,
      rowCount,
    ),
  );
  const sideWidth = [...rows, ...(rowCount > 0 ? [rowCount - 1] : [])].reduce(
    (widest, row) => Math.max(widest, cellWidth(rowHeading(row), fontScale)),
    TOUCH_TARGET,
  );
  const available = size.width - sideWidth;
  const edges = useMemo(() => {
    const widths = headings.map((one, c) => Math.max(cellWidth(one, fontScale), needed[c] ?? 0));
    return columnEdges(widths, available);
  }, [headings, needed, fontScale, available]);
  const { seen, whole } = columnsInView(edges, left, available);
  const columns = indexesOf(widened(seen, spare * SPARE_COLUMNS, headings.length));

  const grown = columns
    .map((c) => [c, Math.max(0, ...rows.map((row) => cellWidth(cellAt(row, c), fontScale)))])
    .filter(([c, width]) => width > (needed[c] ?? 0));
  if (grown.length > 0) {
    setNeeded({ ...needed, ...Object.fromEntries(grown) });
  }

  return {
    rows,
    columns,
    whole,
    edges,
    rowHeight,
    headHeight: Math.ceil(headings.some(({ note }) => note !== undefined) ? 2 * line : line) + 12,
    sideWidth,
    // A screen that is hidden has no size, and keeps its last.
    onLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout),
    scrolledDown: (y) => setTop(Math.floor(y / rowHeight)),
    scrolledAcross: setLeft,
  };
}
