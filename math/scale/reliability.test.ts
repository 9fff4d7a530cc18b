import * as fc from "fast-check";

import { hasHermes, runOnHermes } from "@/scripts/hermes";
import { assertProperty } from "@/testing/assertions";
import studies from "@/testing/fixtures/reference/studies.json";
import { scaleErrors } from "@/testing/scale-errors";

import { isUnavailable, type Reliability, reliability } from "../index";

const cases = studies.items.filter(({ scale }) => scale);
const MET = cases.map(() => ({ exact: expect.closeTo(0, 9), omega: expect.closeTo(0, 4) }));
const of = (items) => reliability(items, 0.95) as Reliability;
const turned = (cells) => cells.map((x) => 6 - x);
const A = [1, 2, 3, 4, 5, 3, 2, 4];
const B = [2, 1, 3, 5, 4, 3, 3, 4];
const C = [1, 3, 2, 4, 5, 4, 2, 3];
const D = [2, 2, 4, 4, 5, 2, 1, 5];

test("the scales of studies.json are psych's", () => {
  expect(cases.length).toBeGreaterThan(0);
  expect(cases.map(scaleErrors)).toEqual(MET);
});

(hasHermes ? test : test.skip)(
  "they are on Hermes too",
  async () => {
    expect(JSON.parse(await runOnHermes("testing/scales-on-hermes.ts", cases))).toEqual(MET);
  },
  60_000,
);

test("two items have an α, and neither ω nor an α without one", () => {
  // Variances 1 and 1, covariance 0.5.
  const found = of([
    [1, 2, 3],
    [1, 3, 2],
  ]);
  expect(found.alpha).toBeCloseTo(2 / 3, 14);
  expect(found.omega).toEqual({ unavailable: "needs 3 items" });
  expect(found.alphaIfDropped[0]).toEqual({ unavailable: "needs 2 items" });
});

test("a constant item is named, and costs α only its share of the count", () => {
  const found = of([A.map(() => 0.1), A, B, C]);
  expect(found).toMatchObject({ constant: [0], opposed: [] });
  expect(found.alpha).toBeCloseTo((of([A, B, C]).alpha * 8) / 9, 14);
  expect(found.itemRest[0]).toEqual({ unavailable: "zero variance" });
  expect(found.omega).toEqual({ unavailable: "an item does not vary" });
});

test("the smaller side runs against the rest, and of halves the one without the first item", () => {
  expect(of([A, B, C, D]).opposed).toEqual([]);
  expect(of([turned(A), B, C, D]).opposed).toEqual([0]);
  const halves = of([A, turned(B), C, turned(D)]);
  expect(halves.opposed).toEqual([1, 3]);
  expect(halves.alpha).toBeLessThan(0);
});

test.each([
  [[A], "needs 2 or more items of one length"],
  [[A, turned(A)], "zero variance"],
  [[A, [1, 2, ...A.slice(2).fill(NaN)]], "n too small"],
  [[A, [Infinity, ...B.slice(1)]], "a value is not a finite number"],
])("what cannot be computed has a reason", (items, unavailable) => {
  expect(reliability(items, 0.95)).toEqual({ unavailable });
});

test("a negative item–rest r is never silent, and reversing as told ends it", () => {
  const item = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 12, maxLength: 12 });
  assertProperty(
    fc.property(fc.array(item, { minLength: 2, maxLength: 6 }), (items) => {
      const first = of(items);
      fc.pre(!isUnavailable(first));
      const after = of(
        items.map((cells, i) => (first.opposed.includes(i) ? turned(cells) : cells)),
      );
      expect(after.itemRest.filter((r) => Number(r) < -1e-12)).toEqual([]);
      expect(after.opposed).toEqual([]);
      expect(JSON.stringify(first)).not.toContain("null");
    }),
  );
});
