import * as fc from "fast-check";

import { assertProperty } from "@/testing/assertions";
import { draw } from "@/testing/random";

import {
  groupsOfCodes,
  groupsOfTexts,
  withoutTrailingBlanks,
  withRenamedLabel,
  withRowCount,
} from "./groups";

const texts = fc
  .array(fc.constantFrom("a", " A", "b", "B ", "c", "d", "", " "), { maxLength: 20 })
  .map((some) => ["a", "b", "c", ...some]);
const byRow = ({ labels, codes }) => codes.map((code) => labels[code] ?? "");
const plain = (text) => text.trim().toLowerCase();

test("every row keeps its label, whatever its case and outer spaces, also once it is stored", () => {
  assertProperty(
    fc.property(texts, (all) => {
      const groups = groupsOfTexts(all);
      expect(byRow(groups)).toEqual(all.map(plain));
      expect(groups.labels).toEqual([...new Set(all.map(plain))].filter(Boolean));
      expect(withRowCount(withoutTrailingBlanks(groups), all.length)).toEqual(groups);
    }),
  );
});

test("a new name changes only its own rows, and another label's name merges the two", () => {
  const names = fc.constantFrom("a", " B", "c", "new");
  assertProperty(
    fc.property(texts, fc.constantFrom("a", "c"), names, (all, old, name) => {
      const renamed = withRenamedLabel(groupsOfTexts(all), old, name);
      const expected = all.map(plain).map((label) => (label === old ? plain(name) : label));
      expect(byRow(renamed)).toEqual(expected);
      expect([...renamed.labels].sort()).toEqual([...new Set(expected)].filter(Boolean).sort());
    }),
  );
});

test("a group column has 2 to 30 labels, and none is empty", () => {
  const isTaken = (count) => [
    groupsOfTexts(draw(count, String)) !== null,
    groupsOfCodes({ cells: draw(count, Number), excluded: [] }) !== null,
  ];
  expect([1, 31].flatMap(isTaken)).not.toContain(true);
  expect([2, 30].flatMap(isTaken)).not.toContain(false);
  const two = groupsOfTexts(["a", "b"]);
  expect(() => withRenamedLabel(two, "a", "B")).toThrow("at least 2 labels");
  expect(() => withRenamedLabel(two, "a", " ")).toThrow("Enter a name");
});

test("codes are whole numbers in ascending order, and a blank or excluded one is in no group", () => {
  expect(groupsOfCodes({ cells: [10, NaN, 2, -0, 0, 7.5], excluded: [5] })).toEqual({
    labels: ["0", "2", "10"],
    codes: [2, -1, 1, 0, 0, -1],
  });
  expect(groupsOfCodes({ cells: [1, 2, 2.5], excluded: [] })).toBeNull();
});
