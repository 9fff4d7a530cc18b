import { seededRandom } from "@/testing/random";

import { heatMapChart, heatMapGrid, pairAt } from "./heat-map";
import { PRINT_THEME } from "./print-theme";
import { scatterDots } from "./scatter-plot";

const withRange = (values) => ({
  values,
  min: values.reduce((a, b) => Math.min(a, b)),
  max: values.reduce((a, b) => Math.max(a, b)),
});

test.each([1, 2, 3])(
  "100,000 points are stored small, with their extremes and a stray (seed %d)",
  (seed) => {
    const { normal } = seededRandom(seed);
    const xs = Array.from({ length: 100_000 }, () => normal());
    const ys = xs.map((x) => x + normal() / 3);
    [xs[77_777], ys[77_777]] = [2, -2];
    const [x, y] = [xs, ys].map(withRange);
    const dots = scatterDots(x, y);
    const steps = (axis, i) =>
      Math.round((1000 * (axis.values[i] - axis.min)) / (axis.max - axis.min));
    for (const i of [
      77_777,
      xs.indexOf(x.min),
      xs.indexOf(x.max),
      ys.indexOf(y.min),
      ys.indexOf(y.max),
    ]) {
      expect(dots).toContainEqual([steps(x, i), steps(y, i), 1]);
    }
    expect(dots.reduce((n, dot) => n + dot[2], 0)).toBe(100_000);
    expect(JSON.stringify(dots).length).toBeLessThan(10_000);
  },
);

test.each([2, 9, 30])(
  "a heat map of %d fits a small phone, and each cell leads to its pair",
  (k) => {
    const order = Array.from({ length: k }, (_, i) => k - 1 - i);
    const map = {
      varNames: order.map((i) => `<long name> ${i}`),
      values: order.map((i) => order.map((j) => (i === j ? 1 : (-1) ** (i + j) / 2))),
      blocks: [order.slice(0, 1), order.slice(1)],
    };
    const grid = heatMapGrid(map, 252);
    expect(grid.left + grid.side).toBeLessThanOrEqual(252);
    expect(pairAt(map, grid, [grid.cell * 1.5, 0])).toEqual([k - 2, k - 1]);
    expect(pairAt(map, grid, [-1, grid.side])).toEqual([k - 1, 0]);
    expect(heatMapChart(map).draw(252, PRINT_THEME)).not.toMatch(/NaN|<long/);
  },
);
