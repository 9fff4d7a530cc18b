import * as fc from "fast-check";

import { assertProperty, expectClose } from "@/testing/assertions";

import { differenceInterval, differenceZTest, isUnavailable, proportionDifference } from "..";

const of = (successes, n) => ({ successes, n });

// From R's prop.test, without its correction, and fisher.test.
test.each([
  [
    "twoSided",
    {
      lower: 0.0524314724023649,
      upper: 0.333872654036906,
      p: 0.00804508136819656,
      exactP: 0.0125211297492092,
    },
  ],
  [
    "less",
    { lower: -1, upper: 0.313644583582944, p: 0.995977459315902, exactP: 0.997875268450446 },
  ],
  [
    "greater",
    { lower: 0.0765641915440721, upper: 1, p: 0.00402254068409829, exactP: 0.00632471112989836 },
  ],
])("56 of 70 against 48 of 80, %s", (side, expected) => {
  const found = proportionDifference([of(56, 70), of(48, 80)], 0.95, { side });
  Object.entries(expected).forEach(([key, value]) => expectClose(found[key], value, 1e-12, key));
});

// Newcombe (1998), table II.
test.each([
  [of(0, 10), of(0, 20), -0.1611, 0.2775],
  [of(10, 10), of(20, 20), -0.2775, 0.1611],
])("%j against %j has limits, and no evidence of a difference", (a, b, lower, upper) => {
  expect(proportionDifference([a, b], 0.95)).toEqual({
    lower: expect.closeTo(lower, 4),
    upper: expect.closeTo(upper, 4),
    statistic: 0,
    p: 1,
    exactP: 1,
  });
});

test("at n = 1e15, Fisher's p meets its limits", () => {
  const exactP = (a, b) => proportionDifference([of(a, 1e15), of(b, 1e15)], 0.95).exactP;
  // The normal limit, and then 2 of 12 rare outcomes in one half: 2·(1 + 12 + 66)/2¹².
  expectClose(exactP(3e14 + 5e7, 3e14), 0.0146974241331829, 1e-6);
  expectClose(exactP(2, 10), 158 / 4096, 1e-10);
  expectClose(exactP(1e15 - 2, 1e15 - 10), 158 / 4096, 1e-10);
});

test.each([of(0, 0), of(1.5, 4), of(5, 4), of(NaN, 4), of(1, 9e15)])("%j is unavailable", (bad) => {
  expect(isUnavailable(proportionDifference([of(1, 2), bad], 0.95))).toBe(true);
});

test("the limits hold the difference, and swapping the groups mirrors everything", () => {
  const group = fc
    .tuple(fc.integer({ min: 0, max: 1500 }), fc.double({ min: 0, max: 1, noNaN: true }))
    .map(([power, share]) => {
      const n = Math.round(10 ** (power / 100));
      return of(Math.round(n * share), n);
    });
  assertProperty(
    fc.property(group, group, (a, b) => {
      const [ab, ba] = [proportionDifference([a, b], 0.95), proportionDifference([b, a], 0.95)];
      const difference = a.successes / a.n - b.successes / b.n;
      expect(ab.lower).toBeLessThanOrEqual(difference + 1e-15);
      expect(ab.upper).toBeGreaterThanOrEqual(difference - 1e-15);
      expect(ab.lower).toBeCloseTo(-ba.upper, 14);
      expect(ab.p).toBeCloseTo(ba.p, 12);
      expect(ab.exactP).toBeCloseTo(ba.exactP, 7);
    }),
    1000,
  );
});

test("two means with known σ get z, also from one value each", () => {
  const pair = [
    { n: 12, mean: 31.4, sd: 4.2 },
    { n: 15, mean: 27.9, sd: 6.1 },
  ];
  const { lower, upper, df } = differenceInterval(pair, 0.95, { sigmaKnown: true });
  expectClose(lower, -0.39568008366818, 1e-12);
  expectClose(upper, 7.39568008366818, 1e-12);
  expect(df).toBe(Infinity);
  expectClose(differenceZTest(pair, 0, "twoSided").p, 0.0782565950529327, 1e-12);
  const single = [
    { n: 1, mean: 10, sd: 3 },
    { n: 1, mean: 0, sd: 4 },
  ];
  expect(differenceZTest(single, 0, "less").statistic).toBe(2);
});
