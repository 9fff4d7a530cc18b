import { originOf, placedTicks, type Span, titleFrom } from "./axis";
import { labelWidth, type SvgCanvas } from "./svg-canvas";

export const AXIS_HEIGHT = 36;

interface BottomAxis {
  readonly span: Span;
  readonly pixels: Span;
  readonly y: number;
  readonly title: string;
  readonly origin?: number;
  readonly smallestStep?: number;
}

interface PlacedTick {
  readonly label: string;
  readonly x: number;
  /** An outer label slides inwards, to stay on the canvas. */
  readonly labelX: number;
}

export function horizontalTicks(
  canvas: SvgCanvas,
  { span, pixels, origin = originOf(span), smallestStep }: Omit<BottomAxis, "y" | "title">,
): PlacedTick[] {
  const room = (label: string): number => 1.25 * labelWidth(label) + 10;
  return placedTicks({ span, pixels, origin }, { room, smallestStep }).map(
    ({ label, pixel: x }) => {
      const half = labelWidth(label) / 2;
      return { label, x, labelX: Math.min(Math.max(x, half), canvas.width - half) };
    },
  );
}

/** Takes AXIS_HEIGHT pixels below `y`. */
export function drawBottomAxis(canvas: SvgCanvas, axis: BottomAxis): void {
  const { span, pixels, y, title, origin = originOf(span) } = axis;
  canvas.line([pixels[0], y], [pixels[1], y], { stroke: "secondary" });
  for (const { label, x, labelX } of horizontalTicks(canvas, axis)) {
    canvas.line([x, y], [x, y + 4], { stroke: "secondary" });
    canvas.label([labelX, y + 16], label, { anchor: "middle", font: "mono" });
  }
  canvas.label([(pixels[0] + pixels[1]) / 2, y + 32], titleFrom(title, origin), {
    anchor: "middle",
  });
}
