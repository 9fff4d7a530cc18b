import * as fc from "fast-check";

import { expectClose, assertProperty } from "@/testing/assertions";
import reference from "@/testing/fixtures/reference/distributions.json";

import { cdf, density, quantile, upperQuantile, upperTail } from "..";

test("quantiles, both tails and densities meet the reference", () => {
  for (const row of reference) {
    expectClose(quantile(row.distribution, row.p), row.x, 1e-10, row);
    expectClose(cdf(row.distribution, row.x), row.cdf, 1e-10, row);
    expectClose(upperTail(row.distribution, row.x), row.upperTail, 1e-10, row);
    expectClose(density(row.distribution, row.x), row.density, 1e-8, row);
  }
});

test("a far upper tail keeps its digits", () => {
  const x = 161.1336015828745;
  expectClose(upperTail({ kind: "chiSquare", df: 4 }, x), Math.exp(-x / 2) * (1 + x / 2), 1e-13);
});

test("the density at 0 depends on the degrees of freedom", () => {
  expect([1, 2, 3].map((df) => density({ kind: "chiSquare", df }, 0))).toEqual([Infinity, 0.5, 0]);
  expect(density({ kind: "f", df1: 2, df2: 9 }, 0)).toBe(1);
});

test("huge degrees of freedom reach their limits", () => {
  expectClose(cdf({ kind: "t", df: 1e300 }, 1.96), 0.9750021048517795, 1e-14);
  expectClose(upperTail({ kind: "f", df1: 2, df2: 1e200 }, 3), Math.exp(-3), 1e-13);
  expectClose(cdf({ kind: "chiSquare", df: 2e18 }, 2e18 + 2e9), 0.8413447460685429, 1e-9);
  expectClose(cdf({ kind: "f", df1: 1e12, df2: 1e12 }, 1), 0.5, 1e-13);
});

test.each([
  { kind: "t", df: 0 },
  { kind: "normal", mean: NaN, sd: 1 },
  { kind: "uniform", min: 2, max: 2 },
])("%j is refused", (d) => {
  expect(() => cdf(d, 0)).toThrow(RangeError);
});

const power = (from, to) =>
  fc.integer({ min: from * 1000, max: to * 1000 }).map((e) => 10 ** (e / 1000));
const distributions = (size) =>
  fc.oneof(
    size.map((sd) => ({ kind: "normal", mean: 0, sd })),
    size.map((df) => ({ kind: "t", df })),
    size.map((df) => ({ kind: "chiSquare", df })),
    fc.tuple(size, size).map(([df1, df2]) => ({ kind: "f", df1, df2 })),
    size.map((rate) => ({ kind: "exponential", rate })),
    size.map((max) => ({ kind: "uniform", min: 0, max })),
  );
const signed = (size) => fc.tuple(size, fc.constantFrom(1, -1)).map(([x, sign]) => x * sign);

test("quantile and CDF invert each other, in both tails", () => {
  assertProperty(
    fc.property(distributions(power(-0.7, 8)), power(-12, -0.3), (d, tail) => {
      expectClose(cdf(d, quantile(d, tail)), tail, 1e-9, d);
      if (d.kind !== "uniform") {
        expectClose(upperTail(d, quantile(d, 1 - tail)), 1 - (1 - tail), 1e-9, d);
      }
    }),
    3000,
  );
});

test("a CDF never decreases", () => {
  assertProperty(
    fc.property(distributions(power(-2, 9)), (d) => {
      const levels = Array.from({ length: 199 }, (_, i) =>
        cdf(d, quantile(d, 0.5) + (i - 99) * (quantile(d, 0.6) - quantile(d, 0.5)) * 0.1),
      );
      expect(levels).toEqual([...levels].sort((a, b) => a - b));
    }),
    100,
  );
});

test("no valid input gives NaN or a probability outside 0 to 1", () => {
  const size = fc.oneof(power(-320, 308), power(-8, 20));
  assertProperty(
    fc.property(
      distributions(size),
      fc.oneof(signed(size), fc.constant(0)),
      power(-320, -0.001),
      (d, x, p) => {
        expect(Math.abs(cdf(d, x) - 0.5)).toBeLessThanOrEqual(0.5);
        expect(cdf(d, x) + upperTail(d, x)).toBeCloseTo(1, 12);
        expect(density(d, x)).toBeGreaterThanOrEqual(0);
        expect([quantile(d, p), quantile(d, 1 - p)]).not.toContainEqual(NaN);
      },
    ),
    5000,
  );
});

test("a quantile outside the doubles is Infinity or 0", () => {
  expect(quantile({ kind: "f", df1: 10, df2: 0.01 }, 0.99)).toBe(Infinity);
  expect(quantile({ kind: "f", df1: 0.01, df2: 1e30 }, 0.01)).toBe(0);
  expect(quantile({ kind: "chiSquare", df: 0.01 }, 0.01)).toBe(0);
  expect(quantile({ kind: "t", df: 0.001 }, 0.01)).toBe(-Infinity);
});

// The expected values are from mpmath at 40 digits.
test.each([
  ["upperTail", { kind: "f", df1: 10, df2: 0.01 }, 1e307, 0.028478439872070004],
  ["cdf", { kind: "f", df1: 0.01, df2: 10 }, 5e-324, 0.023603973426974418],
  ["density", { kind: "f", df1: 10, df2: 0.001 }, 1e300, 3.5271369060168685e-304],
  ["density", { kind: "f", df1: 4, df2: 10 }, 1e-200, 4.8e-200],
  ["quantile", { kind: "f", df1: 0.01, df2: 10 }, 0.02815244986653636, 1e-308],
  ["quantile", { kind: "f", df1: 10, df2: 0.01 }, 0.9718475501334637, 1e308],
  ["density", { kind: "chiSquare", df: 4 }, 1e-200, 2.5e-201],
  ["cdf", { kind: "chiSquare", df: 0.01 }, 5e-324, 0.0241661948617129],
  ["density", { kind: "t", df: 0.01 }, 1e200, 4.8526328575587e-205],
  ["quantile", { kind: "t", df: 0.01 }, 0.0004036244205379755, -1e308],
  ["quantile", { kind: "t", df: 2 }, 1e-310, -7.071067811865486e154],
  ["upperTail", { kind: "normal", mean: -1e308, sd: 1e308 }, 1e308, 0.02275013194817921],
  ["quantile", { kind: "normal", mean: -1e308, sd: 1e308 }, 0.9772498680518208, 1e308],
  ["density", { kind: "normal", mean: 0, sd: 1e-300 }, 4e-299, 1.4632702508383808e-48],
  ["density", { kind: "exponential", rate: 1e300 }, 8e-298, 3.6678745841777906e-48],
])("the %s of %j at %d holds at the ends of the doubles", (name, distribution, at, expected) => {
  expectClose({ cdf, density, quantile, upperTail }[name](distribution, at), expected, 1e-10);
});

// From R.
test.each([
  [{ kind: "normal", mean: 0, sd: 1 }, 1e-300, 37.0470962993612],
  [{ kind: "t", df: 5 }, 1e-30, 1568392.55909797],
  [{ kind: "chiSquare", df: 5 }, 1e-30, 150.589684135677],
  [{ kind: "chiSquare", df: 5 }, 1, 0],
  [{ kind: "chiSquare", df: 5 }, 0, Infinity],
  [{ kind: "uniform", min: -1, max: 0 }, 1e-30, -1e-30],
])("the upper quantile of %j at %d is %d", (d, p, x) => expectClose(upperQuantile(d, p), x, 1e-10));

test("a uniform quantile that is zero but for rounding is zero", () => {
  for (const scale of [10, 1000, 1e7]) {
    for (let k = 1; k < 1000; k++) {
      const d = { kind: "uniform", min: -k / scale, max: (1000 - k) / scale };
      expect([quantile(d, k / 1000), upperQuantile(d, (1000 - k) / 1000)]).toEqual([0, 0]);
    }
  }
  expectClose(quantile({ kind: "uniform", min: -7, max: 93 }, 0.070000000001), 1e-10, 1e-4);
});
