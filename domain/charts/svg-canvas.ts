import { escapeMarkup } from "@/domain/escape-markup";

import type { Point } from "./paths";

export type ChartColor =
  | "text"
  | "secondary"
  | "border"
  | "card"
  | "accent"
  | "accentText"
  | "accentTint"
  | "secondAccent"
  | "good"
  | "caution";

type ChartFont = "mono" | "regular" | "bold";

export interface ChartTheme {
  readonly colors: Readonly<Record<ChartColor, string>>;
  readonly fonts: Readonly<Record<ChartFont, string>>;
}

/** A chart at any width and in any theme, as SVG. */
export interface Chart {
  /** Spoken in place of the picture. */
  readonly summary: string;
  readonly draw: (width: number, theme: ChartTheme) => string;
}

export interface Paint {
  readonly stroke?: ChartColor;
  readonly width?: number;
  readonly dash?: string;
  readonly fill?: ChartColor;
  readonly opacity?: number;
}

export interface LabelStyle {
  readonly anchor?: "start" | "middle" | "end";
  readonly font?: ChartFont;
  readonly color?: ChartColor;
}

const LABEL_SIZE = 11;

/** Exact for the monospaced font, and generous for the others. */
export function labelWidth(text: string): number {
  return text.length * LABEL_SIZE * 0.6;
}

const pixel = (value: number): number => Math.round(value * 100) / 100;

/** Collects shapes, in pixels, and gives them as one SVG picture. */
export class SvgCanvas {
  private shapes = "";

  constructor(
    readonly width: number,
    private readonly theme: ChartTheme,
  ) {}

  path(d: string, paint: Paint): void {
    this.shapes += d === "" ? "" : `<path d="${d}"${this.attributes(paint)}/>`;
  }

  line([x1, y1]: Point, [x2, y2]: Point, paint: Paint): void {
    this.path(`M${pixel(x1)} ${pixel(y1)}L${pixel(x2)} ${pixel(y2)}`, paint);
  }

  circle([x, y]: Point, radius: number, paint: Paint): void {
    this.shapes += `<circle cx="${pixel(x)}" cy="${pixel(y)}" r="${radius}"${this.attributes(paint)}/>`;
  }

  label([x, y]: Point, text: string, style: LabelStyle = {}): void {
    const { anchor = "start", font = "regular", color = "secondary" } = style;
    const { colors, fonts } = this.theme;
    this.shapes += `<text x="${pixel(x)}" y="${pixel(y)}" text-anchor="${anchor}" font-family="${fonts[font]}" font-size="${LABEL_SIZE}" fill="${colors[color]}">${escapeMarkup(text)}</text>`;
  }

  /** Adds shapes that another canvas drew, moved by this much. */
  place([x, y]: Point, shapes: string): void {
    this.shapes += `<g transform="translate(${x} ${y})">${shapes}</g>`;
  }

  toSvg(height: number): string {
    const { width } = this;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${this.shapes}</svg>`;
  }

  private attributes({ stroke, width = 1, dash, fill, opacity }: Paint): string {
    const { colors } = this.theme;
    return [
      ` fill="${fill ? colors[fill] : "none"}"`,
      opacity && ` fill-opacity="${opacity}"`,
      stroke && ` stroke="${colors[stroke]}" stroke-width="${width}" stroke-linejoin="round"`,
      dash && ` stroke-dasharray="${dash}"`,
    ]
      .filter(Boolean)
      .join("");
  }
}
