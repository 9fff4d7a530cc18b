import * as fc from "fast-check";

import { assertProperty, expectClose } from "@/testing/assertions";

import {
  differenceInterval,
  differenceTest,
  fitTests,
  meanDifference,
  meanTest,
  shapeTests,
  summarize,
  zTest,
} from "..";

const shifted = (values, by) => values.map((x) => x + by);

test("t is 2 for three values at 1e15", () => {
  const summary = summarize(shifted([0, 1, 1], 1e15));
  expectClose(meanTest(summary, 1e15, "twoSided").statistic, 2, 1e-14);
  expectClose(meanDifference([summary, { n: 3, mean: 1e15, sd: 1 }]), 2 / 3, 1e-14);
});

test("tests and differences equal those of the same data at zero", () => {
  const sample = fc
    .array(fc.integer({ min: 0, max: 12 }), { minLength: 3, maxLength: 40 })
    .filter((values) => new Set(values).size > 1);
  const figures = (first, second, by) => {
    const [a, b] = [first, second].map((values) => summarize(shifted(values, by)));
    const { lower, upper } = differenceInterval([a, b], 0.95);
    const { normal, uniform } = fitTests(shifted(first, by), 0.05).kolmogorov;
    const tests = [
      meanTest(a, by, "less"),
      zTest({ ...a, sd: 2 }, by, "less"),
      differenceTest([a, b], 1, "less"),
      differenceTest([a, summarize(second)], by, "less"),
      normal,
      uniform,
    ];
    return [lower, upper, meanDifference([a, b]), ...tests.map((test) => test.statistic)];
  };
  assertProperty(
    fc.property(sample, sample, fc.constantFrom(1e9, 1e12, 1e15, -1e15), (a, b, by) => {
      const expected = figures(a, b, 0);
      figures(a, b, by).forEach((figure, i) => expect(figure).toBeCloseTo(expected[i], 9));
    }),
  );
});

test("Pearson's expected counts equal those at zero", () => {
  const values = Array.from({ length: 200 }, (_, i) => (i * i) % 11);
  const statistic = (by) => fitTests(shifted(values, by), 0.05, 6).pearson.normal.statistic;
  expectClose(statistic(1e14), statistic(0), 1e-10);
});

test("a test with no p-value is unavailable", () => {
  const summary = summarize([1, 2, 4, 8]);
  const unavailable = { unavailable: expect.any(String) };
  expect(shapeTests({ ...summary, skewness: NaN })).toEqual(unavailable);
  expect(meanTest({ ...summary, meanRemainder: NaN }, 0, "less")).toEqual(unavailable);
});
