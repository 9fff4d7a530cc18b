import * as fc from "fast-check";

import { assertProperty } from "@/testing/assertions";

import { chipRows } from "./chip-rows";

const rowsOf = (labels, width, fontScale = 1) =>
  chipRows(
    labels.map((label) => ({ label, role: "radio" })),
    width,
    fontScale,
  ).map((row) => row.map(({ label }) => label));

test.each([
  [["90%", "95%", "99%", "Other"], 250, [4]],
  [["Two-sided", "Lower bound", "Upper bound"], 250, [3]],
  [["None", "Varimax", "Oblimin", "Promax"], 200, [2, 2]],
  [["Normal", "Student t", "χ²", "F", "Exponential", "Uniform"], 300, [3, 3]],
  [["Principal components", "Principal factors", "Maximum likelihood"], 200, [1, 1, 1]],
  [["2", "3", "4", "5", "6", "7", "8"], 300, [4, 3]],
  [["Either is higher", "Item 1 is higher", "Item 5 is higher"], 250, [3]],
  [["a", "Tensile strength of the annealed specimens from the second run", "b", "c"], 250, [2, 2]],
  [[], 250, []],
])("%j in %d take rows of %j", (labels, width, sizes) => {
  expect(rowsOf(labels, width).map(({ length }) => length)).toEqual(sizes);
});

test("chips keep their order, and none stands alone unless all do", () => {
  const labels = fc.array(fc.lorem({ maxCount: 3 }), { minLength: 1, maxLength: 30 });
  assertProperty(
    fc.property(labels, fc.integer({ min: 200, max: 600 }), fc.constantFrom(1, 2), (...given) => {
      const rows = rowsOf(...given);
      expect(rows.flat()).toEqual(given[0]);
      expect(new Set(rows.map(({ length }) => length === 1)).size).toBe(1);
    }),
    300,
  );
});
