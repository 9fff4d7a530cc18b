import * as fc from "fast-check";

import { gapsAfterEdit } from "@/domain/records/sample-edit";
import { assertProperty } from "@/testing/assertions";

import { forEachRow, pairingOf } from "./pairing";

const sample = (name, n, fileId = null, gaps = []) => ({ name, n, fileId, gaps, excluded: [] });

test.each([
  [[sample("A", 5), sample("B", 6)], "A: n = 5; B: n = 6"],
  [[sample("A", 5, "f", [1, 1]), sample("B", 6, "g")], "equal lengths"],
  [[sample("A", 2), sample("B", 2)], "at least 3"],
  [[sample("A", 3, "f"), sample("B", 3, "f", [0, 2])], "these samples have 1"],
  [[sample("A", 5)], "2 to 30"],
])("case %# is refused", (samples, message) => expect(() => pairingOf(samples)).toThrow(message));

test("consent is asked only where skipped rows could misalign the samples", () => {
  const answer = (a, b) => pairingOf([a, b]).consent?.answer;
  expect(answer(sample("A", 5), sample("B", 5, "f"))).toBeUndefined();
  expect(answer(sample("A", 5, "f", [1, 1]), sample("B", 5, "f", [1, 1]))).toBeUndefined();
  expect(answer(sample("A", 5, "f", [1, 1]), sample("B", 5, "f"))).toBe("Use the 4 complete rows");
  expect(answer(sample("A", 5, "f", [1, 1]), sample("B", 5, "g", [1, 1]))).toBe("Pair by position");
  expect(answer(sample("A", 5, null, [1, 1]), sample("B", 5, null, [1, 1]))).toBe(
    "Pair by position",
  );
});

test("a constant sample is named", () => {
  expect(() => pairingOf([sample("A", 3), sample("B", 3)]).column(1, [2, 2, 2])).toThrow(
    "“B” is constant",
  );
});

test("samples of one file keep exactly the rows that all of them have", () => {
  const table = fc.array(fc.tuple(fc.boolean(), fc.boolean(), fc.boolean()), { maxLength: 30 });
  assertProperty(
    fc.property(table, table, (head, tail) => {
      const rows = [...head, ...Array(3).fill([true, true, true]), ...tail];
      const kept = [0, 1, 2].map((c) => rows.flatMap((row, i) => (row[c] ? i : [])));
      const gapsOf = (list) =>
        list.flatMap((row, i) =>
          row - (list[i - 1] ?? -1) > 1
            ? [(list[i - 1] ?? -1) + 1, row - (list[i - 1] ?? -1) - 1]
            : [],
        );
      const pairing = pairingOf(kept.map((list) => sample("S", list.length, "f", gapsOf(list))));
      const complete = rows.flatMap((row, i) => (row.every(Boolean) ? i : []));
      expect(kept.map((list, c) => pairing.column(c, list))).toEqual([
        complete,
        complete,
        complete,
      ]);
    }),
  );
});

test("an excluded value is a gap", () => {
  const pairing = pairingOf([
    { ...sample("A", 5), excluded: [1] },
    { ...sample("B", 5), excluded: [4] },
  ]);
  expect(pairing.consent.answer).toBe("Use the 3 complete rows");
  expect(pairing.column(1, [10, 11, 12, 13, 14])).toEqual([10, 12, 13]);
});

test("removing any values keeps every other one in its row", () => {
  assertProperty(
    fc.property(
      fc.array(fc.constantFrom("skipped", "removed", "kept"), { maxLength: 30 }),
      (fates) => {
        const rowsOf = (...wanted) =>
          fates.flatMap((fate, row) => (wanted.includes(fate) ? row : []));
        const before = rowsOf("removed", "kept");
        const imported = gapsAfterEdit({ n: fates.length, gaps: [] }, before);
        const origins = rowsOf("kept").map((row) => before.indexOf(row));
        const found = [];
        forEachRow(
          { n: origins.length, gaps: gapsAfterEdit({ n: before.length, gaps: imported }, origins) },
          (_, row) => found.push(row),
        );
        expect(found).toEqual(rowsOf("kept"));
      },
    ),
  );
});
