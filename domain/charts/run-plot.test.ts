import { draw, seededRandom } from "@/testing/random";

import { runPoints } from "./run-plot";

test("values keep their row numbers around gaps", () => {
  expect(runPoints([NaN, 5, NaN, 7, 6, NaN], 3)).toEqual([
    [2, 5],
    [4, 7],
    [5, 6],
  ]);
});

test("100,000 values become a few points in order, with the extremes", () => {
  const cells = draw(100_000, seededRandom(1).normal).fill(NaN, 2000, 5000);
  [cells[777], cells[99_999]] = [-50, 50];
  const points = runPoints(cells, 97_000);
  expect(points.length).toBeLessThanOrEqual(240);
  expect(points).toContainEqual([778, -50]);
  expect(points).toContainEqual([100_000, 50]);
  expect(
    points.every(([row, x], i) => x === cells[row - 1] && row > (points[i - 1]?.[0] ?? 0)),
  ).toBe(true);
});
