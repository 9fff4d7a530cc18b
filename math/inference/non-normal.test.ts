import { expectClose } from "@/testing/assertions";
import { draw } from "@/testing/random";

import { bonettFor, bonettInterval, shapiroWilk, summarize } from "..";

const A = [2, 4, 4, 4, 5, 5, 7, 9];
const sdLimits = (values, confidence = 0.95) => bonettFor(values, summarize(values))(confidence);

test("the worked example", () => {
  expect(shapiroWilk(A)).toEqual({
    statistic: expect.closeTo(0.917, 3),
    p: expect.closeTo(0.403, 3),
  });
  expect(sdLimits(A)).toEqual({ lower: expect.closeTo(1.024, 3), upper: expect.closeTo(5.911, 3) });
});

test.each([
  [1e15, 1],
  [0, 1e150],
  [0, 1e-150],
  [0, -1e300],
])("a shift of %d and a scale of %d change nothing", (shift, scale) => {
  const base = [...A, 31, 3, 8];
  const moved = base.map((x) => shift + scale * x);
  expectClose(shapiroWilk(moved).p, shapiroWilk(base).p, 1e-11);
  expectClose(sdLimits(moved).lower, sdLimits(base).lower * Math.abs(scale), 1e-12);
  expectClose(sdLimits(moved).upper, sdLimits(base).upper * Math.abs(scale), 1e-12);
});

test("three values reach both ends of p", () => {
  expect(shapiroWilk([1, 1, 2]).p).toBe(0);
  expect(shapiroWilk([1, 2, 3]).p).toBeCloseTo(1, 14);
});

test("the most extreme sample of each size has a p", () => {
  for (const n of [4, 5, 11, 12, 5000]) {
    const { p } = shapiroWilk(draw(n, (i) => (i === 0 ? 1 : 0)));
    expect(p).toBeLessThan(0.01);
  }
});

test.each([
  [shapiroWilk([1, 2]), "n too small"],
  [shapiroWilk(draw(5001, (i) => i)), "n above 5,000"],
  [shapiroWilk([3, 3, 3]), "zero variance"],
  [shapiroWilk([1, 2, NaN]), "a value is not a finite number"],
  [bonettInterval([1, 2, 3, 4], 0.95), "n too small"],
  [bonettInterval([1, 2, 3, 4, 5], 1 - 1e-7), "n too small"],
  [bonettInterval([3, 3, 3, 3, 3], 0.95), "zero variance"],
  [bonettInterval(A, 1), "confidence must lie between 0 and 1"],
  [
    bonettInterval(
      A.map((x) => x * 1e200),
      0.95,
    ),
    "out of range",
  ],
])("%j is unavailable", (outcome, unavailable) => {
  expect(outcome).toEqual({ unavailable });
});
