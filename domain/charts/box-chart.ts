import { z } from "zod";

import { showBrief } from "@/domain/numbers/display";

import { linearScale, padded, type Span } from "./axis";
import { AXIS_HEIGHT, drawBottomAxis } from "./bottom-axis";
import { type Chart, SvgCanvas } from "./svg-canvas";

const MIDDLE = 22;
const HALF_BOX = 13;
const AXIS = 44;

export const boxPlotSchema = z.object({
  kind: z.literal("box"),
  q1: z.number(),
  median: z.number(),
  q3: z.number(),
  /** The ends of the whiskers. */
  low: z.number(),
  high: z.number(),
  outliers: z.array(z.number()),
});

type BoxSpec = z.infer<typeof boxPlotSchema>;

function drawBox(canvas: SvgCanvas, { q1, median, q3, low, high, outliers }: BoxSpec): string {
  const span = padded([Math.min(low, q1, ...outliers), Math.max(high, q3, ...outliers)], 0.04);
  const pixels: Span = [2, canvas.width - 2];
  const x = linearScale(span, pixels);
  const top = MIDDLE - HALF_BOX;
  canvas.path(`M${x(low)} ${MIDDLE - 7}v14m0 -7H${x(high)}m0 -7v14`, {
    stroke: "secondary",
    width: 1.5,
  });
  canvas.path(`M${x(q1)} ${top}H${x(q3)}v${2 * HALF_BOX}H${x(q1)}z`, { fill: "card" });
  canvas.path(`M${x(q1)} ${top}H${x(q3)}v${2 * HALF_BOX}H${x(q1)}z`, {
    fill: "accentTint",
    stroke: "accent",
    width: 1.5,
  });
  canvas.line([x(median), top], [x(median), top + 2 * HALF_BOX], { stroke: "text", width: 2.5 });
  outliers.forEach((value) =>
    canvas.circle([x(value), MIDDLE], 3, { stroke: "secondAccent", width: 1.5 }),
  );
  drawBottomAxis(canvas, { span, pixels, y: AXIS, title: "Value" });
  return canvas.toSvg(AXIS + AXIS_HEIGHT);
}

export function boxChart(plot: BoxSpec): Chart {
  const [low, q1, median, q3, high] = [plot.low, plot.q1, plot.median, plot.q3, plot.high].map(
    (value) => showBrief(value, plot.high - plot.low),
  );
  return {
    summary: `Box plot: whiskers from ${low} to ${high}, box from ${q1} to ${q3}, median ${median}${plot.outliers.length > 0 ? ", and values beyond the whiskers" : ""}.`,
    draw: (width, theme) => drawBox(new SvgCanvas(width, theme), plot),
  };
}
