import { shorten } from "@/domain/shorten";

import { type Chart, type ChartTheme, SvgCanvas } from "./svg-canvas";

const IMAGE_WIDTH = 400;
const IMAGE_MARGIN = 16;
const TITLE_HEIGHT = 28;
const LONGEST_TITLE = 60;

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

/** The chart as a picture of its own, with a title and a white ground. */
export function chartImage(chart: Chart, title: string): string {
  const [, height, shapes] =
    /height="([\d.]+)"[^>]*>([^]*)<\/svg>$/.exec(chart.draw(IMAGE_WIDTH, PRINT_THEME)) ?? [];
  const canvas = new SvgCanvas(IMAGE_WIDTH + 2 * IMAGE_MARGIN, PRINT_THEME);
  const total = Number(height) + TITLE_HEIGHT + 2 * IMAGE_MARGIN;
  canvas.path(`M0 0H${canvas.width}V${total}H0z`, { fill: "card" });
  canvas.label([IMAGE_MARGIN, IMAGE_MARGIN + 10], shorten(title, LONGEST_TITLE), { color: "text" });
  canvas.place([IMAGE_MARGIN, IMAGE_MARGIN + TITLE_HEIGHT], shapes);
  return canvas.toSvg(total);
}
