import { z } from "zod";

import { showBrief, showLevel } from "@/domain/numbers/display";
import { shorten } from "@/domain/shorten";

import { linearScale, padded, type Scale, type Span } from "./axis";
import { AXIS_HEIGHT, drawBottomAxis, horizontalTicks } from "./bottom-axis";
import { dotLifts, intervalPlotSchema, type Spread } from "./interval-layout";
import { type Chart, labelWidth, SvgCanvas } from "./svg-canvas";

const ROW = 58;
const DATA_BASE = 34;
const DATA_HEIGHT = 18;
/** With more groups than this, the axis is too far below the first, so its scale is on top too. */
const ONE_SCALE_UP_TO = 6;

export const groupPlotSchema = z.object({
  kind: z.literal("groups"),
  title: z.string(),
  confidence: z.number(),
  groups: z.array(
    z.object({
      label: z.string(),
      data: intervalPlotSchema.shape.data.unwrap(),
      /** Null for a group of one. */
      interval: z.object({ mean: z.number(), lower: z.number(), upper: z.number() }).nullable(),
    }),
  ),
});

export type GroupPlot = z.infer<typeof groupPlotSchema>;

function spanOf({ groups }: GroupPlot): Span {
  const values = groups.flatMap(({ data, interval }) => [
    ...("dots" in data ? data.dots : data.edges),
    ...(interval ? [interval.lower, interval.upper] : []),
  ]);
  return padded([Math.min(...values), Math.max(...values)], 0.03);
}

/** One path for a whole group, since 30 groups would be over a thousand shapes. */
function dataPath(data: Spread, scale: Scale, base: number): string {
  if ("dots" in data) {
    const positions = data.dots.map(scale);
    return dotLifts(positions, 5.5, DATA_HEIGHT - 5)
      .map((lift, i) => `M${positions[i].toFixed(1)} ${(base - lift).toFixed(1)}`)
      .map((start) => `${start}a2.5 2.5 0 0 0 0 -5a2.5 2.5 0 0 0 0 5z`)
      .join("");
  }
  const edges = data.edges.map((edge) => scale(edge).toFixed(1));
  const tops = data.heights.map((share, i) => {
    const height = share === 0 ? 0 : Math.max(1.5, share * DATA_HEIGHT);
    return `V${(base - height).toFixed(1)}H${edges[i + 1]}`;
  });
  return `M${edges[0]} ${base}${tops.join("")}V${base}z`;
}

function drawGroups(canvas: SvgCanvas, plot: GroupPlot): string {
  const span = spanOf(plot);
  const pixels: Span = [2, canvas.width - 2];
  const scale = linearScale(span, pixels);
  const room = Math.floor(canvas.width / labelWidth("x") / 1.2);
  const top = plot.groups.length > ONE_SCALE_UP_TO ? 18 : 0;
  const axis = top + plot.groups.length * ROW + 4;
  for (const { x, labelX, label } of horizontalTicks(canvas, { span, pixels })) {
    canvas.line([x, top], [x, axis], { stroke: "border" });
    if (top > 0) {
      canvas.label([labelX, 11], label, { anchor: "middle", font: "mono" });
    }
  }
  plot.groups.forEach(({ label, data, interval }, i) => {
    const base = top + i * ROW + DATA_BASE;
    canvas.label([0, base - DATA_HEIGHT - 4], shorten(label, room), {
      font: "bold",
      color: "text",
    });
    canvas.path(dataPath(data, scale, base), { fill: "secondAccent", opacity: 0.6 });
    if (interval) {
      const [from, to, y] = [scale(interval.lower), scale(interval.upper), base + 7];
      canvas.path(`M${from} ${y - 5}v10m0 -5H${to}m0 -5v10`, { stroke: "accent", width: 2.5 });
      canvas.circle([scale(interval.mean), y], 3.5, { fill: "card", stroke: "accent", width: 2 });
    }
  });
  drawBottomAxis(canvas, { span, pixels, y: axis, title: shorten(plot.title, room - 12) });
  return canvas.toSvg(axis + AXIS_HEIGHT);
}

/** Each group's data, with the interval for its mean, on one axis. */
export function groupChart(plot: GroupPlot): Chart {
  const spoken = plot.groups.map(({ label, interval }) => {
    if (!interval) {
      return `${label} has one value`;
    }
    const { lower, upper } = interval;
    return `${label} from ${showBrief(lower, upper - lower)} to ${showBrief(upper, upper - lower)}`;
  });
  return {
    summary: `${plot.title}, ${showLevel(plot.confidence)} intervals: ${spoken.join("; ")}.`,
    draw: (width, theme) => drawGroups(new SvgCanvas(width, theme), plot),
  };
}
