import { histogramPlot } from "./fit-plots";
import { plotChart } from "./plot-chart";

const histogram = {
  edges: [0, 2.5, 5, 7.5, 10],
  counts: [10, 10, 10, 10],
  fittedDensities: [
    { dist: "normal", params: [5, 2] },
    { dist: "uniform", params: [0, 10] },
    { dist: "exponential", params: [0.2] },
  ],
};

test("curves are scaled to the bars: n times the bin width times the density", () => {
  const [normal, uniform, exponential] = histogramPlot(histogram).series.map(({ shape }) => shape);
  expect(uniform(3)).toBeCloseTo(10, 12);
  expect(normal(5)).toBeCloseTo(100 / (2 * Math.sqrt(2 * Math.PI)), 12);
  expect(exponential(5)).toBeCloseTo(20 / Math.E, 12);
});

test("a curve as high as a bar is drawn at that bar's top", () => {
  const colors = new Proxy({}, { get: (_, name) => name });
  const svg = plotChart(histogramPlot(histogram)).draw(300, { colors, fonts: colors });
  const heights = (stroke) =>
    svg
      .match(new RegExp(`<path d="([^"]*)"[^>]*stroke="${stroke}"`))[1]
      .match(/ [\d.]+/g)
      .map(Number);
  expect(Math.min(...heights("good"))).toBe(Math.min(...heights("accent")));
});
