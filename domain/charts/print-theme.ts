import { shorten } from "@/domain/shorten";

import { type Chart, type ChartTheme, labelWidth, SvgCanvas } from "./svg-canvas";

const IMAGE_WIDTH = 400;
const IMAGE_MARGIN = 16;
const TITLE_HEIGHT = 28;
const LONGEST_TITLE = 60;
const CAPTION_LINE = 16;

/** Dark on white, in fonts that every viewer has. It reads in black and white too. */
export const PRINT_THEME: ChartTheme = {
  colors: {
    text: "#000000",
    secondary: "#444C58",
    border: "#C9D1DB",
    card: "#FFFFFF",
    accent: "#065A77",
    accentText: "#065A77",
    accentTint: "#D3E6EE",
    secondAccent: "#3D3499",
    good: "#054F38",
    caution: "#6B440A",
  },
  fonts: { mono: "monospace", regular: "sans-serif", bold: "sans-serif" },
};

/** Past the alphabets, as in Chinese, a character is about twice as wide. */
function captionWidth(text: string): number {
  return labelWidth(text.replace(/[\u2e80-\ud7ff\uf900-\uffef]/g, "$&$&"));
}

const splitIfWide =
  (parts: RegExp) =>
  (text: string): string[] =>
    (captionWidth(text) > IMAGE_WIDTH && text.match(parts)) || [text];

/** Breaks between facts, else between words, else between letters. Nothing is cut off. */
function wrapped(text: string): string[] {
  const pieces = [text]
    .flatMap(splitIfWide(/[^]+?(?: · |$)/g))
    .flatMap(splitIfWide(/[^ ]+ ?/g))
    .flatMap(splitIfWide(/[^]/gu));
  const lines: string[] = [];
  for (const piece of pieces) {
    const last = lines.length - 1;
    if (last >= 0 && captionWidth(lines[last] + piece) <= IMAGE_WIDTH) {
      lines[last] += piece;
    } else {
      lines.push(piece);
    }
  }
  return lines;
}

/** The chart as a picture of its own, with a title, a caption's paragraphs and a white ground. */
export function chartImage(chart: Chart, title: string, caption: readonly string[] = []): string {
  const [, height, shapes] =
    /height="([\d.]+)"[^>]*>([^]*)<\/svg>$/.exec(chart.draw(IMAGE_WIDTH, PRINT_THEME)) ?? [];
  const canvas = new SvgCanvas(IMAGE_WIDTH + 2 * IMAGE_MARGIN, PRINT_THEME);
  const lines = caption.flatMap(wrapped);
  const chartEnd = IMAGE_MARGIN + TITLE_HEIGHT + Number(height);
  const total = chartEnd + lines.length * CAPTION_LINE + IMAGE_MARGIN;
  canvas.path(`M0 0H${canvas.width}V${total}H0z`, { fill: "card" });
  canvas.label([IMAGE_MARGIN, IMAGE_MARGIN + 10], shorten(title, LONGEST_TITLE), { color: "text" });
  canvas.place([IMAGE_MARGIN, IMAGE_MARGIN + TITLE_HEIGHT], shapes);
  lines.forEach((line, i) =>
    canvas.label([IMAGE_MARGIN, chartEnd + (i + 1) * CAPTION_LINE], line, { color: "text" }),
  );
  return canvas.toSvg(total);
}
