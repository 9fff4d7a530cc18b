import { columnWidths, fittedWidths } from "./grid-columns";

test("a column is as wide as its longest figure, and a spanning message widens nothing", () => {
  const [, narrow, wide] = columnWidths(
    ["Fit", "df", "p"],
    [
      ["Normal", "3", "5.75e-15"],
      ["Uniform", "not enough data"],
    ],
    1,
  );
  expect(wide).toBeGreaterThan(8 * 7.8);
  expect(narrow).toBeLessThan(30);
});

test("a table that is too wide ends at a column's edge", () => {
  expect(fittedWidths([100, 50, 50, 50], 230)).toEqual([110, 60, 60, 50]);
  expect(fittedWidths([100, 50], 230)).toEqual([100, 50]);
});
