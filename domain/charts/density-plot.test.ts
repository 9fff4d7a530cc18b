import { densityPlot } from "./density-plot";
import { plotChart } from "./plot-chart";
import { PRINT_THEME } from "./print-theme";

const BINOMIAL = { kind: "binomial", trials: 10, p: 0.25 };

test.each([
  { kind: "chiSquare", df: 1 },
  { kind: "chiSquare", df: 1e15 },
  { kind: "t", df: 1 },
  { kind: "f", df1: 1, df2: 1 },
  { kind: "f", df1: 1e9, df2: 1e9 },
  { kind: "binomial", trials: 1e9, p: 0.5 },
  { kind: "geometric", p: 1e-9 },
])("the curve of %j fills its frame", (distribution) => {
  const {
    span: [from, to],
    top,
    series,
  } = densityPlot(distribution, [[-Infinity, 1]]);
  const tall = Array.from({ length: 100 }, (_, i) =>
    series[0].shape(from + ((to - from) * (i + 0.5)) / 100),
  ).filter((y) => y > top / 4);
  expect(tall.length).toBeGreaterThan(3);
});

test("the frame widens to show both tails, and the summary names them", () => {
  const { span, summary } = densityPlot({ kind: "t", df: 30 }, [
    [-Infinity, -5.5],
    [5.5, Infinity],
  ]);
  expect(span[0]).toBeLessThan(-5.5);
  expect(span[1]).toBeGreaterThan(5.5);
  expect(summary).toBe("The Student t density, shaded up to -5.5 and from 5.5 up.");
});

test.each([
  [[2, 4], 3],
  [[3, 3], 1],
  [[-Infinity, 3], 4],
  [[3.5, Infinity], 7],
])("of 11 bars, %j fills %i", (range, filled) => {
  const svg = plotChart(densityPlot(BINOMIAL, [range])).draw(300, PRINT_THEME);
  const bars = (paint) =>
    new RegExp(`<path d="([^"]*)"[^>]*${paint}`).exec(svg)[1].split("M").length - 1;
  expect([bars('stroke-width="0.75"'), bars("fill-opacity")]).toEqual([11, filled]);
});
