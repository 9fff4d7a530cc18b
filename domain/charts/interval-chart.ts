import { showBrief, showLevel } from "@/domain/numbers/display";
import { showLimits } from "@/domain/reports/mean-interval";
import type { MeanInterval, Summary } from "@/math";

import { linearScale, type Scale, type Span } from "./axis";
import { AXIS_HEIGHT, drawBottomAxis } from "./bottom-axis";
import { dotLifts, intervalSpans, type Spread } from "./interval-layout";
import { type Chart, SvgCanvas } from "./svg-canvas";

interface Level {
  readonly confidence: number;
  readonly interval: MeanInterval;
}

interface IntervalPlot {
  readonly summary: Summary;
  readonly spread: Spread;
  /** From the narrowest to the widest. */
  readonly levels: readonly Level[];
  readonly confidence: number;
}

const LEFT = 36;
const DATA_TOP = 16;
const DATA_BASE = 44;
const ROW = 20;

function rangeText({ min, max, sd }: Summary): string {
  return `Data from ${showBrief(min, sd)} to ${showBrief(max, sd)}`;
}

function drawSpread(canvas: SvgCanvas, spread: Spread, scale: Scale): void {
  if ("dots" in spread) {
    const positions = spread.dots.map(scale);
    const lifts = dotLifts(positions, 6.5, DATA_BASE - DATA_TOP - 7);
    positions.forEach((x, i) =>
      canvas.circle([x, DATA_BASE - 4 - lifts[i]], 3, { fill: "secondAccent" }),
    );
    return;
  }
  const bars = spread.heights.map((share, i) => {
    const height = share === 0 ? 0 : Math.max(2, share * (DATA_BASE - DATA_TOP));
    return `M${scale(spread.edges[i])} ${DATA_BASE}v${-height}H${scale(spread.edges[i + 1])}v${height}z`;
  });
  canvas.path(bars.join(""), { fill: "secondAccent", opacity: 0.6 });
}

function drawLevel(
  canvas: SvgCanvas,
  { confidence, interval }: Level,
  { chosen, scale, y }: { chosen: boolean; scale: Scale; y: number },
): void {
  const [from, to] = [scale(interval.lower), scale(interval.upper)];
  const stroke = chosen ? "accent" : "secondary";
  canvas.label(
    [0, y + 4],
    showLevel(confidence),
    chosen ? { color: "accentText", font: "bold" } : {},
  );
  canvas.line([from, y], [to, y], { stroke, width: chosen ? 5 : 1.5 });
  canvas.path(`M${from} ${y - 6}v12M${to} ${y - 6}v12`, { stroke, width: chosen ? 2 : 1.5 });
  canvas.circle([(from + to) / 2, y], chosen ? 4.5 : 3, { fill: "card", stroke, width: 2 });
}

function drawIntervals(canvas: SvgCanvas, plot: IntervalPlot): string {
  const { summary, spread, levels, confidence } = plot;
  const spans = intervalSpans(summary, levels[levels.length - 1].interval);
  const top = DATA_BASE + (spans.zoomed ? 20 : 4);
  const axis = top + levels.length * ROW + 4;
  const pixels: Span = [LEFT, canvas.width - 1];
  const onData = linearScale(spans.data, pixels);
  const scale = linearScale(spans.intervals, pixels);
  if (spans.zoomed) {
    const [from, to] = spans.intervals.map(onData);
    canvas.path(`M${from} ${DATA_BASE}H${to}L${pixels[1]} ${top}V${axis}H${LEFT}V${top}z`, {
      fill: "accentTint",
      opacity: 0.55,
    });
    canvas.path(`M${from - 0.75} ${DATA_TOP - 2}H${to + 0.75}V${DATA_BASE}H${from - 0.75}z`, {
      fill: "accent",
      opacity: 0.35,
    });
  }
  canvas.label([0, DATA_BASE - 2], "Data");
  canvas.label([0, 10], rangeText(summary));
  canvas.line([LEFT, DATA_BASE], [pixels[1], DATA_BASE], { stroke: "border" });
  drawSpread(canvas, spread, onData);
  levels.forEach((level, i) =>
    drawLevel(canvas, level, {
      chosen: level.confidence === confidence,
      scale,
      y: top + (i + 0.5) * ROW,
    }),
  );
  drawBottomAxis(canvas, {
    span: spans.intervals,
    pixels,
    y: axis,
    title: spans.zoomed ? "Value, close up on the mean" : "Value",
  });
  return canvas.toSvg(axis + AXIS_HEIGHT);
}

/** The three intervals under the data. When they are narrow beside it, their axis is a close-up. */
export function intervalChart(plot: IntervalPlot, decimals: number): Chart {
  const spoken = plot.levels.map(
    ({ confidence, interval }) => `${showLevel(confidence)} ${showLimits(interval, decimals)}`,
  );
  return {
    summary: `Intervals for the mean: ${spoken.join("; ")}. ${rangeText(plot.summary)}.`,
    draw: (width, theme) => drawIntervals(new SvgCanvas(width, theme), plot),
  };
}
