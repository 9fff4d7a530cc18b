import type { Span } from "./axis";
import type { Point } from "./paths";
import type { ChartColor } from "./svg-canvas";

export type Curve = (x: number) => number;

export interface Series {
  readonly label: string;
  readonly color: ChartColor;
  readonly dash?: string;
  /** A function is drawn as a curve, and points as a line with dots. */
  readonly shape: Curve | readonly Point[];
  /** Its points are not joined. */
  readonly isScatter?: boolean;
  /** Its points, one unit of x apart, are the tops of bars. */
  readonly isBars?: boolean;
  /** The ranges of x in which the curve or the bars are filled. */
  readonly shaded?: readonly Span[];
}

/** A chart in the data's own units. `plotChart` turns it into pixels. */
export interface PlotData {
  readonly summary: string;
  readonly span: Span;
  /** 0 unless it is given. */
  readonly bottom?: number;
  readonly top: number;
  readonly xTitle: string;
  readonly yTitle: string;
  /** The axis that counts things, and so has whole ticks only. */
  readonly whole?: "x" | "y" | "xy";
  readonly bars?: { readonly edges: readonly number[]; readonly counts: readonly number[] };
  /** Under the series. The radius is in pixels. */
  readonly dots?: readonly (readonly [x: number, y: number, radius: number])[];
  readonly series: readonly Series[];
  /** An x at which a dashed upright line stands. */
  readonly mark?: number;
}

const PROBES = 60;

/** The left end is not probed, because a density can be infinite there. */
export function highestPoint(shape: Curve, [from, to]: PlotData["span"]): number {
  return Math.max(
    ...Array.from({ length: PROBES }, (_, i) => shape(from + ((to - from) * (i + 1)) / PROBES)),
  );
}
