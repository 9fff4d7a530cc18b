import * as fc from "fast-check";

import { assertProperty, expectClose } from "@/testing/assertions";

import { probabilityBetween, quantile, upperQuantile } from "..";

const STANDARD = { kind: "normal", mean: 0, sd: 1 };

// From mpmath at 60 digits.
test.each([
  [{ kind: "normal", mean: 100, sd: 15 }, 85, 120, 0.7501335263426751],
  [STANDARD, 10, 11, 7.619661958203076e-24],
  [STANDARD, -11, -10, 7.619661958203076e-24],
  [STANDARD, 1, 1 + 1e-12, 2.419922358573416e-13],
  [STANDARD, -1e-12, 1e-12, 7.978845608028653e-13],
  [STANDARD, -1e6, 3e6, 1],
  [STANDARD, -Infinity, 0, 0.5],
  [STANDARD, 1, 1, 0],
  [STANDARD, 2, 1, 0],
  [STANDARD, Infinity, Infinity, 0],
  [{ kind: "t", df: 1 }, 1, 1 + 1e-12, 1.591690920589391e-13],
  [{ kind: "chiSquare", df: 5 }, 1000, 1001, 2.359322921977135e-214],
  [{ kind: "chiSquare", df: 1 }, -1, 0, 0],
  [{ kind: "uniform", min: -7, max: 93 }, -20, 3, 0.1],
  [{ kind: "uniform", min: -1e308, max: 1e308 }, -1e308, 1e308, 1],
  [{ kind: "geometric", p: 1e-9 }, 1e9, 1e9 + 1000, 3.682471366731383e-7],
  [{ kind: "poisson", mean: 1e9 }, 1e9, 1e9 + 3, 5.046265031004135e-5],
])("%j between %d and %d is %d", (d, from, to, expected) =>
  expectClose(probabilityBetween(d, from, to), expected, 1e-10),
);

test("an area is the sum of its two parts, however narrow or far out", () => {
  const distributions = fc.constantFrom(
    STANDARD,
    { kind: "t", df: 0.5 },
    { kind: "chiSquare", df: 30 },
    { kind: "f", df1: 3, df2: 9 },
    { kind: "exponential", rate: 2 },
  );
  const power = (most) => fc.integer({ min: 1, max: 100 * most }).map((k) => 10 ** (-k / 100));
  assertProperty(
    fc.property(distributions, power(60), power(14), (d, p, share) => {
      for (const from of [quantile(d, p), upperQuantile(d, p)]) {
        const [middle, to] = [1, 3].map((k) => from + k * share * Math.abs(from));
        const parts = probabilityBetween(d, from, middle) + probabilityBetween(d, middle, to);
        expect(parts).toBeGreaterThan(0);
        expectClose(probabilityBetween(d, from, to), parts, 1e-8, { d, from, to });
      }
    }),
    1000,
  );
});
