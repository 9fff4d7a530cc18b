import * as fc from "fast-check";

import { assertProperty } from "@/testing/assertions";
import { draw, seededRandom } from "@/testing/random";

import { boxPlot, orderStatistics, quartiles } from "..";

const SHAPES = [
  ({ normal }) => normal(),
  ({ normal }) => Math.exp(3 * normal()),
  ({ normal }) => 1e15 + Math.round(9 * normal()),
  ({ normal }) => 5e-324 * Math.round(9 * normal()) + 0,
  ({ uniform }) => 10 ** (200 * uniform() - 100),
  ({ uniform }) => Math.ceil(4 * uniform()),
  ({ uniform }) => (uniform() < 0.9 ? 0 : uniform()),
  (_, i) => i,
  (_, i) => 1 - i,
  (_, i) => i % 2,
  () => 7,
];

const samples = fc
  .tuple(
    fc.constantFrom(...SHAPES),
    fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 150, max: 6000 })),
    fc.nat(),
  )
  .map(([shape, n, seed]) => {
    const random = seededRandom(seed);
    return draw(n, (i) => shape(random, i));
  });

const sortedCopy = (values) => [...values].sort((a, b) => a - b);

function plainQuartiles(values) {
  const sorted = sortedCopy(values);
  const [q1, median, q3] = [0.25, 0.5, 0.75].map((p) => {
    const place = (sorted.length - 1) * p;
    const [low, high] = [sorted[Math.floor(place)], sorted[Math.ceil(place)]];
    return low + (place % 1) * (high - low);
  });
  return { q1, median, q3 };
}

test("ranks, quartiles and the box plot agree with a plain sort, and leave the input alone", () => {
  assertProperty(
    fc.property(samples, fc.array(fc.nat(), { maxLength: 200, size: "max" }), (values, picks) => {
      Object.freeze(values);
      const sorted = sortedCopy(values);
      const ranks = picks.map((pick) => pick % values.length);
      expect(ranks.map(orderStatistics(values).at)).toEqual(ranks.map((rank) => sorted[rank]));

      const box = plainQuartiles(values);
      expect(quartiles(values)).toEqual(box);

      const isOut = (x) => Math.max(box.q1 - x, x - box.q3) > 1.5 * (box.q3 - box.q1);
      const [inside, beyond] = [sorted.filter((x) => !isOut(x)), sorted.filter(isOut)];
      const { outliers, ...plot } = boxPlot(values);
      expect(plot).toEqual({
        ...box,
        low: inside[0],
        high: inside.at(-1),
        outlierCount: beyond.length,
      });
      expect(outliers).toHaveLength(Math.min(200, beyond.length));
      expect([outliers[0], outliers.at(-1)]).toEqual([beyond[0], beyond.at(-1)]);
    }),
    200,
  );
});

test("the worked example", () => {
  expect(boxPlot([2, 4, 4, 4, 5, 5, 7, 9])).toEqual({
    q1: 4,
    median: 4.5,
    q3: 5.5,
    low: 2,
    high: 7,
    outliers: [9],
    outlierCount: 1,
  });
});

test("quartiles hold when every probe misleads", () => {
  const values = draw(4900, (i) => (i % 70 === 0 ? -1 - i : 4900 - i));
  expect(quartiles(values)).toEqual(plainQuartiles(values));
});

test("quartiles hold across the whole range of doubles", () => {
  expect(quartiles([1.6e308, -1.6e308]).median).toBe(0);
});

test.each([3, 500, 5000])("a value that is not finite among %d is refused", (n) => {
  for (const bad of [NaN, Infinity, -Infinity]) {
    for (const at of [0, n >> 1, n - 1]) {
      expect(boxPlot(draw(n, (i) => (i === at ? bad : i)))).toEqual({
        unavailable: "a value is not a finite number",
      });
    }
  }
});

test("no values have no quartiles", () => {
  expect(quartiles([])).toEqual({ unavailable: "n too small" });
});
