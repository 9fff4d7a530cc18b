import * as fc from "fast-check";

import { runToEnd } from "@/math";
import { assertProperty } from "@/testing/assertions";

import { alignSamples, completeValues } from "./alignment";
import { correlateSamples } from "./correlate";

const _ = NaN;
const sample = (name, cells, tableId = null, excluded = []) => ({
  record: { name, n: cells.filter(Number.isFinite).length, tableId, derived: null },
  cells,
  excluded,
});
const align = (...samples) => alignSamples(samples, "correlation");
const FIVE = [1, 2, 3, 4, 5];
const SIX = [...FIVE, 6];
const GAPPED = [1, _, 3, 4, 5, 6];

test.each([
  [[sample("A", FIVE), sample("B", SIX)], "A: n = 5; B: n = 6"],
  [[sample("A", GAPPED, "f"), sample("B", SIX, "g")], "equal lengths"],
  [[sample("A", [1, 2]), sample("B", [1, 2])], "at least 3"],
  [[sample("A", [1, 2, 3, _, _], "f"), sample("B", [_, _, 3, 4, 5], "f")], "these samples have 1"],
  [[sample("A", FIVE)], "2 to 30"],
])("case %# is refused", (samples, message) => expect(() => align(...samples)).toThrow(message));

test.each([
  [sample("A", FIVE), sample("B", FIVE, "f"), undefined],
  [sample("A", GAPPED, "f"), sample("B", GAPPED, "f"), undefined],
  [sample("A", GAPPED, "f"), sample("B", [...FIVE, _], "f"), "Use the 4 complete rows"],
  [sample("A", GAPPED, "f"), sample("B", GAPPED, "g"), "Pair by position"],
  [sample("A", GAPPED, "f"), sample("B", FIVE), "Pair by position"],
])("consent is asked only where blanks could misalign the samples: case %#", (a, b, answer) => {
  expect(align(a, b).consent?.answer).toBe(answer);
});

test("a constant sample is named", () => {
  const samples = [sample("A", [1, 2, 3]), sample("B", [2, 2, 2])];
  expect(() => runToEnd(correlateSamples(samples, align(...samples)))).toThrow("“B” is constant");
});

test("samples of one table keep exactly the rows in which all have a value in use", () => {
  const fate = fc.constantFrom("used", "used", "blank", "excluded");
  const table = fc.array(fc.tuple(fate, fate, fate), { maxLength: 30 });
  assertProperty(
    fc.property(table, table, (head, tail) => {
      const rows = [...head, ...Array(3).fill(["used", "used", "used"]), ...tail];
      const samples = [0, 1, 2].map((c) =>
        sample(
          "S",
          rows.map((row, i) => (row[c] === "blank" ? _ : i)),
          "f",
          rows.flatMap((row, i) => (row[c] === "excluded" ? i : [])),
        ),
      );
      const complete = rows.flatMap((row, i) => (row.every((one) => one === "used") ? i : []));
      const alignment = align(...samples);
      samples.forEach((one, c) => expect(completeValues(alignment, c)).toEqual(complete));
    }),
  );
});

test("paired by position, an excluded value takes its partner with it", () => {
  const alignment = align(sample("A", GAPPED, "f", [2]), sample("B", FIVE, null, [4]));
  expect([0, 1].map((c) => completeValues(alignment, c))).toEqual([
    [1, 4, 5],
    [1, 3, 4],
  ]);
  expect(align(sample("A", FIVE, null, [1]), sample("B", FIVE, null, [4])).consent.answer).toBe(
    "Use the 3 complete rows",
  );
});
