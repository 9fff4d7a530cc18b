import { linearScale, roundTicks, type Span } from "./axis";
import { labelWidth, type SvgCanvas } from "./svg-canvas";

export const AXIS_HEIGHT = 36;

interface BottomAxis {
  readonly span: Span;
  readonly pixels: Span;
  readonly y: number;
  readonly title: string;
  readonly smallestStep?: number;
}

/** Takes AXIS_HEIGHT pixels below `y`. */
export function drawBottomAxis(canvas: SvgCanvas, axis: BottomAxis): void {
  const { span, pixels, y, title, smallestStep } = axis;
  const scale = linearScale(span, pixels);
  // The extra room lets an outer label slide inwards without meeting its neighbour.
  const room = (label: string): number => 1.25 * labelWidth(label) + 10;
  canvas.line([pixels[0], y], [pixels[1], y], { stroke: "secondary" });
  for (const { value, label } of roundTicks(span, pixels[1] - pixels[0], { room, smallestStep })) {
    const x = scale(value);
    const half = labelWidth(label) / 2;
    canvas.line([x, y], [x, y + 4], { stroke: "secondary" });
    canvas.label([Math.min(Math.max(x, half), canvas.width - half), y + 16], label, {
      anchor: "middle",
      font: "mono",
    });
  }
  canvas.label([(pixels[0] + pixels[1]) / 2, y + 32], title, { anchor: "middle" });
}
