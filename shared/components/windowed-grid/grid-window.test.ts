import * as fc from "fast-check";

import { CELL_PADDING, columnEdges, columnsInView, indexesOf } from "./grid-window";

test("spare width is shared out, and none is taken away", () => {
  expect(columnEdges([50, 100], 250)).toEqual([0, 100, 250]);
  expect(columnEdges([50, 100], 120)).toEqual([0, 50, 150]);
});

test("every column in view is drawn, and only those with all their text in view count as whole", () => {
  const widths = fc.array(fc.integer({ min: 44, max: 140 }), { minLength: 8, maxLength: 40 });
  fc.assert(
    fc.property(widths, fc.nat(), (own, scroll) => {
      const edges = columnEdges(own, 300);
      const left = scroll % (edges.at(-1) - 300);
      const { seen, whole } = columnsInView(edges, left, 300);
      const where = (holds) =>
        [...own.keys()].filter((c) => holds(edges[c] - left, edges[c + 1] - left));
      expect(indexesOf(seen)).toEqual(where((from, to) => to > 0 && from < 300));
      expect(indexesOf(whole)).toEqual(
        where((from, to) => from + CELL_PADDING >= 0 && to - CELL_PADDING < 300),
      );
    }),
    { seed: 20 },
  );
});
