export const CELL_PADDING = 10;

/** From `first` up to, and without, `end`. */
export interface IndexRange {
  readonly first: number;
  readonly end: number;
}

export function indexesOf({ first, end }: IndexRange): number[] {
  return Array.from({ length: Math.max(0, end - first) }, (_, i) => first + i);
}

export function widened({ first, end }: IndexRange, margin: number, count: number): IndexRange {
  return { first: Math.max(0, first - margin), end: Math.min(count, end + margin) };
}

export function rowsInView(top: number, fitting: number, count: number): IndexRange {
  const first = Math.max(0, Math.min(top, count - Math.ceil(fitting)));
  return { first, end: first + Math.ceil(fitting) };
}

/** Where each column starts, and then where the last ends. Spare width is shared out. */
export function columnEdges(widths: readonly number[], available: number): number[] {
  const spare = Math.max(0, available - widths.reduce((sum, width) => sum + width, 0));
  const edges = [0];
  widths.forEach((width, c) => edges.push(edges[c] + width + spare / widths.length));
  return edges;
}

export interface ColumnsInView {
  readonly seen: IndexRange;
  /** Those whose text no edge cuts. If there is none, all that are seen. */
  readonly whole: IndexRange;
}

export function columnsInView(
  edges: readonly number[],
  scrolled: number,
  available: number,
): ColumnsInView {
  const count = edges.length - 1;
  const left = Math.max(0, Math.min(scrolled, edges[count] - available));
  const before = (x: number): number => edges.filter((edge) => edge < x).length;
  const seen = {
    first: Math.max(0, before(left + 1) - 1),
    end: Math.min(count, before(left + available)),
  };
  const whole = {
    first: before(left - CELL_PADDING),
    end: before(left + available + CELL_PADDING) - 1,
  };
  return { seen, whole: whole.first < whole.end ? whole : seen };
}
