import * as fc from "fast-check";

import { assertProperty, expectClose } from "@/testing/assertions";
import reference from "@/testing/fixtures/reference/intervals.json";
import { draw, seededRandom } from "@/testing/random";

import {
  cdf,
  criticalValues,
  differenceInterval,
  differenceTest,
  farthestValue,
  meanInterval,
  meanTest,
  proportionInterval,
  proportionTest,
  sampleSize,
  sdInterval,
  sdTest,
  skewInterval,
  summarize,
  upperTail,
  varianceInterval,
  waldInterval,
  zTest,
} from "..";
import { INTERVAL_TARGETS, intervalErrors } from "../testing/interval-errors";

const A = summarize([2, 4, 4, 4, 5, 5, 7, 9]);
const TYPED = { n: 40, mean: 72.5, sd: 8.4 };
const SIDES = ["twoSided", "less", "greater"];
const UNAVAILABLE = { unavailable: expect.any(String) };

const rounded = ({ lower, upper }) => [lower, upper].map((x) => Number(x.toFixed(3)));
const between = (min, max) => fc.double({ min, max, noNaN: true });
const powerOfTen = (min, max) =>
  fc.integer({ min: 1e3 * min, max: 1e3 * max }).map((e) => 10 ** (e / 1e3));
const level = fc.integer({ min: 50_000, max: 99_999 }).map((c) => c / 1e5);
const estimate = fc.record({
  n: powerOfTen(0.2, 15).map(Math.round),
  mean: between(-1e3, 1e3),
  sd: powerOfTen(-3, 3),
});

test.each(Object.entries(INTERVAL_TARGETS))("%s meet the reference", (name, target) => {
  expect(Math.max(...intervalErrors(reference)[name])).toBeLessThanOrEqual(target);
});

describe("worked examples", () => {
  const { a, b } = reference.differences[0];
  const sleep = [summarize(a), summarize(b)];
  const gaps = summarize(a.map((x, i) => x - b[i]));

  test.each([
    ["Student", meanInterval(A, 0.95), [3.213, 6.787]],
    ["allowing for skew", skewInterval(A, 0.95), [3.213, 7.58]],
    ["98%", meanInterval(A, 0.98), [2.734, 7.266]],
    ["a lower bound", meanInterval(A, 0.95, { side: "greater" }), [3.568, Infinity]],
    ["a typed s", meanInterval(TYPED, 0.96), [69.678, 75.322]],
    ["a known σ", meanInterval(TYPED, 0.96, { sigmaKnown: true }), [69.772, 75.228]],
    ["42 of 150", proportionInterval({ successes: 42, n: 150 }, 0.95), [0.214, 0.357]],
    ["0 of 20", proportionInterval({ successes: 0, n: 20 }, 0.95), [0, 0.161]],
    ["Wald", waldInterval({ successes: 42, n: 150 }, 0.95), [0.208, 0.352]],
    ["Wald, clipped", waldInterval({ successes: 1, n: 20 }, 0.95), [0, 0.146]],
    [
      "Wald, one side",
      waldInterval({ successes: 42, n: 150 }, 0.95, { side: "greater" }),
      [0.22, 1],
    ],
    ["paired", meanInterval(gaps, 0.95), [-2.46, -0.7]],
    ["Welch", differenceInterval(sleep, 0.95), [-3.365, 0.205]],
  ])("%s", (_, interval, limits) => {
    expect(rounded(interval)).toEqual(limits);
  });

  test("a size, a p-value and a df", () => {
    expect(sampleSize({ sd: A.sd, margin: 0.5 }, 0.95)).toEqual({ n: 73 });
    expect(meanTest(gaps, 0, "twoSided").p).toBeCloseTo(0.00283, 5);
    expect(differenceTest(sleep, 0, "twoSided").df).toBeCloseTo(17.776, 3);
  });

  test("the outlier is found, and a tie goes to the first", () => {
    const values = [3.1, 2.9, 3.4, 3.0, 3.3, 28.9, 3.2, 2.8];
    expect(farthestValue(values, summarize(values))).toBe(5);
    expect(rounded(meanInterval(summarize(values.filter((_, i) => i !== 5)), 0.95))).toEqual([
      2.9, 3.3,
    ]);
    expect(farthestValue([2, 1, 3], summarize([2, 1, 3]))).toBe(1);
  });
});

describe("edges", () => {
  const flat = { n: 5, mean: 3, sd: 0 };

  test("one value is enough with σ known", () => {
    const one = { n: 1, mean: 10, sd: 2 };
    const interval = meanInterval(one, 0.95, { sigmaKnown: true });
    expect([interval.df, ...rounded(interval)]).toEqual([Infinity, 6.08, 13.92]);
    expectClose(zTest(one, 8, "greater").p, 0.15865525393145705, 1e-13);
  });

  test("a bare estimate does what its summary does", () => {
    const bare = { n: A.n, mean: A.mean, sd: A.sd };
    expect(varianceInterval(bare, 0.9)).toEqual(varianceInterval(A, 0.9));
    expect(sdInterval(bare, 0.9)).toEqual(sdInterval(A, 0.9));
    expect(meanTest(bare, 4, "less")).toEqual(meanTest(A, 4, "less"));
    expect(sdTest(bare, 1, "less")).toEqual(sdTest(A, 1, "less"));
  });

  test("zero variance in one sample or both", () => {
    expect(differenceInterval([flat, TYPED], 0.95).df).toBe(39);
    expect(differenceTest([TYPED, flat], 0, "less").df).toBe(39);
    const pair = [flat, { ...flat, n: 4, mean: 1 }];
    expect(differenceInterval(pair, 0.95)).toMatchObject({ lower: 2, upper: 2, df: 7 });
    expect(differenceTest(pair, 0, "less")).toEqual({ unavailable: "zero variance" });
  });

  test.each([1e-200, 1e200])("Welch's df does not depend on a scale of %p", (scale) => {
    const dfAt = (k) =>
      differenceInterval(
        [
          { ...flat, sd: k },
          { ...TYPED, sd: 3 * k },
        ],
        0.95,
      ).df;
    expectClose(dfAt(scale), dfAt(1), 1e-14);
  });

  test.each([0, 1e-300, 1e-15])("a skewness of %p gives Student's interval", (skewness) => {
    const { lower, upper } = skewInterval({ ...A, skewness }, 0.95);
    expectClose(lower, meanInterval(A, 0.95).lower, 1e-14);
    expectClose(upper, meanInterval(A, 0.95).upper, 1e-14);
  });

  test("Wilson's ends are exactly 0 and 1", () => {
    assertProperty(
      fc.property(estimate, level, fc.constantFrom(...SIDES), ({ n }, c, side) => {
        expect(proportionInterval({ successes: 0, n }, c, { side }).lower).toBe(0);
        expect(proportionInterval({ successes: n, n }, c, { side }).upper).toBe(1);
      }),
    );
  });

  test("impossible input gives a reason", () => {
    const estimates = [
      { n: 1 },
      { n: 2.5 },
      { n: NaN },
      { sd: -1 },
      { sd: NaN },
      { mean: NaN },
    ].map((change) => ({ ...A, ...change }));
    const counts = [
      [5, 4],
      [-1, 4],
      [0, 0],
      [1.5, 4],
      [1, NaN],
    ].map(([successes, n]) => ({ successes, n }));
    const half = { successes: 1, n: 2 };
    const outcomes = [
      ...[...estimates, summarize([])].flatMap((bad) => [
        meanInterval(bad, 0.95),
        skewInterval(bad, 0.95),
        varianceInterval(bad, 0.95),
        meanTest(bad, 0, "less"),
        sdTest(bad, 1, "less"),
        differenceInterval([bad, A], 0.95),
        differenceTest([A, bad], 0, "less"),
      ]),
      ...counts.flatMap((bad) => [
        proportionInterval(bad, 0.95),
        waldInterval(bad, 0.95),
        proportionTest(bad, 0.5, "less"),
      ]),
      ...[0, 1, NaN].flatMap((bad) => [
        meanInterval(A, bad),
        sdInterval(A, bad),
        proportionInterval(half, bad),
        proportionTest(half, bad, "less"),
        sampleSize({ sd: 1, margin: 1 }, bad),
        criticalValues({ kind: "t", df: 3 }, bad, "less"),
      ]),
      ...[0, -1, NaN, 1e-8, 1e-320].map((margin) => sampleSize({ sd: 1, margin }, 0.95)),
      sampleSize({ sd: -1, margin: 1 }, 0.95),
      meanInterval(A, 0.4, { side: "less" }),
      meanInterval({ n: 2, mean: 0, sd: 1e308 }, 0.95),
      differenceTest(
        [
          { ...A, mean: 1e308 },
          { ...A, mean: -1e308 },
        ],
        0,
        "less",
      ),
      differenceTest([A, A], NaN, "less"),
      zTest(flat, 0, "less"),
      skewInterval(summarize([1, 2, 4]), 0.95),
      skewInterval(summarize([1, 1, 1, 1]), 0.95),
      skewInterval(TYPED, 0.95),
      criticalValues({ kind: "t", df: 0 }, 0.05, "less"),
    ];
    expect(outcomes).toEqual(outcomes.map(() => UNAVAILABLE));
  });
});

describe("properties", () => {
  test("the default interval is the two-sided one with s", () => {
    assertProperty(
      fc.property(estimate, level, (sample, c) => {
        expect(meanInterval(sample, c)).toEqual(meanInterval(sample, c, { side: "twoSided" }));
      }),
    );
  });

  // From R, by trying each n with Welch's df.
  test.each([
    [1, 1, 0.5, 32],
    [3, 0.2, 1, 38],
    [2, 5, 4, 9],
  ])(
    "two samples with SDs %d and %d, for a margin of %d, need %d each",
    (sd, secondSd, margin, n) => {
      expect(sampleSize({ sd, secondSd, margin }, 0.95)).toEqual({ n });
    },
  );

  test("sampleSize is the least n", () => {
    assertProperty(
      fc.property(powerOfTen(-6.8, 3), level, fc.boolean(), (margin, c, sigmaKnown) => {
        const { n } = sampleSize({ sd: 1, margin, sigmaKnown }, c);
        const marginAt = (size) =>
          meanInterval({ n: size, mean: 0, sd: 1 }, c, { sigmaKnown }).margin ?? Infinity;
        expect(marginAt(n)).toBeLessThanOrEqual(margin);
        expect(marginAt(n - 1)).toBeGreaterThan(margin);
      }),
    );
  });

  test("swapping a and b mirrors the difference", () => {
    assertProperty(
      fc.property(estimate, estimate, level, (a, b, c) => {
        const [there, back] = [differenceInterval([a, b], c), differenceInterval([b, a], c)];
        expectClose(there.lower, -back.upper, 1e-12);
        expectClose(there.df, back.df, 1e-14);
        expectClose(
          differenceTest([a, b], 1, "less").p,
          differenceTest([b, a], -1, "greater").p,
          1e-12,
        );
      }),
    );
  });

  test("one side at c is two sides at 2c − 1", () => {
    assertProperty(
      fc.property(estimate, between(0.51, 0.99999), (sample, c) => {
        const counts = { successes: Math.floor(sample.n / 3), n: sample.n };
        for (const interval of [
          (at, side) => meanInterval(sample, at, { side }),
          (at, side) => meanInterval(sample, at, { side, sigmaKnown: true }),
          (at, side) => skewInterval(A, at, { side }),
          (at, side) => differenceInterval([sample, A], at, { side }),
          (at, side) => proportionInterval(counts, at, { side }),
          (at, side) => waldInterval(counts, at, { side }),
        ]) {
          const { lower, upper } = interval(2 * c - 1, "twoSided");
          expectClose(interval(c, "greater").lower, lower, 1e-12);
          expectClose(interval(c, "less").upper, upper, 1e-12);
        }
      }),
    );
  });
});

test.each([
  { kind: "normal", mean: 0, sd: 1 },
  { kind: "t", df: 7 },
  { kind: "chiSquare", df: 7 },
  { kind: "f", df1: 3, df2: 9 },
  { kind: "exponential", rate: 2 },
  { kind: "uniform", min: -1, max: 0 },
])("critical values of $kind cut off α, each from its own tail", (d) => {
  const { lower, upper } = criticalValues(d, 0.05, "twoSided");
  expectClose(cdf(d, lower), 0.025, 1e-12);
  expectClose(upperTail(d, upper), 0.025, 1e-12);
  expect(criticalValues(d, 0.025, "less")).toEqual({ lower, upper: Infinity });
  expect(criticalValues(d, 0.025, "greater")).toEqual({ lower: -Infinity, upper });
  expectClose(upperTail(d, criticalValues(d, 1e-20, "greater").upper), 1e-20, 1e-10);
});

test.each([
  ["lognormal", 0.91, Math.exp, Math.exp(0.5)],
  ["normal", 0.95, (z) => z, 0],
])("on twelve %s values the skew line holds at least %p", (_, least, transform, mean) => {
  const { normal } = seededRandom(2005);
  const held = draw(20_000, () => {
    const { lower, upper } = skewInterval(summarize(draw(12, () => transform(normal()))), 0.95);
    return lower <= mean && mean <= upper;
  });
  expect(held.filter(Boolean).length / held.length).toBeGreaterThanOrEqual(least);
});
