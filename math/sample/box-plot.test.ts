import * as fc from "fast-check";

import { assertProperty } from "@/testing/assertions";

import { boxPlot } from "./box-plot";

test("a value on a fence, in decimal, is inside, and the next double is not", () => {
  expect(boxPlot([1, 1.1, 1.2, 1.3, 1.6])).toMatchObject({ high: 1.6, outliers: [] });
  expect(boxPlot([-1, -1.1, -1.2, -1.3, -1.6])).toMatchObject({ low: -1.6, outliers: [] });
  expect(boxPlot([1, 1.1, 1.2, 1.3, 1.6000000000000003]).outlierCount).toBe(1);
});

/** Eight times each fence. Small whole numbers keep this exact. */
function fencesInEighths(sorted) {
  const [q1, q3] = [1, 3].map((k) => {
    const quarters = k * (sorted.length - 1);
    const [rank, rest] = [Math.floor(quarters / 4), quarters % 4];
    return (4 - rest) * sorted[rank] + rest * sorted[rank + 1];
  });
  return [2 * q1 - 3 * (q3 - q1), 2 * q3 + 3 * (q3 - q1)];
}

test("at any scale and offset, the outliers are those of integer arithmetic", () => {
  let onFence = 0;
  const cases = fc.record({
    inner: fc.array(fc.nat(40), { minLength: 3, maxLength: 30 }),
    nudges: fc.array(fc.constantFrom(0, 0, -1, 1), { minLength: 2, maxLength: 2 }),
    offset: fc.integer({ min: -999, max: 999 }),
    zeros: fc.nat(12),
    power: fc.oneof(fc.integer({ min: -6, max: 0 }), fc.integer({ min: -130, max: 130 })),
  });
  assertProperty(
    fc.property(cases, ({ inner, nudges, offset, zeros, power }) => {
      const body = [...inner].sort((a, b) => a - b);
      const [lower, upper] = fencesInEighths([0, ...body, 0]);
      const least = Math.min(body[0], Math.round(lower / 8) + nudges[0]);
      const most = Math.max(body.at(-1), Math.round(upper / 8) + nudges[1]);
      const whole = [least, ...body, most];
      const typed = (k) => Number(`${offset * 10 ** zeros + k}e${power}`);
      onFence += Number(8 * least === lower) + Number(8 * most === upper);
      expect(boxPlot(whole.map(typed).reverse()).outliers).toEqual(
        whole.filter((k) => 8 * k < lower || 8 * k > upper).map(typed),
      );
    }),
    2000,
  );
  expect(onFence).toBeGreaterThan(300);
});
