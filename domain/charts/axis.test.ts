import * as fc from "fast-check";

import { assertProperty } from "@/testing/assertions";

import { linearScale, roundTicks } from "./axis";

const labels = (span, length = 260) =>
  roundTicks(span, length, { room: (label) => label.length * 8 + 10 }).map(({ label }) => label);

test("ticks are round, with the digits that tell them apart", () => {
  expect(labels([1.8, 9.2], 120)).toEqual(["2", "4", "6", "8"]);
  expect(labels([2.00164, 2.00207])).toEqual(["2.0017", "2.0018", "2.0019", "2.0020"]);
  expect(labels([-1e-9, 1e-9], 120)).toEqual(["-1e-9", "0", "1e-9"]);
});

test("a span of no length has one tick, in the middle", () => {
  expect(labels([5, 5])).toEqual(["5"]);
  expect(linearScale([5, 5], [0, 100])(5)).toBe(50);
});

test("any span has distinct labels that state their values", () => {
  assertProperty(
    fc.property(
      fc.integer({ min: -999, max: 999 }),
      fc.integer({ min: -140, max: 140 }),
      fc.integer({ min: -10, max: 4 }),
      (digits, size, depth) => {
        const [from, range] = [digits * 10 ** size, 3 * 10 ** (size + depth)];
        const ticks = roundTicks([from, from + range], 260, { room: (label) => label.length * 8 });
        expect(new Set(ticks.map(({ label }) => label)).size).toBe(Math.max(1, ticks.length));
        for (const { value, label } of ticks) {
          expect(Math.abs(Number(label) - value)).toBeLessThan(range / 100);
        }
      },
    ),
  );
});
