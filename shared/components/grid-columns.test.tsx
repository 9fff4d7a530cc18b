import { columnWidths, fitGrid } from "./grid-columns";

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
  expect(fitGrid([100, 50, 50, 90], 230, 1)).toEqual({
    widths: [110, 60, 60, 90],
    scale: 1,
    scrolls: true,
  });
});

test("a table that nearly fits gets smaller type, but not from a user who asked for large text", () => {
  expect(fitGrid([100, 100], 180, 1)).toEqual({ widths: [90, 90], scale: 0.9, scrolls: false });
  expect(fitGrid([100, 100], 180, 1.3)).toMatchObject({ scale: 1, scrolls: true });
});
