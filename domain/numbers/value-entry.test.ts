import * as fc from "fast-check";

import { holds } from "@/testing/close-to";

import { exactText } from "./token";
import { changeRow, chooseCommas, entryOf, tallyOf, typeInBox } from "./value-entry";

const typed = (text, values = []) => typeInBox(entryOf(values), text);
const choose = (entry, role) =>
  chooseCommas(
    entry,
    entry.choices.find((choice) => choice.role === role),
  );

test.each(["1,2,3", "2, 4, 4", "1, 2, x, 4", "1.5,2.5\n3.5,4.5", "1,2,3\n4,5"])(
  "%p asks nothing",
  (text) => {
    expect(typed(text).choices).toEqual([]);
  },
);

test("an invalid token is found by row, and blocks saving", () => {
  expect(tallyOf(typed("1, 2, x, 4"))).toEqual({
    n: 3,
    min: 1,
    max: 4,
    invalidRows: [2],
    complete: false,
  });
  expect(tallyOf(typed("1 2 1e200")).invalidRows).toEqual([2]);
});

test.each([
  ["36,7680\n35,02\n34", "decimal", [36.768, 35.02, 34]],
  ["36,7680\n35,02\n34", "separator", [36, 7680, 35, 2, 34]],
  ["1,5; 2,5", "decimal", [1.5, 2.5]],
  ["1,5, 2,5, 3", "decimal", [1.5, 2.5, 3]],
  ["1,234 12,000.5", "thousands", [1234, 12000.5]],
  ["1.234,5 2.000 3,5", "decimal", [1234.5, 2000, 3.5]],
  ["1\u00a0234,5\n2,5", "decimal", [1234.5, 2.5]],
  ["Reading\n36,7\n35,1", "decimal", [NaN, 36.7, 35.1]],
  ["36,7\n35,1\n3,4,9", "decimal", [36.7, 35.1, NaN]],
])("%p waits for a choice, and read as %s is %p", (text, role, values) => {
  expect(tallyOf(typed(text)).complete).toBe(false);
  expect(choose(typed(text), role).values).toEqual(values);
});

test("one decimal-comma value added to a sample is not split", () => {
  expect(tallyOf(typed("36,7", [35, 36])).complete).toBe(false);
  expect(choose(typed("36,7", [35, 36]), "decimal").values).toEqual([35, 36, 36.7]);
});

test("changing a row keeps what is in the box", () => {
  expect(changeRow(typed("3 x 5", [1, 2]), 3, "0,4")).toMatchObject({
    values: [1, 2, 3, 0.4, 5],
    box: "",
  });
  expect(changeRow(typed("3,5", [1, 2]), 0, null)).toMatchObject({ values: [2], box: "3,5" });
});

test("a long paste moves to the list, after its choice if it needs one", () => {
  expect(typed("1.5\n".repeat(100_000))).toMatchObject({ box: "", listed: 100_000 });
  const waiting = typed("1,5\n".repeat(100_000));
  expect(waiting.held).toBe(true);
  expect(choose(waiting, "separator").refusal).toMatch("100,000");
  expect(choose(waiting, "decimal")).toMatchObject({ held: false, listed: 100_000 });
});

test("typing past the box's capacity cuts no number in two", () => {
  let entry = typed("1 ".repeat(999));
  for (const key of "12345.5 7") entry = typeInBox(entry, entry.box + key);
  expect(entry.values.slice(-3)).toEqual([1, 12345.5, 7]);
});

test.each(["1\n", "1,", "1,5\n"])("too many of %p are refused, and nothing is lost", (unit) => {
  expect(typeInBox(typed("1 2"), unit.repeat(100_001))).toMatchObject({
    values: [1, 2],
    refusal: expect.stringContaining("100,000"),
  });
});

test("values come back whatever separates them", () => {
  const values = fc.array(fc.double({ min: -1e150, max: 1e150, noNaN: true }), { minLength: 2 });
  holds(
    fc.property(
      values,
      fc.constantFrom(" ", "\n", "\r\n", "\t", ", ", ";", " ; ", "\n\n", ",\n"),
      (list, gap) => {
        expect(typed(list.map(exactText).join(gap)).values).toEqual(list);
      },
    ),
  );
});
