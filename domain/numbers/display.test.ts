import * as fc from "fast-check";

import { assertProperty } from "@/testing/assertions";

import { showBrief, showCount, showFigure, showFixed, showSignificant } from "./display";

test.each([
  [5, 0, "5.000"],
  [-0, 0, "0.000"],
  [0.012345, 0, "0.0123"],
  [1.841469e-7, 0, "1.84e-7"],
  [0.000429123, 0, "0.000429"],
  [2.001734044, 0.000121955, "2.00173"],
  [10000000.1937976, 0.0062, "10000000.1938"],
  [4.123456e-9, 1.2e-12, "4.1235e-9"],
  [1.5e20, 0, "1.50e20"],
  [Infinity, 0, "out of range"],
])("%p at resolution %p reads %p", (value, resolution, text) =>
  expect(showFigure(value, 3, resolution)).toBe(text),
);

test("the other forms drop a minus zero, trailing zeros and exponent signs", () => {
  expect([
    showFixed(-0.0001, 3),
    showCount(100000),
    showBrief(620, 79),
    showBrief(2.0013, 0.0004),
    showBrief(1.5e-10, 0),
  ]).toEqual(["0.000", "100,000", "620", "2.0013", "1.50e-10"]);
  expect([0.97500210485, 8.352106e-34, 1234567.8].map((x) => showSignificant(x, 6))).toEqual([
    "0.975002",
    "8.35211e-34",
    "1.23457e6",
  ]);
});

test("a figure keeps 3 significant digits, and an interval never collapses", () => {
  const size = fc.double({ min: 1e-140, max: 1e140, noNaN: true });
  assertProperty(
    fc.property(
      size,
      fc.integer({ min: 0, max: 13 }),
      fc.integer({ min: 2, max: 8 }),
      (x, depth, decimals) => {
        const margin = x / 10 ** depth;
        expect(Math.abs(Number(showFigure(x, decimals)) / x - 1)).toBeLessThanOrEqual(0.005001);
        const width =
          Number(showFigure(x + margin, decimals, margin)) -
          Number(showFigure(x - margin, decimals, margin));
        expect(Math.abs(width / (2 * margin) - 1)).toBeLessThan(0.06);
      },
    ),
  );
});
