import * as fc from "fast-check";

import { expectClose, assertProperty } from "@/testing/assertions";
import reference from "@/testing/fixtures/reference/t-quantiles.json";

import { quantile } from "..";

const t = (df, p) => quantile({ kind: "t", df }, p);
const atLevels = ({ df, p }) => Number.isInteger(df) && [0.95, 0.975, 0.995].includes(p);

test("the critical values of the three levels are right to 4e-15", () => {
  for (const row of reference.filter(atLevels)) {
    expectClose(t(row.df, row.p), row.x, 4e-15, row);
  }
});

test("quantiles at any df, in the far tails and next to the median, are right to 1e-12", () => {
  for (const row of reference) {
    expectClose(t(row.df, row.p), row.x, 1e-12, row);
  }
});

test("the critical value falls at every df, and never becomes the normal one", () => {
  const values = Array.from({ length: 99_999 }, (_, i) => t(i + 1, 0.975));
  expect(values.findIndex((value, i) => value >= values[i - 1])).toBe(-1);
  expect(values.at(-1) - 1.959963984540054).toBeGreaterThan(2e-5);
});

test("quantiles are symmetric about a median of 0", () => {
  expect(t(3.5, 0.5)).toBe(0);
  assertProperty(
    fc.property(
      fc.double({ min: 0.2, max: 1e7, noNaN: true }),
      fc.integer({ min: 1, max: 511 }),
      (df, k) => {
        expect(t(df, k / 1024)).toBe(-t(df, 1 - k / 1024));
      },
    ),
  );
});
