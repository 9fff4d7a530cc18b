import { areaWithin, polyline, sampled } from "./paths";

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

test("an area is cut at the ends of its range, also between two points", () => {
  const points = [
    [0, 1],
    [1, 2],
    [2, 1],
  ];
  expect(areaWithin(points, [-Infinity, 1]).join(" ")).toBe("0,0 0,1 1,2 1,0");
  expect(areaWithin(points, [0.5, Infinity]).join(" ")).toBe("0.5,0 0.5,1.5 1,2 2,1 2,0");
  expect(areaWithin(points, [-Infinity, -1])).toEqual([]);
});
