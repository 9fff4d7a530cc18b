import { showBrief, showLevel } from "@/domain/numbers/display";

import { linearScale, originOf, type Scale, type Span } from "./axis";
import { AXIS_HEIGHT, drawBottomAxis, horizontalTicks } from "./bottom-axis";
import { dotLifts, type IntervalPlot, intervalSpans, type Spread } from "./interval-layout";
import { type Chart, labelWidth, SvgCanvas } from "./svg-canvas";

const DATA_TOP = 20;
const DATA_BASE = 50;
const ROW = 20;
const FUNNEL = 22;

function drawSpread(canvas: SvgCanvas, spread: Spread, scale: Scale): void {
  canvas.label([0, DATA_BASE - 2], "Data");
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

interface LevelPlace {
  readonly scale: Scale;
  readonly pixels: Span;
  readonly y: number;
}

function drawLevel(
  canvas: SvgCanvas,
  plot: IntervalPlot,
  { level, scale, pixels, y }: LevelPlace & { level: IntervalPlot["levels"][number] },
): void {
  const { confidence, lower, upper } = level;
  const chosen = confidence === plot.confidence;
  const [from, to] = [
    lower === null ? pixels[0] : scale(lower),
    upper === null ? pixels[1] : scale(upper),
  ];
  const stroke = chosen ? "accent" : "secondary";
  const start = lower === null ? `M${from + 7} ${y - 6}l-7 6l7 6` : `M${from} ${y - 6}v12`;
  const end = upper === null ? `M${to - 7} ${y - 6}l7 6l-7 6` : `M${to} ${y - 6}v12`;
  canvas.label(
    [0, y + 4],
    showLevel(confidence),
    chosen ? { color: "accentText", font: "bold" } : {},
  );
  canvas.line([from + (lower === null ? 3 : 0), y], [to - (upper === null ? 3 : 0), y], {
    stroke,
    width: chosen ? 5 : 1.5,
  });
  canvas.path(start + end, { stroke, width: chosen ? 2 : 1.5 });
  canvas.circle([scale(plot.estimate), y], chosen ? 4.5 : 3, { fill: "card", stroke, width: 2 });
}

/** The data's own scale goes above it, with lines through it, so that the close-up's is not read for it. */
function drawDataScale(canvas: SvgCanvas, span: Span, pixels: Span): void {
  for (const { x, labelX, label } of horizontalTicks(canvas, { span, pixels })) {
    canvas.line([x, DATA_TOP - 5], [x, DATA_BASE], { stroke: "border" });
    canvas.label([labelX, 11], label, { anchor: "middle", font: "mono" });
  }
}

function drawIntervals(canvas: SvgCanvas, plot: IntervalPlot): string {
  const { data, levels } = plot;
  const spans = intervalSpans(plot);
  const top = data ? DATA_BASE + (spans.zoomed ? FUNNEL : 4) : 0;
  const axis = top + levels.length * ROW + 4;
  const pixels: Span = [
    8 + Math.max(28, ...levels.map(({ confidence }) => labelWidth(showLevel(confidence)))),
    canvas.width - 2,
  ];
  const onData = linearScale(spans.data, pixels);
  if (spans.zoomed) {
    const [from, to] = spans.intervals.map(onData);
    drawDataScale(canvas, spans.data, pixels);
    canvas.path(`M${from} ${DATA_BASE}H${to}L${pixels[1]} ${top}V${axis}H${pixels[0]}V${top}z`, {
      fill: "accentTint",
      opacity: 0.55,
      stroke: "border",
    });
  }
  if (data) {
    canvas.line([pixels[0], DATA_BASE], [pixels[1], DATA_BASE], {
      stroke: spans.zoomed ? "secondary" : "border",
    });
    drawSpread(canvas, data, onData);
  }
  const scale = linearScale(spans.intervals, pixels);
  levels.forEach((level, i) =>
    drawLevel(canvas, plot, { level, scale, pixels, y: top + (i + 0.5) * ROW }),
  );
  // The data's scale has no title of its own, so where it needs an origin, this axis names it.
  const origin = originOf(spans.data) || originOf(spans.intervals);
  drawBottomAxis(canvas, {
    span: spans.intervals,
    pixels,
    y: axis,
    title: spans.zoomed && origin === 0 ? `${plot.title}, close up` : plot.title,
    origin,
  });
  return canvas.toSvg(axis + AXIS_HEIGHT);
}

/** The intervals at each level, under the data. When they are narrow beside it, their axis is a close-up. */
export function intervalChart(plot: IntervalPlot): Chart {
  const [from, to] = intervalSpans(plot).intervals;
  const spoken = (limit: number | null): string =>
    limit === null ? "open" : showBrief(limit, (to - from) / 10);
  const levels = plot.levels.map(
    ({ confidence, lower, upper }) =>
      `${showLevel(confidence)} from ${spoken(lower)} to ${spoken(upper)}`,
  );
  return {
    summary: `${plot.title}: ${levels.join("; ")}.`,
    draw: (width, theme) => drawIntervals(new SvgCanvas(width, theme), plot),
  };
}
