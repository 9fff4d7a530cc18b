import { areaUpTo, polyline, sampled } from "./paths";

test("a curve has one point a pixel, from end to end", () => {
  expect(sampled((x) => 2 * x, [1, 3], 3)).toEqual([
    [1, 2],
    [2, 4],
    [3, 6],
  ]);
});

test("an infinite height stops at the top", () => {
  expect(
    polyline(
      [
        [0, Infinity],
        [1, 2],
      ],
      { toX: (x) => x, toY: (y) => 10 - y, top: 5 },
    ),
  ).toBe("M0.0 5.0L1.0 8.0");
});

test("only the area to the left of the limit is shaded", () => {
  const points = [
    [0, 1],
    [1, 2],
    [2, 1],
  ];
  expect(areaUpTo(points, 1)).toEqual([
    [0, 0],
    [0, 1],
    [1, 2],
    [1, 0],
  ]);
  expect(areaUpTo(points, -1)).toEqual([]);
});
