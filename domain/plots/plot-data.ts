interface Stroke {
  readonly label: string;
  readonly color: "text" | "secondary" | "accent" | "secondAccent" | "good" | "caution";
  readonly dash?: string;
}

export interface Curve extends Stroke {
  readonly shape: (x: number) => number;
  readonly shadeUpTo?: number;
}

interface Dots extends Stroke {
  readonly shape: readonly (readonly [x: number, y: number])[];
}

/** A chart in the data's own units. The Plot component turns it into pixels. */
export interface PlotData {
  readonly summary: string;
  readonly span: readonly [from: number, to: number];
  readonly top: number;
  readonly xTitle: string;
  readonly yTitle: string;
  readonly whole?: "x" | "y";
  readonly bars?: { readonly edges: readonly number[]; readonly counts: readonly number[] };
  readonly series: readonly (Curve | Dots)[];
}

const PROBES = 60;

/** The left end is not probed, because a density can be infinite there. */
export function highestPoint(shape: Curve["shape"], [from, to]: PlotData["span"]): number {
  return Math.max(
    ...Array.from({ length: PROBES }, (_, i) => shape(from + ((to - from) * (i + 1)) / PROBES)),
  );
}
