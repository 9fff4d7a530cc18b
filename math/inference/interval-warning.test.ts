import groups from "@/testing/fixtures/reference/groups.json";
import { draw, seededRandom } from "@/testing/random";

import { intervalWarnings, summarize } from "..";

const NONE = { outliers: null, serial: null, isSkewed: false };
const NEAR = [9.8, 9.9, 9.7, 9.81, 9.79, 9.9, 9.75, 9.85, 9.7, 9.83, 9.78, 9.82];
const [michelson] = groups.series;
const { normal } = seededRandom(7);
const warningsOf = (values) => intervalWarnings(values, summarize(values));
const rate = (n, next) =>
  draw(4000, () => Object.values(warningsOf(draw(n, next))).some(Boolean)).filter(Boolean).length /
  4000;

test.each([4, 6, 10, 12, 15, 20, 50, 200])(
  "all together reach under 6%% of normal samples at n = %p",
  (n) => {
    expect(rate(n, normal)).toBeLessThan(0.06);
  },
);

test("they reach most lognormal samples at n = 20", () => {
  expect(rate(20, () => Math.exp(normal()))).toBeGreaterThan(0.75);
});

test("skew passes once n is large enough for it", () => {
  expect(warningsOf(draw(5000, seededRandom(1).exponential))).toEqual(NONE);
});

test.each([
  [
    [98, ...NEAR, 98],
    [0, 13],
  ],
  [[9.8, 9.9, 10.1, 10, 9.7, 10.2, 101], [6]],
  [
    [9.8, 98.2, 9.9, 9.7, 98.4],
    [1, 4],
  ],
  [
    [...NEAR, 98.2, 98.4, ...NEAR],
    [12, 13],
  ],
  [
    [98.4, ...NEAR, 0.98, 98.2],
    [0, 13, 14],
  ],
  [
    [9.8e20, 98.2, ...NEAR],
    [0, 1],
  ],
  [
    [98.1, 98.2, 98.3, ...draw(5000, () => 9.8 + normal() / 10)],
    [0, 1, 2],
  ],
])(
  "slipped decimal points are named, and pass for neither skew nor drift: %#",
  (values, indexes) => {
    const { n, mean } = summarize(values.filter((_, i) => !indexes.includes(i)));
    const rest = { n, mean: expect.closeTo(mean, 12) };
    expect(warningsOf(values)).toMatchObject({ ...NONE, outliers: { indexes, rest } });
  },
);

test("the rarer answers of a rating are not outliers", () => {
  expect(warningsOf([5, 5, 4, 5, 5, 5, 5, 4, 5, 5]).outliers).toBeNull();
});

test("drifting values are cautioned, unless they are few or sorted", () => {
  const sorted = [...michelson.values].sort((a, b) => a - b);
  expect(warningsOf(michelson.values).serial).toBeCloseTo(michelson.serial, 12);
  expect(warningsOf(sorted)).toEqual(NONE);
  expect(warningsOf(sorted.reverse())).toEqual(NONE);
  expect(warningsOf([2, 1, 3, 4, 5, 6, 7, 8, 9])).toEqual(NONE);
});
