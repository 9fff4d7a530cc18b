import * as fc from "fast-check";

import { probabilityBetween, sdTest } from "@/math";
import { assertProperty, expectClose } from "@/testing/assertions";

import { pValuePlot, pValuePlots } from "./p-value-plot";

const sketchOf = (...test) => pValuePlot(pValuePlots(...test)[0]);

test("the shaded area is the p-value, on either side of a lopsided distribution", () => {
  const sides = fc.constantFrom("twoSided", "less", "greater");
  assertProperty(
    fc.property(
      fc.integer({ min: 2, max: 60 }),
      fc.integer({ min: 1, max: 300 }),
      sides,
      (n, s, side) => {
        const test = sdTest({ n, mean: 0, sd: s / 100 }, 1, side);
        const distribution = { kind: "chiSquare", df: n - 1 };
        const { shaded } = sketchOf(distribution, test, side).series[0];
        const area = shaded.reduce(
          (sum, ends) => sum + probabilityBetween(distribution, ...ends),
          0,
        );
        expectClose(area, test.p, 1e-7, { n, s, side });
      },
    ),
    200,
  );
});

test("a statistic that is too far out to draw is named, and one without a value has no sketch", () => {
  const t = { kind: "t", df: 30 };
  expect(sketchOf(t, { statistic: -250 }, "twoSided").series[0].label).toBe(
    "t = -250 is off the chart",
  );
  expect(pValuePlots(t, { statistic: Infinity }, "less")).toEqual([]);
  expect(pValuePlots(t, { unavailable: "zero variance" }, "less")).toEqual([]);
});
