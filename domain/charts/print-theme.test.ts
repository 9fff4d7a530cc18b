import { chartOf } from "./chart-spec";
import { chartImage } from "./print-theme";
import { qqPoints } from "./qq-plot";

test("a name stays text in a chart's image", () => {
  const svg = chartImage(chartOf({ kind: "scree", eigenvalues: [1.6, 0.4] }), "<b>x</b> & y");
  expect(svg).toContain(">&#60;b&#62;x&#60;/b&#62; &#38; y</text>");
  expect(svg.match(/<svg/g)).toHaveLength(1);
});

test("a Q-Q plot has R's normal scores, and of a long sample keeps both ends", () => {
  const sorted = (n) => ({ n, at: (rank) => rank });
  // qnorm(ppoints(3))
  expect(qqPoints(sorted(3))[0][0]).toBeCloseTo(-0.8694238, 6);
  const ranks = qqPoints(sorted(100_000)).map(([, value]) => value);
  expect([ranks[0], ranks.at(-1), ranks.length <= 120]).toEqual([0, 99_999, true]);
});

test("a long caption wraps inside the image, and loses nothing", () => {
  const caption = [
    `Excluded: ${"value 6 (28.9), ".repeat(9)}of ${"x".repeat(80)}`,
    "测".repeat(40),
  ];
  const svg = chartImage(chartOf({ kind: "scree", eigenvalues: [1.6, 0.4] }), "M", caption);
  const lines = [...svg.split("</g>")[1].matchAll(/ y="(\d+)"[^>]*>([^<]*)/g)];
  expect(lines.map(([, , text]) => text).join("")).toBe(caption.join(""));
  expect(Math.max(...lines.map(([, , text]) => text.replace(/测/g, "xx").length))).toBe(60);
  expect(Number(lines.at(-1)[1])).toBeLessThan(Number(/height="(\d+)"/.exec(svg)[1]));
});
