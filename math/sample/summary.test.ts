import * as fc from "fast-check";

import { expectClose, assertProperty } from "@/testing/assertions";
import reference from "@/testing/fixtures/reference/samples.json";

import { summarize } from "..";

test.each(reference)("$name has the reference descriptives", (sample) => {
  const summary = summarize(sample.values);
  expect(summary).toMatchObject({
    n: sample.n,
    min: Math.min(...sample.values),
    max: Math.max(...sample.values),
  });
  for (const key of ["mean", "variance", "sd"]) {
    expectClose(summary[key], sample[key], 1e-13, key);
  }
  for (const key of ["skewness", "kurtosis"]) {
    expect(summary[key]).toEqual(sample[key] === null ? null : expect.closeTo(sample[key], 11));
  }
});

test("mean and variance match exact integer arithmetic, however far from zero", () => {
  const integers = fc.array(fc.integer({ min: -1000, max: 1000 }), {
    minLength: 2,
    maxLength: 900,
    size: "max",
  });
  assertProperty(
    fc.property(integers, fc.constantFrom(0, 1e6, -1e12, 1e15), (steps, offset) => {
      const n = steps.length;
      const sum = steps.reduce((total, x) => total + x, 0);
      const squares = steps.reduce((total, x) => total + x * x, 0);
      const summary = summarize(steps.map((x) => x + offset));
      expectClose(summary.mean, offset + sum / n, 1e-15);
      expectClose(summary.variance, (n * squares - sum * sum) / (n * (n - 1)), 1e-13);
    }),
  );
});

test("rounding does not pile up over 100,000 tied values", () => {
  const summary = summarize(Array.from({ length: 100_000 }, (_, i) => (i % 2 ? 0.1 : -0.1)));
  expect(summary.mean).toBe(0);
  expectClose(summary.variance, (0.01 * 100_000) / 99_999, 1e-14);
});

test("values that cancel do not swallow the rest", () => {
  expect(summarize([1e16, 1, -1e16, 3]).mean).toBe(1);
});

test.each([1e-200, 1e-90, 1e120, 1e307])("the shape is the same at scale %p", (scale) => {
  const [{ values, sd, skewness, kurtosis }] = reference;
  const summary = summarize(values.map((x) => x * scale));
  expectClose(summary.sd, sd * scale, 1e-13);
  expectClose(summary.skewness, skewness, 1e-12);
  expectClose(summary.kurtosis, kurtosis, 1e-12);
});

test("equal values have exactly zero variance and no shape", () => {
  expect(summarize(Array(7).fill(14.3))).toMatchObject({
    mean: 14.3,
    variance: 0,
    skewness: null,
    kurtosis: null,
  });
  expect(summarize([0, 0])).toMatchObject({ mean: 0, sd: 0 });
});

test.each([[[]], [[1]], [[1, NaN]], [[1, 2, Infinity]]])("%p has no summary", (values) => {
  expect(summarize(values)).toEqual({ unavailable: expect.any(String) });
});
