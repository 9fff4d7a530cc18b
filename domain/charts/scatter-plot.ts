import { z } from "zod";

import { counted } from "@/domain/numbers/display";
import { shorten } from "@/domain/shorten";
import { sumOf } from "@/math";

import { linearScale, padded, type Span } from "./axis";
import type { PlotData } from "./plot-data";

/** A dot's place is stored in these steps of each variable's range: finer than a pixel. */
const STEPS = 1000;
const MOST_UNMERGED = 1000;
const MERGED_GRID = [40, 22];
const LONGEST_TITLE = 26;

const spanSchema = z.tuple([z.number(), z.number()]);
const axisSchema = z.object({ title: z.string(), span: spanSchema });

export const scatterPlotSchema = z.object({
  kind: z.literal("scatter"),
  x: axisSchema,
  y: axisSchema,
  /** Each is its steps along x and along y, and how many points it stands for. */
  dots: z.array(z.tuple([z.number(), z.number(), z.number()])),
  /** The line's heights at both ends of x. */
  line: spanSchema,
});

export type ScatterSpec = z.infer<typeof scatterPlotSchema>;

interface Values {
  readonly values: readonly number[];
  readonly min: number;
  readonly max: number;
}

/**
 * Of many points, those in one cell of a grid become one dot, at the place of the first. No cell
 * is dropped, so a stray point stays, and the lowest and highest on each axis keep their own dots.
 */
export function scatterDots(x: Values, y: Values): ScatterSpec["dots"] {
  const [xs, ys, left, bottom] = [x.values, y.values, x.min, y.min];
  const [width, height, n] = [x.max - left, y.max - bottom, xs.length];
  const dotAt = (i: number): ScatterSpec["dots"][number] => [
    Math.round(((xs[i] - left) / width) * STEPS),
    Math.round(((ys[i] - bottom) / height) * STEPS),
    1,
  ];
  const [columns, rows] = n > MOST_UNMERGED ? MERGED_GRID : [STEPS, STEPS];
  const ends = [xs.indexOf(left), xs.indexOf(x.max), ys.indexOf(bottom), ys.indexOf(y.max)];
  const [a, b, c, d] = n > MOST_UNMERGED ? ends : [-1, -1, -1, -1];
  const dots: ScatterSpec["dots"] = [];
  const dotOfCell = new Uint16Array((columns + 1) * (rows + 1));
  for (let i = 0; i < n; i++) {
    const across = (((xs[i] - left) / width) * columns) | 0;
    const cell = across * (rows + 1) + ((((ys[i] - bottom) / height) * rows) | 0);
    if (i === a || i === b || i === c || i === d) {
      dots.push(dotAt(i));
    } else if (dotOfCell[cell] > 0) {
      dots[dotOfCell[cell] - 1][2]++;
    } else {
      dotOfCell[cell] = dots.push(dotAt(i));
    }
  }
  return dots;
}

export function scatterPlot({ x, y, dots, line }: ScatterSpec): PlotData {
  const counts = dots.map(([, , count]) => count);
  const [n, most] = [sumOf(counts), Math.max(...counts)];
  const [toX, toY] = [x, y].map(({ span }) => linearScale([0, STEPS], span));
  const radii: Span =
    dots.length > 200 ? [1.2, most > 1 ? 3.2 : 1.2] : [2.5, Math.min(8, 2.5 * Math.sqrt(most))];
  const radius = linearScale([1, Math.sqrt(most)], radii);
  const [bottom, top] = padded([Math.min(y.span[0], ...line), Math.max(y.span[1], ...line)], 0.06);
  const trend = line[0] === line[1] ? "is level" : line[0] < line[1] ? "rises" : "falls";
  return {
    summary: `Scatter plot of ${y.title} against ${x.title}, ${counted(n, "point")}. The line ${trend}.`,
    span: padded(x.span, 0.04),
    bottom,
    top,
    xTitle: shorten(x.title, LONGEST_TITLE),
    yTitle: shorten(y.title, LONGEST_TITLE),
    dots: dots.map(([across, up, count]) => [toX(across), toY(up), radius(Math.sqrt(count))]),
    series: [
      {
        label: most > 1 ? "Larger: more points" : "Points",
        color: "accent",
        isScatter: true,
        shape: [],
      },
      { label: "Least-squares line", color: "text", shape: linearScale(x.span, line) },
    ],
  };
}
