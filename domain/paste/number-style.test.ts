import { isUnfinishedNumber, numberStyleSchema, parseValue, valueProblem } from "./number-style";

const style = (decimal, thousands = "", unit = "") =>
  numberStyleSchema.parse({ decimal, thousands, unit });

test.each([
  ["0,6", null, 0.6],
  ["(1.5)", null, NaN],
  ["5-", null, NaN],
  ["1,201", style("comma"), 1.201],
  ["1.201", style("comma"), 1.201],
  ["36.7", style("comma", "."), 36.7],
  ["1.2010", style("comma", "."), 1.201],
  ["1.201,5", style("comma", "."), 1201.5],
  ["1,290", style("point", ","), 1290],
  ["900 930 850", style("point", " "), 900930850],
  ["12,5 %", style("comma", "", "%"), 12.5],
  ["12.5", style("comma", "", "%"), 12.5],
])("the row %p in style %j is %p", (text, chosen, value) => {
  expect(parseValue(text, chosen)).toBe(value);
});

test.each([
  ["x", null, "is not a number."],
  ["1,000", null, "reads two ways. Write 1000 or 1."],
  ["1e200", null, "is beyond the limit of ±1e150."],
  ["900 930 850", null, "is not one number."],
  ["900\n930\n850", style("point", " "), "is not one number."],
  ["36, 8", style("comma"), "is not one number."],
  ["1,29", style("point", ","), "does not fit thousands commas."],
  ["1.201", style("comma", "."), "reads two ways. Write 1201 or 1.2010."],
])("the row %p in style %j %s", (text, chosen, problem) => {
  expect(parseValue(text, chosen)).toBeNaN();
  expect(valueProblem(text, chosen)).toBe(`“${text}” ${problem}`);
});

test("a good number that broke the pattern has a reason too", () => {
  expect(valueProblem("3,45", null)).toBe("“3,45” is written unlike the others.");
});

test("the start of a number is unfinished, and nothing else is", () => {
  expect(["", "-", "−", ".", "-.", "1e", "1.5e-"].every(isUnfinishedNumber)).toBe(true);
  expect(["1", "1.", "e", "--", "1e5", "x"].some(isUnfinishedNumber)).toBe(false);
});
