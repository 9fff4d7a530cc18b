import { linearScale, originOf, placedTicks, type Span, titleFrom } from "./axis";
import { AXIS_HEIGHT, drawBottomAxis } from "./bottom-axis";
import {
  areaWithin,
  barOutlines,
  disc,
  polyline,
  type Point,
  type Projection,
  sampled,
} from "./paths";
import type { PlotData, Series } from "./plot-data";
import { type Chart, labelWidth, SvgCanvas } from "./svg-canvas";

const CEILING = 22;
const FLOOR = 154;
const LEGEND_LINE = 18;
const SWATCH = 22;
/** The screen puts its share button there. */
const SHARE_CORNER = 30;

function drawCountBars(
  canvas: SvgCanvas,
  { color, shape, shaded = [] }: Series,
  frame: Frame,
): void {
  const tops = typeof shape === "function" ? [] : shape;
  const outlines = (points: readonly Point[]): string =>
    points.map(([x, y]) => polyline(barOutlines([x - 0.4, x + 0.4], [y])[0], frame)).join("");
  const filled = tops.filter(([x]) => shaded.some(([from, to]) => x >= from && x <= to));
  canvas.path(outlines(filled), { fill: color, opacity: 0.6 });
  canvas.path(outlines(tops), { stroke: color, width: 0.75 });
}

function drawSeries(canvas: SvgCanvas, series: Series, frame: Frame): void {
  const { color, dash, shape, shaded = [] } = series;
  const { toX, toY, span } = frame;
  const pixels = Math.max(2, Math.floor(toX(span[1]) - toX(span[0])));
  const points = typeof shape === "function" ? sampled(shape, span, pixels) : shape;
  for (const range of shaded) {
    canvas.path(polyline(areaWithin(points, range), frame), { fill: color, opacity: 0.3 });
  }
  canvas.path(series.isScatter ? "" : polyline(points, frame), { stroke: color, width: 2, dash });
  if (points === shape) {
    points.forEach(([x, y]) =>
      canvas.circle([toX(x), toY(y)], points.length > 40 ? 2 : 3, { fill: color }),
    );
  }
}

interface Frame extends Projection {
  readonly span: Span;
}

/** Wraps at the canvas's width, and returns where it ends. */
function drawLegend(canvas: SvgCanvas, series: readonly Series[], top: number): number {
  let [x, y] = [0, top];
  for (const { label, color, dash, isScatter, isBars } of series) {
    const width = SWATCH + 6 + labelWidth(label);
    if (x === 0 || x + width > canvas.width - SHARE_CORNER) {
      [x, y] = [0, y + LEGEND_LINE];
    }
    if (isScatter) {
      canvas.circle([x + SWATCH - 4, y - 8], 3, { fill: color });
    } else if (isBars) {
      canvas.path(`M${x + SWATCH - 10} ${y - 13}h10v10h-10z`, { fill: color, opacity: 0.6 });
    } else {
      canvas.line([x, y - 8], [x + SWATCH, y - 8], { stroke: color, width: 2, dash });
    }
    canvas.label([x + SWATCH + 6, y - 4], label);
    x += width + 10;
  }
  return y;
}

function drawData(canvas: SvgCanvas, { bars, dots = [], series }: PlotData, frame: Frame): void {
  const { toX, toY } = frame;
  if (bars) {
    const outlines = barOutlines(bars.edges, bars.counts).map((bar) => polyline(bar, frame));
    canvas.path(outlines.join(""), { fill: "accentTint", stroke: "accent", width: 0.75 });
  }
  const discs = dots.map(([x, y, radius]) => disc([toX(x), toY(y)], radius));
  canvas.path(discs.join(""), { fill: "accent", opacity: 0.75 });
  series.forEach((one) => (one.isBars ? drawCountBars : drawSeries)(canvas, one, frame));
}

function drawMark(canvas: SvgCanvas, { mark }: PlotData, { toX, span }: Frame): void {
  if (mark !== undefined && mark >= span[0] && mark <= span[1]) {
    canvas.line([toX(mark), FLOOR], [toX(mark), CEILING], { stroke: "text", dash: "4 3" });
  }
}

function drawPlot(canvas: SvgCanvas, plot: PlotData): string {
  const { span, bottom = 0, top, whole = "", series } = plot;
  const origin = originOf([bottom, top]);
  const ticks = placedTicks(
    { span: [bottom, top], pixels: [FLOOR, CEILING], origin },
    { room: () => 24, smallestStep: whole.includes("y") ? 1 : 0 },
  );
  const left = Math.max(...ticks.map(({ label }) => labelWidth(label))) + 6;
  const pixels: Span = [left, canvas.width - 4];
  const toY = linearScale([bottom, top], [FLOOR, CEILING]);
  const frame = { span, top, toX: linearScale(span, pixels), toY };
  canvas.label([0, 10], titleFrom(plot.yTitle, origin));
  for (const { label, pixel } of ticks) {
    canvas.line([left, pixel], [pixels[1], pixel], { stroke: "border" });
    canvas.label([left - 5, pixel + 4], label, { anchor: "end", font: "mono" });
  }
  drawData(canvas, plot, frame);
  drawMark(canvas, plot, frame);
  drawBottomAxis(canvas, {
    span,
    pixels,
    y: FLOOR,
    title: plot.xTitle,
    smallestStep: whole.includes("x") ? 1 : 0,
  });
  return canvas.toSvg(drawLegend(canvas, series, FLOOR + AXIS_HEIGHT + 4));
}

export function plotChart(plot: PlotData): Chart {
  return {
    summary: plot.summary,
    draw: (width, theme) => drawPlot(new SvgCanvas(width, theme), plot),
  };
}
