import { layOutLoadings } from "./loadings-layout";

test("six factors and h² are one table on a phone 390 wide, beside short names", () => {
  const shape = { factors: 6, longestFigure: 6, longestName: 4 };
  const { blocks, nameWidth } = layOutLoadings(shape, 336, 1);
  expect(blocks).toEqual([[0, 1, 2, 3, 4, 5]]);
  expect(nameWidth).not.toBeNull();
});

test.each([1, 1.5])("every factor is shown once and readably, at text size %d", (fontScale) => {
  for (const width of [266, 336, 586]) {
    for (let factors = 1; factors <= 30; factors++) {
      const shape = { factors, longestFigure: 5 + (factors % 5), longestName: 3 * factors };
      const { blocks, nameWidth, fontSize } = layOutLoadings(shape, width, fontScale);
      expect(blocks.flat()).toEqual([...Array(factors).keys()]);
      expect(blocks).not.toContainEqual([]);
      expect(fontSize).toBeGreaterThanOrEqual(10.5);
      const figure = shape.longestFigure * 0.6 * fontSize * fontScale;
      expect((nameWidth ?? 0) + (blocks[0].length + 1) * figure).toBeLessThanOrEqual(width);
    }
  }
});
